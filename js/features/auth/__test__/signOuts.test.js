import {screen, waitFor} from '@testing-library/react-native';
import {createErrorReply, SESSION_TOKEN} from '../../../../dev/backend/routes';
import {renderApp, startServices} from '../../../../dev/testing/renderApp';

const listRevocations = ({requests}) =>
  requests.filter(({path}) => path === '/auth/logout').map(({headers}) => headers.Authorization);

async function signOutOffline() {
  const app = await renderApp({route: {name: 'Home', params: {screen: 'Settings'}}});
  app.backend.faults.isOffline = true;
  await app.user.press(screen.getByRole('button', {name: /Sign out/}));
  await app.user.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await screen.findByRole('button', {name: 'Sign in'});
  screen.unmount();
  app.backend.faults.isOffline = false;
  return app;
}

test('an offline sign-out reaches the server when the connection returns', async () => {
  const {backend, services} = await signOutOffline();

  await services.api.get('/health');

  await waitFor(() => expect(listRevocations(backend)).toEqual([`Bearer ${SESSION_TOKEN}`]));
});

test('an offline sign-out reaches the server after a restart', async () => {
  const {backend, platform, services} = await signOutOffline();
  await services.stop();

  await startServices({backend, platform, isSignedIn: false});

  await waitFor(() => expect(listRevocations(backend)).toEqual([`Bearer ${SESSION_TOKEN}`]));
});

test('a token that the server no longer knows is removed from the phone', async () => {
  const {backend, platform, services} = await signOutOffline();
  backend.on('POST /auth/logout', () => createErrorReply(401, 'unauthenticated'));

  await services.api.get('/health');

  await waitFor(async () => expect(await platform.storage.getItem('signOuts.v1')).toBe('[]'));
});
