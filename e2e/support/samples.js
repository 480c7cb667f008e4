import {createDemoClient, createSampleAttempt, createSampleSop} from '../../dev/seed/demoClient.mjs';

/** Resolves with the SOP that the stack's analysis makes of dev/samples/`sampleName`.mp4. */
export function uploadSample({server}, user, sampleName, title) {
  return createSampleSop(createDemoClient(server.url, user.token), sampleName, title);
}

/** Resolves with the scored or failed attempt, as `manager` sees it. */
export function submitSample({server}, manager, assessment, sampleName) {
  return createSampleAttempt(createDemoClient(server.url, manager.token), assessment, sampleName);
}

/** Makes the server answer for the video of `sop` as it does during a conversion ('pending') or after it ('done'). */
export function setConversionStatus({server}, sop, conversionStatus) {
  return server.knex('videos').where({id: sop.videoAssetId}).update({conversionStatus});
}
