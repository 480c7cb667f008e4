import {formatDuration} from '../../i18n';

/** Returns the `{startSec, endSec}` of a step, or null when it has no playable interval. */
export function getClip({startSec, endSec}) {
  return startSec !== null && endSec > startSec ? {startSec, endSec} : null;
}

export function formatClip({startSec, endSec}) {
  return `${formatDuration(startSec)} – ${formatDuration(endSec)}`;
}

/** Returns the index of the first of `intervals` that contains `timeSec`, or -1. */
export function findIntervalIndex(intervals, timeSec) {
  return intervals.findIndex(({startSec, endSec}) => startSec !== null && timeSec >= startSec && timeSec < endSec);
}

/** Divides 0..`durationSec` at the start times of `steps`, which may be null, repeated or out of order. */
export function createSegments(steps, durationSec) {
  const startSecs = steps.map((step) => step.startSec).filter((sec) => sec !== null && sec < durationSec);
  // The first segment includes whatever precedes the first step.
  const boundarySecs = [0, ...[...new Set(startSecs)].sort((first, second) => first - second).slice(1), durationSec];
  return boundarySecs.slice(1).map((endSec, index) => ({startSec: boundarySecs[index], endSec}));
}
