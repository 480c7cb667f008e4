import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {validateFindings} from '../../src/analysis/validation.js';
import {compareScenes, getValues, removeNarration, SCENE_SEC, STEPS, TRAINEE_SCENES} from './support.js';

const ADDED_STEP = {title: 'Put on gloves', detail: '', caution: null, startSec: null, endSec: null};
const moveLastToFront = (items) => [items.at(-1), ...items.slice(0, -1)];
const isAllDone = (verdicts) => getValues(verdicts).every((verdict) => verdict === 'done');

test("follows the author's order, not that of the expert's video", async () => {
  assert.ok(isAllDone(await compareScenes(moveLastToFront(TRAINEE_SCENES), {steps: moveLastToFront(STEPS)})));
});

test("marks the expert's original order as wrong after the author changed it", async () => {
  assert.equal((await compareScenes(TRAINEE_SCENES, {steps: moveLastToFront(STEPS)}))[0].verdict, 'out_of_order');
});

test("finds a reworded step by the expert's words and picture", async () => {
  const steps = STEPS.with(3, {...STEPS[3], title: 'Housekeeping', detail: ''});

  assert.equal((await compareScenes(TRAINEE_SCENES, {steps}))[3].evidence.basis, 'said_and_seen');
});

test('ignores work on a step that the author deleted', async () => {
  assert.ok(isAllDone(await compareScenes(TRAINEE_SCENES, {steps: STEPS.toSpliced(3, 1)})));
});

test('finds an added step without times by the narration', async () => {
  const scenes = [{narration: "I'm putting my gloves on", picture: 20}, ...TRAINEE_SCENES];

  const [{verdict, evidence}] = await compareScenes(scenes, {steps: [ADDED_STEP, ...STEPS]});

  assert.deepEqual([verdict, evidence.basis, evidence.referenceFrameSec], ['done', 'said_only', null]);
});

test('says that an added step could not be checked in a silent attempt', async () => {
  const [{comment, needsReview}] = await compareScenes(removeNarration(TRAINEE_SCENES), {
    steps: [ADDED_STEP, ...STEPS],
  });

  assert.match(comment, /could not be checked/);
  assert.equal(needsReview, true);
});

test('returns valid findings or an AnalysisError for any steps and scenes', async () => {
  const text = fc.string({unit: 'grapheme', maxLength: 30});
  const step = fc.oneof(
    fc.constantFrom(ADDED_STEP, ...STEPS),
    text.map((title) => ({...ADDED_STEP, title})),
  );
  const scene = fc.oneof(fc.constantFrom(...TRAINEE_SCENES), fc.record({narration: text, picture: fc.nat(8)}));
  const createList = (item) => fc.array(item, {minLength: 1, maxLength: 7});

  await fc.assert(
    fc.asyncProperty(createList(step), createList(scene), async (steps, scenes) => {
      await compareScenes(scenes, {steps}).then(
        (verdicts) => validateFindings(verdicts, steps.length, scenes.length * SCENE_SEC),
        (error) => assert.ok(error instanceof AnalysisError, error),
      );
    }),
    {seed: 1, numRuns: 60},
  );
});
