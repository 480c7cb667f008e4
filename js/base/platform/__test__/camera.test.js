import {act, render} from '@testing-library/react-native';
import {createCamera} from '../camera';

function renderPreview({os = 'android', osVersion = 35, hasTorch = true} = {}) {
  const recorder = {startRecording: jest.fn(), stopRecording: jest.fn(async () => {})};
  const videoOutput = {createRecorder: jest.fn(async () => recorder)};
  const library = {
    Camera: jest.fn(() => null),
    CommonResolutions: {},
    useCameraDevice: () => ({hasTorch}),
    useVideoOutput: () => videoOutput,
  };
  const fileSystem = {preparePath: async (name) => `/documents/${name}`};
  const {Preview} = createCamera({library, fileSystem, os, osVersion});
  const onReady = jest.fn();
  const getCameraProps = () => library.Camera.mock.lastCall[0];

  render(<Preview isActive isTorchOn onReady={onReady} />);
  act(() => getCameraProps().onStarted());

  const [controller] = onReady.mock.lastCall;
  const startRecording = () => controller.startRecording({name: 'videos/a.mp4', maxDurationSec: 1200});
  return {controller, startRecording, recorder, videoOutput, getCameraProps};
}

test('records into the documents directory with the duration limit', async () => {
  const {startRecording, videoOutput} = renderPreview();

  await startRecording();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({filePath: '/documents/videos/a.mp4', maxDuration: 1200});
});

test.each([
  ['stopped', 'stopped'],
  ['max-duration-reached', 'limit'],
])('reports the end reason %s as %s', async (libraryReason, expectedReason) => {
  const {startRecording, recorder} = renderPreview();
  const recording = await startRecording();
  const [onFinished] = recorder.startRecording.mock.lastCall;

  onFinished('/documents/videos/a.mp4', libraryReason);

  expect(await recording.finished).toBe(expectedReason);
});

test('reports a recording error as an interruption, so that the file is kept', async () => {
  const {startRecording, recorder} = renderPreview();
  const recording = await startRecording();
  const [, onError] = recorder.startRecording.mock.lastCall;

  onError(new Error('session interrupted'));

  expect(await recording.finished).toBe('interrupted');
});

test('stop resolves when Android has already ended the recording', async () => {
  const {startRecording, recorder} = renderPreview();
  const recording = await startRecording();
  recorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

  await expect(recording.stop()).resolves.toBeUndefined();
});

test.each([
  ['ios', '17.6.1', false],
  ['ios', '18.0', true],
  ['android', 26, true],
])('on %s %s, canPause is %s', (os, osVersion, expected) => {
  expect(renderPreview({os, osVersion}).controller.canPause).toBe(expected);
});

test('sets no torch mode on a camera without a torch', () => {
  expect(renderPreview({hasTorch: false}).getCameraProps().torchMode).toBeUndefined();
});

test.each([
  ['ios', 'mov'],
  ['android', 'mp4'],
])('on %s, recordings are named .%s', (os, expected) => {
  expect(createCamera({library: {}, os, osVersion: '18'}).fileExtension).toBe(expected);
});
