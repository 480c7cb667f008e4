import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {SESSION_TOKEN} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';
import {endSession, expireSession, startSession} from '../../../base/api/sessionSlice';
import {selectHasChanges} from '../editor/draftsSlice';
import {renderSop, STEP_TITLES} from './renderSop';

const NEW_TITLE = 'Shut the valve';
const listTitles = (sop) => sop.steps.map((step) => step.title);
const getTitleField = () => screen.getByLabelText('Step title');

async function renderEditor(fields) {
  const app = await renderSop(fields);
  await app.pressButton('Edit');
  async function saveChanges() {
    await app.pressButton('Save');
    await screen.findByRole('button', {name: 'Follow step by step'});
  }
  return {...app, saveChanges};
}

async function renderEditedTitle() {
  const app = await renderEditor();
  await app.pressButton(/Step 1 ·/);
  fireEvent.changeText(getTitleField(), NEW_TITLE);
  return app;
}

describe('steps', () => {
  test('saves an edited title and shows it on the detail screen', async () => {
    const {saveChanges} = await renderEditedTitle();

    await saveChanges();

    expect(screen.getByText(NEW_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['Move up', [1, 0, 2]],
    ['Move down', [0, 2, 1]],
    ['Delete step', [0, 2]],
    ['Merge with the next step', [0, 1]],
  ])('applies %s to step 2', async (actionName, expectedIndexes) => {
    const {sop, pressButton, saveChanges} = await renderEditor();

    await pressButton('Options for step 2');
    await pressButton(actionName);
    await saveChanges();

    expect(listTitles(sop)).toEqual(expectedIndexes.map((index) => STEP_TITLES[index]));
  });

  test('restores a deleted step with Undo', async () => {
    const {pressButton} = await renderEditor();
    await pressButton('Options for step 2');
    await pressButton('Delete step');

    await pressButton('Undo');

    expect(screen.getAllByTestId('step-row')[1]).toHaveTextContent(STEP_TITLES[1], {exact: false});
  });

  test('refuses to save an added step without a title', async () => {
    const {sop, pressButton} = await renderEditor();

    await pressButton('Add step');
    await pressButton('Save');

    expect(screen.getByText('Give this step a title')).toBeOnTheScreen();
    expect(sop.revision).toBe(1);
  });

  test('opens the invalid step from the validation notice', async () => {
    const {pressButton} = await renderEditor();
    await pressButton(/Step 1 ·/);
    fireEvent.changeText(getTitleField(), '');
    await pressButton('Next step');
    await pressButton('Save');

    await pressButton('Show');

    expect(screen.getByText('Give this step a title')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test('survives a failed save', async () => {
    const {backend, pressButton} = await renderEditedTitle();
    backend.on('PUT /sops/:id/steps', () => ({status: 503, body: {code: 'service_unavailable'}}));

    await pressButton('Save');

    expect(await screen.findByText('Your changes are kept on this phone.')).toBeOnTheScreen();
    expect(getTitleField()).toHaveDisplayValue(NEW_TITLE);
  });

  test('is reported as unsaved when the save fails after its screen was left', async () => {
    const {backend, pressButton} = await renderEditedTitle();
    let sendReply;
    backend.on('PUT /sops/:id/steps', () => new Promise((resolve) => (sendReply = resolve)));
    await pressButton('Save');
    await pressButton('Back');

    await act(async () => sendReply({status: 503, body: {code: 'service_unavailable'}}));

    expect(await screen.findByText('Your changes weren’t saved. Try again.')).toBeOnTheScreen();
  });

  test('is merged with a revision from another device', async () => {
    const {sop, pressButton, saveChanges} = await renderEditedTitle();
    Object.assign(sop, {revision: 2, steps: sop.steps.slice(0, 2)});

    await pressButton('Save');
    await screen.findByText('This SOP was changed on another device.');
    await saveChanges();

    expect(listTitles(sop)).toEqual([NEW_TITLE, STEP_TITLES[1]]);
  });

  test('stays when the notice of a conflict is hidden', async () => {
    const {sop, pressButton} = await renderEditedTitle();
    sop.revision = 2;
    await pressButton('Save');

    await pressButton('Hide');

    await waitFor(() => expect(screen.queryByText('This SOP was changed on another device.')).toBeNull());
    expect(getTitleField()).toHaveDisplayValue(NEW_TITLE);
  });

  test('is not saved twice when the first response was lost', async () => {
    const {sop, saveChanges} = await renderEditedTitle();
    sop.steps[0].title = NEW_TITLE;
    sop.revision = 2;

    await saveChanges();

    expect(sop.revision).toBe(2);
  });

  test('stays unsaved when it was typed during a save', async () => {
    const {sop, backend, services, pressButton} = await renderEditedTitle();
    let sendReply;
    backend.on(
      'PUT /sops/:id/steps',
      ({body}) =>
        new Promise((resolve) => (sendReply = () => resolve({body: {...sop, revision: 2, steps: body.steps}}))),
    );
    await pressButton('Save');

    fireEvent.changeText(getTitleField(), 'Shut the valve fully');
    await act(async () => sendReply());

    await screen.findByText('Changes saved');
    expect(getTitleField()).toHaveDisplayValue('Shut the valve fully');
    expect(selectHasChanges(services.store.getState(), sop.id)).toBe(true);
  });

  test('stays when the user declines to discard it', async () => {
    const {pressButton} = await renderEditedTitle();
    await pressButton('Back');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getAllByTestId('step-row')[0]).toHaveTextContent(NEW_TITLE, {exact: false});
  });

  test('is offered again after a restart', async () => {
    const {sop, platform, backend, services} = await renderEditedTitle();
    screen.unmount();
    await services.stop();

    const {user} = await renderApp({platform, backend, route: {name: 'SopDetail', params: {sopId: sop.id}}});
    await user.press(await screen.findByRole('button', {name: 'Continue editing'}));

    expect(screen.getByText(NEW_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['survives an expired session', expireSession(SESSION_TOKEN), {}, true],
    ['is removed by signing out', endSession(), {}, false],
    ['is removed when another user signs in', expireSession(SESSION_TOKEN), {id: 'other-user'}, false],
  ])('%s', async (_description, endAction, userFields, isKept) => {
    const {sop, backend, services} = await renderEditedTitle();

    await act(async () => services.store.dispatch(endAction));
    await act(async () =>
      services.store.dispatch(startSession({token: SESSION_TOKEN, user: {...backend.user, ...userFields}})),
    );

    expect(selectHasChanges(services.store.getState(), sop.id)).toBe(isKept);
  });
});
