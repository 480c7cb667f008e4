import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRecording} from '../../../src/analysis/recording.js';
import {useAnalysis} from '../../media/support/analysis.js';
import {createSource, H264_ARGUMENTS, renderFile, renderSilentVideo} from '../../media/support/videos.js';
import {startChatServer} from './support/chatServer.js';

const {ingestFile} = useAnalysis();

const STEPS = ['Open the door', 'Replace the filter', 'Close the door'].map((title, index) => ({
  title,
  detail: '',
  caution: null,
  startSec: 6 * index,
  endSec: 6 * index + 6,
  isCritical: false,
}));
const DONE_REPLY = {comment: 'Done as shown.', quote: '', isSeen: true, completeness: 'done', isCertain: true};

function createNarratedRecording(videoPath, text) {
  return createRecording({durationSec: 18, videoPath, transcript: [{startSec: 1, endSec: 3, text}]});
}

/** The model sees the steps of `stepNumbers` in that order, 6 s each, and judges each with `judgement`. */
async function compareAttempt(context, {stepNumbers = [1, 2, 3], judgement, steps = STEPS, ...recordings} = {}) {
  const sightings = stepNumbers.map((stepNumber, index) => ({stepNumber, startSec: 6 * index, endSec: 6 * index + 6}));
  const {analysis, requests} = await startChatServer(context, {
    respond: ({data}) => ({reply: data.window ? {sightings} : {...DONE_REPLY, ...judgement}}),
    settings: {contextTokens: 32768, imagesPerRequest: 6},
  });
  const videoPath = await renderSilentVideo(18);
  const reference = recordings.reference ?? createNarratedRecording(videoPath, 'first open the door');
  const attempt = recordings.attempt ?? createNarratedRecording(videoPath, 'I am opening it now');
  return {...(await analysis.compareAttempt({steps, reference, attempt})), requests};
}

test("sends the expert's and the trainee's evidence for each step", async (context) => {
  const {requests} = await compareAttempt(context);

  const {data, imageCount} = requests[1];
  assert.deepEqual(
    requests.slice(1).map((request) => request.data.step.title),
    STEPS.map((step) => step.title),
  );
  assert.deepEqual([data.expertNarration, data.traineeNarration], ['first open the door', 'I am opening it now']);
  assert.equal(imageCount, 4);
});

test('orders and scores in code', async (context) => {
  const {verdicts, score} = await compareAttempt(context, {stepNumbers: [2, 3, 1]});

  assert.deepEqual(
    verdicts.map(({verdict}) => verdict),
    ['out_of_order', 'done', 'done'],
  );
  assert.equal(score, 92);
});

test('marks a step that the model did not find as missed, for review', async (context) => {
  const {verdicts} = await compareAttempt(context, {stepNumbers: [1, 3]});

  assert.deepEqual([verdicts[1].verdict, verdicts[1].needsReview], ['missed', true]);
});

test('needs no review for a step that was both said and seen', async (context) => {
  const {verdicts} = await compareAttempt(context, {judgement: {quote: 'opening it'}});

  assert.deepEqual([verdicts[0].evidence.basis, verdicts[0].needsReview], ['said_and_seen', false]);
});

test('drops a quote that the trainee never said', async (context) => {
  const {verdicts} = await compareAttempt(context, {judgement: {quote: 'I checked the seal'}});

  assert.deepEqual([verdicts[0].evidence.quote, verdicts[0].needsReview], [null, true]);
});

test('judges a step that the author added without times', async (context) => {
  const steps = [{...STEPS[0], startSec: null, endSec: null}];

  const {verdicts} = await compareAttempt(context, {steps, stepNumbers: [1]});

  assert.deepEqual([verdicts[0].verdict, verdicts[0].evidence.referenceFrameSec], ['done', null]);
});

test('gives no score when the model finds none of the steps', async (context) => {
  await assert.rejects(compareAttempt(context, {stepNumbers: []}), {code: 'video_unrelated'});
});

test('fails when the model twice names a step that does not exist', async (context) => {
  await assert.rejects(compareAttempt(context, {stepNumbers: [4]}), {code: 'comparison_failed'});
});

test('gives no score to a dark video', async (context) => {
  const darkPath = await renderFile([...createSource('color=black:size=64x64:rate=1:duration=6'), ...H264_ARGUMENTS]);
  const reference = (await ingestFile(await renderSilentVideo(18))).recording;
  const attempt = (await ingestFile(darkPath)).recording;

  await assert.rejects(compareAttempt(context, {reference, attempt}), {code: 'video_too_dark'});
});
