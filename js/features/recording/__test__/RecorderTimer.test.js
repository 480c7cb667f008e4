import {screen} from '@testing-library/react-native';
import {advanceSeconds, startRecording} from './recorderActions';

test('a tick does not re-render the controls', async () => {
  await startRecording(6);
  const stopButtonProps = screen.getByRole('button', {name: 'Stop'}).props;

  await advanceSeconds(3.2);

  expect(screen.getByRole('timer', {name: '00:09 of 20:00'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Stop'}).props).toBe(stopButtonProps);
});
