import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createVoskTranscriber} from '../../../src/analysis/speech/voskTranscriber.js';
import {extractAudio} from '../../../src/base/media/audio.js';
import {probeMedia} from '../../../src/base/media/probe.js';
import {getTestAnalysisSettings, requireSpeechModel} from '../../media/support/speechModel.js';
import {NARRATED_SCENES, renderVideo} from '../../media/support/videos.js';

test('gives the same words and confidences for the same audio', requireSpeechModel(), async (context) => {
  const modelDirectory = getTestAnalysisSettings().speechModelDirectory;
  const transcriber = createVoskTranscriber({modelDirectory, threadCount: 1});
  context.after(() => transcriber.close());
  const samples = await extractAudio(await probeMedia(await renderVideo({scenes: NARRATED_SCENES})));

  const firstResult = await transcriber.transcribeSamples(samples);

  assert.deepEqual(await transcriber.transcribeSamples(samples), firstResult);
});
