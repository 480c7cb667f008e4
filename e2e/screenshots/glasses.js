import {expect} from '../support/expect.js';
import {
  controlGlasses,
  expectHeading,
  getGalleryTiles,
  pairGlasses,
  SOP_TARGET,
  waitForMinimumDuration,
} from '../support/glasses.js';
import {openRoute, pressButton} from '../support/page.js';

const ATTEMPT_TARGET = {
  kind: 'attempt',
  inviteToken: 'screenshot',
  revision: 1,
  title: 'Replace the water filter',
  steps: [
    {title: 'Release the pressure', detail: 'Hold the red button until the flow stops.', caution: 'Water may spray.'},
    {title: 'Unscrew the housing', detail: 'Turn it to the left with the filter wrench.', caution: null},
  ],
};

const setPermission = (page, kind, status) =>
  page.evaluate((values) => window.stepwright.platform.setPermission(...values), [kind, status]);

async function capturePairing({page, capture}) {
  await openRoute(page, 'GlassesGallery', {target: SOP_TARGET});
  await expectHeading(page, 'Glasses not connected');
  await capture(page, 'gallery-not-paired');
  await openRoute(page, 'GlassesPairing');
  await expect(page.getByText('Code E511')).toBeVisible();
  await capture(page, 'pairing-scan');
  await page.getByRole('button', {name: 'Code E511'}).click();
  await capture(page, 'pairing-code');
  await pressButton(page, 'Yes, pair');
  await expect(page.getByText('3.5.0')).toBeVisible();
  await capture(page, 'pairing-connected');
  await controlGlasses(page, 'setInRange', false);
  await capture(page, 'pairing-disconnected');
  await controlGlasses(page, 'setBluetoothState', 'off');
  await capture(page, 'bluetooth-off');
  await setPermission(page, 'bluetooth', 'blocked');
  await openRoute(page, 'NewSop');
  await capture(page, 'choices-denied');
}

async function captureRecorder({page, capture}) {
  await openRoute(page, 'NewSop');
  await capture(page, 'choices');
  await openRoute(page, 'GlassesRecorder', {target: SOP_TARGET});
  await capture(page, 'recorder-ready');
  await controlGlasses(page, 'setStorageFull', true);
  await pressButton(page, 'Record');
  await expectHeading(page, 'The glasses’ storage is full');
  await capture(page, 'recorder-storage-full');
  await controlGlasses(page, 'setStorageFull', false);
  await pressButton(page, 'Retry');
  await waitForMinimumDuration(page);
  await capture(page, 'recorder-recording');
  await controlGlasses(page, 'setInRange', false);
  await capture(page, 'recorder-disconnected');
  await controlGlasses(page, 'pressButton', 'short');
  await controlGlasses(page, 'setInRange', true);
  await expectHeading(page, 'Import the captured part?');
  await capture(page, 'recorder-interrupted');
  await page.reload();
  await expect(page.getByText('Import the captured part?')).toBeVisible();
  await capture(page, 'library-prompt');
}

async function captureTrainee({page, capture}) {
  await controlGlasses(page, 'setBatteryPercent', 18);
  await openRoute(page, 'GlassesRecorder', {target: ATTEMPT_TARGET});
  await pressButton(page, 'Record');
  await expect(page.getByRole('button', {name: 'Next step'})).toBeVisible();
  await capture(page, 'recorder-trainee');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^(?!00:0[0-5])/);
  await controlGlasses(page, 'setBatteryPercent', 14);
  await expect(page.getByText('because their battery is low')).toBeVisible();
  await capture(page, 'stopped-battery-low');
}

async function captureGallery({page, capture}) {
  const {captures} = await controlGlasses(page, 'getState');
  const longCapture = {...captures[1], captureId: 'VID_long', durationMs: 1_580_000, timestamp: Date.now() - 4e8};
  await controlGlasses(page, 'setState', {captures: [...captures, longCapture], hotspotFault: 'start'});
  await setPermission(page, 'location', 'denied');
  await openRoute(page, 'GlassesGallery', {target: SOP_TARGET});
  await expectHeading(page, 'Allow location to get your videos');
  await capture(page, 'gallery-location');
  await pressButton(page, 'Continue');
  await expectHeading(page, 'The glasses’ Wi-Fi didn’t start');
  await capture(page, 'gallery-hotspot-failed');
  await controlGlasses(page, 'setHotspotFault', null);
  await pressButton(page, 'Retry');
  await controlGlasses(page, 'setTransferFault', 0.6);
  await getGalleryTiles(page).first().click();
  await expectHeading(page, 'The import was interrupted');
  await capture(page, 'gallery-interrupted');
  await pressButton(page, 'Back to the gallery');
  await capture(page, 'gallery');
  await controlGlasses(page, 'setState', {isTransferStalled: true});
  await getGalleryTiles(page).first().click();
  await expect(page.getByText(/MB of/)).toBeVisible();
  await capture(page, 'gallery-importing');
}

async function captureFiles({page, capture}) {
  await openRoute(page, 'GlassesFiles');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'files');
  await controlGlasses(page, 'setDeleteFault', true);
  await pressButton(page, 'Delete 2 files');
  await capture(page, 'files-confirm');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText('couldn’t be deleted');
  await capture(page, 'files-partial-failure');
  await controlGlasses(page, 'setState', {captures: []});
  await openRoute(page, 'GlassesGallery', {target: SOP_TARGET});
  await pressButton(page, 'Refresh');
  await expectHeading(page, 'No videos on your glasses');
  await capture(page, 'gallery-empty');
}

export async function captureStates({demo, openApp, capture}) {
  await capturePairing({page: await openApp({user: demo.user}), capture});
  for (const captureFlow of [captureRecorder, captureTrainee, captureGallery, captureFiles]) {
    const page = await openApp({user: demo.user});
    await pairGlasses(page);
    await captureFlow({page, capture});
    await page.close();
  }
}
