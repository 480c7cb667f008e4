import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {renderApp, renderComponent} from '../../../../dev/testing/renderApp';
import {endSession} from '../../api/sessionSlice';
import {Button, Sheet, Text, useConfirm} from '..';

const SHEET = <Sheet isVisible title="Steps" onClose={() => {}} />;

function DeleteButton() {
  const confirmAction = useConfirm();
  return <Button label="Delete" onPress={() => confirmAction({title: 'Delete it?', confirmLabel: 'Yes'})} />;
}

test("a sheet's inner view, which ignores flexShrink on iOS, is no taller than the screen", async () => {
  await renderComponent(SHEET);

  expect(screen.getByTestId('modal-surface')).toHaveStyle({maxHeight: 844 - 47 - 16});
});

test('a sheet hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <>
      <Text>Behind</Text>
      {SHEET}
    </>,
  );

  expect(screen.queryByText('Behind')).toBeNull();
});

test("a sheet moves the screen reader's focus once its title is laid out", async () => {
  const moveFocus = jest.fn();
  await renderComponent(SHEET, {platformOverrides: {screenReader: {moveFocus}}});

  fireEvent(screen.getByRole('heading', {name: 'Steps'}), 'layout');

  expect(moveFocus).toHaveBeenCalledTimes(1);
});

test('a sheet closes when a link opens another screen', async () => {
  const {user, platform} = await renderApp({route: {name: 'Home', params: {screen: 'Settings'}}});
  await user.press(await screen.findByRole('button', {name: /Language/}));
  await screen.findByText('Français');

  await act(async () => platform.controls.openLink('stepwright://sign-in/token-1'));

  expect(screen.queryByText('Français')).toBeNull();
});

test('a dialog dismisses the keyboard, which would cover its buttons', async () => {
  const {user} = await renderComponent(<DeleteButton />);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await user.press(screen.getByRole('button', {name: 'Delete'}));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a dialog closes when the session ends', async () => {
  const {user, services} = await renderComponent(<DeleteButton />);
  await user.press(screen.getByRole('button', {name: 'Delete'}));
  await screen.findByText('Delete it?');

  await act(async () => services.store.dispatch(endSession()));

  expect(screen.queryByText('Delete it?')).toBeNull();
});
