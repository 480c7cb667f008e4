import {act, screen} from '@testing-library/react-native';
import {addAssessment, addScoredAttempt, createInvite} from '../../../../dev/testing/assessmentHelpers';
import {renderApp} from '../../../../dev/testing/renderApp';

const renderList = (prepare) =>
  renderApp({plan: 'pro', route: {name: 'Home', params: {screen: 'Assessments'}}, prepare});

test("a trainee's row shows the outcome and score of their attempt", async () => {
  await renderList((backend) => addScoredAttempt(backend, addAssessment(backend)));

  expect(await screen.findByRole('button', {name: /Trainee 07/})).toHaveTextContent(/Not passed.*63/);
});

test('the list shows a new result when its tab is opened again', async () => {
  const {user, backend} = await renderList((memoryBackend) => addAssessment(memoryBackend));
  await screen.findByText('No attempt yet');
  await user.press(screen.getByRole('tab', {name: /Library/}));
  addScoredAttempt(backend, [...backend.assessments.values()][0]);

  await user.press(screen.getByRole('tab', {name: /Assessments/}));

  expect(await screen.findByText('1 to review')).toBeOnTheScreen();
});

function replyWithAttention(backend, counts) {
  const assessment = addAssessment(backend);
  const items = [{...assessment, assessmentId: assessment.id, dueOn: '2026-03-01', isOverdue: true}];
  const body = {items, nextCursor: null, reason: 'overdue', counts: {toReview: 0, retraining: 0, ...counts}};
  backend.on('GET /reports/attention', () => ({body}));
}

test('the tab opens on what needs attention', async () => {
  await renderList((backend) => replyWithAttention(backend, {overdue: 1}));

  expect(await screen.findByRole('button', {name: /Trainee 07/})).toHaveTextContent(/Was due Mar 1, 2026/);
});

test('the attention count says that it is capped', async () => {
  await renderList((backend) => replyWithAttention(backend, {overdue: 100}));

  expect(await screen.findByRole('tab', {name: 'To do · 99+'})).toBeOnTheScreen();
});

test('attention that arises later does not switch the view', async () => {
  const {backend, services} = await renderList((memoryBackend) => addAssessment(memoryBackend));
  await screen.findByText('No attempt yet');
  replyWithAttention(backend, {overdue: 1});

  await act(() => services.queryClient.invalidateQueries());

  expect(await screen.findByRole('tab', {name: 'To do · 1'})).not.toBeSelected();
});

test("an SOP's header counts the results to review", async () => {
  await renderList((backend) => addScoredAttempt(backend, addAssessment(backend)));

  expect(await screen.findByText('1 to review')).toBeOnTheScreen();
});

test("pressing an SOP's header hides only its trainees", async () => {
  const {user} = await renderList((backend) => {
    addAssessment(backend, {sop: backend.addSop({title: 'Open the store'}), traineeName: 'Trainee 01'});
    addAssessment(backend, {traineeName: 'Trainee 02'});
  });

  await user.press(await screen.findByRole('button', {name: /Open the store/, expanded: true}));

  expect(screen.queryByText('Trainee 01')).toBeNull();
  expect(screen.getByText('Trainee 02')).toBeOnTheScreen();
});

test('a trainee opens the attempt that they pressed, not their newest', async () => {
  const {user} = await renderList((backend) => {
    const assessment = addAssessment(backend);
    const {inviteToken} = assessment;
    addScoredAttempt(backend, assessment, {inviteToken, score: 41});
    addScoredAttempt(backend, assessment, {inviteToken});
    backend.assessments.clear();
    backend.on('GET /attempts', () => ({body: {items: assessment.attempts, nextCursor: null}}));
    backend.on('GET /invites/:token', () => ({body: createInvite(backend, assessment)}));
  });

  await user.press(await screen.findByText('41'));

  expect(await screen.findByTestId('score-card')).toHaveTextContent(/^41.*Attempt 1/);
});
