// Drafts from narration in a language that the parser does not know. The speaker's words stay as they are.
import {joinTokens, tokenizeTranscript} from '../language/tokens.js';
import {MAX_LENGTHS} from '../validation.js';
import {segmentRecording} from './segmentation/index.js';
import {selectImageSec} from './segmentation/picture.js';
import {capitalize, truncateText, writePlaceholderTitle} from './writing/text.js';

const STEP_PAUSE_SEC = 1.5;
const MIN_STEP_SEC = 3;
const TYPICAL_STEP_SEC = 10;
const MAX_TITLE_LENGTH = 70;
const SPACE_IN_UNSPACED_SCRIPT = /(?<=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}，。]) (?=\P{ASCII})/gu;

const writeTokens = (tokens) =>
  capitalize(joinTokens(tokens).replace(SPACE_IN_UNSPACED_SCRIPT, '').replaceAll('\0', ''));

/** Starts a step at a sentence that follows a pause, or once the current step has reached a typical length. */
function findIntervals(sentences, durationSec) {
  const startSecs = [];
  sentences.forEach(({startSec}, index) => {
    const stepSec = startSec - (startSecs.at(-1) ?? -Infinity);
    const isAfterPause = startSec - sentences[index - 1]?.endSec >= STEP_PAUSE_SEC;
    if (startSec < durationSec && stepSec >= (isAfterPause ? MIN_STEP_SEC : TYPICAL_STEP_SEC)) {
      startSecs.push(startSec);
    }
  });
  return startSecs.map((startSec, index) => ({startSec, endSec: startSecs[index + 1] ?? durationSec}));
}

function writeStep(segment, frames) {
  const {passages, startSec, endSec} = segment;
  const title = truncateText(writeTokens(passages[0]?.tokens ?? []), MAX_TITLE_LENGTH);
  const detail = passages.map(({tokens}) => `${writeTokens(tokens)}${tokens.at(-1).punctuation}`).join(' ');
  return {
    title: title || writePlaceholderTitle(startSec),
    detail: passages.length === 1 && !title.endsWith('…') ? '' : truncateText(detail, MAX_LENGTHS.detail),
    caution: null,
    startSec,
    endSec,
    imageSec: selectImageSec(frames, segment),
    needsReview: true,
  };
}

/** Cuts the narration at sentences, pauses and markers. Every step needs review, since none was understood. */
export function generateVerbatimSop(recording) {
  const sentences = tokenizeTranscript(recording.transcript).map((tokens) => ({
    tokens,
    startSec: tokens[0].startSec,
    endSec: tokens.at(-1).endSec,
  }));
  const {segments} = segmentRecording(findIntervals(sentences, recording.durationSec), sentences, recording);
  return {purpose: '', tools: [], steps: segments.map((segment) => writeStep(segment, recording.frames))};
}
