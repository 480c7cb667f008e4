import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {createErrorReply} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';
import {endSession} from '../../../base/api/sessionSlice';

const renderLibrary = (sops, options) => renderApp({prepare: (backend) => sops.forEach(backend.addSop), ...options});

async function restartOffline({platform, backend, services}) {
  screen.unmount();
  await services.stop();
  backend.faults.isOffline = true;
  await renderApp({platform, backend});
}

test('shows a ready SOP with its step count', async () => {
  await renderLibrary([{title: 'Change a tire'}]);

  expect(await screen.findByTestId('sop-card')).toHaveTextContent(/Change a tire4 steps · Today.*Ready/);
});

test('counts the free SOPs', async () => {
  await renderLibrary([{}, {}, {}]);

  expect(await screen.findByText('3 of 5 free SOPs')).toBeOnTheScreen();
});

test('a processing card becomes ready without user action', async () => {
  const {backend} = await renderLibrary([{id: 'first', status: 'processing', phase: 'analyzing', progress: 0.8}]);
  await screen.findByText('Writing the steps…');

  backend.sops.get('first').status = 'ready';

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('Retry regenerates a failed SOP', async () => {
  const {user} = await renderLibrary([{status: 'failed', errorCode: 'generation_failed', canRetry: true}]);
  await screen.findByText('Couldn’t build steps from this video');

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('a search shows only the matches', async () => {
  await renderLibrary([{title: 'Change a tire'}, {title: 'Clean the grill'}]);
  await screen.findByText('Change a tire');

  fireEvent.changeText(screen.getByRole('searchbox'), 'grill');

  await waitFor(() => expect(screen.getByTestId('sop-card')).toHaveTextContent(/Clean the grill/));
});

test('the end of the list loads the next page', async () => {
  function prepare(backend) {
    const [first, second] = [backend.addSop({title: 'First page'}), backend.addSop({title: 'Second page'})];
    backend.on('GET /sops', ({query}) => ({
      body: query.cursor ? {items: [second], nextCursor: null} : {items: [first], nextCursor: 'next'},
    }));
  }
  await renderApp({prepare});
  await screen.findByText('First page');

  await act(async () => screen.UNSAFE_getByType(FlatList).props.onEndReached());

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

test('renders only a window of 1,000 SOPs', async () => {
  await renderLibrary(
    Array.from({length: 1000}, () => ({})),
    {plan: 'pro'},
  );

  expect((await screen.findAllByTestId('sop-card')).length).toBeLessThan(100);
});

test('a failed load offers Retry', async () => {
  const {backend, user} = await renderApp({
    prepare: (target) => target.on('GET /sops', () => createErrorReply(429, 'rate_limited')),
  });
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  backend.on('GET /sops', () => ({body: {items: [], nextCursor: null}}));

  await user.press(retryButton);

  expect(await screen.findByText('Record your first procedure')).toBeOnTheScreen();
});

test('shows the last loaded list after an offline restart', async () => {
  const context = await renderLibrary([{title: 'Change a tire'}]);
  await screen.findByText('Change a tire');

  await restartOffline(context);

  expect(await screen.findByText('Change a tire')).toBeOnTheScreen();
});

describe('offline, an opened SOP that is not on the first page', () => {
  async function renderOfflineLibrary() {
    function prepare(backend) {
      const newestSop = backend.addSop({title: 'Clean the grill'});
      backend.addSop({id: 'old', title: 'Change a tire', tools: ['Lug wrench']});
      backend.on('GET /sops', () => ({body: {items: [newestSop], nextCursor: null}}));
    }
    const context = await renderApp({prepare, route: {name: 'SopDetail', params: {sopId: 'old'}}});
    await screen.findByText('Lug wrench');
    await restartOffline(context);
    await screen.findByText('Change a tire');
  }

  test('is listed first and marked', async () => {
    await renderOfflineLibrary();

    const [savedCard, otherCard] = screen.getAllByTestId('sop-card');
    expect(savedCard).toHaveTextContent(/Change a tire.*On this phone/);
    expect(otherCard).not.toHaveTextContent(/On this phone/);
  });

  test('is found by the plural of a tool', async () => {
    await renderOfflineLibrary();

    fireEvent.changeText(screen.getByRole('searchbox'), 'wrenches');

    await waitFor(() => expect(screen.getByTestId('sop-card')).toHaveTextContent(/Change a tire/));
  });
});

test('sign-out removes the offline list', async () => {
  const context = await renderLibrary([{title: 'Change a tire'}]);
  await screen.findByText('Change a tire');
  await act(async () => context.services.store.dispatch(endSession()));

  await restartOffline(context);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
