import {act, screen} from '@testing-library/react-native';
import {addAssessment, addScoredAttempt} from '../../../../dev/testing/assessmentHelpers';
import {renderApp} from '../../../../dev/testing/renderApp';

const ATTEMPT_ID = 'attempt-1';
const SERVER_ERROR = {status: 500, body: {code: 'internal_error', message: 'internal error'}};

/** `prepareAttempt(attempt, backend)` edits a scored attempt before its screen opens. */
function renderResult(prepareAttempt) {
  return renderApp({
    plan: 'pro',
    route: {name: 'Result', params: {attemptId: ATTEMPT_ID}},
    prepare(backend) {
      const attempt = addScoredAttempt(backend, addAssessment(backend), {id: ATTEMPT_ID});
      backend.attempts.set(ATTEMPT_ID, attempt);
      prepareAttempt?.(attempt, backend);
    },
  });
}

const findButton = async (name) => (await screen.findAllByRole('button', {name}))[0];
const getSavedVerdict = (backend) => backend.requests.find(({method}) => method === 'PATCH').body.verdicts[0];

afterEach(() => jest.useRealTimers());

test('a doubtful step is listed apart from those done well', async () => {
  await renderResult((attempt) => (attempt.verdicts[0].needsReview = true));

  expect(await screen.findByText('Not yet certain · 1')).toBeOnTheScreen();
  expect(screen.getByText('Done well · 1')).toBeOnTheScreen();
});

test('Review walks through the steps that are doubtful or need work', async () => {
  const {user} = await renderResult((attempt) => (attempt.verdicts[0].needsReview = true));

  await user.press(await findButton('Review'));

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('a verdict that fails to save is reported after the manager has moved on', async () => {
  let sendReply;
  const {user} = await renderResult((_attempt, backend) =>
    backend.on('PATCH /attempts/:id', () => new Promise((resolve) => (sendReply = resolve))),
  );
  await user.press(await findButton('Review'));
  await user.press(await screen.findByRole('radio', {name: /Done/}));
  await user.press(await findButton('Next step'));

  await act(async () => sendReply(SERVER_ERROR));

  expect(await screen.findByText(/The verdict for step 3 wasn’t saved/)).toBeOnTheScreen();
});

test("a changed verdict keeps the manager's comment", async () => {
  const {user, backend} = await renderResult((attempt) => (attempt.verdicts[2].comment = 'Use both hands.'));

  await user.press(await findButton('Change verdict'));
  await user.press(await screen.findByRole('radio', {name: /Missed/}));

  expect(getSavedVerdict(backend)).toMatchObject({verdict: 'missed', comment: 'Use both hands.'});
});

test("clearing the manager's comment restores the analyzer's", async () => {
  const {user, backend} = await renderResult((attempt) =>
    Object.assign(attempt.verdicts[2], {comment: 'Use both hands.', originalComment: 'Stopped early.'}),
  );
  await user.press(await findButton('Edit comment'));

  await user.clear(await screen.findByDisplayValue('Use both hands.'));
  await user.press(await findButton('Save'));

  expect(getSavedVerdict(backend)).toMatchObject({verdict: 'partly', comment: null});
});

test('a confirmed result leads to the next one to review', async () => {
  const {user} = await renderResult((attempt, backend) => {
    Object.assign(attempt, {toReview: false, reviewedAt: attempt.createdAt});
    addScoredAttempt(backend, addAssessment(backend, {traineeName: 'Trainee 11'}));
  });

  await user.press(await findButton('Next to review'));

  expect(await screen.findByText('Trainee 11')).toBeOnTheScreen();
});

test('a confirmed attempt that missed a critical step is not shown as a pass', async () => {
  await renderResult((attempt) =>
    Object.assign(attempt, {passed: true, outcome: 'critical_step_missed', reviewedAt: attempt.createdAt}),
  );

  expect(await screen.findByTestId('score-card')).toHaveTextContent(/Critical step missed/);
});

test('an upload without a video cannot be scored by hand', async () => {
  await renderResult((attempt) => Object.assign(attempt, {status: 'failed', errorCode: 'not_a_video'}));

  expect(await screen.findByText(/There is no video to score/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Score by hand'})).toBeNull();
});

test('opening the share sheet after Stop sharing creates no link', async () => {
  const {user, backend} = await renderResult((attempt) => (attempt.isSharingStopped = true));

  await user.press(await findButton('Share this result'));

  expect(await screen.findByText('Not shared')).toBeOnTheScreen();
  expect(backend.requests.filter(({method}) => method === 'POST')).toEqual([]);
});

test('opening the share sheet of a result that was never shared creates its link', async () => {
  const shareUrl = 'https://example.com/r/token';
  const {user} = await renderResult((attempt, backend) =>
    backend.on('POST /attempts/:id/share', () => ({body: {url: Object.assign(attempt, {shareUrl}).shareUrl}})),
  );

  await user.press(await findButton('Share this result'));

  expect(await screen.findByText(/example.com\/r\/token/)).toBeOnTheScreen();
});

test("a trainee gets none of the manager's buttons", async () => {
  await renderResult((attempt) => (attempt.viewerRole = 'trainee'));
  await screen.findByTestId('score-card');

  expect(screen.queryByRole('button', {name: /Confirm|Change verdict|comment|note|Share|More|Review/})).toBeNull();
});

test('polling continues after a server error', async () => {
  jest.useFakeTimers();
  const {backend} = await renderResult((attempt) => (attempt.status = 'processing'));
  await screen.findByText('Comparing the video with the expert’s.');
  backend.on('GET /attempts/:id', () => SERVER_ERROR);
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  backend.on('GET /attempts/:id', () => ({body: {...backend.attempts.get(ATTEMPT_ID), status: 'scored'}}));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByTestId('score-card')).toBeOnTheScreen();
});
