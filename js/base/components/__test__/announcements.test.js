import {NavigationContext} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Banner, ProgressBar} from '..';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a progress bar announces each quarter that it completes', () => {
  render(<ProgressBar label="Uploading" progress={0} />);

  [0.1, 0.3, 0.4, 0.5].forEach((progress) => screen.rerender(<ProgressBar label="Uploading" progress={progress} />));

  expect(listAnnouncements()).toEqual(['25%', '50%']);
});

test('a progress bar does not announce its initial value', () => {
  render(<ProgressBar label="Storage" progress={0.6} />);

  expect(listAnnouncements()).toEqual([]);
});

test('an alert is announced', () => {
  render(<Banner isAlert message="Waiting for connection" />);

  expect(listAnnouncements()).toEqual(['Waiting for connection']);
});

test('an alert on a covered screen is not announced', () => {
  render(
    <NavigationContext value={{isFocused: () => false}}>
      <Banner isAlert message="Waiting for connection" />
    </NavigationContext>,
  );

  expect(listAnnouncements()).toEqual([]);
});
