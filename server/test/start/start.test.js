import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {requireSpeechModel} from '../media/support/speechModel.js';
import {createTemporaryDatabase} from '../support/database.js';
import {PRODUCTION_SETTINGS} from './settings.js';

const START_PATH = fileURLToPath(new URL('../../bin/start.js', import.meta.url));

async function spawnServer(context, componentNames, settings) {
  const {databaseUrl, drop} = await createTemporaryDatabase();
  const child = spawn(process.execPath, [START_PATH, ...componentNames], {
    env: {...process.env, ...PRODUCTION_SETTINGS, DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'info', ...settings},
  });
  context.after(() => {
    child.kill('SIGKILL');
    return drop();
  });
  return {child, exit: once(child, 'exit')};
}

async function readApiUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    const {port} = JSON.parse(line);
    if (port) {
      return `http://127.0.0.1:${port}`;
    }
  }
  throw new Error(`server did not start: ${await readText(child.stderr)}`);
}

test('migrates, serves and exits cleanly on SIGTERM', requireSpeechModel(), async (context) => {
  const {child, exit} = await spawnServer(context, []);
  const response = await fetch(`${await readApiUrl(child)}/health`);
  assert.deepEqual(await response.json(), {status: 'ok'});

  child.kill('SIGTERM');

  assert.deepEqual(await exit, [0, null]);
});

test('allows no other origin to read responses', async (context) => {
  const {child} = await spawnServer(context, ['api']);

  const response = await fetch(`${await readApiUrl(child)}/health`, {headers: {Origin: 'http://localhost:8080'}});

  assert.equal(response.headers.get('access-control-allow-origin'), null);
});

test('names an invalid setting and exits', async (context) => {
  const {child, exit} = await spawnServer(context, ['api'], {SIGNING_SECRET: 'short'});

  assert.match(await readText(child.stderr), /SIGNING_SECRET: must have at least 32 characters/);
  assert.deepEqual(await exit, [1, null]);
});
