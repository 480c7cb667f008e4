// Captures every screen and link page in each state. Arguments select modules of this directory; the default is all.
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {seedDemoData} from '../../dev/seed/seedDemoData.mjs';
import {PHONE_VIEWPORT, startStack} from '../support/stack.js';

const MODULE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const OUTPUT_DIRECTORY = path.join(MODULE_DIRECTORY, '../../dist/screenshots');
const VIEWPORTS = [{width: 320, height: 568}, PHONE_VIEWPORT];
const COLOR_SCHEMES = ['dark', 'light'];
const MAX_CAPTURE_COUNT = 8;

/** Captures until two pictures in a row are equal, which waits out animations and image loading. */
async function captureStablePicture(page, options) {
  let previousPicture;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const picture = await page.screenshot(options);
    if (previousPicture?.equals(picture)) {
      return;
    }
    previousPicture = picture;
  }
}

function createCapture(outputDirectory) {
  return async function capture(page, name, {viewports = VIEWPORTS, fullPage = false} = {}) {
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({colorScheme});
        await captureStablePicture(page, {
          fullPage,
          path: path.join(outputDirectory, `${name}-${colorScheme}-${viewport.width}.png`),
        });
      }
    }
  };
}

async function listModuleNames() {
  const fileNames = await readdir(MODULE_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.js') && name !== 'capture.js').map((name) => path.parse(name).name);
}

const moduleNames = process.argv.length > 2 ? process.argv.slice(2) : await listModuleNames();
const stack = await startStack({
  browserArguments: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
});
try {
  const demo = await seedDemoData(stack.server);
  for (const moduleName of moduleNames) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, moduleName);
    await rm(outputDirectory, {recursive: true, force: true});
    await mkdir(outputDirectory, {recursive: true});
    const {captureStates} = await import(`./${moduleName}.js`);
    await captureStates({
      stack,
      demo,
      openApp: stack.openApp,
      openPage: stack.openPage,
      capture: createCapture(outputDirectory),
    });
    await stack.closePages();
    console.log(`Captured ${path.relative(process.cwd(), outputDirectory)}`);
  }
} finally {
  await stack.close();
}
