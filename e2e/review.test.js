import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createAssessedSop,
  createAssessment,
  createReadySop,
  createScoredAttempt,
  createUser,
  fetchAttempt,
  saveSteps,
} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {useStack} from './support/stack.js';

const MIXED_VERDICTS = ['done', 'done', 'partly', 'missed'];
const stack = useStack({analysis: createStandInAnalysis()});

async function openResult(script) {
  const {manager, sop, assessment} = await createAssessedSop(stack.server);
  const attempt = await createScoredAttempt(stack.server, assessment, script);
  const page = await stack.openApp({user: manager, route: {name: 'Result', params: {attemptId: attempt.id}}});
  return {page, manager, sop, assessment, attempt, scoreCard: page.getByTestId('score-card')};
}

async function openSharedResult(page) {
  await pressButton(page, 'Share this result');
  return page.getByText(/\/r\//).textContent();
}

test('a changed verdict changes the score and keeps the original', async () => {
  const {page, scoreCard} = await openResult({verdicts: MIXED_VERDICTS});
  const missedStep = page.getByTestId('verdict-card').filter({hasText: 'Swap the cartridge'});

  await missedStep.getByRole('button', {name: 'Change verdict'}).click();
  await page.getByRole('radio', {name: 'Done'}).click();

  await expect(scoreCard).toHaveText(/^88of 100.*Passed/s);
  await expect(missedStep).toContainText('The AI said “Missed”');
});

test('confirming a doubtful pass goes through its doubtful verdicts', async () => {
  const {page, scoreCard} = await openResult({needsReview: true});
  await expect(scoreCard).toContainText('Needs review');
  await pressButton(page, 'Confirm result');

  for (const buttonName of ['Next step', 'Next step', 'Next step', 'Confirm result']) {
    await expect(page.getByRole('button', {name: buttonName})).toBeDisabled();
    await page.getByRole('radio', {name: 'Done'}).click();
    await pressButton(page, buttonName);
  }

  await expect(page.getByText('Confirmed by the manager')).toBeVisible();
  await expect(scoreCard).toContainText('Passed');
});

test('further taps where Confirm result was do nothing', async () => {
  const {page, manager, sop, scoreCard} = await openResult({});
  await createScoredAttempt(stack.server, await createAssessment(stack.server, manager, sop, {traineeName: 'Other'}));
  const {x, y, width, height} = await page.getByRole('button', {name: 'Confirm result'}).boundingBox();
  await pressButton(page, 'Confirm result');
  await expect(page.getByRole('button', {name: 'Next to review'})).toBeVisible();

  await page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect(scoreCard).toContainText('Trainee 07');
  assert.equal((await manager.api.get('/assessments')).body.toReviewCount, 1);
});

test('a reopened result is unconfirmed, and its history names the manager', async () => {
  const {page, manager} = await openResult({});
  await pressButton(page, 'Confirm result');

  await pressButton(page, 'Reopen');
  await pressButton(page, 'Reopen result');

  await expect(page.getByText('AI result, not yet reviewed')).toBeVisible();
  await expect(page.getByTestId('result-history')).toContainText(`Reopened${manager.displayName} · `);
});

test('a changed verdict updates the order of work', async () => {
  const {page} = await openResult({verdicts: ['done', 'missed']});
  await expect(page.getByRole('img', {name: 'Trainee: 1, 3, 4'})).toBeVisible();

  await page.getByRole('button', {name: 'Change verdict'}).first().click();
  await page.getByRole('radio', {name: 'Done'}).click();

  await expect(page.getByRole('img', {name: 'Trainee: 1, 2, 3, 4'})).toBeVisible();
});

test('a missed critical step is stated beside the outcome', async () => {
  const manager = await createUser(stack.server, {plan: 'pro'});
  const draft = await createReadySop(stack.server, manager);
  const sop = await saveSteps(
    manager,
    draft,
    draft.steps.map((step) => ({...step, isCritical: true})),
  );
  const assessment = await createAssessment(stack.server, manager, sop);
  const {id} = await createScoredAttempt(stack.server, assessment, {verdicts: ['done', 'missed', 'done', 'done']});

  const page = await stack.openApp({user: manager, route: {name: 'Result', params: {attemptId: id}}});

  await expect(page.getByTestId('score-card')).toContainText('Critical step missed');
  await expect(page.getByText('1 critical step needs work')).toBeVisible();
});

test("the result link shows the manager's note as typed", async () => {
  const note = '<b>Check</b> the "O-ring" 👍 שלום';
  const {page} = await openResult({verdicts: MIXED_VERDICTS});
  await pressButton(page, 'Add note');
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await pressButton(page, 'Save');
  await pressButton(page, 'Confirm result');

  const linkPage = await stack.openPage(await openSharedResult(page));

  await expect(linkPage.getByText(note)).toBeVisible();
});

test('the result link has videos only after the manager includes them', async () => {
  const {page} = await openResult({});
  const linkPage = await stack.openPage(await openSharedResult(page));
  await expect(linkPage.locator('video')).toHaveCount(0);

  await page.getByRole('checkbox', {name: /Include the videos/}).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await linkPage.reload();

  await expect(linkPage.locator('video')).not.toHaveCount(0);
});

test('a failed attempt is scored by hand', async () => {
  const {page, scoreCard} = await openResult({analysisError: 'video_too_dark'});
  await expect(page.getByText('The video is too dark to judge')).toBeVisible();
  await pressButton(page, 'Score by hand');

  for (const [index, name] of ['Done', 'Done', 'Done', 'Partly'].entries()) {
    await page.getByRole('radiogroup').nth(index).getByRole('radio', {name}).click();
  }
  await pressButton(page, 'Confirm result');

  await expect(scoreCard).toHaveText(/^88of 100/);
});

test('scoring by hand needs a verdict for every step', async () => {
  const {page, manager, attempt} = await openResult({analysisError: 'video_too_dark'});
  await pressButton(page, 'Score by hand');

  await pressButton(page, 'Confirm result');

  await expect(page.getByText('4 steps have no verdict yet.')).toBeVisible();
  assert.equal((await fetchAttempt(manager, attempt)).status, 'failed');
});

test('a deleted attempt leaves its assessment without attempts', async () => {
  const {page} = await openResult({});

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete attempt');
  await pressButton(page, 'Delete');
  await page.getByRole('tab', {name: 'Assessments'}).click();

  await expect(page.getByText('No attempt yet')).toBeVisible();
});

test("the manager's comment on a step reaches the trainee", async () => {
  const {page, assessment} = await openResult({verdicts: MIXED_VERDICTS});
  await page.getByRole('button', {name: 'Add comment'}).first().click();
  await page.getByRole('textbox', {name: 'Comment'}).fill('Hold the bucket closer.');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: 'Edit comment'})).toBeVisible();

  const invitePage = await stack.openPage(assessment.inviteUrl);

  await expect(invitePage.getByText('Hold the bucket closer.')).toBeVisible();
});

test('marking the rest as done keeps the verdicts already chosen', async () => {
  const {page, scoreCard} = await openResult({analysisError: 'video_too_dark'});
  await pressButton(page, 'Score by hand');
  await page.getByRole('radio', {name: 'Missed'}).first().click();

  await pressButton(page, 'Mark the rest as done');
  await pressButton(page, 'Confirm result');

  await expect(scoreCard).toHaveText(/^75of 100/);
});
