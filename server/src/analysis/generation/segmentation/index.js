import fs from 'node:fs';
import {isCommentary, segmentCommentary} from '../commentary/index.js';
import {isClosing, isPreamble} from '../language/sentenceKinds.js';
import {getActionSec, getMiddleSec} from '../transcript/sentences.js';
import {scoreAction} from './cues.js';
import {segmentInstructions} from './instructions.js';
import {limitIntervalCount, splitInterval} from './intervals.js';
import {splitAtMarkers} from './markers.js';
import {findPictureChanges} from './picture.js';
import {addSilentSteps} from './silences.js';

const COMMENTARY_MODEL = JSON.parse(fs.readFileSync(new URL('../commentary/model.json', import.meta.url), 'utf8'));
const MAX_STEP_COUNT = 60;

function findNarratedIntervals(sentences, {title, durationSec}) {
  if (!sentences.some((sentence) => scoreAction(sentence) > 0)) {
    return [];
  }
  const intervals = isCommentary(sentences) ? segmentCommentary(sentences, durationSec, COMMENTARY_MODEL) : [];
  return intervals.length > 0 ? intervals : segmentInstructions(sentences, {title, durationSec});
}

function findIntervals(sentences, recording) {
  const narratedIntervals = findNarratedIntervals(sentences, recording).filter(
    ({startSec, endSec}) => endSec > startSec,
  );
  if (recording.markerSecs.length > 0) {
    return splitAtMarkers(recording, narratedIntervals);
  }
  if (narratedIntervals.length > 0) {
    return addSilentSteps(narratedIntervals, sentences, recording);
  }
  const video = {startSec: 0, endSec: recording.durationSec};
  return splitInterval(video, findPictureChanges(recording.frames, video));
}

/** A warning or an instruction that falls between steps stays with the step before it. Other talk there is dropped. */
function isCautionOrInstruction(sentence) {
  return sentence.cautionScore > 0 || (scoreAction(sentence) > 0 && !isClosing(sentence.text));
}

/**
 * Divides a recording into 1 to 60 segments, in order and without overlap, and assigns its sentences to them.
 * @returns {{introduction: object[], segments: {startSec: number, endSec: number, sentences: object[]}[]}}
 */
export function segmentRecording(sentences, recording) {
  const intervals = limitIntervalCount(findIntervals(sentences, recording), MAX_STEP_COUNT);
  const segments = intervals.map((interval) => ({...interval, sentences: []}));
  // An author taps "Next step" while already speaking, so there the larger part of a sentence decides.
  const getTimeSec = recording.markerSecs.length > 0 ? getMiddleSec : getActionSec;
  const introduction = [];
  sentences.forEach((sentence, index) => {
    const timeSec = getTimeSec(sentence);
    const segment = segments.findLast(({startSec}) => startSec <= timeSec);
    if (!segment || (segment === segments[0] && index === introduction.length && isPreamble(sentence))) {
      introduction.push(sentence);
    } else if (timeSec < segment.endSec || isCautionOrInstruction(sentence)) {
      segment.sentences.push(sentence);
    }
  });
  return {introduction, segments};
}
