import {createShare} from '../share';

test('a link is shared without failing when the sheet is dismissed', async () => {
  const Share = {open: jest.fn()};

  await createShare({Share}).shareLink({url: 'https://example.com/s/token', title: 'Change a tire'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'https://example.com/s/token', failOnCancel: false});
});

test('a file is shared by its URL with its type', async () => {
  const Share = {open: jest.fn()};

  await createShare({Share}).shareFile({uri: 'file:///cache/results.csv', mimeType: 'text/csv', title: 'Results'});

  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///cache/results.csv', type: 'text/csv'});
});
