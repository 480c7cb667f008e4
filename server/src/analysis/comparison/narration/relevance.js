import {getMean, getSum} from '../../generation/statistics.js';
import {findActionVerb} from '../../text/verbs.js';
import {getTermWeight, measureOverlap} from './terms.js';

// Everyday words occur in every trade, so only rare ones count here.
const RARITY_EXPONENT = 3;
const MIN_OBJECT_WEIGHT = 0.75;
// Keeps one shared word in a very short narration from counting as a full match.
const OBJECT_COUNT_SMOOTHING = 3;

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
  const length = Math.sqrt(getSum(weights.map(([, weight]) => weight ** 2)));
  return new Map(weights.map(([term, weight]) => [term, weight / length]));
}

function compareWeights(first, second) {
  return getSum([...first].map(([term, weight]) => weight * (second.get(term) ?? 0)));
}

/** All trades lift, turn and wipe. They differ in what they handle. */
function measureSharedObjects(spokenTerms, procedureTerms) {
  const objects = spokenTerms.filter((term) => !findActionVerb(term) && getTermWeight(term) > MIN_OBJECT_WEIGHT);
  return objects.filter((term) => procedureTerms.includes(term)).length / (objects.length + OBJECT_COUNT_SMOOTHING);
}

/**
 * Measures, from 0 to 1, how much a narration is about a procedure. It is the mean of four signs: a shared vocabulary,
 * a matching statement for each step, shared objects, and few words that the procedure does not explain.
 */
export function measureRelevance(statements, profiles) {
  const spokenTerms = statements.flatMap(({terms}) => terms);
  const termsByStep = profiles.map(({weightsByTerm, titleTerms}) => [...weightsByTerm.keys(), ...titleTerms]);
  const statementWeights = statements.map(({terms}) => weighTerms(terms));
  const bestMatches = termsByStep
    .map(weighTerms)
    .map((stepWeights) => Math.max(0, ...statementWeights.map((weights) => compareWeights(weights, stepWeights))));
  const distinctSpokenTerms = [...new Set(spokenTerms)];
  const procedureTerms = [...new Set(termsByStep.flat())];
  return getMean([
    compareWeights(weighTerms(spokenTerms), weighTerms(termsByStep.flat())),
    getMean(bestMatches),
    measureSharedObjects(distinctSpokenTerms, procedureTerms),
    measureOverlap(distinctSpokenTerms, procedureTerms),
  ]);
}
