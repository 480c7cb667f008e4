import {test} from 'node:test';
import {createAssessment, createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {
  controlGlasses,
  expectHeading,
  getGalleryTiles,
  pairGlasses,
  waitForMinimumDuration,
} from './support/glasses.js';
import {pressButton} from './support/page.js';
import {submitTitle} from './support/recorder.js';
import {uploadSample} from './support/samples.js';
import {useStack} from './support/stack.js';

const TITLE = 'Replace the water filter';
const stack = useStack();

async function openAppWithGlasses() {
  const page = await stack.openApp({user: await createUser(stack.server)});
  await pairGlasses(page);
  return page;
}

/** Goes from the empty Library to the source whose card matches `name`. */
async function chooseSource(page, name) {
  await pressButton(page, 'Record');
  await pressButton(page, name);
}

async function startRecording(page) {
  await chooseSource(page, /Record with glasses/);
  await pressButton(page, 'Record');
  await waitForMinimumDuration(page);
}

async function expectReadySop(page) {
  await submitTitle(page, TITLE);
  const card = page.getByTestId('sop-card').filter({hasText: TITLE});
  await expect(card).toContainText('Ready');
  await expect(card).toContainText(/[1-9]\d* steps?/);
}

test('acceptance check 9: pressing stop on the glasses ends the session in the phone recorder', async () => {
  const page = await openAppWithGlasses();
  await startRecording(page);

  await controlGlasses(page, 'pressButton', 'short');

  await expectHeading(page, 'Name your SOP');
  await expect(page.getByRole('timer')).toBeHidden();
  await expectReadySop(page);
});

test('acceptance check 10: two glasses files deleted in Settings disappear from the glasses gallery', async () => {
  const page = await openAppWithGlasses();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, /Glasses files/);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  const remainingLabel = await page.getByRole('checkbox').nth(2).getAttribute('aria-label');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await pressButton(page, 'Delete 2 files');
  await expect(page.getByRole('alertdialog')).toContainText('This can’t be undone');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Library'}).click();
  await chooseSource(page, /Pick from glasses gallery/);
  await expect(getGalleryTiles(page)).toHaveAccessibleName(remainingLabel);
});

test('a video picked from the gallery becomes a ready SOP', async () => {
  const page = await openAppWithGlasses();
  await chooseSource(page, /Pick from glasses gallery/);

  await getGalleryTiles(page).first().click();

  await expectReadySop(page);
});

test('a gallery of 300 videos loads older durations as it scrolls', async () => {
  const page = await openAppWithGlasses();
  const {captures} = await controlGlasses(page, 'getState');
  const createCapture = (_value, index) => ({
    ...captures[0],
    captureId: `VID_${index}`,
    timestamp: captures[0].timestamp - index * 60_000,
    durationMs: (60 + index) * 1000,
  });
  await controlGlasses(page, 'setState', {captures: Array.from({length: 300}, createCapture)});
  await chooseSource(page, /Pick from glasses gallery/);
  await getGalleryTiles(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(page.getByText('2:00', {exact: true})).toBeVisible({timeout: 500});
  }).toPass();
});

test('an import broken at 60% resumes and gives a ready SOP', async () => {
  const page = await openAppWithGlasses();
  await chooseSource(page, /Pick from glasses gallery/);
  await controlGlasses(page, 'setTransferFault', 0.6);
  await getGalleryTiles(page).first().click();
  await expectHeading(page, 'The import was interrupted');

  await pressButton(page, 'Resume import');

  await expectReadySop(page);
});

test('the part captured before a disconnection is offered after an app restart', async () => {
  const page = await openAppWithGlasses();
  await startRecording(page);
  await controlGlasses(page, 'setInRange', false);
  await controlGlasses(page, 'pressButton', 'short');
  await page.waitForFunction(() => window.stepwright.glasses.getState().activeRecording === null);

  await page.reload();
  await expect(page.getByText('Glasses disconnected')).toBeVisible();
  await controlGlasses(page, 'setInRange', true);

  await expect(page.getByText('Import the captured part?')).toBeVisible();
  await pressButton(page, 'Import');
  await expectReadySop(page);
});

test("a signed-out trainee pairs, records with the glasses' button and gets a score", async () => {
  const manager = await createUser(stack.server, {plan: 'pro'});
  const sop = await uploadSample(stack, manager, 'water-filter-faithful', TITLE);
  const {inviteToken} = await createAssessment(stack.server, manager, sop);
  const page = await stack.openApp({link: `stepwright://invite/${inviteToken}`});
  await pressButton(page, /Record with glasses/);
  await pressButton(page, 'Pair glasses');
  await pressButton(page, /Code E511/);
  await pressButton(page, 'Yes, pair');
  await expect(page.getByRole('timer')).toBeVisible();

  await controlGlasses(page, 'pressButton', 'long');
  await waitForMinimumDuration(page);
  await pressButton(page, 'Stop');
  await pressButton(page, 'Submit');

  const fetchAttemptStatus = async () => (await manager.api.get(`/invites/${inviteToken}`)).body.attempts[0]?.status;
  await expect.poll(fetchAttemptStatus).toBe('scored');
});
