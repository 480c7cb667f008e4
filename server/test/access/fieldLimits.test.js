import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {createResources, getOperationRequests, sendOperation} from '../http/operationRequests.js';
import {assertError} from '../support/assertions.js';
import {createReadySop, createUser, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {hasType, JSON_OPERATIONS, listFields} from './schemas.js';

// The server ignores this field, which is accepted only so that a step can be sent back as it was received.
const IGNORED_FIELD_NAME = 'imageUrl';

// Bodies for the fields of a `oneOf` variant that operationRequests.js does not use.
const VARIANT_BODIES = {linkToken: {linkToken: ''}, signedTransaction: {platform: 'ios', signedTransaction: ''}};

const server = useTestServer();

function isBounded(schema) {
  if (hasType(schema, 'string')) {
    return ['maxLength', 'enum', 'const', 'format', 'pattern'].some((keyword) => keyword in schema);
  }
  return !hasType(schema, 'array') || 'maxItems' in schema;
}

/** A copy of `body` in which the value at `keys` exceeds `schema` by one character or item. */
function exceedLimit(body, {schema, keys}) {
  const copy = structuredClone(body);
  const parent = keys.slice(0, -1).reduce((value, key) => value[key], copy);
  const name = keys.at(-1);
  parent[name] = schema.maxLength ? 'x'.repeat(schema.maxLength + 1) : Array(schema.maxItems + 1).fill(parent[name][0]);
  return copy;
}

test('openapi.yaml bounds every text and list of a request', () => {
  const unboundedFields = JSON_OPERATIONS.flatMap(({operationId, schema}) =>
    listFields(schema)
      .filter((field) => !isBounded(field.schema) && field.keys.at(-1) !== IGNORED_FIELD_NAME)
      .map(({keys}) => `${operationId} ${keys.join('.')}`),
  );

  assert.deepEqual(unboundedFields, []);
});

describe('a value that exceeds its limit by one', () => {
  let resources;
  before(async () => {
    resources = await createResources(server);
  });

  for (const operation of JSON_OPERATIONS) {
    for (const field of listFields(operation.schema).filter(({schema}) => schema.maxLength ?? schema.maxItems)) {
      test(`is refused by name in ${operation.operationId} ${field.keys.join('.')}`, async () => {
        const validBody = VARIANT_BODIES[field.keys[0]] ?? getOperationRequests(resources)[operation.operationId].body;
        const body = exceedLimit(validBody, field);

        const response = await sendOperation(resources.manager.api, operation, resources, body);

        assertError(response, 400, 'invalid_request');
        assert.ok(response.body.message.includes(`${field.keys.join('/')} must NOT have more than`), response.text);
      });
    }
  }
});

test('saves 60 steps of the greatest length in a script of three bytes a character', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  let wordCount = 0;
  // Distinct words give the largest search vector.
  function createWord() {
    wordCount += 1;
    return `${String.fromCodePoint(0x4e00 + (wordCount % 20_000), 0x4e00 + Math.floor(wordCount / 20_000))}中 `;
  }
  const createText = (length) => Array.from({length: length / 4}, createWord).join('');
  const steps = Array.from({length: 60}, () => ({
    title: createText(200),
    detail: createText(4000),
    caution: createText(1000),
  }));

  assert.equal((await saveSteps(user, sop, steps)).stepCount, 60);
});
