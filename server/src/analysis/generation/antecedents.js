// Finds what an action applies to when its object is a pronoun or is left out.
import {findHeadNoun, takeNounPhrase} from '../language/phrases.js';
import {isPlural} from '../language/predicates.js';
import {joinWords} from '../language/tokens.js';
import {findActionVerb} from '../language/verbs.js';
import {hasLightVerb, isTool} from './verbClasses.js';

const PRONOUN = /^(it|them|that|this|these|those|(this|that|these|each) ones?)$/;
const ADVERBIAL_NOUN = /^(step|time|job|run|case|point)$/;

/** Tells whether a later pronoun can stand for the clause's object: it was handled or pointed out, and is no tool. */
function introducesTopic(clause) {
  const {action, object, link, formScore, mood, polarity} = clause;
  if (!findHeadNoun(object) || isTool(object)) {
    return false;
  }
  if (!action || /^(be|have)$/.test(action.lemma)) {
    return link === 'main' && object[0].tag !== 'ADJ';
  }
  const isHandled = formScore > 0 || mood === 'passive' || polarity === 'negative';
  return (
    isHandled && Boolean(findActionVerb(action.lemma)) && (!hasLightVerb(clause) || /take|grab|find/.test(action.lemma))
  );
}

/** Returns the noun phrase that a speaker puts before the clause: "the old wick, just pull it out". */
function findFrontedPhrase({lead, mood}) {
  const startIndex = lead.findIndex(({tag}) => /DET|NOUN|ADJ/.test(tag));
  if (mood === 'passive' || startIndex < 0 || lead[startIndex - 1]?.tag === 'ADP') {
    return null;
  }
  const phrase = takeNounPhrase(lead.slice(startIndex));
  const head = findHeadNoun(phrase);
  const isObject = head && !ADVERBIAL_NOUN.test(head.word) && !phrase.some(({tag}) => tag === 'CCONJ' || tag === 'NUM');
  return isObject ? phrase : null;
}

/** Returns the noun phrase that `object` stands for, or null if it needs none or none agrees with it in number. */
export function findAntecedent(object, clause, earlierClauses) {
  if (!PRONOUN.test(joinWords(object))) {
    return object.length === 0 ? findFrontedPhrase(clause) : null;
  }
  const isPluralPronoun = /^(them|these|those)/.test(object[0].word);
  const agrees = (topic) => isPluralPronoun === topic.some((token) => isPlural(token) || token.tag === 'CCONJ');
  const topics = earlierClauses.filter(introducesTopic).map((earlier) => earlier.object);
  return findFrontedPhrase(clause) ?? topics.findLast(agrees) ?? null;
}
