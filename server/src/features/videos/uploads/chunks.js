import {randomUUID} from 'node:crypto';
import {ApiError, requireFound} from '../../../base/errors.js';
import {lockParent, startProcessing} from '../processing/processingState.js';
import {getChunkPrefix} from '../../../base/storage/keys.js';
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

function commitChunk(knex, upload, {offset, byteCount, storageKey}) {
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
    const [updatedUpload] = await transaction('uploads')
      .where({assetId})
      .update({receivedBytes, status: isComplete ? 'received' : 'receiving', updatedAt: transaction.fn.now()}, '*');
    if (isComplete) {
      await startProcessing(transaction, kind, parent);
    }
    return updatedUpload;
  });
}

/**
 * No lock is held while bytes arrive: each request writes its own object and the first to finish is kept, so a stalled
 * request, in this process or another, never blocks the one that resumes the upload.
 */
async function appendChunk({knex, storage}, upload, source) {
  const storageKey = `${getChunkPrefix(upload.assetId)}/${randomUUID()}`;
  const byteCount = await storeChunk(storage, storageKey, source);
  try {
    return await commitChunk(knex, upload, {offset: upload.receivedBytes, byteCount, storageKey});
  } catch (error) {
    // After a database error the commit may have happened, so the object must stay.
    if (error instanceof ApiError) {
      await storage.delete(storageKey);
    }
    throw error;
  }
}

/**
 * Stores the bytes of `source`, which start at `offset`, as far as they arrive, and returns the updated upload.
 * With `shouldSkipStored`, `offset` may be below the stored offset: iOS repeats a broken request from its first byte.
 */
export async function appendBytes(dependencies, upload, {offset, source, shouldSkipStored}) {
  const skipBytes = shouldSkipStored ? Math.max(0, upload.receivedBytes - offset) : 0;
  requireOffset(upload, offset + skipBytes);
  let updatedUpload = upload;
  for await (const chunk of splitIntoChunks(source, {skipBytes, maxBytes: upload.sizeBytes - upload.receivedBytes})) {
    updatedUpload = await appendChunk(dependencies, updatedUpload, chunk);
  }
  if (updatedUpload === upload && skipBytes === 0) {
    throw new ApiError('invalid_request', `request body at offset ${offset} is empty`);
  }
  return updatedUpload;
}
