// A video that needs encoding is analyzed from its uploaded bytes, and converted by a job of its own. Its upload stays
// `received` until then, so the phone keeps its copy.
import {createReadStream} from 'node:fs';
import {join} from 'node:path';
import {VIDEO_FILE} from '../../../analysis/files.js';
import {AnalysisError} from '../../../base/AnalysisError.js';
import {enqueueFairJob} from '../../../base/jobs/fairQueue.js';
import {probeMedia} from '../../../base/media/probe.js';
import {withTemporaryDirectory} from '../../../base/media/temporaryDirectory.js';
import {getAssetKey} from '../../../base/storage/keys.js';
import {closeUpload, deleteFilesOfDeletedUpload, downloadVideo, setUploadStatus} from '../videoFiles.js';
import {hasConversionStatus} from '../videos.js';
import {RUN_TIMEOUT_MS} from './processingRun.js';

const TASK_NAME = 'convertVideo';
// With the queue's backoff, these attempts span about a day.
const MAX_CONVERSION_ATTEMPTS = 14;

/** The job's key is the video's id. */
export async function startConversion(transaction, videoId, workspaceId) {
  await setUploadStatus(transaction, videoId, {status: 'received'});
  await transaction('videos').where({id: videoId}).update({conversionStatus: 'pending'});
  const options = {key: videoId, maxAttempts: MAX_CONVERSION_ATTEMPTS, workspaceId, competingTaskNames: [TASK_NAME]};
  await enqueueFairJob(transaction, TASK_NAME, {videoId}, options);
}

export async function restartFailedConversion(knex, run, videoId) {
  if (await hasConversionStatus(knex, videoId, 'failed')) {
    await run.commit((transaction, parent) => startConversion(transaction, videoId, parent.workspaceId));
  }
}

/** The uploaded bytes stay, since analysis reads them and a regeneration converts them again. */
function failConversion(knex, videoId, errorCode) {
  return knex.transaction(async (transaction) => {
    await setUploadStatus(transaction, videoId, {status: 'rejected', errorCode});
    await transaction('videos').where({id: videoId}).update({conversionStatus: 'failed'});
  });
}

/** Fails the conversions whose job has used all its attempts. */
export async function failStrandedConversions(knex) {
  const videoIds = await knex('videos')
    .where({conversionStatus: 'pending'})
    .whereRaw('not exists (select from graphile_worker.jobs where key = videos.id::text)')
    .pluck('id');
  for (const videoId of videoIds) {
    await failConversion(knex, videoId, 'processing_failed');
  }
}

async function convertAndStore(dependencies, videoId, {directory, signal}) {
  const {analysis, knex, storage} = dependencies;
  const inputPath = await downloadVideo(dependencies, videoId, {directory, signal});
  const outputPath = join(directory, VIDEO_FILE);
  const {fingerprint} = await analysis.convertVideo({inputPath, outputPath, signal});
  await storage.write(getAssetKey(videoId, VIDEO_FILE), createReadStream(outputPath));
  await knex.transaction(async (transaction) => {
    // A deletion locks the upload before the video too.
    await closeUpload(transaction, videoId, {status: 'stored'});
    await transaction('videos')
      .where({id: videoId})
      .update({conversionStatus: 'done', convertedFingerprint: fingerprint});
  });
}

/** Calls `writeFiles({directory, signal})`. Resolves to the `AnalysisError` if it refuses the video. */
async function runOnVideo({knex, logger}, videoId, {abortSignal}, writeFiles) {
  const signal = AbortSignal.any([abortSignal, AbortSignal.timeout(RUN_TIMEOUT_MS)]);
  try {
    await withTemporaryDirectory((directory) => writeFiles({directory, signal}));
    return null;
  } catch (error) {
    if (!(error instanceof AnalysisError)) {
      throw error;
    }
    logger.warn({err: error, videoId}, 'conversion failed');
    return error;
  } finally {
    await deleteFilesOfDeletedUpload(knex, videoId);
  }
}

/** The `convertVideo` task. */
export async function runConversionJob(dependencies, {videoId}, helpers) {
  const {knex} = dependencies;
  if (!(await hasConversionStatus(knex, videoId, 'pending'))) {
    return;
  }
  const refusal = await runOnVideo(dependencies, videoId, helpers, (run) =>
    convertAndStore(dependencies, videoId, run),
  );
  if (refusal) {
    await failConversion(knex, videoId, refusal.code);
  }
}

/** The `removeCutFootage` task, which a migration enqueues. It encodes a stored video again if it has hidden packets. */
export async function runCutFootageJob(dependencies, {videoId}, helpers) {
  if (!(await hasConversionStatus(dependencies.knex, videoId, 'done'))) {
    return;
  }
  await runOnVideo(dependencies, videoId, helpers, async (run) => {
    const {video, audioTracks} = await probeMedia(await downloadVideo(dependencies, videoId, run), run);
    if ([video, ...audioTracks].some((track) => track.isTrimmed)) {
      await convertAndStore(dependencies, videoId, run);
    }
  });
}
