import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {isStorageFull, isStorageOutage} from '../../src/base/storage/errors.js';
import {createS3Storage} from '../../src/base/storage/s3Storage.js';
import {startLoopbackServer} from '../media/support/loopbackServer.js';

function createStorage(endpoint) {
  return createS3Storage({endpoint, bucket: 'media', region: 'us-east-1', accessKeyId: 'own', secretAccessKey: 'key'});
}

/** A mock that answers every request with `status`, `headers` and `body`, and records it. */
async function startMock(context, {status = 200, headers, body} = {}) {
  const requests = [];
  const url = await startLoopbackServer(context, (request, response) => {
    requests.push(request);
    request.resume().on('end', () => response.writeHead(status, headers).end(body));
  });
  return {url, requests};
}

function setEnvironment(context, variables) {
  const originalEnvironment = process.env;
  process.env = {...originalEnvironment, ...variables};
  context.after(() => {
    process.env = originalEnvironment;
  });
}

const getWriteError = (url) =>
  createStorage(url)
    .write('file.bin', [Buffer.from('text')])
    .then(assert.fail, (error) => error);

test('uses its own endpoint and key, whatever the AWS variables name', async (context) => {
  const [store, otherServer] = await Promise.all([startMock(context), startMock(context)]);
  setEnvironment(context, {
    AWS_ACCESS_KEY_ID: 'other',
    AWS_SECRET_ACCESS_KEY: 'other',
    AWS_DEFAULTS_MODE: 'auto',
    AWS_EC2_METADATA_SERVICE_ENDPOINT: otherServer.url,
    AWS_ENDPOINT_URL_S3: otherServer.url,
  });

  await createStorage(store.url).delete('file.bin');

  assert.match(store.requests[0].url, /^\/media\/file\.bin/);
  assert.match(store.requests[0].headers.authorization, /Credential=own\//);
  assert.equal(otherServer.requests.length, 0);
});

test('does not follow a redirect', async (context) => {
  const otherServer = await startMock(context);
  const store = await startMock(context, {status: 307, headers: {Location: otherServer.url}});

  await assert.rejects(createStorage(store.url).delete('file.bin'));

  assert.equal(otherServer.requests.length, 0);
});

for (const [status, code, expected] of [
  [507, 'XMinioStorageFull', {isFull: true, isOutage: true}],
  [403, 'QuotaExceeded', {isFull: true, isOutage: false}],
  [503, 'SlowDown', {isFull: false, isOutage: true}],
  [403, 'AccessDenied', {isFull: false, isOutage: false}],
]) {
  test(`classifies ${status} ${code} as ${JSON.stringify(expected)}`, async (context) => {
    const store = await startMock(context, {status, body: `<Error><Code>${code}</Code></Error>`});

    const error = await getWriteError(store.url);

    assert.deepEqual({isFull: isStorageFull(error), isOutage: isStorageOutage(error)}, expected);
  });
}

test('classifies a dropped connection as an outage', async (context) => {
  const url = await startLoopbackServer(context, (request) => request.socket.destroy());

  assert.ok(isStorageOutage(await getWriteError(url)));
});

test('sends the whole content again after a server error', async (context) => {
  const bodies = [];
  const url = await startLoopbackServer(context, async (request, response) => {
    bodies.push(await readText(request));
    response.writeHead(bodies.length === 1 ? 500 : 200).end();
  });

  await createStorage(url).write('file.bin', [Buffer.from('ab'), Buffer.from('cd')]);

  assert.deepEqual(bodies, ['abcd', 'abcd']);
});

test('sends Content-MD5 with a bulk deletion', async (context) => {
  const deletions = [];
  const url = await startLoopbackServer(context, async (request, response) => {
    if (request.method === 'POST') {
      deletions.push({body: await readText(request), contentMd5: request.headers['content-md5']});
      response.end('<DeleteResult/>');
    } else {
      response.end('<ListBucketResult><Contents><Key>assets/a.bin</Key></Contents></ListBucketResult>');
    }
  });

  await createStorage(url).deletePrefix('assets');

  const [{body, contentMd5}] = deletions;
  assert.equal(contentMd5, createHash('md5').update(body).digest('base64'));
});
