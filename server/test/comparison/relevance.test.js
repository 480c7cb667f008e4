import assert from 'node:assert/strict';
import {test} from 'node:test';
import {measureStepOrder} from '../../src/analysis/comparison/narration/stepOrder.js';
import {compareScenes, removePictures, STEPS, TRAINEE_SCENES} from './support.js';

const createScenes = (narrations) => narrations.map((narration) => ({narration}));

/** Each statement resembles the step at its index in `stepIndexes`, and no other. */
function createStatements(stepIndexes, stepCount) {
  return stepIndexes.map((stepIndex) => ({stepScores: Array(stepCount).fill(0).with(stepIndex, 2)}));
}

const LOOSE_PARAPHRASE = createScenes([
  'yanking the cord from the outlet',
  'undoing this big nut with my spanner',
  "I'm grinding it and seeing if it hangs level",
  'scooping the clippings from underneath',
  'cinching the nut down',
  'inspecting the motor for drips',
]);

test('scores a paraphrase that shares almost no word with the steps', async () => {
  assert.equal((await compareScenes(LOOSE_PARAPHRASE)).length, STEPS.length);
});

test('scores a talkative second presenter in another setting, and requests review of every step', async () => {
  const scenes = [
    'Hey folks, welcome back to the shed. It has rained all week and the lawn is a jungle, so this old girl needs some love.',
    'Safety first. I always yank the cord, because I like having ten fingers.',
    'This nut has been on since last spring. A long spanner and a bit of swearing, and there it goes.',
    'Over at the bench I run the grinder along the edge. My neighbor pays twenty dollars for this. Then I see if it hangs level.',
    'Look at all those clippings caked underneath. An old putty knife gets them off.',
    'The blade goes back and I torque it down. Hit subscribe if this helped.',
    'One last look at the motor for drips, and we are ready to mow.',
  ].map((narration, picture) => ({narration, picture}));

  const verdicts = await compareScenes(scenes, {room: 2});

  assert.ok(verdicts.every(({needsReview}) => needsReview));
  assert.ok(verdicts.filter(({verdict}) => verdict === 'done').length >= 4);
});

test('scores the right words in the reverse order', async () => {
  assert.equal((await compareScenes(removePictures(TRAINEE_SCENES).toReversed())).length, STEPS.length);
});

test('requests review of every step when the narration may be about other work', async () => {
  const verdicts = await compareScenes([LOOSE_PARAPHRASE[0], LOOSE_PARAPHRASE[1], LOOSE_PARAPHRASE[3]]);

  assert.ok(verdicts.every(({needsReview, comment}) => needsReview && comment.endsWith('the right procedure.')));
});

test('refuses other work that has the same outline', async () => {
  const scenes = createScenes([
    "I'm switching off the aquarium heater",
    'taking the lid off the fish tank',
    'wiping the algae off the glass',
    'putting the lid back on',
    'checking that the goldfish are swimming',
  ]);

  await assert.rejects(compareScenes(scenes), {code: 'video_unrelated'});
});

test('refuses a narration that is only small talk', async () => {
  const scenes = createScenes(["wow it's freezing this morning", 'I hope lunch is soon']);

  await assert.rejects(compareScenes(scenes), {code: 'video_unrelated'});
});

test('measures a positive order for statements that follow the steps', () => {
  assert.ok(measureStepOrder(createStatements([0, 1, 2, 3, 4], 5)) > 0.5);
});

test('measures a negative order for shuffled statements', () => {
  assert.ok(measureStepOrder(createStatements([3, 0, 4, 2, 1], 5)) < 0);
});

test('measures a finite order for 60 steps and 600 statements', () => {
  const stepIndexes = Array.from({length: 600}, (_, index) => Math.floor(index / 10));

  assert.ok(Number.isFinite(measureStepOrder(createStatements(stepIndexes, 60))));
});
