import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createLogger} from '../../src/base/logger.js';
import {fetchStatus, getLinkToken} from '../support/assertions.js';
import {createAssessedSop} from '../support/factories.js';
import {requestSignInMail} from '../support/signIn.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const logLines = [];
const server = useTestServer({logger: createLogger('debug', {write: (line) => logLines.push(line)})});

test('logs requests without tokens, signatures or e-mail addresses', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const {linkToken} = await requestSignInMail(server, manager.email);
  const shareUrl = (await manager.api.post(`/sops/${sop.id}/share`)).body.url;
  const {inviteToken, inviteUrl} = assessment;

  for (const url of [shareUrl, inviteUrl, sop.videoUrl, `${server.url}/a/${linkToken}`]) {
    await fetchStatus(url);
  }
  await fetchStatus(`${server.url}/invites/${inviteToken}`);

  await waitUntil(() => logLines.some((line) => line.includes('"/invites/:token"')));
  const signature = sop.videoUrl.split('.').at(-1);
  for (const secret of [manager.token, manager.email, linkToken, getLinkToken(shareUrl), inviteToken, signature]) {
    assert.deepEqual(
      logLines.filter((line) => line.includes(secret)),
      [],
    );
  }
});
