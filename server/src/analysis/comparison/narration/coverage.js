import {computeSum} from '../statistics.js';
import {hasLimit} from './intent.js';
import {getTermWeight, measureOverlap} from './terms.js';

const WEIGHTS = {bias: -5, coverageSpread: 2, lengthRatio: -3, limit: 1};

const sumWeights = (terms) => computeSum(terms.map(getTermWeight));

function assessCoverage(claims, {actions, titleTerms}) {
  const terms = [...new Set(claims.flatMap((claim) => claim.terms))];
  const actionTerms = [...new Set([...titleTerms, ...actions.flatMap((action) => action.terms)])];
  const coverages = actions.map((action) => measureOverlap(action.terms, terms));
  const minCoverage = Math.min(1, ...coverages);
  const features = {
    bias: 1,
    coverageSpread: Math.max(minCoverage, ...coverages) - minCoverage,
    lengthRatio: Math.log((1 + sumWeights(terms)) / (1 + sumWeights(actionTerms))),
    limit: Number(claims.some(({text}) => hasLimit(text))),
  };
  return {
    partialLogOdds: computeSum(Object.entries(WEIGHTS).map(([name, weight]) => weight * features[name])),
    missingAction: actions[coverages.indexOf(minCoverage)] ?? null,
  };
}

/** Estimates, for each step that the trainee claims, whether the words cover only a part of it. */
export function assessCoverages(accounts, profiles) {
  return accounts.map(({claims}, index) => (claims.length > 0 ? assessCoverage(claims, profiles[index]) : null));
}
