import {screen} from '@testing-library/react-native';
import {addAssessment, addAttempt, addScoredAttempt, createInvite} from '../../../../dev/testing/assessmentHelpers';
import {renderApp} from '../../../../dev/testing/renderApp';

function renderInvite({addAttempts, ...inviteFields}) {
  return renderApp({
    isSignedIn: false,
    route: {name: 'Invite', params: {token: 'invite-token'}},
    prepare(backend) {
      const assessment = addAssessment(backend);
      addAttempts?.(backend, assessment);
      backend.on('GET /invites/:token', () => ({body: createInvite(backend, assessment, inviteFields)}));
    },
  });
}

test('an abandoned upload does not hide the feedback', async () => {
  await renderInvite({
    addAttempts(backend, assessment) {
      addScoredAttempt(backend, assessment);
      addAttempt(backend, assessment);
    },
  });

  expect(await screen.findByTestId('score-card')).toHaveTextContent(/^63/);
});

test.each([
  ['no attempt is left', {remainingAttemptCount: 0}],
  ['scoring is paused', {isScoringAvailable: false}],
])('recording is not offered when %s', async (_description, inviteFields) => {
  await renderInvite(inviteFields);
  await screen.findByText('Assessment for Trainee 07');

  expect(screen.queryByRole('button', {name: /Record/})).toBeNull();
});

test.each(['read', 'observed'])('the %s method offers no recording', async (method) => {
  await renderInvite({method});
  await screen.findByText('Assessment for Trainee 07');

  expect(screen.queryByRole('button', {name: /Record/})).toBeNull();
});
