import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {buildSteps, renderSop, STEP_TITLES} from './renderSop';

const PLACEHOLDER_TITLE = 'Follow the video from 0:10';
const TRANSCRIPT = [
  {startSec: 2, endSec: 4, text: 'Close the valve.'},
  {startSec: 11, endSec: 12, text: 'Next, press the red button'},
  {startSec: 12, endSec: 14, text: 'on the housing.'},
  {startSec: 16, endSec: 18, text: 'Wipe up the water.'},
].map((caption) => ({...caption, isHidden: false}));

const getCard = (number) => within(screen.getAllByTestId('check-card')[number - 1]);
const listTitles = (sop) => sop.steps.map((step) => step.title);

/** Opens Check for an SOP whose step 2 is flagged and has `fields`. */
async function renderCheck(fields) {
  const steps = buildSteps({1: {needsReview: true, ...fields}});
  const app = await renderSop({steps, transcript: TRANSCRIPT});
  await app.pressButton('Check 1 step');
  await screen.findByText('Check the steps');
  async function saveChanges() {
    await app.pressButton('Save');
    await waitFor(() => expect(app.sop.revision).toBe(2));
  }
  const pressInCard = (number, name) => app.user.press(getCard(number).getByRole('button', {name}));
  return {...app, saveChanges, pressInCard};
}

test('confirms every flagged step and publishes with one tap', async () => {
  const {sop, pressButton} = await renderCheck();

  await pressButton('Save and publish');

  await waitFor(() => expect(sop.publishedRevision).toBe(2));
  expect(sop.steps.map((step) => step.needsReview)).toEqual([false, false, false]);
});

test('opens for a draft that has no flagged step', async () => {
  const {pressButton} = await renderSop();

  await pressButton('Check all steps');

  expect(await screen.findAllByTestId('check-card')).toHaveLength(STEP_TITLES.length);
});

test('keeps the flag of an untouched step when another is edited and saved', async () => {
  const {sop, saveChanges} = await renderCheck();

  fireEvent.changeText(getCard(1).getByLabelText('Step title'), 'Shut the valve');
  await saveChanges();

  expect(sop.steps).toMatchObject([{title: 'Shut the valve'}, {needsReview: true}, {}]);
});

test('shows a placeholder title as an empty field, and does not publish it', async () => {
  await renderCheck({title: PLACEHOLDER_TITLE});

  fireEvent.changeText(getCard(2).getByLabelText('Instructions'), 'Hold it down.');

  expect(getCard(2).getByLabelText('Step title')).toHaveDisplayValue('');
  expect(screen.getByText('Give step 2 a title first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save and publish'})).toBeDisabled();
});

test('inserts the first tapped sentence as the missing title, and the next as instructions', async () => {
  const {sop, pressButton, saveChanges} = await renderCheck({title: PLACEHOLDER_TITLE});

  await pressButton('Insert: Next, press the red button on the housing.');
  await pressButton('Insert: Wipe up the water.');
  await saveChanges();

  expect(sop.steps[1]).toMatchObject({title: 'Press the red button on the housing', detail: 'Wipe up the water.'});
});

test('inserts a sentence into the caution after that field was touched', async () => {
  const {pressButton} = await renderCheck();

  fireEvent(getCard(2).getByLabelText('Caution'), 'focus');
  await pressButton('Insert: Wipe up the water.');

  expect(getCard(2).getByLabelText('Caution')).toHaveDisplayValue('Wipe up the water.');
});

test('starts a new step at a sentence, titled with it', async () => {
  const {sop, pressButton, saveChanges} = await renderCheck();

  await pressButton('Start a new step at 0:16');
  await saveChanges();

  expect(sop.steps.slice(1, 3)).toMatchObject([{endSec: 16}, {title: 'Wipe up the water', startSec: 16, endSec: 20}]);
});

test('leaves a placeholder title out of a merged step', async () => {
  const {sop, pressInCard, saveChanges} = await renderCheck({title: PLACEHOLDER_TITLE});

  await pressInCard(2, 'Merge with the next step');
  await saveChanges();

  expect(sop.steps[1]).toMatchObject({title: STEP_TITLES[2], detail: '', startSec: 10, endSec: 30});
});

test('deletes a step', async () => {
  const {sop, pressInCard, saveChanges} = await renderCheck();

  await pressInCard(2, 'Delete step');
  await saveChanges();

  expect(listTitles(sop)).toEqual([STEP_TITLES[0], STEP_TITLES[2]]);
});

test('brings cleared instructions back with Undo', async () => {
  const {pressButton} = await renderCheck({detail: 'Hold it down.'});
  await pressButton('Clear the instructions');
  expect(getCard(2).getByLabelText('Instructions')).toHaveDisplayValue('');

  await pressButton('Undo');

  expect(getCard(2).getByLabelText('Instructions')).toHaveDisplayValue('Hold it down.');
});
