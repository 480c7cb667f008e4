// Finds the verbs of a sentence. Most workshop verbs are also nouns ("drain", "clamp"), and the tagger misses them in
// imperatives, so the words around a verb decide together with its tag.
import {isUnitWord} from './quantities.js';
import {findActionVerb} from './verbs.js';
import {createWordSet} from './wordLists.js';

export const SUBJECT_PRONOUNS = createWordSet('i you we he she they people folks');
export const PARTICLES = createWordSet('up down out off on in over back away together apart aside around through');
const OBJECT_PRONOUNS = createWordSet('it them that him her everything anything yourself');
const GERUND_MARKERS = createWordSet(
  'by before after without when while of avoid start begin keep try finish stop skip against need',
);
const OPEN_TAGS = createWordSet('VERB NOUN ADJ');

export const isAuxiliary = ({tag, lemma}) => tag === 'AUX' || lemma === 'do' || lemma === 'have';
export const isAdverbial = ({tag, word}) => ['ADV', 'NEG', 'INTJ'].includes(tag) || word === 'well';
export const isPlural = ({tag, word}) => tag === 'NOUN' && /[^su]s$/.test(word);
const startsObject = (token) => token?.tag === 'DET' || OBJECT_PRONOUNS.has(token?.word);

/** Returns the nearest token before `index` that is not an adverb, or null at the start of a phrase. */
function findGovernor(tokens, index) {
  for (let other = index - 1; other >= 0 && !tokens[other].punctuation; other -= 1) {
    if (tokens[other].word === 'then' && !/AUX|PRON/.test(tokens[other - 1]?.tag)) {
      return {...tokens[other], tag: 'CCONJ'};
    }
    if (!isAdverbial(tokens[other]) || tokens[other].isPredicate) {
      return tokens[other];
    }
  }
  return null;
}

function isBasePredicate(token, {governor, next, afterNext, isFirst}) {
  const hasComplement =
    startsObject(next) || PARTICLES.has(next?.word) || (token.word === 'check' && next?.word === 'you');
  const isSubject = next?.tag === 'AUX' || (next?.tag === 'VERB' && next.form === 'present') || next?.word === 'of';
  if (governor && (SUBJECT_PRONOUNS.has(governor.word) || governor.word === 'us' || governor.tag === 'AUX')) {
    return !/^(be|have)$/.test(governor.lemma) || hasComplement || (token.tag === 'VERB' && next?.tag !== 'NOUN');
  }
  if (!governor && isFirst) {
    const isFrontedObject = next?.tag === 'NOUN' && !next.punctuation && /^(i|we|you)$/.test(afterNext?.word);
    return !isSubject && !isFrontedObject && (token.tag !== 'ADJ' || next?.tag !== 'NOUN');
  }
  if (!governor || ['CCONJ', 'TO'].includes(governor.tag) || governor.lemma === 'do') {
    const isAfterVerb = governor?.tag === 'TO' && /^(go|want|need|have|get|try)$/.test(governor.governorLemma);
    const hasEvidence = token.tag === 'VERB' || hasComplement || ['NUM', 'ADV'].includes(next?.tag);
    return isAfterVerb || (hasEvidence && !isSubject);
  }
  if (['DET', 'ADP'].includes(governor.tag) && !PARTICLES.has(governor.word)) {
    return /^(like|all|this|that)$/.test(governor.word) && /^(the|your|it|them)$/.test(next?.word);
  }
  const isAfterPlural = governor.tag === 'PRON' || isPlural(governor);
  const hasObject =
    startsObject(next) &&
    !/^(all|that|each|every|no|both)$/.test(next.word) &&
    (isAfterPlural || !/^an?$/.test(next.word));
  return (
    (hasObject && (token.tag === 'VERB' || !governor.isPredicate || /^(start|begin)$/.test(governor.lemma))) ||
    (token.tag === 'VERB' && isAfterPlural)
  );
}

function isInflectedPredicate(token, {governor, next}) {
  const isAfterSubject = governor?.tag === 'PRON';
  const isAfterAuxiliary = Boolean(governor) && (isAuxiliary(governor) || governor.lemma === 'get');
  const isAfterBreak = !governor || governor.tag === 'CCONJ';
  if (token.form === 'gerund') {
    const isMarked = GERUND_MARKERS.has(governor?.lemma) && (governor.word !== 'of' || startsObject(next));
    return isAfterAuxiliary || isMarked || startsObject(next) || (isAfterBreak && PARTICLES.has(next?.word));
  }
  if (token.form === 'past') {
    const isAdjective = next?.tag === 'NOUN' && !SUBJECT_PRONOUNS.has(governor?.word);
    return !isAdjective && (isAfterSubject || isAfterAuxiliary || (startsObject(next) && governor?.tag !== 'DET'));
  }
  const isAfterNoun = governor?.tag === 'NOUN' && next?.tag !== 'AUX' && !isUnitWord(token.word);
  return isAfterSubject || (token.tag === 'VERB' && (isAfterNoun || governor?.word === 'this' || isAfterBreak));
}

function isPredicate(token, context) {
  if (isAuxiliary(token) || /^(gets|goes|comes|needs)$/.test(token.word)) {
    return true;
  }
  if (token.word === 'step' && context.next?.tag === 'NUM') {
    return false;
  }
  if (!token.form) {
    // An unknown word between the start of a clause and an object can only be a verb: "then slacken the clamp".
    const {governor, next} = context;
    const isClauseStart = !governor || ['CCONJ', 'TO'].includes(governor.tag) || SUBJECT_PRONOUNS.has(governor.word);
    return (
      OPEN_TAGS.has(token.tag) &&
      isClauseStart &&
      /^(the|your|these|those)$/.test(next?.word) &&
      !/(s|ing)$/.test(token.word)
    );
  }
  if (
    !OPEN_TAGS.has(token.tag) &&
    !(findActionVerb(token.word) && startsObject(context.next) && !context.isAfterNoun)
  ) {
    return false;
  }
  return token.form === 'base' ? isBasePredicate(token, context) : isInflectedPredicate(token, context);
}

/** Returns the tokens with `isPredicate`, and with tags that agree with it. */
export function markPredicates(tokens) {
  const marked = [];
  for (const [index, token] of tokens.entries()) {
    const governor = findGovernor(marked, index);
    const context = {
      governor,
      next: token.punctuation ? undefined : tokens[index + 1],
      afterNext: tokens[index + 2],
      isFirst: marked.every((other) => isAdverbial(other) || other.tag === 'CCONJ' || other.word === 'all'),
      isAfterNoun: Boolean(governor) && !['CCONJ', 'TO'].includes(governor.tag) && !SUBJECT_PRONOUNS.has(governor.word),
    };
    if (isPredicate(token, context)) {
      marked.push({...token, isPredicate: true, tag: token.tag === 'AUX' ? 'AUX' : 'VERB', form: token.form ?? 'base'});
    } else {
      const nominalTag = token.form === 'past' ? 'ADJ' : 'NOUN';
      const tag = token.tag === 'VERB' ? nominalTag : token.tag;
      marked.push({...token, isPredicate: false, tag, governorLemma: governor?.lemma});
    }
  }
  return marked;
}
