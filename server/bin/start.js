#!/usr/bin/env node
// Usage: start.js [api|worker]   Migrates the database, then runs the API, a worker, or by default both.
import {hasTranscriber} from '../src/analysis/settings.js';
import {createApp} from '../src/app.js';
import {readConfig} from '../src/config.js';
import {migrateDatabase} from '../src/database/migrate.js';
import {closeDependencies, createDependencies} from '../src/dependencies.js';
import {startHttpServer, stopHttpServer} from '../src/http/server.js';
import {startWorker} from '../src/jobs/worker.js';

/** Each start function returns its stop function. */
async function startApiRole(dependencies) {
  const server = await startHttpServer(dependencies.config);
  server.on('request', createApp(dependencies));
  dependencies.logger.info({port: server.address().port}, 'API is listening');
  return () => stopHttpServer(server);
}

async function startWorkerRole(dependencies) {
  const {config, logger} = dependencies;
  if (!hasTranscriber(config.analysis)) {
    throw new Error(
      'No transcriber: run "npm run download-model", or set SPEECH_MODEL_DIRECTORY or TRANSCRIPTION_SERVER_URL',
    );
  }
  // Imported here so that an API process loads no analysis code.
  const {createAnalysisService} = await import('../src/analysis/service.js');
  const analysis = createAnalysisService(config.analysis, {logger});
  await analysis.warmUp();
  const worker = startWorker({...dependencies, analysis});
  logger.info('worker is running');
  return async () => {
    await worker.stop();
    await analysis.close();
  };
}

const ROLES = {worker: startWorkerRole, api: startApiRole};

async function startRoles(roleNames) {
  const unknownName = roleNames.find((name) => !Object.hasOwn(ROLES, name));
  if (unknownName) {
    throw new Error(`Unknown role "${unknownName}"; expected "api" or "worker"`);
  }
  const dependencies = createDependencies(readConfig(process.env));
  await migrateDatabase(dependencies);
  const stopFunctions = [];
  for (const name of roleNames) {
    stopFunctions.push(await ROLES[name](dependencies));
  }

  // A second signal has no listener, and so ends the process at once.
  async function shutDown(signal) {
    process.off('SIGINT', shutDown).off('SIGTERM', shutDown);
    dependencies.logger.info({signal}, 'shutting down');
    await Promise.all(stopFunctions.map((stop) => stop()));
    await closeDependencies(dependencies);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}

try {
  const roleNames = process.argv.slice(2);
  await startRoles(roleNames.length > 0 ? roleNames : Object.keys(ROLES));
} catch (error) {
  console.error(error.message || error);
  process.exit(1);
}
