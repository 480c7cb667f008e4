import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {createAssessedSop, createScoredAttempt, createUser, setTags} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {listSmallTargets, listViolations} from './support/accessibility.js';
import {expect} from './support/expect.js';
import {openRoute, pressButton, waitForText} from './support/page.js';
import {storePlayableVideo} from './support/playableVideos.js';
import {useStack} from './support/stack.js';
import {openRoster} from './support/training.js';

const AXE_OPTIONS = {
  // The other rules are about a web page's landmarks and heading levels, which a phone screen lacks.
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // In a browser, React Navigation leaves the inactive tabs focusable. On a phone it detaches them.
  rules: {'aria-hidden-focus': {enabled: false}},
};

const stack = useStack({analysis: createStandInAnalysis()});

/** Waits for `text`, and then for a fade to end: a problem that lasts fails the test. */
async function expectAccessibleScreen(page, text) {
  await waitForText(page, text);
  await expect.poll(() => listSmallTargets(page), {message: `targets at "${text}"`}).toEqual([]);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expect.poll(() => listViolations(page, AXE_OPTIONS), {message: `${colorScheme} at "${text}"`}).toEqual([]);
  }
}

/** @param {Array<[routeName: string, params: object, text: string]>} screens */
async function expectAccessibleRoutes(page, screens) {
  for (const [routeName, params, text] of screens) {
    await openRoute(page, routeName, params);
    await expectAccessibleScreen(page, text);
    await page.evaluate(() => window.stepwright.navigation.goBack());
  }
}

describe('no axe-core violation and no target under 48 points', () => {
  let manager;
  let sop;
  let assessment;
  let attempt;

  before(async () => {
    ({manager, sop, assessment} = await createAssessedSop(stack.server));
    attempt = await createScoredAttempt(stack.server, assessment, {
      verdicts: ['done', 'out_of_order', 'partly', 'missed'],
    });
  });

  test('on Sign-in and an invite', async () => {
    const page = await stack.openApp();

    await expectAccessibleScreen(page, 'Create an account');
    await expectAccessibleRoutes(page, [['Invite', {token: assessment.inviteToken}, 'Needs work']]);
  });

  test("on a new user's first screens", async () => {
    const page = await stack.openApp({user: await createUser(stack.server)});

    await expectAccessibleScreen(page, 'Record your first procedure');
    await expectAccessibleRoutes(page, [
      ['NewSop', {}, 'Record on phone'],
      ['Recorder', {target: {kind: 'sop'}}, '00:00'],
      ['GlassesPairing', {}, 'Code E511'],
      ['Upgrade', {}, 'Restore purchases'],
      ['Home', {screen: 'Settings'}, 'Sign out'],
    ]);
  });

  test("on an SOP's screens", async () => {
    const page = await stack.openApp({user: manager});

    await expectAccessibleScreen(page, sop.title);
    await expectAccessibleRoutes(page, [['StepPlayer', {sopId: sop.id}, 'Step 1 of 4']]);
    await openRoute(page, 'SopDetail', {sopId: sop.id});
    await expectAccessibleScreen(page, 'Share link');
    await pressButton(page, 'Share link');
    await expectAccessibleScreen(page, 'Send link');
    await pressButton(page, 'Close');
    await pressButton(page, /^Edit/);
    await expectAccessibleScreen(page, 'Edit steps');
    await expectAccessibleRoutes(page, [
      ['SopCheck', {sopId: sop.id}, 'Check the steps'],
      ['SopCaptions', {sopId: sop.id}, 'Hide all'],
      ['StepClip', {sopId: sop.id, stepId: sop.steps[1].id}, 'Step 3 starts here'],
    ]);
  });

  test("on a tag's screens", async () => {
    await setTags(manager, sop, ['Ice machine']);
    const page = await stack.openApp({user: manager});

    await expectAccessibleRoutes(page, [['SopTags', {sopId: sop.id}, 'Add tag']]);
    await pressButton(page, 'Filter by tag');
    await expectAccessibleScreen(page, 'All SOPs');
    await page.getByRole('radio', {name: 'Ice machine'}).click();
    await expectAccessibleScreen(page, 'Ice machine');
    await pressButton(page, 'Share or print this tag');
    await expectAccessibleScreen(page, 'Create link');
  });

  test('on the players, with a video', async () => {
    const records = await createAssessedSop(stack.server);
    const {id: attemptId} = await createScoredAttempt(stack.server, records.assessment);
    await storePlayableVideo(stack, records.sop);
    const page = await stack.openApp({user: records.manager});

    await expectAccessibleRoutes(page, [
      ['StepPlayer', {sopId: records.sop.id}, '1×'],
      ['Compare', {attemptId}, 'Trainee · '],
    ]);
  });

  test("on a workspace's screens", async () => {
    const page = await stack.openApp({user: manager});

    await expectAccessibleScreen(page, sop.title);
    await expectAccessibleRoutes(page, [
      ['Workspace', {}, 'Members'],
      ['InviteMember', {}, 'Send the invitation'],
      ['Glossary', {}, 'One on each line'],
      ['SopDocument', {sopId: sop.id}, 'No date'],
    ]);
  });

  test("on an assessment's screens", async () => {
    const page = await stack.openApp({user: manager, route: {name: 'Home', params: {screen: 'Assessments'}}});

    await expectAccessibleScreen(page, assessment.traineeName);
    await expectAccessibleRoutes(page, [
      ['CreateAssessment', {sopId: sop.id}, 'Earlier trainees'],
      ['Assessment', {assessmentId: assessment.id}, 'Attempts'],
      ['Result', {attemptId: attempt.id}, 'Order of work'],
    ]);
  });

  test('on the screens of people and assignments', async () => {
    const page = await openRoster(stack, manager);

    await expectAccessibleScreen(page, 'Qualified: 0 of 1');
    await page.getByRole('tab', {name: 'Skills matrix'}).click();
    await expectAccessibleScreen(page, '0/1');
    await expectAccessibleRoutes(page, [
      ['Trainee', {traineeId: assessment.traineeId}, 'Training record'],
      ['TraineeForm', {}, 'Add person'],
      ['ImportTrainees', {}, 'Choose a CSV file'],
      ['Assign', {}, 'How they qualify'],
      ['MissedSteps', {sopId: sop.id, sopTitle: sop.title}, 'From 1 result'],
    ]);
  });
});

test('the checks report a small button without a name', async () => {
  const page = await stack.openPage('data:text/html,<button style="width: 60px; height: 47px"></button>');

  assert.deepEqual(await listSmallTargets(page), ['"" is 60x47']);
  assert.match((await listViolations(page, AXE_OPTIONS)).join(), /button-name/);
});
