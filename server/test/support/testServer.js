import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {after, before} from 'node:test';
import supertest from 'supertest';
import {startDevServer} from '../../dev/startDevServer.js';
import {createTemporaryDatabase} from './database.js';
import {drainJobs, waitForJobs} from './jobs.js';
import {createStandInAnalysis} from './standInAnalysis.js';

/** A supertest agent for `url` that sends `token`, if given, as bearer. */
export function createClient(url, token) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, {type: 'bearer'}) : agent;
}

/**
 * The dev server on a temporary database and media directory, with the stand-in analysis and no worker.
 * `options` are those of `startDevServer`; `analysis: undefined` selects the real analysis.
 */
export async function startTestServer({environment, hasWorker = false, ...options} = {}) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'stepwright-test-media-'));
  const server = await startDevServer({
    databaseUrl: database.databaseUrl,
    mediaDirectory,
    hasWorker,
    analysis: createStandInAnalysis(),
    environment: {LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent', ...environment},
    ...options,
  });
  return {
    ...server,
    mediaDirectory,
    request: (token) => createClient(server.url, token),
    drainJobs: (jobOptions) =>
      hasWorker ? waitForJobs(server.knex, jobOptions) : drainJobs(server.dependencies, jobOptions),

    /** The storage keys of all files in the media directory. */
    async listFiles() {
      const entries = await readdir(mediaDirectory, {recursive: true, withFileTypes: true});
      const files = entries.filter((entry) => entry.isFile());
      return files.map((file) => relative(mediaDirectory, join(file.parentPath, file.name)));
    },

    async close() {
      await server.close();
      await database.drop();
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}

/** One test server for all tests of a file. The returned object has its fields once the tests run. */
export function useTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close?.());
  return server;
}
