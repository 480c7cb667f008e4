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

test('never puts the description in place of the purpose', () => {
  const {purpose} = generateFromSentences(['This is how to bleed a radiator.', 'First, open the vent.'], {
    description: ' Weekly care. ',
  });

  assert.equal(purpose, 'How to bleed a radiator.');
});

test('takes the purpose from the introduction', () => {
  const {purpose} = generateFromSentences(["Today I'll show you how to bleed a radiator.", 'First, open the vent.']);

  assert.equal(purpose, 'How to bleed a radiator.');
});

test('takes the purpose from the title when nothing else states it', () => {
  assert.equal(generateFromSentences([], {title: 'Bleed a radiator'}).purpose, 'How to bleed a radiator.');
});

test('leaves the purpose empty when neither the narration nor the title states it', () => {
  assert.equal(generateFromSentences(['Hello everyone.', 'First, open the hatch.'], {title: 'Tank 4'}).purpose, '');
});

test('gives a warning from the introduction to the first step', () => {
  const {steps} = generateFromSentences(['Hello everyone.', 'Never do this job alone.', 'First, open the hatch.']);

  assert.equal(steps[0].caution, 'Never do this job alone.');
});

test('writes what the speaker is about to do as an instruction', () => {
  const {steps} = generateFromSentences(["Okay so now I'm just going to loosen my clamp so that the hose can move."]);

  assert.equal(steps[0].detail, 'Loosen the clamp so that the hose can move.');
});

test('keeps the condition of an action', () => {
  const {steps} = generateFromSentences(['Open the door only if the light is green.']);

  assert.equal(steps[0].detail, 'Open the door only if the light is green.');
});

test('leaves advertising out of the detail', () => {
  const {steps} = generateFromSentences([
    'First, sand the rail.',
    'Please subscribe to my channel and click the link below.',
    'Next, paint the rail.',
  ]);

  assert.deepEqual(
    steps.map(({detail}) => detail),
    ['', ''],
  );
});

test('does not list what only follows "you need" as a tool', () => {
  assert.deepEqual(generateFromSentences(['You need a wonderful breakfast.', 'First, boil the egg.']).tools, []);
});

test('keeps the size in the name of a tool', () => {
  assert.deepEqual(generateFromSentences(['Loosen the bolt with a 10 mm socket.']).tools, ['10 mm socket']);
});

test('leaves the detail empty when the only sentence repeats the title', () => {
  assert.equal(generateFromSentences(['Next, close the valve.']).steps[0].detail, '');
});

test('writes an instruction that holds a warning as the caution only', () => {
  const [{detail, caution}] = generateFromSentences(['Open the valve slowly because the steam can burn you.']).steps;

  assert.deepEqual([detail, caution], ['', 'Open the valve slowly because the steam can burn you.']);
});

test('leaves the talk after the last step out of its detail', () => {
  const {steps} = generateFromSentences([
    'First, drain the tank.',
    'Finally, close the lid.',
    "And that's it, thanks for watching.",
    'We bought the lid for about 20 dollars.',
  ]);

  assert.equal(steps.at(-1).detail, '');
});

for (const remark of [
  "I'd advise against removing the guard.",
  "It's not a good idea to remove the guard.",
  "Open the drain valve and you'll flood the room.",
  "If you open the drain valve now, you'll flood the room.",
  'Using bleach would pit the steel.',
  'Put no oil on the belt.',
]) {
  test(`makes a caution and no step of "${remark}"`, () => {
    const {steps} = generateFromSentences(['First, open the steam valve.', remark]);

    assert.deepEqual(
      steps.map(({title, caution}) => ({title, caution})),
      [{title: 'Open the steam valve', caution: remark}],
    );
  });
}

for (const remark of ['No, wait, leave it shut.', 'Imagine you drop the bolt.', 'We no longer grease the stem.']) {
  test(`keeps "${remark}" in the detail and flags the step`, () => {
    const {steps} = generateFromSentences(['First, open the steam valve.', remark]);

    assert.deepEqual(
      steps.map(({detail, needsReview}) => ({detail, needsReview})),
      [{detail: remark, needsReview: true}],
    );
  });
}
