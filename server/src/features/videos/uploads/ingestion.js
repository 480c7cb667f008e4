import {createReadStream, createWriteStream} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {PARENT_KINDS} from '../processing/processingState.js';
import {enqueueJob} from '../../../base/jobs/queue.js';
import {getAssetKey, getAssetPrefix, getChunkPrefix} from '../../../base/storage/keys.js';
import {getNarrationColumns} from '../videos.js';
import {readChunks} from './chunks.js';

async function getAssetId(knex, {kind, parentId}) {
  const {assetId} = await knex('uploads').where(PARENT_KINDS[kind].uploadColumn, parentId).first('assetId');
  return assetId;
}

/** Gives the upload its final status, and discards the original bytes. */
async function closeUpload(transaction, assetId, {status, errorCode = null}) {
  await transaction('uploads').where({assetId}).update({status, errorCode, updatedAt: transaction.fn.now()});
  await transaction('uploadChunks').where({assetId}).delete();
  await enqueueJob(transaction, 'deleteFiles', {prefix: getChunkPrefix(assetId)});
}

async function convertAndStore(dependencies, run, assetId) {
  const {analysis, storage} = dependencies;
  const inputPath = join(run.directory, 'upload');
  const outputDirectory = join(run.directory, 'output');
  await mkdir(outputDirectory);
  await pipeline(readChunks(dependencies, assetId), createWriteStream(inputPath), {signal: run.signal});
  const result = await analysis.ingestVideo({
    inputPath,
    outputDirectory,
    speechContext: run.speechContext,
    onProgress: (fraction) => run.reportProgress('converting', fraction),
    signal: run.signal,
  });
  for (const fileName of result.files) {
    run.signal.throwIfAborted();
    await storage.write(getAssetKey(assetId, fileName), createReadStream(join(outputDirectory, fileName)));
  }
  await Promise.all([inputPath, outputDirectory].map((path) => rm(path, {recursive: true})));
  return result;
}

async function storeVideo(dependencies, run, assetId) {
  run.reportProgress('converting', 0);
  const {durationSec, frameSecs, recording} = await convertAndStore(dependencies, run, assetId);
  await run.commit(async (transaction) => {
    await transaction('videos')
      .insert({id: assetId, durationSec, frameSecs: JSON.stringify(frameSecs), ...getNarrationColumns(recording)})
      .onConflict('id')
      .ignore();
    await transaction(PARENT_KINDS[run.kind].table).where({id: run.parentId}).update({videoId: assetId});
    await closeUpload(transaction, assetId, {status: 'stored'});
  });
}

/** Turns the received upload of the run's SOP or attempt into a stored video. Returns the video's id. */
export async function ingestUpload(dependencies, run) {
  const {knex} = dependencies;
  const assetId = await getAssetId(knex, run);
  try {
    await storeVideo(dependencies, run, assetId);
    return assetId;
  } catch (error) {
    // The job that a deletion enqueued may have run before this run wrote its files.
    if (!(await knex('uploads').where({assetId}).first('id'))) {
      await enqueueJob(knex, 'deleteFiles', {prefix: getAssetPrefix(assetId)});
    }
    throw error;
  }
}

export async function rejectUpload(transaction, run, errorCode) {
  await closeUpload(transaction, await getAssetId(transaction, run), {status: 'rejected', errorCode});
}
