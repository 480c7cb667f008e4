import {getClip} from '../../../base/components/video/intervals';
import {createPlaceholderTitle, getWrittenTitle, hasPlaceholderTitle} from './placeholderTitle';

const MIN_CLIP_SEC = 0.5;
const DEFAULT_CLIP_SEC = 5;
// Matches a sentence with its trailing whitespace. A period inside a number such as 2.5 does not end one.
const SENTENCE_PATTERN = /[\s\S]+?(?:[.!?]\s+|\n+|$)/g;

export const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns `clip` with its `field`, 'startSec' or 'endSec', at the tenth of a second nearest `timeSec` that leaves a clip. */
export function trimClip({startSec, endSec}, field, timeSec) {
  const roundedSec = Math.round(timeSec * 10) / 10;
  return field === 'startSec'
    ? {startSec: Math.max(0, Math.min(roundedSec, endSec - MIN_CLIP_SEC)), endSec}
    : {startSec, endSec: Math.max(roundedSec, Math.min(endSec, startSec + MIN_CLIP_SEC))};
}

/** Returns the times of `step` when it starts at `timeSec`. Its end moves only if the clip would be empty. */
export function moveStart({endSec}, timeSec, durationSec) {
  const startSec = Math.min(timeSec, durationSec - MIN_CLIP_SEC);
  const isEndValid = endSec !== null && endSec - startSec >= MIN_CLIP_SEC;
  return {startSec, endSec: isEndValid ? endSec : Math.min(startSec + DEFAULT_CLIP_SEC, durationSec)};
}

/** Returns the times of `step` when it ends at `timeSec`. Its start moves only if the clip would be empty. */
export function moveEnd({startSec}, timeSec, durationSec) {
  const endSec = Math.min(Math.max(timeSec, MIN_CLIP_SEC), durationSec);
  const isStartValid = startSec !== null && endSec - startSec >= MIN_CLIP_SEC;
  return {startSec: isStartValid ? startSec : Math.max(endSec - DEFAULT_CLIP_SEC, 0), endSec};
}

export function canSplitStep(step, timeSec) {
  return getClip(step) !== null && timeSec - step.startSec >= MIN_CLIP_SEC && step.endSec - timeSec >= MIN_CLIP_SEC;
}

export function canMarkBoundary(step, timeSec, durationSec) {
  return timeSec - (step.startSec ?? 0) >= MIN_CLIP_SEC && durationSec - timeSec >= MIN_CLIP_SEC;
}

export function findNearestFrameIndex(frames, timeSec) {
  const distances = frames.map((frame) => Math.abs(frame.timeSec - timeSec));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the image fields for a clip: its own image if that is inside it, or else the frame nearest its middle. */
export function chooseImage({startSec, endSec, imageSec, imageUrl, annotation}, frames) {
  if (imageSec !== null && imageSec >= startSec && imageSec <= endSec) {
    return {imageSec, imageUrl, annotation};
  }
  const middleSec = (startSec + endSec) / 2;
  const frame = frames[findNearestFrameIndex(frames, middleSec)];
  return {imageSec: frame?.timeSec ?? middleSec, imageUrl: frame?.url ?? null, annotation: null};
}

/** Returns `step` ending and `nextStep` starting at `timeSec`. An image follows its clip unless it is annotated. */
export function markBoundary(step, nextStep, {timeSec, durationSec, frames}) {
  return [
    {...step, ...moveEnd(step, timeSec, durationSec)},
    {...nextStep, ...moveStart(nextStep, timeSec, durationSec)},
  ].map((part) => (part.annotation ? part : {...part, ...chooseImage(part, frames)}));
}

/**
 * Returns two steps that meet at `timeSec`. The sentences of the detail are divided in proportion to time.
 * Both keep the caution, and the second, which has `newTitle` or repeats the title, is flagged for wording.
 */
export function splitStep(step, {timeSec, newId, newTitle, frames}) {
  const title = newTitle ?? (hasPlaceholderTitle(step) ? createPlaceholderTitle(timeSec) : step.title);
  const sentences = step.detail.match(SENTENCE_PATTERN) ?? [];
  const ratio = (timeSec - step.startSec) / (step.endSec - step.startSec);
  const firstCount = Math.max(1, Math.round(ratio * sentences.length));
  return [
    {...step, endSec: timeSec, detail: sentences.slice(0, firstCount).join('').trim()},
    {
      ...step,
      id: newId,
      title,
      startSec: timeSec,
      detail: sentences.slice(firstCount).join('').trim(),
      needsReview: true,
    },
  ].map((part) => ({...part, ...chooseImage(part, frames)}));
}

function joinTexts(texts) {
  return [...new Set(texts.map((text) => text.trim()))].filter(Boolean).join('\n');
}

/** Returns true when the footage between the clips of `first` and `second` belongs to one of `steps`. */
export function areClipsApart(first, second, steps) {
  const gapStartSec = Math.min(first.endSec, second.endSec);
  const gapEndSec = Math.max(first.startSec, second.startSec);
  const isInGap = (clip) => Math.min(clip.endSec, gapEndSec) - Math.max(clip.startSec, gapStartSec) >= MIN_CLIP_SEC;
  return [first, second].every(getClip) && steps.filter(getClip).some(isInGap);
}

/**
 * Returns one step with the text of both. The second title moves into the detail unless either already says it.
 * Its clip spans both clips, or is the first one when they are apart among `steps`.
 */
export function mergeSteps(first, second, steps = []) {
  const clips = (areClipsApart(first, second, steps) ? [first] : [first, second]).map(getClip).filter(Boolean);
  const secondTitle = getWrittenTitle(second);
  const title = getWrittenTitle(first) || secondTitle || first.title;
  const isTitleRepeated = [title, second.detail].some((text) => text.toLowerCase().includes(secondTitle.toLowerCase()));
  const isSecondImageKept = first.imageSec === null || (second.annotation && !first.annotation);
  const {imageSec, imageUrl, annotation} = isSecondImageKept ? second : first;
  return {
    id: first.id,
    title,
    detail: joinTexts([first.detail, isTitleRepeated ? '' : secondTitle, second.detail]),
    caution: joinTexts([first.caution, second.caution]),
    startSec: clips.length > 0 ? Math.min(...clips.map((clip) => clip.startSec)) : null,
    endSec: clips.length > 0 ? Math.max(...clips.map((clip) => clip.endSec)) : null,
    imageSec,
    imageUrl,
    annotation,
    isCritical: first.isCritical || second.isCritical,
    needsReview: first.needsReview || second.needsReview,
  };
}
