import {computeLogit, getSum} from '../../statistics.js';
import {extractTerms, getTermWeight, matchTerm, measureOverlap} from './terms.js';

// Weights of a logistic model, in the order of the features in `assessCoverage`; the last is the bias.
// benchmark/comparison.js measures a change.
const WEIGHTS = [1.3, 2.7, 0.85, 1.2, 1.4, 0.9, -1.3, 1.3, -4.5];
const MIN_MENTIONED_COVERAGE = 0.5;
const LIMIT_PATTERN = /\b(only|just|half|halfway|partly|partway|some of|one of)\b/;

const sumTermWeights = (terms) => getSum(terms.map(getTermWeight));
const listDistinctTerms = (clauses) => [...new Set(clauses.flatMap(({terms}) => terms))];

/** Returns the terms of each thing that a text lists: "the pin and the clip" has two. */
function splitItems(text) {
  return text
    .split(/\b(?:and|then|plus)\b/i)
    .map(extractTerms)
    .filter((terms) => terms.length > 0);
}

/** Terms that several groups share, such as the object of two actions, do not show that either one was done. */
function removeSharedTerms(groups) {
  return groups.map((terms) => {
    const ownTerms = terms.filter((term) => groups.every((other) => other === terms || !other.includes(term)));
    return ownTerms.length > 0 ? ownTerms : terms;
  });
}

/** A step that is done in part usually lacks its end. Both values are 0 for a step of one item. */
function assessLastItem(actions, spokenTerms) {
  const items = removeSharedTerms(actions.flatMap(({text}) => splitItems(text)));
  if (items.length < 2) {
    return {absence: 0, coverageDrop: 0};
  }
  return {
    absence: 1 - Math.max(...items.at(-1).map((term) => getTermWeight(term) * matchTerm(term, spokenTerms))),
    coverageDrop: measureOverlap(items[0], spokenTerms) - measureOverlap(items.at(-1), spokenTerms),
  };
}

/**
 * Estimates whether a trainee's statements cover only a part of a step. People paraphrase freely, so a missing word
 * says little. It says more if they name fewer things than the step has, match one action but not another, and use no
 * other words that could stand for it.
 *
 * @param {import('./statements.js').Statement[]} claims
 * @param {import('./stepProfiles.js').StepProfile} profile
 * @returns {{partialLogOdds: number, missingAction: ?import('./clauses.js').Clause}}
 */
export function assessCoverage(claims, {title, titleTerms, actions}) {
  const spokenTerms = listDistinctTerms(claims);
  const stepTerms = listDistinctTerms([{terms: titleTerms}, ...actions]);
  const coverages = removeSharedTerms(actions.map(({terms}) => terms)).map((terms) =>
    measureOverlap(terms, spokenTerms),
  );
  const minCoverage = Math.min(1, ...coverages);
  const spokenItemCount = claims.flatMap(({text}) => splitItems(text)).length;
  const titleItemCount = splitItems(title).length;
  const lastItem = assessLastItem(actions, spokenTerms);
  const unmatchedWeight = sumTermWeights(spokenTerms) * (1 - measureOverlap(spokenTerms, stepTerms));
  const partialLogOdds = computeLogit(WEIGHTS, [
    Number(spokenItemCount < Math.max(titleItemCount, actions.length)),
    Number(spokenItemCount < titleItemCount),
    Math.max(minCoverage, ...coverages) - minCoverage,
    lastItem.absence,
    lastItem.coverageDrop,
    Math.log((1 + sumTermWeights(stepTerms)) / (1 + sumTermWeights(spokenTerms))),
    Math.log(1 + unmatchedWeight),
    Number(claims.some(({text}) => LIMIT_PATTERN.test(text))),
  ]);
  const isMentioned = minCoverage > MIN_MENTIONED_COVERAGE || actions.length < 2;
  return {partialLogOdds, missingAction: isMentioned ? null : actions[coverages.indexOf(minCoverage)]};
}
