// Usage: standInProcess.js [api|worker]   Like bin/start.js, with the stand-in analysis. serverProcess.js starts it.
import {readConfig} from '../../src/config.js';
import {migrateDatabase} from '../../src/base/database/migrate.js';
import {createDependencies} from '../../src/dependencies.js';
import {parseComponentNames, startComponents} from '../../src/components.js';
import {createStandInAnalysis} from './standInAnalysis.js';

const dependencies = createDependencies(readConfig(process.env), {analysis: createStandInAnalysis()});
const resumeFunctions = new Map();

/** Holds the next call of `target`, such as 'storage.write', until the parent resumes it or its `signal` aborts. */
function setBreakpoint({id, target, keyPart}) {
  const [serviceName, methodName] = target.split('.');
  const service = dependencies[serviceName];
  const method = service[methodName];
  service[methodName] = async (...parameters) => {
    if (keyPart === undefined || parameters[0].includes(keyPart)) {
      service[methodName] = method;
      await new Promise((resolve, reject) => {
        const {signal} = parameters[0];
        signal?.addEventListener('abort', () => reject(signal.reason));
        resumeFunctions.set(id, resolve);
        process.send({type: 'paused', id});
      });
    }
    return method(...parameters);
  };
  process.send({type: 'set', id});
}

process.on('message', (message) =>
  message.type === 'set' ? setBreakpoint(message) : resumeFunctions.get(message.id)(),
);
process.on('disconnect', () => process.exit(1));
process.channel.unref();

await migrateDatabase(dependencies);
await startComponents(dependencies, parseComponentNames(process.argv.slice(2)));
