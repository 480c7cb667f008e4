import {hasInstructions, segmentInstructions} from './instructions.js';
import {findPictureChanges} from './picture.js';

const MAX_STEP_COUNT = 60;
const MIN_MARKER_GAP_SEC = 1;

const getDuration = ({startSec, endSec}) => endSec - startSec;

function splitInterval({startSec, endSec}, boundarySecs) {
  return [startSec, ...boundarySecs].map((timeSec, index) => ({
    startSec: timeSec,
    endSec: boundarySecs[index] ?? endSec,
  }));
}

/** Sorts markers, and drops double taps and those at either end of the video. */
export function cleanMarkers(markerSecs, durationSec) {
  const kept = [];
  for (const markerSec of markerSecs.toSorted((first, second) => first - second)) {
    if (markerSec - (kept.at(-1) ?? 0) >= MIN_MARKER_GAP_SEC && durationSec - markerSec >= MIN_MARKER_GAP_SEC) {
      kept.push(markerSec);
    }
  }
  return kept;
}

/** Joins the shortest neighbours until the step limit holds. */
function limitIntervalCount(intervals) {
  let limited = intervals;
  while (limited.length > MAX_STEP_COUNT) {
    const pairs = limited.slice(1).map(({endSec}, index) => ({startSec: limited[index].startSec, endSec}));
    const durationSecs = pairs.map(getDuration);
    const index = durationSecs.indexOf(Math.min(...durationSecs));
    limited = limited.toSpliced(index, 2, pairs[index]);
  }
  return limited;
}

function findIntervals(sentences, {title, durationSec, frames, markerSecs}) {
  const video = {startSec: 0, endSec: durationSec};
  if (markerSecs.length > 0) {
    return splitInterval(video, markerSecs);
  }
  const narrated = hasInstructions(sentences)
    ? segmentInstructions(sentences, {title, durationSec}).filter((interval) => getDuration(interval) > 0)
    : [];
  return narrated.length > 0 ? narrated : splitInterval(video, findPictureChanges(frames, video));
}

/** Returns 1 to 60 step intervals, in order and without overlap. */
export function segmentRecording(sentences, recording) {
  return limitIntervalCount(findIntervals(sentences, recording));
}
