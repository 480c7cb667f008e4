// Adds to test/http/generatedInput.test.js: bodies that pass validation and so reach the database, paths and headers.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, describe, test} from 'node:test';
import fc from 'fast-check';
import {createResources, sendOperation} from '../http/operationRequests.js';
import {getRequestPath} from '../support/deployment.js';
import {OPERATIONS} from '../support/openApi.js';
import {useTestServer} from '../support/testServer.js';
import {hasType, JSON_OPERATIONS} from './schemas.js';

const SEED = 1;
const RESPONSE_TIMEOUT_MS = 60_000;
const SPECIAL_TEXTS = ["a'; --", 'a ? ?? $1', 'a\\"{},', '%_%', ':*&|!()', '<b>&', 'a\r\nb', '\u202eabc', 'İßǰ', '___'];

const server = useTestServer();

function generateText({minLength = 0, maxLength = 100}) {
  const longestText = fc.constantFrom('x', '界', '😀', 'İ').map((character) => character.repeat(maxLength));
  const anyText = fc.string({unit: 'grapheme', minLength, maxLength: Math.min(maxLength, 20)});
  return fc.oneof(anyText, fc.constantFrom(...SPECIAL_TEXTS), longestText);
}

function generateNumber(schema) {
  const {minimum: min = -(2 ** 31), maximum: max = Number.MAX_SAFE_INTEGER} = schema;
  const number = hasType(schema, 'integer') ? fc.integer({min, max}) : fc.double({min, max, noNaN: true});
  return fc.oneof(number, fc.constantFrom(min, max, 1, 2));
}

/** Generates values that match `schema`. `knownValues` has, by property name, values that refer to existing rows. */
function generateValue(schema, knownValues) {
  if (schema.oneOf) {
    return fc.oneof(...schema.oneOf.map((variant) => generateValue(variant, knownValues)));
  }
  if (schema.enum ?? schema.const) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  const generateProperty = ([name, field]) => [name, knownValues[name] ?? generateValue(field, knownValues)];
  const generators = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => generateNumber(schema),
    number: () => generateNumber(schema),
    string: () => generateText(schema),
    array: () => fc.array(generateValue(schema.items, knownValues), {minLength: schema.minItems ?? 0, maxLength: 4}),
    object: () =>
      fc.record(Object.fromEntries(Object.entries(schema.properties).map(generateProperty)), {
        requiredKeys: schema.required ?? [],
      }),
  };
  return fc.oneof(...[schema.type].flat().map((type) => generators[type]()));
}

function getKnownValues({manager, sop, assessment, attempt, draft, upload}) {
  const pickId = (...ids) => fc.mixedCase(fc.constantFrom(...ids));
  return {
    id: fc.oneof(fc.uuid(), pickId(sop.id, assessment.id, attempt.id, upload.id)),
    sopId: pickId(sop.id, sop.id, draft.id),
    parentId: pickId(draft.id, sop.id, attempt.id),
    stepId: pickId(...attempt.steps.map((step) => step.id)),
    inviteToken: fc.constant(assessment.inviteToken),
    email: fc.oneof(
      fc.emailAddress(),
      fc.constant(manager.email),
      generateText({maxLength: 60}).map((text) => `${text}@example.com`),
    ),
    nextReviewOn: fc.constantFrom('2030-01-31', '2030-02-31', '0000-01-01', null),
    revision: fc.integer({min: 0, max: 2}),
  };
}

async function assertNoServerError(request) {
  const response = await request.timeout(RESPONSE_TIMEOUT_MS);
  assert.notEqual(response.status, 500, `${request.method} ${request.url}: ${response.text}`);
}

/** What was saved must also be readable, in the API and on the link pages. */
async function assertReadable({manager, sop, assessment, attempt}) {
  const sharePaths = [`/sops/${sop.id}/share`, `/attempts/${attempt.id}/share`];
  const links = await Promise.all(sharePaths.map(async (path) => (await manager.api.post(path)).body.url));
  const listPaths = ['/me', '/sops', '/assessments', '/trainees', '/reports/training-matrix', '/reports/results.csv'];
  for (const path of [...listPaths, ...[...links, assessment.inviteUrl].map(getRequestPath)]) {
    await manager.api.get(path).expect(200);
  }
}

for (const operation of JSON_OPERATIONS) {
  test(`${operation.operationId} handles generated bodies that match its schema`, async () => {
    const resources = await createResources(server);

    async function sendBody(body) {
      const {revision} = await server.knex('sops').where({id: resources.sop.id}).first();
      const currentBody = 'baseRevision' in body ? {...body, baseRevision: revision} : body;
      await assertNoServerError(sendOperation(resources.manager.api, operation, resources, currentBody));
    }

    const bodies = generateValue(operation.schema, getKnownValues(resources));
    await fc.assert(fc.asyncProperty(bodies, sendBody), {seed: SEED, numRuns: 25, endOnFailure: true});
    await assertReadable(resources);
  });
}

describe('generated paths and headers', () => {
  let resources;
  before(async () => {
    resources = await createResources(server);
  });

  test('never give 500 as a parameter of any operation or page', async () => {
    const pages = [
      '/s/{token}',
      '/r/{token}',
      '/i/{token}',
      '/a/{token}',
      '/assets/{name}',
      '/media/{id}/video.mp4?access={access}',
    ];
    const routes = [...OPERATIONS, ...pages.map((path) => ({method: 'get', path}))].filter(({path}) =>
      path.includes('{'),
    );
    const {id} = resources.sop;
    const nearMisses = [
      '%00',
      '%ff',
      '1e3',
      '1.0',
      '0x1',
      '%201',
      '-0',
      '9'.repeat(30),
      `urn:uuid:${id}`,
      `${id}%0a`,
      `%7B${id}%7D`,
    ];
    const segment = fc.oneof(fc.constantFrom(...nearMisses), generateText({minLength: 1}).map(encodeURIComponent));

    for (const {method, path} of routes) {
      const sendSegment = (value) =>
        assertNoServerError(
          resources.manager.api[method](
            path.replace('{id}/revisions/', `${id}/revisions/`).replaceAll(/\{\w+\}/g, value),
          ),
        );
      const examples = path.includes('{revision}') || method === 'get' ? nearMisses.map((value) => [value]) : [];
      await fc.assert(fc.asyncProperty(segment, sendSegment), {
        seed: SEED,
        numRuns: examples.length + 4,
        examples,
        endOnFailure: true,
      });
    }
  });

  for (const [name, edgeValues, sendRequest] of [
    [
      'Range',
      ['bytes=-0', 'bytes=5-1', 'bytes=-99999', 'bytes=0-0,2-3', `bytes=0-${'9'.repeat(30)}`],
      ({sop}) => server.request().get(getRequestPath(sop.videoUrl)),
    ],
    [
      'Upload-Offset',
      ['-1', '0.5', '1e400', '0x0', '9'.repeat(30)],
      ({manager, upload}) =>
        manager.api.put(`/uploads/${upload.id}`).type('application/octet-stream').send(Buffer.from('a')),
    ],
    [
      'Content-Type',
      ['application/json', 'application/json; charset=x', 'multipart/form-data', ';', 'text/plain'],
      ({manager, upload}) => manager.api.put(`/uploads/${upload.id}`).set('Upload-Offset', 0).send('{}'),
    ],
    [
      'Workspace-Id',
      ['constructor', 'null', `${randomUUID()}, ${randomUUID()}`],
      ({manager}) => manager.api.get('/sops'),
    ],
    ['Content-Encoding', ['gzip', 'br', 'deflate'], ({manager}) => manager.api.patch('/me').send({language: 'en'})],
    [
      'Authorization',
      ['Bearer', 'Bearer upload.', 'Basic YTpi', 'bearer  a'],
      ({upload}) => server.request().get(`/uploads/${upload.id}`),
    ],
    [
      'Accept-Language',
      ['*', 'fr;q=x', 'constructor'],
      ({assessment}) => server.request().get(`/i/${assessment.inviteToken}`),
    ],
    [
      'X-Forwarded-For',
      ['unknown', '192.0.2.1:80', '::ffff:192.0.2.1', 'fe80::1%eth0', ','],
      () => server.request().post('/auth/verify').send({linkToken: 'x'}),
    ],
  ]) {
    test(`never give 500 as ${name}`, async () => {
      const sendValue = (value) => assertNoServerError(sendRequest(resources).set(name, value));
      const examples = edgeValues.map((value) => [value]);

      await fc.assert(fc.asyncProperty(fc.string(), sendValue), {
        seed: SEED,
        numRuns: 20,
        examples,
        endOnFailure: true,
      });
    });
  }
});
