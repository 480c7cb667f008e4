import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {requireSpeechModel} from '../server/test/media/support/speechModel.js';
import {createUser} from '../server/test/support/factories.js';
import {listViolations} from './support/accessibility.js';
import {expect} from './support/expect.js';
import {
  CAMERA_PERMISSIONS,
  FAKE_CAMERA_ARGUMENTS,
  chooseVideo,
  createClient,
  getButton,
  getSamplePath,
  startRecording,
} from './support/linkPages.js';
import {submitSample, uploadSample} from './support/samples.js';
import {useStack} from './support/stack.js';

const MARKUP_TEXT = `<b id="x">"A" & 'B'</b> </title> {0} <%= 1 %> 🔧`;
const RIGHT_TO_LEFT_TEXT = 'أغلق صمام الإمداد';
const VERDICTS = ['done', 'missed', 'partly', 'out_of_order'];

const stack = useStack({browserArguments: FAKE_CAMERA_ARGUMENTS});

/** Creates an SOP, an invite and a result with every verdict, and with MARKUP_TEXT in every text field. */
async function createLinks() {
  const manager = await createUser(stack.server, {plan: 'pro', displayName: MARKUP_TEXT});
  const client = createClient(stack, manager);
  const sop = await uploadSample(stack, manager, 'water-filter');
  const [firstStep, secondStep, ...otherSteps] = sop.steps;
  const steps = [
    {...firstStep, title: MARKUP_TEXT, detail: MARKUP_TEXT, caution: MARKUP_TEXT},
    {...secondStep, title: RIGHT_TO_LEFT_TEXT, isCritical: true},
    ...otherSteps,
  ];
  const fields = {title: MARKUP_TEXT, purpose: MARKUP_TEXT, tools: [MARKUP_TEXT], steps};
  await client.put(`/sops/${sop.id}/steps`, {baseRevision: sop.revision, ...fields});
  const assessment = await client.post('/assessments', {sopId: sop.id, traineeName: MARKUP_TEXT});
  const attempt = await submitSample(stack, manager, assessment, 'water-filter-faithful');
  const verdicts = VERDICTS.map((verdict, index) => ({stepId: steps[index].id, verdict, comment: MARKUP_TEXT}));
  await client.patch(`/attempts/${attempt.id}`, {managerNote: MARKUP_TEXT, verdicts});
  await client.post(`/attempts/${attempt.id}/confirm`);
  return {
    sop: (await client.post(`/sops/${sop.id}/share`)).url,
    result: (await client.post(`/attempts/${attempt.id}/share`, {includeMedia: true})).url,
    invite: assessment.inviteUrl,
    landing: stack.server.url,
    unavailable: `${stack.server.url}/s/unknown`,
    signIn: `${stack.server.url}/a/token`,
  };
}

async function openDraft(page) {
  await chooseVideo(page, getSamplePath('water-filter-wall'));
  await getButton(page, 'Send for scoring').waitFor();
}

async function openWaitingUpload(page) {
  await openDraft(page);
  await page.context().setOffline(true);
  await getButton(page, 'Send for scoring').click();
  await page.getByText('Waiting for connection').waitFor();
}

const PAGE_STATES = [
  ...['landing', 'unavailable', 'signIn', 'sop', 'result', 'invite'].map((link) => ({name: `${link} page`, link})),
  {name: 'step player', link: 'sop', prepare: (page) => getButton(page, 'Follow step by step').click()},
  {name: 'comparison', link: 'result', prepare: (page) => getButton(page, 'Play side by side').first().click()},
  {name: 'recorder', link: 'invite', prepare: startRecording},
  {name: 'draft', link: 'invite', prepare: openDraft},
  {name: 'waiting upload', link: 'invite', prepare: openWaitingUpload},
];

describe('link page content', requireSpeechModel(), () => {
  let links;

  before(async () => {
    links = await createLinks();
  });

  for (const {name, link, prepare} of PAGE_STATES) {
    test(`axe-core reports nothing on the ${name} in light and dark`, async () => {
      const page = await stack.openPage(links[link], {permissions: CAMERA_PERMISSIONS});
      await prepare?.(page);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({colorScheme});
        assert.deepEqual(await listViolations(page), [], colorScheme);
      }
    });
  }

  for (const link of ['sop', 'result', 'invite']) {
    test(`the ${link} page shows markup, quotes and emoji as typed`, async () => {
      const page = await stack.openPage(links[link]);

      await expect(page.getByRole('heading', {level: 1})).toHaveText(MARKUP_TEXT);
      await expect(page.locator('.user-text:visible').first()).toHaveText(MARKUP_TEXT);
      await expect(page.locator('#x')).toHaveCount(0);
    });

    test(`the ${link} page lays out right-to-left text from the right`, async () => {
      const page = await stack.openPage(links[link]);

      await expect(page.getByText(RIGHT_TO_LEFT_TEXT, {exact: true}).first()).toHaveCSS('direction', 'rtl');
    });

    test(`the ${link} page does not scroll sideways at 320 px with 200% text`, async () => {
      const page = await stack.openPage(links[link], {viewport: {width: 320, height: 568}, locale: 'fr-FR'});

      await page.locator('html').evaluate((root) => root.style.setProperty('font-size', '200%'));

      await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    });
  }

  test('a result plays both clips of a step together', async () => {
    const page = await stack.openPage(links.result);

    await getButton(page, 'Play side by side').last().click();

    const readPlayback = (videos) => videos.map((video) => !video.paused && video.currentTime > 30);
    await expect.poll(() => page.getByRole('dialog').locator('video').evaluateAll(readPlayback)).toEqual([true, true]);
  });
});
