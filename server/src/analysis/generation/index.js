import {cleanMarkers, segmentRecording} from './segmentation/index.js';
import {createSentence, splitSentences} from './transcript/sentences.js';
import {listWords} from './transcript/words.js';
import {writePurpose} from './writing/purpose.js';
import {writeStep} from './writing/steps.js';
import {listTools} from './writing/tools.js';

function listSentencesIn(sentences, {startSec, endSec}) {
  return sentences.filter((sentence) => {
    const middleSec = (sentence.startSec + sentence.endSec) / 2;
    return middleSec >= startSec && middleSec < endSec;
  });
}

/**
 * Writes an SOP from a recording's narration, picture and markers. Every tool, value and caution in it was said.
 * @returns {{purpose: string, tools: string[], steps: object[]}} Each step is
 *   `{title, detail, caution, startSec, endSec, imageSec, needsReview}`.
 */
export function generateSop({title, description, recording}) {
  const {durationSec, transcript, frames} = recording;
  const markerSecs = cleanMarkers(recording.markerSecs, durationSec);
  const words = listWords(transcript).filter((word) => word.startSec < durationSec);
  const sentences = splitSentences(words, markerSecs).map(createSentence);
  const intervals = segmentRecording(sentences, {title, durationSec, frames, markerSecs});
  return {
    purpose: writePurpose({title, description}),
    tools: listTools(sentences),
    steps: intervals.map((interval, index) =>
      writeStep({interval, sentences: listSentencesIn(sentences, interval), frames, index}),
    ),
  };
}
