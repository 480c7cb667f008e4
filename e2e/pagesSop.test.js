import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {requireSpeechModel} from '../server/test/media/support/speechModel.js';
import {createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {createClient, expireMediaUrlsOnce, getButton} from './support/linkPages.js';
import {uploadSample} from './support/samples.js';
import {useStack} from './support/stack.js';

const STEPS = [
  {title: 'Brush the seal', detail: 'Brush all the way round.', caution: 'The metal is hot.', startSec: 9, endSec: 10},
  {title: 'Run the pump', startSec: 20, endSec: 24, imageSec: 21},
  {title: 'Sign the log'},
];

const stack = useStack();

function readVideo(video) {
  return video.evaluate(({currentTime, paused, videoWidth}) => ({currentTime, paused, videoWidth}));
}

async function waitUntilPlayingWithin(video, {startSec, endSec}) {
  const isPlayingWithin = async () => {
    const {currentTime, paused, videoWidth} = await readVideo(video);
    return !paused && videoWidth > 0 && currentTime > startSec && currentTime < endSec;
  };
  await expect.poll(isPlayingWithin, {intervals: [100]}).toBe(true);
}

/** Answers the first video request with the first third of the file. Later ranges reach the server. */
async function serveOnlyVideoStart(page, videoUrl) {
  const video = Buffer.from(await (await fetch(videoUrl)).arrayBuffer());
  const body = video.subarray(0, Math.floor(video.length / 3));
  const headers = {'Accept-Ranges': 'bytes', 'Content-Range': `bytes 0-${body.length - 1}/${video.length}`};
  await page.route(/video\.mp4/, (route) => route.fulfill({status: 206, contentType: 'video/mp4', headers, body}), {
    times: 1,
  });
}

describe('the SOP link page', () => {
  let url;
  let videoUrl;

  before(async () => {
    const user = await createUser(stack.server);
    const client = createClient(stack, user);
    const sop = await uploadSample(stack, user, 'coffee-machine');
    await client.put(`/sops/${sop.id}/steps`, {baseRevision: sop.revision, steps: STEPS});
    ({videoUrl} = sop);
    ({url} = await client.post(`/sops/${sop.id}/share`));
  });

  async function openPlayer(options) {
    const page = await stack.openPage(url, options);
    await getButton(page, 'Follow step by step').click();
    return {page, player: page.getByRole('dialog')};
  }

  test('a timestamp seeks the video and marks its step', async () => {
    const page = await stack.openPage(url);

    await page.getByRole('link', {name: 'Play step 2 from 0:20'}).click();

    assert.ok((await readVideo(page.locator('#sop-video'))).currentTime >= 20);
    await expect(page.locator('[aria-current="step"]')).toContainText('Run the pump');
  });

  test('captions are off by default', requireSpeechModel(), async () => {
    const page = await stack.openPage(url);

    const modes = await page.locator('#sop-video').evaluate((video) => [...video.textTracks].map(({mode}) => mode));

    assert.deepEqual(modes, ['disabled']);
  });

  test('the player shows the caution before the action', async () => {
    const {player} = await openPlayer();

    await expect(player.locator('.player-step:visible')).toHaveText(
      /Brush the seal.*The metal is hot.*Brush all the way/s,
    );
  });

  test('the player repeats the clip of the step', async () => {
    const {player} = await openPlayer();
    await waitUntilPlayingWithin(player.locator('video'), STEPS[0]);

    const restartSec = await player
      .locator('video')
      .evaluate(
        (video) => new Promise((resolve) => video.addEventListener('seeking', () => resolve(video.currentTime))),
      );

    assert.equal(restartSec, STEPS[0].startSec);
  });

  test('the player moves through the steps and closes after the last', async () => {
    const {page, player} = await openPlayer();

    await getButton(page, 'Next step').click();
    await waitUntilPlayingWithin(player.locator('video'), STEPS[1]);
    await getButton(page, 'Next step').click();
    await expect(player.getByText('Step 3 of 3')).toBeVisible();
    await expect(player.locator('video')).toBeHidden();
    await getButton(page, 'Finish').click();

    await expect(player).toBeHidden();
  });

  test('the player is at the same step after a reload', async () => {
    const {page, player} = await openPlayer();
    await getButton(page, 'Next step').click();

    await page.reload();

    await expect(player.getByText('Step 2 of 3')).toBeVisible();
  });

  test('Back closes the player, which reopens at the same step', async () => {
    const {page, player} = await openPlayer();
    await getButton(page, 'Next step').click();

    await page.goBack();
    await expect(player).toBeHidden();
    await page.reload();
    await getButton(page, 'Follow step by step').click();

    await expect(player.getByText('Step 2 of 3')).toBeVisible();
  });

  test('the player holds a wake lock only while it is open', async () => {
    const trackWakeLock = () => {
      navigator.wakeLock.request = async () => {
        window.isScreenLocked = true;
        return {release: () => (window.isScreenLocked = false)};
      };
    };
    const {page} = await openPlayer({preparePage: (newPage) => newPage.addInitScript(trackWakeLock)});
    await page.waitForFunction('window.isScreenLocked === true');

    await getButton(page, 'Close').click();

    await expect.poll(() => page.evaluate(() => window.isScreenLocked)).toBe(false);
  });

  test('the player recovers from an expired URL at the step’s time', async () => {
    const {player} = await openPlayer({preparePage: (page) => expireMediaUrlsOnce(page, url)});

    await waitUntilPlayingWithin(player.locator('video'), STEPS[0]);
  });

  test('the main video and the step images recover from expired URLs', async () => {
    const page = await stack.openPage(url, {preparePage: (newPage) => expireMediaUrlsOnce(newPage, url)});

    await page.getByRole('link', {name: 'Play step 2 from 0:20'}).click();

    await waitUntilPlayingWithin(page.locator('#sop-video'), STEPS[1]);
    await expect(page.locator('.step img').last()).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('a video whose URL expires after it has loaded continues at the requested step', async () => {
    const page = await stack.openPage(url, {
      async preparePage(newPage) {
        await expireMediaUrlsOnce(newPage, url);
        await serveOnlyVideoStart(newPage, videoUrl);
      },
    });
    await expect(page.locator('#sop-video')).not.toHaveJSProperty('videoWidth', 0);

    await page.getByRole('link', {name: 'Play step 2 from 0:20'}).click();

    await waitUntilPlayingWithin(page.locator('#sop-video'), STEPS[1]);
  });

  test('a video that cannot load offers a retry', async () => {
    const page = await stack.openPage(url, {
      preparePage: (newPage) => newPage.route(/video\.mp4/, (route) => route.abort()),
    });
    await expect(page.getByRole('alert')).toContainText('The video couldn’t be loaded');
    await page.unrouteAll();

    await getButton(page, 'Try again').click();

    await expect(page.locator('#sop-video')).not.toHaveJSProperty('videoWidth', 0);
  });

  test('without JavaScript the steps are readable and link into the video', async () => {
    const page = await stack.openPage(url, {javaScriptEnabled: false});

    await expect(page.getByRole('heading', {level: 3})).toHaveText(STEPS.map(({title}) => title));
    await expect(page.getByRole('link', {name: 'Play step 2'})).toHaveAttribute('href', /video\.mp4.*#t=20$/);
    await expect(getButton(page, 'Follow step by step')).toBeHidden();
  });

  test('the page requests nothing from another origin', async () => {
    const origins = new Set();
    const recordOrigin = (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin);

    await openPlayer({preparePage: (page) => page.on('request', recordOrigin)});

    assert.deepEqual([...origins], [stack.server.url]);
  });
});
