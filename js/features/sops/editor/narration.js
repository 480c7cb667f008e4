import {getClip} from '../../../base/components/video/intervals';
import {getWrittenTitle} from './placeholderTitle';

const MAX_PAUSE_SEC = 1;
const MAX_SENTENCE_LENGTH = 160;
// "Next, " leads from one sentence to another, and says nothing in a title.
const LEAD_IN_PATTERN = /^(?:(?:and|so|okay|well|now|then|next|first|second|third|finally),\s+|(?:and|then)\s+)+/i;
const SENTENCE_END_PATTERN = /[.!?。！？]$/;

function isContinuation(sentence, caption) {
  return (
    !SENTENCE_END_PATTERN.test(sentence.text) &&
    caption.startSec - sentence.endSec < MAX_PAUSE_SEC &&
    sentence.text.length + caption.text.length < MAX_SENTENCE_LENGTH
  );
}

/** Joins the captions whose middle is in the clip of `step` into sentences of `{startSec, endSec, text}`. */
export function listSpokenSentences(transcript, step) {
  const clip = getClip(step);
  const captions = transcript.filter(({startSec, endSec, text}) => {
    const middleSec = (startSec + endSec) / 2;
    return clip && text.trim() && middleSec >= clip.startSec && middleSec < clip.endSec;
  });
  const sentences = [];
  for (const caption of captions) {
    const previous = sentences.at(-1);
    if (previous && isContinuation(previous, caption)) {
      Object.assign(previous, {endSec: caption.endSec, text: `${previous.text} ${caption.text.trim()}`});
    } else {
      sentences.push({startSec: caption.startSec, endSec: caption.endSec, text: caption.text.trim()});
    }
  }
  return sentences;
}

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function convertToTitle(sentenceText) {
  return capitalize(sentenceText.replace(LEAD_IN_PATTERN, '').replace(/[.,;。]+$/, ''));
}

/** Returns the field of `step` that takes a sentence: the title while there is none, or else where the user typed. */
export function getInsertionField(step, focusedField) {
  if (!getWrittenTitle(step).trim()) {
    return 'title';
  }
  return focusedField === 'caution' ? 'caution' : 'detail';
}

/** Returns the changes to `step` that insert `sentenceText` into `field`. */
export function insertSentence(step, field, sentenceText) {
  if (field === 'title') {
    return {title: convertToTitle(sentenceText)};
  }
  return {[field]: [step[field].trimEnd(), capitalize(sentenceText)].filter(Boolean).join(' ')};
}

export function containsSentence({title, detail, caution}, sentenceText) {
  return [title, detail, caution].some((text) =>
    text.toLowerCase().includes(convertToTitle(sentenceText).toLowerCase()),
  );
}
