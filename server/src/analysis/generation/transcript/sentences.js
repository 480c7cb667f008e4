import {listPhrases} from '../language/phrases.js';
import {scoreCaution} from '../language/cautions.js';
import {isContentWord} from '../language/wordClasses.js';
import {DETERMINERS, FINITE_AUXILIARIES} from '../lexicon.js';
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

const SENTENCE_PAUSE_SEC = 0.55;
const MAX_HESITATION_SEC = 2;
const MIN_CLAUSE_WORD_COUNT = 5;
const MAX_SENTENCE_WORD_COUNT = 45;
const UNFINISHED_ENDINGS = new Set([
  'to',
  'of',
  'and',
  'or',
  'with',
  'the',
  'a',
  'an',
  'your',
  'my',
  'our',
  'from',
  'for',
  'i',
  'we',
  'will',
  'going',
]);
const CONTINUATIONS = new Set(['of', 'from', 'into', 'onto', 'which', 'than']);
const NEW_CLAUSE =
  /^(and (then|now|next|finally)|(and )?after that|(okay|alright|all right)( so| now)?|so (now|next|then|first|what)|(now|next|then)( (i|we|you|let))|(and )?once (you|we|that|it)|(and |so )?(i am|we are|you are) going to|the next (step|thing))\b/;
const LEAD_INS = new Set([
  'and',
  'so',
  'then',
  'now',
  'okay',
  'alright',
  'right',
  'next',
  'that',
  'what',
  'is',
  'if',
  'when',
  'because',
  'but',
]);

function isHesitation(word, nextWord) {
  const isUnfinished = UNFINISHED_ENDINGS.has(word.text) || CONTINUATIONS.has(nextWord.text);
  return isUnfinished && nextWord.startSec - word.endSec < MAX_HESITATION_SEC;
}

function startsNewClause(words, index) {
  const previous = words[index - 1].text;
  const canEndClause =
    isContentWord(previous) ||
    !(
      LEAD_INS.has(previous) ||
      UNFINISHED_ENDINGS.has(previous) ||
      DETERMINERS.has(previous) ||
      FINITE_AUXILIARIES.has(previous)
    );
  return canEndClause && NEW_CLAUSE.test(joinWords(words.slice(index, index + 5)));
}

/** Decides whether a sentence of `wordCount` words ends before `index`. */
function isSentenceBoundary(words, index, {wordCount, isPunctuated, markerSecs}) {
  const [word, nextWord] = [words[index - 1], words[index]];
  const pauseSec = nextWord.startSec - word.endSec;
  const hasMarker = markerSecs.some((markerSec) => word.startSec < markerSec && markerSec <= nextWord.startSec);
  if (word.punctuation === '.' || wordCount >= MAX_SENTENCE_WORD_COUNT || pauseSec >= MAX_HESITATION_SEC) {
    return true;
  }
  if (hasMarker && wordCount >= MIN_CLAUSE_WORD_COUNT && pauseSec > 0.2) {
    return true;
  }
  if (isPunctuated) {
    return false;
  }
  if (word.endsUtterance || pauseSec >= SENTENCE_PAUSE_SEC) {
    return !isHesitation(word, nextWord);
  }
  return wordCount >= MIN_CLAUSE_WORD_COUNT && startsNewClause(words, index);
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
