import {splitWords} from '../../language/words.js';
import {MODIFIERS, OBSCENITIES} from '../lexicon.js';

/**
 * @typedef {object} Word
 * @property {string} text Lower case, with contractions expanded into several words.
 * @property {string} written The word as transcribed; empty for the later words of a contraction.
 * @property {string} punctuation What follows the word: '', ',' or '.' for any end of a sentence.
 * @property {number} startSec
 * @property {number} endSec
 * @property {number} confidence 0 to 1; 1 when the transcriber gives none.
 * @property {boolean} endsUtterance
 * @property {boolean} [isCorrected] The recognizer heard another word.
 */

/** Low enough that a step whose title holds a corrected word needs review. */
export const CORRECTED_CONFIDENCE = 0.65;

const UNCLEAR_WORD = '[unclear]';
const FILLERS = new Set(['um', 'uh', 'er', 'erm', 'ah', 'hmm', 'mm-hmm', 'huh', 'unk']);
const STAMMERED_WORDS = new Set(['the', 'a', 'and', 'i', 'we', 'you', 'to', 'so', 'this', 'your', 'my']);
const NOUNS_BY_HOMOPHONE = new Map([
  ["we'll", 'wheel'],
  ["he'll", 'heel'],
  ["i'll", 'aisle'],
  ["we'd", 'weed'],
]);
const ABBREVIATION_PATTERN = /^(approx|e\.g|i\.e|etc|vs|mr|mrs|dr)\.$/i;

const isArticle = (token) => /^(the|an?|your|each)$/.test(token?.text);

/** Spreads the tokens of an utterance evenly over its duration, for transcribers that give no word times. */
function estimateTokenTimes({text, startSec, endSec}) {
  const tokens = text.split(/\s+/).filter(Boolean);
  const getTime = (index) => startSec + ((endSec - startSec) * index) / tokens.length;
  return tokens.map((token, index) => ({text: token, startSec: getTime(index), endSec: getTime(index + 1)}));
}

function getPunctuation(token) {
  if (/[.!?]["')]*$/.test(token) && !ABBREVIATION_PATTERN.test(token)) {
    return '.';
  }
  return /[,;:]["')]*$/.test(token) ? ',' : '';
}

function expandToken({text: token, startSec, endSec, confidence = 1}) {
  const texts = splitWords(token).filter((text) => !FILLERS.has(text));
  if (texts.some((text) => OBSCENITIES.has(text))) {
    return [
      {text: UNCLEAR_WORD, written: UNCLEAR_WORD, punctuation: getPunctuation(token), startSec, endSec, confidence: 0},
    ];
  }
  return texts.map((text, index) => ({
    text,
    written: index === 0 ? token : '',
    punctuation: index === texts.length - 1 ? getPunctuation(token) : '',
    startSec,
    endSec,
    confidence,
  }));
}

/** An article is never followed by a pronoun, so "the we'll" and "the spare we'll" at a pause name a wheel. */
function correctHomophone(token, index, tokens) {
  const noun = NOUNS_BY_HOMOPHONE.get(token.text);
  const endsNounPhrase =
    index === tokens.length - 1 && isArticle(tokens[index - 2]) && MODIFIERS.has(tokens[index - 1].text);
  return noun && (isArticle(tokens[index - 1]) || endsNounPhrase)
    ? {...token, text: noun, confidence: Math.min(token.confidence, CORRECTED_CONFIDENCE)}
    : token;
}

/** Drops a stammered word: "the the nut". Other repeats stay, since "zero zero five" is a value. */
function removeRepetitions(words) {
  return words.filter(
    ({text, punctuation}, index) => punctuation || text !== words[index + 1]?.text || !STAMMERED_WORDS.has(text),
  );
}

/** Drops "kind of" in "just kind of push it", but not in "this kind of seal". */
function removeHedges(words) {
  const isHedgeAt = (index) =>
    /^(kind|sort)$/.test(words[index]?.text) &&
    words[index + 1]?.text === 'of' &&
    !/^(a|the|this|that|any|some|what|same|right|wrong|different)$/.test(words[index - 1]?.text);
  return words.filter((_, index) => !isHedgeAt(index) && !isHedgeAt(index - 1));
}

/** @returns {Word[]} The words of all utterances, without fillers such as "um". */
export function listWords(transcript) {
  return transcript.flatMap((utterance) => {
    const tokens = utterance.words?.map(correctHomophone) ?? estimateTokenTimes(utterance);
    const words = removeHedges(removeRepetitions(tokens.flatMap(expandToken)));
    return words.map((word, index) => ({...word, endsUtterance: index === words.length - 1}));
  });
}

/** Joins the normalized words with spaces, for matching against phrase patterns. */
export function joinWords(words) {
  return words.map((word) => word.text).join(' ');
}
