import {test} from 'node:test';
import {createAssessment, createUser} from '../server/test/support/factories.js';
import {requireSpeechModel} from '../server/test/media/support/speechModel.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {recordSample} from './support/recorder.js';
import {submitSample, uploadSample} from './support/samples.js';
import {useStack} from './support/stack.js';

const stack = useStack();
let expertSetup;

/** Returns a new assessment of the water filter SOP, which is processed once for the whole file. */
async function createInvite() {
  expertSetup ??= createUser(stack.server, {plan: 'pro'}).then(async (manager) => ({
    manager,
    sop: await uploadSample(stack, manager, 'water-filter'),
  }));
  const {manager, sop} = await expertSetup;
  return createAssessment(stack.server, manager, sop);
}

async function submitRecording(page, sampleName) {
  await pressButton(page, 'Record my attempt');
  await recordSample(page, sampleName);
  await pressButton(page, /^Submit/);
}

test('a signed-out trainee records in the app and gets feedback', requireSpeechModel(), async () => {
  const {inviteUrl} = await createInvite();
  const page = await stack.openApp({link: inviteUrl});

  await submitRecording(page, 'water-filter-faithful');

  await expect(page.getByTestId('score-card')).toContainText('Passed');
  await expect(page.getByText('AI result, not yet reviewed')).toBeVisible();
});

test('a signed-out trainee records offline, and the attempt is scored later', requireSpeechModel(), async () => {
  const {inviteUrl} = await createInvite();
  const page = await stack.openApp({link: inviteUrl});
  await expect(page.getByText('5 attempts left')).toBeVisible();
  const serverPattern = `${stack.server.url}/**`;
  await page.route(serverPattern, (route) => route.abort());
  await submitRecording(page, 'water-filter-faithful');
  await expect(page.getByText('Waiting for connection').filter({visible: true}).first()).toBeVisible();

  await page.unroute(serverPattern);

  await expect(page.getByTestId('score-card')).toContainText('Passed');
  await expect(page.getByText('4 attempts left')).toBeVisible();
});

test('a signed-in trainee finds the attempt under Assessments', requireSpeechModel(), async () => {
  const {inviteToken} = await createInvite();
  const page = await stack.openApp({user: await createUser(stack.server), link: `stepwright://invite/${inviteToken}`});
  await submitRecording(page, 'flat-tire');
  await expect(page.getByText('The video doesn’t seem to show this procedure')).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Assessments'}).click();

  await expect(page.getByRole('button', {name: /Replace the water filter.*No score/})).toBeVisible();
});

test('a revoked invite says so in the app', async () => {
  const {id, inviteUrl, manager} = await createInvite();
  await manager.api.delete(`/assessments/${id}/invite`).expect(204);

  const page = await stack.openApp({link: inviteUrl});

  await expect(page.getByText('This link is no longer available')).toBeVisible();
});

test("a step plays the expert's and the trainee's clips side by side", requireSpeechModel(), async () => {
  const assessment = await createInvite();
  const {id, steps, verdicts} = await submitSample(stack, assessment.manager, assessment, 'water-filter-faithful');
  const page = await stack.openApp({user: assessment.manager, route: {name: 'Result', params: {attemptId: id}}});

  await pressButton(page, /^Play step 3 side by side/);

  const isInClip = (video, [startSec, endSec]) =>
    !video.paused && video.currentTime > startSec && video.currentTime < endSec;
  const getVideo = (name) => page.getByRole('group', {name}).locator('video');
  await expect.poll(() => getVideo('Expert').evaluate(isInClip, [steps[2].startSec, steps[2].endSec])).toBe(true);
  await expect
    .poll(() => getVideo('Trainee').evaluate(isInClip, [verdicts[2].traineeSec, verdicts[2].traineeEndSec]))
    .toBe(true);
});
