import {
  AGENT_PRONOUNS,
  DETERMINERS,
  FINITE_AUXILIARIES,
  LIGHT_VERBS,
  PARTICLES,
  PREPOSITIONS,
  WORK_OBJECTS,
  isListed,
} from '../lexicon.js';
import {joinWords} from '../transcript/words.js';
import {findVerb} from './verbs.js';
import {findNounPhraseEnd, isAdverb, isContentWord, isObjectStart} from './wordClasses.js';

/**
 * @typedef {object} Action
 * @property {string} verb The base form.
 * @property {number} index The verb's index among the words of its sentence.
 * @property {'imperative'|'announced'|'past'|'purpose'|'passive'} form "Cut it", "I'm going to cut it", "I cut it",
 *   "to cut it", "it is cut".
 */

const CONTEXT_WORD_COUNT = 12;
const MIN_UNLISTED_CONFIDENCE = 0.9;

// Each pattern is matched against the words before a verb, without adverbs.
const CLAUSE_START =
  /(^|\b(so|okay|ok|alright|but|then|now|next|first|finally|lastly|after that|(step|number) (\d+|one|two|three|four|five|six|seven|eight|nine|ten)|last (thing|step)|of all|^(thing|step|up)|in the end))$/;
const COORDINATION = /(,|\band)$/;
const INTENTION =
  '(going|want|need|have|got|must|like|time|is|be|forget|remember|sure|important|ready|prepared|proceed|try) to';
const ANNOUNCEMENT = new RegExp(
  `\\b((i|we|you)( (will|can|should|must|would|do))?|(he|she|operator|technician) (will|should|must)|${INTENTION}|let (us|me)|(do|step|one|thing) is|go( ahead( and)?)?|going|in order to|help (him|her|them))$`,
);
const PROGRESSIVE =
  /\b((i am|we are|you are|we|s?he is|will be|going to be)|(start|begin|finish|starts|begins|continue)( off| out| up)?( by)?|(step|job|thing) is|(matter|case) of)$/;
const THIRD_PERSON = /\b(he|she|operator|technician|worker|nurse|mechanic|user|trainee)$/;
const PASSIVE = /\b(is|are|gets?|was|were|(should|must|can|will|shall|to) be|is being|are being)$/;
const SUBORDINATE_CLAUSE =
  /\b(if|when|whenever|once|after|before|until|till|while|as|because|cause|unless|or|otherwise|how|where|why|since|so that|time|not|see|thank) (i|we|you|he|she)( (will|can|could|would|do|am|is|are|have|(going|want|need|have|ready) to))*$/;
const NEGATION = /\b(not|never|no)( ever| (going|want|need|have|try) to)?$/;
const INANIMATE_SUBJECT = /\b((it|that|this|they|which) (is going|are going|needs|has|is ready) to|they go)$/;
const DESCRIPTION = /\b((?!(i|we|you) )\w+ (can|could|will|would|might|may)|not(?! forget)|never|or you)\b[^,]*$/;
const NON_VERB_POSITION =
  /\b(nobody|as|to|it|they|that|which|who|can|could|will|would|might|may|should|not|never|or|i|we|you|is|are|be|of|helps?|lets?|makes?|people)$/;
const NON_ACTION_PAIR =
  /^(let (us|me)|try(ing)? (to|not|and)|time to|step (?!(on|up|down|back|off|in|onto|into|over|away)$)\w+)$/;
const SUBJECT_VERBS = new Set(['go', 'goes', 'come', 'comes', 'gets', 'needs', 'stays']);

function getContext(words, index) {
  return words
    .slice(Math.max(0, index - CONTEXT_WORD_COUNT), index)
    .map(({text, punctuation}) => `${isAdverb(text) ? '' : text} ${punctuation && ','}`)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tells whether the word at `index` begins a noun phrase: "oil filters are cheap", "top cover we lift". */
function beginsNounPhrase(words, index) {
  if (isObjectStart(words, index + 1)) {
    return false;
  }
  const endIndex = findNounPhraseEnd(words, index);
  const following = words[endIndex]?.text;
  const isFronted =
    AGENT_PRONOUNS.has(following) && endIndex > index + 1 && Boolean(findVerb(words[endIndex + 1]?.text ?? ''));
  return (
    FINITE_AUXILIARIES.has(following) || SUBJECT_VERBS.has(following) || isFronted || words[index + 1]?.text === 'of'
  );
}

function getBaseVerbForm({words, index, context, verb}) {
  const following = words[index].punctuation ? undefined : words[index + 1]?.text;
  const hasObject = Boolean(following) && isObjectStart(words, index + 1);
  const previous = words[index - 1]?.text ?? '';
  if (!verb.isListed && !hasObject) {
    return null;
  }
  if (ANNOUNCEMENT.test(context)) {
    return INANIMATE_SUBJECT.test(context) ? null : 'announced';
  }
  if (CLAUSE_START.test(context) || (CLAUSE_START.test(previous) && !DETERMINERS.has(words[index - 2]?.text))) {
    return following && !beginsNounPhrase(words, index) ? 'imperative' : null;
  }
  if (COORDINATION.test(context)) {
    const isVerbPhrase =
      hasObject || PARTICLES.has(following) || PREPOSITIONS.has(following) || !DETERMINERS.has(words[index - 3]?.text);
    return following && isVerbPhrase && !beginsNounPhrase(words, index) && !DESCRIPTION.test(context)
      ? 'imperative'
      : null;
  }
  const hasBareObject = previous === 'to' && isListed(WORK_OBJECTS, following ?? '');
  if (!verb.isListed || !(hasObject || hasBareObject) || DETERMINERS.has(previous)) {
    return null;
  }
  if (previous === 'to') {
    return /\bhow to$/.test(context) ? null : 'purpose';
  }
  // In unpunctuated speech a clause can start anywhere: "with the cutters cut the ends".
  const isNoun = PARTICLES.has(following) || FINITE_AUXILIARIES.has(words[findNounPhraseEnd(words, index + 1)]?.text);
  return NON_VERB_POSITION.test(context) || isNoun ? null : 'imperative';
}

function getGerundForm({words, index, context}) {
  const hasObject = isObjectStart(words, index + 1);
  const continuesProgressive =
    hasObject && /\band$/.test(context) && /\b(am|are) (\w+ )?\w+ing\b/.test(joinWords(words.slice(0, index)));
  const hasFiniteVerb = words
    .slice(index)
    .some(({text}) => FINITE_AUXILIARIES.has(text) || /^(helps|makes|keeps|stops)$/.test(text));
  const isBare =
    hasObject && CLAUSE_START.test(context.replace(/ ,$|^and$/, '')) && words[index].text !== 'using' && !hasFiniteVerb;
  return PROGRESSIVE.test(context) || continuesProgressive || isBare ? 'announced' : null;
}

function getPastForm({words, index, context, verb}) {
  const isReported = /\b(i|we)$|\b(i|we) \w+ed .* and$/.test(context) && !/^(get|use|start)$/.test(verb.base);
  const hasObject =
    isObjectStart(words, index + 1) || (verb.isListed && isContentWord(words[index + 1]?.text ?? 'the'));
  return isReported && hasObject ? 'past' : null;
}

function getPresentForm({words, index, context}) {
  return THIRD_PERSON.test(context) && isObjectStart(words, index + 1) ? 'announced' : null;
}

/** "The cap is removed" states an action; "when the cap is removed" and "it is closed" describe a state. */
function isPassive({words, index, context, verb}) {
  const isParticiple =
    verb.form === 'past' || /^(re)?(put|set|cut|shut|spread|run|split|fit|read)$/.test(words[index].text);
  const isSubordinate =
    /\b(if|when|once|after|before|until|till|while|as|because|sure|that|which)( (the|a|an|your))?( \w+){0,3} \w+( be)?$/.test(
      context,
    );
  const isState =
    /\b(it|they|that|this|one|you|we|i|he|she) (is|are|was|were|(will|can) (get|be))$/.test(context) &&
    !/^(then|first|next)$/.test(words[index - 1].text);
  return isParticiple && PASSIVE.test(context) && !isSubordinate && !isState && !/\b(not|never)\b/.test(context);
}

const FORM_READERS = {base: getBaseVerbForm, gerund: getGerundForm, past: getPastForm, present: getPresentForm};

/** @returns {Action|null} The action whose verb is the word at `index`. */
export function findActionAt(words, index) {
  const verb = findVerb(words[index].text);
  const isGuess = verb && !verb.isListed && words[index].confidence < MIN_UNLISTED_CONFIDENCE;
  if (!verb || isGuess || NON_ACTION_PAIR.test(joinWords(words.slice(index, index + 2)))) {
    return null;
  }
  const context = getContext(words, index);
  if (SUBORDINATE_CLAUSE.test(context) || NEGATION.test(context)) {
    return null;
  }
  const candidate = {words, index, context, verb};
  const form = isPassive(candidate) ? 'passive' : FORM_READERS[verb.form](candidate);
  return form && {verb: verb.base, index, form};
}

/** Tells whether `action` only leads to the next one: "start by cutting", "make sure you cut". */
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
 * Finds the verbs of a sentence that state something to do. Verbs that are negated, are in a subordinate clause or
 * have an inanimate subject ("it can crack") do not count.
 * @returns {Action[]}
 */
export function findActions(words) {
  const actions = words.map((_, index) => findActionAt(words, index)).filter(Boolean);
  return actions.filter((action, index) => !isLeadIn(action, actions[index + 1], words));
}
