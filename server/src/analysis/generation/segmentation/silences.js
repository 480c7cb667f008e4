import {splitInterval, subtractInterval} from './intervals.js';
import {findPictureChanges} from './picture.js';

const MIN_SILENCE_SEC = 120;
// The action that was named last is taken to go on for this long after the words end.
const ACTION_SEC = 20;
const MIN_SILENT_STEP_SEC = 20;

function listSilences(passages, durationSec) {
  return [null, ...passages]
    .map((passage, index) => ({
      isFirst: !passage,
      startSec: passage?.endSec ?? 0,
      endSec: passages[index]?.startSec ?? durationSec,
    }))
    .filter(({startSec, endSec}) => endSec - startSec >= MIN_SILENCE_SEC)
    .map(({isFirst, startSec, endSec}) => ({startSec: isFirst ? 0 : startSec + ACTION_SEC, endSec}));
}

/** Adds steps for work done in long silences, where the picture changes. */
export function addSilentSteps(intervals, passages, {durationSec, frames}) {
  let result = intervals;
  for (const silence of listSilences(passages, durationSec)) {
    const changeSecs = findPictureChanges(frames, silence, MIN_SILENT_STEP_SEC);
    if (changeSecs.length > 0) {
      result = [
        ...result.flatMap((interval) => subtractInterval(interval, silence)),
        ...splitInterval(silence, changeSecs),
      ];
    }
  }
  return result.toSorted((first, second) => first.startSec - second.startSec);
}
