import {getSum} from '../../statistics.js';
import {restoreNumbers} from '../../generation/transcript/numbers.js';
import {areOpposites, areSynonyms, GENERIC_STEMS} from '../../language/relations.js';
import {getStem, isStopWord, splitWords} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {compareWords, getRarity} from '../../language/wordVectors.js';

const SYNONYM_SIMILARITY = 0.7;
const MIN_VECTOR_SIMILARITY = 0.35;
const VECTOR_WEIGHT = 0.8;
const PARTICLE_WEIGHT = 0.7;
const COMPOUND_SIMILARITY = 0.5;
const MIN_COMPOUND_PART_LENGTH = 4;

// Particles tell "take it out" from "put it back", so they are terms although they are stop words elsewhere.
const PARTICLES = new Set(['off', 'out', 'back', 'on', 'in', 'up', 'down']);
const PREPOSITIONS = new Set(['on', 'in']);
const WORDS_BEFORE_PARTICLE = new Set(['back', 'it', 'them', 'is', 'are', 'go', 'goes', 'going']);
const WORDS_AFTER_PARTICLE = new Set([undefined, 'and', 'now', 'again', 'then', 'with', 'so', 'first', 'until']);

export const GENERIC_TERMS = [...GENERIC_STEMS];
export {areOpposites, areSynonyms};

function isParticle(words, index) {
  if (!PREPOSITIONS.has(words[index])) {
    return PARTICLES.has(words[index]);
  }
  const previousWord = words[index - 1];
  return (
    WORDS_BEFORE_PARTICLE.has(previousWord) ||
    WORDS_AFTER_PARTICLE.has(words[index + 1]) ||
    Boolean(findActionVerb(previousWord))
  );
}

/** Returns the distinct stems that carry the meaning of `text`: content words and verb particles. */
export function extractTerms(text) {
  const words = splitWords(restoreNumbers(text.toLowerCase())).map((word) => word.replace(/'s$/, ''));
  return [...new Set(words.filter((word, index) => !isStopWord(word) || isParticle(words, index)).map(getStem))];
}

/** Returns how much a match of `term` says, from 0 to 1. */
export function getTermWeight(term) {
  return PARTICLES.has(term) ? PARTICLE_WEIGHT : getRarity(term);
}

export function isParticleTerm(term) {
  return PARTICLES.has(term);
}

export function isGenericTerm(term) {
  return GENERIC_STEMS.has(term) || findActionVerb(term) !== null;
}

export function isNumberTerm(term) {
  return /^\d/.test(term);
}

/** True for "brake" in "handbrake", and for "screw" where the recognizer heard "unscrew" as two words. */
function isPartOf(part, term) {
  return part.length >= MIN_COMPOUND_PART_LENGTH && (term.startsWith(part) || term.endsWith(part));
}

/** Returns 1 for equal terms, less for synonyms and related words, and 0 for opposites and unrelated words. */
export function compareTerms(firstTerm, secondTerm) {
  if (firstTerm === secondTerm) {
    return 1;
  }
  if (isNumberTerm(firstTerm) && isNumberTerm(secondTerm)) {
    return 0;
  }
  if (areSynonyms(firstTerm, secondTerm)) {
    return SYNONYM_SIMILARITY;
  }
  if (areOpposites(firstTerm, secondTerm) || PARTICLES.has(firstTerm) || PARTICLES.has(secondTerm)) {
    return 0;
  }
  if (isPartOf(firstTerm, secondTerm) || isPartOf(secondTerm, firstTerm)) {
    return COMPOUND_SIMILARITY;
  }
  const excess = compareWords(firstTerm, secondTerm) - MIN_VECTOR_SIMILARITY;
  return (VECTOR_WEIGHT * Math.max(0, excess)) / (1 - MIN_VECTOR_SIMILARITY);
}

/** Returns the similarity of `term` to the closest of `otherTerms`. */
export function matchTerm(term, otherTerms) {
  return Math.max(0, ...otherTerms.map((otherTerm) => compareTerms(term, otherTerm)));
}

/** Returns the weighted share of `terms`, from 0 to 1, that have a counterpart in `otherTerms`. */
export function measureOverlap(terms, otherTerms) {
  const matchedWeight = getSum(terms.map((term) => getTermWeight(term) * matchTerm(term, otherTerms)));
  return terms.length === 0 ? 0 : matchedWeight / getSum(terms.map(getTermWeight));
}
