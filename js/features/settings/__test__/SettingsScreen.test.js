import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createErrorReply} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';
import {rebaseDraft, updateDetails} from '../../sops/editor/draftsSlice';

const SIGN_IN_TEXT = 'Record it once. Teach it to everyone.';

const renderSettings = (options) => renderApp({route: {name: 'Home', params: {screen: 'Settings'}}, ...options});
const listCalls = (backend) => backend.requests.map(({method, path}) => `${method} ${path}`);

async function pressLastButton(user, name) {
  await user.press((await screen.findAllByRole('button', {name})).at(-1));
}

test('a saved name shows in Settings', async () => {
  const {user} = await renderSettings();
  await pressLastButton(user, /Demo Author/);

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Demo Manager');
  await pressLastButton(user, 'Save');

  expect(await screen.findByText('Demo Manager')).toBeOnTheScreen();
});

test('Back with an unsaved name asks first', async () => {
  const {user} = await renderApp({route: {name: 'Name'}});
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Demo Manager');

  await pressLastButton(user, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a wrong current password gets its error beside the field', async () => {
  const {user, backend} = await renderApp({route: {name: 'Password'}});
  backend.on('PUT /me/password', () => createErrorReply(400, 'invalid_credentials'));
  fireEvent.changeText(screen.getByLabelText('Current password'), 'a wrong password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a long password');

  await pressLastButton(user, 'Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('the app follows the language of the device', async () => {
  await renderSettings({platformOptions: {languageTag: 'es-MX'}});

  expect(await screen.findByText('Cerrar sesión')).toBeOnTheScreen();
});

test("a chosen language also becomes the language of the account's mail", async () => {
  const {user, backend} = await renderSettings();
  await pressLastButton(user, /Language/);

  await user.press(await screen.findByRole('radio', {name: 'Français'}));

  await screen.findByText('Se déconnecter');
  await waitFor(() => expect(backend.user.language).toBe('fr'));
});

test('sign-out revokes the token', async () => {
  const {user, backend} = await renderSettings();
  await pressLastButton(user, 'Sign out');
  await screen.findByText('Sign out?');

  await pressLastButton(user, 'Sign out');

  await screen.findByText(SIGN_IN_TEXT);
  expect(listCalls(backend)).toContain('POST /auth/logout');
});

test('signing out warns that unsaved SOP edits will be lost', async () => {
  const {user, backend, services} = await renderSettings();
  const sop = backend.addSop({title: 'Replace the filter'});
  await act(async () => {
    services.store.dispatch(rebaseDraft({sop}));
    services.store.dispatch(updateDetails({sopId: sop.id, changes: {title: 'Change the filter'}}));
  });

  await pressLastButton(user, 'Sign out');

  expect(await screen.findByText(/Unsaved changes to 1 SOP will be lost/)).toBeOnTheScreen();
});

test('a confirmed deletion deletes the account', async () => {
  const {user, backend} = await renderApp({route: {name: 'DeleteAccount'}});
  await pressLastButton(user, 'Delete my account');

  await pressLastButton(user, 'Delete for good');

  await screen.findByText(SIGN_IN_TEXT);
  expect(listCalls(backend)).toContain('DELETE /me');
});

test('a cancelled deletion sends nothing', async () => {
  const {user, backend} = await renderApp({route: {name: 'DeleteAccount'}});
  await pressLastButton(user, 'Delete my account');

  await pressLastButton(user, 'Cancel');

  expect(listCalls(backend)).not.toContain('DELETE /me');
});
