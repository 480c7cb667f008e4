import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {ensureSpeechModel, findSpeechModel} from '../../../src/analysis/speech/modelDownload.js';
import {useTemporaryDirectories} from '../../media/support/analysis.js';
import {startLoopbackServer} from '../../media/support/loopbackServer.js';

const createDirectory = useTemporaryDirectories();

const WEIGHTS = Buffer.from('weights');
const WEIGHTS_SHA256 = createHash('sha256').update(WEIGHTS).digest('hex');

async function setUpDownload(context, sendResponse = (response) => response.end(WEIGHTS)) {
  const handleRequest = context.mock.fn((_request, response) => sendResponse(response));
  const url = await startLoopbackServer(context, handleRequest);
  const files = [{name: 'test.pt', url: `${url}/test.pt`, sha256: WEIGHTS_SHA256}];
  return {options: {environment: {}, files, cacheDirectory: await createDirectory()}, requests: handleRequest.mock};
}

test('saves the model where the settings look for it', async (context) => {
  const {options} = await setUpDownload(context);

  await ensureSpeechModel(options);

  assert.deepEqual(await fs.readFile(path.join(findSpeechModel(options), 'test.pt')), WEIGHTS);
});

test('reports progress', async (context) => {
  const {options} = await setUpDownload(context);
  const lines = [];

  await ensureSpeechModel({...options, onProgress: (line) => lines.push(line)});

  assert.equal(lines.at(-1), 'Downloading test.pt: 100%');
});

test('refuses a SPEECH_MODEL that is not listed', () => {
  assert.throws(() => findSpeechModel({environment: {SPEECH_MODEL: 'large'}}), /SPEECH_MODEL/);
});

test('downloads once', async (context) => {
  const {options, requests} = await setUpDownload(context);

  await ensureSpeechModel(options);
  await ensureSpeechModel(options);

  assert.equal(requests.callCount(), 1);
});

test('downloads nothing when SPEECH_MODEL_DIRECTORY is set', async (context) => {
  const {options, requests} = await setUpDownload(context);

  const directory = await ensureSpeechModel({...options, environment: {SPEECH_MODEL_DIRECTORY: '/models/whisper'}});

  assert.equal(directory, '/models/whisper');
  assert.equal(requests.callCount(), 0);
});

test('leaves one model after two concurrent downloads', async (context) => {
  const {options} = await setUpDownload(context);

  await Promise.all([ensureSpeechModel(options), ensureSpeechModel(options)]);

  assert.deepEqual(await fs.readdir(options.cacheDirectory), ['test.pt']);
});

for (const [name, sendResponse, expectedMessage] of [
  ['another SHA-256', (response) => response.end('other bytes'), new RegExp(`expected ${WEIGHTS_SHA256}`)],
  ['an error status', (response) => response.writeHead(404).end(), /status 404/],
  ['a broken connection', (response) => response.destroy(), /test\.pt failed/],
]) {
  test(`caches nothing after ${name}`, async (context) => {
    const {options} = await setUpDownload(context, sendResponse);

    await assert.rejects(ensureSpeechModel(options), expectedMessage);
    assert.deepEqual(await fs.readdir(options.cacheDirectory), []);
  });
}
