import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../dev/testing/renderApp';
import {Text} from '../base/components';
import {ErrorBoundary} from '../ErrorBoundary';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const state = {error: new Error('render failed')};
  const onError = jest.fn();
  function FailingScreen() {
    if (state.error) {
      throw state.error;
    }
    return <Text>Recovered</Text>;
  }
  const {user} = await renderComponent(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return {state, onError, user};
}

afterEach(() => jest.restoreAllMocks());

test('reports a rendering error', async () => {
  const {state, onError} = await renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(state.error);
});

test('offers a way back after a rendering error', async () => {
  const {state, user} = await renderFailingScreen();
  state.error = null;

  await user.press(screen.getByRole('button', {name: 'Back to the start'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
