import {restoreNumbers} from '../transcript/numbers.js';

const OPENING_FILLER = /^((and|so|okay|ok|alright|all right|well|yeah),? |right, )+(?=\S+ \S)/i;
const ACRONYM = /\b(psi|rpm|usb|led|ppe|pvc|lcd|cpu|hdmi|qr|ac|dc|id)\b/g;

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
    .replace(ACRONYM, (acronym) => (['psi', 'rpm', 'led'].includes(acronym) ? acronym : acronym.toUpperCase()));
}

/** Writes words as a sentence, in the speaker's own wording, without opening fillers such as "okay so". */
export function writeSentence(words) {
  const written = words
    .map((word) => word.written)
    .filter(Boolean)
    .join(' ');
  const text = capitalize(restoreSpelling(written.replace(OPENING_FILLER, '')));
  return /[.!?]["')]*$/.test(text) ? text : `${text.replace(/[,;:]$/, '')}.`;
}

export function writeParagraph(sentences, maxLength) {
  return truncateText(sentences.map((sentence) => writeSentence(sentence.words)).join(' '), maxLength);
}
