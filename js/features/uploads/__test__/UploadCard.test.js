import {act, renderHook, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createWorkspaceRecord} from '../../../../dev/backend/records';
import {createErrorReply} from '../../../../dev/backend/routes';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {renderApp} from '../../../../dev/testing/renderApp';
import {advanceSeconds, listUploads, pressButton} from '../../recording/__test__/recorderActions';
import {setWorkspaceId, setWorkspaces} from '../../../base/api/sessionSlice';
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

test('says that the server is full', async () => {
  await submitRecording((backend) => backend.on('PUT /uploads/:id', () => createErrorReply(507, 'storage_full')));

  expect(screen.getByText(/^The server is out of space/)).toBeOnTheScreen();
});

describe('after the last byte', () => {
  const replyReceived = () => ({body: {id: 'upload', offset: 1, status: 'received'}});
  const submitReceivedRecording = () =>
    submitRecording((backend) =>
      ['PUT', 'GET'].forEach((method) => backend.on(`${method} /uploads/:id`, replyReceived)),
    );

  test('stays at Processing when the connection is lost', async () => {
    const app = await submitReceivedRecording();

    app.backend.faults.isOffline = true;
    await advanceSeconds(5);

    expect(screen.getByText('Processing')).toBeOnTheScreen();
  });

  test("gives way to the server's card while the phone still keeps the video", async () => {
    const app = await submitReceivedRecording();

    app.backend.sops.get(app.id).status = 'processing';
    await advanceSeconds(11);

    expect(screen.queryByText('Checking the video…')).toBeNull();
    expect(listUploads(app)).toHaveLength(1);
  });

  test('does not hide a finished SOP when its video fails to convert', async () => {
    const app = await submitReceivedRecording();
    Object.assign(app.backend.sops.get(app.id), {status: 'ready', revision: 1});
    await advanceSeconds(11);

    app.backend.on('GET /uploads/:id', () => ({body: {status: 'rejected', errorCode: 'processing_failed'}}));
    await advanceSeconds(61);

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });
});

test('does not list a recording that was discarded offline', async () => {
  const app = await submitStalledRecording();
  await advanceSeconds(1);
  app.backend.faults.isOffline = true;

  await act(() => app.services.uploadQueue.discardUpload({id: app.id, kind: 'sop'}));
  await advanceSeconds(1);

  expect(screen.queryByText('Replace the filter')).toBeNull();
});

describe('a Discard that is confirmed after the upload has ended', () => {
  async function discardTooLate(sopFields) {
    const app = await submitRefusedRecording();
    await pressButton(app, 'Discard');
    Object.assign(app.backend.sops.get(app.id), {status: 'ready', revision: 1, ...sopFields});
    await act(() => app.services.uploadQueue.removeUpload(app.id));
    await pressButton(app, 'Delete the video');
    await advanceSeconds(1);
    return app;
  }

  test('deletes the new SOP when the user chooses to', async () => {
    const app = await discardTooLate();

    await pressButton(app, 'Delete the SOP');
    await advanceSeconds(1);

    expect(app.backend.sops.size).toBe(0);
  });

  test('keeps the new SOP when the user chooses to', async () => {
    const app = await discardTooLate();

    await pressButton(app, 'Keep the SOP');
    await advanceSeconds(1);

    expect(app.backend.sops.size).toBe(1);
    expect(screen.queryByText('The upload had already finished')).toBeNull();
  });

  test('only offers to open an SOP that has been shared', async () => {
    const app = await discardTooLate({shareUrl: 'https://example.com/s/token'});
    expect(screen.queryByText('Delete the SOP')).toBeNull();

    await pressButton(app, 'Open the SOP');

    expect(app.navigation.getCurrentRoute().params).toEqual({sopId: app.id});
  });
});

test('keeps a video that the server rejects as truncated, and says why', async () => {
  const replyRejected = () => ({body: {id: 'upload', offset: 1, status: 'rejected', errorCode: 'video_truncated'}});

  const {platform, id} = await submitRecording((backend) => backend.on('PUT /uploads/:id', replyRejected));

  const expectedText = 'The video file is incomplete: its end is missing. The video is still on this phone.';
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await platform.files.list('recordings')).toContain(`recordings/${id}/original.mp4`);
});

describe('after a switch to another workspace', () => {
  async function switchWorkspace({isStillMember}) {
    const {services, backend} = await submitRecording(({faults}) => (faults.isOffline = true));
    const ids = isStillMember ? [backend.user.id, 'plant'] : ['plant'];
    act(() => {
      services.store.dispatch(setWorkspaces(ids.map((id) => createWorkspaceRecord({id, plan: 'free'}))));
      services.store.dispatch(setWorkspaceId('plant'));
    });
    await advanceSeconds(0);
  }

  test('a recording is not listed', async () => {
    await switchWorkspace({isStillMember: true});

    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
    expect(screen.queryByText('Replace the filter')).toBeNull();
  });

  test('a recording is listed when the user has left its workspace', async () => {
    await switchWorkspace({isStillMember: false});

    expect(screen.getByText('Replace the filter')).toBeOnTheScreen();
  });
});

describe('a recording over the free limit', () => {
  const submitOverLimit = () =>
    submitRecording((backend) => backend.on('POST /sops', () => createErrorReply(402, 'sop_limit_reached')));

  test('offers the upgrade', async () => {
    const app = await submitOverLimit();

    await pressButton(app, 'Upgrade');

    expect(app.navigation.getCurrentRoute().name).toBe('Upgrade');
  });
});

test('the free counter stops at the limit', async () => {
  const {services, platform} = await renderApp();

  for (let index = 0; index < 7; index += 1) {
    platform.controls.writeFile('imports/a.mp4', createVideoBytes({durationSec: 30}));
    await act(() => services.uploadQueue.importDraft({target: {kind: 'sop'}, sourceName: 'imports/a.mp4'}));
  }

  expect(screen.getByText('5 of 5 free SOPs')).toBeOnTheScreen();
});

describe('a refused recording', () => {
  test('shows the cause', async () => {
    await submitRefusedRecording();

    expect(screen.getByText('The video is larger than 500 MB. The video is still on this phone.')).toBeOnTheScreen();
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
