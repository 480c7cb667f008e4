import {splitWords} from '../../text/tokens.js';
import {findActionVerb} from '../../text/verbs.js';
import {findActionAt, findActions} from '../language/actions.js';
import {isAdverb, isContentWord, isObjectStart} from '../language/wordClasses.js';
import {AGENT_PRONOUNS, COMMON_VERBS, FINITE_AUXILIARIES, MODIFIERS, NOUNS, isListed} from '../lexicon.js';
import {isNumberWord} from './numbers.js';
import {createVocabulary, findSoundAlike} from './phonetics.js';
import {joinWords} from './words.js';

// Limits on the phonetic distance per phoneme, for a word of confidence 1; they grow as the confidence falls.
const MAX_NOUN_DISTANCE = 0.1;
const MAX_COMPOUND_DISTANCE = 0.14;
const MAX_VERB_DISTANCE = 0.2;
const DISTANCE_PER_DOUBT = 0.2;
const TOPIC_BONUS = 0.12;
const MIN_SURE_CONFIDENCE = 0.99;
// Low enough that a step whose title holds a corrected word needs review.
const CORRECTED_CONFIDENCE = 0.65;

const ARTICLES = /^(the|a|an|your|my|our|each|every)$/;
const IMPOSSIBLE_NOUN = /^(not|know|no|and|do|to|what|who|but|said)$/;
const LEAD_IN =
  /^(and|so|okay|alright|now|next|then|first|finally|i|we|you|will|am|are|going|want|need|to|let|us|can|go|ahead|after|that)$/;

const getPlural = (noun) => (/(s|x|ch|sh)$/.test(noun) ? `${noun}es` : `${noun}s`);
const addPlurals = (nouns) => nouns.flatMap((noun) => [noun, getPlural(noun)]);

const NOUN_VOCABULARY = createVocabulary(addPlurals([...NOUNS].filter((noun) => !noun.includes(' '))));
const COMPOUND_VOCABULARY = createVocabulary(addPlurals([...NOUNS].filter((noun) => noun.includes(' '))));
const VERB_VOCABULARY = createVocabulary(COMMON_VERBS.flatMap((verb) => [verb, `${verb} the`, `${verb} it`]));
const GERUND_VOCABULARY = createVocabulary(
  COMMON_VERBS.flatMap((verb) =>
    [`${verb}ing`, `${verb.slice(0, -1)}ing`, `${verb}${verb.at(-1)}ing`].filter(
      (text) => findActionVerb(text)?.base === verb,
    ),
  ),
);

const getConfidence = (words) => Math.min(...words.map((word) => word.confidence));

function replaceWords(words, index, wordCount, text) {
  const replaced = words.slice(index, index + wordCount);
  const confidence = Math.min(CORRECTED_CONFIDENCE, getConfidence(replaced));
  const replacements = text
    .split(' ')
    .map((part) => ({...replaced[0], text: part, written: part, endSec: replaced.at(-1).endSec, confidence}));
  return words.toSpliced(index, wordCount, ...replacements);
}

function findReplacement(words, vocabulary, maxDistance) {
  const match = findSoundAlike(joinWords(words), vocabulary);
  const margin = match && maxDistance + DISTANCE_PER_DOUBT * (1 - getConfidence(words)) - match.distance;
  return margin > 0 ? {text: match.text, wordCount: words.length, margin} : null;
}

function isFamiliar(text, topic) {
  return isListed(NOUNS, text) || topic.texts.has(text) || MODIFIERS.has(text) || isNumberWord(text);
}

/** "pipe ranch" → "pipe wrench", "multi meter" → "multimeter". One word must be right, or no tool would be certain. */
function findCompound(pair, followsArticle, topic) {
  const [first, second] = pair.map((word) => word.text);
  const joinedNoun = [first + second, first.replace(/e$/, '') + second].find((text) => isListed(NOUNS, text));
  if (
    joinedNoun &&
    isContentWord(first) &&
    (isContentWord(second) || (second === 'or' && getConfidence(pair) < MIN_SURE_CONFIDENCE))
  ) {
    return {text: joinedNoun, wordCount: 2};
  }
  const isNounPair = isContentWord(second) && (isContentWord(first) || IMPOSSIBLE_NOUN.test(first));
  if (!isNounPair || isListed(NOUNS, joinWords(pair))) {
    return null;
  }

  const vocabulary = COMPOUND_VOCABULARY.filter(
    ({text}) =>
      (text.startsWith(`${first} `) && !MODIFIERS.has(first)) || (followsArticle && text.endsWith(` ${second}`)),
  );
  const areFamiliar = isFamiliar(first, topic) && isFamiliar(second, topic);
  const isSure = getConfidence(pair) >= MIN_SURE_CONFIDENCE;
  return areFamiliar && isSure
    ? null
    : findReplacement(pair, vocabulary, areFamiliar || isSure ? MAX_NOUN_DISTANCE / 2 : MAX_COMPOUND_DISTANCE);
}

/** Finds a listed noun for the word at `index`, if it is among the two words after an article. */
function findNounReplacement(words, index, topic) {
  const {text, confidence} = words[index];
  const followsArticle = ARTICLES.test(words[index - 1].text);
  const pair = words.slice(index, index + 2);
  const compound = pair.length === 2 && findCompound(pair, followsArticle, topic);
  if (
    compound ||
    !(followsArticle || (isContentWord(words[index - 1].text) && ARTICLES.test(words[index - 2]?.text)))
  ) {
    return compound;
  }
  if (followsArticle && IMPOSSIBLE_NOUN.test(text)) {
    return findReplacement([words[index]], topic.vocabulary, MAX_VERB_DISTANCE);
  }
  const isDoubtful =
    confidence < MIN_SURE_CONFIDENCE &&
    isContentWord(text) &&
    !isFamiliar(text, topic) &&
    (followsArticle || !findActionVerb(text));
  return isDoubtful ? findReplacement([words[index]], topic.vocabulary, MAX_NOUN_DISTANCE) : null;
}

function correctNouns(sentenceWords, topic) {
  let words = sentenceWords;
  for (let index = 1; index < words.length; index += 1) {
    const replacement = findNounReplacement(words, index, topic);
    words = replacement ? replaceWords(words, index, replacement.wordCount, replacement.text) : words;
  }
  return words;
}

/** Finds a verb for the first word after a lead-in such as "now we", where that word is no action: "titan the nut". */
function correctVerb(words, index) {
  const vocabulary = /^(am|are)$/.test(words[index - 1]?.text) ? GERUND_VOCABULARY : VERB_VOCABULARY;
  const corrections = [1, 2]
    .filter((wordCount) => index + wordCount < words.length)
    .map((wordCount) => words.slice(index, index + wordCount))
    .filter(
      (heard) => getConfidence(heard) < MIN_SURE_CONFIDENCE || (heard.length === 1 && isObjectStart(words, index + 1)),
    )
    .map((heard) => findReplacement(heard, vocabulary, MAX_VERB_DISTANCE - (heard.length - 1) * 0.08))
    .filter(Boolean)
    .toSorted((first, second) => second.margin - first.margin)
    .map(({text, wordCount}) => replaceWords(words, index, wordCount, text));
  return (
    corrections.find((corrected) => isObjectStart(corrected, index + 1) && findActionAt(corrected, index)) ?? words
  );
}

/** The recognizer writes "wanna" as "on a", which cannot follow a subject. */
function correctWanna(words) {
  const index = words.findIndex((_, wordIndex) =>
    /^(i|we|you) on a$/.test(joinWords(words.slice(wordIndex, wordIndex + 3))),
  );
  return index === 0 || LEAD_IN.test(words[index - 1]?.text) ? replaceWords(words, index + 1, 2, 'want to') : words;
}

function correctOpeningVerb(words) {
  const index = words.findIndex(({text}) => !LEAD_IN.test(text) && !isAdverb(text));
  const isFine =
    index < 0 ||
    ARTICLES.test(words[index].text) ||
    /^(it|this|they|there|if|when|once|with|is|do|have|on|in|at|from)$/.test(words[index].text);
  if (isFine || findActionVerb(words[index].text)?.form === 'gerund') {
    return words;
  }
  const actions = findActions(words).filter(({verb}) => findActionVerb(verb));
  // "But the cap is stuck" and "for this you need" are complete, whereas "but the cap on" lacks its verb.
  const hasLaterVerb =
    actions.length > 0 ||
    words.slice(index + 1).some(({text}) => FINITE_AUXILIARIES.has(text) || AGENT_PRONOUNS.has(text));
  const hasVerb = isContentWord(words[index].text) ? actions.some((action) => action.index <= index + 1) : hasLaterVerb;
  return hasVerb ? words : correctVerb(words, index);
}

/**
 * Replaces words that the recognizer doubted, or that cannot stand where they do, with listed verbs and nouns that
 * sound alike. Words of the title and description, and things heard clearly elsewhere, are preferred.
 * @param {import('./words.js').Word[][]} sentences
 */
export function correctWords(sentences, topicText) {
  const sureWords = sentences
    .flat()
    .filter(({text, confidence}) => confidence >= MIN_SURE_CONFIDENCE && isListed(NOUNS, text));
  const texts = new Set([...splitWords(topicText).filter(isContentWord), ...sureWords.map((word) => word.text)]);
  const topic = {texts, vocabulary: [...createVocabulary([...texts], TOPIC_BONUS), ...NOUN_VOCABULARY]};
  return sentences.map((words) => correctNouns(correctOpeningVerb(correctWanna(words)), topic));
}
