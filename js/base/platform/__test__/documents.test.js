import {createDocuments} from '../documents';

function setUpDocuments(pick) {
  const contentsByPath = new Map([['/caches/a b/document', 'QW5u']]);
  const library = {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    pick,
    keepLocalCopy: async () => [{status: 'success', localUri: 'file:///caches/a%20b/document'}],
  };
  const fs = {readFile: async (path) => contentsByPath.get(path), unlink: async (path) => contentsByPath.delete(path)};
  return {documents: createDocuments({library, blobUtil: {fs}}), contentsByPath};
}

test('a picked file is read as bytes, and leaves no copy', async () => {
  const {documents, contentsByPath} = setUpDocuments(async () => [{uri: 'content://staff', size: 3}]);

  const file = await documents.pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(65, 110, 110));
  expect(contentsByPath.size).toBe(0);
});

test('cancelling resolves with null', async () => {
  const {documents} = setUpDocuments(() => Promise.reject({code: 'OPERATION_CANCELED'}));

  expect(await documents.pickFile()).toBeNull();
});
