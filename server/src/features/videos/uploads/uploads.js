import {deleteOldRefusedVideos, requireAttemptQuota} from './attemptLimits.js';
import {ApiError, requireFound} from '../../../base/errors.js';
import {startConversion} from '../processing/conversionJob.js';
import {failProcessing, IDLE_PROCESSING_COLUMNS, lockParent, PARENT_KINDS} from '../processing/processingState.js';
import {hasConversionStatus} from '../videos.js';
import {lockWorkspace} from '../../workspaces/workspaces.js';

export const MAX_VIDEO_BYTES = 500 * 1024 * 1024;
export const MAX_OPEN_SOP_UPLOADS = 20;
const ABANDONMENT_TIMEOUT = '7 days';

export function serializeUpload({id, receivedBytes, status, errorCode}) {
  return {id, offset: receivedBytes, status, ...(errorCode && {errorCode})};
}

/** The attempt limit bounds the open uploads of trainees. */
export async function requireUploadQuota(transaction, workspaceId) {
  const [{count}] = await transaction('uploads')
    .where({workspaceId, status: 'receiving'})
    .whereNotNull('sopId')
    .count();
  if (Number(count) >= MAX_OPEN_SOP_UPLOADS) {
    throw new ApiError(
      'too_many_uploads',
      `the workspace has ${count} open uploads; the limit is ${MAX_OPEN_SOP_UPLOADS}`,
    );
  }
}

async function reserveAttemptQuota(transaction, {id, assessmentId, status}) {
  // With a new video, a failed attempt counts against the limit again.
  if (status === 'failed') {
    requireAttemptQuota(await transaction('attempts').where({assessmentId}).whereNot({id}));
  }
  await deleteOldRefusedVideos(transaction, assessmentId);
}

async function lockWorkspaceAndParent(transaction, kind, id) {
  const resourceName = `${kind} ${id}`;
  const {workspaceId} = requireFound(
    await transaction(PARENT_KINDS[kind].table).where({id}).first('workspaceId'),
    resourceName,
  );
  await lockWorkspace(transaction, workspaceId);
  return requireFound(await lockParent(transaction, kind, {id}), resourceName);
}

export function requireAllowedSize(sizeBytes) {
  if (sizeBytes > MAX_VIDEO_BYTES) {
    throw new ApiError('video_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_VIDEO_BYTES}`);
  }
}

export async function insertUpload(transaction, columns) {
  const [upload] = await transaction('uploads').insert(columns).onConflict('id').ignore().returning('*');
  if (!upload) {
    throw new ApiError('id_conflict', `id ${columns.id} is already in use`);
  }
  return upload;
}

/** The server still has the uploaded bytes, so the existing upload takes the new `id` and no byte is sent again. */
async function repeatConversion(transaction, {videoId, workspaceId}, id) {
  if (await transaction('uploads').where({id}).whereNot({assetId: videoId}).first('id')) {
    throw new ApiError('id_conflict', `id ${id} is already in use`);
  }
  await startConversion(transaction, videoId, workspaceId);
  const [upload] = await transaction('uploads').where({assetId: videoId}).update({id}).returning('*');
  return upload;
}

/** Creates the upload of an SOP or attempt in place of its unfinished or rejected one. A repeated call returns the row. */
export function createUpload(knex, {id, kind, parentId, sizeBytes}) {
  requireAllowedSize(sizeBytes);
  const {table, uploadColumn} = PARENT_KINDS[kind];
  const parentReference = {[uploadColumn]: parentId};
  return knex.transaction(async (transaction) => {
    const parent = await lockWorkspaceAndParent(transaction, kind, parentId);
    const repeatedUpload = await transaction('uploads')
      .where({id, sizeBytes, ...parentReference})
      .first();
    if (repeatedUpload) {
      return repeatedUpload;
    }
    if (parent.videoId && (await hasConversionStatus(transaction, parent.videoId, 'failed'))) {
      return repeatConversion(transaction, parent, id);
    }
    const hasSteps = kind === 'sop' && parent.revision > 0;
    if (parent.videoId || hasSteps || !['uploading', 'failed'].includes(parent.status)) {
      throw new ApiError('video_exists', `${kind} ${parentId} has already received its video`);
    }
    await transaction('uploads').where(parentReference).delete();
    if (kind === 'sop') {
      await requireUploadQuota(transaction, parent.workspaceId);
    } else {
      await reserveAttemptQuota(transaction, parent);
    }
    await transaction(table)
      .where({id: parentId})
      .update({...IDLE_PROCESSING_COLUMNS, status: 'uploading', updatedAt: transaction.fn.now()});
    return insertUpload(transaction, {id, workspaceId: parent.workspaceId, sizeBytes, ...parentReference});
  });
}

function selectAbandonedParents(knex, kind) {
  const {table, uploadColumn} = PARENT_KINDS[kind];
  const cutoff = knex.raw('now() - ?::interval', [ABANDONMENT_TIMEOUT]);
  return knex(table)
    .where({status: 'uploading'})
    .where('updatedAt', '<', cutoff)
    .whereNotExists(
      knex('uploads')
        .where(uploadColumn, knex.ref(`${table}.id`))
        .where('uploads.updatedAt', '>=', cutoff),
    );
}

async function expireAbandonedUpload(transaction, kind, id) {
  if (await selectAbandonedParents(transaction, kind).where({id}).forNoKeyUpdate().skipLocked().first('id')) {
    await failProcessing(transaction, kind, id, 'upload_expired');
    await transaction('uploads').where(PARENT_KINDS[kind].uploadColumn, id).delete();
  }
}

/** Fails the SOPs and attempts whose upload has stopped, and deletes what was received. A new upload revives them. */
export async function expireAbandonedUploads(knex) {
  // A replacement's SOP does not wait for it.
  await knex('uploads')
    .where({status: 'receiving'})
    .whereRaw('updated_at < now() - ?::interval', [ABANDONMENT_TIMEOUT])
    .whereExists(knex('sops').whereRaw('sops.id = uploads.sop_id and revision > 0'))
    .delete();
  for (const kind of Object.keys(PARENT_KINDS)) {
    for (const id of await selectAbandonedParents(knex, kind).pluck('id')) {
      await knex.transaction((transaction) => expireAbandonedUpload(transaction, kind, id));
    }
  }
}
