import {hasSequenceCue} from '../language/sentenceKinds.js';
import {getMean, getSum, sumWeights} from '../../statistics.js';
import {scoreAction, scoreClosing, scoreIntroduction, scoreOpening} from './cues.js';

const MAX_INTRODUCTION_SENTENCE_COUNT = 12;
const MAX_CLOSING_SENTENCE_COUNT = 6;
const MAX_STEP_SENTENCE_COUNT = 40;
const MAX_PAUSE_SEC = 8;
const PAUSE_NOISE_SEC = 0.5;

// Log-odds of a step with 1, 2, 3 and 4 sentences. Most steps are an instruction and one remark.
const LENGTH_SCORES = [-1.4, 0.3, -0.5, -2];
const EXTRA_SENTENCE_SCORE = -0.4;
const LIST_SCORE = 1.3;
const MISSING_CUE_SCORE = -1.2;
const MAX_PAUSE_SCORE = 3;

const getShare = (sentences, isMatch) => getMean(sentences.map((sentence) => Number(isMatch(sentence))));
const clampToUnit = (value) => Math.max(0, Math.min(1, value));

/** Returns 0 for a speaker who seldom announces a step with a word such as "next", up to 1 for one who always does. */
function measureCueRate(sentences) {
  return clampToUnit((getShare(sentences, ({text}) => hasSequenceCue(text)) - 0.25) / 0.15);
}

/** Scores each sentence as the opening of a step, by its wording and the speaker's habits. */
function scoreOpenings(sentences) {
  // A speaker who often says "next" or "then" would also say it at the start of this step.
  const cueRate = measureCueRate(sentences);
  return sentences.map(
    (sentence) => scoreOpening(sentence) + (hasSequenceCue(sentence.text) ? 0 : MISSING_CUE_SCORE * cueRate),
  );
}

/** Returns a function that scores a step by its number of sentences. */
function createLengthScorer(sentences) {
  // A speaker who says nothing but instructions gives one sentence to a step.
  const listRate = clampToUnit((getShare(sentences, (sentence) => scoreAction(sentence) > 0) - 0.8) / 0.15);
  const singleSentenceScore = LIST_SCORE * listRate * (1 - measureCueRate(sentences));
  return (sentenceCount) =>
    sumWeights([
      [true, LENGTH_SCORES[Math.min(sentenceCount, LENGTH_SCORES.length) - 1]],
      [sentenceCount === 1, singleSentenceScore],
      [sentenceCount > LENGTH_SCORES.length, EXTRA_SENTENCE_SCORE * (sentenceCount - LENGTH_SCORES.length)],
    ]);
}

/** Scores the pause before each sentence as a step boundary, relative to the speaker's usual pause. */
function scorePauses(sentences) {
  const pauseSecs = sentences
    .slice(1)
    .map(({startSec}, index) => Math.min(MAX_PAUSE_SEC, startSec - sentences[index].endSec));
  const usualPauseSec = getMean(pauseSecs);
  const scorePause = (ratio) => Math.min(MAX_PAUSE_SCORE, 3 * (ratio - 1) + 7 * Math.max(0, ratio - 1.3));
  return [
    0,
    ...pauseSecs.map((pauseSec) => scorePause((pauseSec + PAUSE_NOISE_SEC) / (usualPauseSec + PAUSE_NOISE_SEC))),
  ];
}

function selectBest(candidates) {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best), {score: -Infinity});
}

/**
 * Segments narration in which the speaker says a sentence and then works. Dynamic programming finds the best division
 * into an introduction, steps and closing remarks, by the wording of sentences, the pauses and the length of steps.
 * @returns {{startSec: number, endSec: number}[]}
 */
export function segmentInstructions(sentences, {title, durationSec}) {
  const pauseScores = scorePauses(sentences);
  const openingScores = scoreOpenings(sentences).map((score, index) => score + pauseScores[index]);
  const scoreLength = createLengthScorer(sentences);
  const introductionScores = sentences
    .slice(0, MAX_INTRODUCTION_SENTENCE_COUNT)
    .map((_, index) => scoreIntroduction(sentences, index, title));
  const closingScores = sentences.map((sentence, index) => scoreClosing(sentence, index === sentences.length - 1));

  // paths[index] is the best division of the sentences before `index` that ends with a complete step.
  const paths = [{score: -Infinity}];
  const getPathBefore = (index) => {
    const score = index <= MAX_INTRODUCTION_SENTENCE_COUNT ? getSum(introductionScores.slice(0, index)) : -Infinity;
    return selectBest([paths[index], {score, startIndexes: []}]);
  };
  for (let endIndex = 1; endIndex <= sentences.length; endIndex += 1) {
    const startIndexes = Array.from(
      {length: Math.min(endIndex, MAX_STEP_SENTENCE_COUNT)},
      (_, offset) => endIndex - 1 - offset,
    );
    const candidates = startIndexes.map((startIndex) => {
      const path = getPathBefore(startIndex);
      return {score: path.score + openingScores[startIndex] + scoreLength(endIndex - startIndex), path, startIndex};
    });
    const {score, path, startIndex} = selectBest(candidates);
    paths.push({score, startIndexes: [...path.startIndexes, startIndex], endIndex});
  }
  const endings = paths.slice(1).slice(-MAX_CLOSING_SENTENCE_COUNT - 1);
  const {startIndexes, endIndex} = selectBest(
    endings.map((path) => ({
      ...path,
      score: path.score + (pauseScores[path.endIndex] ?? 0) + getSum(closingScores.slice(path.endIndex)),
    })),
  );

  // The work of a step goes on in silence until the speaker turns to something else.
  return startIndexes.map((startIndex, index) => ({
    startSec: sentences[startIndex].startSec,
    endSec: sentences[startIndexes[index + 1] ?? endIndex]?.startSec ?? durationSec,
  }));
}
