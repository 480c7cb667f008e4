import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {NativeModules} from 'react-native';
import Video from 'react-native-video';
import {renderComponent} from '../../../../../dev/testing/renderApp';
import {createPlayback} from '../playback';
import {VideoPlayer} from '../VideoPlayer';

const FIRST_URL = 'http://backend.test/video.mp4?signature=first';
const SECOND_URL = 'http://backend.test/video.mp4?signature=second';
const CAPTIONS = [{startSec: 0, endSec: 5, text: 'close the valve'}];

const getVideo = () => screen.UNSAFE_getByType(Video);
const emitEvent = (name, payload) => act(async () => getVideo().props[name](payload));

/** Renders a loaded player whose refetch yields `refreshedUrl`. `refetch()` stands for a refetch by its screen. */
async function renderPlayer({refreshedUrl = SECOND_URL} = {}) {
  const playback = createPlayback();
  const context = {playback, renderCount: 0};
  function Subject() {
    const [url, setUrl] = useState(FIRST_URL);
    context.renderCount += 1;
    context.refetch = async () => setUrl(refreshedUrl);
    return <VideoPlayer playback={playback} url={url} captions={CAPTIONS} onRefreshUrl={context.refetch} />;
  }
  Object.assign(context, await renderComponent(<Subject />));
  await emitEvent('onLoad', {duration: 30});
  return context;
}

test('keeps its source when a refetch changes only the signature', async () => {
  const {refetch} = await renderPlayer();

  await act(refetch);

  expect(getVideo().props.source.uri).toBe(FIRST_URL);
});

test('loads a fresh URL after an error and keeps the position', async () => {
  await renderPlayer();
  await emitEvent('onProgress', {currentTime: 12});

  await emitEvent('onError', {error: {}});
  await emitEvent('onProgress', {currentTime: 0});
  await emitEvent('onLoad', {duration: 30});

  expect(getVideo().props.source.uri).toBe(SECOND_URL);
  expect(NativeModules.VideoManager.seekCmd).toHaveBeenLastCalledWith(expect.anything(), 12, 0);
});

test('offers a reload when the refetched URL is the same', async () => {
  await renderPlayer({refreshedUrl: FIRST_URL});

  await emitEvent('onError', {error: {}});

  expect(screen.getByRole('button', {name: 'Reload video'})).toBeOnTheScreen();
});

test('shows captions only after they are turned on', async () => {
  const {user} = await renderPlayer();
  expect(screen.queryByText('close the valve')).toBeNull();

  await user.press(screen.getByRole('button', {name: 'Show captions'}));

  expect(screen.getByText('close the valve')).toBeOnTheScreen();
});

test('shows the playback time without re-rendering its owner or the video', async () => {
  const context = await renderPlayer();
  await act(async () => context.playback.playFrom(1));
  const {renderCount} = context;
  const videoProps = getVideo().props;

  await emitEvent('onProgress', {currentTime: 12});

  expect(screen.getByText('0:12 / 0:30')).toBeOnTheScreen();
  expect(context.renderCount).toBe(renderCount);
  expect(getVideo().props).toBe(videoProps);
});

test('seeks with the increment action of a screen reader', async () => {
  const {playback} = await renderPlayer();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(playback.getState().timeSec).toBe(5);
});

test('leaves the Android audio focus to other players when it is compact', async () => {
  await renderComponent(<VideoPlayer isCompact playback={createPlayback()} url={FIRST_URL} />);

  expect(getVideo().props.disableFocus).toBe(true);
});
