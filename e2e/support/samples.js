import {createDemoClient, createSampleAttempt, createSampleSop} from '../../dev/seed/demoClient.mjs';
import {startConversion} from '../../server/src/features/videos/processing/conversionJob.js';

/** Resolves with the SOP that the stack's analysis makes of dev/samples/`sampleName`.mp4. */
export function uploadSample({server}, user, sampleName, title) {
  return createSampleSop(createDemoClient(server.url, user.token), sampleName, title);
}

/** Resolves with the scored or failed attempt, as `manager` sees it. */
export function submitSample({server}, manager, assessment, sampleName) {
  return createSampleAttempt(createDemoClient(server.url, manager.token), assessment, sampleName);
}

/** Puts the video of `sop` back into conversion, with a job that waits. Returns a function that lets the job run. */
export async function holdConversion({server}, {videoAssetId: videoId, ownerId}) {
  const scheduleJob = (knex, delay) =>
    knex.raw(
      `select from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where key = ?), run_at := now() + ?::interval)`,
      [videoId, delay],
    );
  await server.knex.transaction(async (transaction) => {
    await startConversion(transaction, videoId, ownerId);
    await scheduleJob(transaction, '1 day');
  });
  return () => scheduleJob(server.knex, '0');
}
