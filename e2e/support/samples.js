import {createDemoClient, createSampleAttempt, createSampleSop} from '../../dev/seed/demoClient.mjs';

/** Resolves with the SOP that the stack's analysis makes of dev/samples/`sampleName`.mp4. */
export function uploadSample({server}, user, sampleName, title) {
  return createSampleSop(createDemoClient(server.url, user.token), sampleName, title);
}

/** Resolves with the scored or failed attempt, as `manager` sees it. */
export function submitSample({server}, manager, assessment, sampleName) {
  return createSampleAttempt(createDemoClient(server.url, manager.token), assessment, sampleName);
}
