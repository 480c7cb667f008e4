import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Video from 'react-native-video';
import {renderSop} from './renderSop';

const getVideoProps = () => screen.UNSAFE_getAllByType(Video).at(-1).props;
const playTo = (timeSec) => act(async () => getVideoProps().onProgress({currentTime: timeSec}));

/** Opens the clip of the first of three steps of 10 s. `saveClips` resolves with `[startSec, endSec]` of each step. */
async function renderClip() {
  const {sop, pressButton} = await renderSop();
  await pressButton('Edit');
  await pressButton(/Step 1 ·/);
  await pressButton(/Trim or split/);
  await act(async () => getVideoProps().onLoad({duration: 30}));
  async function saveClips() {
    await pressButton('Save');
    await waitFor(() => expect(sop.revision).toBe(2));
    return sop.steps.map(({startSec, endSec}) => [startSec, endSec]);
  }
  return {pressButton, saveClips};
}

test.each([
  ['Start here', [4, 10]],
  ['End here', [0, 4]],
  ['Split here', [0, 4]],
])('applies %s at the playhead', async (actionName, expectedClip) => {
  const {pressButton, saveClips} = await renderClip();
  await playTo(4);

  await pressButton(actionName);

  expect((await saveClips())[0]).toEqual(expectedClip);
});

test('marks one boundary after another while the video plays on', async () => {
  const {pressButton, saveClips} = await renderClip();
  await pressButton('Play');

  await playTo(22);
  await pressButton('Step 2 starts here');
  await playTo(26);
  await pressButton('Step 3 starts here');

  expect(getVideoProps().paused).toBe(false);
  expect((await saveClips()).flat()).toEqual([0, 22, 22, 26, 26, 30]);
});

test('returns to the earlier step when a mark is undone', async () => {
  const {pressButton} = await renderClip();
  await playTo(4);
  await pressButton('Step 2 starts here');

  await pressButton('Undo');

  expect(screen.getByText(/This step: 0:00 – 0:10/)).toBeOnTheScreen();
});

test('moves a handle by half a second for a screen reader', async () => {
  const {saveClips} = await renderClip();

  const handle = screen.getByRole('slider', {name: 'End of the clip'});
  fireEvent(handle, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect((await saveClips())[0]).toEqual([0, 9.5]);
});
