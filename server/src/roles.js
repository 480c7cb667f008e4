import {createApp} from './app.js';
import {closeDependencies} from './dependencies.js';
import {startHttpServer, stopHttpServer} from './http/server.js';
import {startWorker} from './jobs/worker.js';

/** Each start function returns its stop function. */
async function startApiRole(dependencies) {
  const server = await startHttpServer(dependencies.config, createApp(dependencies));
  dependencies.logger.info({port: server.address().port}, 'API is listening');
  return () => stopHttpServer(server);
}

function startWorkerRole(dependencies) {
  const worker = startWorker(dependencies);
  dependencies.logger.info('worker is running');
  return worker.stop;
}

const ROLES = {worker: startWorkerRole, api: startApiRole};

/** Returns the roles that command-line arguments name: by default, all. */
export function parseRoleNames(commandArguments) {
  const unknownName = commandArguments.find((name) => !Object.hasOwn(ROLES, name));
  if (unknownName) {
    throw new Error(`Unknown role "${unknownName}"; expected "api" or "worker"`);
  }
  return commandArguments.length > 0 ? commandArguments : Object.keys(ROLES);
}

/** Starts the roles in this process, and stops them and closes `dependencies` at SIGINT or SIGTERM. */
export async function startRoles(dependencies, roleNames) {
  const stopFunctions = [];

  // A second signal has no listener, and so ends the process at once.
  async function shutDown(signal) {
    process.off('SIGINT', shutDown).off('SIGTERM', shutDown);
    dependencies.logger.info({signal}, 'shutting down');
    await Promise.all(stopFunctions.map((stop) => stop()));
    await closeDependencies(dependencies);
  }

  for (const name of roleNames) {
    stopFunctions.push(await ROLES[name](dependencies));
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  dependencies.logger.info({roleNames}, 'started');
}
