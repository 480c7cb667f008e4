#!/usr/bin/env node
// Analyzes recordings without a database: one JSON request per input line, one JSON response per output line.
import {createInterface} from 'node:readline';
import pino from 'pino';
import {createRequestHandler} from '../src/analysis/protocol.js';
import {createAnalysisService} from '../src/analysis/service.js';
import {hasTranscriber, readAnalysisSettings} from '../src/analysis/settings.js';
import {withTemporaryDirectory} from '../src/base/media/temporaryDirectory.js';

const logger = pino(process.stderr);
const settings = readAnalysisSettings(process.env);
if (!hasTranscriber(settings)) {
  logger.warn('no speech model: run "npm run download-model --prefix server", or set SPEECH_MODEL_DIRECTORY');
}
const analysis = createAnalysisService(settings, {logger});

await withTemporaryDirectory(async (workDirectory) => {
  const handleRequest = createRequestHandler({analysis, workDirectory});
  for await (const line of createInterface({input: process.stdin})) {
    if (line.trim()) {
      console.log(JSON.stringify(await handleRequest(line)));
    }
  }
});
await analysis.close();
