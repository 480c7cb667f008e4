// Terms are the stems that carry meaning: content words, verb particles and numbers.
import {listQuantities} from '../../language/quantities.js';
import {areAssociated, areOpposites, areSynonyms} from '../../language/relations.js';
import {joinWords} from '../../language/tokens.js';
import {getStem, isStopWord} from '../../language/words.js';
import {compareWords, getRarity} from '../../language/wordVectors.js';
import {getSum} from '../../statistics.js';

export const SYNONYM_SIMILARITY = 0.7;
export const ASSOCIATION_SIMILARITY = 0.55;
const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_VECTOR_SIMILARITY = 0.3;
const PARTICLE_WEIGHT = 0.7;

// Particles tell "take it out" from "put it back", so they are terms although they are stop words elsewhere.
const PARTICLES = new Set(['off', 'out', 'back', 'on', 'in', 'up', 'down']);

export const isParticle = (term) => PARTICLES.has(term);
export const getTokenStem = ({word}) => getStem(word.replace(/'s$/, ''));

function isPreposition(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const hasObject = !token.punctuation && /DET|NOUN|PRON|ADJ|NUM/.test(next?.tag);
  return /^(on|in)$/.test(token.word) && hasObject && previous?.tag !== 'VERB' && previous?.word !== 'back';
}

export function listTermTokens(tokens) {
  return tokens.filter(({word, tag}, index) =>
    isParticle(word) ? !isPreposition(tokens, index) : tag !== 'NUM' && !isStopWord(word.replace(/'s$/, '')),
  );
}

/** Returns the distinct terms of `tokens`. */
export function extractTerms(tokens) {
  const numbers = tokens.some(({tag}) => tag === 'NUM') ? listQuantities(joinWords(tokens)) : [];
  const values = numbers.flatMap(({min, max}) => [min, max]).filter((value) => Number.isFinite(value) && value !== 1);
  return [...new Set([...listTermTokens(tokens).map(getTokenStem), ...values.map(String)])];
}

/** Returns how much a match of `term` says, from 0 to 1. */
export function getTermWeight(term) {
  return isParticle(term) ? PARTICLE_WEIGHT : getRarity(term);
}

/** True for "brake" in "handbrake", and for "screw" where the recognizer heard "unscrew" as two words. */
function isPartOf(part, term) {
  return part.length >= MIN_COMPOUND_PART_LENGTH && (term.startsWith(part) || term.endsWith(part));
}

export function hasEquivalent(term, otherTerms) {
  return otherTerms.some((otherTerm) => term === otherTerm || areSynonyms(term, otherTerm));
}

/** Returns 1 for equal terms, less for synonyms, less again for related words, and 0 for opposites and all others. */
export function compareTerms(firstTerm, secondTerm) {
  if (firstTerm === secondTerm || areSynonyms(firstTerm, secondTerm)) {
    return firstTerm === secondTerm ? 1 : SYNONYM_SIMILARITY;
  }
  if (areOpposites(firstTerm, secondTerm) || isParticle(firstTerm) || isParticle(secondTerm)) {
    return 0;
  }
  if (areAssociated(firstTerm, secondTerm) || isPartOf(firstTerm, secondTerm) || isPartOf(secondTerm, firstTerm)) {
    return ASSOCIATION_SIMILARITY;
  }
  return Math.max(0, compareWords(firstTerm, secondTerm) - MIN_VECTOR_SIMILARITY);
}

/** Returns the similarity of `term` to the closest of `otherTerms`. */
export function matchTerm(term, otherTerms) {
  return otherTerms.reduce((best, otherTerm) => Math.max(best, compareTerms(term, otherTerm)), 0);
}

export function sumMatchedWeight(terms, otherTerms) {
  return getSum(terms.map((term) => getTermWeight(term) * matchTerm(term, otherTerms)));
}

/** Returns the weighted share of `terms`, from 0 to 1, that have a counterpart in `otherTerms`. */
export function measureOverlap(terms, otherTerms) {
  return terms.length === 0 ? 0 : sumMatchedWeight(terms, otherTerms) / getSum(terms.map(getTermWeight));
}
