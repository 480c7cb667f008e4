import {expect} from '../support/expect.js';
import {pressButton} from '../support/page.js';
import {holdUploadRequests, recordSample, recordUnreadableFile, submitTitle} from '../support/recorder.js';

const SOP_RECORDER = {name: 'Recorder', params: {target: {kind: 'sop'}}};
const LONG_TITLE = 'Replace the water filter cartridge behind the ice machine in the back kitchen';

const navigate = (page, route) =>
  page.evaluate(({name, params}) => window.stepwright.navigation.navigate(name, params), route);
const chooseVideo = (page, sampleName) =>
  page.evaluate((name) => window.stepwright.platform.chooseVideo(name), sampleName);

async function capturePermissions({page, capture}) {
  for (const status of ['denied', 'blocked']) {
    await page.evaluate((value) => window.stepwright.platform.setPermission('microphone', value), status);
    await navigate(page, SOP_RECORDER);
    await expect(page.getByText('Allow the camera and microphone')).toBeVisible();
    await capture(page, `permissions-${status}`);
    await page.evaluate(() => window.stepwright.navigation.goBack());
    await expect(page.getByText('Allow the camera and microphone')).toBeHidden();
  }
  await page.evaluate(() => window.stepwright.platform.setPermission('microphone', 'granted'));
}

async function captureRecorder({page, capture}) {
  await chooseVideo(page, 'water-filter');
  await navigate(page, SOP_RECORDER);
  await capture(page, 'recorder-idle');
  await pressButton(page, 'Record');
  await pressButton(page, 'Next step');
  await capture(page, 'recorder-recording');
  await pressButton(page, 'Pause');
  await page.getByRole('switch', {name: 'Light'}).click();
  await capture(page, 'recorder-paused');
  await pressButton(page, 'Close');
  await capture(page, 'recorder-discard');
  await pressButton(page, 'Keep recording');
  await page.evaluate(() => window.stepwright.platform.setForeground(false));
  await pressButton(page, 'Create SOP');
  await capture(page, 'title-interrupted-invalid');
  await page.reload();
  await expect(page.getByText('Finish your recording?')).toBeVisible();
  await capture(page, 'recovered-draft');
  await pressButton(page, 'Later');
}

async function captureUnreadableVideo({openApp, demo, capture}) {
  const page = await openApp({user: demo.user, route: SOP_RECORDER});
  await page.evaluate(() => window.stepwright.platform.chooseVideo(new File([], 'empty.mp4')));
  await pressButton(page, 'Record');
  await pressButton(page, 'Stop');
  await expect(page.getByText('Too short')).toBeVisible();
  await capture(page, 'recorder-too-short');
  await recordUnreadableFile(page);
  await expect(page.getByText('may be damaged')).toBeVisible();
  await capture(page, 'title-unreadable');
}

/** Answers the requests to `url` with the server's error `code`, until the routes are removed. */
const refuseRequests = (page, url, {method, bodyText = '', status, code}) =>
  page.route(url, (route) =>
    route.request().method() === method && route.request().postData().includes(bodyText)
      ? route.fulfill({status, json: {code}, headers: {'Access-Control-Allow-Origin': '*'}})
      : route.fallback(),
  );

async function captureRefusals({openApp, demo, capture}) {
  const page = await openApp({user: demo.user});
  for (const [title, url, refusal, expectedText] of [
    [
      'Change a flat tire',
      '**/sops',
      {method: 'POST', status: 404, code: 'not_a_member'},
      'no longer in the workspace',
    ],
    ['Descale the kettle', '**/uploads/*', {method: 'PUT', status: 507, code: 'storage_full'}, 'out of space'],
  ]) {
    await page.unrouteAll();
    await refuseRequests(page, url, refusal);
    await navigate(page, SOP_RECORDER);
    await recordSample(page, 'flat-tire');
    await submitTitle(page, title);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await capture(page, 'upload-server-full-and-removed');
}

async function captureUploads({page, capture}) {
  await refuseRequests(page, '**/sops', {method: 'POST', bodyText: 'coffee', status: 402, code: 'sop_limit_reached'});
  await navigate(page, SOP_RECORDER);
  await recordSample(page, 'coffee-machine');
  await expect(page.getByRole('button', {name: 'Create SOP'})).toBeVisible();
  await capture(page, 'title');
  await submitTitle(page, 'Clean the coffee machine');
  await expect(page.getByRole('button', {name: 'Upgrade'})).toBeVisible();
  await capture(page, 'upload-refused');

  await holdUploadRequests(page, 'PUT');
  await navigate(page, SOP_RECORDER);
  await recordSample(page, 'water-filter');
  await submitTitle(page, LONG_TITLE);
  await expect(page.getByText(/MB of/)).toBeVisible();
  await capture(page, 'upload-sending');
  await pressButton(page, /ice machine/);
  await capture(page, 'upload-menu');
  await page.addInitScript(() =>
    Object.defineProperty(window, 'fetch', {value: () => Promise.reject(new Error('offline'))}),
  );
  await page.reload();
  await pressButton(page, 'Later');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await capture(page, 'upload-offline');
}

async function captureAttempt({openApp, demo, capture}) {
  const {title, revision, steps} = demo.sops.waterFilter;
  const route = {name: 'Recorder', params: {target: {kind: 'attempt', inviteToken: 'unused', title, revision, steps}}};
  const page = await openApp({route});
  await chooseVideo(page, 'water-filter-faithful');
  await pressButton(page, 'Record');
  await pressButton(page, 'Next step');
  await capture(page, 'attempt-recording');
  await pressButton(page, 'Stop');
  await expect(page.getByRole('button', {name: 'Submit'})).toBeVisible();
  await capture(page, 'attempt-submit');

  const frenchPage = await openApp({route, locale: 'fr-FR'});
  await pressButton(frenchPage, 'Filmer');
  await pressButton(frenchPage, 'Étape suivante');
  await capture(frenchPage, 'attempt-recording-french');
}

export async function captureStates({demo, openApp, capture}) {
  const page = await openApp({user: demo.freeUser, route: {name: 'NewSop'}});
  await capture(page, 'new-sop');
  await capturePermissions({page, capture});
  await captureRecorder({page, capture});
  await captureUploads({page, capture});
  await captureRefusals({openApp, demo, capture});
  await captureUnreadableVideo({openApp, demo, capture});
  await captureAttempt({openApp, demo, capture});
}
