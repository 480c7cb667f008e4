import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';
import {createMemoryBackend} from '../createMemoryBackend';

const specification = parse(readFileSync(path.join(__dirname, '../../../server/openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({strict: false})).addSchema(specification, 'openapi');
const ID = '00000000-0000-4000-8000-000000000001';

async function sendCall(backend, route, body, headers) {
  const [method, pathPattern] = route.split(' ');
  const url = `http://backend.test${pathPattern.replace(':id', ID)}`;
  const response = await backend.sendRequest({
    method,
    url,
    headers,
    body: body instanceof Uint8Array ? body : JSON.stringify(body),
  });
  return {status: response.status, body: response.body ? JSON.parse(response.body) : undefined};
}

/** Returns a backend whose SOP, upload, assessment and scored attempt all have the id ID. */
async function createPopulatedBackend() {
  const backend = createMemoryBackend({plan: 'pro'});
  backend.addSop({id: ID});
  const {
    body: {inviteToken},
  } = await sendCall(backend, 'POST /assessments', {id: ID, sopId: ID, traineeName: 'Trainee 01'});
  await sendCall(backend, 'POST /attempts', {id: ID, inviteToken});
  await sendCall(backend, 'POST /uploads', {id: ID, kind: 'attempt', parentId: ID, sizeBytes: 1});
  await sendCall(backend, 'PUT /uploads/:id', Uint8Array.of(1), {'Upload-Offset': '0'});
  return {backend, inviteToken};
}

function listSchemaErrors(route, {status, body}) {
  const [method, pathPattern] = route.toLowerCase().split(' ');
  const openApiPath = pathPattern.replace(':id', '{id}');
  const response = specification.paths[openApiPath][method].responses[status];
  const pointer =
    response.$ref ?? `#/paths/${encodeURIComponent(openApiPath.replaceAll('/', '~1'))}/${method}/responses/${status}`;
  const validateBody =
    ajv.getSchema(`openapi${pointer}/content/application~1json/schema`) ?? ((value) => value === undefined);
  return validateBody(body) ? [] : (validateBody.errors ?? ['unexpected body']);
}

const createRequestBodies = (inviteToken) => ({
  'POST /sops': {id: ID.replace(/1$/, '2'), title: 'Change a tire'},
  'PATCH /sops/:id': {title: 'Change a tire'},
  'PUT /sops/:id/steps': {baseRevision: 1, steps: [{title: 'Raise the van'}]},
  'POST /sops/:id/replacements': {id: ID.replace(/1$/, '3'), sizeBytes: 1},
  'POST /uploads': {id: ID},
  'PUT /uploads/:id': new Uint8Array(0),
  'POST /assessments': {sopId: ID, traineeName: 'Trainee 02'},
  'POST /attempts': {id: ID, inviteToken},
});

test.each(createMemoryBackend().routes)('the reply to %s matches openapi.yaml', async (route) => {
  const {backend, inviteToken} = await createPopulatedBackend();

  const response = await sendCall(backend, route, createRequestBodies(inviteToken)[route] ?? {}, {
    'Upload-Offset': '1',
  });

  expect(listSchemaErrors(route, response)).toEqual([]);
});

test('isOffline rejects the request', async () => {
  const backend = createMemoryBackend();
  backend.faults.isOffline = true;

  await expect(sendCall(backend, 'GET /health')).rejects.toThrow('isOffline');
});

test('isSessionRejected answers 401', async () => {
  const backend = createMemoryBackend();
  backend.faults.isSessionRejected = true;

  expect((await sendCall(backend, 'GET /me', undefined, {Authorization: 'Bearer token'})).status).toBe(401);
});

test('delayMs postpones the request', async () => {
  jest.useFakeTimers();
  const backend = createMemoryBackend();
  backend.faults.delayMs = 2000;

  const response = sendCall(backend, 'GET /health');
  await jest.advanceTimersByTimeAsync(1999);
  const earlyRequestCount = backend.requests.length;
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();

  expect([earlyRequestCount, (await response).status]).toEqual([0, 200]);
});
