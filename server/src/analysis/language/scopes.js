// A negation, refusal or postponement covers its own verb and what depends on it, not the rest of the sentence:
// "I close the valve | so nobody opens it later". This module finds those scopes, and the markers in each.
import {joinWords} from './tokens.js';

/**
 * @typedef {object} Scope
 * @property {import('./tokens.js').Token[]} tokens
 * @property {import('./clauses.js').Clause[]} clauses Those whose verb is in the scope.
 * @property {'main' | 'contrast' | 'result' | 'subordinate'} link How its first word ties it to the sentence.
 * @property {{kind: string, token: object}[]} markers Words that can mean that an action is not performed.
 */

// The patterns match lower-case words with contractions expanded: "I won't" is "i will not".
const MARKER_PATTERNS = Object.entries({
  negation: /\b(not|never|no|nobody|nothing|none|neither|nah|nope|without|instead of|rather than|decided against)\b/g,
  omission:
    /\b(forg[eo]t|skip|omit|miss(ed|ing)|neglect|overlook|ignor|refus|avoid|bother|pass(ing)? on|a miss|putting off|le(ft|av\w+) out|g[ai]v\w+ up)/g,
  failure:
    /\b(fail(ed|s)? to|unable|impossible|tried|attempted|stuck|seized|broken|too \w+ (to|for)|(ra|ru)n out|are (all )?out)\b/g,
  needlessness:
    /\b(unnecessary|pointless|overkill|waste|enough|(have to|will) do$|(looks?|seems?|is|are) (fine|okay)|to me$)\b/g,
  hypothesis:
    /\b(would(?! better)|should|could|might|ought|supposed|meant|thought about|wanted|wish|pretend\w*|imagine|(was|were) (\w+ )?(going|about))\b/g,
  habit: /\b(normally|usually|ideally|used to|says? to|tells? \w+ to)\b/g,
  postponement:
    /\b(later|tomorrow|afterwards|yet|(next|another|other) (time|day|week)|(can|to) wait|(come|get) back|plan|remind me|after (lunch|the break)|in the morning)\b/g,
  past: /\b(yesterday|earlier|already|last (time|night|week|month)|this morning)\b/g,
  delegation:
    /\b(some(one|body)|colleagues?|co-?workers?|(let|ask)(ting|ing)? (the|my) \w+|(?!(i|we|you|it|that|this|they|which)\b)\w+ (will|can|gets to|is going to))\b/g,
  inaction: /\b(leav(e|ing)|left(?= (the|it|my|that|them))|stay\w*|still|alone|reus\w+|keep(ing)?)\b/g,
  approximation: /\b(almost|nearly)(?= \w+(ed|ot)\b)/g,
  uncertainty: /\b(probably|maybe|assum\w+|guess\w*|suppose|trust|think|hope\w*)\b/g,
});
const LINK_PATTERNS = Object.entries({
  contrast: /^(but|except|actually no|no wait)\b/,
  result: /^so\b/,
  subordinate:
    /^(because|since|otherwise|although|even though|which|until|unless|if|before|while|without|instead of|rather than|(like|as|the way) (i|we|you|the|it|usual|always)|or (it|else|the|they|you|her|his))\b/,
});

function findLink(tokens, index) {
  const text = joinWords(tokens.slice(index, index + 3));
  return LINK_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** "I see no reason to close it" and "this is where you would close it" are one scope each, although two clauses. */
function isIndependent({link, subject, lead}, previous) {
  const hasOwnSubject = subject.length > 0 && previous.object.length + previous.modifiers.length > 0;
  return link === 'coordinate' || (link === 'main' && (hasOwnSubject || lead.some(({tag}) => tag === 'CCONJ')));
}

function listMarkers(tokens, clauses) {
  const text = joinWords(tokens);
  const markers = MARKER_PATTERNS.flatMap(([kind, pattern]) =>
    [...text.matchAll(pattern)].map(({index}) => ({kind, token: tokens[text.slice(0, index).split(' ').length - 1]})),
  );
  const isInverted = /^(do|does|did|is|are|should|can|why|how|where) (i|we|you|it|this|that|the|is|do|a|\w+ing)\b/.test(
    text,
  );
  const isQuestion = isInverted || clauses.some(({mood, lead}) => mood === 'question' && lead[0]?.word !== 'i');
  return isQuestion ? [{kind: 'question', token: tokens[0]}, ...markers] : markers;
}

/**
 * @param {import('./index.js').Sentence} sentence
 * @returns {Scope[]} They hold each token once.
 */
export function splitScopes({tokens, clauses}) {
  const clauseStarts = clauses
    .filter((clause, index) => index > 0 && isIndependent(clause, clauses[index - 1]))
    .map((clause) => clause.tokens[0]);
  const groups = [];
  tokens.forEach((token, index) => {
    const link = findLink(tokens, index);
    const isStart = link || clauseStarts.includes(token) || tokens[index - 1]?.punctuation || token.word === 'then';
    const hasOnlyConnectives = groups.at(-1)?.tokens.every(({tag}) => /CONJ|ADV|INTJ|ADP/.test(tag));
    if (index === 0 || (isStart && !hasOnlyConnectives)) {
      groups.push({tokens: [], link: link === 'result' && index === 0 ? 'main' : (link ?? 'main')});
    }
    groups.at(-1).tokens.push(token);
  });
  return groups.map((group) => {
    const ownClauses = clauses.filter(({action}) => group.tokens.includes(action?.token));
    return {...group, clauses: ownClauses, markers: listMarkers(group.tokens, ownClauses)};
  });
}
