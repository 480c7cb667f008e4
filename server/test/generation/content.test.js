import assert from 'node:assert/strict';
import {test} from 'node:test';
import {generateFromSentences} from './support/recordings.js';

const getCaution = (remark) => generateFromSentences(['First, open the steam valve.', remark]).steps[0].caution;

for (const remark of [
  'Be careful, the pipe is hot.',
  'Never stand in front of the outlet.',
  "Don't force the handle.",
  'Keep your fingers clear of the hinge.',
  'It can spit at your face.',
  'The fumes are toxic.',
]) {
  test(`takes "${remark}" as a caution`, () => {
    assert.equal(getCaution(remark), remark);
  });
}

for (const remark of ["Don't worry about the noise.", 'It turns to the left.', 'The warning light is green.']) {
  test(`does not take "${remark}" as a caution`, () => {
    assert.equal(getCaution(remark), null);
  });
}

test('keeps a warning that follows the closing words', () => {
  const {steps} = generateFromSentences([
    'First, drain the tank.',
    "And that's it, thanks.",
    'Never pour it down the sink.',
  ]);

  assert.equal(steps.at(-1).caution, 'Never pour it down the sink.');
});

test('leaves a sentence that only repeats the title out of the detail', () => {
  const {steps} = generateFromSentences(['next close the valve', 'it turns to the right']);

  assert.equal(steps[0].detail, 'It turns to the right.');
});

test('keeps a value in the detail when the title has no room for it', () => {
  const {steps} = generateFromSentences([
    'first tighten the four bolts of the cover in a cross pattern to forty newton meters',
    'it clicks',
  ]);

  assert.match(steps[0].detail, /40 newton meters/);
});

test('lists the tools of the introduction and of the steps in order of mention', () => {
  const {tools} = generateFromSentences(["You'll need a bucket and a sponge.", 'First, cut the tube with scissors.']);

  assert.deepEqual(tools, ['Bucket', 'Sponge', 'Scissors']);
});

test('lists a tool once, by its fullest name', () => {
  const {tools} = generateFromSentences(['First, set the torque wrench.', 'Next, tighten the nut with the wrench.']);

  assert.deepEqual(tools, ['Torque wrench']);
});

test('does not list parts, hands or verbs as tools', () => {
  const {tools} = generateFromSentences(['First, mop the floor.', 'Next, lift the pump with your hands.']);

  assert.deepEqual(tools, []);
});

test('takes the purpose from the description', () => {
  const {purpose} = generateFromSentences(['This is how to bleed a radiator.', 'First, open the vent.'], {
    description: ' Weekly care. ',
  });

  assert.equal(purpose, 'Weekly care.');
});

test('takes the purpose from the introduction when there is no description', () => {
  const {purpose} = generateFromSentences(["Today I'll show you how to bleed a radiator.", 'First, open the vent.']);

  assert.equal(purpose, 'How to bleed a radiator.');
});

test('takes the purpose from the title when nothing else states it', () => {
  assert.equal(generateFromSentences([], {title: 'Bleed a radiator'}).purpose, 'How to bleed a radiator.');
});

test('adds a warning from the introduction to the purpose', () => {
  const {purpose} = generateFromSentences(['Hello everyone.', 'Never do this job alone.', 'First, open the hatch.'], {
    description: 'Tank entry',
  });

  assert.equal(purpose, 'Tank entry. Never do this job alone.');
});

test('leaves the detail empty when the only sentence repeats the title', () => {
  assert.equal(generateFromSentences(['Next, close the valve.']).steps[0].detail, '');
});

test('writes an instruction that holds a warning as the caution only', () => {
  const [{detail, caution}] = generateFromSentences(['Open the valve slowly because the steam can burn you.']).steps;

  assert.deepEqual([detail, caution], ['', 'Open the valve slowly because the steam can burn you.']);
});
