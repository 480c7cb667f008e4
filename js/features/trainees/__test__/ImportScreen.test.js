import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../dev/testing/renderApp';

const items = ['Ann', 'Bob'].map((name) => ({name, email: null, externalId: null, groups: []}));

async function renderPreview(importReply) {
  const context = await renderApp({
    plan: 'pro',
    route: {name: 'ImportTrainees', params: {text: 'Ann\nBob'}},
    prepare(backend) {
      backend.on('POST /trainee-imports/preview', () => ({body: {items, notes: []}}));
      backend.on('POST /trainee-imports', () => importReply);
    },
  });
  await context.user.press(screen.getByRole('button', {name: 'Preview'}));
  return context;
}

test('a removed row is not imported', async () => {
  const {user, backend} = await renderPreview({body: {createdCount: 1, existingCount: 0, traineeIds: ['bob']}});

  await user.press(await screen.findByText('Ann'));
  await user.press(screen.getByRole('button', {name: 'Leave out of the import'}));
  await user.press(screen.getByRole('button', {name: 'Import 1 person'}));

  await screen.findByText('1 person added');
  expect(backend.requests.find(({path}) => path === '/trainee-imports').body.items).toEqual([items[1]]);
});

test('an address that the server refuses marks its row', async () => {
  const {user} = await renderPreview({status: 400, body: {code: 'invalid_email', index: 1}});

  await user.press(await screen.findByRole('button', {name: 'Import 2 people'}));

  expect(await screen.findByRole('button', {name: /Bob/})).toHaveTextContent(/isn’t valid/);
});

test('a file over 1 MB is refused with the limit', async () => {
  const {user, platform} = await renderApp({plan: 'pro', route: {name: 'ImportTrainees'}});
  platform.controls.chooseDocument(new Uint8Array(1024 * 1024 + 1));

  await user.press(screen.getByRole('button', {name: 'Choose a CSV file'}));

  expect(await screen.findByText(/up to 5,000 people and 1 MB/)).toBeOnTheScreen();
});

test('the free plan gets the upgrade prompt in place of the import', async () => {
  await renderApp({route: {name: 'ImportTrainees'}});

  expect(screen.getByRole('button', {name: /Upgrade/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Preview'})).toBeNull();
});
