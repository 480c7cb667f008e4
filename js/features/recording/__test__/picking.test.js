import {screen, waitFor} from '@testing-library/react-native';
import {createGeneratedFields, createSopRecord} from '../../../../dev/backend/records';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {renderApp} from '../../../../dev/testing/renderApp';

const createVideo = (fileName, durationSec = 30) => ({fileName, bytes: createVideoBytes({durationSec})});
const listUploads = ({services}) => Object.values(services.store.getState().uploads.byId);

function addSop(backend) {
  const sop = createSopRecord({...createGeneratedFields(), ownerId: backend.user.id});
  backend.sops.set(sop.id, sop);
  return sop;
}

async function pickVideos(videos, options) {
  const context = await renderApp({route: {name: 'NewSop'}, ...options});
  context.platform.controls.chooseVideos(videos);
  await context.user.press(await screen.findByText('Choose from this phone'));
  return context;
}

test('a video that a camera named opens the form with an empty title', async () => {
  await pickVideos([createVideo('IMG_0042.MOV')]);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('the video that takes the last free SOP still opens the form', async () => {
  await pickVideos([createVideo('drain-the-tank.mp4')], {
    prepare: (backend) => [1, 2, 3, 4].map(() => addSop(backend)),
  });
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Drain the tank');
});

test('a refused video is named, and the others are sent', async () => {
  const context = await pickVideos([
    createVideo('long.mp4', 1300),
    createVideo('short.mp4', 2),
    createVideo('good.mp4'),
  ]);
  expect(await screen.findByText('long.mp4 wasn’t added')).toBeOnTheScreen();
  expect(screen.getByText('short.mp4 wasn’t added')).toBeOnTheScreen();
  await waitFor(() => expect(listUploads(context)).toEqual([]));
  expect([...context.backend.sops.values()].map(({title}) => title)).toEqual(['Good']);
});

test('a cancelled picker leaves no draft', async () => {
  expect(listUploads(await pickVideos([]))).toEqual([]);
});

test('the new video of a deleted SOP is kept, and can become a new SOP', async () => {
  const route = {name: 'ReplaceVideo', params: {sopId: 'deleted', title: 'Drain the tank'}};
  const {user, backend, navigation} = await pickVideos([createVideo('new.mp4')], {route});
  await user.press(await screen.findByRole('button', {name: 'Replace video'}));
  await waitFor(() => navigation.navigate('Home', {screen: 'Library'}));
  await user.press(await screen.findByRole('button', {name: 'Make a new SOP'}));
  await waitFor(() => expect([...backend.sops.values()]).toMatchObject([{title: 'Drain the tank', status: 'ready'}]));
});
