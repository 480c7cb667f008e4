import {screen} from '@testing-library/react-native';
import {createStepRecord} from '../../../../dev/backend/records';
import {MAX_STEP_COUNT} from '../editor/validation';
import {renderSop} from './renderSop';

async function renderLongEditor() {
  const steps = Array.from({length: MAX_STEP_COUNT}, (_value, index) =>
    createStepRecord({title: `Action ${index}`}, index),
  );
  const app = await renderSop({steps});
  await app.pressButton('Edit');
  await screen.findAllByTestId('step-row');
  return app;
}

test('the editor renders only a window of 60 steps', async () => {
  await renderLongEditor();

  expect(screen.getAllByTestId('step-row').length).toBeLessThan(MAX_STEP_COUNT / 2);
});
