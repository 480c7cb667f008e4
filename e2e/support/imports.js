import {fileURLToPath} from 'node:url';
import {pressButton} from './page.js';

/** The steps of water-filter.mp4 in other words, as Word copies them. The fifth is not in the video. */
export const OUTLINE_TITLES = [
  'Shut off the water',
  'Push the bleed button',
  'Twist off the canister',
  'Discard the used element',
  'Lubricate the O-ring with silicone grease',
  'Fit a fresh element',
  'Turn the water back on',
];
export const OUTLINE_TEXT = OUTLINE_TITLES.map((title, index) => `${index + 1}.\t${title}`).join('\r\n');

export const getSamplePath = (name) => fileURLToPath(new URL(`../../dev/samples/${name}.mp4`, import.meta.url));

/** Presses "Choose from this phone", and answers the dialog with `files` as Playwright's `setFiles` takes them. */
export async function pickVideos(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, /Choose from this phone/)]);
  await chooser.setFiles(files);
}
