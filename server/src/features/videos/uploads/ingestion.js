import {createReadStream} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import pLimit from 'p-limit';
import {VIDEO_FILE} from '../../../analysis/files.js';
import {getAssetKey} from '../../../base/storage/keys.js';
import {startConversion} from '../processing/conversionJob.js';
import {PARENT_KINDS} from '../processing/processingState.js';
import {closeUpload, deleteFilesOfDeletedUpload, downloadVideo} from '../videoFiles.js';
import {getNarrationColumns} from '../videos.js';

// A write mostly waits, for the disk's sync or the store's reply.
const WRITE_CONCURRENCY = 8;

/** An SOP can have several uploads. Its job concerns the one that was completed last. */
async function getAssetId(knex, {kind, parentId}) {
  const {assetId} = await knex('uploads')
    .where(PARENT_KINDS[kind].uploadColumn, parentId)
    .orderByRaw('received_at desc nulls last')
    .first('assetId');
  return assetId;
}

/** Settles only when no write is in flight, so that none can follow the cleanup after a failure. */
async function storeFiles({storage}, run, assetId, {files, outputDirectory}) {
  const limit = pLimit(WRITE_CONCURRENCY);
  const errors = [];
  await limit.map(files, async (fileName) => {
    if (errors.length === 0 && !run.signal.aborted) {
      const source = createReadStream(join(outputDirectory, fileName));
      await storage.write(getAssetKey(assetId, fileName), source).catch((error) => errors.push(error));
    }
  });
  run.signal.throwIfAborted();
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function ingestAndStore(dependencies, run, assetId) {
  const outputDirectory = join(run.directory, 'output');
  await mkdir(outputDirectory);
  const result = await dependencies.analysis.ingestVideo({
    inputPath: await downloadVideo(dependencies, assetId, run),
    outputDirectory,
    speechContext: run.speechContext,
    onProgress: (fraction) => run.reportProgress('converting', fraction),
    signal: run.signal,
  });
  await storeFiles(dependencies, run, assetId, {files: result.files, outputDirectory});
  await rm(outputDirectory, {recursive: true});
  return result;
}

async function storeVideo(dependencies, run, assetId) {
  run.reportProgress('converting', 0);
  const {durationSec, files, frameSecs, recording} = await ingestAndStore(dependencies, run, assetId);
  await run.commit(async (transaction, parent) => {
    // A concurrent run of the same job has stored it.
    if (parent.videoId) {
      return;
    }
    const columns = {durationSec, frameSecs: JSON.stringify(frameSecs), ...getNarrationColumns(recording)};
    await transaction('videos').insert({id: assetId, ...columns});
    await transaction(PARENT_KINDS[run.kind].table).where({id: run.parentId}).update({videoId: assetId});
    if (files.includes(VIDEO_FILE)) {
      await closeUpload(transaction, assetId, {status: 'stored'});
    } else {
      await startConversion(transaction, assetId, parent.workspaceId);
    }
  });
}

/** Turns the received upload of the run's SOP or attempt into a video that can be analyzed. Returns the video's id. */
export async function ingestUpload(dependencies, run) {
  const assetId = await getAssetId(dependencies.knex, run);
  try {
    await storeVideo(dependencies, run, assetId);
    return assetId;
  } catch (error) {
    await deleteFilesOfDeletedUpload(dependencies.knex, assetId);
    throw error;
  }
}

export async function rejectUpload(transaction, run, errorCode) {
  await closeUpload(transaction, await getAssetId(transaction, run), {status: 'rejected', errorCode});
}
