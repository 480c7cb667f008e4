import {SAMPLE_RATE} from '../../../base/media/audio.js';

/** Voice is detected in frames of 32 ms. */
export const FRAME_SIZE = 512;
/** Low, because a recognizer can reject noise but cannot recover speech that was left out. */
const MIN_VOICE_PROBABILITY = 0.2;
const PADDING_SEC = 0.32;
const MIN_VOICE_SEC = 0.12;
/** Speech this long that has no words was skipped by the recognizer. */
const MIN_SKIPPED_SEC = 0.7;
const MIN_SKIPPED_PROBABILITY = 0.7;
const WORD_MARGIN_SEC = 0.15;
/** Whisper's window. */
export const MAX_RANGE_SEC = 30;

/** @typedef {{start: number, end: number}} Range Sample indexes; `end` is exclusive. */

function toFrames(durationSec) {
  return Math.round((durationSec * SAMPLE_RATE) / FRAME_SIZE);
}

/** Returns the padded runs of frames that have a voice, as `{start, end}` in frames. */
function findRuns(probabilities, {minProbability, paddingSec, minVoiceSec}) {
  const padding = toFrames(paddingSec);
  const runs = [];
  probabilities.forEach((probability, index) => {
    if (probability < minProbability) {
      return;
    }
    if (runs.length === 0 || index - padding > runs.at(-1).end) {
      runs.push({start: Math.max(0, index - padding), voiceCount: 0});
    }
    runs.at(-1).end = Math.min(probabilities.length, index + padding + 1);
    runs.at(-1).voiceCount += 1;
  });
  return runs.filter((run) => run.voiceCount >= toFrames(minVoiceSec));
}

/** Cuts a run into parts of at most `MAX_RANGE_SEC`, each time at the clearest pause of the part's second half. */
function splitRun({start, end}, probabilities) {
  const maxLength = Math.floor((MAX_RANGE_SEC * SAMPLE_RATE) / FRAME_SIZE);
  if (end - start <= maxLength) {
    return [{start, end}];
  }
  const sumNearby = (index) => probabilities.subarray(index - 2, index + 3).reduce((sum, value) => sum + value);
  let cut = start + Math.ceil(maxLength / 2);
  for (let index = cut; index < Math.min(start + maxLength, end - 2); index++) {
    cut = sumNearby(index) < sumNearby(cut) ? index : cut;
  }
  return [{start, end: cut}, ...splitRun({start: cut, end}, probabilities)];
}

function findRanges(probabilities, options) {
  return findRuns(probabilities, options)
    .flatMap((run) => splitRun(run, probabilities))
    .map(({start, end}) => ({start: start * FRAME_SIZE, end: end * FRAME_SIZE}));
}

/**
 * Returns the parts of the audio that may hold speech, given the output of the voice detector.
 * @returns {Range[]}
 */
export function findVoiceRanges(probabilities) {
  const options = {minProbability: MIN_VOICE_PROBABILITY, paddingSec: PADDING_SEC, minVoiceSec: MIN_VOICE_SEC};
  return findRanges(probabilities, options);
}

/**
 * Returns the parts of the audio that have clear speech and none of `words`.
 * @returns {Range[]}
 */
export function findSkippedRanges(probabilities, words) {
  const remainder = probabilities.slice();
  for (const {startSec, endSec} of words) {
    remainder.fill(0, toFrames(Math.max(0, startSec - WORD_MARGIN_SEC)), toFrames(endSec + WORD_MARGIN_SEC));
  }
  const options = {minProbability: MIN_SKIPPED_PROBABILITY, paddingSec: WORD_MARGIN_SEC, minVoiceSec: MIN_SKIPPED_SEC};
  return findRanges(remainder, options);
}

/** Groups consecutive ranges, starting a new group whenever `isTooLong(ranges)` would hold for the current one. */
export function groupRanges(ranges, isTooLong) {
  const groups = [];
  for (const range of ranges) {
    if (groups.length === 0 || isTooLong([...groups.at(-1), range])) {
      groups.push([]);
    }
    groups.at(-1).push(range);
  }
  return groups;
}
