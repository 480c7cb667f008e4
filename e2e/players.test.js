import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {createAssessedSop, createScoredAttempt} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {listViolations} from './support/accessibility.js';
import {expect} from './support/expect.js';
import {getButton} from './support/linkPages.js';
import {pressButton} from './support/page.js';
import {storePlayableVideo} from './support/playableVideos.js';
import {PHONE_VIEWPORT, useStack} from './support/stack.js';

const LANDSCAPE_VIEWPORT = {width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width};
const stack = useStack({analysis: createStandInAnalysis()});

const getVideos = (page) => page.locator(':is(dialog[open], #root, [role="dialog"]) video').filter({visible: true});
const readVideos = (page, name) =>
  getVideos(page).evaluateAll((videos, key) => videos.map((video) => video[key]), name);
const changeSpeed = (page) => pressButton(page, /^Speed/);

async function readHeightRatio(page) {
  const [height] = await readVideos(page, 'offsetHeight');
  return height / page.viewportSize().height;
}

async function createRecords(shape) {
  const {manager, sop, assessment} = await createAssessedSop(stack.server);
  const attempt = await createScoredAttempt(stack.server, assessment);
  await storePlayableVideo(stack, sop, shape);
  await storePlayableVideo(stack, attempt, shape);
  const sopUrl = (await manager.api.post(`/sops/${sop.id}/share`)).body.url;
  const resultUrl = (await manager.api.post(`/attempts/${attempt.id}/share`).send({includeMedia: true})).body.url;
  return {manager, sop, attempt, sopUrl, resultUrl};
}

async function openDialog(url, buttonName) {
  const page = await stack.openPage(url);
  await getButton(page, buttonName).first().click();
  return page;
}

const CLIENTS = {
  'the app': {
    openPlayer: ({manager, sop}) =>
      stack.openApp({user: manager, route: {name: 'StepPlayer', params: {sopId: sop.id}}}),
    openComparison: ({manager, attempt}) =>
      stack.openApp({user: manager, route: {name: 'Compare', params: {attemptId: attempt.id}}}),
    enlargeLabel: 'Enlarge both',
  },
  'a link page': {
    openPlayer: ({sopUrl}) => openDialog(sopUrl, 'Follow step by step'),
    openComparison: ({resultUrl}) => openDialog(resultUrl, 'Play side by side'),
    enlargeLabel: 'Full screen',
  },
};

describe('players', () => {
  const records = {};

  before(async () => {
    records.portrait = await createRecords('portrait');
    records.landscape = await createRecords('landscape');
  });

  for (const [clientName, {openPlayer, openComparison, enlargeLabel}] of Object.entries(CLIENTS)) {
    test(`in ${clientName}, a step's video takes half of the height, and most of it in landscape`, async () => {
      const page = await openPlayer(records.portrait);
      await expect.poll(() => readHeightRatio(page)).toBeGreaterThan(0.5);

      await page.setViewportSize(LANDSCAPE_VIEWPORT);

      await expect.poll(() => readHeightRatio(page)).toBeGreaterThan(0.8);
      await expect(getButton(page, 'Next step')).toBeInViewport({ratio: 1});
    });

    test(`in ${clientName}, slow motion carries over to the next step`, async () => {
      const page = await openPlayer(records.portrait);

      await changeSpeed(page);
      await pressButton(page, 'Next step');

      await expect.poll(async () => (await readVideos(page, 'currentTime'))[0]).toBeGreaterThanOrEqual(6);
      assert.deepEqual(await readVideos(page, 'playbackRate'), [0.5]);
    });

    test(`in ${clientName}, full screen moves between steps and shows their cautions`, async () => {
      const page = await openPlayer(records.portrait);

      await pressButton(page, 'Full screen');
      await expect.poll(() => readHeightRatio(page)).toBeGreaterThan(0.85);
      await pressButton(page, 'Next step');

      await expect(page.getByRole('dialog').getByText('Water may spray.')).toBeVisible();
    });

    test(`in ${clientName}, both compared clips slow down, also in full screen`, async () => {
      const page = await openComparison(records.landscape);

      await changeSpeed(page);
      await changeSpeed(page);
      await pressButton(page, enlargeLabel);

      await expect.poll(() => readVideos(page, 'playbackRate')).toEqual([0.25, 0.25]);
    });

    test(`in ${clientName}, wide clips are stacked and tall clips are side by side`, async () => {
      const widePage = await openComparison(records.landscape);
      await expect.poll(() => readVideos(widePage, 'offsetWidth')).toEqual([390, 390]);

      const tallPage = await openComparison(records.portrait);
      await expect.poll(() => readVideos(tallPage, 'videoWidth')).toEqual([304, 304]);
      await expect.poll(() => readVideos(tallPage, 'offsetWidth')).toEqual([194, 194]);
    });
  }

  test('the app may rotate only while the step player is open', async () => {
    const page = await CLIENTS['the app'].openPlayer(records.portrait);
    const countHolders = () => page.evaluate(() => window.stepwright.platform.rotationHolderIds.size);
    await expect.poll(countHolders).toBe(1);

    await pressButton(page, 'Close');

    await expect.poll(countHolders).toBe(0);
  });

  for (const name of ['openPlayer', 'openComparison']) {
    test(`axe-core reports nothing on a link page after ${name}, also in full screen`, async () => {
      const page = await CLIENTS['a link page'][name](records.portrait);
      assert.deepEqual(await listViolations(page), []);

      await pressButton(page, 'Full screen');

      assert.deepEqual(await listViolations(page), []);
    });
  }
});
