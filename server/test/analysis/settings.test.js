import assert from 'node:assert/strict';
import {test} from 'node:test';
import {hasTranscriber, readAnalysisSettings} from '../../src/analysis/settings.js';

const SERVER_URL = 'http://127.0.0.1:1/v1';

test('has no default model server', () => {
  const {transcriptionServer, analyzerServer} = readAnalysisSettings({ANALYZER_SERVER_URL: ''});

  assert.deepEqual([transcriptionServer, analyzerServer], [undefined, undefined]);
});

test('defaults to the smallest context that model servers start with', () => {
  const {analyzerServer} = readAnalysisSettings({ANALYZER_SERVER_URL: SERVER_URL, ANALYZER_MODEL: 'vision'});

  assert.deepEqual([analyzerServer.contextTokens, analyzerServer.imagesPerRequest], [4096, 4]);
});

test('counts a transcription server as a transcriber', () => {
  const settings = readAnalysisSettings({TRANSCRIPTION_SERVER_URL: SERVER_URL, TRANSCRIPTION_MODEL: 'speech'});

  assert.equal(hasTranscriber({...settings, speechModelDirectory: undefined}), true);
});

for (const [environment, expectedMessage] of [
  [{ANALYZER_SERVER_URL: SERVER_URL}, /ANALYZER_MODEL: is required/],
  [{TRANSCRIPTION_SERVER_URL: SERVER_URL}, /TRANSCRIPTION_MODEL: is required/],
  [{ANALYZER_SERVER_URL: 'localhost:11434', ANALYZER_MODEL: 'vision'}, /ANALYZER_SERVER_URL/],
  [{ANALYZER_CONTEXT_TOKENS: '32k'}, /ANALYZER_CONTEXT_TOKENS.*"32k"/],
  [{ANALYSIS_THREAD_COUNT: '0'}, /ANALYSIS_THREAD_COUNT.*integer from 1/],
]) {
  test(`refuses ${JSON.stringify(environment)}`, () => {
    assert.throws(() => readAnalysisSettings(environment), expectedMessage);
  });
}
