// Where a trainee reports something else than the step says: another value, the opposite action, another object.
import {compareQuantities, isUnitWord, listQuantities} from '../../language/quantities.js';
import {areOpposites, shareOpposite} from '../../language/relations.js';
import {joinTokens, joinWords} from '../../language/tokens.js';
import {extractTerms, getTokenStem, hasEquivalent, isParticle, listTermTokens} from './terms.js';

/**
 * @typedef {object} Conflict
 * @property {'action' | 'object' | 'quantity' | 'prohibition' | 'extent' | 'wording'} kind `wording` is a difference
 *   that may be only a paraphrase.
 * @property {string} said
 * @property {string} expected
 */

// A number without a unit or a noun is a value only after these words. Elsewhere it may be a name or a pronoun.
const SETTING_PATTERN = /\b(to|at|for|on|reads?|shows?|says|is) (about )?$/i;
const EXTENT_PATTERN =
  /\b(half ?way|part ?way|partly|partially|(only|just) (one|some|half|part|a few)|(one|two|some|half) of the|half the|i (hardly|barely)|instead$)\b/;
// Another word means something only among the step's own words. In a free paraphrase, many words differ.
const MAX_NEW_TERM_COUNT = 1;
const MAX_SUBSTITUTE_TERM_COUNT = 2;
const LIGHT_VERB = /^(be|put|take|go|come|get|bring|turn|switch|flip|move|pull|push|slide|power|leave|keep)$/;

const listTokens = (scopes) => scopes.flatMap(({tokens}) => tokens);
const listTerms = (scopes) => scopes.flatMap(({terms}) => terms);
const listPairs = (firstItems, secondItems) =>
  firstItems.flatMap((first) => secondItems.map((second) => [first, second]));
const isNominal = (token) => /NOUN|ADJ/.test(token?.tag) && !isParticle(token.word);
const formatWords = (tokens) => joinTokens(tokens).replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
const createConflict = (kind, spoken, expected) => ({
  kind,
  said: formatWords(spoken.tokens),
  expected: formatWords(expected.tokens),
});

/** Returns the nouns and adjectives from `startIndex` on. */
function takeNominals(tokens, startIndex) {
  const isEnd = (token, index) =>
    index >= startIndex && (tokens[index - 1].punctuation || !(isNominal(token) || token.word === 'one'));
  const endIndex = tokens.findIndex(isEnd);
  return tokens.slice(startIndex, endIndex === -1 ? undefined : endIndex);
}

/** Adds to each quantity without a unit the `noun` that it counts. */
function listValues({tokens}) {
  const text = joinTokens(tokens);
  return listQuantities(text).flatMap((quantity) => {
    const endIndex = tokens.findLastIndex((_, index) => joinTokens(tokens.slice(0, index)).length < quantity.endIndex);
    const nouns = quantity.unit ? [] : takeNominals(tokens, endIndex + 1);
    const isValue = quantity.unit || nouns.length > 0 || SETTING_PATTERN.test(text.slice(0, quantity.startIndex));
    return isValue
      ? [{...quantity, text: `${quantity.text} ${joinWords(nouns)}`.trim(), noun: nouns.map(getTokenStem).at(-1)}]
      : [];
  });
}

function findQuantityConflict(scopes, {instructions}) {
  const pairs = listPairs(scopes.flatMap(listValues), instructions.flatMap(listValues)).filter(
    ([spoken, expected]) => spoken.noun === expected.noun,
  );
  const matchedValues = pairs.filter((pair) => compareQuantities(...pair) === 'equal').flat();
  const [spoken, expected] =
    pairs.findLast(
      (pair) => compareQuantities(...pair) === 'conflict' && !pair.some((value) => matchedValues.includes(value)),
    ) ?? [];
  return spoken && {kind: 'quantity', said: spoken.text, expected: expected.text};
}

/** Returns the words that give an action its direction: its verb, its particle, and adverbs such as "clockwise". */
function listDirections(scope) {
  const verbs = scope.clauses.map(({action}) => action.token);
  // A particle gives a direction only to a verb without one of its own: "take it out", but not "lay it out".
  const hasLightVerb = verbs.every(({lemma}) => LIGHT_VERB.test(lemma));
  const isDirection = (token) => verbs.includes(token) || (isParticle(token.word) ? hasLightVerb : token.tag === 'ADV');
  return listTermTokens(scope.tokens)
    .filter(isDirection)
    .map((token) => ({...scope, term: getTokenStem(token), tag: token.tag}));
}

function findActionConflict(scopes, {title, instructions}) {
  const spokenDirections = scopes.flatMap(listDirections);
  const spokenTerms = [...spokenDirections.map(({term}) => term), ...listTerms(scopes).filter(isParticle)];
  const isSaid = ({term}) => hasEquivalent(term, spokenTerms) || listTerms(scopes).includes(term);
  const directions = [
    ...title.flatMap(listDirections),
    ...instructions.flatMap(listDirections).filter(({tag}) => tag === 'ADV'),
  ];
  const [spoken, expected] =
    listPairs(
      spokenDirections.filter(({term}) => !listTerms(instructions).includes(term)),
      directions.filter((direction) => !isSaid(direction)),
    ).find(
      ([first, second]) =>
        areOpposites(first.term, second.term) ||
        (isParticle(first.term) && isParticle(second.term) && first.verbs.some((verb) => second.verbs.includes(verb))),
    ) ?? [];
  const isOpposite =
    spoken && areOpposites(spoken.term, expected.term) && spoken.terms.some((term) => expected.terms.includes(term));
  return spoken && createConflict(isOpposite ? 'action' : 'wording', spoken, expected);
}

/** Returns each word that qualifies a noun, with the nouns that follow it: "old" and "filter" in "old filter bowl". */
function listQualifiers({tokens}) {
  return tokens.flatMap((token, index) => {
    const heads = isNominal(token) || tokens[index - 1]?.tag === 'DET' ? takeNominals(tokens, index + 1) : [];
    return heads.length > 0
      ? [{term: getTokenStem(token), heads: heads.map(getTokenStem), tokens: [token, ...heads]}]
      : [];
  });
}

/** Finds "the outlet valve" for "the inlet valve". An unknown qualifier conflicts if all else repeats the title. */
function findQualifierConflict(scopes, {instructions, terms, titleTerms}) {
  const [spokenStems, stepStems] = [scopes, instructions].map((items) => listTokens(items).map(getTokenStem));
  const pairs = listPairs(
    scopes.flatMap(listQualifiers).filter(({term}) => !hasEquivalent(term, stepStems)),
    instructions.flatMap(listQualifiers).filter(({term}) => !hasEquivalent(term, spokenStems)),
  ).filter(([spoken, expected]) => !shareOpposite(spoken.term, expected.term));
  const namesSameNoun = ({heads}, expected) =>
    heads.some((head) => hasEquivalent(head, expected.heads) || (head === 'one' && scopes.length === 1));
  const opposites = pairs.find(
    ([spoken, expected]) => areOpposites(spoken.term, expected.term) && namesSameNoun(spoken, expected),
  );
  if (opposites) {
    return createConflict('object', ...opposites);
  }
  const [spoken, expected] =
    pairs.find(
      ([first, second]) =>
        !terms.includes(first.term) && titleTerms.includes(second.term) && first.heads.join() === second.heads.join(),
    ) ?? [];
  const isVerbatim = spoken && titleTerms.every((term) => term === expected.term || spokenStems.includes(term));
  return spoken && createConflict(isVerbatim ? 'object' : 'wording', spoken, expected);
}

/** Returns the object of each verb, and the noun phrase after each of its prepositions. */
function listComplements({clauses}) {
  return clauses.flatMap(({action, object, modifiers}) =>
    [{preposition: null, object}, ...modifiers]
      .map((part) => ({role: `${action.lemma} ${part.preposition?.replace(/(?<=.)to$/, '')}`, tokens: part.object}))
      .map((part) => ({
        ...part,
        terms: extractTerms(part.tokens.filter(({tag, word}) => tag === 'NOUN' && !isUnitWord(word))),
      }))
      .filter(({terms}) => terms.length > 0),
  );
}

/** Finds "drain it into the sink" for "drain it into the drum". It conflicts if all other words are the step's. */
function findComplementConflict(scopes, {instructions, terms}) {
  const spokenTerms = listTerms(scopes);
  const isAbsentFrom = (otherTerms) => (part) => !part.terms.some((term) => hasEquivalent(term, otherTerms));
  const [spoken, expected] =
    listPairs(
      scopes.flatMap(listComplements).filter(isAbsentFrom(terms)),
      instructions.flatMap(listComplements).filter(isAbsentFrom(spokenTerms)),
    ).find(([first, second]) => first.role === second.role) ?? [];
  const isVerbatim =
    spoken && spokenTerms.every((term) => extractTerms(spoken.tokens).includes(term) || terms.includes(term));
  return spoken && createConflict(isVerbatim ? 'object' : 'wording', spoken, expected);
}

/** Finds "I look at the valve" for "Close the valve": the step's object alone, with a verb that the step lacks. */
function findOtherAction(scopes, {title, terms, titleTerms, verbs}) {
  const spokenTerms = listTerms(scopes);
  const otherTerms = spokenTerms.filter((term) => !terms.includes(term));
  const hasDirection = spokenTerms.some(
    (term) => hasEquivalent(term, verbs) || (isParticle(term) && terms.includes(term)),
  );
  const spoken = scopes.find((scope) => otherTerms.length === 1 && scope.verbs.includes(otherTerms[0]));
  const namesObject = spoken?.clauses.some(({object}) =>
    extractTerms(object).some((term) => titleTerms.includes(term)),
  );
  return namesObject && !hasDirection && createConflict('wording', spoken, {tokens: listTokens(title)});
}

/** Returns each word after the first two of a scope, with those two as its `prefix`. Determiners do not count. */
function listContinuations(scope) {
  const tokens = scope.tokens.filter(({tag}) => tag !== 'DET');
  const stems = tokens.map(getTokenStem);
  const continuations = stems.slice(2).map((term, index) => ({
    prefix: stems.slice(index, index + 2),
    term,
    terms: extractTerms(tokens.slice(index + 2)),
    tokens: scope.tokens.slice(scope.tokens.indexOf(tokens[index + 1])),
  }));
  return continuations.filter(({prefix}) => prefix.some((stem) => scope.terms.includes(stem)));
}

/** Finds "strap it below the knee" for "strap it above the knee": the step's own words that continue differently. */
function findSubstitution(scopes, {instructions}) {
  const [saidParts, stepParts] = [scopes, instructions].map((items) => items.flatMap(listContinuations));
  const hasSamePrefix = (first, second) => first.prefix.join() === second.prefix.join();
  const isAbsentFrom = (parts) => (part) =>
    !parts.some((other) => hasSamePrefix(part, other) && hasEquivalent(part.term, [other.term]));
  const pairs = listPairs(saidParts.filter(isAbsentFrom(stepParts)), stepParts.filter(isAbsentFrom(saidParts))).filter(
    ([spoken, expected]) => hasSamePrefix(spoken, expected) && !shareOpposite(spoken.term, expected.term),
  );
  const isSubstitute = ({terms}, otherScopes) =>
    terms.length <= MAX_SUBSTITUTE_TERM_COUNT && terms.some((term) => !hasEquivalent(term, listTerms(otherScopes)));
  const opposites = pairs.find(([spoken, expected]) => areOpposites(spoken.term, expected.term));
  const pair = pairs.find(([spoken, expected]) => isSubstitute(spoken, instructions) && isSubstitute(expected, scopes));
  return opposites ? createConflict('object', ...opposites) : pair && createConflict('wording', ...pair);
}

function findViolation(scopes, {prohibitions}) {
  const isViolated = (spoken, {clauses: [clause], tokens}) => {
    const terms = extractTerms(tokens.slice(Math.max(0, tokens.indexOf(clause?.action.token))));
    return terms.length > 1 && terms.every((term) => spoken.terms.includes(term));
  };
  const pair = listPairs(scopes, prohibitions).find(([spoken, prohibition]) => isViolated(spoken, prohibition));
  return pair && createConflict('prohibition', ...pair);
}

function findLimitedExtent(scopes, {title, instructions}) {
  const hasLimit = ({tokens}) => EXTENT_PATTERN.test(joinWords(tokens));
  const spoken = !instructions.some(hasLimit) && scopes.find(hasLimit);
  return spoken && createConflict('extent', spoken, {tokens: listTokens(title)});
}

const FINDERS = [
  findActionConflict,
  findQualifierConflict,
  findQuantityConflict,
  findViolation,
  findLimitedExtent,
  findComplementConflict,
  findSubstitution,
  findOtherAction,
];

/**
 * @param {import('./statements.js').Scope[]} scopes What the trainee affirms about the step.
 * @param {import('./stepProfiles.js').StepProfile} profile
 * @returns {?Conflict}
 */
export function findConflict(scopes, profile) {
  const conflicts = FINDERS.map((find) => find(scopes, profile)).filter(Boolean);
  const spokenTerms = listTerms(scopes.filter(({link}) => link === 'main'));
  const isParaphrase = spokenTerms.filter((term) => !hasEquivalent(term, profile.terms)).length > MAX_NEW_TERM_COUNT;
  return conflicts.find(({kind}) => kind !== 'wording') ?? conflicts.find(() => !isParaphrase) ?? null;
}
