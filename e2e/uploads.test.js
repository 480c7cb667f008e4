import assert from 'node:assert/strict';
import {stat} from 'node:fs/promises';
import {test} from 'node:test';
import {createAssessedSop, createUser} from '../server/test/support/factories.js';
import {waitForPartialFile} from '../server/test/support/partialChunk.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {getSamplePath} from './support/linkPages.js';
import {openRoute, pressButton} from './support/page.js';
import {recordSample, submitTitle} from './support/recorder.js';
import {useStack} from './support/stack.js';
import {startUploadRelay} from './support/uploadRelay.js';

const SAMPLE_NAME = 'flat-tire';
const stack = useStack({analysis: createStandInAnalysis()});

const getCard = (page) => page.getByTestId('sop-card');
const fetchSops = async (user) => (await user.api.get('/sops')).body.items;
const waitUntilReady = (user) => expect.poll(async () => (await fetchSops(user))[0]?.status).toBe('ready');
const listQueuedUploads = (page) =>
  page.evaluate(() => Object.values(window.stepwright.services.store.getState().uploads.byId));

async function submitSample(page) {
  await page.waitForFunction(() => window.stepwright?.navigation.isReady());
  await openRoute(page, 'Recorder', {target: {kind: 'sop'}});
  await recordSample(page, SAMPLE_NAME);
  await submitTitle(page, 'Change a flat tire');
}

/** Submits a recording as an iPhone does, and returns when half of it has reached the server. */
async function startBackgroundUpload(context) {
  const user = await createUser(stack.server);
  const relay = await startUploadRelay(stack.server.url);
  context.after(relay.close);
  const page = await stack.openApp({user});
  const appUrl = new URL(`?${new URLSearchParams({apiUrl: relay.url, system: 'ios'})}`, page.url()).href;
  await page.goto(appUrl);
  await submitSample(page);
  const request = await relay.heldRequest;
  await waitForPartialFile(stack.server.dependencies.config, request.sentBytes);

  async function launchAgain() {
    const newPage = await page.context().newPage();
    await newPage.goto(appUrl);
    return newPage;
  }
  return {user, page, request, offsets: relay.offsets, launchAgain};
}

async function expectFinishedUpload(page) {
  await expect(getCard(page)).toContainText(/\d+ steps?/);
  await expect.poll(() => listQueuedUploads(page)).toEqual([]);
}

test('an upload finishes while the app is suspended', async (context) => {
  const {user, page, request, offsets} = await startBackgroundUpload(context);
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setWebLifecycleState', {state: 'frozen'});

  request.finish();
  await waitUntilReady(user);

  await session.send('Page.setWebLifecycleState', {state: 'active'});
  await expectFinishedUpload(page);
  assert.deepEqual(offsets, [0]);
});

test('an upload that finishes after the system has terminated the app is not sent again', async (context) => {
  const {user, page, request, offsets, launchAgain} = await startBackgroundUpload(context);
  await page.close();

  request.finish();
  await waitUntilReady(user);

  await expectFinishedUpload(await launchAgain());
  assert.deepEqual(offsets, [0]);
});

test('an upload that ends with the app continues at the next launch from the bytes that arrived', async (context) => {
  const {user, page, request, offsets, launchAgain} = await startBackgroundUpload(context);
  await page.close();

  request.drop();
  const findUpload = () => stack.server.knex('uploads').where({workspaceId: user.id}).first();
  await expect.poll(async () => (await findUpload()).receivedBytes).toBe(request.sentBytes);

  await expectFinishedUpload(await launchAgain());
  assert.deepEqual(offsets, [0, request.sentBytes]);
  assert.equal((await findUpload()).receivedBytes, (await stat(getSamplePath(SAMPLE_NAME))).size);
});

test('Discard on a stale card keeps the finished SOP', async () => {
  const user = await createUser(stack.server);
  const page = await stack.openApp({user});
  await page.route('**/uploads/*', async (route) => {
    if (route.request().method() !== 'PUT') {
      return route.fallback();
    }
    await page.evaluate(() => (window.stepwright.faults.isOffline = true));
    await route.fetch();
    return route.abort();
  });
  await submitSample(page);
  await waitUntilReady(user);

  await getCard(page).click();
  await page.getByText('Discard', {exact: true}).click();
  await pressButton(page, 'Delete the video');
  await expect(getCard(page)).toBeHidden();
  await page.evaluate(() => (window.stepwright.faults.isOffline = false));

  await pressButton(page, 'Keep the SOP');
  await expectFinishedUpload(page);
});

test('an attempt recorded through a replaced link is sent when the new link is opened', async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  const page = await stack.openApp({route: {name: 'Invite', params: {token: assessment.inviteToken}}});
  await pressButton(page, /^Record (my|your) attempt/);
  await recordSample(page, SAMPLE_NAME);
  const {inviteToken} = (await manager.api.post(`/assessments/${assessment.id}/invite`).expect(200)).body;
  await pressButton(page, 'Submit');
  await expect(page.getByText('This invite link no longer works').last()).toBeVisible();

  await openRoute(page, 'Invite', {token: inviteToken});

  const fetchStatuses = async () =>
    (await manager.api.get(`/assessments/${assessment.id}`)).body.attempts.map(({status}) => status);
  await expect.poll(fetchStatuses).toEqual(['scored']);
});
