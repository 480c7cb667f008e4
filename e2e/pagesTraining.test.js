import assert from 'node:assert/strict';
import {test} from 'node:test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {
  assignSop,
  createTrainingSetup,
  fetchItems,
  fetchQualification,
  getDateFromToday,
  postAcknowledgement,
  postObservation,
  publishChange,
} from '../server/test/support/training.js';
import {listViolations} from './support/accessibility.js';
import {expect} from './support/expect.js';
import {getButton} from './support/linkPages.js';
import {useStack} from './support/stack.js';

const stack = useStack({analysis: createStandInAnalysis()});

async function createAssignment(method, traineeFields) {
  const setup = await createTrainingSetup(stack.server, traineeFields);
  const assessment = await assignSop(setup.manager, setup.trainee, setup.sop, {method, dueOn: getDateFromToday(7)});
  return {...setup, assessment};
}

async function createPrintoutUrl(manager, body) {
  return (await manager.api.post('/printouts').send(body).expect(201)).body.url;
}

async function acknowledge(page) {
  await page.getByRole('checkbox').check();
  await getButton(page, 'Acknowledge').click();
}

const getHeading = (page, name) => page.getByRole('heading', {name});

test('a trainee opens their link, follows the steps and acknowledges them', async () => {
  const {manager, trainee, sop} = await createAssignment('read');
  const page = await stack.openPage(trainee.url);
  await page.getByRole('link', {name: sop.title}).click();

  await getButton(page, 'Follow step by step').click();
  for (let stepNumber = 1; stepNumber <= sop.steps.length; stepNumber += 1) {
    await page.locator('[data-action="next-step"]:visible').click();
  }
  await expect(page.getByRole('checkbox')).toBeInViewport();
  await acknowledge(page);

  await expect(getHeading(page, 'Acknowledged')).toBeInViewport();
  assert.equal((await fetchQualification(manager, trainee, sop)).status, 'qualified');
  await page.goBack();
  await expect(page.getByText('1 of 1 complete')).toBeVisible();
});

test('a publication that requires retraining reopens the assignment, and both records stay', async () => {
  const {manager, trainee, sop, assessment} = await createAssignment('read');
  await postAcknowledgement(stack.server, assessment, 1).expect(200);
  await publishChange(manager, sop, {requiresRetraining: true});

  const page = await stack.openPage(trainee.url);
  await page.getByRole('link', {name: 'Retraining needed'}).click();
  await expect(page.getByText('This procedure has changed')).toBeVisible();
  await acknowledge(page);
  await expect(getHeading(page, 'Acknowledged')).toBeVisible();

  const records = await fetchItems(manager, `/trainees/${trainee.id}/records`);
  assert.deepEqual(
    records.map(({revision}) => revision),
    [2, 1],
  );
});

test('a revision that is published during the reading must be read first', async () => {
  const {manager, sop, assessment} = await createAssignment('read');
  const page = await stack.openPage(assessment.inviteUrl);
  await publishChange(manager, sop);

  await acknowledge(page);
  await getButton(page, 'Read the new revision').click();

  await expect(page.getByRole('checkbox', {name: 'revision 2'})).not.toBeChecked();
});

test('an acknowledgement that fails offline can be sent again', async () => {
  const {assessment} = await createAssignment('read');
  const page = await stack.openPage(assessment.inviteUrl);
  await page.context().setOffline(true);
  await acknowledge(page);
  await expect(page.getByText('Your acknowledgement was not saved')).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, 'Acknowledge').click();

  await expect(getHeading(page, 'Acknowledged')).toBeVisible();
});

test("a printed card's QR code holds the trainee's link", async () => {
  const {manager, trainee} = await createAssignment('video');
  const page = await stack.openPage(await createPrintoutUrl(manager, {type: 'cards'}));
  await page.emulateMedia({media: 'print'});

  const {data, width, height} = PNG.sync.read(await page.locator('.qr-card').screenshot());

  assert.equal(jsQR(data, width, height)?.data, trainee.url);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the training pages break no accessibility rule and fit 320 points in ${colorScheme} colors`, async () => {
    const {manager, trainee, assessment} = await createAssignment('observed', {name: 'W'.repeat(80)});
    await postObservation(assessment, ['missed', 'missed']);
    const urls = [
      trainee.url,
      assessment.inviteUrl,
      (await createAssignment('read')).assessment.inviteUrl,
      await createPrintoutUrl(manager, {type: 'record', traineeId: trainee.id}),
      await createPrintoutUrl(manager, {type: 'cards'}),
    ];

    for (const url of urls) {
      const page = await stack.openPage(url, {colorScheme, viewport: {width: 320, height: 568}});
      // The stand-in's videos have no captions.
      assert.deepEqual(await listViolations(page, {rules: {'video-caption': {enabled: false}}}), [], url);
      assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), 320, url);
    }
  });
}
