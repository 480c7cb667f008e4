import {getMean} from '../../statistics.js';
import {findPhoneticMatch} from './phonetics.js';
import {CORRECTED_CONFIDENCE, joinWords} from './words.js';

const CONFIDENCE_THRESHOLD = 0.99;
const DISTANCE_PER_UNCERTAINTY = 0.2;

const getConfidence = (words) => Math.min(...words.map((word) => word.confidence));

export function isConfident(words) {
  return getConfidence(words) >= CONFIDENCE_THRESHOLD;
}

/**
 * Finds the entry of `vocabulary` that sounds like `words`. The less sure the recognizer was, the further it may be.
 * @param {number} maxDistance The limit on the phonetic distance per phoneme at confidence 1.
 * @returns {{text: string, wordCount: number, margin: number}|null}
 */
export function findReplacement(words, vocabulary, maxDistance) {
  const match = findPhoneticMatch(joinWords(words), vocabulary);
  const margin = match ? maxDistance + DISTANCE_PER_UNCERTAINTY * (1 - getConfidence(words)) - match.distance : 0;
  return margin > 0 ? {text: match.text, wordCount: words.length, margin} : null;
}

/** Returns `words` with `wordCount` of them, from `index`, replaced by the words of `text`. */
export function replaceWords(words, index, {text, wordCount}) {
  const replaced = words.slice(index, index + wordCount);
  const {endSec} = replaced.at(-1);
  const confidence = Math.min(CORRECTED_CONFIDENCE, getMean(replaced.map((word) => word.confidence)));
  const replacements = text
    .split(' ')
    .map((part) => ({...replaced[0], text: part, written: part, endSec, confidence, isCorrected: true}));
  return words.toSpliced(index, wordCount, ...replacements);
}
