import {act, screen} from '@testing-library/react-native';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {renderApp} from '../../../../dev/testing/renderApp';
import {pressButton} from './recorderActions';

const queryPhoneChoice = () => screen.queryByRole('button', {name: /Record on phone/});

function openWithSops(sopCount, plan = 'free') {
  const prepare = (backend) => Array.from({length: sopCount}, () => backend.addSop());
  return renderApp({route: {name: 'NewSop'}, plan, prepare});
}

test('Record on phone opens the recorder', async () => {
  const app = await openWithSops(4);

  await pressButton(app, /Record on phone/);

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('a free account with 5 SOPs is offered no source', async () => {
  await openWithSops(5);

  expect(queryPhoneChoice()).toBeNull();
});

test('a draft on the phone counts towards the free limit', async () => {
  const {services, platform} = await openWithSops(4);
  platform.controls.writeFile('imports/a.mp4', createVideoBytes({durationSec: 30}));

  await act(() => services.uploadQueue.importDraft({target: {kind: 'sop'}, sourceName: 'imports/a.mp4'}));

  expect(queryPhoneChoice()).toBeNull();
});

test('a pro account has no limit', async () => {
  await openWithSops(5, 'pro');

  expect(queryPhoneChoice()).toBeOnTheScreen();
});
