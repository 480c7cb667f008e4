import {expect} from './expect.js';
import {pressButton} from './page.js';

export const SOP_TARGET = {kind: 'sop'};

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

/** Calls the simulated glasses' control `name`. */
export function controlGlasses(page, name, argument) {
  return page.evaluate((call) => window.stepwright.glasses[call.name](call.argument), {name, argument});
}

/** Pairs as a user does, starting and ending on the Library. */
export async function pairGlasses(page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Pairing'}).click();
  await page.getByRole('button', {name: 'Code E511'}).click();
  await pressButton(page, 'Yes, pair');
  await expectHeading(page, 'Mentra Live E511');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Library'}).click();
}

/** Waits until the recorder's timer has passed the minimum duration of a video. */
export function waitForMinimumDuration(page) {
  return expect(page.getByRole('timer')).not.toHaveAccessibleName(/^00:0[0-5] /);
}

export const getGalleryTiles = (page) => page.getByRole('button', {name: /^Video, /});
