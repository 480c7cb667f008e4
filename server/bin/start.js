#!/usr/bin/env node
// Usage: start.js [api|worker]   Migrates the database, then runs the API, a worker, or by default both.
import {readConfig} from '../src/config.js';
import {migrateDatabase} from '../src/base/database/migrate.js';
import {createDependencies} from '../src/dependencies.js';
import {parseComponentNames, startComponents} from '../src/components.js';
import {requireWorkerPrerequisites, requireWritableStorage, waitForDatabase} from '../src/startupChecks.js';
import {lowerProcessPriority, startWorkerProcess} from '../src/worker/workerProcess.js';

async function loadAnalysis({config, logger}) {
  await requireWorkerPrerequisites(config);
  // Imported here so that an API process loads no analysis code.
  const {createAnalysisService} = await import('../src/analysis/service.js');
  const analysis = createAnalysisService(config.analysis, {logger});
  await analysis.warmUp();
  return analysis;
}

async function startComponent(dependencies, name) {
  await requireWritableStorage(dependencies);
  await waitForDatabase(dependencies);
  await migrateDatabase(dependencies);
  return startComponents(dependencies, [name]);
}

/** `process.send` exists when `runBoth` has started this process. */
async function runWorker(dependencies) {
  const exitWithParent = () => process.exit(1);
  process.once('disconnect', exitWithParent);
  lowerProcessPriority();
  const shutDown = await startComponent({...dependencies, analysis: await loadAnalysis(dependencies)}, 'worker');
  process.off('disconnect', exitWithParent).once('disconnect', shutDown);
  process.channel?.unref();
  process.send?.('started');
}

/** When either process ends, so does the other, and a process manager can restart both. */
async function runBoth(dependencies) {
  const worker = await startWorkerProcess(import.meta.filename);
  const shutDown = await startComponent(dependencies, 'api');
  process.once('SIGINT', worker.stop).once('SIGTERM', worker.stop);
  process.exitCode = await worker.exitCode;
  await shutDown();
}

try {
  const componentNames = parseComponentNames(process.argv.slice(2));
  const dependencies = createDependencies(readConfig(process.env));
  if (!componentNames.includes('worker')) {
    await startComponent(dependencies, 'api');
  } else {
    await (componentNames.includes('api') ? runBoth(dependencies) : runWorker(dependencies));
  }
} catch (error) {
  console.error(error.message || error);
  process.exit(1);
}
