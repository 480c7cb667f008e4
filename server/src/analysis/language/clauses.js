import {getMean} from '../statistics.js';
import {isNominal, parseComplement, takeNounPhrase} from './phrases.js';
import {findPolarity} from './polarity.js';
import {SUBJECT_PRONOUNS, isAdverbial, isAuxiliary} from './predicates.js';
import {listQuantities} from './quantities.js';
import {joinTokens, joinWords} from './tokens.js';

/**
 * @typedef {object} Clause
 * @property {Token[]} tokens The clauses of a sentence hold each of its tokens once.
 * @property {Token[]} lead The tokens before the verb: connectives, subject, auxiliaries and negations.
 * @property {?{lemma: string, particle: ?string, token: Token}} action The main verb. Null in a fragment.
 * @property {Token[]} subject Empty in an imperative.
 * @property {Token[]} object What is acted on; in a passive clause, the subject.
 * @property {{preposition: ?string, object: Token[], tokens: Token[]}[]} modifiers What follows the object.
 * @property {'main'|'coordinate'|'purpose'|'means'|'condition'|'reason'|'embedded'} link Its role in the sentence.
 * @property {'imperative'|'personal'|'passive'|'statement'|'question'|'fragment'} mood "Personal" has I, we or you.
 * @property {'positive'|'negative'} polarity
 * @property {?Clause} condition The adjacent clause that says if or when this one applies.
 * @property {object[]} quantities See `listQuantities`.
 * @property {number} confidence The recognizer's mean for the verb and the object.
 */

// What can stand between an auxiliary phrase and its main verb, without adverbs: "need to", "start by", "go ahead and".
const VERB_CHAINS = [
  /^(go|want|need|get|have|like|try|start|begin|continue|proceed|forget|remember|fail|refuse|manage|decide|tempt|prepare) to$/,
  /^(start|begin|finish)( off| out| up)?( by)?$/,
  /^(be|make) (\w+ )?to$/,
  /^(go|try|come)( in| back| over)? and$/,
  /^(let (us|me)|keep|try|avoid|skip|stop|get|need|go|used to|do be( to)?)$/,
  /^make sure( that)? (you|we|i)$/,
];
// "Close the valve, okay?" asks nothing.
const QUESTION_TAG = /^(okay|ok|alright|yeah)$/;
const LINK_PATTERNS = Object.entries({
  condition:
    /\b(if|unless|when|whenever|once|until|before|after(?! (that|this|which)\b)|while|now that|as soon as|as long as)\b/,
  reason: /\b(because|since|so that|otherwise|or else|in case|as)\b/,
  embedded: /\b(which|who|where|how|why|whether|than|without|instead of|of$|for$)\b/,
  means: /\bby$/,
});

/** Tells whether the predicate at `index` only qualifies the one at `nextIndex`. */
function isChained(tokens, index, nextIndex) {
  const verb = tokens[index];
  const between = tokens.slice(index + 1, nextIndex).filter((token) => !isAdverbial(token));
  if (nextIndex === undefined || (verb.punctuation && verb.lemma !== 'be' && verb.lemma !== 'do')) {
    return false;
  }
  const isInverted = between.length === 1 && SUBJECT_PRONOUNS.has(between[0].word);
  const phrase = [verb.word === 'used' ? 'used' : verb.lemma, ...between.map(({word}) => word)].join(' ');
  const isChain = VERB_CHAINS.some((pattern) => pattern.test(phrase));
  return isChain || (isAuxiliary(verb) && (between.length === 0 || isInverted));
}

/** Returns the index at which the noun phrase that ends before `endIndex` starts, but not before `minIndex`. */
function findSubjectStart(tokens, endIndex, minIndex) {
  let index = endIndex;
  if (index > minIndex && tokens[index - 1].tag === 'PRON') {
    return index - 1;
  }
  while (index > minIndex && isNominal(tokens[index - 1]) && (index === endIndex || !tokens[index - 1].punctuation)) {
    index -= 1;
  }
  index -= index > minIndex && tokens[index - 1].tag === 'DET' ? 1 : 0;
  return index > minIndex + 1 && tokens[index - 1].word === 'of'
    ? findSubjectStart(tokens, index - 1, minIndex)
    : index;
}

function findClauseStart(tokens, firstVerbIndex, minIndex) {
  const skipWhile = (startIndex, isSkipped) => {
    let index = startIndex;
    while (index > minIndex && isSkipped(tokens[index - 1]) && !tokens[index - 1].punctuation) {
      index -= 1;
    }
    return index;
  };
  const isLeadAdverb = (token) =>
    isAdverbial(token) && !/^(t?here|again|back|away|together|apart|aside|around)$/.test(token.word);
  const isConnective = (token) =>
    isLeadAdverb(token) || /CONJ|TO/.test(token.tag) || /^(by|without|against|of|for|which|what)$/.test(token.word);
  const verb = tokens[firstVerbIndex];
  const verbStart = skipWhile(firstVerbIndex, isLeadAdverb);
  const isFinite = (isAuxiliary(verb) && verb.word !== 'be') || verb.form === 'present' || verb.form === 'past';
  const hasSubject =
    !tokens[verbStart - 1]?.punctuation && (isFinite || SUBJECT_PRONOUNS.has(tokens[verbStart - 1]?.word));
  const subjectStart = hasSubject && verb.word !== 'do' ? findSubjectStart(tokens, verbStart, minIndex) : verbStart;
  const pronounStart = skipWhile(
    subjectStart,
    ({word}) => SUBJECT_PRONOUNS.has(word) || (isFinite && word === 'there'),
  );
  const startIndex = skipWhile(pronounStart, isConnective);
  const isAfterPhrase =
    startIndex - 2 >= minIndex &&
    /^((so|now|after) that|in case)$/.test(joinWords(tokens.slice(startIndex - 2, startIndex)));
  return isAfterPhrase ? skipWhile(startIndex - 2, isConnective) : startIndex;
}

/** Lists the main verbs, each with the first verb of its chain: "want" and "check" in "want to go ahead and check". */
function listVerbGroups(tokens) {
  const indexes = tokens.flatMap((token, index) => (token.isPredicate ? [index] : []));
  const groups = [];
  let firstIndex;
  indexes.forEach((verbIndex, position) => {
    firstIndex ??= verbIndex;
    if (!isChained(tokens, verbIndex, indexes[position + 1])) {
      groups.push({firstIndex, verbIndex});
      firstIndex = undefined;
    }
  });
  return groups;
}

function findLink({opening, lead, subject, verb}, previous) {
  // A fronted phrase that a comma closes does not subordinate the clause: "after lunch, lock the door".
  const text = joinWords(opening.slice(opening.findLastIndex(({punctuation}) => punctuation) + 1));
  const [link] = LINK_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (link || !previous) {
    return link ?? (/^to$/.test(text) ? 'purpose' : 'main');
  }
  if (subject.length === 0) {
    // After a statement, a base form starts an imperative of its own: "the gauge reads zero, so open the valve".
    const isNewImperative =
      verb.form === 'base' && previous.mood === 'statement' && previous.action.token.form !== 'base';
    const isCoordinate = opening.some(({word}) => /^(and|or|but)$/.test(word)) && !isNewImperative;
    if (opening.at(-1)?.tag === 'TO') {
      return 'purpose';
    }
    return isCoordinate ? 'coordinate' : 'main';
  }
  const isJoined = !previous.tokens.at(-1).punctuation && lead[0] === subject[0];
  const isContent =
    isJoined &&
    /\b(sure|that|check|ensure|confirm|verify|see|think|know|way|thing|time)$/.test(joinWords(previous.tokens));
  return isContent || (isJoined && subject[0].word === 'that') ? 'embedded' : 'main';
}

function findMood({lead, subject, verb, tokens}) {
  const isInverted = lead.some((token, index) => isAuxiliary(token) && SUBJECT_PRONOUNS.has(lead[index + 1]?.word));
  const isAsked = tokens.at(-1).punctuation.includes('?') && !QUESTION_TAG.test(tokens.at(-1).word);
  if (isAsked || (isInverted && subject.length === 0 && lead.length <= 4)) {
    return 'question';
  }
  const auxiliary = lead.findLast((token) => !isAdverbial(token));
  const isPassive = verb.form !== 'gerund' && verb.form !== 'present' && /^(be|get)$/.test(auxiliary?.lemma);
  const isSpeaker = lead.some(({word}) => /^(i|we|you|us|me)$/.test(word));
  if (!isSpeaker && subject.length > 0 && (isPassive || (auxiliary?.lemma === 'need' && verb.form === 'gerund'))) {
    return isPassive && verb.form === 'base' && !isNominal(subject.at(-1)) ? 'statement' : 'passive';
  }
  return isSpeaker ? 'personal' : subject.length === 0 && verb.form !== 'present' ? 'imperative' : 'statement';
}

/** Returns the noun phrase that ends the words before the first verb, apart from adverbs. */
function findSubject(opening, firstVerb) {
  const endIndex = opening.findLastIndex((token) => !isAdverbial(token) || token.word === 'there') + 1;
  const last = opening[endIndex - 1];
  const isImperative = firstVerb.form === 'base' && firstVerb.tag !== 'AUX' && !SUBJECT_PRONOUNS.has(last?.word);
  if (!last || last.punctuation || (isImperative && !/^(need|have|go|come|get)$/.test(firstVerb.word))) {
    return [];
  }
  return last.word === 'there' ? [last] : opening.slice(findSubjectStart(opening, endIndex, 0), endIndex);
}

function parseClause(tokens, {firstIndex, verbIndex}, previous) {
  const [opening, lead, verb] = [tokens.slice(0, firstIndex), tokens.slice(0, verbIndex), tokens[verbIndex]];
  const subject = findSubject(opening, tokens[firstIndex]);
  const mood = findMood({lead, subject, verb, tokens});
  const link = findLink({opening, lead, subject, verb}, previous);
  const {particle, object, modifiers} = parseComplement(verb, tokens.slice(verbIndex + 1));
  const clause = {
    tokens,
    lead,
    action: {lemma: verb.lemma, particle, token: verb},
    subject,
    object: mood === 'passive' ? subject : object,
    modifiers,
    link,
    mood: link === 'coordinate' && mood === 'imperative' ? previous.mood : mood,
  };
  const confidence = getMean([verb, ...clause.object].map((token) => token.confidence));
  return {...clause, polarity: findPolarity(clause, previous), confidence};
}

function createFragment(tokens) {
  const object = takeNounPhrase(
    tokens.slice(
      Math.max(
        0,
        tokens.findIndex((token) => isNominal(token) || token.tag === 'DET'),
      ),
    ),
  );
  const clause = {tokens, lead: [], action: null, subject: [], object, modifiers: [], link: 'main', mood: 'fragment'};
  return {
    ...clause,
    polarity: findPolarity(clause, null),
    confidence: getMean(tokens.map((token) => token.confidence)),
  };
}

/**
 * @param {Token[]} tokens One sentence, with its predicates marked.
 * @returns {Clause[]}
 */
export function parseClauses(tokens) {
  const groups = listVerbGroups(tokens);
  const startIndexes = groups.map(({firstIndex}, index) =>
    index === 0 ? 0 : findClauseStart(tokens, firstIndex, groups[index - 1].verbIndex + 1),
  );
  const clauses = groups.length === 0 ? [createFragment(tokens)] : [];
  groups.forEach(({firstIndex, verbIndex}, index) => {
    const startIndex = startIndexes[index];
    const group = {firstIndex: firstIndex - startIndex, verbIndex: verbIndex - startIndex};
    clauses.push(parseClause(tokens.slice(startIndex, startIndexes[index + 1]), group, clauses.at(-1)));
  });
  return clauses.map((clause, index) => {
    const condition = [clauses[index + 1], clauses[index - 1]].find((other) => other?.link === 'condition');
    const quantities = listQuantities(joinTokens(clause.tokens));
    return {...clause, quantities, condition: clause.link === 'condition' ? null : (condition ?? null)};
  });
}
