import {act, fireEvent, screen} from '@testing-library/react-native';
import {createErrorReply, SESSION_TOKEN} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';

const LIBRARY_TEXT = 'Record your first procedure';
const SIGN_IN_LINK = 'stepwright://sign-in/link-token';

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = async (user, name) => user.press(await screen.findByRole('button', {name}));
const findRequest = (backend, path) => backend.requests.find((request) => request.path === path);

async function submitPassword(user) {
  fillField('E-mail', 'author@example.com');
  fillField('Password', 'a long password');
  await pressButton(user, 'Sign in');
}

async function proveAddress(user, entryButtonName) {
  fillField('E-mail', 'author@example.com');
  await pressButton(user, entryButtonName);
  await pressButton(user, 'Send the code');
  fireEvent.changeText(await screen.findByLabelText('8-digit code'), '1234 5678');
  await pressButton(user, 'Continue');
}

test('a password leads to the Library', async () => {
  const {user} = await renderApp({isSignedIn: false});

  await submitPassword(user);

  expect(await screen.findByText(LIBRARY_TEXT)).toBeOnTheScreen();
});

test('a wrong password is explained', async () => {
  const {user, backend} = await renderApp({isSignedIn: false});
  backend.on('POST /auth/login', () => createErrorReply(400, 'invalid_credentials'));

  await submitPassword(user);

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeOnTheScreen();
});

test('a malformed address gets its error beside the field', async () => {
  const {user} = await renderApp({isSignedIn: false});
  fillField('E-mail', 'author.example.com');

  await pressButton(user, 'E-mail me a sign-in link');

  expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
});

test('a new account is asked for its name after the code', async () => {
  const prepare = (backend) => Object.assign(backend.user, {displayName: '', hasPassword: false});
  const {user, backend} = await renderApp({isSignedIn: false, prepare});
  await proveAddress(user, 'Create an account');

  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Demo Author ');
  await pressButton(user, 'Save and continue');

  await screen.findByText(LIBRARY_TEXT);
  expect(backend.user.displayName).toBe('Demo Author');
});

test('a forgotten password is replaced after the code', async () => {
  const {user, backend} = await renderApp({isSignedIn: false});
  await proveAddress(user, 'Forgot your password?');

  fireEvent.changeText(await screen.findByLabelText('New password'), 'another long password');
  await pressButton(user, 'Save and continue');

  await screen.findByText(LIBRARY_TEXT);
  expect(findRequest(backend, '/me/password').body).toEqual({password: 'another long password'});
});

test('a password reset link asks for a password on a phone that did not request it', async () => {
  const prepare = (backend) =>
    backend.on('POST /auth/verify', () => ({body: {token: SESSION_TOKEN, user: backend.user, isPasswordReset: true}}));

  await renderApp({isSignedIn: false, prepare, platformOptions: {initialUrl: SIGN_IN_LINK}});

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('a password reset that was begun does not apply to another link', async () => {
  const {user, backend, platform} = await renderApp({isSignedIn: false});
  fillField('E-mail', 'other@example.com');
  await pressButton(user, 'Forgot your password?');
  await pressButton(user, 'Send the code');
  await screen.findByLabelText('8-digit code');
  backend.on('POST /auth/verify', () => ({body: {token: SESSION_TOKEN, user: backend.user, isPasswordReset: false}}));

  await act(async () => platform.controls.openLink(SIGN_IN_LINK));

  expect(await screen.findByText(LIBRARY_TEXT)).toBeOnTheScreen();
});

test('a link that launches the app signs in', async () => {
  const {backend} = await renderApp({isSignedIn: false, platformOptions: {initialUrl: SIGN_IN_LINK}});

  await screen.findByText(LIBRARY_TEXT);

  expect(findRequest(backend, '/auth/verify').body).toEqual({linkToken: 'link-token'});
});

test('an expired link says so', async () => {
  const {backend, platform} = await renderApp({isSignedIn: false});
  backend.on('POST /auth/verify', () => createErrorReply(400, 'invalid_code'));

  await act(async () => platform.controls.openLink(SIGN_IN_LINK));

  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

test('a link does not replace the current session', async () => {
  const {backend, platform} = await renderApp();

  await act(async () => platform.controls.openLink(SIGN_IN_LINK));

  await screen.findByText('You’re already signed in');
  expect(findRequest(backend, '/auth/verify')).toBeUndefined();
});

test('the session survives a restart', async () => {
  const {platform, backend, services} = await renderApp();
  screen.unmount();
  await services.stop();

  await renderApp({platform, backend, isSignedIn: false});

  expect(await screen.findByText(LIBRARY_TEXT)).toBeOnTheScreen();
});
