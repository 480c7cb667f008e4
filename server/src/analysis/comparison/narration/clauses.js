import {joinWords, listWords} from '../../generation/transcript/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {extractTerms} from './terms.js';

/**
 * @typedef {object} Clause A part of a sentence that states about one action.
 * @property {string} text Normalized: lower case, without punctuation or contractions.
 * @property {string} quote As transcribed.
 * @property {string[]} terms
 * @property {boolean} hasAction
 * @property {boolean} startsSentence
 * @property {number} startSec
 * @property {number} endSec
 */

const MAX_CLAUSE_WORD_COUNT = 25;
const MAX_HESITATION_SEC = 2.5;
const DETERMINERS = new Set(['a', 'an', 'the', 'my', 'your', 'our', 'his', 'her', 'its', 'their', 'some', 'each']);
const UNFINISHED_ENDINGS = new Set(['a', 'an', 'the', 'my', 'your', 'to', 'of', 'and', 'with', 'for', 'i']);
const SEQUENCE_CUE = /^(and )?(then|next(?! to| time)|finally|after that|(okay |so )?now (i|we|let|for|the))\b|^but\b/;
const SUBJECTS = new Set(['i', 'we', 'you', 'now']);

function isVerbAt(words, index) {
  return Boolean(findActionVerb(words[index]?.text)) && !DETERMINERS.has(words[index - 1]?.text);
}

function startsSentence(words, index) {
  const previous = words[index - 1];
  const isHesitation =
    UNFINISHED_ENDINGS.has(previous.text) && words[index].startSec - previous.endSec < MAX_HESITATION_SEC;
  return previous.punctuation === '.' || (previous.endsUtterance && !isHesitation);
}

function startsClause(words, index) {
  const isClauseOpening = (position) => SUBJECTS.has(words[position]?.text) || isVerbAt(words, position);
  const previous = words[index - 1];
  if (words[index].text === 'and' && isClauseOpening(index + 1)) {
    return true;
  }
  if (previous.punctuation === ',' && isClauseOpening(index)) {
    return true;
  }
  return !UNFINISHED_ENDINGS.has(previous.text) && SEQUENCE_CUE.test(joinWords(words.slice(index, index + 4)));
}

function createClause({words, isSentenceStart}) {
  const text = joinWords(words);
  return {
    text,
    quote: words
      .map((word) => word.written)
      .filter(Boolean)
      .join(' '),
    terms: extractTerms(text),
    hasAction: words.some((_, index) => isVerbAt(words, index)),
    startsSentence: isSentenceStart,
    startSec: words[0].startSec,
    endSec: words.at(-1).endSec,
  };
}

/** @returns {Clause[]} */
export function splitClauses(transcript) {
  const words = listWords(transcript);
  const groups = [];
  words.forEach((word, index) => {
    const isSentenceStart = index === 0 || startsSentence(words, index);
    const currentWords = groups.at(-1)?.words ?? [];
    const isClauseEnd = () =>
      currentWords.length >= MAX_CLAUSE_WORD_COUNT ||
      (startsClause(words, index) && extractTerms(joinWords(currentWords)).length > 0);
    if (isSentenceStart || isClauseEnd()) {
      groups.push({words: [], isSentenceStart});
    }
    groups.at(-1).words.push(word);
  });
  return groups.map(createClause);
}

/** Splits written text, such as a step's detail, in the same way as speech. */
export function splitTextClauses(text) {
  return splitClauses(text.split('\n').map((line) => ({text: line, startSec: 0, endSec: 0})));
}
