import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {startSmtpInbox} from '../../dev/smtpInbox.js';
import {createDatabase} from '../../src/base/database/connection.js';
import {createLogger} from '../../src/base/logger.js';
import {createTemporaryDatabase} from './database.js';
import {waitForJobs} from './jobs.js';
import {spawnServerProcess} from './serverProcess.js';

/** The paths of all files under `directory`, relative to it. */
export async function listFiles(directory) {
  const entries = await readdir(directory, {recursive: true, withFileTypes: true});
  return entries.filter((entry) => entry.isFile()).map((file) => relative(directory, join(file.parentPath, file.name)));
}

/** The path and query of a link or media URL. A deployment's PUBLIC_URL is a name that nothing connects to. */
export function getRequestPath(url) {
  const {pathname, search} = new URL(url);
  return pathname + search;
}

/**
 * What an operator provides (database, directories, SMTP server and settings), and the server's child processes.
 * The factories take it as their `server`: `request` goes to the API process that was started last.
 * @param {{databaseUrl?: string, environment?: object}} [options] The default database is a temporary one.
 */
export async function createDeployment({databaseUrl, environment} = {}) {
  const database = databaseUrl ? {databaseUrl} : await createTemporaryDatabase();
  const rootDirectory = await mkdtemp(join(tmpdir(), 'stepwright-test-deployment-'));
  const mediaDirectory = join(rootDirectory, 'media');
  const temporaryDirectory = join(rootDirectory, 'tmp');
  await Promise.all([mkdir(mediaDirectory), mkdir(temporaryDirectory)]);
  const inbox = await startSmtpInbox();
  const knex = createDatabase(database.databaseUrl, {poolSize: 4, logger: createLogger('silent')});
  const processes = [];
  const settings = {
    DATABASE_URL: database.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    PUBLIC_URL: 'https://stepwright.invalid',
    SIGNING_SECRET: 'signing-secret-of-a-test-deployment',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'no-reply@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    TMPDIR: temporaryDirectory,
    HOME: rootDirectory,
    ...environment,
  };

  /** Takes the options of `spawnServerProcess`; `environment` adds to the deployment's settings. */
  function spawnProcess(options) {
    processes.push(spawnServerProcess({...options, environment: {...settings, ...options?.environment}}));
    return processes.at(-1);
  }

  const startProcess = (options) => spawnProcess(options).waitUntilStarted();
  const getApi = () => processes.findLast((serverProcess) => serverProcess.url);

  return {
    knex,
    settings,
    mediaDirectory,
    temporaryDirectory,
    mails: inbox.mails,
    spawnProcess,
    startProcess,
    startApi: (options) => startProcess({componentNames: ['api'], ...options}),
    startWorker: (options) => startProcess({componentNames: ['worker'], hasStandInAnalysis: true, ...options}),
    getApi,
    request: (token) => getApi().request(token),
    drainJobs: (options) => waitForJobs(knex, options),
    listFiles: () => listFiles(mediaDirectory),

    async close() {
      await Promise.all(processes.map((serverProcess) => serverProcess.kill()));
      await Promise.all([knex.destroy(), inbox.close()]);
      await database.drop?.();
      await rm(rootDirectory, {recursive: true, force: true, maxRetries: 5});
    },
  };
}

/** A deployment that is closed when the test of `context` ends. */
export async function createTestDeployment(context, options) {
  const deployment = await createDeployment(options);
  context.after(deployment.close);
  return deployment;
}
