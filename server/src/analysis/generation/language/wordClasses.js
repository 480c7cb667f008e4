import {isStopWord} from '../../text/tokens.js';
import {findActionVerb} from '../../text/verbs.js';
import {
  ADVERBS,
  CONNECTIVES,
  DETERMINERS,
  NON_ACTION_VERBS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../lexicon.js';

export function isAdverb(text) {
  return (
    ADVERBS.has(text) ||
    (/...ly$/.test(text) && !/^(assembly|supply|family|jelly|belly|dolly)$/.test(text) && !findActionVerb(text))
  );
}

/** Tells whether a word can be part of a noun phrase, as its noun or as a modifier. */
export function isContentWord(text) {
  return !(
    isStopWord(text) ||
    isAdverb(text) ||
    [PREPOSITIONS, PARTICLES, SUBORDINATORS, CONNECTIVES].some((set) => set.has(text))
  );
}

/** Tells whether a word that no list holds could be the base form of a verb, such as "untwist". */
export function isPossibleVerb(text) {
  return (
    isContentWord(text) && !NON_ACTION_VERBS.has(text) && /^[a-z-]{3,}$/.test(text) && !/(ing|ed|[^s]s)$/.test(text)
  );
}

/** Tells whether an object starts at `index`: "the cap", "it", or either after a particle, as in "off the cap". */
export function isObjectStart(words, index) {
  const text = words[PARTICLES.has(words[index]?.text) ? index + 1 : index]?.text;
  return DETERMINERS.has(text) || OBJECT_PRONOUNS.has(text);
}

/** Returns the index after the noun phrase that starts at `index`: determiners, then content words up to punctuation. */
export function findNounPhraseEnd(words, index) {
  let endIndex = index;
  while (DETERMINERS.has(words[endIndex]?.text)) {
    endIndex += 1;
  }
  while (endIndex < words.length && isContentWord(words[endIndex].text)) {
    endIndex += 1;
    if (words[endIndex - 1].punctuation) {
      break;
    }
  }
  return endIndex;
}
