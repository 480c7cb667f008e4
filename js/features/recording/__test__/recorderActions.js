/* eslint-env jest */
import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers());

export const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const listUploads = ({services}) => Object.values(services.store.getState().uploads.byId);

export async function pressButton({user}, name) {
  await user.press(await screen.findByRole('button', {name, disabled: false}));
}

export function openRecorder({target = {kind: 'sop'}, ...options} = {}) {
  return renderApp({route: {name: 'Recorder', params: {target}}, ...options});
}

/** Opens the recorder and leaves it recording, `seconds` after the start. */
export async function startRecording(seconds, options) {
  const app = await openRecorder(options);
  await pressButton(app, 'Record');
  await advanceSeconds(seconds);
  return app;
}

export async function openTitleForm(options) {
  const app = await startRecording(30, options);
  await pressButton(app, 'Stop');
  await screen.findByLabelText('Title');
  return app;
}
