import {createSegments, getClip} from '../intervals';
import {createPlayback} from '../playback';

const CLIP = {startSec: 10, endSec: 20};

describe('createPlayback', () => {
  test('seeks to the start of the clip when playback reaches its end', () => {
    const playback = createPlayback({clip: CLIP});
    const seekListener = jest.fn();
    playback.subscribeToSeeks(seekListener);

    playback.reportProgress(20.1);

    expect(seekListener).toHaveBeenCalledWith(10);
  });

  test('keeps looping a clip that ends with the video', () => {
    const playback = createPlayback({clip: CLIP, isPlaying: true});

    playback.reportEnd();

    expect(playback.getState()).toMatchObject({timeSec: 10, isPlaying: true});
  });

  test('rewinds and pauses at the end of the video', () => {
    const playback = createPlayback({timeSec: 30, isPlaying: true});

    playback.reportEnd();

    expect(playback.getState()).toMatchObject({timeSec: 0, isPlaying: false});
  });

  test('ends the loop on a seek outside the clip', () => {
    const playback = createPlayback({clip: CLIP});

    playback.seekTo(25);

    expect(playback.getState().clip).toBeNull();
  });
});

test('createSegments accepts start times that are null, repeated or out of order', () => {
  const steps = [20, null, 3, 10, 10].map((startSec) => ({startSec}));

  expect(createSegments(steps, 30)).toEqual([
    {startSec: 0, endSec: 10},
    {startSec: 10, endSec: 20},
    {startSec: 20, endSec: 30},
  ]);
});

test.each([
  [null, null],
  [5, null],
  [null, 5],
  [5, 5],
])('getClip returns null for the times %s and %s', (startSec, endSec) => {
  expect(getClip({startSec, endSec})).toBeNull();
});
