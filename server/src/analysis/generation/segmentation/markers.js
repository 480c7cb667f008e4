import {splitInterval} from './intervals.js';

const MIN_MARKER_GAP_SEC = 1;
// An author taps "Next step" a little before or after starting to speak of it.
const MAX_MARKER_OFFSET_SEC = 4;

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

/** Returns the start of the detected step that a marker stands for: one that is being announced, or is about to be. */
function findMarkedStartSec(markerSec, intervals, passages) {
  const nextPassage = passages.find(({startSec, endSec}) => (startSec + endSec) / 2 > markerSec);
  const currentPassage = passages.find(({startSec, endSec}) => startSec <= markerSec && markerSec < endSec);
  const isNear = (startSec) => Math.abs(startSec - markerSec) <= MAX_MARKER_OFFSET_SEC;
  const startSecs = intervals.map(({startSec}) => startSec);
  return (
    startSecs.find((startSec) => startSec === nextPassage?.startSec) ??
    startSecs.find((startSec) => isNear(startSec) && (startSec > markerSec || startSec === currentPassage?.startSec)) ??
    null
  );
}

/**
 * Starts a step at each marker and keeps the other detected steps.
 * @returns {{startSec: number, endSec: number, speechStartSec?: number}[]} `speechStartSec` is the detected start that
 *   a marker has replaced.
 */
export function addMarkers(intervals, passages, {markerSecs, durationSec}) {
  const markedStarts = markerSecs.map((markerSec) => ({
    startSec: markerSec,
    speechStartSec: findMarkedStartSec(markerSec, intervals, passages),
  }));
  const distinctStarts = markedStarts.map(({startSec, speechStartSec}, index) => ({
    startSec,
    speechStartSec: markedStarts[index + 1]?.speechStartSec === speechStartSec ? null : speechStartSec,
    endSec: durationSec,
  }));
  const replacedSecs = [...markerSecs, ...markedStarts.map(({speechStartSec}) => speechStartSec)];
  const starts = [...distinctStarts, ...intervals.filter(({startSec}) => !replacedSecs.includes(startSec))];
  return starts
    .toSorted((first, second) => first.startSec - second.startSec)
    .map((interval, index, sorted) => {
      const next = sorted[index + 1];
      const isBeforeMarker = markerSecs.includes(next?.startSec);
      return {
        ...interval,
        endSec: isBeforeMarker ? next.startSec : Math.min(interval.endSec, next?.startSec ?? Infinity),
      };
    });
}

/** Cuts the whole video at its markers. */
export function splitAtMarkers({markerSecs, durationSec}) {
  return splitInterval({startSec: 0, endSec: durationSec}, markerSecs);
}
