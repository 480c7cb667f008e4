import {TOKENS} from './tokenizer.js';

export const BEAM_SIZE = 3;
/** A hypothesis this far below the best, in log probability, is dropped. Clear speech then needs only one or two. */
const PRUNING_MARGIN = 2;
const ENDING_LENGTH = 2;
/** Less probable tokens are not considered, which leaves few to sort. */
const MIN_LOG_PROBABILITY = -7;
/** A loop is a run of at least this many tokens, which repeats one phrase at least `MIN_LOOP_REPETITIONS` times. */
const MIN_LOOP_LENGTH = 12;
const MIN_LOOP_REPETITIONS = 3;

/**
 * @typedef {{token: number, logProbability: number, alignment: Float32Array}} DecodedToken
 * @typedef {{decodedTokens: DecodedToken[], score: number, entries: number[]}} Hypothesis
 */

function endsInLoop({decodedTokens}) {
  for (let period = 1; period * MIN_LOOP_REPETITIONS <= decodedTokens.length; period++) {
    const loopLength = Math.max(MIN_LOOP_LENGTH, period * MIN_LOOP_REPETITIONS);
    let length = period;
    while (
      length < loopLength &&
      decodedTokens.at(-length - 1)?.token === decodedTokens.at(period - length - 1).token
    ) {
      length++;
    }
    if (length === loopLength) {
      return true;
    }
  }
  return false;
}

/** Returns the `count` most probable text tokens, including `endOfText`, in descending order. */
function findBestTokens(logProbabilities, count, isAllowed) {
  const {endOfText} = TOKENS;
  const tokens = [endOfText];
  for (let token = 0; token < endOfText; token++) {
    if (logProbabilities[token] > MIN_LOG_PROBABILITY && isAllowed(token)) {
      tokens.push(token);
    }
  }
  return tokens.sort((first, second) => logProbabilities[second] - logProbabilities[first]).slice(0, count);
}

function listExtensions({decodedTokens, score}, {entries, logProbabilities, alignment}, isAllowed) {
  // One more than the beam holds, because a token may be rejected as a loop.
  return findBestTokens(logProbabilities, BEAM_SIZE + 1, isAllowed).map((token) => ({
    decodedTokens: [...decodedTokens, {token, logProbability: logProbabilities[token], alignment}],
    score: score + logProbabilities[token],
    entries,
    token,
  }));
}

/** Hypotheses that end alike continue alike, so only the best of them stays in the beam. */
function haveSameEnding(first, second) {
  const ending = second.decodedTokens.slice(-ENDING_LENGTH);
  return first.decodedTokens.slice(-ENDING_LENGTH).every(({token}, index) => token === ending[index].token);
}

function getMeanScore({decodedTokens, score}) {
  return score / decodedTokens.length;
}

/**
 * Returns the most probable continuation of `initialTokens`. It ends in `endOfText`, unless `maxTokenCount` cut it.
 * @returns {Promise<DecodedToken[]>}
 */
export async function searchBeams(decoder, initialTokens, {maxTokenCount, isAllowed}) {
  let beam = [{decodedTokens: [], score: 0}];
  let predictions = [await decoder.startSequence(initialTokens)];
  let best;
  for (let tokenCount = 1; ; tokenCount++) {
    const candidates = beam
      .flatMap((hypothesis, index) => listExtensions(hypothesis, predictions[index], isAllowed))
      .filter((candidate) => !endsInLoop(candidate))
      .sort((first, second) => second.score - first.score)
      .filter((candidate, index, sorted) => index === sorted.findIndex((other) => haveSameEnding(candidate, other)))
      .filter((candidate, index, [leader]) => index < BEAM_SIZE && candidate.score > leader.score - PRUNING_MARGIN);
    const isFinished = ({token}) => token === TOKENS.endOfText || tokenCount === maxTokenCount;
    const beatsBest = (candidate) => !best || getMeanScore(candidate) > getMeanScore(best);
    best = candidates.filter(isFinished).find(beatsBest) ?? best;
    beam = candidates.filter((candidate) => !isFinished(candidate) && beatsBest(candidate));
    if (beam.length === 0) {
      return best.decodedTokens;
    }
    predictions = await decoder.extendSequences(beam);
  }
}
