import {parseText, parseTranscript} from '../../language/index.js';
import {splitScopes} from '../../language/scopes.js';
import {extractTerms, getTokenStem} from './terms.js';

/**
 * @typedef {import('../../language/scopes.js').Scope & {terms: string[], verbs: string[]}} Scope
 *
 * @typedef {object} Statement A part of a sentence that states about one action, with its reasons and results.
 * @property {Scope[]} scopes
 * @property {Scope[]} context All scopes of its sentence, and of a reply that follows it, such as "Probably not."
 * @property {import('../../language/tokens.js').Token[]} tokens
 * @property {string[]} terms
 * @property {boolean} startsSentence
 * @property {number} startSec
 * @property {number} endSec
 * @property {number[]} [stepScores] From `scoreStatements`.
 */

const MAX_REPLY_PAUSE_SEC = 5;
// Unpunctuated speech can run on for minutes.
const MAX_STATEMENT_TOKEN_COUNT = 25;

function listScopes(sentence) {
  return splitScopes(sentence).map((scope) => ({
    ...scope,
    terms: extractTerms(scope.tokens),
    verbs: scope.clauses.map(({action}) => getTokenStem(action.token)),
  }));
}

function startsStatement(scope, currentScopes) {
  const isLong = currentScopes.flatMap(({tokens}) => tokens).length >= MAX_STATEMENT_TOKEN_COUNT;
  const hasAction = ({link, clauses, terms}) => link !== 'subordinate' && clauses.length > 0 && terms.length > 0;
  return isLong || (scope.link === 'main' && hasAction(scope) && currentScopes.some(hasAction));
}

function splitSentence(context) {
  const groups = [];
  for (const scope of context) {
    if (groups.length === 0 || startsStatement(scope, groups.at(-1))) {
      groups.push([]);
    }
    groups.at(-1).push(scope);
  }
  return groups.map((scopes, index) => {
    const tokens = scopes.flatMap((scope) => scope.tokens);
    const terms = [...new Set(scopes.flatMap((scope) => scope.terms))];
    const times = {startSec: tokens[0].startSec, endSec: tokens.at(-1).endSec};
    return {scopes, context, tokens, terms, startsSentence: index === 0, ...times};
  });
}

function splitSentences(sentences) {
  const contexts = [];
  sentences.forEach((sentence, index) => {
    const scopes = listScopes(sentence);
    const isReply = index > 0 && sentence.startSec - sentences[index - 1].endSec <= MAX_REPLY_PAUSE_SEC;
    if (scopes.some(({terms}) => terms.some((term) => !/^(nah|nope|wait|rememb)$/.test(term)) || !isReply)) {
      contexts.push(scopes);
    } else {
      contexts.at(-1).push(...scopes);
    }
  });
  return contexts.flatMap(splitSentence);
}

/** @returns {Statement[]} */
export function listStatements(transcript) {
  return splitSentences(parseTranscript(transcript));
}

/** Splits written text, such as a step's detail, in the same way as speech. */
export function listTextStatements(text) {
  return splitSentences(text.split('\n').flatMap(parseText));
}
