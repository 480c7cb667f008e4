import {act, renderHook, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createErrorReply} from '../../../../dev/backend/routes';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {renderApp} from '../../../../dev/testing/renderApp';
import {advanceSeconds, listUploads, pressButton} from '../../recording/__test__/recorderActions';
import {uploadActions} from '../uploadsSlice';
import {useUploads} from '../useUploads';

async function submitRecording(prepare) {
  const app = await renderApp({prepare});
  const {uploadQueue} = app.services;
  app.platform.controls.writeFile('imports/a.mp4', createVideoBytes({durationSec: 30, sizeBytes: 4 * 1024 * 1024}));
  const id = await act(() => uploadQueue.importDraft({target: {kind: 'sop'}, sourceName: 'imports/a.mp4'}));
  await act(() => uploadQueue.submitDraft(id, {title: 'Replace the filter'}));
  await advanceSeconds(0);
  return {...app, id};
}

const submitStalledRecording = () =>
  submitRecording((backend) => backend.on('PUT /uploads/:id', () => new Promise(() => {})));

function submitRefusedRecording() {
  return submitRecording((backend) => backend.on('POST /uploads', () => createErrorReply(413, 'video_too_large')));
}

test('shows the bytes sent', async () => {
  const {services, id} = await submitStalledRecording();

  act(() => services.store.dispatch(uploadActions.setProgress({id, fraction: 0.5})));

  expect(screen.getByText('1 MB of 2 MB')).toBeOnTheScreen();
});

test('progress does not re-render a list of uploads', async () => {
  const {services, id} = await submitStalledRecording();
  const useList = jest.fn(() => useUploads({kind: 'sop'}));
  renderHook(useList, {wrapper: ({children}) => <Provider store={services.store}>{children}</Provider>});

  act(() => services.store.dispatch(uploadActions.setProgress({id, fraction: 0.5})));

  expect(useList).toHaveBeenCalledTimes(1);
});

test('shows "Waiting for connection" while offline', async () => {
  await submitRecording((backend) => (backend.faults.isOffline = true));

  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

describe('a refused recording', () => {
  test('shows the cause', async () => {
    await submitRefusedRecording();

    expect(screen.getByText('The video is larger than 500 MB')).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    const app = await submitRefusedRecording();

    await pressButton(app, 'Retry');

    expect(app.backend.requests.filter(({path}) => path === '/uploads')).toHaveLength(2);
  });

  test('is saved to the camera roll in its original quality', async () => {
    const app = await submitRefusedRecording();

    await pressButton(app, 'Save to camera roll');

    expect(app.platform.controls.outputs.savedVideos).toEqual([`recordings/${app.id}/original.mp4`]);
  });

  test('is deleted with its empty SOP by Discard', async () => {
    const app = await submitRefusedRecording();

    await pressButton(app, 'Discard');
    await pressButton(app, 'Delete the video');
    await advanceSeconds(1);

    expect(listUploads(app)).toEqual([]);
    expect(app.backend.sops.size).toBe(0);
  });
});
