import {expect} from './expect.js';
import {pressButton} from './page.js';

/** From the open recorder, records dev/samples/`sampleName`.mp4. The stand-in camera yields the whole sample. */
export async function recordSample(page, sampleName) {
  await page.evaluate((name) => window.stepwright.platform.chooseVideo(name), sampleName);
  await pressButton(page, 'Record');
  await pressButton(page, 'Stop');
}

/** Records a file that is not a video, for more than the 5 seconds below which the app would drop it. */
export async function recordUnreadableFile(page) {
  await page.evaluate(() => window.stepwright.platform.chooseVideo(new File(['not a video'], 'notes.mp4')));
  await pressButton(page, 'Record');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^(?!00:0[0-5])/);
  await pressButton(page, 'Stop');
}

export async function submitTitle(page, title) {
  await page.getByRole('textbox', {name: 'Title', exact: true}).fill(title);
  await pressButton(page, 'Create SOP');
}

/** Holds the page's `method` requests to /uploads/:id until the returned function is called. */
export async function holdUploadRequests(page, method) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/uploads/*', async (route) => {
    if (route.request().method() === method) {
      await released;
    }
    await route.fallback();
  });
  return release;
}
