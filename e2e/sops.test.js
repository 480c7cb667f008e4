import {test} from 'node:test';
import {createUser, fetchSop, saveSteps} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {uploadSample} from './support/samples.js';
import {exportPdfHtml, openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const DESKTOP_VIEWPORT = {width: 1280, height: 800};
const STEP_TITLES = ['Close the valve', 'Release the pressure', 'Unscrew the housing', 'Swap the cartridge'];
const UNUSUAL_TEXT = `<b>Bold</b> & "double" 'single' {count} $& 🔧 أغلق الصمام`;

const stack = useStack();

let authorPromise;

/** Returns a free user's really processed SOP. It is uploaded once, and its steps and link are reset for each test. */
async function prepareSop() {
  authorPromise ??= createUser(stack.server).then(async (user) => ({
    user,
    original: await uploadSample(stack, user, 'water-filter', 'Replace the water filter'),
  }));
  const {user, original} = await authorPromise;
  const steps = STEP_TITLES.map((title, index) => ({title, startSec: 5 * index, endSec: 5 * (index + 1)}));
  await stack.server.knex('sops').where({id: original.id}).update({shareToken: null, isSharingStopped: false});
  return {user, sop: await saveSteps(user, await fetchSop(user, original), steps, {title: original.title})};
}

async function openShareSheet(page) {
  await pressButton(page, 'Share link');
  return page
    .getByRole('dialog')
    .getByText(/\/s\/[\w-]{21}$/)
    .textContent();
}

async function dragRow(page, sourceIndex, targetIndex) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(sourceIndex).hover();
  const target = await handles.nth(targetIndex).boundingBox();
  const sourceRow = page.getByTestId('step-row').nth(sourceIndex);
  await page.mouse.down();
  await expect(sourceRow).toHaveCSS('border-top-color', 'rgb(29, 179, 179)');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, {steps: 20});
  await page.mouse.up();
}

const getVideoTime = (page) =>
  page
    .locator('video')
    .last()
    .evaluate((video) => video.currentTime);

test('acceptance check 3: step editing keeps a dragged order after reopening', async () => {
  const {user, sop} = await prepareSop();
  const expectedTitles = [2, 0, 1, 3].map((index) => STEP_TITLES[index]);
  const page = await openSop(stack, user, sop);
  await pressButton(page, 'Edit');

  await dragRow(page, 2, 0);
  await expect(page.getByTestId('step-row')).toContainText(expectedTitles);
  await pressButton(page, 'Save');
  await expect(page.getByText('Changes saved')).toBeVisible();

  const reopenedPage = await openSop(stack, user, sop);
  await expect(reopenedPage.getByTestId('step-card')).toContainText(expectedTitles);
});

test('acceptance check 4: share link shows the steps read-only in a signed-out desktop browser', async () => {
  const {user, sop} = await prepareSop();
  const url = await openShareSheet(await openSop(stack, user, sop));

  const linkPage = await stack.openPage(url, {viewport: DESKTOP_VIEWPORT});

  for (const title of STEP_TITLES) {
    await expect(linkPage.getByRole('heading', {name: title})).toBeVisible();
  }
  await expect(linkPage.getByRole('textbox')).toHaveCount(0);
  await expect(linkPage.locator('body')).not.toContainText(user.email);
});

test('acceptance check 5: revoke link makes the old link unavailable', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);
  const oldUrl = await openShareSheet(page);

  await pressButton(page, 'Revoke and make new');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Revoke and make new'}).click();
  await expect(page.getByText('New link ready')).toBeVisible();

  const linkPage = await stack.openPage(oldUrl);
  await expect(linkPage.getByText('This link is no longer available')).toBeVisible();
  await expect(page.getByText((await fetchSop(user, sop)).shareUrl)).toBeVisible();
});

test('acceptance check 6: assessment locked on the free plan shows the upgrade prompt', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);

  await pressButton(page, 'Create assessment, locked on the free plan');

  await expect(page.getByRole('dialog').getByRole('button', {name: /Upgrade/})).toBeVisible();
});

test('a step seeks the video to its start', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);

  await pressButton(page, /Swap the cartridge/);
  await pressButton(page, 'Pause');

  expect(await getVideoTime(page)).toBeGreaterThanOrEqual(15);
});

test('the timeline seeks to a position pressed at its top edge', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);
  const timeline = page.getByRole('slider', {name: 'Video position'});
  const {width} = await timeline.boundingBox();

  await timeline.click({position: {x: width / 10, y: 2}});

  await expect.poll(async () => Math.abs((await getVideoTime(page)) - sop.durationSec / 10)).toBeLessThan(1);
});

test('the player recovers by itself from an expired video URL', async () => {
  const {user, sop} = await prepareSop();
  const expiredSop = {...sop, videoUrl: sop.videoUrl.replace(/\.\d{10}\./, '.1000000000.')};
  const preparePage = (page) =>
    page.route(`${stack.server.url}/sops/${sop.id}`, (route) => route.fulfill({json: expiredSop}), {times: 1});
  expect((await fetch(expiredSop.videoUrl)).ok).toBe(false);

  const page = await openSop(stack, user, sop, {preparePage});
  await pressButton(page, 'Play');

  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0);
});

test('an opened SOP shows its steps and images after a restart without a connection', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);
  const images = page.getByTestId('step-card').locator('img');
  await expect(images).toHaveCount(4);

  await page.route(`${stack.server.url}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, new RegExp(sop.title));

  await expect(page.getByTestId('step-card')).toContainText(STEP_TITLES);
  await expect
    .poll(() => images.evaluateAll((elements) => elements.filter((image) => image.naturalWidth > 0).length))
    .toBe(4);
  await expect(page.getByText('Editing needs a connection.')).toBeVisible();
});

test('restoring a revision brings back its steps', async () => {
  const {user, sop} = await prepareSop();
  await saveSteps(user, sop, sop.steps.slice(0, 1));
  const page = await openSop(stack, user, sop);
  await pressButton(page, 'More options');
  await pressButton(page, 'History');

  await pressButton(page, new RegExp(`^Revision ${sop.revision}\\b`));
  await pressButton(page, 'Restore this revision');
  await pressButton(page, 'Restore');

  await expect(page.getByText(`4 steps · `).filter({hasText: `Revision ${sop.revision + 2}`})).toBeVisible();
});

test('markup, quotes, emoji and right-to-left text show as typed in the app and the PDF', async () => {
  const {user, sop} = await prepareSop();
  const page = await openSop(stack, user, sop);
  await pressButton(page, 'Edit');
  await pressButton(page, /Step 1 ·/);
  for (const name of ['Step title', 'Instructions', 'Caution']) {
    await page.getByRole('textbox', {name}).fill(UNUSUAL_TEXT);
  }
  await pressButton(page, 'Save');
  await expect(page.getByTestId('step-card').getByText(UNUSUAL_TEXT, {exact: true})).toHaveCount(3);

  const pdfPage = await stack.openPage('about:blank');
  await pdfPage.setContent(await exportPdfHtml(page));

  await expect(pdfPage.getByText(UNUSUAL_TEXT, {exact: true})).toHaveCount(3);
});

test('the PDF embeds its font', async () => {
  const {user, sop} = await prepareSop();
  const html = await exportPdfHtml(await openSop(stack, user, sop));
  const pdfPage = await stack.openPage('about:blank', {offline: true});

  await pdfPage.setContent(html);

  await expect.poll(() => pdfPage.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(['loaded']);
});

test('the PDF of a shared SOP embeds its images and QR code', async () => {
  const {user, sop} = await prepareSop();
  const {url} = (await user.api.post(`/sops/${sop.id}/share`)).body;
  const html = await exportPdfHtml(await openSop(stack, user, sop));

  const pdfPage = await stack.openPage('about:blank', {offline: true});
  await pdfPage.setContent(html);

  expect(await pdfPage.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth > 0))).toEqual([
    true,
    true,
    true,
    true,
  ]);
  await expect(pdfPage.locator(`a[href="${url}"] svg`)).toBeVisible();
});
