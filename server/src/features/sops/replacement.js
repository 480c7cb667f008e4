// A replacement is one more upload of an SOP. Nothing else changes until its last byte starts the SOP's job, and each
// revision keeps the video that it was made with.
import {IDLE_PROCESSING_COLUMNS, serializeMarkers} from '../videos/processing/processingState.js';
import {insertUpload, requireAllowedSize, requireUploadQuota} from '../videos/uploads/uploads.js';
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

/** Returns the SOP to its state before the replacement. `sop` is from `lockSop`, so `videoId` is the revision's. */
export async function cancelReplacement(transaction, {id, videoId}) {
  await transaction('sops')
    .where({id})
    .update({...IDLE_PROCESSING_COLUMNS, status: 'ready', videoId, outline: null});
}
