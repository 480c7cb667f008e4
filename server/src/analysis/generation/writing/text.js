import {normalizeNumbers} from '../../language/quantities.js';
import {joinTokens} from '../../language/tokens.js';
import {readWordList} from '../../language/wordLists.js';

const OBSCENITIES = new Set(readWordList(new URL('../wordLists/obscenities.txt', import.meta.url)));

export const isObscene = ({word}) => OBSCENITIES.has(word);

export function capitalize(text) {
  return text.replace(/^./u, (letter) => letter.toUpperCase());
}

/** Shortens `text` to `maxLength` UTF-16 units, at a space where there is one. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const start = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start.replace(/[\s,]+\S*$/, '')}…`;
}

/** Returns a token that is written as `text`. */
export function replaceText(token, text) {
  return {...token, text, word: text};
}

export function removeFinalPunctuation(tokens) {
  return tokens.map((token, index) => (index === tokens.length - 1 ? {...token, punctuation: ''} : token));
}

/** Writes tokens with numbers as digits and a capital first letter. */
export function writePhrase(tokens) {
  const text = joinTokens(
    tokens.map((token) => (isObscene(token) ? replaceText(token, '[unclear]') : token)),
  ).replaceAll('\0', '');
  return capitalize(normalizeNumbers(text.replace(/\bi\b(?!\.e)/g, 'I')));
}

export function writeSentence(tokens) {
  const text = writePhrase(tokens);
  return text && `${text}${tokens.at(-1).punctuation.includes('?') ? '?' : '.'}`;
}

export function writeParagraph(sentences, maxLength) {
  return truncateText([...new Set(sentences.filter(Boolean))].join(' '), maxLength);
}

/** The title of a step that nothing names. It gives a time, which stays true when steps are reordered. */
export function writePlaceholderTitle(startSec) {
  return `Follow the video from ${Math.floor(startSec / 60)}:${String(Math.floor(startSec % 60)).padStart(2, '0')}`;
}
