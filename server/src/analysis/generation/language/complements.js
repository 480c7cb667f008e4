import {findActionVerb} from '../../language/verbs.js';
import {
  AGENT_PRONOUNS,
  DETERMINERS,
  FINITE_AUXILIARIES,
  NON_ACTION_VERBS,
  PARTICLES,
  PREPOSITIONS,
  SUBORDINATORS,
  WORK_OBJECTS,
  isListed,
} from '../lexicon.js';
import {findNounPhraseEnd, findNounPhraseStart, isAdverb, isContentWord} from './wordClasses.js';

const CLAUSE_OPENERS = new Set([
  'so',
  'but',
  'then',
  'which',
  'otherwise',
  'okay',
  'ok',
  'alright',
  'what',
  'making',
  'he',
  'she',
]);
// These verbs take a whole clause as their object: "check that it is off".
const CLAUSE_VERBS = new Set(['make', 'check', 'confirm', 'verify', 'ensure', 'ask', 'wait']);

const ABSTRACT_NOUN = /^(step|number|time|job|start|begin|minute|second|moment|while|day)/;

function startsPurpose(words, index) {
  const following = words[index + 1]?.text;
  return (
    words[index].text === 'to' &&
    (findActionVerb(following)?.form === 'base' || NON_ACTION_VERBS.has(following)) &&
    index + 2 < words.length
  );
}

function isClauseEnd(words, index, action) {
  const {text} = words[index];
  const isFirst = index === action.index + 1;
  if (SUBORDINATORS.has(text)) {
    return !isFirst;
  }
  if (CLAUSE_VERBS.has(action.verb)) {
    return CLAUSE_OPENERS.has(text);
  }
  const startsNewSubject =
    !isFirst && /^(it|that|this|there)$/.test(text) && FINITE_AUXILIARIES.has(words[index + 1]?.text);
  const isAuxiliary =
    FINITE_AUXILIARIES.has(text) && !(text === 'can' && isContentWord(words[index - 1].text) && !words[index + 1]);
  const isNegation = /^(not|never|they)$/.test(text) && !DETERMINERS.has(words[index - 1].text);
  return (
    CLAUSE_OPENERS.has(text) ||
    AGENT_PRONOUNS.has(text) ||
    isAuxiliary ||
    isNegation ||
    startsNewSubject ||
    (index > action.index + 2 && startsPurpose(words, index))
  );
}

/** Returns the words after an action's verb, up to the end of its clause or `limitIndex`. */
export function getComplement(words, action, limitIndex = words.length) {
  let endIndex = action.index + 1;
  while (endIndex < limitIndex && !words[endIndex - 1].punctuation && !isClauseEnd(words, endIndex, action)) {
    endIndex += 1;
  }
  return words.slice(action.index + 1, endIndex);
}

/** Returns the noun phrase that is the direct object of a complement; empty for a pronoun or no object. */
export function getObject(complement) {
  const startIndex = PARTICLES.has(complement[0]?.text) ? 1 : 0;
  const object = complement.slice(startIndex, findNounPhraseEnd(complement, startIndex));
  return object.some(({text}) => isContentWord(text)) ? object : [];
}

/** Returns the noun phrase that ends before `endIndex`, with its "of": "two drops of oil". */
function getNounPhraseBefore(words, endIndex) {
  const startIndex = findNounPhraseStart(words, endIndex);
  const hasQuantity = startIndex < endIndex && words[startIndex - 1]?.text === 'of';
  return words.slice(hasQuantity ? findNounPhraseStart(words, startIndex - 1) : startIndex, endIndex);
}

/** Returns the subject before the auxiliaries of the verb at `index`: "the cap" in "the cap must then be removed". */
export function getSubject(words, index) {
  const isAuxiliary = ({text}) =>
    FINITE_AUXILIARIES.has(text) || isAdverb(text) || /^(be|being|to|gets?|needs?|shall)$/.test(text);
  const endIndex = words.slice(0, index).findLastIndex((word) => !isAuxiliary(word)) + 1;
  const startIndex = endIndex - getNounPhraseBefore(words, endIndex).length;
  // In "the nut under the tank", the subject starts before the preposition.
  const headLength =
    startIndex < endIndex && PREPOSITIONS.has(words[startIndex - 1]?.text)
      ? getNounPhraseBefore(words, startIndex - 1).length
      : 0;
  return words.slice(headLength > 0 ? startIndex - 1 - headLength : startIndex, endIndex);
}

/** Returns a noun phrase that the speaker put before the verb at `index`: "the old seal, pull it out". */
export function getFrontedObject(words, index) {
  const endIndex = words.slice(0, index).findLastIndex(({text}) => isContentWord(text)) + 1;
  const nounPhrase = getNounPhraseBefore(words, endIndex);
  const isAdverbial =
    PREPOSITIONS.has(words[endIndex - nounPhrase.length - 1]?.text) || ABSTRACT_NOUN.test(nounPhrase.at(-1)?.text);
  return isAdverbial || nounPhrase.length < 2 || /^(step|number)$/.test(nounPhrase[0].text) ? [] : nounPhrase;
}

/** Returns the noun phrase that a later "it" most likely means: the last one outside a prepositional phrase. */
export function findLastObject(words) {
  const nounPhrases = [...words.keys()]
    .filter(
      (index) => /^(the|a|an|your|my|our|this)$/.test(words[index].text) && !PREPOSITIONS.has(words[index - 1]?.text),
    )
    .map((index) => words.slice(index, findNounPhraseEnd(words, index)))
    .filter((nounPhrase) => isContentWord(nounPhrase.at(-1).text) && !ABSTRACT_NOUN.test(nounPhrase.at(-1).text));
  return (
    nounPhrases.findLast((nounPhrase) => isListed(WORK_OBJECTS, nounPhrase.at(-1).text)) ?? nounPhrases.at(-1) ?? []
  );
}
