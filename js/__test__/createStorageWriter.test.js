import {createStorageWriter} from '../base/createStorageWriter';

function setUp() {
  const setItem = jest.fn(async () => {});
  const writeValue = createStorageWriter({storage: {setItem}, crashReports: {recordError() {}}}, 'key');
  return {setItem, writeValue};
}

test('writes only the latest of the values that arrive during a write', async () => {
  const {setItem, writeValue} = setUp();

  await Promise.all([1, 2, 3].map(writeValue));

  expect(setItem.mock.calls.map(([, text]) => text)).toEqual(['1', '3']);
});

test('continues after a write fails', async () => {
  const {setItem, writeValue} = setUp();
  setItem.mockRejectedValueOnce(new Error('disk full'));

  await Promise.all([1, 2].map(writeValue));

  expect(setItem).toHaveBeenLastCalledWith('key', '2');
});
