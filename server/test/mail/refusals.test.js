import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createMailer, isRecipientRefused} from '../../src/base/mail/mailer.js';
import {assertError} from '../support/assertions.js';
import {createAssessedSop, createAttempt, createEmail, uploadVideo} from '../support/factories.js';
import {listJobs} from '../support/jobs.js';
import {useTestServer} from '../support/testServer.js';
import {waitUntil} from '../support/waitUntil.js';

const RELAY_REFUSAL = {responseCode: 554, message: '5.7.1 Relay access denied'};
const UNKNOWN_USER_REFUSAL = {responseCode: 550, message: '5.1.1 User unknown'};

const server = useTestServer();
const smtpServers = [];
after(() => Promise.all(smtpServers.map((smtpServer) => new Promise((resolve) => smtpServer.close(resolve)))));

/** Sends the server's mail to an SMTP server that refuses each recipient with `refusal`, or never acknowledges a mail. */
async function useSmtpServer(context, {refusal, interactiveTimeoutMs}) {
  const [mails, loggedErrors] = [[], []];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, callback) => callback(refusal && Object.assign(new Error(), refusal)),
    onData: async (stream) => mails.push(await simpleParser(stream)),
  });
  smtpServers.push(smtpServer);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const settings = {smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, mailFrom: 'no-reply@example.com'};
  const logger = {warn() {}, error: ({err}) => loggedErrors.push(err.message)};
  for (const [name, method] of Object.entries(createMailer(settings, {logger, interactiveTimeoutMs}))) {
    context.mock.method(server.dependencies.mailer, name, method);
  }
  return {mails, loggedErrors};
}

const requestCode = (email = createEmail()) => server.request().post('/auth/link').send({email});

for (const [response, expected] of [
  ['550 5.1.1 <a@example.com>: Recipient address rejected: User unknown in relay recipient table', true],
  ['556 5.1.10 Recipient address has null MX', true],
  ['550 No such user here', true],
  ['554 5.7.1 <a@example.com>: Relay access denied', false],
  ['550 relay not permitted', false],
  ['553 5.1.8 <no-reply@example.com>: Sender address rejected: Domain not found', false],
  ['530 5.7.0 Authentication required', false],
  ['450 4.1.1 User unknown', false],
]) {
  test(`${expected ? 'blames' : 'does not blame'} the address for "${response}"`, () => {
    assert.equal(isRecipientRefused({command: 'RCPT TO', response}), expected);
  });
}

test('reports a relay refusal as an outage, and logs it', async (context) => {
  const {loggedErrors} = await useSmtpServer(context, {refusal: RELAY_REFUSAL});

  assertError(await requestCode(), 503, 'mail_unavailable');

  assert.match(loggedErrors[0], /Relay access denied/);
});

test('reports an unknown recipient as an invalid address', async (context) => {
  await useSmtpServer(context, {refusal: UNKNOWN_USER_REFUSAL});

  assertError(await requestCode(), 400, 'invalid_request');
});

test('keeps a result mail queued after a relay refusal', async (context) => {
  const {assessment} = await createAssessedSop(server);
  const attempt = await createAttempt(server, assessment);
  await uploadVideo(attempt.uploader, {kind: 'attempt', parentId: attempt.id});
  await useSmtpServer(context, {refusal: RELAY_REFUSAL});

  await server.drainJobs({allowsFailures: true});

  const [job] = await listJobs(server.knex, 'sendResultMail');
  assert.ok(job.attempts < job.maxAttempts);
});

test('accepts the code of a mail that is slow to be acknowledged', async (context) => {
  const {mails} = await useSmtpServer(context, {interactiveTimeoutMs: 1});
  const email = createEmail();

  await requestCode(email).expect(202);

  const [code] = (await waitUntil(() => mails[0])).text.match(/^\d{8}$/m);
  await server.request().post('/auth/verify').send({email, code}).expect(200);
});
