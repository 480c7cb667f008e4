import {saveSteps} from '../../server/test/support/factories.js';
import {pressButton, scrollToText, waitForText} from '../support/page.js';
import {dragAcross} from '../support/pointer.js';
import {createFlaggedSop, exportPdfHtml, openSop} from '../support/sops.js';

async function captureCheck(page, capture) {
  await pressButton(page, 'Check 2 steps');
  await capture(page, 'check');
  await scrollToText(page, /^Step 2$/);
  await capture(page, 'check-untitled');
  await page
    .getByRole('button', {name: /^Insert:/})
    .first()
    .click();
  await pressButton(page, 'Delete step');
  await scrollToText(page, 'This confirms every step above.');
  await capture(page, 'check-end');
  await pressButton(page, 'Undo');
}

async function captureCaptions(page, capture) {
  await pressButton(page, /^Captions/);
  await page
    .getByRole('button', {name: /^Hide the caption/})
    .first()
    .click();
  await page
    .getByRole('textbox', {name: /^Caption at/})
    .nth(1)
    .fill('You need a bucket, a towel and the filter wrench.');
  await capture(page, 'captions');
  await pressButton(page, 'Back');
}

async function captureClipAndAnnotation(page, capture) {
  await page.getByRole('button', {name: 'Image and more'}).first().click();
  await capture(page, 'step');
  await pressButton(page, /^Trim or split/);
  await dragAcross(page.getByRole('slider', {name: 'End of the clip'}), [0.5, 0.5], [0, 0.5]);
  await capture(page, 'clip');
  await pressButton(page, 'Back');
  await pressButton(page, /^Arrow or circle/);
  const canvas = page.getByRole('img', {name: 'The step’s image'});
  await page.getByRole('radio', {name: 'Circle'}).click();
  await canvas.click();
  await capture(page, 'annotation-circle');
  await page.getByRole('radio', {name: 'Arrow'}).click();
  await dragAcross(canvas, [0.85, 0.8], [0.55, 0.45]);
  await capture(page, 'annotation-arrow');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
}

export async function captureStates({stack, capture}) {
  const {user, sop} = await createFlaggedSop(stack);
  const steps = sop.steps.with(1, {
    ...sop.steps[1],
    title: 'Follow the video from 0:12',
    detail: '',
    needsReview: true,
  });
  const page = await openSop(stack, user, await saveSteps(user, sop, steps));
  await captureCheck(page, capture);
  await captureCaptions(page, capture);
  await captureClipAndAnnotation(page, capture);
  await pressButton(page, 'Save and publish');
  await page.getByTestId('step-card').nth(1).scrollIntoViewIfNeeded();
  await capture(page, 'sop-annotated');

  const {body: link} = await user.api.post(`/sops/${sop.id}/share`).expect(200);
  const linkPage = await stack.openPage(link.url);
  await linkPage.locator('.annotated').evaluate((image) => image.scrollIntoView({block: 'center'}));
  await capture(linkPage, 'link-annotated');
  const pdfPage = await stack.openPage('about:blank');
  await pdfPage.setContent(await exportPdfHtml(page));
  await capture(pdfPage, 'pdf-annotated', {viewports: [{width: 690, height: 1000}]});

  await pressButton(page, 'More options');
  await pressButton(page, 'History');
  await pressButton(page, /^Revision 4/);
  await waitForText(page, 'Changes since');
  await scrollToText(page, 'Arrow or circle');
  await capture(page, 'revision');
}
