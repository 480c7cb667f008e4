// Whether a trainee's words cover only a part of a step. People paraphrase freely, so a missing word says little. It
// says more if they name fewer things than the step has, match one part but not another, and use no other words that
// could stand for it.
import {joinWords} from '../../language/tokens.js';
import {getSum} from '../../statistics.js';
import {findBest} from '../selection.js';
import {extractTerms, getTermWeight, matchTerm, measureOverlap, sumMatchedWeight} from './terms.js';

const MAX_MISSING_COVERAGE = 0.4;
// "And" after these words lists no second thing: "nice and tight", "go ahead and".
const PAIRED_WORD = /^(nice|good|ahead|go|try)$/;

const countVerbs = (statements) =>
  statements.flatMap(({tokens}) => tokens).filter(({tag, form}) => tag === 'VERB' || form === 'gerund').length;
const sumTermWeights = (terms) => getSum(terms.map(getTermWeight));

/** Returns each thing that `tokens` list: "the pin and the clip" has two. */
function splitItems({tokens}) {
  const groups = [[]];
  for (const [index, token] of tokens.entries()) {
    const isConjunction = /^(and|then|plus)$/.test(token.word) && !PAIRED_WORD.test(tokens[index - 1]?.word);
    groups.at(-1).push(...(isConjunction ? [] : [token]));
    groups.push(...(isConjunction || token.punctuation ? [[]] : []));
  }
  return groups.map((group) => ({tokens: group, terms: extractTerms(group)})).filter(({terms}) => terms.length > 0);
}

/** Terms that several parts share, such as the object of two actions, do not show that either one was done. */
function measureParts(parts, spokenTerms) {
  return parts.map((part) => {
    const ownTerms = part.terms.filter((term) => parts.every((other) => other === part || !other.terms.includes(term)));
    const terms = ownTerms.length > 0 ? ownTerms : part.terms;
    const bestMatch = Math.max(...terms.map((term) => getTermWeight(term) * matchTerm(term, spokenTerms)));
    return {...part, coverage: measureOverlap(terms, spokenTerms), bestMatch};
  });
}

function describeParts(name, parts, spokenItemCount) {
  const coverages = parts.map(({coverage}) => coverage);
  const features = {
    Several: 1,
    FewerNamed: spokenItemCount < parts.length,
    OneNamed: spokenItemCount === 1,
    Spread: Math.max(...coverages) - Math.min(...coverages),
    BestMatch: Math.max(...parts.map(({bestMatch}) => bestMatch)),
    WorstMatch: Math.min(...parts.map(({bestMatch}) => bestMatch)),
    LastMatch: parts.at(-1)?.bestMatch,
    Drop: coverages[0] - coverages.at(-1),
  };
  return Object.fromEntries(
    parts.length < 2 ? [] : Object.entries(features).map(([key, value]) => [name + key, value]),
  );
}

/**
 * @param {import('./statements.js').Statement[]} claims
 * @param {import('./stepProfiles.js').StepProfile} profile
 * @returns {{features: import('./model.js').Features, missingPart: ?{tokens: object[]}}}
 */
export function assessCoverage(claims, {title, titleTerms, actions}) {
  const spokenTerms = [...new Set(claims.flatMap(({terms}) => terms))];
  const stepTerms = [...new Set([...titleTerms, ...actions.flatMap(({terms}) => terms)])];
  const spokenItemCount = claims.flatMap(splitItems).length;
  const titleParts = measureParts(title.flatMap(splitItems), spokenTerms);
  const actionParts = measureParts(actions, spokenTerms);
  const features = {
    ...describeParts('title', titleParts, spokenItemCount),
    ...describeParts('action', actionParts, spokenItemCount),
    ...describeParts('item', measureParts(actions.flatMap(splitItems), spokenTerms), spokenItemCount),
    bias: 1,
    severalNamed: spokenItemCount > 1,
    fewerVerbs: countVerbs(claims) < actions.length,
    severalVerbs: countVerbs(claims) > 1,
    matchedShare: measureOverlap(spokenTerms, stepTerms),
    titleCoverage: measureOverlap(titleTerms, spokenTerms),
    sizeRatio: Math.log((1 + sumTermWeights(stepTerms)) / (1 + sumTermWeights(spokenTerms))),
    unmatchedWeight: Math.log(1 + sumTermWeights(spokenTerms) - sumMatchedWeight(spokenTerms, stepTerms)),
    limitingWord: claims.some(({tokens}) => /\b(only|just)\b/.test(joinWords(tokens))),
  };
  const parts = [actionParts, titleParts].find(({length}) => length > 1) ?? [];
  const weakestPart = findBest(parts, ({coverage}) => -coverage);
  return {features, missingPart: weakestPart?.coverage <= MAX_MISSING_COVERAGE ? weakestPart : null};
}
