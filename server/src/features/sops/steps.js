import {randomUUID} from 'node:crypto';
import {findNearestFrameSec} from '../../analysis/files.js';
import {trimToNull} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';

function requireValidTimes({startSec, endSec}, index, durationSec) {
  // Clients know the duration in whole seconds.
  const maxSec = Math.ceil(durationSec);
  if (startSec > maxSec || endSec > maxSec) {
    throw new ApiError('invalid_request', `steps[${index}] has a time after the video's end at ${maxSec} s`);
  }
  if (startSec !== null && endSec !== null && endSec < startSec) {
    throw new ApiError('invalid_request', `steps[${index}].endSec ${endSec} is before startSec ${startSec}`);
  }
}

function createStep(input, index, video) {
  const {startSec = null, endSec = null, imageSec = startSec} = input;
  requireValidTimes({startSec, endSec}, index, video.durationSec);
  const frameSec = findNearestFrameSec(video.frameSecs, imageSec);
  return {
    id: input.id?.toLowerCase() ?? randomUUID(),
    index,
    title: input.title.trim(),
    detail: input.detail?.trim() ?? '',
    caution: trimToNull(input.caution),
    startSec,
    endSec,
    imageSec: frameSec,
    annotation: frameSec === null ? null : (input.annotation ?? null),
    isCritical: input.isCritical ?? false,
    needsReview: input.needsReview ?? false,
  };
}

/** Turns an author's or analyzer's steps into `sop_steps` columns. Throws `invalid_request`. */
export function createSteps(inputs, video) {
  const steps = inputs.map((input, index) => createStep(input, index, video));
  if (new Set(steps.map((step) => step.id)).size < steps.length) {
    throw new ApiError('invalid_request', 'two steps have the same id');
  }
  return steps;
}
