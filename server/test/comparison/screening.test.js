import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  compareScenes,
  createSceneRecording,
  EXPERT_SCENES,
  getValues,
  removeNarration,
  removePictures,
  STEPS,
  TRAINEE_SCENES,
} from './support.js';

const OTHER_WORK = [
  "I'm weighing the flour",
  'adding the yeast and the salt',
  'kneading the dough for ten minutes',
  'the loaf goes in the oven',
].map((narration, index) => ({narration, picture: 20 + index}));
const ALL_DONE = Array(STEPS.length).fill('done');
const makeStill = (scenes) => scenes.map((scene) => ({...scene, picture: -1}));

test('refuses a dark video even if the steps are narrated', async () => {
  await assert.rejects(compareScenes(TRAINEE_SCENES, {brightness: 0.02}), {code: 'video_too_dark'});
});

test('scores a dark video of work that the expert also did in the dark', async () => {
  const reference = createSceneRecording(EXPERT_SCENES, {brightness: 0.05});

  assert.deepEqual(getValues(await compareScenes(TRAINEE_SCENES, {reference, brightness: 0.05})), ALL_DONE);
});

test('refuses a silent video in which nothing happens', async () => {
  await assert.rejects(compareScenes([{picture: -1}, {picture: -1}]), {code: 'video_still'});
});

test('refuses the steps read aloud to a still picture', async () => {
  await assert.rejects(compareScenes(makeStill(TRAINEE_SCENES)), {code: 'video_still'});
});

test("requests review of every step of a still picture when the expert's picture is still too", async () => {
  const reference = createSceneRecording(makeStill(EXPERT_SCENES));

  const verdicts = await compareScenes(makeStill(TRAINEE_SCENES), {reference});

  assert.ok(verdicts.every(({needsReview, evidence}) => needsReview && evidence.basis === 'said_only'));
});

test("refuses a silent still video when the expert's picture is still too", async () => {
  const reference = createSceneRecording(makeStill(EXPERT_SCENES));

  await assert.rejects(compareScenes([{picture: -1}, {picture: -1}], {reference}), {code: 'video_unusable'});
});

test('refuses the narration of other work', async () => {
  await assert.rejects(compareScenes(removePictures(OTHER_WORK)), {code: 'video_unrelated'});
});

test('refuses a silent video of other work', async () => {
  await assert.rejects(compareScenes(removeNarration(OTHER_WORK), {room: 2}), {code: 'video_unrelated'});
});

test("refuses other work that is narrated at the expert's bench", async () => {
  await assert.rejects(compareScenes(OTHER_WORK), {code: 'video_unrelated'});
});

test('scores the right work by its picture when the trainee talks about something else', async () => {
  const scenes = TRAINEE_SCENES.map(({picture}) => ({picture, narration: OTHER_WORK[picture]?.narration}));

  assert.deepEqual(getValues(await compareScenes(scenes)), ALL_DONE);
});

test("refuses the expert's frames without their sound", async () => {
  await assert.rejects(compareScenes(removeNarration(EXPERT_SCENES), {take: 1}), {code: 'video_is_reference'});
});

test("refuses the expert's speech over another picture", async () => {
  await assert.rejects(compareScenes(EXPERT_SCENES, {take: 1, room: 2}), {code: 'video_is_reference'});
});

test("refuses a part of the expert's speech", async () => {
  await assert.rejects(compareScenes(removePictures(EXPERT_SCENES).slice(2), {take: 1}), {code: 'video_is_reference'});
});

test('scores a second take with the same room, words and length', async () => {
  assert.deepEqual(getValues(await compareScenes(EXPERT_SCENES)), ALL_DONE);
});

test("refuses a silent video of other work at the expert's bench", async () => {
  await assert.rejects(compareScenes(removeNarration(OTHER_WORK)), {code: 'video_unrelated'});
});
