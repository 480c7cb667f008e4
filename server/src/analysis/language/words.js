import stem from 'wink-porter2-stemmer';
import {findActionVerb} from './verbs.js';
import {readWordList} from './wordLists.js';

const STOP_WORDS = new Set(readWordList(new URL('wordLists/stopWords.txt', import.meta.url)));
const CONTRACTIONS = new Map(
  readWordList(new URL('wordLists/contractions.txt', import.meta.url))
    .map((entry) => entry.split(' '))
    .map(([contraction, ...words]) => [contraction, words]),
);
const WORDS_BY_SUFFIX = {"n't": 'not', "'ll": 'will', "'re": 'are', "'ve": 'have', "'m": 'am', "'d": 'would'};
const WORD_PATTERN = /[\p{L}\p{N}]+(?:(?:['-]|(?<=\d)[.,/](?=\d))[\p{L}\p{N}]+)*/gu;

function expandContraction(word) {
  const suffix = Object.keys(WORDS_BY_SUFFIX).find((candidate) => word.endsWith(candidate) && word !== candidate);
  return CONTRACTIONS.get(word) ?? (suffix ? [word.slice(0, -suffix.length), WORDS_BY_SUFFIX[suffix]] : [word]);
}

/** Splits text into lower-case words, with contractions expanded: "I'm gonna" → i, am, going, to. */
export function splitWords(text) {
  return (text.toLowerCase().replaceAll('’', "'").replaceAll("'cause", 'because').match(WORD_PATTERN) ?? []).flatMap(
    expandContraction,
  );
}

export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

/** Returns a key that is equal for all inflections of a lower-case word: "took" and "taking", "nuts" and "nut". */
export function getStem(word) {
  return stem(findActionVerb(word)?.base ?? word);
}

/** Returns the stems of the words of `text` that are not stop words, in order and with repeats. */
export function getContentStems(text) {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(getStem);
}
