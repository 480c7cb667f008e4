import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../../dev/testing/renderApp';
import {advanceSeconds, listUploads, openTitleForm, pressButton} from './recorderActions';

const enterTitle = (text) => fireEvent.changeText(screen.getByLabelText('Title'), text);

test.each([
  ['empty', ''],
  ['two letters between spaces', '  ab  '],
  ['81 characters', 'a'.repeat(81)],
])('refuses a title that is %s', async (_description, title) => {
  const app = await openTitleForm();
  enterTitle(title);

  await pressButton(app, 'Create SOP');

  expect(await screen.findByText('Enter a title of 3 to 80 characters.')).toBeOnTheScreen();
});

test('creates the SOP with the trimmed title and returns to the Library', async () => {
  const app = await openTitleForm();
  enterTitle('  Replace the filter ');

  await pressButton(app, 'Create SOP');
  await advanceSeconds(1);

  expect([...app.backend.sops.values()]).toMatchObject([{title: 'Replace the filter', description: null}]);
  expect(app.navigation.getCurrentRoute().name).toBe('Library');
});

test('Close keeps the draft, with its typed title, in the Library', async () => {
  const app = await openTitleForm();
  enterTitle('Replace the');

  await pressButton(app, 'Close');

  expect(await screen.findByRole('button', {name: 'Replace the'})).toHaveTextContent(/Not sent yet/);
});

test('Discard deletes the draft after confirmation', async () => {
  const app = await openTitleForm();

  await pressButton(app, 'Discard recording');
  await pressButton(app, 'Delete the video');

  expect(listUploads(app)).toEqual([]);
});

test('the next launch offers a recording whose title was never entered', async () => {
  const {services, platform, backend} = await openTitleForm();
  screen.unmount();
  services.stop();

  const app = await renderApp({platform, backend});
  expect(await screen.findByText('Finish your recording?')).toBeOnTheScreen();
  await pressButton(app, 'Continue');

  expect(await screen.findByText('0:30')).toBeOnTheScreen();
});
