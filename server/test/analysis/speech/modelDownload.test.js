import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {zipSync} from 'fflate';
import {ensureSpeechModel, findSpeechModel} from '../../../src/analysis/speech/modelDownload.js';
import {useTemporaryDirectories} from '../../media/support/analysis.js';
import {startLoopbackServer} from '../../media/support/loopbackServer.js';

const createDirectory = useTemporaryDirectories();

const ARCHIVE = zipSync({'test-model/am/final.mdl': Buffer.from('weights')});
const ARCHIVE_SHA256 = createHash('sha256').update(ARCHIVE).digest('hex');

async function setUpDownload(context, sendResponse = (response) => response.end(ARCHIVE)) {
  const handleRequest = context.mock.fn((_request, response) => sendResponse(response));
  const url = await startLoopbackServer(context, handleRequest);
  const model = {name: 'test-model', url: `${url}/test-model.zip`, sha256: ARCHIVE_SHA256};
  return {options: {environment: {}, model, cacheDirectory: await createDirectory()}, requests: handleRequest.mock};
}

test('unpacks the model where the settings look for it', async (context) => {
  const {options} = await setUpDownload(context);

  await ensureSpeechModel(options);

  assert.equal(await fs.readFile(path.join(findSpeechModel(options), 'am/final.mdl'), 'utf8'), 'weights');
});

test('downloads once', async (context) => {
  const {options, requests} = await setUpDownload(context);

  await ensureSpeechModel(options);
  await ensureSpeechModel(options);

  assert.equal(requests.callCount(), 1);
});

test('downloads nothing when SPEECH_MODEL_DIRECTORY is set', async (context) => {
  const {options, requests} = await setUpDownload(context);

  const directory = await ensureSpeechModel({...options, environment: {SPEECH_MODEL_DIRECTORY: '/models/german'}});

  assert.equal(directory, '/models/german');
  assert.equal(requests.callCount(), 0);
});

test('leaves one model after two concurrent downloads', async (context) => {
  const {options} = await setUpDownload(context);

  await Promise.all([ensureSpeechModel(options), ensureSpeechModel(options)]);

  assert.deepEqual(await fs.readdir(options.cacheDirectory), ['test-model']);
});

for (const [name, sendResponse, expectedMessage] of [
  ['another SHA-256', (response) => response.end('other bytes'), new RegExp(`expected ${ARCHIVE_SHA256}`)],
  ['an error status', (response) => response.writeHead(404).end(), /status 404/],
  ['a broken connection', (response) => response.destroy(), /test-model\.zip failed/],
]) {
  test(`caches nothing after ${name}`, async (context) => {
    const {options} = await setUpDownload(context, sendResponse);

    await assert.rejects(ensureSpeechModel(options), expectedMessage);
    assert.deepEqual(await fs.readdir(options.cacheDirectory), []);
  });
}
