import {SAMPLE_RATE} from '../../base/media/audio.js';
import {groupRanges, MAX_RANGE_SEC} from './voice/ranges.js';

/** @typedef {import('./voice/ranges.js').Range[]} Chunk Ranges that are recognized back to back, in one window. */

export function countSamples(chunk) {
  return chunk.reduce((sampleCount, {start, end}) => sampleCount + end - start, 0);
}

/** @returns {Chunk[]} */
export function planChunks(ranges) {
  return groupRanges(ranges, (chunk) => countSamples(chunk) > MAX_RANGE_SEC * SAMPLE_RATE);
}

export function joinChunkSamples(samples, chunk) {
  const joinedSamples = new Int16Array(countSamples(chunk));
  let offset = 0;
  for (const {start, end} of chunk) {
    joinedSamples.set(samples.subarray(start, end), offset);
    offset += end - start;
  }
  return joinedSamples;
}

/** Converts the times of `word` from the joined samples of `chunk` to the video, within the range of its midpoint. */
export function restoreWordTimes(word, chunk) {
  const midpoint = ((word.startSec + word.endSec) / 2) * SAMPLE_RATE;
  const rangeIndex = Math.max(
    0,
    chunk.findLastIndex((_, index) => countSamples(chunk.slice(0, index)) <= midpoint),
  );
  const {start, end} = chunk[rangeIndex];
  const shift = start - countSamples(chunk.slice(0, rangeIndex));
  const toVideoSec = (timeSec) =>
    Number((Math.max(start, Math.min(end, timeSec * SAMPLE_RATE + shift)) / SAMPLE_RATE).toFixed(2));
  return {...word, startSec: toVideoSec(word.startSec), endSec: toVideoSec(word.endSec)};
}
