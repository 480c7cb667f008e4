// A replacement is one more upload of an SOP. Nothing else changes until its last byte starts the SOP's job, and each
// revision keeps the video that it was made with.
import {IDLE_PROCESSING_COLUMNS, serializeMarkers, startProcessing} from '../videos/processing/processingState.js';
import {insertUpload, requireAllowedSize, requireUploadQuota} from '../videos/uploads/uploads.js';
import {findVideo} from '../videos/videos.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {requireNotArchived, requireRevisionQuota, requireSteps} from './preconditions.js';
import {lockSop} from './queries.js';

/** Returns the row of the upload. A repeated call returns the same row. */
export function createReplacement(knex, member, sopId, {id, sizeBytes, markerSecs}) {
  requireAllowedSize(sizeBytes);
  const {workspaceId} = member;
  return knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const sop = await lockSop(transaction, sopId);
    const repeatedUpload = await transaction('uploads').where({id, sizeBytes, sopId}).first();
    if (repeatedUpload) {
      return repeatedUpload;
    }
    requireSteps(sop);
    requireNotArchived(sop);
    requireRevisionQuota(sop);
    await requireUploadQuota(transaction, workspaceId);
    return insertUpload(transaction, {id, workspaceId, sopId, sizeBytes, markerSecs: serializeMarkers(markerSecs)});
  });
}

/** The latest replacement that was received, and is neither rejected nor in a revision. */
function findSupersededUpload(transaction, sopId) {
  const usedIds = transaction('sopRevisions').where({sopId}).whereNotNull('videoId').select('videoId');
  return transaction('uploads')
    .where({sopId})
    .whereIn('status', ['received', 'stored'])
    .whereNotIn('assetId', usedIds)
    .orderBy('receivedAt', 'desc')
    .first('assetId');
}

/**
 * Returns the locked `sop` to its state before a rejected replacement, and restarts the job of a replacement or outline
 * that it superseded. `revisionVideoId` is the video of the latest revision.
 */
export async function cancelReplacement(transaction, sop, revisionVideoId) {
  const upload = await findSupersededUpload(transaction, sop.id);
  let videoId = revisionVideoId;
  if (upload) {
    // The job ingests the upload with the latest `receivedAt`, unless `videoId` says that it is stored.
    await transaction('uploads')
      .where({assetId: upload.assetId})
      .update({receivedAt: transaction.raw('clock_timestamp()')});
    videoId = (await findVideo(transaction, upload.assetId))?.id ?? null;
  }
  await transaction('sops')
    .where({id: sop.id})
    .update({...IDLE_PROCESSING_COLUMNS, status: 'ready', videoId});
  if (upload || sop.outline) {
    await startProcessing(transaction, 'sop', sop);
  }
}
