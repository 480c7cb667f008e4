import {createUser} from '../../server/test/support/factories.js';
import {getSamplePath, OUTLINE_TEXT, pickVideos} from '../support/imports.js';
import {fillField, pressButton, scrollToText, waitForText} from '../support/page.js';
import {holdUploadRequests} from '../support/recorder.js';

const EMPTY_FILES = ['Forklift check.mp4', 'IMG_0042.mp4'].map((name) => ({
  name,
  mimeType: 'video/mp4',
  buffer: Buffer.alloc(0),
}));

async function captureImport(page, capture) {
  await capture(page, 'new-sop');
  await pickVideos(page, EMPTY_FILES);
  await scrollToText(page, 'IMG_0042.mp4');
  await capture(page, 'refused');
  await pickVideos(page, getSamplePath('water-filter'));
  await waitForText(page, 'Name your SOP');
  await capture(page, 'title-form');
  await fillField(page, 'Written steps (optional)', OUTLINE_TEXT);
  await scrollToText(page, '7 steps found');
  await capture(page, 'title-form-outline');
  await pressButton(page, 'Create SOP');
  await waitForText(page, '7 steps ·');
  await pressButton(page, /Water filter/);
  await scrollToText(page, 'Discard the used element');
  await capture(page, 'step-not-found');
}

async function captureOutline(page, capture) {
  await pressButton(page, 'Edit');
  await capture(page, 'editor');
  await pressButton(page, /Paste written steps/);
  await pressButton(page, 'Use these steps');
  await capture(page, 'outline-empty');
  await fillField(
    page,
    'Steps',
    'Every six months.\n1.\tShut off the water\n\t•\tThe handle is red\n2.\tSwap the element',
  );
  await waitForText(page, '2 steps found');
  await capture(page, 'outline');
  await pressButton(page, 'Use these steps');
  await waitForText(page, 'Every six months.');
}

async function captureReplacement(page, capture) {
  await pressButton(page, 'More options');
  await pressButton(page, /Replace video/);
  await capture(page, 'replace');
  await pickVideos(page, getSamplePath('water-filter-faithful'));
  await waitForText(page, 'Each step keeps its words');
  await capture(page, 'replace-confirmation');
  const releaseUpload = await holdUploadRequests(page, 'PUT');
  await pressButton(page, 'Replace video');
  await scrollToText(page, 'New video:');
  await capture(page, 'replace-uploading');
  releaseUpload();
}

export async function captureStates({stack, openApp, capture}) {
  const page = await openApp({user: await createUser(stack.server), route: {name: 'NewSop'}});
  await captureImport(page, capture);
  await captureOutline(page, capture);
  await captureReplacement(page, capture);
}
