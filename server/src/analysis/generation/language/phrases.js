import {findActionVerb} from '../../language/verbs.js';
import {FINITE_AUXILIARIES, LIGHT_VERBS, OBJECT_PRONOUNS, PARTICLES} from '../lexicon.js';
import {getMean} from '../../statistics.js';
import {joinWords} from '../transcript/words.js';
import {findActions} from './actions.js';
import {findLastObject, getComplement, getFrontedObject, getObject, getSubject} from './complements.js';
import {isContentWord} from './wordClasses.js';

/**
 * An action in the imperative: its verb, then its complement.
 * @typedef {object} Phrase
 * @property {string} verb
 * @property {import('../transcript/words.js').Word} verbWord The word that the verb was read from.
 * @property {import('../transcript/words.js').Word[]} complement
 * @property {string} form An action's form, or 'implied' for "the cap comes off".
 */

const ADVERBIAL = /^((in|on)\b|\S+ (seconds?|minutes?|hours?|times?)\b)/;
const VERBS_BY_MOTION = [
  [/^comes? (right |straight )?(off|out)\b/, 'take'],
  [/^go(es|ing)? (right |straight )?(in|into|on|onto|back|over|under)\b/, 'put'],
];

export function hasPronounObject({complement}) {
  return OBJECT_PRONOUNS.has(complement[0]?.text) && getObject(complement).length === 0;
}

/** Tells whether a phrase only prepares or accompanies an action. "Take the cap off" is work; "take the cap" is not. */
export function isLightPhrase({verb, complement}) {
  const hasDirection = complement.some(({text}) => /^(off|out|apart|down)$/.test(text));
  return LIGHT_VERBS.has(verb) && !(hasDirection && /^(take|get|let|work)$/.test(verb));
}

export function isCheckPhrase({verb, complement}) {
  return verb === 'ensure' || (verb === 'make' && /^(sure|certain)$/.test(complement[0]?.text));
}

/** "Take the filter and rinse it" → "rinse the filter"; "the lid we lift off" → "lift the lid off". */
function completeObject(phrase, antecedent) {
  const hasObject = getObject(phrase.complement).length > 0 && !ADVERBIAL.test(joinWords(phrase.complement));
  if (antecedent.length === 0 || hasObject) {
    return phrase;
  }
  return {...phrase, complement: [...antecedent, ...phrase.complement.slice(hasPronounObject(phrase) ? 1 : 0)]};
}

/** "Give the jar a good shake" → "shake the jar". */
function replaceLightVerb(phrase) {
  const {verb, complement} = phrase;
  const articleIndex = complement.findIndex(({text}, index) => index > 0 && /^an?$/.test(text));
  const nounIndex = complement.findIndex(
    ({text}, index) => index > articleIndex && findActionVerb(text)?.form === 'base',
  );
  if (verb !== 'give' || articleIndex < 0 || nounIndex < 0 || nounIndex > articleIndex + 3) {
    return phrase;
  }
  return {
    ...phrase,
    verb: complement[nounIndex].text,
    complement: complement.toSpliced(articleIndex, nounIndex - articleIndex + 1),
  };
}

/** Returns the verb that the word at `index` implies when its subject is inanimate. */
function getImpliedVerb(words, index) {
  const text = joinWords(words.slice(index, index + 3));
  const verb = findActionVerb(words[index].text);
  if (verb?.form === 'gerund' && /^needs?$/.test(words[index - 1].text)) {
    return verb.base;
  }
  const isMotion =
    verb?.form === 'present' && /^(lift|slide|pull|pop|snap|clip|screw|unscrew|twist|slot|drop|plug)$/.test(verb.base);
  if (isMotion && words.slice(index + 1, index + 3).some((word) => PARTICLES.has(word.text))) {
    return verb.base;
  }
  return VERBS_BY_MOTION.find(([pattern]) => pattern.test(text))?.[1];
}

/** Reads a sentence whose subject is the object acted on: "the cap comes off", "the tray needs emptying". */
function listImpliedPhrases(words) {
  const index = words.findIndex((_, wordIndex) => wordIndex > 0 && getImpliedVerb(words, wordIndex));
  const subject =
    index < 0 || /\b(not|never|should|can|will|if|when)\b/.test(joinWords(words.slice(0, index)))
      ? []
      : getSubject(words, index);
  if (subject.length === 0) {
    return [];
  }
  const verb = getImpliedVerb(words, index);
  return [
    {verb, verbWord: words[index], complement: [...subject, ...getComplement(words, {verb, index})], form: 'implied'},
  ];
}

function getAntecedent(words, action, phrase, previousPhrase) {
  if (!previousPhrase) {
    return hasPronounObject(phrase)
      ? findLastObject(words.slice(0, action.index))
      : getFrontedObject(words, action.index);
  }
  return hasPronounObject(phrase) ? getObject(previousPhrase.complement) : [];
}

/** In "after I sand the edge", with no second clause, "after" means "afterwards". */
function removeSequenceAdverb(words) {
  return words[0].text === 'after' &&
    findActions(words).length === 0 &&
    words.every(({text}) => !FINITE_AUXILIARIES.has(text))
    ? words.slice(1)
    : words;
}

/** "Stir" is an instruction by itself; "put" and "get" are not. */
function isComplete({verb, complement}) {
  return complement.length > 0 || !(LIGHT_VERBS.has(verb) || /^(put|place|set|add|remove|bring)$/.test(verb));
}

/** Returns the recognizer's mean confidence in the verb and the object of a phrase. */
export function getPhraseConfidence({verbWord, complement}) {
  const objectWords = getObject(complement).filter(({text}) => isContentWord(text));
  return getMean([verbWord, ...objectWords].map((word) => word.confidence));
}

/** @returns {Phrase[]} What a sentence tells the reader to do, in order. */
export function listPhrases(sentenceWords) {
  const words = removeSequenceAdverb(sentenceWords);
  const actions = findActions(words);
  const phrases = [];
  actions.forEach((action, index) => {
    const nextAction = actions[index + 1];
    const nextSubject = nextAction?.form === 'passive' ? getSubject(words, nextAction.index) : [];
    const complement = getComplement(
      words,
      action,
      nextSubject.length > 0 ? words.indexOf(nextSubject[0]) : nextAction?.index,
    );
    const phrase = {verb: action.verb, verbWord: words[action.index], complement, form: action.form};
    phrases.push(
      action.form === 'passive'
        ? {...phrase, complement: [...getSubject(words, action.index), ...complement]}
        : completeObject(replaceLightVerb(phrase), getAntecedent(words, action, phrase, phrases.at(-1))),
    );
  });
  return phrases.length > 0 ? phrases.filter(isComplete) : listImpliedPhrases(words);
}
