import {segmentRecording} from './segmentation/index.js';
import {cleanMarkers} from './segmentation/markers.js';
import {readSentences} from './transcript/index.js';
import {writePurpose} from './writing/purpose.js';
import {writeSteps} from './writing/steps.js';
import {listTools} from './writing/tools.js';

/**
 * Writes an SOP from a recording's narration, picture and markers. Its tools, values and cautions come from the
 * narration alone.
 * @returns {{purpose: string, tools: string[], steps: object[]}} Each step is
 *   `{title, detail, caution, startSec, endSec, imageSec, needsReview}`.
 */
export function generateSop({title, description, recording}) {
  const {durationSec, transcript, frames} = recording;
  const markerSecs = cleanMarkers(recording.markerSecs, durationSec);
  const sentences = readSentences({transcript, durationSec, markerSecs}, `${title} ${description ?? ''}`);
  const {introduction, segments} = segmentRecording(sentences, {title, durationSec, frames, markerSecs});
  return {
    purpose: writePurpose({title, description, introduction}),
    tools: listTools(sentences),
    steps: writeSteps(segments, frames),
  };
}
