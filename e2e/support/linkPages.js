import {fileURLToPath} from 'node:url';
import {createDemoClient} from '../../dev/seed/demoClient.mjs';
import {expect} from './expect.js';

export const FAKE_CAMERA_ARGUMENTS = ['--use-fake-device-for-media-stream'];
export const CAMERA_PERMISSIONS = ['camera', 'microphone'];

export function getSamplePath(sampleName) {
  return fileURLToPath(new URL(`../../dev/samples/${sampleName}.mp4`, import.meta.url));
}

export function createClient({server}, user) {
  return createDemoClient(server.url, user.token);
}

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export async function chooseVideo(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a video').click();
  await (await fileChooser).setFiles(file);
}

export async function discardVideo(page) {
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
}

export async function startRecording(page) {
  await page.getByRole('button', {name: /^Record/}).click();
  await getButton(page, 'Start').click();
}

export async function waitForRecordedSec(page, minimumSec) {
  const readElapsedSec = async () => {
    const [minutes, seconds] = (await page.getByRole('timer').locator('strong').textContent()).split(':');
    return Number(minutes) * 60 + Number(seconds);
  };
  await expect.poll(readElapsedSec, {intervals: [200]}).toBeGreaterThanOrEqual(minimumSec);
}

/** Moves the expiry time of every media URL in the next response for `url` into the past. */
export function expireMediaUrlsOnce(page, url) {
  return page.route(
    url,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({response, body: (await response.text()).replace(/(access=\w+\.[\w-]+)\.\d+/g, '$1.1')});
    },
    {times: 1},
  );
}
