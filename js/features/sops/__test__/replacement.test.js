import {act, screen, waitFor} from '@testing-library/react-native';
import {createGeneratedFields} from '../../../../dev/backend/records';
import {rebaseDraft, selectHasChanges, updateStep} from '../editor/draftsSlice';
import {renderSop, STEP_TITLES} from './renderSop';

async function renderUnsavedEdit(fields) {
  const app = await renderSop(fields);
  const {sop, services} = app;
  await act(async () => {
    services.store.dispatch(rebaseDraft({sop: structuredClone(sop)}));
    services.store.dispatch(updateStep({sopId: sop.id, stepId: sop.steps[1].id, changes: {title: 'Typed'}}));
  });
  return {...app, hasChanges: () => selectHasChanges(services.store.getState(), sop.id)};
}

test('Regenerate names the unsaved changes, and then discards them', async () => {
  const {pressButton, hasChanges} = await renderUnsavedEdit();
  await pressButton('More options');
  await pressButton('Regenerate');
  await screen.findByText(/unsaved changes on this phone will be discarded/);

  await pressButton('Regenerate');

  await waitFor(() => expect(hasChanges()).toBe(false));
});

test('Restore names the unsaved changes, and then discards them', async () => {
  const {sop, backend, navigation, pressButton, hasChanges} = await renderUnsavedEdit({revision: 2});
  backend.on('GET /sops/:id/revisions/:revision', () => ({body: {...sop, revision: 1, source: 'generated'}}));
  backend.on('POST /sops/:id/revisions/:revision/restore', () => ({body: {...sop, revision: 3}}));
  await act(async () => navigation.navigate('SopRevision', {sopId: sop.id, revision: 1}));
  await pressButton('Restore this revision');
  await screen.findByText(/unsaved changes on this phone will be discarded/);

  await pressButton('Restore');

  await waitFor(() => expect(hasChanges()).toBe(false));
});

test('after a regeneration on another device, the edited steps are whole and the editor says so', async () => {
  const {sop, services, pressButton} = await renderUnsavedEdit();
  Object.assign(sop, createGeneratedFields(2));
  await act(() => services.queryClient.refetchQueries({queryKey: ['sop']}));
  await screen.findByText(sop.steps[0].title);

  await pressButton('Edit');

  expect(await screen.findByText(/changed since you edited it/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('step-row')).toHaveLength(STEP_TITLES.length);
});
