import {isStopWord} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {
  ADVERBS,
  CONNECTIVES,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
} from '../lexicon.js';

const FUNCTION_WORDS = new Set([...PREPOSITIONS, ...PARTICLES, ...SUBORDINATORS, ...CONNECTIVES]);
const NOUNS_ENDING_IN_LY = /^(assembly|supply|family|jelly|belly|dolly|gully)$/;

export function isAdverb(text) {
  return ADVERBS.has(text) || (/...ly$/.test(text) && !NOUNS_ENDING_IN_LY.test(text) && !findActionVerb(text));
}

/** Tells whether a word can be part of a noun phrase, as its noun or as a modifier. */
export function isContentWord(text) {
  return !isStopWord(text) && !isAdverb(text) && !FUNCTION_WORDS.has(text);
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
  // "The second point" and "a little oil" hold words that are not content words elsewhere.
  if (
    endIndex > index &&
    /^(first|second|third|last|next|other|little|few|back|right|good)$/.test(words[endIndex]?.text)
  ) {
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

/** Returns the index at which the noun phrase that ends before `endIndex` starts. */
export function findNounPhraseStart(words, endIndex) {
  let index = endIndex;
  while (
    index > 0 &&
    (isContentWord(words[index - 1].text) || /^(second|third|other)$/.test(words[index - 1].text)) &&
    (index === endIndex || !words[index - 1].punctuation)
  ) {
    index -= 1;
  }
  const isBare = index === endIndex || !DETERMINERS.has(words[index - 1]?.text);
  return isBare ? index : index - 1;
}
