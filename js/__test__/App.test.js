import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../dev/testing/renderApp';

afterEach(() => console.error.mockRestore());

test('recovering from a crash does not open the launch link again', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {user, navigation} = await renderApp({platformOptions: {initialUrl: 'stepwright://sign-in/token-1'}});
  // The recorder throws without its params.
  await act(async () => navigation.navigate('Recorder'));

  await user.press(await screen.findByRole('button'));
  await act(async () => {});

  expect(navigation.getCurrentRoute().name).toBe('Library');
});
