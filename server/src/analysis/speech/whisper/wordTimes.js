import {SAMPLE_RATE} from '../../../base/media/audio.js';
import {SAMPLES_PER_POSITION} from './encoder.js';
import {TOKENS} from './tokenizer.js';

const SEC_PER_POSITION = SAMPLES_PER_POSITION / SAMPLE_RATE;
/** A token is taken to last at most this long before and after the peak of its attention, so no word spans a pause. */
const MAX_POSITIONS_BEFORE_PEAK = 12;
const MAX_POSITIONS_AFTER_PEAK = 16;
/** Languages without spaces are split after their punctuation marks. */
const WIDE_PUNCTUATION_PATTERN = /[。、，！？]$/u;
const SPOKEN_PATTERN = /[\p{L}\p{N}\uFFFD]/u;

/**
 * Dynamic time warping: gives each position of the audio to one token, in order, so that the total attention is
 * greatest. A token may get no position. Returns the first position of each token, and then `positionCount`.
 */
function findTokenBoundaries(alignments, positionCount) {
  // totals[token][end] is the best total when the tokens up to `token` cover the positions before `end`.
  const totals = [];
  alignments.forEach((alignment, token) => {
    const row = new Float32Array(positionCount + 1);
    for (let end = 1; end <= positionCount; end++) {
      row[end] = Math.max(row[end - 1] + alignment[end - 1], token > 0 ? totals[token - 1][end] : 0);
    }
    totals.push(row);
  });
  const boundaries = [positionCount];
  for (let token = alignments.length - 1; token > 0; token--) {
    let start = boundaries[0];
    while (totals[token][start] > totals[token - 1][start]) {
      start--;
    }
    boundaries.unshift(start);
  }
  return [0, ...boundaries];
}

function locateTokens(decodedTokens, positionCount) {
  const boundaries = findTokenBoundaries(
    decodedTokens.map(({alignment}) => alignment),
    positionCount,
  );
  return decodedTokens.map(({token, logProbability, alignment}, index) => {
    let peak = boundaries[index];
    for (let position = peak; position < boundaries[index + 1]; position++) {
      peak = alignment[position] > alignment[peak] ? position : peak;
    }
    return {
      token,
      probability: Math.exp(logProbability),
      startSec: SEC_PER_POSITION * Math.max(boundaries[index], peak - MAX_POSITIONS_BEFORE_PEAK),
      endSec: SEC_PER_POSITION * Math.min(boundaries[index + 1], peak + MAX_POSITIONS_AFTER_PEAK),
    };
  });
}

/**
 * Groups decoded tokens into words, `{text, startSec, endSec, confidence}`. A word keeps its punctuation, which
 * counts for neither its times nor its confidence, the mean probability of its tokens.
 */
export function createWords(decodedTokens, {sampleCount, tokenizer}) {
  const getText = (tokens) => tokenizer.decodeTokens(tokens.map(({token}) => token));
  const groups = [];
  for (const located of locateTokens(decodedTokens, Math.ceil(sampleCount / SAMPLES_PER_POSITION))) {
    if (located.token === TOKENS.endOfText) {
      break;
    }
    if (
      groups.length === 0 ||
      /^\s/.test(getText([located])) ||
      WIDE_PUNCTUATION_PATTERN.test(getText(groups.at(-1)))
    ) {
      groups.push([]);
    }
    groups.at(-1).push(located);
  }
  return groups.map((group) => {
    const spokenTokens = group.filter((located) => SPOKEN_PATTERN.test(getText([located])));
    const tokens = spokenTokens.length > 0 ? spokenTokens : group;
    return {
      text: getText(group).trim(),
      startSec: tokens[0].startSec,
      endSec: tokens.at(-1).endSec,
      confidence: Number((tokens.reduce((sum, {probability}) => sum + probability, 0) / tokens.length).toFixed(3)),
    };
  });
}
