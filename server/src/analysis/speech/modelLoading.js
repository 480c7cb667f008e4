import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {withTemporaryDirectory} from '../../base/media/temporaryDirectory.js';
import * as vosk from './libvosk.js';

const CONFIGURATION_DIRECTORY = 'conf';
/** Vosk's small models have this file. They build their search graph while decoding, which is most of their cost. */
const DYNAMIC_GRAPH_FILE = 'graph/HCLr.fst';
const DYNAMIC_GRAPH_OPTIONS = {
  // Larger batches for the acoustic model and fewer hypotheses: less CPU time at about the same word error rate.
  'model.conf': ['--frames-per-chunk=51', '--max-active=1000'],
  // Kaldi's dither differs from run to run, and so would the transcript. `normalizeGain` adds a repeatable one.
  'mfcc.conf': ['--dither=0'],
};

/** Vosk reads decoder options only from the model's directory, so `outputDirectory` mirrors it with `options` added. */
async function mirrorModel(modelDirectory, outputDirectory, options) {
  const names = (await fs.readdir(modelDirectory)).filter((name) => name !== CONFIGURATION_DIRECTORY);
  for (const name of names) {
    await fs.symlink(path.resolve(modelDirectory, name), path.join(outputDirectory, name), 'junction');
  }
  await fs.mkdir(path.join(outputDirectory, CONFIGURATION_DIRECTORY));
  for (const name of await fs.readdir(path.join(modelDirectory, CONFIGURATION_DIRECTORY))) {
    const text = await fs.readFile(path.join(modelDirectory, CONFIGURATION_DIRECTORY, name), 'utf8');
    const lines = [text, ...(options[name] ?? []), ''];
    await fs.writeFile(path.join(outputDirectory, CONFIGURATION_DIRECTORY, name), lines.join('\n'));
  }
}

function loadWithOptions(modelDirectory, options) {
  return withTemporaryDirectory(async (directory) => {
    await mirrorModel(modelDirectory, directory, options);
    return vosk.loadModel(directory);
  });
}

export async function loadSpeechModel(modelDirectory) {
  const model = existsSync(path.join(modelDirectory, DYNAMIC_GRAPH_FILE))
    ? await loadWithOptions(modelDirectory, DYNAMIC_GRAPH_OPTIONS)
    : await vosk.loadModel(modelDirectory);
  if (!model) {
    throw new Error(`SPEECH_MODEL_DIRECTORY ${modelDirectory} does not hold a Vosk model`);
  }
  return model;
}
