import {listWordClasses} from '../language/lexicon.js';
import {findActionVerb} from '../language/verbs.js';
import {readWordList} from '../language/wordLists.js';

const readVerbs = (name) => new Set(readWordList(new URL(`wordLists/${name}.txt`, import.meta.url)));
const LIGHT_VERBS = readVerbs('lightVerbs');
const DESTINATION = /^(in|into|on|onto|off|out|from|through|over|under|behind|inside|between)$/;

export const NON_ACTION_VERBS = readVerbs('nonActionVerbs');
/** "The guard comes off" and "the bolt goes in" name an action by its result. */
export const CAUSATIVE_VERBS = new Map(Object.entries({come: 'take', go: 'put'}));

export function hasDestination({modifiers}) {
  return modifiers.some(({preposition}) => DESTINATION.test(preposition));
}

/** Returns the noun that names the action in "give the jar a shake" and "the jar needs a shake", if there is one. */
export function findVerbalNoun({action, subject, object, modifiers: [modifier]}) {
  const isReceived = /^(needs|gets)$/.test(action.token.word) && subject.length > 0 && object[0]?.word === 'a';
  const isGiven = action.lemma === 'give' && !modifier?.preposition;
  const noun = (isReceived && object.at(-1)) || (isGiven && modifier?.object.at(-1));
  return noun && findActionVerb(noun.word) ? noun : null;
}

export function isTool(nounPhrase) {
  return listWordClasses(nounPhrase.slice(-2)).includes('tools') || nounPhrase.at(-1)?.stem === 'tool';
}

/** Tells whether a clause only prepares or accompanies the work: "take the cover", but not "take the cover off". */
export function hasLightVerb(clause) {
  const {lemma, particle} = clause.action;
  const isMovement = /^(take|bring|get|work|move|pick)$/.test(lemma) && (particle || hasDestination(clause));
  const isTimed = /^(let|leave|allow)$/.test(lemma) && clause.quantities.length > 0;
  const isSwitching = lemma === 'start' && clause.object[0]?.tag === 'DET';
  return LIGHT_VERBS.has(lemma) && !isMovement && !isTimed && !isSwitching;
}
