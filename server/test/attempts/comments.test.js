import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeComment} from '../../src/base/strings/comments.js';
import {createAssessedSop, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const FACTS = [{code: 'quantity_conflict', said: '14 newton meters', expected: '40'}];
const FRENCH_COMMENT = composeComment(FACTS, 'fr');

const server = useTestServer();

async function createResult() {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment, {facts: FACTS});
  const {body} = await manager.api.post(`/attempts/${attempt.id}/share`).expect(200);
  return {api: manager.api, assessment, attempt, linkPath: new URL(body.url).pathname};
}

for (const [viewName, getPath] of [
  ['result', ({attempt}) => `/attempts/${attempt.id}`],
  ['invite', ({assessment}) => `/invites/${assessment.inviteToken}`],
  ['result page', ({linkPath}) => linkPath],
  ['invite page', ({assessment}) => `/i/${assessment.inviteToken}`],
]) {
  test(`the ${viewName} has the comment in the reader's language`, async () => {
    const result = await createResult();

    const {text} = await result.api.get(getPath(result)).set('Accept-Language', 'fr').expect(200);

    assert.ok(text.includes(FRENCH_COMMENT));
  });
}

test("a null comment restores the analyzer's", async () => {
  const {api, attempt} = await createResult();
  const {stepId, verdict} = attempt.verdicts[0];
  const saveComment = (comment) => api.patch(`/attempts/${attempt.id}`).send({verdicts: [{stepId, verdict, comment}]});
  await saveComment('Use the torque wrench.').expect(200);

  const {body} = await saveComment(null).set('Accept-Language', 'fr').expect(200);

  assert.equal(body.verdicts[0].comment, FRENCH_COMMENT);
});
