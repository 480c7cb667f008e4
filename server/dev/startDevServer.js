import {fileURLToPath} from 'node:url';
import cors from 'cors';
import express from 'express';
import {createApp} from '../src/app.js';
import {readConfig} from '../src/config.js';
import {migrateDatabase} from '../src/base/database/migrate.js';
import {closeDependencies, createDependencies} from '../src/dependencies.js';
import {startHttpServer, stopHttpServer} from '../src/base/http/server.js';
import {startWorker} from '../src/worker/worker.js';
import {createDatabaseIfMissing, getDevDatabaseUrl} from './database.js';
import {startSmtpInbox} from './smtpInbox.js';
import {createDevStore} from './store/createDevStore.js';

const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 500;

const DEV_SETTINGS = {
  SIGNING_SECRET: 'stepwright-development-signing-secret',
  MAIL_FROM: 'Stepwright <no-reply@example.com>',
  LOG_LEVEL: 'warn',
};

async function createRealAnalysis({config, logger}) {
  const {createAnalysisService} = await import('../src/analysis/service.js');
  return createAnalysisService(config.analysis, {logger});
}

function createDevApp(dependencies, {allowedOrigins, store}) {
  return express()
    .use(cors({origin: allowedOrigins, exposedHeaders: ['Retry-After'], maxAge: 600}))
    .use(store.router)
    .use(createApp(dependencies, {validateResponses: true}));
}

/**
 * Runs the API, a worker and a loopback SMTP server in this process, on a database that it creates if needed.
 * `allowedOrigins` are the browser preview's origins, `environment` adds settings, and any other option replaces the
 * dependency of that name, such as `analysis` or `logger`.
 */
export async function startDevServer({
  databaseUrl = getDevDatabaseUrl(),
  host = '127.0.0.1',
  port = 0,
  publicUrl,
  mediaDirectory = DEFAULT_MEDIA_DIRECTORY,
  allowedOrigins = [],
  onMail,
  environment,
  hasWorker = true,
  ...overrides
} = {}) {
  await createDatabaseIfMissing(databaseUrl);
  const cleanups = [];
  async function close() {
    while (cleanups.length > 0) {
      await cleanups.pop()();
    }
  }

  try {
    const inbox = await startSmtpInbox({onMail});
    cleanups.push(inbox.close);
    const httpServer = await startHttpServer({host, port});
    cleanups.push(() => stopHttpServer(httpServer, SHUTDOWN_TIMEOUT_MS));
    const url = `http://${host}:${httpServer.address().port}`;

    const store = await createDevStore();
    const config = readConfig({
      ...DEV_SETTINGS,
      ...store.settings,
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: publicUrl ?? url,
      SMTP_URL: inbox.url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    });
    const dependencies = createDependencies(config, {appleRootCertificate: store.appleRootCertificate, ...overrides});
    cleanups.unshift(() => closeDependencies(dependencies));
    dependencies.analysis ??= await createRealAnalysis(dependencies);
    await migrateDatabase(dependencies);

    httpServer.on('request', createDevApp(dependencies, {allowedOrigins, store}));
    if (hasWorker) {
      cleanups.push(startWorker(dependencies).stop);
    }
    return {url, knex: dependencies.knex, mails: inbox.mails, store, dependencies, close};
  } catch (error) {
    await close();
    throw error;
  }
}
