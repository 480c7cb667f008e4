import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compareScenes, createSceneRecording, getValues, SCENE_SEC} from './support.js';

const TITLES = [
  'Turn off the burner',
  'Close the inlet valve',
  'Rinse the bowl with hot water',
  'Insert the new element',
  'Tighten the bowl to 40 newton meters',
];
const OPENING = 'Okay, today I am changing the filter element.';
// The introduction is the first scene.
const STEPS = TITLES.map((title, index) => ({
  title,
  detail: '',
  caution: null,
  startSec: (index + 1) * SCENE_SEC,
  endSec: (index + 2) * SCENE_SEC,
}));
const REPORTS = TITLES.map((title) => `I ${title.toLowerCase()}.`);

const createScenes = (narrations) => narrations.map((narration) => ({narration}));
const reference = createSceneRecording(createScenes(['This is how to change the filter element.', ...TITLES]));
const compareReports = (reports, options) =>
  compareScenes(createScenes([OPENING, ...reports]), {steps: STEPS, reference, ...options});
const compareReport = async (stepIndex, report) => (await compareReports(REPORTS.with(stepIndex, report)))[stepIndex];

for (const [stepIndex, report, expected] of [
  [0, 'I turn on the burner.', 'Said “I turn on the burner”; the step says “turn off the burner”.'],
  [1, 'I close the outlet valve.', 'Said “outlet valve”; the step says “inlet valve”.'],
  [1, 'I close the inlet valve halfway.', 'Said “I close the inlet valve halfway”'],
  [2, 'I rinse the bowl with cold water.', 'Said “cold water”; the step says “hot water”.'],
  [3, 'I put the old element back in.', 'Said “old element”; the step says “new element”.'],
  [4, 'I tighten the bowl to fourteen newton meters.', 'Said 14 newton meters; the step says 40 newton meters.'],
]) {
  test(`names the conflict in "${report}"`, async () => {
    const {verdict, comment, needsReview} = await compareReport(stepIndex, report);

    assert.match(verdict, /missed|partly/);
    assert.ok(comment.includes(expected), comment);
    assert.equal(needsReview, true);
  });
}

test('names the opposite of a position', async () => {
  const steps = STEPS.with(3, {...STEPS[3], title: 'Insert the new element above the spring'});

  const verdicts = await compareReports(REPORTS.with(3, 'I insert the new element below the spring.'), {steps});

  assert.match(verdicts[3].comment, /Said “element below the spring”; the step says “element above the spring”/);
});

test("requests review of the step's own words that end differently", async () => {
  assert.equal((await compareReport(2, 'I rinse the bowl with brake fluid.')).needsReview, true);
});

test('marks a step as missed that the next sentence takes back', async () => {
  assert.equal((await compareReport(1, "I close the inlet valve. Oh no, I didn't.")).verdict, 'missed');
});

test('marks a step that the trainee failed to do as missed', async () => {
  assert.equal((await compareReport(3, 'I failed to insert the new element.')).verdict, 'missed');
});

for (const tail of ['like I normally do', 'for now', 'so nobody opens it later']) {
  test(`keeps a step done that is followed by "${tail}"`, async () => {
    const {verdict, needsReview} = await compareReport(1, `I close the inlet valve ${tail}.`);

    assert.deepEqual([verdict, needsReview], ['done', false]);
  });
}

test('applies a refusal to its own verb only', async () => {
  const reports = REPORTS.toSpliced(0, 2, "I didn't turn off the burner, and now I close the inlet valve.");

  assert.deepEqual(getValues(await compareReports(reports)).slice(0, 2), ['missed', 'done']);
});

test('requests review of a sentence that both reports a step and takes it back', async () => {
  const {needsReview} = await compareReport(1, "I close the inlet valve, but it won't move.");

  assert.equal(needsReview, true);
});

test('requests review of a qualifier that it does not know', async () => {
  const {needsReview} = await compareReport(1, 'Shutting the bypass valve.');

  assert.equal(needsReview, true);
});

test('takes talk about the whole job as evidence for no step', async () => {
  const {verdict, evidence} = (await compareReports(REPORTS.toSpliced(3, 1)))[3];

  assert.deepEqual([verdict, evidence.quote], ['missed', null]);
});

test('recognizes talk about the whole job after a greeting', async () => {
  const scenes = createScenes(['Hi there.', 'My name is Sam.', OPENING, ...REPORTS.toSpliced(3, 1)]);

  assert.equal((await compareScenes(scenes, {steps: STEPS, reference}))[3].verdict, 'missed');
});

test('requests review of every step of a narration that is not in English', async () => {
  const verdicts = await compareReports(REPORTS, {language: 'nl'});

  assert.ok(verdicts.every(({needsReview, facts}) => needsReview && facts.at(-1).code === 'other_language'));
});

test("does not call a narration unrelated because its language is not the expert's", async () => {
  const scenes = createScenes(['Je coupe le brûleur.', 'Je ferme la vanne.', 'Je rince la cuve.']);

  await assert.rejects(compareScenes(scenes, {steps: STEPS, reference, language: 'fr'}), {code: 'video_unusable'});
});
