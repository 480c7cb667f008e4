import {restoreNumbers} from '../transcript/numbers.js';

const OPENING_FILLER = /^((and|so|okay|ok|alright|all right|well|yeah),? |right, )+(?=\S+ \S)/i;
const SEQUENCE_WORD =
  /^(first|next|then|now|finally|lastly|after that),? (?!(of|thing|step|up|to|that|time|one|is)\b)(?=\S+ \S)/i;
const OPENING_WITHOUT_COMMA =
  /^(next|finally|lastly|after that|be careful|careful|watch out)(?= (the|it|this|that|these|they|you|we|i)\b)/i;
const ACRONYM = /\b(usb|ppe|pvc|lcd|cpu|hdmi|qr|ac|dc)\b/g;

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Shortens `text` to at most `maxLength` characters, at the end of a sentence where there is one. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const start = text.slice(0, maxLength - 1).toWellFormed();
  const sentenceEndIndex = start.lastIndexOf('. ');
  return sentenceEndIndex > 0 ? start.slice(0, sentenceEndIndex + 1) : `${start.replace(/ \S*$/, '')}…`;
}

/** Restores what a speech recognizer leaves out inside a sentence: digits, "I" and acronyms. */
export function restoreSpelling(text) {
  return restoreNumbers(text)
    .replace(/\bi\b(?![.-])/g, 'I')
    .replace(ACRONYM, (acronym) => acronym.toUpperCase());
}

/** Writes words as a sentence, in the speaker's own wording, without opening fillers such as "okay so". */
export function writeSentence(words, {opensStep = false} = {}) {
  const written = words
    .map((word) => word.written)
    .filter(Boolean)
    .join(' ');
  const spoken = written.replace(OPENING_FILLER, '');
  // The step's number replaces "first" and "next", which would be wrong after the steps are reordered.
  const plain = opensStep ? spoken.replace(SEQUENCE_WORD, '') : spoken;
  const text = capitalize(restoreSpelling(plain.replace(OPENING_WITHOUT_COMMA, '$1,')));
  return /[.!?]["')]*$/.test(text) ? text : `${text.replace(/[,;:]$/, '')}.`;
}

export function writeParagraph(sentences, maxLength) {
  return truncateText(
    sentences.map(({words}, index) => writeSentence(words, {opensStep: index === 0})).join(' '),
    maxLength,
  );
}
