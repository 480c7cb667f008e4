import assert from 'node:assert/strict';

export function assertError(response, status, code) {
  assert.deepEqual({status: response.status, code: response.body.code}, {status, code}, response.text);
}

/** Compares only the properties that `expected` has. */
export function assertFields(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, actual[name]])), expected);
}

export async function fetchStatus(url, options) {
  const response = await fetch(url, options);
  await response.arrayBuffer();
  return response.status;
}

export function getLinkToken(url) {
  return url.split('/').at(-1);
}

/** Follows `nextCursor` and returns the body of each page. */
export async function fetchAllPages(api, path, query) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(
      (
        await api
          .get(path)
          .query({...query, cursor})
          .expect(200)
      ).body,
    );
  } while (pages.at(-1).nextCursor);
  return pages;
}
