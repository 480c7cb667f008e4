import {joinWords} from './tokens.js';

const NEGATION =
  /\b(not|never|no|nobody|nothing|without|instead of|rather than|avoid|forget|fail|refuse|tempted|used to)\b|\b(against|skip|skipped|stop)$/g;
// These contain a negation, or none, and mean the opposite.
const SUGGESTION = /\bwhy (do )?not\b|\bnot (hurt|be afraid|hesitate)\b/;
const DISSUASION = /\bthe last thing (you|we) (ever )?(want|need)\b/;
// A word of the governing clause that rejects the infinitive after it: "it is a mistake to", "resist the urge to".
const REJECTION =
  /\b(mistake|dangerous|unsafe|wrong|bad|urge|temptation|tempting|forbidden|no (need|reason)|not (supposed|allowed|meant|safe|wise|a good|recommended|advisable|necessary))\b/;

/** Returns the words before the verb that can negate it. A comma ends a negation, but not in "never, ever, open it". */
function findScope(lead) {
  const isBoundary = ({punctuation, tag, word}) =>
    punctuation && tag !== 'NEG' && !/^(ever|circumstances|account)$/.test(word);
  return joinWords(lead.slice(lead.findLastIndex(isBoundary) + 1));
}

function inheritsNegation({lead, link}, previous) {
  if (link === 'coordinate') {
    const isForbiddenSequence =
      previous.mood === 'imperative' && lead.length === 1 && !previous.tokens.at(-1).punctuation;
    return (
      previous.polarity === 'negative' && previous.link === 'main' && (lead.at(-1).word === 'or' || isForbiddenSequence)
    );
  }
  return link === 'purpose' && REJECTION.test(joinWords(previous.tokens));
}

/**
 * Tells whether a clause affirms its action. Two negations cancel: "don't forget to".
 * @param {Clause} clause
 * @param {?Clause} previous The clause before it in the sentence, with its polarity.
 * @returns {'positive' | 'negative'}
 */
export function findPolarity(clause, previous) {
  const scope = findScope(clause.lead);
  const negationCount = scope.replace(SUGGESTION, '').match(NEGATION)?.length ?? 0;
  const isRejected = DISSUASION.test(scope) || (REJECTION.test(scope) && scope.endsWith(' to'));
  return negationCount % 2 === 1 || isRejected || (previous && inheritsNegation(clause, previous))
    ? 'negative'
    : 'positive';
}
