import {ApiError} from '../../base/errors.js';

const MAX_CAPTION_WORDS = 12;

function splitSegment({startSec, endSec, text, words = []}) {
  if (words.length <= MAX_CAPTION_WORDS) {
    return [{startSec, endSec, text}];
  }
  const captionCount = Math.ceil(words.length / MAX_CAPTION_WORDS);
  const getBoundary = (index) => Math.round((index * words.length) / captionCount);
  return Array.from({length: captionCount}, (_value, index) => {
    const captionWords = words.slice(getBoundary(index), getBoundary(index + 1));
    return {
      startSec: captionWords[0].startSec,
      endSec: captionWords.at(-1).endSec,
      text: captionWords.map((word) => word.text).join(' '),
    };
  });
}

/** Splits long transcript segments that have word times into captions of similar length. */
export function createCaptions(transcript) {
  return transcript.flatMap(splitSegment);
}

/**
 * Returns a revision's captions, the hidden ones included: its own `transcript`, or else its video's `captions`.
 * @returns {{startSec: number, endSec: number, text: string, isHidden: boolean}[]}
 */
export function getTranscript({transcript, captions}) {
  return transcript ?? (captions ?? []).map((caption) => ({...caption, isHidden: false}));
}

export function listVisibleCaptions(transcript) {
  return transcript.filter(({text, isHidden}) => !isHidden && text !== '').map(({isHidden, ...caption}) => caption);
}

/** Applies one `{text, isHidden}` of `edits` to each caption. Times cannot be edited. Throws `invalid_request`. */
export function editTranscript(transcript, edits) {
  if (edits.length !== transcript.length) {
    throw new ApiError('invalid_request', `transcript has ${edits.length} captions; expected ${transcript.length}`);
  }
  return transcript.map((caption, index) => {
    const {text, isHidden = false} = edits[index];
    return {...caption, text: text.toWellFormed().replace(/\s+/g, ' ').trim(), isHidden};
  });
}

function formatCueTime(timeSec) {
  return new Date(Math.round(timeSec * 1000)).toISOString().slice(11, 23);
}

function escapeCueText(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replace(/\s+/g, ' ');
}

export function formatWebVtt(captions) {
  const cues = captions.map(
    ({startSec, endSec, text}) => `${formatCueTime(startSec)} --> ${formatCueTime(endSec)}\n${escapeCueText(text)}\n`,
  );
  return ['WEBVTT\n', ...cues].join('\n');
}
