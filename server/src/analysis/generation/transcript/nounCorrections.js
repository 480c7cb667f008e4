import {splitWords} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {isContentWord} from '../language/wordClasses.js';
import {MODIFIERS, NOUNS, TOOLS, isListed} from '../lexicon.js';
import {isNumberWord} from './numbers.js';
import {createVocabulary} from './phonetics.js';
import {findReplacement, isConfident, replaceWords} from './replacements.js';
import {joinWords} from './words.js';

// Limits on the phonetic distance: for an unlisted word, for a word that cannot be a noun, and for two words.
const MAX_DISTANCE = 0.11;
const MAX_NON_NOUN_DISTANCE = 0.2;
const MAX_COMPOUND_DISTANCE = 0.14;
const MAX_PLAUSIBLE_COMPOUND_DISTANCE = 0.05;
const TOPIC_BONUS = 0.12;

const ARTICLE = /^(the|a|an|your|my|our|each|every)$/;
const NON_NOUN = /^(not|know|no|and|do|to|what|who|but|said|been)$/;

const addPlurals = (nouns) => nouns.flatMap((noun) => [noun, /(s|x|ch|sh)$/.test(noun) ? `${noun}es` : `${noun}s`]);
const NOUN_VOCABULARY = createVocabulary(addPlurals([...NOUNS].filter((noun) => !noun.includes(' '))));
const TOOL_VOCABULARY = createVocabulary([...TOOLS].filter((tool) => !tool.includes(' ')));
const COMPOUND_VOCABULARY = createVocabulary(addPlurals([...NOUNS].filter((noun) => noun.includes(' '))));

/** Collects the words that are likely in this recording: those of `topicText`, and nouns that were heard clearly. */
export function createTopic(words, topicText) {
  const confidentNouns = words
    .filter((word) => isConfident([word]) && isListed(NOUNS, word.text))
    .map((word) => word.text);
  const texts = new Set([...splitWords(topicText).filter(isContentWord), ...confidentNouns]);
  return {texts, vocabulary: [...createVocabulary([...texts], TOPIC_BONUS), ...NOUN_VOCABULARY]};
}

function isKnownWord(text, topic) {
  return isListed(NOUNS, text) || topic.texts.has(text) || MODIFIERS.has(text) || isNumberWord(text);
}

/** "Multi meter" → "multimeter", "state or" → "stator". */
function findSplitNoun(pair) {
  const [first, second] = pair.map((word) => word.text);
  const text = [first + second, first.replace(/e$/, '') + second].find((joined) => isListed(NOUNS, joined));
  const canJoin = isContentWord(first) && (isContentWord(second) || (second === 'or' && !isConfident(pair)));
  return text && canJoin ? {text, wordCount: 2} : null;
}

/** "Pipe ranch" → "pipe wrench". One of the words must be right, so that no tool is made of two guesses. */
function findCompound(pair, followsArticle, topic) {
  const [first, second] = pair.map((word) => word.text);
  const areKnownWords = isKnownWord(first, topic) && isKnownWord(second, topic);
  const isNounPair = isContentWord(second) && (isContentWord(first) || NON_NOUN.test(first)) && !isNumberWord(first);
  if (!isNounPair || isListed(NOUNS, joinWords(pair)) || (areKnownWords && isConfident(pair))) {
    return null;
  }
  const vocabulary = COMPOUND_VOCABULARY.filter(
    ({text}) =>
      (text.startsWith(`${first} `) && !MODIFIERS.has(first)) || (followsArticle && text.endsWith(` ${second}`)),
  );
  return findReplacement(
    pair,
    vocabulary,
    areKnownWords || isConfident(pair) ? MAX_PLAUSIBLE_COMPOUND_DISTANCE : MAX_COMPOUND_DISTANCE,
  );
}

/** Finds a noun for the word at `index`, if that is one of the two words after an article. */
function findSingleNoun(words, index, topic) {
  const {text} = words[index];
  const followsArticle = ARTICLE.test(words[index - 1].text);
  if (followsArticle && NON_NOUN.test(text)) {
    return findReplacement([words[index]], topic.vocabulary, MAX_NON_NOUN_DISTANCE);
  }
  const isInstrument = followsArticle && /^(with|using)$/.test(words[index - 2]?.text);
  if (isInstrument && isConfident([words[index]]) && !isKnownWord(text, topic)) {
    return findReplacement([words[index]], TOOL_VOCABULARY, MAX_COMPOUND_DISTANCE);
  }
  const followsModifier =
    isContentWord(words[index - 1].text) && ARTICLE.test(words[index - 2]?.text) && !findActionVerb(text);
  const isDoubtful = !isConfident([words[index]]) && isContentWord(text) && !isKnownWord(text, topic);
  return isDoubtful && (followsArticle || followsModifier)
    ? findReplacement([words[index]], topic.vocabulary, MAX_DISTANCE)
    : null;
}

/** Replaces doubtful words in noun phrases with listed parts and tools that sound alike. */
export function correctNouns(sentenceWords, topic) {
  let words = sentenceWords;
  for (let index = 1; index < words.length; index += 1) {
    const pair = words.slice(index, index + 2);
    const pairReplacement =
      pair.length === 2 && (findSplitNoun(pair) ?? findCompound(pair, ARTICLE.test(words[index - 1].text), topic));
    const replacement = pairReplacement || findSingleNoun(words, index, topic);
    words = replacement ? replaceWords(words, index, replacement) : words;
  }
  return words;
}
