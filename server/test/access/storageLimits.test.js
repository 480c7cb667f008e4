import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_REVISION_COUNT} from '../../src/features/sops/preconditions.js';
import {KEPT_REFUSED_VIDEO_COUNT} from '../../src/features/videos/uploads/attemptLimits.js';
import {assertError} from '../support/assertions.js';
import {createAssessedSop, createReadySop, createScoredAttempt, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function createSopAtRevisionLimit() {
  const user = await createUser(server);
  const {id} = await createReadySop(server, user);
  const revision = MAX_REVISION_COUNT - 1;
  const firstRevision = await server.knex('sopRevisions').where({sopId: id}).first();
  await server.knex('sopRevisions').insert({...firstRevision, revision});
  await server.knex('sops').where({id}).update({revision});
  await user.api.post(`/sops/${id}/revisions/1/restore`).send({}).expect(200);
  return {api: user.api, sopPath: `/sops/${id}`};
}

for (const [change, sendRequest] of [
  ['restore', ({api, sopPath}) => api.post(`${sopPath}/revisions/1/restore`).send({})],
  ['save', ({api, sopPath}) => api.patch(sopPath).send({purpose: 'Keep the water clean'})],
  ['regeneration', ({api, sopPath}) => api.post(`${sopPath}/regenerate`)],
]) {
  test(`refuses a ${change} at the revision limit`, async () => {
    assertError(await sendRequest(await createSopAtRevisionLimit()), 409, 'revision_limit_reached');
  });
}

test("a new upload deletes all but the assessment's latest refused videos", async () => {
  const {assessment} = await createAssessedSop(server);
  const refusedAttempts = [];
  for (let count = 0; count <= KEPT_REFUSED_VIDEO_COUNT; count++) {
    refusedAttempts.push(await createScoredAttempt(server, assessment, {analysisError: 'video_unrelated'}));
  }

  await createScoredAttempt(server, assessment);

  const keys = await server.listFiles();
  const hasFiles = ({videoAssetId}) => keys.some((key) => key.includes(videoAssetId));
  assert.deepEqual(refusedAttempts.map(hasFiles), [false, true, true, true]);
});
