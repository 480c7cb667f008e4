import {computeMean, computeSum} from '../statistics.js';
import {computeDotProduct} from '../vectors.js';
import {splitClauses} from './clauses.js';
import {isDecline} from './intent.js';
import {compareTerms, getTermWeight, measureOverlap} from './terms.js';
import {createTopicVector} from './wordVectors.js';

/**
 * @typedef {import('./clauses.js').Clause & {stepScores: number[], stepMatches: number[], isDecline: boolean}} Statement
 * A clause of the trainee. Per step, `stepMatches` totals the words that it shares with the step, and `stepScores` is
 * the log odds that it is about that step rather than about none.
 */

const MATCH_SMOOTHING = 0.15;
const TERM_SCALE = 1.3;
const TOPIC_SCALE = 5;
const MATCH_BONUS = 1;
const MAX_REWARDED_MATCH = 1.5;
const ACTION_BONUS = 0.5;
const BASE_SCORE = -1;
const MIN_SCORE = -3;
const DECLINE_BONUS = 1;
const MIN_ECHO_OVERLAP = 0.7;

function matchTerm(term, profile) {
  return Math.max(0, ...[...profile.weightsByTerm].map(([stepTerm, weight]) => weight * compareTerms(term, stepTerm)));
}

/** A term points to a step as far as it matches that step better than the average step. */
function scoreTerm(term, profiles) {
  const weight = getTermWeight(term);
  const matches = profiles.map((profile) => matchTerm(term, profile));
  const meanMatch = computeMean(matches);
  return matches.map((match) => ({
    match: weight * match,
    contrast: weight * Math.log((MATCH_SMOOTHING + match) / (MATCH_SMOOTHING + meanMatch)),
  }));
}

/** "Never touch the blade" repeats a caution of the SOP, and declines nothing. */
function echoesCaution(clause, profiles) {
  return (
    !/\b(i|we) (am|are|did|have|will|forgot)\b/.test(clause.text) &&
    profiles.some(({negativeClauses}) =>
      negativeClauses.some(({terms}) => measureOverlap(clause.terms, terms) >= MIN_ECHO_OVERLAP),
    )
  );
}

function createStatement(clause, {profiles, scoresByTerm, stepTopics}) {
  const sumTermScores = (key) =>
    profiles.map((_, stepIndex) => computeSum(clause.terms.map((term) => scoresByTerm.get(term)[stepIndex][key])));
  const stepMatches = sumTermScores('match');
  const contrasts = sumTermScores('contrast');
  const topic = createTopicVector(clause.terms);
  const topicSimilarities = stepTopics.map((stepTopic) => computeDotProduct(topic, stepTopic));
  const meanTopicSimilarity = computeMean(topicSimilarities);
  const declines = isDecline(clause.text) && !echoesCaution(clause, profiles);
  const clauseScore = BASE_SCORE + (clause.hasAction ? ACTION_BONUS : 0) + (declines ? DECLINE_BONUS : 0);
  const stepScores = profiles.map((_, stepIndex) => {
    const score =
      clauseScore +
      TERM_SCALE * contrasts[stepIndex] +
      TOPIC_SCALE * (topicSimilarities[stepIndex] - meanTopicSimilarity) +
      MATCH_BONUS * Math.min(MAX_REWARDED_MATCH, stepMatches[stepIndex]);
    return Math.max(MIN_SCORE, score);
  });
  return {...clause, stepScores, stepMatches, isDecline: declines};
}

/** @returns {Statement[]} */
export function createStatements(transcript, profiles) {
  const clauses = splitClauses(transcript).filter(({terms, text}) => terms.length > 0 || isDecline(text));
  const terms = new Set(clauses.flatMap((clause) => clause.terms));
  const context = {
    profiles,
    scoresByTerm: new Map([...terms].map((term) => [term, scoreTerm(term, profiles)])),
    stepTopics: profiles.map(({weightsByTerm}) => createTopicVector([...weightsByTerm.keys()])),
  };
  return clauses.map((clause) => createStatement(clause, context));
}
