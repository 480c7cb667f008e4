import assert from 'node:assert/strict';
import {test} from 'node:test';
import {generateFromSentences, listTitles} from './support/recordings.js';

const TITLES_BY_SENTENCE = {
  "so now I'm gonna slacken these hose clamps": 'Slacken the hose clamps',
  'Next, we are rinsing the electrode.': 'Rinse the electrode',
  'what you want to do now is find the pulse': 'Find the pulse',
  'I always start by sanitizing my hands.': 'Sanitize your hands',
  'the used filters are then withdrawn from the rack': 'Withdraw the used filters from the rack',
  'then i rolled the empty keg outside': 'Roll the empty keg',
  'she marks the hole with a center punch': 'Mark the hole with a center punch',
  'Baskets come out first.': 'Take baskets out',
  'the litter tray needs emptying': 'Empty the litter tray',
  'Give the duvet a good shake.': 'Shake the duvet',
  'grab your socket wrench and loosen the center bolt': 'Loosen the center bolt',
  'I use the scraper to scrape the sides.': 'Scrape the sides',
  'the the old wick um just kind of pull it out': 'Pull the old wick out',
  "Once you've found it, place the probe on that spot.": 'Place the probe on the spot',
  'Pour the pH 7 buffer so that it covers the tip.': 'Pour the pH 7 buffer',
  'unhook the chain and open the gate': 'Unhook the chain and open the gate',
  "Don't forget to reset the counter.": 'Reset the counter',
  'Before you lift the cover, unplug the unit.': 'Unplug the unit',
  'Set the gap to between one hundred and two hundred microns.': 'Set the gap to between 100 and 200 microns',
  'Heat the oven to 250, sorry, 200 degrees.': 'Heat the oven to 200 degrees',
  'Step two, remove the screws.': 'Remove the screws',
  'Check that the gauge reads 90 bar.': 'Check that the gauge reads 90 bar',
  'inflate the cuff to one hundred eighty': 'Inflate the cuff to 180',
  'slide the long drawer into the cabinet along the two runners at the bottom':
    'Slide the long drawer into the cabinet',
  'make sure that the cap is on the drain of the tank': 'Make sure that the cap is on the drain of the tank',
};

for (const [sentence, expected] of Object.entries(TITLES_BY_SENTENCE)) {
  test(`titles "${sentence}" as "${expected}"`, () => {
    assert.deepEqual(listTitles(generateFromSentences([sentence])), [expected]);
  });
}

for (const sentence of [
  'Do not open the lid.',
  'Never ever remove the guard.',
  'It can crack the glass.',
  'If you press the pedal it starts.',
  'On no account open the drain.',
  'It would be a mistake to remove the guard.',
  'Do not open the hatch and reach inside.',
  'You want to be careful not to over tighten the nut.',
  'Do not cut or bend the pipe.',
  'There is no need to remove the fan.',
  'Some people hit the bearing with a hammer.',
]) {
  test(`makes no instruction of "${sentence}"`, () => {
    assert.deepEqual(listTitles(generateFromSentences([sentence])), ['Follow the video from 0:00']);
  });
}

test('flags a title whose object is only a pronoun', () => {
  assert.equal(generateFromSentences(['Now rinse it.']).steps[0].needsReview, true);
});

test('does not flag a clear instruction', () => {
  assert.equal(generateFromSentences(['Now rinse the jar.']).steps[0].needsReview, false);
});

test('flags a title whose verb has no object', () => {
  assert.equal(generateFromSentences(['Now place for warning sign.']).steps[0].needsReview, true);
});

test('flags a step with an announcement that the parser cannot read', () => {
  const {steps} = generateFromSentences(['First, rinse the jar.', 'Next, over to the capping business.']);

  assert.equal(steps[0].needsReview, true);
});

for (const [sentences, title] of [
  [['Your next job is removing the racks.'], 'Remove the racks'],
  [['Next, the chamber needs a scrub.'], 'Scrub the chamber'],
  [['Now open the red valve, no, the blue valve.'], 'Open the blue valve'],
  [['Now tighten the nut to thirty.', 'Sorry, I meant forty newton meters.'], 'Tighten the nut to 40 newton meters'],
  [['Now lift the lid, I mean slide the lid off.'], 'Slide the lid off'],
  [['The first step in removing the pump from the housing is to undo the clamp.'], 'Undo the clamp'],
  [['Now close the valve, okay?'], 'Close the valve'],
]) {
  test(`titles "${sentences.join(' ')}" as "${title}"`, () => {
    assert.deepEqual(listTitles(generateFromSentences(sentences)), [title]);
  });
}

test('makes no step of the announcement of the whole job', () => {
  const sop = generateFromSentences(
    ["We're going to replace the belt.", 'Remove the guard.', 'Next, loosen the motor.', 'Then fit the new belt.'],
    {title: 'Replace the belt'},
  );

  assert.deepEqual(listTitles(sop), ['Remove the guard', 'Loosen the motor', 'Fit the new belt']);
});

test('joins the fetching of a part to the step that uses it', () => {
  const sop = generateFromSentences(['First, open the lid.', 'Now take the screws.', 'Next, tighten the hinge.']);

  assert.deepEqual(listTitles(sop), ['Open the lid', 'Tighten the hinge']);
});
