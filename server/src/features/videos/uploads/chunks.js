import {randomUUID} from 'node:crypto';
import {ApiError, requireFound} from '../../../base/errors.js';
import {getRequesterColumns, lockParent, startProcessing} from '../processing/processingState.js';
import {getChunkPrefix} from '../../../base/storage/keys.js';
import {loadUserActor} from '../../workspaces/actors.js';
import {authorize} from '../../workspaces/authorization.js';
import {getParentKey} from './access.js';
import {splitIntoChunks} from './requestBody.js';

// Enough for 500 MB in chunks of 64 KB.
export const MAX_CHUNK_COUNT = 10_000;

function requireOffset({receivedBytes, status}, offset) {
  if (offset !== receivedBytes || status !== 'receiving') {
    const message = `offset ${offset} cannot be appended to stored offset ${receivedBytes} with status "${status}"`;
    throw new ApiError('offset_mismatch', message, {offset: receivedBytes});
  }
}

/** Streams `source` to `storageKey` and returns its length. */
async function storeChunk(storage, storageKey, source) {
  let byteCount = 0;
  async function* countBytes() {
    for await (const buffer of source) {
      byteCount += buffer.length;
      yield buffer;
    }
  }
  await storage.write(storageKey, countBytes());
  return byteCount;
}

async function requireChunkQuota(transaction, assetId) {
  const [{count}] = await transaction('uploadChunks').where({assetId}).count();
  if (Number(count) + 1 >= MAX_CHUNK_COUNT) {
    throw new ApiError('invalid_request', `an upload has at most ${MAX_CHUNK_COUNT} chunks; send the rest in one`);
  }
}

/** The job stores the upload that was received last, if its SOP has no video. The old video stays with its revisions. */
async function selectReplacement(transaction, {assetId, sopId}) {
  const receivedAt = transaction.raw('clock_timestamp()');
  await transaction('uploads').where({assetId}).update({receivedAt});
  await transaction('sops').where({id: sopId}).update({videoId: null});
}

/** Makes the sender the author of the video's revision. They are authorized again, because one request can last hours. */
async function recordSender(transaction, sop, senderId) {
  const member = authorize(await loadUserActor(transaction, senderId, sop.workspaceId), 'editSops', sop);
  await transaction('sops').where({id: sop.id}).update(getRequesterColumns(member));
}

function commitChunk(knex, upload, {offset, byteCount, storageKey, senderId}) {
  const {assetId} = upload;
  const {kind, parentId} = getParentKey(upload);
  return knex.transaction(async (transaction) => {
    const parent = await lockParent(transaction, kind, {id: parentId});
    const currentUpload = parent && (await transaction('uploads').where({assetId}).first());
    requireOffset(requireFound(currentUpload, `upload ${upload.id}`), offset);

    const receivedBytes = offset + byteCount;
    const isComplete = receivedBytes === upload.sizeBytes;
    if (!isComplete) {
      await requireChunkQuota(transaction, assetId);
    }
    await transaction('uploadChunks').insert({assetId, startOffset: offset, storageKey});
    await transaction('uploads')
      .where({assetId})
      .update({receivedBytes, status: isComplete ? 'received' : 'receiving', updatedAt: transaction.fn.now()});
    const isReplacement = kind === 'sop' && parent.revision > 0;
    if (isComplete && isReplacement) {
      await selectReplacement(transaction, upload);
    }
    if (isComplete) {
      if (kind === 'sop') {
        await recordSender(transaction, parent, senderId);
      }
      await startProcessing(transaction, kind, parent);
    }
  });
}

/**
 * Stores `source` at `offset`, and returns its length. No lock is held while bytes arrive: each request writes its own
 * object and the first to finish is kept, so a stalled request, in any process, never blocks the one that resumes.
 */
async function appendChunk(dependencies, upload, {offset, source, shouldSkipStored, senderId}) {
  const {knex, storage} = dependencies;
  const storageKey = `${getChunkPrefix(upload.assetId)}/${randomUUID()}`;
  const byteCount = await storeChunk(storage, storageKey, source);

  async function appendUnstoredPart(error) {
    const overlapBytes = error.code === 'offset_mismatch' ? error.details.offset - offset : 0;
    if (!shouldSkipStored || overlapBytes <= 0) {
      throw error;
    }
    if (overlapBytes < byteCount) {
      const part = await storage.read(storageKey, {start: overlapBytes, end: byteCount - 1});
      await appendChunk(dependencies, upload, {
        offset: offset + overlapBytes,
        source: part,
        shouldSkipStored,
        senderId,
      });
    }
  }

  try {
    await commitChunk(knex, upload, {offset, byteCount, storageKey, senderId});
  } catch (error) {
    // After a database error the commit may have happened, so the object must stay.
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await appendUnstoredPart(error).finally(() => storage.delete(storageKey));
  }
  return byteCount;
}

/**
 * Stores the bytes of `source`, which start at `offset`, as far as they arrive, and returns the updated upload.
 * With `shouldSkipStored` they may overlap stored bytes: iOS repeats a broken request from its first byte, and the
 * broken one can be committed while the repetition arrives. An SOP's upload needs `senderId`, the sending user's id.
 */
export async function appendBytes(dependencies, upload, {offset, source, shouldSkipStored, senderId}) {
  requireOffset(upload, shouldSkipStored ? Math.max(offset, upload.receivedBytes) : offset);
  let position = offset;
  for await (const chunk of splitIntoChunks(source, upload.sizeBytes - offset)) {
    position += await appendChunk(dependencies, upload, {offset: position, source: chunk, shouldSkipStored, senderId});
  }
  if (position === offset) {
    throw new ApiError('invalid_request', `request body at offset ${offset} is empty`);
  }
  const updatedUpload = await dependencies.knex('uploads').where({assetId: upload.assetId}).first();
  return requireFound(updatedUpload, `upload ${upload.id}`);
}
