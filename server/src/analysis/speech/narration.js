const MIN_PAUSE_SEC = 1;
const MIN_WORD_COUNT = 3;
/** Below this mean word confidence, a transcript is mostly invented. */
const MIN_MEAN_CONFIDENCE = 0.45;
/** Fast speakers reach 25 letters a second. Text that a model repeats or invents has no time of its own. */
const MAX_CHARACTERS_PER_SEC = 50;
const SENTENCE_END_PATTERN = /\p{Sentence_Terminal}["'”’»]?$/u;
const ABBREVIATION_PATTERN = /^(?:Mr|Mrs|Ms|Dr|St|vs|e\.g|i\.e)\.$/;

/**
 * @typedef {{text: string, startSec: number, endSec: number, confidence: number}} Word
 * @typedef {object} Narration
 * @property {'understood' | 'absent' | 'unintelligible' | 'unavailable'} narrationStatus
 * @property {?string} language An ISO 639-1 code, or null if it is not known.
 * @property {{startSec: number, endSec: number, text: string, words?: Word[]}[]} transcript Empty unless understood.
 */

/** @returns {Narration} */
export function createEmptyNarration(narrationStatus) {
  return {narrationStatus, language: null, transcript: []};
}

export function getMeanConfidence(words) {
  return words.reduce((sum, word) => sum + word.confidence, 0) / Math.max(1, words.length);
}

function startsSegment(word, previousWord) {
  const endsSentence = SENTENCE_END_PATTERN.test(previousWord.text) && !ABBREVIATION_PATTERN.test(previousWord.text);
  // French puts a space before some punctuation marks, which makes them words.
  const isSpoken = /[\p{L}\p{N}]/u.test(word.text);
  return isSpoken && (endsSentence || word.startSec - previousWord.endSec >= MIN_PAUSE_SEC);
}

/** Groups words into one segment for each sentence or stretch between pauses. */
export function createSegments(words) {
  const groups = [];
  words.forEach((word, index) => {
    if (index === 0 || startsSegment(word, words[index - 1])) {
      groups.push([]);
    }
    groups.at(-1).push(word);
  });
  return groups.map((group) => ({
    startSec: group[0].startSec,
    endSec: group.at(-1).endSec,
    text: group.map((word) => word.text).join(' '),
    words: group,
  }));
}

function isSpeakable({startSec, endSec, text, words}) {
  const isTooFast = words.length >= MIN_WORD_COUNT && text.length > MAX_CHARACTERS_PER_SEC * (endSec - startSec);
  return /[\p{L}\p{N}]/u.test(text) && !isTooFast;
}

/**
 * Decides whether recognized words are narration, and groups them into a transcript if they are.
 * @returns {Narration}
 */
export function createNarration(recognizedWords, language) {
  const transcript = createSegments(recognizedWords).filter(isSpeakable);
  const words = transcript.flatMap((segment) => segment.words);
  if (words.length < MIN_WORD_COUNT) {
    return createEmptyNarration('absent');
  }
  if (getMeanConfidence(words) < MIN_MEAN_CONFIDENCE) {
    return createEmptyNarration('unintelligible');
  }
  return {narrationStatus: 'understood', language, transcript};
}
