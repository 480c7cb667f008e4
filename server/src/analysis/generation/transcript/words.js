import {splitWords} from '../../text/tokens.js';
import {OBSCENITIES} from '../lexicon.js';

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

const UNCLEAR_WORD = '[unclear]';
const FILLERS = new Set(['um', 'uh', 'er', 'erm', 'ah', 'hmm', 'mm-hmm', 'huh', 'unk']);
const STAMMERED_WORDS = new Set(['the', 'a', 'and', 'i', 'we', 'you', 'to', 'so', 'this', 'your', 'my']);
const ABBREVIATION_PATTERN = /^(approx|e\.g|i\.e|etc|vs|mr|mrs|dr)\.$/i;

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
    const words = removeHedges(
      removeRepetitions((utterance.words ?? estimateTokenTimes(utterance)).flatMap(expandToken)),
    );
    return words.map((word, index) => ({...word, endsUtterance: index === words.length - 1}));
  });
}

/** Joins the normalized words with spaces, for matching against phrase patterns. */
export function joinWords(words) {
  return words.map((word) => word.text).join(' ');
}
