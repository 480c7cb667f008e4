import {findActionVerb} from '../../text/verbs.js';
import {
  AGENT_PRONOUNS,
  CONNECTIVES,
  DETERMINERS,
  FINITE_AUXILIARIES,
  LIGHT_VERBS,
  NON_ACTION_VERBS,
  OBJECT_PRONOUNS,
  PARTICLES,
  SUBORDINATORS,
} from '../lexicon.js';
import {joinWords} from '../transcript/words.js';
import {findNounPhraseEnd, isAdverb, isContentWord} from './wordClasses.js';

/**
 * An action in the imperative: its verb, then its complement.
 * @typedef {object} Phrase
 * @property {string} verb
 * @property {import('../transcript/words.js').Word[]} complement
 * @property {string} form An action's form, or 'implied' for "the cap comes off".
 * @property {number} startSec
 * @property {number} verbConfidence
 */

const CLAUSE_OPENERS = new Set([
  'so',
  'but',
  'then',
  'which',
  'otherwise',
  'okay',
  'ok',
  'alright',
  'they',
  'what',
  'not',
  'making',
]);
const CHECK_VERBS = new Set(['make', 'check', 'confirm', 'verify', 'ensure']);
const PASSIVE_AUXILIARY = /^(gets?|(should|must|can|will) be|(needs?|has|have) to be)$/;
const VERBS_BY_MOTION = {
  'come off': 'take',
  'come out': 'take',
  'go in': 'put',
  'go into': 'put',
  'go on': 'put',
  'go onto': 'put',
  'go back': 'put',
  'go over': 'put',
  'go under': 'put',
};

function isClauseEnd(words, index, action) {
  const {text} = words[index];
  const isFirst = index === action.index + 1;
  if (SUBORDINATORS.has(text)) {
    return !isFirst;
  }
  if (CHECK_VERBS.has(action.verb)) {
    return CLAUSE_OPENERS.has(text) && !['not', 'they'].includes(text);
  }
  const startsNewSubject =
    !isFirst && ['it', 'that', 'this', 'there'].includes(text) && FINITE_AUXILIARIES.has(words[index + 1]?.text);
  const startsPurpose =
    text === 'to' &&
    index > action.index + 2 &&
    (findActionVerb(words[index + 1]?.text)?.form === 'base' || NON_ACTION_VERBS.has(words[index + 1]?.text));
  return (
    CLAUSE_OPENERS.has(text) ||
    AGENT_PRONOUNS.has(text) ||
    FINITE_AUXILIARIES.has(text) ||
    startsNewSubject ||
    startsPurpose
  );
}

function getComplement(words, action, nextAction) {
  const limit = nextAction?.index ?? words.length;
  let endIndex = action.index + 1;
  while (endIndex < limit && !words[endIndex - 1].punctuation && !isClauseEnd(words, endIndex, action)) {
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

export function hasPronounObject({complement}) {
  return OBJECT_PRONOUNS.has(complement[0]?.text) && getObject(complement).length === 0;
}

/** "Take the filter and rinse it" → "rinse the filter". */
function resolvePronoun(phrase, previousPhrase) {
  const object = previousPhrase && hasPronounObject(phrase) ? getObject(previousPhrase.complement) : [];
  return object.length > 0 ? {...phrase, complement: [...object, ...phrase.complement.slice(1)]} : phrase;
}

/** "Give the jar a good shake" → "shake the jar". "Have a look" needs no rule, since "have" is no action. */
function replaceLightVerb(phrase) {
  const articleIndex = phrase.complement.findIndex(({text}, index) => index > 0 && /^an?$/.test(text));
  if (phrase.verb !== 'give' || articleIndex < 0) {
    return phrase;
  }
  const endIndex = phrase.complement.findIndex(
    ({text}, index) => index > articleIndex && findActionVerb(text)?.form === 'base',
  );
  if (endIndex < 0 || endIndex > articleIndex + 3) {
    return phrase;
  }
  return {
    ...phrase,
    verb: phrase.complement[endIndex].text,
    complement: phrase.complement.toSpliced(articleIndex, endIndex - articleIndex + 1),
  };
}

/** Reads a sentence whose subject is the thing acted on: "the cap comes off", "the cuff gets wrapped around the arm". */
function findImpliedPhrase(words) {
  const startIndex = words.findIndex(({text}) => !CONNECTIVES.has(text) && !isAdverb(text));
  const subjectEndIndex = findNounPhraseEnd(words, Math.max(0, startIndex));
  const subject = words.slice(Math.max(0, startIndex), subjectEndIndex);
  if (!subject.some(({text}) => isContentWord(text)) || subject.at(-1).punctuation) {
    return null;
  }
  const rest = words.slice(subjectEndIndex).filter(({text}) => !isAdverb(text));
  const createPhrase = (verb, index) => ({
    verb,
    complement: [...subject, ...getComplement(rest, {verb, index})],
    form: 'implied',
    startSec: subject[0].startSec,
    verbConfidence: rest[index].confidence,
  });
  const motionVerb =
    VERBS_BY_MOTION[
      joinWords(rest.slice(0, 2))
        .replace(/^goes/, 'go')
        .replace(/^comes/, 'come')
    ];
  if (motionVerb) {
    return createPhrase(motionVerb, 0);
  }
  const participleIndex = rest.findIndex(({text}, index) => index > 0 && findActionVerb(text)?.form === 'past');
  const isPassive = participleIndex > 0 && PASSIVE_AUXILIARY.test(joinWords(rest.slice(0, participleIndex)));
  return isPassive ? createPhrase(findActionVerb(rest[participleIndex].text).base, participleIndex) : null;
}

/** @returns {Phrase[]} What the sentence tells the reader to do, in order. */
export function listPhrases(words, actions) {
  const phrases = [];
  actions.forEach((action, index) => {
    const {startSec, confidence} = words[action.index];
    const phrase = {
      verb: action.verb,
      complement: getComplement(words, action, actions[index + 1]),
      form: action.form,
      startSec,
      verbConfidence: confidence,
    };
    phrases.push(resolvePronoun(replaceLightVerb(phrase), phrases.at(-1)));
  });
  return phrases.length > 0 ? phrases : [findImpliedPhrase(words)].filter(Boolean);
}

/** Tells whether a phrase only prepares or accompanies an action. "Take off" and "pick up" differ: the first is work. */
export function isLightPhrase({verb, complement}) {
  const hasDirection = complement.some(({text}) => /^(off|out|apart|down)$/.test(text));
  return LIGHT_VERBS.has(verb) && !(hasDirection && /^(take|get|let|work)$/.test(verb));
}

export function isCheckPhrase({verb, complement}) {
  return verb === 'ensure' || (verb === 'make' && /^(sure|certain)$/.test(complement[0]?.text));
}

export function hasDeterminer({complement}) {
  return complement.slice(0, 2).some(({text}) => DETERMINERS.has(text));
}
