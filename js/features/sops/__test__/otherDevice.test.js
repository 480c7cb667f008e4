import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Video from 'react-native-video';
import {selectHasChanges} from '../editor/draftsSlice';
import {buildSteps, renderSop} from './renderSop';

const refetchSop = ({queryClient}) => act(() => queryClient.refetchQueries({queryKey: ['sop']}));

describe('after a deletion on another device', () => {
  async function renderRejectedSave() {
    const app = await renderSop();
    await app.pressButton('Edit');
    await app.pressButton(/Step 1 ·/);
    fireEvent.changeText(screen.getByLabelText('Step title'), 'Shut the valve');
    app.backend.sops.clear();
    await app.pressButton('Save');
    await screen.findByText('This SOP was deleted');
    return app;
  }

  test('the Library no longer lists the SOP', async () => {
    const {backend, services, pressButton} = await renderSop();
    backend.sops.clear();
    await refetchSop(services);
    await screen.findByText('This SOP was deleted');

    await pressButton('Back');

    expect(await screen.findByText('Record your first procedure')).toBeOnTheScreen();
  });

  test('the cached images are removed', async () => {
    const {backend, services, platform} = await renderSop({videoUrl: 'http://backend.test/media/own/video.mp4'});
    platform.controls.writeFile('images/media_own_frames_3.jpg', new Uint8Array(1));
    backend.sops.clear();

    await refetchSop(services);

    await waitFor(async () => expect(await platform.files.list('images')).toEqual([]));
  });

  test('an open editor keeps the typed text', async () => {
    const {sop, services} = await renderRejectedSave();

    expect(selectHasChanges(services.store.getState(), sop.id)).toBe(true);
  });

  test('closing the editor does not return to the deleted steps', async () => {
    const {pressButton} = await renderRejectedSave();

    await pressButton('Back');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText(/links are no longer available/)).toBeOnTheScreen();
  });
});

test('the share sheet replaces a link that another device revoked', async () => {
  const {sop, pressButton} = await renderSop({shareUrl: 'https://example.com/s/old'});
  sop.shareUrl = 'https://example.com/s/new';

  await pressButton('Share link');

  expect(await screen.findByText('https://example.com/s/new')).toBeOnTheScreen();
});

test('the step player loops the clip of a step that another device trimmed', async () => {
  const {sop, services, pressButton} = await renderSop();
  await pressButton('Follow step by step');
  await act(async () => screen.UNSAFE_getAllByType(Video).at(-1).props.onLoad({duration: 30}));
  sop.steps = buildSteps({0: {startSec: 4, endSec: 8}});

  await refetchSop(services);

  expect(await screen.findByText('0:04 – 0:08')).toBeOnTheScreen();
});
