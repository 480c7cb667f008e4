import {ApiError, requireFound} from '../../../base/errors.js';
import {failProcessing, lockParent} from '../processing/processingState.js';
import {getParentKey} from './access.js';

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

/** Deletes an upload that is still receiving, and leaves its parent as it is. A rejected one has no bytes to delete. */
export function deleteUpload(knex, upload) {
  const {assetId} = upload;
  const {kind, parentId} = getParentKey(upload);
  return knex.transaction(async (transaction) => {
    await lockParent(transaction, kind, {id: parentId});
    const {status} = requireFound(await transaction('uploads').where({assetId}).first(), `upload ${upload.id}`);
    if (status === 'receiving') {
      await transaction('uploads').where({assetId}).delete();
    } else if (status !== 'rejected') {
      throw new ApiError('video_exists', `upload ${upload.id} has status "${status}"`);
    }
  });
}
