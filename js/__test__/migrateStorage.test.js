import {screen} from '@testing-library/react-native';
import {renderApp} from '../../dev/testing/renderApp';
// Every storage entry of the first release, as its own code wrote them: two opened SOPs, one with an unsaved edit.
import STORED_ENTRIES from './storageVersion1.json';

async function launchOffline(entries = STORED_ENTRIES) {
  async function prepare(backend, {storage}) {
    backend.faults.isOffline = true;
    await Promise.all(Object.entries(entries).map(([key, value]) => storage.setItem(key, JSON.stringify(value))));
  }
  const app = await renderApp({isSignedIn: false, prepare});
  await screen.findByText(/You’re offline/);
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', {name}));
  return {...app, pressButton};
}

const listStoredSops = () =>
  Object.entries(STORED_ENTRIES).flatMap(([key, value]) => (key.startsWith('offlineCache.v1.["sop",') ? value : []));

test('the session and the Library open offline', async () => {
  await launchOffline();

  expect(screen.getAllByTestId('sop-card')).toHaveLength(2);
});

test('an SOP opens offline with its steps and its review', async () => {
  const {pressButton} = await launchOffline();

  await pressButton(/Change a tire/);

  expect(await screen.findAllByTestId('step-card')).toHaveLength(4);
  expect(screen.getByText(/Approved by Demo Author/)).toBeOnTheScreen();
});

test('SOPs that were listed but never opened stay listed', async () => {
  const entries = Object.entries(STORED_ENTRIES).filter(([key]) => !key.includes('["sop",'));

  await launchOffline(Object.fromEntries(entries));

  expect(screen.getAllByTestId('sop-card')).toHaveLength(2);
});

test('the assessments open offline', async () => {
  const {user} = await launchOffline();

  await user.press(screen.getByRole('tab', {name: /Assessments/}));

  expect(await screen.findByText('Demo Trainee')).toBeOnTheScreen();
});

test('an unsaved edit continues when the connection returns', async () => {
  const {backend, platform, services} = await launchOffline();
  screen.unmount();
  await services.stop();
  backend.faults.isOffline = false;
  Object.assign(backend.user, STORED_ENTRIES['session.v1'].user);
  listStoredSops().forEach(backend.addSop);
  const {user} = await renderApp({backend, platform, isSignedIn: false});

  await user.press(await screen.findByRole('button', {name: /Clean the coffee machine/}));
  await user.press(await screen.findByRole('button', {name: 'Continue editing'}));

  expect(screen.getByText('Brush the seal')).toBeOnTheScreen();
});

test('no entry of a replaced format remains', async () => {
  const {platform} = await launchOffline();

  const keys = await platform.storage.getAllKeys();

  expect(keys.filter((key) => /^(offlineCache|sopDrafts)\.v1/.test(key))).toEqual([]);
});
