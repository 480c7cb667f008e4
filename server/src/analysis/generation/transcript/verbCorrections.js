import {findActionVerb} from '../../language/verbs.js';
import {findActionAt, findActions} from '../language/actions.js';
import {findNounPhraseEnd, isAdverb, isContentWord, isObjectStart} from '../language/wordClasses.js';
import {AGENT_PRONOUNS, COMMON_VERBS, FINITE_AUXILIARIES, MODIFIERS, NOUNS, isListed} from '../lexicon.js';
import {createVocabulary} from './phonetics.js';
import {findReplacement, isConfident, replaceWords} from './replacements.js';

// Limits on the phonetic distance: for one word that is no verb, and for two words.
const MAX_DISTANCE = 0.22;
const MAX_PAIR_DISTANCE = 0.12;

const TRANSITIVE_VERB = /^(put|place|remove|insert|install|attach|replace|loosen|tighten|unscrew)$/;
const LEAD_IN =
  /^(and|so|okay|alright|now|next|then|first|finally|lastly|i|we|you|will|am|are|going|want|need|to|let|us|can|go|ahead|after|that|forget)$/;
const SENTENCE_OPENER =
  /^(the|a|an|your|my|our|each|every|it|this|they|there|if|when|once|with|is|do|have|on|in|at|from)$/;

const listGerunds = (verb) =>
  [`${verb}ing`, `${verb.slice(0, -1)}ing`, `${verb}${verb.at(-1)}ing`].filter(
    (text) => findActionVerb(text)?.base === verb,
  );
// The recognizer often runs a verb into the short word after it.
const VERB_VOCABULARY = createVocabulary([...COMMON_VERBS].flatMap((verb) => [verb, `${verb} the`, `${verb} it`]));
const GERUND_VOCABULARY = createVocabulary([...COMMON_VERBS].flatMap(listGerunds));

/** Returns the right reading of the two words at `index`, if they are a known mishearing that cannot stand there. */
function findGrammaticalPair(words, index) {
  const [previous, first, second] = [index - 1, index, index + 1].map((wordIndex) => words[wordIndex]?.text ?? '');
  const followsSubject =
    /^(i|we|you|am|are|to)$/.test(previous) && words.slice(0, index).every(({text}) => LEAD_IN.test(text));
  if (followsSubject && first === 'on' && second === 'a') {
    return 'want to';
  }
  if (
    first === 'and' &&
    findActionVerb(`un${second}`) &&
    (followsSubject || (index === 0 && second === 'do' && isObjectStart(words, 2)))
  ) {
    return `un${second}`;
  }
  const followsHow = previous === 'how' && words[index - 2]?.text === 'is';
  if (followsHow && /^(can|two|too)$/.test(first) && findActionVerb(second)?.form === 'base') {
    return `to ${second}`;
  }
  const lacksVerb =
    first === 'as' &&
    isContentWord(previous) &&
    findActions(words).length === 0 &&
    !words.some(({text}) => FINITE_AUXILIARIES.has(text));
  return lacksVerb && (second === 'then' || findActionVerb(second)?.form === 'past') ? `is ${second}` : null;
}

/** "You on a" → "you want to", "I am and plugging" → "I am unplugging", "the cap as removed" → "the cap is removed". */
function correctGrammar(words) {
  const index = words.findIndex((_, wordIndex) => findGrammaticalPair(words, wordIndex));
  return index < 0 ? words : replaceWords(words, index, {text: findGrammaticalPair(words, index), wordCount: 2});
}

/** Replaces the one or two words at `index` with a common verb, if an action with an object results. */
function replaceWithVerb(words, index) {
  const vocabulary = /^(am|are)$/.test(words[index - 1]?.text) ? GERUND_VOCABULARY : VERB_VOCABULARY;
  const corrections = [MAX_DISTANCE, MAX_PAIR_DISTANCE]
    .map((maxDistance, extraWordCount) => ({maxDistance, heard: words.slice(index, index + 1 + extraWordCount)}))
    .filter(({heard}) => !isConfident(heard) || (heard.length === 1 && isObjectStart(words, index + 1)))
    .map(({heard, maxDistance}) => findReplacement(heard, vocabulary, maxDistance))
    .filter(Boolean)
    .toSorted((first, second) => second.margin - first.margin)
    .map((replacement) => replaceWords(words, index, replacement));
  return (
    corrections.find((corrected) => isObjectStart(corrected, index + 1) && findActionAt(corrected, index)) ?? words
  );
}

/** Corrects the first word after a lead-in such as "now we", where the verb belongs: "titan the nut". */
function correctOpeningVerb(words) {
  const index = words.findIndex(({text}) => !LEAD_IN.test(text) && !isAdverb(text));
  if (index < 0 || SENTENCE_OPENER.test(words[index].text) || MODIFIERS.has(words[index].text)) {
    return words;
  }
  const actions = findActions(words).filter(({verb}) => findActionVerb(verb));
  if (actions.some((action) => action.index <= index + 1)) {
    return words;
  }
  // "But the cap is stuck" and "for this you need" are complete, whereas "but the cap on" lacks its verb.
  const hasLaterVerb =
    actions.length > 0 ||
    words.slice(index + 1).some(({text}) => FINITE_AUXILIARIES.has(text) || AGENT_PRONOUNS.has(text));
  const isComplete = isContentWord(words[index].text)
    ? findActionVerb(words[index].text)?.form === 'gerund'
    : hasLaterVerb;
  return isComplete ? words : replaceWithVerb(words, index);
}

/** "Place for sign" → "place the sign": a transitive verb needs an object, which "for" cannot start. */
function correctArticle(words) {
  const index = words.findIndex(
    (word, wordIndex) =>
      word.text === 'for' &&
      !isConfident([word]) &&
      TRANSITIVE_VERB.test(words[wordIndex - 1]?.text) &&
      findActionAt(words, wordIndex - 1) &&
      isListed(NOUNS, words[findNounPhraseEnd(words, wordIndex + 1) - 1].text),
  );
  return index < 0 ? words : replaceWords(words, index, {text: 'the', wordCount: 1});
}

export function correctVerbs(words) {
  return correctArticle(correctOpeningVerb(correctGrammar(words)));
}
