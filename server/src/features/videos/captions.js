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
