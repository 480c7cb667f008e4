import {screen} from '@testing-library/react-native';
import {pressControl, renderWithGlasses} from './renderWithGlasses';

beforeEach(() => jest.useFakeTimers());

async function requestDeletionOfAllFiles(options) {
  await renderWithGlasses('GlassesFiles', options);
  await pressControl('Select all');
  await pressControl('Delete 3 files');
}

test('keeps the files when the confirmation is cancelled', async () => {
  await requestDeletionOfAllFiles();

  await pressControl('Cancel');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('shows the empty state after deleting every file', async () => {
  await requestDeletionOfAllFiles();

  await pressControl('Delete');

  expect(screen.getByRole('heading', {name: 'No files on your glasses'})).toBeOnTheScreen();
});

test('names the file that could not be deleted, and keeps it selected', async () => {
  await requestDeletionOfAllFiles({prepareGlasses: ({glasses}) => glasses.setDeleteFault(true)});

  await pressControl('Delete');

  expect(screen.getByText('1 file couldn’t be deleted')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Video, /)).toHaveLength(2);
  expect(screen.getByRole('checkbox')).toBeChecked();
});
