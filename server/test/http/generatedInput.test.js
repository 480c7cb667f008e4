import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {OPERATIONS} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';
import {createResources, getOperationRequests, sendOperation} from './operationRequests.js';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 25};

const server = useTestServer();

const text = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: 'grapheme', minLength: 3}),
  fc.constantFrom('', ' ', "'; --", '?', '??', '$1', '\\', '%', 'a\0b', 'null'),
);
const number = fc.oneof(fc.double({noNaN: true}), fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e21));

/** `value` with one part, at any depth, replaced by generated data. */
function mutate(value) {
  if (value === null || typeof value !== 'object') {
    return fc.oneof({weight: 3, arbitrary: typeof value === 'number' ? number : text}, fc.jsonValue({maxDepth: 1}));
  }
  const replace = (key, part) => (Array.isArray(value) ? value.with(Number(key), part) : {...value, [key]: part});
  return fc.constantFrom(...Object.keys(value)).chain((key) => mutate(value[key]).map((part) => replace(key, part)));
}

function getQueryNames({parameters = []}) {
  return parameters
    .filter((parameter) => parameter.in !== 'header' && !parameter.$ref?.endsWith('/WorkspaceId'))
    .map((parameter) => parameter.name ?? parameter.$ref.split('/').at(-1).toLowerCase());
}

async function assertNoServerError(request) {
  const response = await request;
  assert.notEqual(response.status, 500, response.text);
}

for (const operation of OPERATIONS.filter(({requestBody}) => requestBody?.content['application/json'])) {
  test(`${operation.operationId} never answers a generated body with 500`, async () => {
    const resources = await createResources(server);
    const bodies = mutate(getOperationRequests(resources)[operation.operationId].body);

    await fc.assert(
      fc.asyncProperty(bodies, (body) =>
        assertNoServerError(sendOperation(resources.manager.api, operation, resources, body)),
      ),
      PROPERTY_OPTIONS,
    );
  });
}

for (const operation of OPERATIONS.filter((candidate) => getQueryNames(candidate).length > 0)) {
  test(`${operation.operationId} never answers a generated query with 500`, async () => {
    const resources = await createResources(server);
    const encodedText = fc.oneof(text, number).map((value) => Buffer.from(String(value)).toString('base64url'));
    const queries = fc.tuple(fc.constantFrom(...getQueryNames(operation)), fc.oneof(text, number, encodedText));

    await fc.assert(
      fc.asyncProperty(queries, ([name, value]) =>
        assertNoServerError(sendOperation(resources.manager.api, operation, resources).query({[name]: value})),
      ),
      PROPERTY_OPTIONS,
    );
  });
}
