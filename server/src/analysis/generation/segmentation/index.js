import {MAX_STEP_COUNT} from '../../validation.js';
import {MIN_ACTION_SCORE} from '../passages.js';
import {hasLightVerb} from '../verbClasses.js';
import {limitIntervalCount, splitInterval} from './intervals.js';
import {addMarkers, splitAtMarkers} from './markers.js';
import {findPictureChanges} from './picture.js';
import {addSilentSteps} from './silences.js';

// Between an author's markers, only a lasting change of the picture is another step.
const MIN_MARKED_PICTURE_STEP_SEC = 30;
const FETCHING_VERB = /^(take|grab|get|find)$/;
const MAX_PREPARATION_SEC = 8;

function segmentPicture(recording) {
  const minGapSec = recording.markerSecs.length > 0 ? MIN_MARKED_PICTURE_STEP_SEC : undefined;
  return splitAtMarkers(recording).flatMap((interval) =>
    splitInterval(interval, findPictureChanges(recording.frames, interval, minGapSec)),
  );
}

/** Joins a brief step that only fetches something to the step that uses it: "take the screws", "put them on". */
export function joinPreparations(intervals, passages) {
  const isPreparation = ({startSec, endSec}) => {
    const actions = passages
      .filter((passage) => startSec <= passage.startSec && passage.startSec < endSec)
      .flatMap((passage) => passage.actions.filter(({score}) => score >= MIN_ACTION_SCORE));
    const isFetching = ({verb, clause}) => FETCHING_VERB.test(verb) && hasLightVerb(clause);
    return endSec - startSec <= MAX_PREPARATION_SEC && actions.every(isFetching);
  };
  const joined = [];
  for (const interval of intervals) {
    const isPrepared = joined.at(-1)?.endSec === interval.startSec && isPreparation(joined.at(-1));
    joined.push(isPrepared ? {...interval, startSec: joined.pop().startSec} : interval);
  }
  return joined;
}

/**
 * Completes the steps that were found in the narration with the markers and the picture, and assigns the passages.
 * A passage between two steps stays with the earlier one, as `trailingPassages`.
 * @returns {{introduction: Passage[], segments: object[]}} 1 to 60 segments in order and without overlap, each
 *   `{startSec, endSec, passages, trailingPassages}`.
 */
export function segmentRecording(narratedIntervals, passages, recording) {
  const intervals =
    narratedIntervals.length > 0
      ? addSilentSteps(addMarkers(narratedIntervals, passages, recording), passages, recording)
      : segmentPicture(recording);
  const segments = limitIntervalCount(intervals, MAX_STEP_COUNT).map((interval) => ({
    ...interval,
    passages: [],
    trailingPassages: [],
  }));
  const introduction = [];
  for (const passage of passages) {
    const middleSec = (passage.startSec + passage.endSec) / 2;
    const segment = segments.findLast(({startSec, speechStartSec}) => (speechStartSec ?? startSec) <= middleSec);
    if (segment) {
      (passage.startSec < segment.endSec ? segment.passages : segment.trailingPassages).push(passage);
    } else {
      introduction.push(passage);
    }
  }
  return {introduction, segments};
}
