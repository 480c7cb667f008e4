// Recognizes the expert's own video after re-encoding or trimming. A second take may have the same room, words and
// length, but nobody repeats the timing of every word or movement.
import {getSum} from '../statistics.js';
import {tokenizeTranscript} from '../language/tokens.js';
import {centerFrames, hasActivity, measureSceneSimilarity} from './picture/scene.js';
import {computeQuantile, findBest, findNearestFrame, pickEvenly} from './selection.js';
import {computeDotProduct} from '../vectors.js';

const MIN_WORD_COUNT = 12;
const WORD_TOLERANCE_SEC = 0.15;
const MIN_SYNCHRONOUS_WORD_SHARE = 0.75;
const DURATION_TOLERANCE_SEC = 1;
const MAX_PROBE_COUNT = 10;
const MIN_COPY_SIMILARITY = 0.9;
const MIN_COPY_SCENE_SIMILARITY = 0.7;
const COARSE_INTERVAL_SEC = 1;
const MAX_COARSE_FRAME_COUNT = 30;
const SEARCH_RADIUS_SEC = 3;
const FINE_INTERVAL_SEC = 0.125;

/** Returns the share of the shorter narration's words that the other has at the same time, after the best shift. */
function measureWordSynchrony(referenceWords, attemptWords) {
  const shifts = attemptWords.flatMap((word) =>
    referenceWords.filter((other) => other.word === word.word).map(({startSec}) => startSec - word.startSec),
  );
  shifts.sort((first, second) => first - second);
  let windowStart = 0;
  let maxCount = 0;
  shifts.forEach((shift, index) => {
    while (shift - shifts[windowStart] > 2 * WORD_TOLERANCE_SEC) {
      windowStart += 1;
    }
    maxCount = Math.max(maxCount, index - windowStart + 1);
  });
  return maxCount / Math.min(referenceWords.length, attemptWords.length);
}

function hasSameSpeech(reference, attempt) {
  const referenceWords = tokenizeTranscript(reference.transcript).flat();
  const attemptWords = tokenizeTranscript(attempt.transcript).flat();
  return (
    Math.min(referenceWords.length, attemptWords.length) >= MIN_WORD_COUNT &&
    measureWordSynchrony(referenceWords, attemptWords) >= MIN_SYNCHRONOUS_WORD_SHARE
  );
}

const compareFrames = (first, second) => computeDotProduct(first.embedding, second.embedding);

/** Returns the time in the reference at which the stored frames of the attempt fit best, to a few seconds. */
function estimateShiftSec(reference, attempt) {
  const shiftCount = Math.floor((reference.durationSec - attempt.durationSec) / COARSE_INTERVAL_SEC) + 1;
  const frames = pickEvenly(attempt.frames, MAX_COARSE_FRAME_COUNT);
  const scoreShift = (shiftSec) =>
    getSum(frames.map((frame) => compareFrames(frame, findNearestFrame(reference.frames, frame.timeSec + shiftSec))));
  return findBest(
    Array.from({length: shiftCount}, (_, index) => index * COARSE_INTERVAL_SEC),
    scoreShift,
  );
}

/** Returns the frame that differs most from both of its neighbors. It is the easiest to locate in time. */
function findMostDistinctFrame(frames) {
  const scoreFrame = (frame, index) =>
    -Math.max(compareFrames(frame, frames[index - 1] ?? frame), compareFrames(frame, frames[index + 1] ?? frame));
  return findBest(frames, scoreFrame);
}

/** Refines the shift by finding one frame of the attempt among dense frames of the reference. */
async function findShiftSec(reference, attempt) {
  const coarseShiftSec = estimateShiftSec(reference, attempt);
  const probeFrame = findMostDistinctFrame(attempt.frames);
  const expectedSec = probeFrame.timeSec + coarseShiftSec;
  const candidates = await reference.sampleFrames({
    startSec: expectedSec - SEARCH_RADIUS_SEC,
    endSec: expectedSec + SEARCH_RADIUS_SEC,
    intervalSec: FINE_INTERVAL_SEC,
  });
  const bestFrame = findBest(candidates, (frame) => compareFrames(frame, probeFrame));
  return Math.max(0, (bestFrame?.timeSec ?? expectedSec) - probeFrame.timeSec);
}

/** Stored frames follow each file's keyframes, so the frame is decoded from the video where possible. */
async function readFrameAt(recording, timeSec) {
  const interval = {startSec: timeSec, endSec: timeSec + FINE_INTERVAL_SEC, intervalSec: FINE_INTERVAL_SEC};
  const [frame] = (await recording.sampleFrames?.(interval)) ?? [];
  return frame ?? findNearestFrame(recording.frames, timeSec);
}

async function hasSameFramesAt(reference, attempt, shiftSec) {
  const attemptFrames = pickEvenly(attempt.frames, MAX_PROBE_COUNT);
  const referenceFrames = [];
  for (const {timeSec} of attemptFrames) {
    referenceFrames.push(await readFrameAt(reference, timeSec + shiftSec));
  }
  const referenceVectors = centerFrames(referenceFrames).map(({vector}) => vector);
  const similarities = centerFrames(attemptFrames).map(({vector}, index) =>
    computeDotProduct(vector, referenceVectors[index]),
  );
  return computeQuantile(similarities, 0.5) >= MIN_COPY_SIMILARITY;
}

async function hasSamePicture(reference, attempt) {
  if (!hasActivity(reference.frames) || !hasActivity(attempt.frames)) {
    return false;
  }
  const trimmedSec = reference.durationSec - attempt.durationSec;
  if (Math.abs(trimmedSec) <= DURATION_TOLERANCE_SEC && (await hasSameFramesAt(reference, attempt, 0))) {
    return true;
  }
  // The search for the shift decodes more frames, so it is limited to attempts that look much like the reference.
  const mayBeTrimmedCopy =
    trimmedSec > 0 &&
    Boolean(reference.sampleFrames) &&
    measureSceneSimilarity(reference.frames, attempt.frames) >= MIN_COPY_SCENE_SIMILARITY;
  return mayBeTrimmedCopy && hasSameFramesAt(reference, attempt, await findShiftSec(reference, attempt));
}

export async function isCopyOfReference(reference, attempt) {
  return hasSameSpeech(reference, attempt) || hasSamePicture(reference, attempt);
}
