import {act, screen} from '@testing-library/react-native';
import {selectUserId} from '../../../base/api/sessionSlice';
import {passTime, pressControl, renderWithGlasses} from './renderWithGlasses';

const FIRST_VIDEO = /^Video, .*, 0:30, 0\.2 MB/;

beforeEach(() => jest.useFakeTimers());

test('shows "Glasses not connected", and the videos after Retry', async () => {
  const {glasses} = await renderWithGlasses('GlassesGallery', {
    prepareGlasses: (context) => context.glasses.setInRange(false),
  });
  expect(screen.getByRole('heading', {name: 'Glasses not connected'})).toBeOnTheScreen();

  glasses.setInRange(true);
  await pressControl('Retry');

  expect(screen.getByRole('button', {name: FIRST_VIDEO})).toBeOnTheScreen();
});

test('explains the location permission before it asks', async () => {
  await renderWithGlasses('GlassesGallery', {
    prepareGlasses: ({platform}) => platform.controls.setPermission('location', 'denied'),
  });
  expect(screen.getByText(/only with location access/)).toBeOnTheScreen();

  await pressControl('Continue');

  expect(screen.getByRole('button', {name: FIRST_VIDEO})).toBeOnTheScreen();
});

test('marks a video above 20 minutes, and does not download it', async () => {
  const {glasses} = await renderWithGlasses('GlassesGallery', {
    prepareGlasses(context) {
      const [capture] = context.glasses.getState().captures;
      context.glasses.setState({captures: [{...capture, durationMs: 1_500_000}]});
    },
  });

  await pressControl(/Too long$/);

  expect(screen.getByRole('heading', {name: 'This video is too long'})).toBeOnTheScreen();
  expect(glasses.receivedRequests.map(({path}) => path)).not.toContain('/api/download');
});

test('keeps a partly imported video listed with its progress', async () => {
  await renderWithGlasses('GlassesGallery', {prepareGlasses: ({glasses}) => glasses.setTransferFault(0.6)});
  await pressControl(FIRST_VIDEO, {waitMs: 4_000});

  await pressControl('Back to the gallery');

  expect(screen.getByText('50% imported')).toBeOnTheScreen();
});

test('a 403 from the glasses keeps the session', async () => {
  const {glasses, services} = await renderWithGlasses('GlassesGallery');
  const {captureId} = glasses.getState().captures[0];
  const {wifi} = services.platform;
  const download = jest.spyOn(wifi, 'download');
  glasses.setState({activeRecording: {captureId}});

  await pressControl(FIRST_VIDEO);

  expect((await download.mock.results[0].value).status).toBe(403);
  expect(selectUserId(services.store.getState())).not.toBeNull();
});

test('no request of an import has a token', async () => {
  const {glasses} = await renderWithGlasses('GlassesGallery');

  await pressControl(FIRST_VIDEO);

  expect(glasses.receivedRequests.map(({path}) => path)).toContain('/api/download');
  expect(glasses.receivedRequests.filter(({headers}) => 'Authorization' in headers)).toEqual([]);
});

test.each([
  ['the screen closes', () => pressControl('Back')],
  ['a video is imported', () => pressControl(FIRST_VIDEO)],
  ['the app enters the background', ({platform}) => act(() => platform.controls.setForeground(false))],
])('leaves the hotspot when %s', async (_condition, leaveGallery) => {
  const context = await renderWithGlasses('GlassesGallery');
  expect(context.glasses.getState().isJoined).toBe(true);

  await leaveGallery(context);
  await passTime(1_000);

  expect(context.glasses.getState()).toMatchObject({isJoined: false, isHotspotOn: false});
});

test('does not list the files again when every query is invalidated', async () => {
  const {glasses, services} = await renderWithGlasses('GlassesGallery');

  await act(async () => services.queryClient.invalidateQueries());

  expect(glasses.receivedRequests.filter(({path}) => path === '/api/sync')).toHaveLength(1);
});

test('offers Open Settings after the location prompt is refused', async () => {
  const {platform} = await renderWithGlasses('GlassesGallery', {
    prepareGlasses: (context) => context.platform.controls.setPermission('location', 'denied'),
  });
  platform.controls.setPermission('location', 'blocked');

  await pressControl('Continue');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
  expect(platform.controls.outputs.settingsOpenCount).toBe(0);
});

test('says so when Retry does not reach the glasses', async () => {
  await renderWithGlasses('GlassesGallery', {prepareGlasses: ({glasses}) => glasses.setInRange(false)});

  await pressControl('Retry', {waitMs: 500});

  expect(screen.getByText('The glasses still aren’t connected')).toBeOnTheScreen();
});
