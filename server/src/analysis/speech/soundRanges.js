import {SAMPLE_RATE} from '../../base/media/audio.js';

/** Sound is measured in blocks of 0.1 s. */
const BLOCK_SIZE = SAMPLE_RATE / 10;
const FLOOR_RADIUS_BLOCKS = 30;
const PADDING_BLOCKS = 4;
const MIN_RISE_DB = 4;
const MIN_LEVEL_DB = -75;
const SILENCE_DB = -100;
const FULL_SCALE = 2 ** 15;
const PRE_EMPHASIS = 0.9;

/** @typedef {{start: number, end: number}} Range Sample indexes; `end` is exclusive. */

/** Returns each block's level in dBFS. Pre-emphasis keeps hum and wind from masking speech. */
function measureLevels(samples) {
  return Float32Array.from({length: Math.ceil(samples.length / BLOCK_SIZE)}, (_, blockIndex) => {
    const block = samples.subarray(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE);
    let energy = 0;
    for (let index = 1; index < block.length; index++) {
      const value = block[index] - PRE_EMPHASIS * block[index - 1];
      energy += value * value;
    }
    return Math.max(SILENCE_DB, 10 * Math.log10(energy / block.length / FULL_SCALE ** 2));
  });
}

function getNeighborhood(values, index, radius) {
  return values.slice(Math.max(0, index - radius), index + radius + 1);
}

/** Returns the padded runs of blocks that rise above the nearby noise floor, as `[firstBlock, endBlock]`. */
function findSoundRuns(levels) {
  const runs = [];
  levels.forEach((level, index) => {
    const floor = Math.min(...getNeighborhood(levels, index, FLOOR_RADIUS_BLOCKS));
    if (level < Math.max(MIN_LEVEL_DB, floor + MIN_RISE_DB)) {
      return;
    }
    const run = [Math.max(0, index - PADDING_BLOCKS), Math.min(levels.length, index + PADDING_BLOCKS + 1)];
    if (runs.length > 0 && run[0] <= runs.at(-1)[1]) {
      runs.at(-1)[1] = run[1];
    } else {
      runs.push(run);
    }
  });
  return runs;
}

/** Cuts a run into parts of at most `maxBlockCount`, each time at the quietest 0.3 s of the part's second half. */
function splitRun([firstBlock, endBlock], levels, maxBlockCount) {
  if (endBlock - firstBlock <= maxBlockCount) {
    return [[firstBlock, endBlock]];
  }
  const getPeak = (index) => Math.max(...getNeighborhood(levels, index, 1));
  let cutBlock = firstBlock + Math.ceil(maxBlockCount / 2);
  for (let index = cutBlock; index < firstBlock + maxBlockCount; index++) {
    cutBlock = getPeak(index) < getPeak(cutBlock) ? index : cutBlock;
  }
  return [[firstBlock, cutBlock], ...splitRun([cutBlock, endBlock], levels, maxBlockCount)];
}

/**
 * Returns the parts of `samples` that may hold speech, none longer than `maxRangeSec`. Silence and steady noise are
 * left out.
 * @returns {Range[]}
 */
export function findSoundRanges(samples, maxRangeSec) {
  const levels = measureLevels(samples);
  return findSoundRuns(levels)
    .flatMap((run) => splitRun(run, levels, (maxRangeSec * SAMPLE_RATE) / BLOCK_SIZE))
    .map(([firstBlock, endBlock]) => ({
      start: firstBlock * BLOCK_SIZE,
      end: Math.min(samples.length, endBlock * BLOCK_SIZE),
    }));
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
