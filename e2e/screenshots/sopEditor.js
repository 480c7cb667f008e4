import {saveSteps} from '../../server/test/support/factories.js';
import {pressButton, waitForText} from '../support/page.js';
import {createFlaggedSop, openSop} from '../support/sops.js';

async function captureEditing({stack, user, sop, capture}) {
  const page = await openSop(stack, user, sop);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Options for step 3');
  await capture(page, 'editor-menu');
  await pressButton(page, 'Delete step');
  await capture(page, 'editor');
  await pressButton(page, /Title, purpose and tools/);
  await capture(page, 'editor-details');
  await pressButton(page, 'Back');
  await pressButton(page, /Step 2 ·/);
  await page.getByRole('textbox', {name: 'Step title'}).fill('');
  await pressButton(page, 'Save');
  await capture(page, 'step-invalid');
  await pressButton(page, 'Back');
  await capture(page, 'editor-invalid');
  await pressButton(page, 'Show');
  await page.getByRole('textbox', {name: 'Step title'}).fill('Let the pressure out');
  await capture(page, 'step');
  await pressButton(page, /^Image/);
  await page.getByRole('radio').first().waitFor();
  await capture(page, 'step-image');
  await pressButton(page, 'Back');
  await saveSteps(user, sop, sop.steps, {tools: [...sop.tools, 'Filter wrench']});
  await pressButton(page, 'Save');
  await waitForText(page, 'changed on another device');
  await capture(page, 'step-conflict');
  await pressButton(page, 'Save');
  await pressButton(page, 'More options');
  await pressButton(page, 'History');
  await waitForText(page, 'Current');
  await page.getByText('Changes saved').evaluate((toast) => (toast.parentElement.style.visibility = 'hidden'));
  await capture(page, 'history');
  await pressButton(page, /^Revision 4/);
  await waitForText(page, 'Changes since');
  await capture(page, 'revision');
}

/** Captures the screen that `buttonNames` lead to while its request for `urlPattern` is pending, and after it fails. */
async function captureRequestStates({stack, user, sop, capture}, {name, urlPattern, buttonNames}) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await openSop(stack, user, sop);
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill({status: 500, json: {code: 'internal_error'}});
  });
  for (const buttonName of buttonNames) {
    await pressButton(page, buttonName);
  }
  await capture(page, `${name}-loading`);
  failRequests();
  await waitForText(page, 'Couldn’t load this');
  await capture(page, `${name}-error`);
  await page.context().close();
}

export async function captureStates({stack, capture}) {
  const context = {stack, capture, ...(await createFlaggedSop(stack))};
  for (const screen of [
    {name: 'history', urlPattern: '**/revisions', buttonNames: ['More options', 'History']},
    {name: 'revision', urlPattern: '**/revisions/*', buttonNames: ['More options', 'History', /^Revision 2/]},
    {name: 'step-image', urlPattern: '**/frames', buttonNames: ['Edit', /Step 1 ·/, /^Image/]},
  ]) {
    await captureRequestStates(context, screen);
  }
  await captureEditing(context);
}
