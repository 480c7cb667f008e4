import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../dev/testing/renderApp';
import {passTime, pressControl, renderWithGlasses} from './renderWithGlasses';

beforeEach(() => jest.useFakeTimers());

async function openRoute(name, bluetoothPermission = 'granted') {
  const prepare = (_backend, platform) => platform.controls.setPermission('bluetooth', bluetoothPermission);
  const context = await renderApp({route: {name}, prepare});
  await passTime(500);
  return context;
}

test('pairs after the code is confirmed, and shows the battery', async () => {
  await openRoute('GlassesPairing');

  await pressControl(/Code E511/);
  await pressControl('Yes, pair');

  expect(screen.getByText('Connected · 82%')).toBeOnTheScreen();
});

test('does not pair when the code is not confirmed', async () => {
  const {glasses} = await openRoute('GlassesPairing');

  await pressControl(/Code E511/);
  await pressControl('Cancel');

  expect(glasses.getState().owner).toBe('none');
});

test('scans only after Bluetooth is allowed', async () => {
  await openRoute('GlassesPairing', 'denied');
  expect(screen.queryByText('Code E511')).toBeNull();

  await pressControl('Allow Bluetooth');

  expect(screen.getByText('Code E511')).toBeOnTheScreen();
});

test('says that Bluetooth is off', async () => {
  await renderWithGlasses('GlassesPairing', {prepareGlasses: ({glasses}) => glasses.setBluetoothState('off')});

  expect(screen.getByRole('heading', {name: 'Bluetooth is off'})).toBeOnTheScreen();
});

test('returns to scanning after the glasses are forgotten', async () => {
  await renderWithGlasses('GlassesPairing');

  await pressControl('Forget these glasses');
  await pressControl('Forget');

  expect(screen.getByRole('heading', {name: 'Pair your Mentra Live'})).toBeOnTheScreen();
});

test.each([/Record with glasses/, /Pick from glasses gallery/])(
  'disables %s with the reason when Bluetooth is denied',
  async (name) => {
    await openRoute('NewSop', 'blocked');

    expect(screen.getByRole('button', {name})).toBeDisabled();
    expect(screen.getByRole('button', {name})).toHaveTextContent(/Bluetooth access is denied/);
  },
);

test('returns to the gallery after pairing from it', async () => {
  await openRoute('NewSop');
  await pressControl(/Pick from glasses gallery/);
  await pressControl('Pair glasses');

  await pressControl(/Code E511/);
  await pressControl('Yes, pair', {waitMs: 3_000});

  expect(screen.getAllByRole('button', {name: /^Video, /})).toHaveLength(3);
});
