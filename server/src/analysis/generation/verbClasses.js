import {listWordClasses} from '../language/lexicon.js';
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
