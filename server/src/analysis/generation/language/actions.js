import {findActionVerb} from '../../text/verbs.js';
import {DETERMINERS, FINITE_AUXILIARIES, LIGHT_VERBS, NON_ACTION_VERBS, PARTICLES, PREPOSITIONS} from '../lexicon.js';
import {findNounPhraseEnd, isAdverb, isContentWord, isObjectStart, isPossibleVerb} from './wordClasses.js';

/**
 * @typedef {object} Action
 * @property {string} verb The base form.
 * @property {number} index The verb's index among the words of its sentence.
 * @property {'imperative'|'announced'|'past'|'purpose'} form "Cut it", "I'm going to cut it", "I cut it", "to cut it".
 */

const CONTEXT_WORD_COUNT = 12;

// Each pattern is matched against the words before a verb, without adverbs.
const CLAUSE_START = /(^|\b(so|okay|ok|alright|but|then|now|next|first|finally|lastly))$/;
const COORDINATION = /(,|\band)$/;
const INTENTION =
  '(going|want|need|have|got|like|time|is|be|forget|remember|sure|important|ready|prepared|proceed|try) to';
const ANNOUNCEMENT = new RegExp(
  `\\b((i|we|you)( (will|can|should|must|would|do))?|${INTENTION}|let (us|me)|(do|step) is|go( ahead( and)?)?|going)$`,
);
const PROGRESSIVE =
  /\b((i am|we are|you are|will be|going to be)|(start|begin|finish|starts|begins|continue)( off| out| up)?( by)?|step is)$/;
const SUBORDINATE_CLAUSE =
  /\b(if|when|whenever|once|after|before|until|till|while|as|because|unless|or|otherwise|how|where|why|since|so that|time|not) (i|we|you)( (will|can|could|would|do|am|are|have|(going|want|need|have|ready) to))*$/;
const NEGATION = /\b(not|never|no)( ever| (going|want|need|have|try) to)?$/;
const THING_AS_SUBJECT = /\b(it|that|this|they|which) (is going|are going|needs|has|is ready) to$/;
const DESCRIPTION = /\b((?!(i|we|you) )\w+ (can|could|will|would|might|may)|not(?! forget)|never|or you)\b[^,]*$/;
const NON_VERB_POSITION =
  /\b(to|it|they|that|which|who|can|could|will|would|might|may|should|not|never|or|i|we|you|is|are|be|of|helps?|lets?|makes?)$/;
const SUBJECT_VERBS = new Set(['go', 'goes', 'come', 'comes', 'gets', 'needs', 'stays']);

function getContext(words, index) {
  return words
    .slice(Math.max(0, index - CONTEXT_WORD_COUNT), index)
    .map(({text, punctuation}) => `${isAdverb(text) ? '' : text} ${punctuation && ','}`)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tells whether the word at `index` begins the subject of its clause, as "oil" does in "oil filters are cheap". */
function isSubject(words, index) {
  if (isObjectStart(words, index + 1)) {
    return false;
  }
  const following = words[findNounPhraseEnd(words, index)]?.text;
  return FINITE_AUXILIARIES.has(following) || SUBJECT_VERBS.has(following) || words[index + 1]?.text === 'of';
}

function getBaseVerbForm(words, index, context) {
  const isKnown = Boolean(findActionVerb(words[index].text));
  const hasObject = !words[index].punctuation && isObjectStart(words, index + 1);
  const following = words[index].punctuation ? undefined : words[index + 1]?.text;
  const previous = words[index - 1]?.text ?? '';
  if (!isKnown && !hasObject) {
    return null;
  }
  if (ANNOUNCEMENT.test(context)) {
    return THING_AS_SUBJECT.test(context) ? null : 'announced';
  }
  if (CLAUSE_START.test(context) || (CLAUSE_START.test(previous) && !DETERMINERS.has(words[index - 2]?.text))) {
    return following && !isSubject(words, index) ? 'imperative' : null;
  }
  if (COORDINATION.test(context)) {
    const isVerbPhrase =
      hasObject || PARTICLES.has(following) || PREPOSITIONS.has(following) || !DETERMINERS.has(words[index - 3]?.text);
    return following && isVerbPhrase && !isSubject(words, index) && !DESCRIPTION.test(context) ? 'imperative' : null;
  }
  if (!isKnown || !hasObject || DETERMINERS.has(previous)) {
    return null;
  }
  if (previous === 'to') {
    return /\bhow to$/.test(context) ? null : 'purpose';
  }
  // Unpunctuated speech: "with the cutters cut the ends". After "the" and one word, "the drain plug the" is a noun.
  return NON_VERB_POSITION.test(context) || PARTICLES.has(following) ? null : 'imperative';
}

function getGerundForm(words, index, context) {
  if (PROGRESSIVE.test(context)) {
    return 'announced';
  }
  const continuesProgressive = /\b(i am|we are) \w+ing .* and$/.test(context);
  const isBare = /^((so|okay|ok|alright|and)( ,)? ?)*,?$/.test(context) && words[index].text !== 'using';
  const hasFiniteVerb = words
    .slice(index)
    .some(({text}) => FINITE_AUXILIARIES.has(text) || /^(helps|makes|keeps|stops)$/.test(text));
  return continuesProgressive || (isBare && isObjectStart(words, index + 1) && !hasFiniteVerb) ? 'announced' : null;
}

function findActionAt(words, index) {
  const {text} = words[index];
  const verb = findActionVerb(text) ?? (isPossibleVerb(text) ? {base: text, form: 'base'} : null);
  if (!verb || NON_ACTION_VERBS.has(verb.base) || (verb.base === 'let' && /^(us|me)$/.test(words[index + 1]?.text))) {
    return null;
  }
  const context = getContext(words, index);
  if (SUBORDINATE_CLAUSE.test(context) || NEGATION.test(context)) {
    return null;
  }
  const form = {
    base: () => getBaseVerbForm(words, index, context),
    gerund: () => getGerundForm(words, index, context),
    past: () => (/\b(i|we)$/.test(context) && text !== 'got' && isObjectStart(words, index + 1) ? 'past' : null),
    present: () => null,
  }[verb.form]();
  return form && {verb: verb.base, index, form};
}

/** Tells whether `action` only leads to the next one: "start by cutting", "make sure you cut", "start cutting". */
function isLeadIn(action, nextAction, words) {
  const gapWords = words.slice(action.index + 1, nextAction?.index);
  return (
    Boolean(nextAction) &&
    LIGHT_VERBS.has(action.verb) &&
    gapWords.length <= 3 &&
    !gapWords.some(({text}) => isContentWord(text) || text === 'and')
  );
}

/**
 * Finds the verbs of a sentence that state something to do. Verbs that are negated, in a subordinate clause or
 * done by a thing ("it can crack") do not count.
 * @returns {Action[]}
 */
export function findActions(words) {
  const actions = words.map((_, index) => findActionAt(words, index)).filter(Boolean);
  return actions.filter((action, index) => !isLeadIn(action, actions[index + 1], words));
}
