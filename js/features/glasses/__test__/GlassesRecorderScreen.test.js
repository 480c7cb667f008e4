import {act, screen} from '@testing-library/react-native';
import {endSession} from '../../../base/api/sessionSlice';
import {passTime, pressControl, renderWithGlasses} from './renderWithGlasses';

const ATTEMPT_TARGET = {
  kind: 'attempt',
  inviteToken: 'invite-1',
  revision: 2,
  title: 'Replace the water filter',
  steps: [{title: 'Close the valve'}, {title: 'Release the pressure'}],
};

beforeEach(() => jest.useFakeTimers());

async function startRecording(options) {
  const context = await renderWithGlasses('GlassesRecorder', options);
  await pressControl('Record', {waitMs: 7_000});
  return context;
}

function getOpenDraft({navigation, services}) {
  return services.uploadQueue.getUpload(navigation.getCurrentRoute().params.draftId);
}

test('shows the connection and the elapsed time', async () => {
  await startRecording();

  expect(screen.getByText('Connected · 82%')).toBeOnTheScreen();
  expect(screen.getByRole('timer', {name: '00:06 of 20:00'})).toBeOnTheScreen();
});

test('imports the video after Stop', async () => {
  const context = await startRecording();

  await pressControl('Stop', {waitMs: 3_000});

  expect(getOpenDraft(context)).toMatchObject({kind: 'sop', status: 'draft'});
});

test("shows a recording that the glasses' button starts", async () => {
  const {glasses} = await renderWithGlasses('GlassesRecorder');

  glasses.pressButton('long');
  await passTime(1_000);

  expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
});

test("imports a signed-out trainee's attempt with its step marker", async () => {
  const context = await startRecording({target: ATTEMPT_TARGET, isSignedIn: false});
  await pressControl('Next step');
  expect(screen.getByText('Release the pressure')).toBeOnTheScreen();

  await pressControl('Stop', {waitMs: 3_000});

  expect(getOpenDraft(context)).toMatchObject({inviteToken: 'invite-1', revision: 2, markerSecs: [expect.any(Number)]});
});

test.each([
  ['their battery is low', (glasses) => glasses.setBatteryPercent(14)],
  ['they’re full', (glasses) => glasses.setStorageFull(true)],
])('says that the glasses stopped because %s', async (reason, stopGlasses) => {
  const {glasses} = await startRecording();

  stopGlasses(glasses);
  await passTime(5_000);

  expect(screen.getByText(new RegExp(`^The glasses stopped because ${reason}`))).toBeOnTheScreen();
});

test('does not blame a low battery when the wearer pressed the button', async () => {
  const context = await startRecording();
  context.glasses.setBatteryPercent(15);

  context.glasses.pressButton('short');
  await passTime(5_000);

  expect(getOpenDraft(context).endReason).toBe('stopped');
});

test('Undo removes the one marker of a double tap', async () => {
  const context = await startRecording();
  await pressControl('Next step', {waitMs: 0});
  await pressControl('Next step');

  await pressControl('Undo');
  await pressControl('Stop', {waitMs: 3_000});

  expect(getOpenDraft(context).markerSecs).toEqual([]);
});

test('imports a recording that ends in the background only once the app is in the foreground', async () => {
  const context = await startRecording();
  act(() => context.platform.controls.setForeground(false));
  context.glasses.pressButton('short');
  await passTime(3_000);
  expect(context.glasses.receivedRequests).toEqual([]);

  act(() => context.platform.controls.setForeground(true));
  await passTime(3_000);

  expect(getOpenDraft(context).status).toBe('draft');
});

test('asks before importing the part captured during a disconnection', async () => {
  const {glasses} = await startRecording();
  glasses.setInRange(false);
  await passTime(500);
  expect(screen.getByText('Glasses disconnected')).toBeOnTheScreen();

  glasses.pressButton('short');
  glasses.setInRange(true);
  await passTime(3_000);

  expect(screen.getByRole('heading', {name: 'Import the captured part?'})).toBeOnTheScreen();
});

test('offers to record again after a video that is too short', async () => {
  await renderWithGlasses('GlassesRecorder');
  await pressControl('Record');
  await pressControl('Stop');
  expect(screen.getByText('This video is too short')).toBeOnTheScreen();

  await pressControl('Record again');

  expect(screen.getByRole('button', {name: 'Record'})).toBeEnabled();
});

test("shows a recording that the glasses' button starts after a video that is too short", async () => {
  const {glasses} = await renderWithGlasses('GlassesRecorder');
  await pressControl('Record');
  await pressControl('Stop');

  glasses.pressButton('long');
  await passTime(1_000);

  expect(screen.getByRole('button', {name: 'Stop'})).toBeEnabled();
});

test('keeps offering a recording whose import needs other firmware', async () => {
  await startRecording({prepareGlasses: ({glasses}) => glasses.setState({hasV3Routes: false})});
  await pressControl('Stop');

  await pressControl('Not now');

  expect(screen.getByRole('heading', {name: 'Import your recording?'})).toBeOnTheScreen();
});

test('imports from the Library once Bluetooth is on again', async () => {
  const context = await startRecording();
  await pressControl('Close');
  context.glasses.pressButton('short');
  await passTime(1_000);
  act(() => context.glasses.setBluetoothState('off'));
  await pressControl('Import');
  expect(screen.getByRole('heading', {name: 'Bluetooth is off'})).toBeOnTheScreen();

  act(() => context.glasses.setBluetoothState('on'));
  await passTime(4_000);

  expect(getOpenDraft(context).status).toBe('draft');
});

test("does not offer one account's recording after it signs out", async () => {
  const {services} = await startRecording();
  await pressControl('Close');

  await act(async () => services.store.dispatch(endSession()));

  expect(screen.queryByRole('button', {name: 'Open recorder'})).not.toBeOnTheScreen();
});

test.each([
  ['The glasses’ battery is too low', {batteryPercent: 8}],
  ['The glasses’ storage is full', {isStorageFull: true}],
])('explains a refused start with "%s"', async (title, state) => {
  await startRecording({prepareGlasses: ({glasses}) => glasses.setState(state)});

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
});

test('the Library offers a recording that continues after the recorder closes', async () => {
  await startRecording();

  await pressControl('Close');

  expect(screen.getByRole('button', {name: 'Open recorder'})).toBeOnTheScreen();
});
