import {joinWords} from './tokens.js';

const NEGATION =
  /\b(not|never|no|nobody|nothing|without|instead of|rather than|avoid|forget|fail|refuse|tempted|used to)\b/g;

/**
 * Tells whether a clause affirms its action. Two negations cancel: "don't forget to".
 * @param {Clause} clause
 * @param {?Clause} previous The clause before it in the sentence, with its polarity.
 * @returns {'positive' | 'negative'}
 */
export function findPolarity({lead, link}, previous) {
  const phraseStart = lead.findLastIndex(({punctuation, tag}) => punctuation && tag !== 'NEG') + 1;
  const negationCount = joinWords(lead.slice(phraseStart)).match(NEGATION)?.length ?? 0;
  const isAlternative = link === 'coordinate' && lead.at(-1)?.word === 'or' && previous?.polarity === 'negative';
  const isInherited = isAlternative || (link === 'purpose' && previous?.object[0]?.word === 'no');
  return negationCount % 2 === 1 || isInherited ? 'negative' : 'positive';
}
