import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {replaceDatabaseName} from '../../dev/database.js';
import {assertError} from '../support/assertions.js';
import {createDeployment, createTestDeployment} from '../support/deployment.js';
import {createUser} from '../support/factories.js';
import {holdLock, waitForBlockedQueries} from '../support/locks.js';

describe('bin/start.js', () => {
  let deployment;
  before(async () => {
    deployment = await createDeployment();
  });
  after(() => deployment.close());

  async function assertRefusesToStart(componentName, environment, expectedMessage) {
    const serverProcess = deployment.spawnProcess({componentNames: [componentName], environment});

    await assert.rejects(serverProcess.waitUntilStarted());

    assert.equal((await serverProcess.exit).code, 1);
    assert.match(serverProcess.getOutput(), expectedMessage);
    assert.doesNotMatch(serverProcess.getOutput(), /^\s+at /m);
  }

  test('refuses to run a worker without a transcriber', () =>
    assertRefusesToStart('worker', {}, /No transcriber.*SPEECH_MODEL_DIRECTORY/));

  test('refuses to run a worker without ffmpeg', () => {
    const {temporaryDirectory: emptyDirectory} = deployment;
    const environment = {PATH: emptyDirectory, SPEECH_MODEL_DIRECTORY: emptyDirectory};
    return assertRefusesToStart('worker', environment, /Cannot run ffmpeg/);
  });

  test('refuses a MEDIA_DIRECTORY that cannot be written', async () => {
    const filePath = join(deployment.mediaDirectory, 'file');
    await writeFile(filePath, '');

    await assertRefusesToStart('api', {MEDIA_DIRECTORY: filePath}, /not writable.*MEDIA_DIRECTORY/);
  });

  test('names DATABASE_URL when its database does not exist', () => {
    const databaseUrl = replaceDatabaseName(deployment.settings.DATABASE_URL, 'stepwright_missing');
    return assertRefusesToStart('api', {DATABASE_URL: databaseUrl}, /DATABASE_URL: .*stepwright_missing/);
  });

  test('has no seed data, and does not have the routes of the dev store', async () => {
    await deployment.startApi();
    assert.deepEqual(await deployment.knex('users'), []);

    const user = await createUser(deployment);

    assertError(await user.api.post('/dev/store/receipts'), 404, 'not_found');
  });

  test('migrates after a process was killed halfway through the migrations', async (context) => {
    const emptyDeployment = await createTestDeployment(context, {environment: {DATABASE_POOL_SIZE: '2'}});
    // The uncommitted table makes the migration that creates the same name wait.
    const lock = await holdLock(emptyDeployment.knex, 'create table uploads ()');
    const killedApi = emptyDeployment.spawnProcess({componentNames: ['api']});
    await waitForBlockedQueries(emptyDeployment.knex, 1);
    await killedApi.kill('SIGKILL');
    await lock.release();

    await emptyDeployment.startApi();

    await (await createUser(emptyDeployment)).api.get('/sops').expect(200);
  });
});
