import {getMean, getSum} from '../statistics.js';
import {scoreAction, scoreClosing, scoreIntroduction, scoreOpening} from './cues.js';

const MAX_INTRODUCTION_SENTENCE_COUNT = 12;
const MAX_CLOSING_SENTENCE_COUNT = 6;
const MAX_STEP_SENTENCE_COUNT = 40;
const MAX_PAUSE_SEC = 8;
// Log-odds of a step with 1, 2, 3 and more sentences. Most steps are an instruction and one remark.
const LENGTH_SCORES = [-1.3, 0.3, -0.9, -2.3];

/** Scores the pause before each sentence as a step boundary, relative to the speaker's usual pause. */
function scorePauses(sentences) {
  const pauseSecs = sentences
    .slice(1)
    .map(({startSec}, index) => Math.min(MAX_PAUSE_SEC, startSec - sentences[index].endSec));
  const usualPauseSec = Math.max(1, getMean(pauseSecs));
  const scorePause = (ratio) => Math.min(3, 2 * (ratio - 1) + 6 * Math.max(0, ratio - 1.35));
  return [0, ...pauseSecs.map((pauseSec) => scorePause(pauseSec / usualPauseSec))];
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
  const openingScores = sentences.map((sentence, index) => scoreOpening(sentence) + pauseScores[index]);
  const introductionScores = sentences.map((sentence, index) => scoreIntroduction(sentence, index, title));
  const closingScores = sentences.map((sentence, index) => scoreClosing(sentence, index === sentences.length - 1));

  // paths[index] is the best division of the sentences before `index` that ends with a complete step.
  const paths = [{score: -Infinity}];
  const getPathBefore = (index) => {
    const score = index <= MAX_INTRODUCTION_SENTENCE_COUNT ? getSum(introductionScores.slice(0, index)) : -Infinity;
    return selectBest([paths[index], {score, startIndexes: []}]);
  };
  for (let endIndex = 1; endIndex <= sentences.length; endIndex += 1) {
    const startIndexes = [...sentences.keys()].slice(Math.max(0, endIndex - MAX_STEP_SENTENCE_COUNT), endIndex);
    const candidates = startIndexes.map((startIndex) => {
      const path = getPathBefore(startIndex);
      const lengthScore = LENGTH_SCORES[Math.min(endIndex - startIndex, LENGTH_SCORES.length) - 1];
      return {score: path.score + openingScores[startIndex] + lengthScore, path, startIndex};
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

export function hasInstructions(sentences) {
  return sentences.some((sentence) => scoreAction(sentence) > 0);
}
