import {findActionVerb} from '../../language/verbs.js';
import {listPhrases} from '../language/phrases.js';
import {scoreCaution} from '../language/cautions.js';
import {AGENT_PRONOUNS, DETERMINERS, FINITE_AUXILIARIES} from '../lexicon.js';
import {getMean} from '../../statistics.js';
import {joinWords} from './words.js';

/**
 * @typedef {object} Sentence
 * @property {import('./words.js').Word[]} words
 * @property {string} text The normalized words.
 * @property {import('../language/phrases.js').Phrase[]} phrases
 * @property {number} cautionScore
 * @property {number} startSec
 * @property {number} endSec
 */

const CLEAR_PAUSE_SEC = 1;
const MAX_HESITATION_SEC = 2;
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_SENTENCE_WORD_COUNT = 45;
const LOOKAHEAD_WORD_COUNT = 8;
const UNFINISHED_ENDING = /^(to|of|and|or|with|the|a|an|your|my|our|from|for|i|we|will|going|into)$/;
const CONTINUATION = /^(of|from|into|onto|which|than)\b/;
const WEAK_CONTINUATION = /^(is|are|to|with|in|as|or|because|until|so that|and (the|a|an|some))\b/;
const NEW_CLAUSE =
  /^(and (then|now|next|finally)|(and )?after that|(okay|alright|all right)( so| now)?|so (now|next|then|first|what)|(now|next|then) (i|we|you|let)|(and )?once (you|we|that|it)|(and |so )?(i am|we are|you are) going to|the next (step|thing)|be careful|watch out)\b/;
const LEAD_IN = /^(so|then|now|okay|alright|right|next|that|what|if|when|because|but)$/;

/** Tells whether the words after a pause go on with the sentence before it. */
function isHesitation(word, nextWords, pauseSec) {
  const nextText = joinWords(nextWords);
  if (UNFINISHED_ENDING.test(word.text) || CONTINUATION.test(nextText)) {
    return true;
  }
  const lacksVerb = !nextWords.slice(1).some(({text}) => FINITE_AUXILIARIES.has(text) || AGENT_PRONOUNS.has(text));
  const isObject =
    DETERMINERS.has(nextWords[0].text) && (word.text === 'need' || findActionVerb(word.text)?.form === 'base');
  return pauseSec < CLEAR_PAUSE_SEC && lacksVerb && (WEAK_CONTINUATION.test(nextText) || isObject);
}

function startsNewClause(word, nextWords) {
  const canEndClause =
    !LEAD_IN.test(word.text) && !UNFINISHED_ENDING.test(word.text) && !FINITE_AUXILIARIES.has(word.text);
  return canEndClause && NEW_CLAUSE.test(joinWords(nextWords));
}

/** Returns the words from `index` to the end of their utterance, as far as a boundary decision looks. */
function listNextWords(words, index) {
  const nextWords = words.slice(index, index + LOOKAHEAD_WORD_COUNT);
  return nextWords.slice(0, nextWords.findIndex((word) => word.endsUtterance) + 1 || undefined);
}

/** Decides whether a sentence of `wordCount` words ends before `index`. */
function isSentenceBoundary(words, index, {wordCount, isPunctuated, markerSecs}) {
  const word = words[index - 1];
  const nextWords = listNextWords(words, index);
  const pauseSec = nextWords[0].startSec - word.endSec;
  const isPause = word.endsUtterance;
  const hasMarker = markerSecs.some((markerSec) => word.startSec < markerSec && markerSec <= nextWords[0].startSec);
  if (
    word.punctuation === '.' ||
    wordCount >= MAX_SENTENCE_WORD_COUNT ||
    pauseSec >= MAX_HESITATION_SEC ||
    (isPause && hasMarker)
  ) {
    return true;
  }
  if (isPunctuated) {
    return false;
  }
  return isPause
    ? !isHesitation(word, nextWords, pauseSec)
    : wordCount >= MIN_CLAUSE_WORD_COUNT && startsNewClause(word, nextWords);
}

/** @returns {Sentence} */
export function createSentence(words) {
  const phrases = listPhrases(words);
  return {
    words,
    text: joinWords(words),
    phrases,
    cautionScore: scoreCaution(words, phrases),
    startSec: words[0].startSec,
    endSec: words.at(-1).endSec,
  };
}

/** Groups words into sentences by their punctuation or, where the transcriber gives none, by pauses and cue words. */
export function splitSentences(words, markerSecs) {
  const isPunctuated = words.filter((word) => word.punctuation === '.').length > words.length / MAX_SENTENCE_WORD_COUNT;
  const groups = [];
  words.forEach((word, index) => {
    if (index === 0 || isSentenceBoundary(words, index, {wordCount: groups.at(-1).length, isPunctuated, markerSecs})) {
      groups.push([]);
    }
    groups.at(-1).push(word);
  });
  return groups;
}

export function getMiddleSec({startSec, endSec}) {
  return (startSec + endSec) / 2;
}

/** Returns the time of a sentence's first action, or its middle if it states none. */
export function getActionSec(sentence) {
  return sentence.phrases[0]?.verbWord.startSec ?? getMiddleSec(sentence);
}

export function getMeanConfidence(sentences) {
  return getMean(sentences.flatMap(({words}) => words.map((word) => word.confidence)));
}
