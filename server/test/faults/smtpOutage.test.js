import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {after, before, describe, test} from 'node:test';
import {startSmtpInbox} from '../../dev/smtpInbox.js';
import {RATE_LIMITS} from '../../src/base/http/rateLimiter.js';
import {assertError} from '../support/assertions.js';
import {createDeployment} from '../support/deployment.js';
import {createAssessedSop, createEmail, createUser} from '../support/factories.js';
import {signInByCode} from '../support/signIn.js';
import {createProcessingAttempt, retryJobsUntil} from './support.js';

/** Holds one port for the whole file, so that no other program can take it while the SMTP server is stopped. */
async function startSwitchableSmtpServer() {
  const inbox = await startSmtpInbox();
  const smtpServer = {mails: inbox.mails, isStopped: false};
  const listener = createServer((socket) => {
    if (smtpServer.isStopped) {
      socket.resetAndDestroy();
    } else {
      pipeline(socket, connect(new URL(inbox.url).port, '127.0.0.1'), socket, () => {});
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(smtpServer, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => Promise.all([once(listener.close(), 'close'), inbox.close()]),
  });
}

describe('a stopped SMTP server', () => {
  let smtpServer;
  let deployment;
  let serverProcess;

  before(async () => {
    smtpServer = await startSwitchableSmtpServer();
    deployment = {...(await createDeployment({environment: {SMTP_URL: smtpServer.url}})), mails: smtpServer.mails};
    serverProcess = await deployment.startProcess({hasStandInAnalysis: true});
  });
  after(() => deployment.close().then(smtpServer.close));

  const requestLink = (email) => deployment.request().post('/auth/link').send({email});

  test('leaves a site able to sign in afterwards, however often its people tried', async () => {
    const email = createEmail();
    smtpServer.isStopped = true;
    await requestLink(email);
    await deployment
      .knex('rateLimits')
      .whereLike('key', 'signInMailPerAddress:%')
      .increment('points', RATE_LIMITS.signInMailPerAddress.points - 2);
    for (let tryCount = 0; tryCount < 3; tryCount++) {
      assertError(await requestLink(createEmail()), 503, 'mail_unavailable');
    }

    smtpServer.isStopped = false;

    assert.equal((await signInByCode(deployment, email)).user.email, email);
  });

  test('does not affect sign-in by password', async () => {
    const password = 'long password';
    const {email} = await createUser(deployment, {password});
    smtpServer.isStopped = true;

    await deployment.request().post('/auth/login').send({email, password}).expect(200);
  });

  test('delays the result mail until it is back', async () => {
    const {manager, assessment} = await createAssessedSop(deployment);
    const listMails = () => smtpServer.mails.filter((mail) => mail.to === manager.email);
    smtpServer.isStopped = true;
    await createProcessingAttempt(deployment, assessment);
    await serverProcess.waitForOutput('sendResultMail');

    smtpServer.isStopped = false;

    await retryJobsUntil(deployment.knex, () => listMails().length > 0);
    await deployment.drainJobs();
    assert.equal(listMails().length, 1);
  });
});
