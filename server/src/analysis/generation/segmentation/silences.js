import {splitInterval, subtractInterval} from './intervals.js';
import {findPictureChanges} from './picture.js';

const MIN_SILENCE_SEC = 60;
// The action that was named last is taken to go on for this long after the words end.
const ACTION_SEC = 20;
const MIN_SILENT_STEP_SEC = 20;

function listSilences(sentences, durationSec) {
  return [null, ...sentences]
    .map((sentence, index) => ({
      isFirst: !sentence,
      startSec: sentence?.endSec ?? 0,
      endSec: sentences[index]?.startSec ?? durationSec,
    }))
    .filter(({startSec, endSec}) => endSec - startSec >= MIN_SILENCE_SEC)
    .map(({isFirst, startSec, endSec}) => ({startSec: isFirst ? 0 : startSec + ACTION_SEC, endSec}));
}

/** Adds steps for work done in long silences, where the picture changes. */
export function addSilentSteps(intervals, sentences, {durationSec, frames}) {
  let result = intervals;
  for (const silence of listSilences(sentences, durationSec)) {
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
