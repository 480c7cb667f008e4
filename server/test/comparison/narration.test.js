import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compareScenes, getValues, removePictures, STEPS, TRAINEE_SCENES} from './support.js';

const SCENES = removePictures(TRAINEE_SCENES);

async function compareNarration(stepIndex, narration) {
  return (await compareScenes(SCENES.with(stepIndex, {narration})))[stepIndex];
}

test('marks steps that are told in other words as done', async () => {
  assert.deepEqual(getValues(await compareScenes(SCENES)), Array(STEPS.length).fill('done'));
});

test('quotes the trainee in the evidence', async () => {
  const [{evidence}] = await compareScenes(SCENES);

  assert.equal(evidence.quote, "I'm taking the plug out of the wall");
});

test('gives the time in the comment without repeating the quote', async () => {
  const [{comment}] = await compareScenes(SCENES);

  assert.equal(comment, 'Described at 0:02.');
});

test('marks a step that is never mentioned as missed, with no time', async () => {
  const {verdict, traineeSec, evidence} = (await compareScenes(SCENES.toSpliced(3, 1)))[3];

  assert.deepEqual([verdict, traineeSec, evidence.basis], ['missed', null, 'none']);
});

test('does not take small talk for a step', async () => {
  assert.equal((await compareNarration(3, "wow it's freezing this morning")).verdict, 'missed');
});

test('marks a moved step as out of order', async () => {
  const verdicts = await compareScenes([...SCENES.slice(1, 4), SCENES[0], ...SCENES.slice(4)]);

  assert.deepEqual(getValues(verdicts), ['out_of_order', 'done', 'done', 'done', 'done', 'done']);
});

test('tells loosening from tightening', async () => {
  const verdicts = await compareScenes([SCENES[0], SCENES[4], SCENES[5]]);

  assert.deepEqual([verdicts[1].verdict, verdicts[4].verdict], ['missed', 'done']);
});

test('finds two steps in one sentence', async () => {
  const scenes = SCENES.toSpliced(0, 2, {narration: 'I unplug the mower and then I loosen the bolt with the wrench'});

  assert.deepEqual(getValues(await compareScenes(scenes)).slice(0, 2), ['done', 'done']);
});

for (const narration of [
  'I forgot to scrape the deck',
  "I'm not going to scrape the deck",
  'no need to scrape the grass off',
  "I'll scrape the deck tomorrow",
  'normally I would scrape the deck here',
  'do I have to scrape the deck',
  'my colleague will scrape the deck',
  "I'm leaving the grass on the deck",
  'no scraping on the deck today',
  'I was going to scrape the grass off the deck',
  "I'll come back to scrape the deck",
  'is scraping the deck really necessary',
  'the deck looks clean enough',
]) {
  test(`reads "${narration}" as a declined step`, async () => {
    const {verdict, evidence} = await compareNarration(3, narration);

    assert.deepEqual([verdict, evidence.basis], ['missed', 'declined']);
  });
}

for (const [stepIndex, narration] of [
  [5, "I don't see any oil leaks under the engine"],
  [5, 'no oil leaks under the engine'],
  [3, "I'm clearing the grass off so there's no scraping noise on the deck"],
  [5, 'the engine looks fine to me and the oil is not leaking'],
  [3, 'The next thing. Is to scrape the grass off the deck.'],
  [3, 'I almost forgot to scrape the grass off the deck'],
  [3, "I'm scraping the grass off the deck so I don't clog it"],
  [3, "I forgot to scrape the deck. I'm scraping the deck now."],
  [1, "I'm undoing the bolt with the wrench. Never touch the cutting edge."],
]) {
  test(`does not read "${narration}" as a declined step`, async () => {
    assert.equal((await compareNarration(stepIndex, narration)).verdict, 'done');
  });
}

test('marks a step as partly done and names the action that was not mentioned', async () => {
  const {verdict, comment} = await compareNarration(2, "I'm filing the edge");

  assert.equal(verdict, 'partly');
  assert.match(comment, /Nothing that was heard matches “Hang it on the nail to balance it”/);
});

test('requests review when the trainee names another value than the step', async () => {
  const {needsReview, comment} = await compareNarration(4, "I'm tightening the bolt to thirty newton meters");

  assert.equal(needsReview, true);
  assert.match(comment, /Said 30.*; the step says 50/);
});

test('requests review when a later remark takes a step back', async () => {
  const verdicts = await compareScenes([...SCENES, {narration: "actually I didn't scrape the grass off the deck"}]);

  assert.equal(verdicts[3].needsReview, true);
});
