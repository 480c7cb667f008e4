// Recognizes the expert's own video after re-encoding. A second take may have the same room, words and length, but
// nobody repeats the timing of every word or movement.
import {listWords} from '../generation/transcript/words.js';
import {centerFrames, hasActivity} from './picture/scene.js';
import {computeQuantile} from './selection.js';
import {computeDotProduct} from './vectors.js';

const MAX_TRIMMED_SHARE = 0.1;
const MIN_WORD_COUNT = 12;
const WORD_TOLERANCE_SEC = 0.15;
const MIN_SYNCHRONOUS_WORD_SHARE = 0.75;
const DURATION_TOLERANCE_SEC = 1;
const PROBE_COUNT = 12;
const MIN_COPY_SIMILARITY = 0.9;

/** Returns the share of words that both recordings have at the same time, after the best common shift. */
function measureWordSynchrony(referenceWords, attemptWords, maxShiftSec) {
  const shifts = attemptWords.flatMap((word) =>
    referenceWords
      .filter(({text, startSec}) => text === word.text && Math.abs(startSec - word.startSec) <= maxShiftSec)
      .map(({startSec}) => startSec - word.startSec),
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
  return maxCount / Math.max(referenceWords.length, attemptWords.length);
}

function hasSameSpeech(reference, attempt) {
  const referenceWords = listWords(reference.transcript);
  const maxShiftSec = MAX_TRIMMED_SHARE * reference.durationSec;
  return (
    referenceWords.length >= MIN_WORD_COUNT &&
    Math.abs(reference.durationSec - attempt.durationSec) <= maxShiftSec &&
    measureWordSynchrony(referenceWords, listWords(attempt.transcript), maxShiftSec) >= MIN_SYNCHRONOUS_WORD_SHARE
  );
}

/** Stored frames follow each file's keyframes, so both videos are sampled again at the same times where possible. */
async function listProbeFrames(recording, durationSec) {
  const interval = {startSec: 0, endSec: durationSec, intervalSec: durationSec / PROBE_COUNT};
  return centerFrames(recording.sampleFrames ? await recording.sampleFrames(interval) : recording.frames);
}

async function hasSamePicture(reference, attempt) {
  const hasSameDuration = Math.abs(reference.durationSec - attempt.durationSec) <= DURATION_TOLERANCE_SEC;
  if (!hasSameDuration || !hasActivity(reference.frames) || !hasActivity(attempt.frames)) {
    return false;
  }
  const durationSec = Math.min(reference.durationSec, attempt.durationSec);
  const referenceFrames = await listProbeFrames(reference, durationSec);
  const attemptFrames = await listProbeFrames(attempt, durationSec);
  const similarities = referenceFrames
    .slice(0, attemptFrames.length)
    .map(({vector}, index) => computeDotProduct(vector, attemptFrames[index].vector));
  return computeQuantile(similarities, 0.2) >= MIN_COPY_SIMILARITY;
}

export async function isCopyOfReference(reference, attempt) {
  return hasSameSpeech(reference, attempt) || hasSamePicture(reference, attempt);
}
