import {getSum} from '../../generation/statistics.js';
import {extractTerms, getTermWeight, measureOverlap} from './terms.js';

// Weights of a logistic model of whether a step was done only in part. benchmark/comparison.js measures a change.
const BASE_LOG_ODDS = -6;
const FEWER_THAN_ACTIONS_WEIGHT = 1.8;
const FEWER_THAN_TITLE_WEIGHT = 2.2;
const UNEVEN_COVERAGE_WEIGHT = 2.6;
const BREVITY_WEIGHT = 1.8;
const LIMIT_WEIGHT = 1.4;

const LIMIT_PATTERN = /\b(only|just|half|halfway|partly|partway|some of|one of)\b/;

const sumWeights = (terms) => getSum(terms.map(getTermWeight));

/** Counts the things that a text lists: "the pin and the clip" has two. */
function countItems(text) {
  return text.split(/\b(?:and|then|plus)\b/i).filter((part) => extractTerms(part).length > 0).length;
}

/**
 * Estimates whether a trainee's statements cover only a part of a step. People paraphrase freely, so a missing word
 * says little. It says more if they name fewer things than the step has, and match one action but not another.
 *
 * @param {import('./statements.js').Statement[]} claims
 * @param {import('./stepProfiles.js').StepProfile} profile
 * @returns {{partialLogOdds: number, missingAction: ?import('./clauses.js').Clause}}
 */
export function assessCoverage(claims, {title, titleTerms, actions}) {
  const spokenTerms = [...new Set(claims.flatMap(({terms}) => terms))];
  const stepTerms = [...new Set([...titleTerms, ...actions.flatMap(({terms}) => terms)])];
  // Words that several actions share, such as their object, do not show that any one of them was done.
  const coverages = actions.map((action) => {
    const ownTerms = action.terms.filter((term) =>
      actions.every((other) => other === action || !other.terms.includes(term)),
    );
    return measureOverlap(ownTerms.length > 0 ? ownTerms : action.terms, spokenTerms);
  });
  const minCoverage = Math.min(1, ...coverages);
  const spokenCount = getSum(claims.map(({text}) => countItems(text)));
  const titleCount = countItems(title);
  const partialLogOdds =
    BASE_LOG_ODDS +
    FEWER_THAN_ACTIONS_WEIGHT * Number(spokenCount < Math.max(titleCount, actions.length)) +
    FEWER_THAN_TITLE_WEIGHT * Number(spokenCount < titleCount) +
    UNEVEN_COVERAGE_WEIGHT * (Math.max(minCoverage, ...coverages) - minCoverage) +
    BREVITY_WEIGHT * Math.log((1 + sumWeights(stepTerms)) / (1 + sumWeights(spokenTerms))) +
    LIMIT_WEIGHT * Number(claims.some(({text}) => LIMIT_PATTERN.test(text)));
  const isMentioned = minCoverage > 0.5 || actions.length < 2;
  return {partialLogOdds, missingAction: isMentioned ? null : actions[coverages.indexOf(minCoverage)]};
}
