import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {getPriority} from 'node:os';
import {createInterface} from 'node:readline';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {requireSpeechModel} from '../media/support/speechModel.js';
import {createTemporaryDatabase} from '../support/database.js';
import {waitUntil} from '../support/waitUntil.js';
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

/** Starts both components, and returns the process id of the worker too. */
async function startBothComponents(context) {
  const {child, exit} = await spawnServer(context, []);
  const entries = [];
  createInterface(child.stdout).on('line', (line) => entries.push(JSON.parse(line)));
  await waitUntil(() => entries.some((entry) => entry.componentNames?.includes('api')));
  return {child, exit, workerId: entries.find(({msg}) => msg === 'worker is running').pid};
}

test('runs every thread of the worker at a lower priority than the API', requireSpeechModel(), async (context) => {
  const {child, workerId} = await startBothComponents(context);

  const threadIds = process.platform === 'linux' ? await readdir(`/proc/${workerId}/task`) : [workerId];

  assert.equal(getPriority(child.pid), getPriority());
  assert.ok(threadIds.every((threadId) => getPriority(Number(threadId)) > getPriority(child.pid)));
});

test('exits with an error when its worker dies', requireSpeechModel(), async (context) => {
  const {exit, workerId} = await startBothComponents(context);

  process.kill(workerId, 'SIGKILL');

  assert.deepEqual(await exit, [1, null]);
});

test('leaves no worker behind when it is killed', requireSpeechModel(), async (context) => {
  const {child} = await startBothComponents(context);

  child.kill('SIGKILL');

  // The worker shares the output streams, which close when it has exited too.
  await once(child, 'close');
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
