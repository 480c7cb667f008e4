/** Cuts an interval at `boundarySecs`, which must be in order and inside it. */
export function splitInterval({startSec, endSec}, boundarySecs) {
  return [startSec, ...boundarySecs].map((timeSec, index) => ({
    startSec: timeSec,
    endSec: boundarySecs[index] ?? endSec,
  }));
}

/** Returns the zero to two parts of `interval` outside `removed`. */
export function subtractInterval(interval, removed) {
  return [
    {startSec: interval.startSec, endSec: Math.min(interval.endSec, removed.startSec)},
    {startSec: Math.max(interval.startSec, removed.endSec), endSec: interval.endSec},
  ].filter(({startSec, endSec}) => endSec > startSec);
}

/** Joins the shortest neighbours until at most `maxCount` intervals remain. */
export function limitIntervalCount(intervals, maxCount) {
  let limited = intervals;
  while (limited.length > maxCount) {
    const pairs = limited.slice(1).map(({endSec}, index) => ({startSec: limited[index].startSec, endSec}));
    const durationSecs = pairs.map(({startSec, endSec}) => endSec - startSec);
    const index = durationSecs.indexOf(Math.min(...durationSecs));
    limited = limited.toSpliced(index, 2, pairs[index]);
  }
  return limited;
}
