#!/usr/bin/env node
// Usage: start.js [api|worker]   Migrates the database, then runs the API, a worker, or by default both.
import {readConfig} from '../src/config.js';
import {migrateDatabase} from '../src/base/database/migrate.js';
import {createDependencies} from '../src/dependencies.js';
import {parseComponentNames, startComponents} from '../src/components.js';
import {requireWorkerPrerequisites, requireWritableStorage, waitForDatabase} from '../src/startupChecks.js';

async function loadAnalysis({config, logger}) {
  await requireWorkerPrerequisites(config);
  // Imported here so that an API process loads no analysis code.
  const {createAnalysisService} = await import('../src/analysis/service.js');
  const analysis = createAnalysisService(config.analysis, {logger});
  await analysis.warmUp();
  return analysis;
}

try {
  const componentNames = parseComponentNames(process.argv.slice(2));
  const dependencies = createDependencies(readConfig(process.env));
  const analysis = componentNames.includes('worker') ? await loadAnalysis(dependencies) : undefined;
  await requireWritableStorage(dependencies);
  await waitForDatabase(dependencies);
  await migrateDatabase(dependencies);
  await startComponents({...dependencies, analysis}, componentNames);
} catch (error) {
  console.error(error.message || error);
  process.exit(1);
}
