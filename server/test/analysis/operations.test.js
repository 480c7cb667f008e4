import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {generateValidSop, scoreAttempt} from '../../src/analysis/operations.js';
import {OutageError} from '../../src/analysis/OutageError.js';
import {createRecording} from '../../src/analysis/recording.js';

const RECORDING = createRecording({durationSec: 13, frames: [0, 3, 6, 9, 12].map((timeSec) => ({timeSec}))});
const STEP = {title: 'Open the valve', detail: '', caution: null, startSec: 0, endSec: 13, needsReview: false};

function createSop(stepFields) {
  return {purpose: 'Drain the tank.', tools: [], steps: [{...STEP, ...stepFields}]};
}

function createFinding(completeness, traineeSec) {
  const evidence = {basis: 'said_only', quote: null, referenceFrameSec: null, traineeFrameSec: traineeSec};
  return {
    completeness,
    traineeSec,
    traineeEndSec: traineeSec,
    facts: [{code: 'said', timeSec: 0}],
    needsReview: false,
    evidence,
  };
}

/** Returns an analyzer whose calls give `outputs` in turn. */
function createScriptedAnalyzer(...outputs) {
  const analyze = mock.fn(async () => {
    const output = outputs.shift();
    if (output instanceof Error) {
      throw output;
    }
    return output;
  });
  return {generateSop: analyze, compareAttempt: analyze};
}

function generateSop(analyzer) {
  return generateValidSop({title: 'Drain', recording: RECORDING}, {analyzer});
}

function compareAttempt(analyzer, stepCount) {
  return scoreAttempt({steps: Array(stepCount).fill(STEP), reference: RECORDING, attempt: RECORDING}, {analyzer});
}

for (const [name, invalidSop] of [
  ['no steps', {...createSop(), steps: []}],
  ['61 steps', {...createSop(), steps: Array(61).fill(STEP)}],
  ['a blank title', createSop({title: ' '})],
  ['a NUL character', createSop({detail: 'a\0b'})],
  ['a step that ends before it starts', createSop({startSec: 5, endSec: 4})],
  ['a time that is not a number', createSop({startSec: NaN})],
  ['a time past the end', createSop({endSec: 21})],
]) {
  test(`retries an SOP with ${name} once, then fails`, async () => {
    const analyzer = createScriptedAnalyzer(invalidSop, invalidSop, createSop());

    const expected = {code: 'generation_failed', message: "Couldn't build steps from this video"};
    await assert.rejects(generateSop(analyzer), expected);
    assert.equal(analyzer.generateSop.mock.callCount(), 2);
  });
}

test('returns the second output when only the first is invalid', async () => {
  const sop = await generateSop(createScriptedAnalyzer(createSop({endSec: 21}), createSop()));

  assert.equal(sop.steps[0].endSec, 13);
});

test('leaves an outage to the job', async () => {
  await assert.rejects(generateSop(createScriptedAnalyzer(new OutageError('busy'), createSop())), OutageError);
});

test('limits a rounded end time to the duration', async () => {
  const sop = await generateSop(createScriptedAnalyzer(createSop({endSec: 13.4})));

  assert.equal(sop.steps[0].endSec, 13);
});

test("moves a step's image time to the nearest stored frame", async () => {
  const sop = await generateSop(createScriptedAnalyzer(createSop({imageSec: 7.9})));

  assert.equal(sop.steps[0].imageSec, 9);
});

test('scores done, done, partly, missed as 63', async () => {
  const findings = [
    ['done', 1],
    ['done', 4],
    ['partly', 8],
    ['missed', null],
  ].map((pair) => createFinding(...pair));

  assert.equal((await compareAttempt(createScriptedAnalyzer(findings), 4)).score, 63);
});

test('derives the order from the times of the findings', async () => {
  const findings = [12, 1, 4].map((traineeSec) => createFinding('done', traineeSec));

  const {verdicts} = await compareAttempt(createScriptedAnalyzer(findings), 3);

  assert.deepEqual(
    verdicts.map(({verdict}) => verdict),
    ['out_of_order', 'done', 'done'],
  );
});

test('fails a comparison that twice leaves out a step', async () => {
  const findings = [createFinding('done', 1)];

  await assert.rejects(compareAttempt(createScriptedAnalyzer(findings, findings), 2), {code: 'comparison_failed'});
});
