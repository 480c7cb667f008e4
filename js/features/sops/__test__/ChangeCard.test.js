import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../../dev/testing/renderApp';
import {ChangeCard} from '../history/ChangeCard';
import {buildStep} from './factories';

test('tells apart two times within the same second', async () => {
  const [before, after] = [16.2, 16.8].map((startSec) => buildStep('a', {startSec}));

  await renderComponent(<ChangeCard change={{kind: 'edited', number: 1, fields: ['startSec'], before, after}} />);

  expect(screen.getAllByText(/^0:16/).map(({props}) => props.children)).toEqual(['0:16.2', '0:16.8']);
});
