import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {alignOutline} from '../../src/analysis/comparison/index.js';
import {createSceneRecording, EXPERT_SCENES, removeNarration, SCENE_SEC, STEPS, TRAINEE_SCENES} from './support.js';

const OUTLINE = STEPS.map(({title}) => ({title}));
const SILENT_SCENES = removeNarration(EXPERT_SCENES);

const alignScenes = (scenes, options) =>
  alignOutline({steps: OUTLINE, recording: createSceneRecording(scenes, options)});
const listSceneIndexes = (clips) => clips.map(({startSec}) => startSec && Math.round(startSec / SCENE_SEC));

test('follows the narration when the video has another order than the outline', async () => {
  const clips = await alignScenes([0, 3, 1, 2, 4, 5].map((index) => EXPERT_SCENES[index]));

  assert.deepEqual(listSceneIndexes(clips), [0, 2, 3, 1, 4, 5]);
});

test('divides a silent video where its picture changes, and flags every step', async () => {
  const clips = await alignScenes([0, 1, 1, 2, 3, 4, 4, 5].map((picture) => ({picture})));

  assert.deepEqual(listSceneIndexes(clips), [0, 1, 3, 4, 5, 7]);
  assert.ok(clips.every(({needsReview}) => needsReview));
});

test('starts the steps of a silent video at its markers', async () => {
  const markerSecs = [4, 10, 20, 30, 50, 66];

  const clips = await alignScenes(SILENT_SCENES, {markerSecs});

  assert.deepEqual(
    clips.map(({startSec}) => startSec),
    markerSecs,
  );
});

test('gives every step a clip within the video or none, for any outline and scenes', async () => {
  const step = fc.oneof(fc.constantFrom(...OUTLINE), fc.record({title: fc.string({unit: 'grapheme', maxLength: 20})}));
  const scene = fc.constantFrom(...TRAINEE_SCENES, ...SILENT_SCENES, {picture: -1});
  const createList = (item) => fc.array(item, {minLength: 1, maxLength: 7});
  const property = fc.asyncProperty(
    createList(step),
    createList(scene),
    fc.array(fc.nat(90)),
    async (steps, scenes, markerSecs) => {
      const recording = createSceneRecording(scenes, {markerSecs});
      const clips = await alignOutline({steps, recording});

      assert.equal(clips.length, steps.length);
      for (const {startSec, endSec, needsReview} of clips) {
        assert.ok(startSec === null ? needsReview : startSec < endSec && endSec <= recording.durationSec);
      }
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 40});
});
