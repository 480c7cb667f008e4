import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  compareScenes,
  createSceneRecording,
  getValues,
  removeNarration,
  SCENE_SEC,
  STEPS,
  TRAINEE_SCENES,
} from './support.js';

const SILENT_SCENES = removeNarration(TRAINEE_SCENES);
const getBases = (verdicts) => verdicts.map(({evidence}) => evidence.basis);
const repeatPerStep = (value) => Array(STEPS.length).fill(value);

test('requests no review of steps that are said and seen', async () => {
  const verdicts = await compareScenes(TRAINEE_SCENES);

  assert.deepEqual(getBases(verdicts), repeatPerStep('said_and_seen'));
  assert.ok(verdicts.every(({needsReview}) => !needsReview));
});

test('points to a frame of the step in each video', async () => {
  const {evidence} = (await compareScenes(TRAINEE_SCENES.slice(1)))[3];

  assert.equal(Math.floor(evidence.referenceFrameSec / SCENE_SEC), 3);
  assert.equal(Math.floor(evidence.traineeFrameSec / SCENE_SEC), 2);
});

test('scores a silent attempt by its picture', async () => {
  const verdicts = await compareScenes(SILENT_SCENES);

  assert.deepEqual(getValues(verdicts), repeatPerStep('done'));
  assert.deepEqual(getBases(verdicts), repeatPerStep('seen_only'));
});

test('requests review of a step that is missing from a silent attempt', async () => {
  const {verdict, needsReview} = (await compareScenes(SILENT_SCENES.toSpliced(2, 1)))[2];

  assert.deepEqual([verdict, needsReview], ['missed', true]);
});

test('marks a moved step of a silent attempt as out of order', async () => {
  const verdicts = await compareScenes([0, 2, 3, 1, 4, 5].map((picture) => ({picture})));

  assert.deepEqual(getValues(verdicts), repeatPerStep('done').with(1, 'out_of_order'));
});

test('counts a step that the trainee does without a word', async () => {
  const {verdict, evidence} = (await compareScenes(TRAINEE_SCENES.with(3, {picture: 3})))[3];

  assert.deepEqual([verdict, evidence.basis], ['done', 'seen_only']);
});

test('labels a step that is said while the picture shows something else', async () => {
  const {comment, needsReview} = (await compareScenes(TRAINEE_SCENES.with(3, {...TRAINEE_SCENES[3], picture: 20})))[3];

  assert.match(comment, /^Said but not seen: /);
  assert.equal(needsReview, true);
});

test('requests review of every step that is read aloud in another room', async () => {
  const verdicts = await compareScenes(TRAINEE_SCENES, {room: 2});

  assert.ok(verdicts.every(({needsReview, evidence}) => needsReview && evidence.basis === 'said_only'));
});

test('requests review of every step when the picture resembles only a few', async () => {
  const verdicts = await compareScenes(
    TRAINEE_SCENES.map((scene, index) => ({...scene, picture: index < 2 ? index : 20 + index})),
  );

  assert.ok(verdicts.every(({needsReview}) => needsReview));
});

test('requests review when the picture shows a step that the trainee declines', async () => {
  const verdicts = await compareScenes(TRAINEE_SCENES.with(3, {narration: 'I forgot to scrape the deck', picture: 3}));

  assert.equal(verdicts[3].needsReview, true);
});

test('does not take a marker as evidence of a step', async () => {
  const markerSecs = [12, 24, 30, 36, 48];

  assert.equal((await compareScenes(TRAINEE_SCENES.toSpliced(3, 1), {markerSecs}))[3].verdict, 'missed');
});

test('uses a marker to settle where a step starts', async () => {
  const scenes = [0, 1, 20, 2, 3, 4, 5].map((picture) => ({picture}));
  const getStartSec = async (markerSec) => (await compareScenes(scenes, {markerSecs: [markerSec]}))[2].traineeSec;

  assert.ok((await getStartSec(30)) < (await getStartSec(38)));
});

test('judges a narrated attempt by its picture when the expert was silent', async () => {
  const steps = STEPS.map((step) => ({...step, title: 'Follow the video from 0:12', detail: '', caution: null}));

  const verdicts = await compareScenes(TRAINEE_SCENES, {steps, reference: createSceneRecording(SILENT_SCENES)});

  assert.ok(verdicts.every(({verdict, needsReview}) => verdict === 'done' && !needsReview));
});
