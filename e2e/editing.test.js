import {test} from 'node:test';
import sharp from 'sharp';
import {createUser, fetchSop, saveSteps} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {dragAcross} from './support/pointer.js';
import {uploadSample} from './support/samples.js';
import {exportPdfHtml, openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const stack = useStack();
let user;
let generatedSop;
let linkUrl;

async function loadSample() {
  user ??= await createUser(stack.server);
  generatedSop ??= await uploadSample(stack, user, 'water-filter', 'Replace the water filter');
  linkUrl ??= (await user.api.post(`/sops/${generatedSop.id}/share`).expect(200)).body.url;
}

/** Opens the sample with its generated steps. `secondStepFields` replace those of step 2. */
async function openSample(secondStepFields) {
  await loadSample();
  const steps = generatedSop.steps.map((step, index) => ({
    ...step,
    needsReview: false,
    ...(index === 1 && secondStepFields),
  }));
  return openSop(stack, user, await saveSteps(user, await fetchSop(user, generatedSop), steps));
}

async function openSecondStep() {
  const page = await openSample();
  await pressButton(page, 'Edit');
  await pressButton(page, /Step 2 ·/);
  return page;
}

async function saveChanges(page, buttonName = 'Save') {
  const response = page.waitForResponse(buttonName === 'Save' ? '**/steps' : '**/review');
  await pressButton(page, buttonName);
  await response;
  return fetchSop(user, generatedSop);
}

/** Whether the middle of `image`, a Buffer, has the orange of an annotation. */
async function isCenterOrange(image) {
  const {data, info} = await sharp(image).raw().toBuffer({resolveWithObject: true});
  const [red, green, blue] = data.subarray(
    info.channels * (Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2)),
  );
  return red > 215 && green > 130 && green < 200 && blue < 90;
}

test('Check titles a step from what was said and publishes it, in three taps', async () => {
  const page = await openSample({title: 'Follow the video from 0:12', needsReview: true});

  await pressButton(page, 'Check 1 step');
  const card = page.getByRole('group', {name: 'Step 2'});
  await expect(card.getByLabel('Step title')).toHaveValue('');
  await card
    .getByRole('button', {name: /^Insert:/})
    .first()
    .click();
  const title = await card.getByLabel('Step title').inputValue();
  await saveChanges(page, 'Save and publish');

  const linkPage = await stack.openPage(linkUrl);
  await expect(linkPage.locator('.step h3').nth(1)).toHaveText(title);
});

test('dragging a handle of the filmstrip trims the clip', async () => {
  const page = await openSecondStep();
  await pressButton(page, /Trim or split/);

  await dragAcross(page.getByRole('slider', {name: 'Start of the clip'}), [0.5, 0.5], [1.5, 0.5]);
  const {steps} = await saveChanges(page);

  expect(steps[1].startSec).toBeGreaterThan(generatedSop.steps[1].startSec + 1);
  expect(steps[1].endSec).toBe(generatedSop.steps[1].endSec);
});

test('a tap while the video plays ends one step and starts the next', async () => {
  const page = await openSecondStep();
  await pressButton(page, /Trim or split/);

  await pressButton(page, 'Play');
  await pressButton(page, 'Step 3 starts here');
  await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();
  const {steps} = await saveChanges(page);

  expect(steps[2].startSec).toBe(steps[1].endSec);
  expect(steps[2].startSec).not.toBe(generatedSop.steps[2].startSec);
});

test('an arrow shows on the link page and in the PDF', async () => {
  const page = await openSecondStep();
  await pressButton(page, /^Arrow or circle/);

  await dragAcross(page.getByRole('img', {name: 'The step’s image'}), [0.2, 0.5], [0.8, 0.5]);
  await pressButton(page, 'Done');
  await saveChanges(page, 'Save and publish');

  const linkPage = await stack.openPage(linkUrl);
  const response = await fetch(await linkPage.locator('.annotated img').first().getAttribute('src'));
  expect(await isCenterOrange(Buffer.from(await response.arrayBuffer()))).toBe(true);
  const [, base64] = (await exportPdfHtml(page)).match(/class="image annotated" alt="" src="data:[^,]+,([^"]+)"/);
  expect(await isCenterOrange(Buffer.from(base64, 'base64'))).toBe(true);
});

test('the link plays a corrected caption as text, and leaves out a hidden one', async () => {
  const correctedText = 'Use the <b>big</b> wrench & a bucket';
  const page = await openSample();
  await pressButton(page, 'Edit');
  await pressButton(page, /^Captions/);

  await page
    .getByRole('textbox', {name: /^Caption at/})
    .nth(1)
    .fill(correctedText);
  await page
    .getByRole('button', {name: /^Hide the caption/})
    .first()
    .click();
  await pressButton(page, 'Back');
  await saveChanges(page, 'Save and publish');

  const linkPage = await stack.openPage(linkUrl);
  const firstCue = await linkPage.waitForFunction(() => {
    const {track} = document.querySelector('#sop-video track');
    track.mode = 'hidden';
    return track.cues?.[0]?.getCueAsHTML().textContent;
  });
  expect(await firstCue.jsonValue()).toBe(correctedText);
});
