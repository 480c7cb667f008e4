import {ApiError, requireFound} from '../../../base/errors.js';
import {failProcessing, lockParent} from '../processing/processingState.js';

async function deleteEmptySop(transaction, {id, videoId, revision}) {
  if (videoId !== null || revision > 0) {
    throw new ApiError('video_exists', `SOP ${id} already has a stored video or steps`);
  }
  await transaction('sops').where({id}).delete();
}

/** The row stays, so that discarding cannot get around the limit on failed attempts. */
async function expireAttempt(transaction, {id, videoId, status}) {
  if (videoId !== null || status === 'processing') {
    throw new ApiError('video_exists', `attempt ${id} has already received its video`);
  }
  if (status === 'uploading') {
    await failProcessing(transaction, 'attempt', id, 'upload_expired');
    await transaction('uploads').where({attemptId: id}).delete();
  }
}

/** Undoes an unfinished upload. The sender's view may be stale, so the condition is checked under the row's lock. */
export function discardUpload(knex, {kind, parentId}) {
  return knex.transaction(async (transaction) => {
    const parent = requireFound(await lockParent(transaction, kind, {id: parentId}), `${kind} ${parentId}`);
    await (kind === 'sop' ? deleteEmptySop : expireAttempt)(transaction, parent);
  });
}
