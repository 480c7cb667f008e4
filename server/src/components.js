import {createApp} from './app.js';
import {closeDependencies} from './dependencies.js';
import {startHttpServer, stopHttpServer} from './base/http/server.js';
import {startWorker} from './worker/worker.js';

/** Each start function returns its stop function. */
async function startApiComponent(dependencies) {
  const server = await startHttpServer(dependencies.config, createApp(dependencies));
  dependencies.logger.info({port: server.address().port}, 'API is listening');
  return () => stopHttpServer(server);
}

function startWorkerComponent(dependencies) {
  const worker = startWorker(dependencies);
  dependencies.logger.info('worker is running');
  return worker.stop;
}

const COMPONENTS = {worker: startWorkerComponent, api: startApiComponent};

/** Returns the components that command-line arguments name: by default, all. */
export function parseComponentNames(commandArguments) {
  const unknownName = commandArguments.find((name) => !Object.hasOwn(COMPONENTS, name));
  if (unknownName) {
    throw new Error(`Unknown component "${unknownName}"; expected "api" or "worker"`);
  }
  return commandArguments.length > 0 ? commandArguments : Object.keys(COMPONENTS);
}

/**
 * Starts the components in this process. They stop, and `dependencies` close, at SIGINT or SIGTERM, or when the
 * returned function is called.
 */
export async function startComponents(dependencies, componentNames) {
  const stopFunctions = [];
  let isStopping = false;

  // A second signal has no listener, and so ends the process at once.
  async function shutDown(signal) {
    if (isStopping) {
      return;
    }
    isStopping = true;
    process.off('SIGINT', shutDown).off('SIGTERM', shutDown);
    dependencies.logger.info({signal}, 'shutting down');
    await Promise.all(stopFunctions.map((stop) => stop()));
    await closeDependencies(dependencies);
  }

  for (const name of componentNames) {
    stopFunctions.push(await COMPONENTS[name](dependencies));
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  dependencies.logger.info({componentNames}, 'started');
  return shutDown;
}
