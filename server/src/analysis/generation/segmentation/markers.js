import {splitInterval} from './intervals.js';

const MIN_MARKER_GAP_SEC = 1;
// An author who marks nothing for longer than this has probably forgotten to.
const MAX_MARKED_STEP_SEC = 90;
const MIN_ADDED_STEP_SEC = 10;

/** Sorts markers, and drops double taps and those at either end of the video. */
export function cleanMarkers(markerSecs, durationSec) {
  const acceptedSecs = [];
  for (const markerSec of markerSecs.toSorted((first, second) => first - second)) {
    if (markerSec - (acceptedSecs.at(-1) ?? 0) >= MIN_MARKER_GAP_SEC && durationSec - markerSec >= MIN_MARKER_GAP_SEC) {
      acceptedSecs.push(markerSec);
    }
  }
  return acceptedSecs;
}

/** Cuts the video at every marker. Only a very long part is cut further, where the narration starts a step. */
export function splitAtMarkers({markerSecs, durationSec}, narratedIntervals) {
  return splitInterval({startSec: 0, endSec: durationSec}, markerSecs).flatMap((interval) => {
    const {startSec, endSec} = interval;
    const boundarySecs = narratedIntervals
      .slice(1)
      .map((narrated) => narrated.startSec)
      .filter((timeSec) => Math.min(timeSec - startSec, endSec - timeSec) >= MIN_ADDED_STEP_SEC);
    return endSec - startSec > MAX_MARKED_STEP_SEC ? splitInterval(interval, boundarySecs) : [interval];
  });
}
