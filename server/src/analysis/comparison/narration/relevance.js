import {computeMean, computeSum} from '../statistics.js';
import {getTermWeight, measureOverlap} from './terms.js';

// Everyday words occur in every trade, so only rare ones count here.
const RARITY_EXPONENT = 3;

/** Returns TF-IDF weights by term, scaled to unit length. */
function weighTerms(terms) {
  const counts = new Map();
  for (const term of terms) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  const weights = [...counts].map(([term, count]) => [
    term,
    (1 + Math.log(count)) * getTermWeight(term) ** RARITY_EXPONENT,
  ]);
  const length = Math.sqrt(computeSum(weights.map(([, weight]) => weight ** 2)));
  return new Map(weights.map(([term, weight]) => [term, weight / length]));
}

function compareWeights(first, second) {
  return computeSum([...first].map(([term, weight]) => weight * (second.get(term) ?? 0)));
}

/**
 * Measures, from 0 to 1, how much a narration is about a procedure. It is the mean of three signs: a shared vocabulary,
 * a matching statement for each step, and few words that the procedure does not explain.
 */
export function measureRelevance(statements, profiles) {
  const spokenTerms = statements.flatMap(({terms}) => terms);
  const termsByStep = profiles.map(({weightsByTerm, titleTerms}) => [...weightsByTerm.keys(), ...titleTerms]);
  const statementWeights = statements.map(({terms}) => weighTerms(terms));
  const bestMatches = termsByStep
    .map(weighTerms)
    .map((stepWeights) => Math.max(0, ...statementWeights.map((weights) => compareWeights(weights, stepWeights))));
  return computeMean([
    compareWeights(weighTerms(spokenTerms), weighTerms(termsByStep.flat())),
    computeMean(bestMatches),
    measureOverlap([...new Set(spokenTerms)], [...new Set(termsByStep.flat())]),
  ]);
}
