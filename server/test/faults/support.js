import assert from 'node:assert/strict';
import {getRequestPath} from '../support/deployment.js';
import {createAttempt, createSop, createUpload, fetchAttempt, fetchSop, uploadVideo} from '../support/factories.js';
import {skipJobDelays} from '../support/jobs.js';
import {waitUntil} from '../support/waitUntil.js';

/** A new SOP and its upload, to which no byte has been sent. */
export async function createOpenUpload(user, video) {
  const sop = await createSop(user);
  return {sop, upload: await createUpload(user.api, {parentId: sop.id, sizeBytes: video.length})};
}

/** An attempt whose upload is complete. */
export async function createProcessingAttempt(server, assessment) {
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
  return attempt;
}

export async function fetchOffset(user, upload) {
  return (await user.api.get(`/uploads/${upload.id}`).expect(200)).body.offset;
}

function waitUntilProcessed(fetchResource) {
  return waitUntil(async () => {
    const resource = await fetchResource();
    return resource.status !== 'processing' && resource;
  });
}

export const waitForSop = (user, sop) => waitUntilProcessed(() => fetchSop(user, sop));
export const waitForAttempt = (manager, attempt) => waitUntilProcessed(() => fetchAttempt(manager, attempt));

/** Like `waitUntil`, but failed jobs are retried without their backoff. */
export function retryJobsUntil(knex, getValue) {
  return waitUntil(async () => {
    await skipJobDelays(knex);
    return getValue();
  });
}

/** The stand-in analysis stores a video unchanged, so the served file must equal the sent one. */
export async function assertServedVideo(user, sop, expectedBytes) {
  const {status, videoUrl} = await waitForSop(user, sop);
  assert.equal(status, 'ready');
  const {body} = await user.api.get(getRequestPath(videoUrl)).responseType('blob').expect(200);
  assert.ok(body.equals(expectedBytes), `${body.length} served bytes differ from ${expectedBytes.length} sent bytes`);
}
