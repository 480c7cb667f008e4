import {act, screen} from '@testing-library/react-native';
import {advanceSeconds, listUploads, openRecorder, pressButton, startRecording} from './recorderActions';

const ATTEMPT_TARGET = {
  kind: 'attempt',
  inviteToken: 'invite-1',
  revision: 1,
  title: 'Replace the filter',
  steps: [
    {title: 'Close the valve', detail: 'Turn it a quarter turn.', caution: null},
    {title: 'Release the pressure', detail: '', caution: 'Water may spray.'},
  ],
};

describe('permissions', () => {
  const openWithMicrophone = (status) =>
    openRecorder({prepare: (_backend, platform) => platform.controls.setPermission('microphone', status)});

  test('explains the permissions before it asks, then opens the camera', async () => {
    const app = await openWithMicrophone('denied');
    expect(await screen.findByText('To hear what you say as you work.')).toBeOnTheScreen();

    await pressButton(app, 'Continue');

    expect(await screen.findByRole('button', {name: 'Record'})).toBeOnTheScreen();
  });

  test('offers Open Settings when a permission is blocked', async () => {
    const app = await openWithMicrophone('blocked');

    await pressButton(app, 'Open Settings');

    expect(app.platform.controls.outputs.settingsOpenCount).toBe(1);
  });

  test('opens the camera on return from Settings', async () => {
    const {platform} = await openWithMicrophone('blocked');

    platform.controls.setPermission('microphone', 'granted');
    await act(async () => platform.controls.setForeground(true));

    expect(await screen.findByRole('button', {name: 'Record'})).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('persists the draft before the recording ends', async () => {
    const {platform} = await startRecording(1);

    expect(JSON.parse(await platform.storage.getItem('uploads')).uploads).toMatchObject([{status: 'recording'}]);
  });

  test('keeps the screen awake', async () => {
    const {platform} = await startRecording(1);

    expect(platform.controls.keepAwakeTags.size).toBe(1);
  });

  test('the timer excludes a pause', async () => {
    const app = await startRecording(10);

    await pressButton(app, 'Pause');
    await advanceSeconds(60);
    await pressButton(app, 'Resume');
    await advanceSeconds(2.2);

    expect(screen.getByRole('timer', {name: '00:12 of 20:00'})).toBeOnTheScreen();
  });

  test('Next step stores the elapsed time', async () => {
    const app = await startRecording(7);

    await pressButton(app, 'Next step');

    expect(listUploads(app)[0].markerSecs.map(Math.floor)).toEqual([7]);
  });

  test('a double tap on Next step stores one marker', async () => {
    const app = await startRecording(7);

    await pressButton(app, 'Next step');
    await pressButton(app, 'Next step');

    expect(listUploads(app)[0].markerSecs).toHaveLength(1);
  });

  test('Undo removes the last marker', async () => {
    const app = await startRecording(7);
    await pressButton(app, 'Next step');
    await advanceSeconds(5);
    await pressButton(app, 'Next step');

    await pressButton(app, 'Undo');

    expect(listUploads(app)[0].markerSecs.map(Math.floor)).toEqual([7]);
  });

  test('the light is a switch', async () => {
    const {user} = await openRecorder();

    await user.press(await screen.findByRole('switch', {name: 'Light'}));

    expect(screen.getByRole('switch', {name: 'Light'})).toBeChecked();
  });

  test('refuses to start when the phone is almost full', async () => {
    await startRecording(0, {prepare: (_backend, platform) => (platform.files.getFreeBytes = async () => 1000)});

    expect(screen.getByText(/almost full/)).toBeOnTheScreen();
  });

  test('offers Retry when the camera never starts', async () => {
    await openRecorder({platformOverrides: {camera: {Preview: () => null}}});

    await advanceSeconds(11);

    expect(screen.getByText(/camera isn’t working/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Record'})).toBeDisabled();
  });
});

describe('ending', () => {
  test('a recording under 5 seconds shows a message and leaves nothing behind', async () => {
    const app = await startRecording(3);

    await pressButton(app, 'Stop');

    expect(await screen.findByText('Too short. Record for at least 5 seconds.')).toBeOnTheScreen();
    expect(listUploads(app)).toEqual([]);
  });

  test('stops at 20 minutes and says so', async () => {
    await startRecording(20 * 60);

    expect(await screen.findByText('Recording stopped at the 20-minute limit.')).toBeOnTheScreen();
  });

  test('leaving the foreground after 12 seconds offers the captured part', async () => {
    const app = await startRecording(12);

    await act(async () => app.platform.controls.setForeground(false));

    expect(await screen.findByText(/Recording was interrupted/)).toBeOnTheScreen();
    expect(screen.getByText('0:12')).toBeOnTheScreen();
  });

  test('leaving the foreground at once queues nothing', async () => {
    const app = await startRecording(0);

    await act(async () => app.platform.controls.setForeground(false));

    expect(listUploads(app)).toEqual([]);
  });

  test('a session that expires during a recording leaves it as a draft', async () => {
    const app = await startRecording(12);

    app.backend.faults.isSessionRejected = true;
    await act(() => app.services.queryClient.invalidateQueries());
    await advanceSeconds(1);

    expect(listUploads(app)).toMatchObject([{status: 'draft', ownerId: app.backend.user.id}]);
  });

  test('a link that opens during a recording ends it, and stays above its form', async () => {
    const {platform, navigation} = await startRecording(12);

    await act(async () => platform.controls.openLink('stepwright://sign-in/token-1'));
    await advanceSeconds(1);

    expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Home', 'RecordingDetails', 'SignInLink']);
  });

  test('Close asks first, and Keep recording continues', async () => {
    const app = await startRecording(10);

    await pressButton(app, 'Close');
    await pressButton(app, 'Keep recording');

    expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  });

  test('Close, then Discard, deletes the recording and leaves', async () => {
    const app = await startRecording(10);

    await pressButton(app, 'Close');
    await pressButton(app, 'Delete the video');

    expect(await app.platform.files.list('recordings')).toEqual([]);
    expect(app.navigation.getCurrentRoute().name).toBe('Library');
  });
});

describe('for a trainee', () => {
  const startAttempt = () => startRecording(10, {target: ATTEMPT_TARGET, isSignedIn: false});

  test('Next step shows the following step with its caution', async () => {
    const app = await startAttempt();

    await pressButton(app, 'Next step');

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Water may spray.')).toBeOnTheScreen();
  });

  test('Previous step undoes the marker', async () => {
    const app = await startAttempt();
    await pressButton(app, 'Next step');

    await pressButton(app, 'Previous step');

    expect(screen.getByText('Close the valve')).toBeOnTheScreen();
    expect(listUploads(app)[0].markerSecs).toEqual([]);
  });

  test('Sign-in lists a recording that was not submitted', async () => {
    const app = await startAttempt();
    await pressButton(app, 'Stop');
    await screen.findByRole('button', {name: 'Submit'});

    await act(async () => app.navigation.goBack());

    expect(await screen.findByRole('button', {name: /Not sent yet/})).toBeOnTheScreen();
  });

  test('Submit creates the attempt for the revision that was shown', async () => {
    const app = await startAttempt();
    await pressButton(app, 'Stop');

    await pressButton(app, 'Submit');
    await advanceSeconds(1);

    const request = app.backend.requests.find(({path}) => path === '/attempts');
    expect(request.body).toMatchObject({inviteToken: 'invite-1', revision: 1});
  });
});
