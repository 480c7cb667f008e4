import {splitWords} from './words.js';

/**
 * @typedef {object} Token
 * @property {string} word In lower case. "Don't" gives the two tokens "do" and "not".
 * @property {string} text As written, without `punctuation`. Empty for the later tokens of a contraction.
 * @property {string} punctuation The marks that follow the word, or ''.
 * @property {number} startSec
 * @property {number} endSec
 * @property {number} confidence The recognizer's, from 0 to 1; 1 for written text.
 * @property {string} tag A Universal Dependencies part of speech, or TO, or NEG.
 * @property {boolean} isTaggedVerb Whether the statistical tagger, by itself, took it for a verb.
 * @property {string} lemma
 * @property {string} stem See `getStem`.
 * @property {?('base'|'present'|'gerund'|'past')} form Null unless the word can be a verb.
 */

const TRAILING_PUNCTUATION = /[.,;:!?…。！？，—–-]+["”»)]?$/u;
// Longer than a breath. Without punctuation, such a pause is the only sign that a sentence has ended.
const SENTENCE_PAUSE_SEC = 0.55;
const PUNCTUATED_SENTENCE_PAUSE_SEC = 2;
const UNFINISHED_PHRASE = /^(the|a|your|my|of|to|and|not|never)$/;
// The word after a pause that shows such a phrase to be complete: "I forgot to. I lift it".
const NEW_SENTENCE = /^((to|not) (i|we)|to \w{4,}ing)$/;
const MAX_HESITATION_SEC = 4;

/** Returns the recognizer's words, or else spreads the words of the text evenly over the segment. */
function listTimedWords({startSec, endSec, text, words}) {
  if (words?.length > 0) {
    return words;
  }
  const texts = text.split(/\s+/).filter(Boolean);
  const getTimeSec = (index) => startSec + ((endSec - startSec) * index) / texts.length;
  return texts.map((word, index) => ({text: word, startSec: getTimeSec(index), endSec: getTimeSec(index + 1)}));
}

function tokenizeSegment(segment) {
  const tokens = [];
  for (const {text: writtenText, startSec, endSec, confidence = 1} of listTimedWords(segment)) {
    const [punctuation] = writtenText.trim().match(TRAILING_PUNCTUATION) ?? [''];
    const text = writtenText.trim().replace(TRAILING_PUNCTUATION, '');
    splitWords(text).forEach((word, index) => {
      tokens.push({word, text: index === 0 ? text : '', punctuation: '', startSec, endSec, confidence});
    });
    if (tokens.length > 0) {
      tokens.at(-1).punctuation ||= punctuation;
    }
  }
  return tokens;
}

const hasFullStop = ({punctuation}) => /[.!?。！？]/.test(punctuation) && !punctuation.includes('...');

function startsSentence(token, previous, {isSegmentStart, isPunctuated}) {
  const pauseSec = token.startSec - previous.endSec;
  if (
    UNFINISHED_PHRASE.test(previous.word) &&
    !NEW_SENTENCE.test(`${previous.word} ${token.word}`) &&
    !hasFullStop(previous) &&
    pauseSec > 0 &&
    pauseSec < MAX_HESITATION_SEC
  ) {
    return false;
  }
  if (!isPunctuated) {
    return isSegmentStart || hasFullStop(previous) || pauseSec >= SENTENCE_PAUSE_SEC;
  }
  const isCapitalized = /^\p{Lu}/u.test(token.text) && previous.punctuation !== ',';
  return hasFullStop(previous) || pauseSec >= PUNCTUATED_SENTENCE_PAUSE_SEC || (isSegmentStart && isCapitalized);
}

/** Splits a transcript into the untagged tokens of each sentence. */
export function tokenizeTranscript(transcript) {
  const segments = transcript.map(tokenizeSegment).filter((tokens) => tokens.length > 0);
  const sentences = [];
  segments.forEach((tokens, segmentIndex) => {
    // A recognizer can stop punctuating partway through a recording, so only the adjacent segments count.
    const isPunctuated = segments.slice(segmentIndex, segmentIndex + 2).some((other) => other.some(hasFullStop));
    tokens.forEach((token, index) => {
      const previous = sentences.at(-1)?.at(-1);
      if (!previous || startsSentence(token, previous, {isSegmentStart: index === 0, isPunctuated})) {
        sentences.push([]);
      }
      sentences.at(-1).push(token);
    });
  });
  return sentences;
}

/** Joins tokens as they were written, without the punctuation after the last one. */
export function joinTokens(tokens) {
  return tokens
    .map(({text, word, punctuation}, index) => {
      const writtenText = index === 0 ? text || word : text;
      return `${writtenText && ' '}${writtenText}${index < tokens.length - 1 ? punctuation : ''}`;
    })
    .join('')
    .trim();
}

/** Joins the lower-case words of tokens, with contractions expanded and no punctuation. */
export function joinWords(tokens) {
  return tokens.map(({word}) => word).join(' ');
}
