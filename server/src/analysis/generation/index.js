import {parseTranscript} from '../language/index.js';
import {findActions} from './actions.js';
import {listPassages} from './passages.js';
import {joinPreparations, segmentRecording} from './segmentation/index.js';
import {cleanMarkers} from './segmentation/markers.js';
import {segmentNarration} from './segmentation/spans.js';
import {generateVerbatimSop} from './verbatim.js';
import {writePurpose} from './writing/purpose.js';
import {writeSteps} from './writing/steps.js';
import {listTools} from './writing/tools.js';

/** @returns {Passage[]} */
export function readPassages({transcript, durationSec}, title = '') {
  return listPassages(findActions(parseTranscript(transcript)), title).filter(({startSec}) => startSec < durationSec);
}

/**
 * Writes an SOP from a recording's narration, picture and markers. Its tools, values and cautions come from the
 * narration alone.
 * @returns {{purpose: string, tools: string[], steps: object[]}} Each step is
 *   `{title, detail, caution, startSec, endSec, imageSec, needsReview}`.
 */
export function generateSop({title, recording: storedRecording}) {
  const {durationSec, frames, language, markerSecs} = storedRecording;
  const recording = {...storedRecording, markerSecs: cleanMarkers(markerSecs, durationSec)};
  if (language && language !== 'en') {
    return generateVerbatimSop(recording);
  }
  const passages = readPassages(recording, title);
  const intervals = joinPreparations(segmentNarration(passages, durationSec), passages);
  const segmentation = segmentRecording(intervals, passages, recording);
  return {
    purpose: writePurpose(title, segmentation.introduction),
    tools: listTools(passages, title),
    steps: writeSteps(segmentation, frames),
  };
}
