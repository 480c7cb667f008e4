import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

const CHECKPOINT_URL = 'https://openaipublic.azureedge.net/main/whisper/models';
const ASSET_URL = 'https://raw.githubusercontent.com/openai/whisper/v20250625/whisper/assets';

/**
 * OpenAI's multilingual checkpoints, from `whisper/__init__.py`. `alignmentHeads` lists, by decoder layer, the
 * cross-attention heads that follow the audio in time.
 */
export const SPEECH_MODELS = {
  tiny: {
    sha256: '65147644a518d12f04e32d6f3b26facc3f8dd46e5390956a9424a650c0ce22b9',
    alignmentHeads: {2: [2], 3: [0, 2, 3, 4, 5]},
  },
  base: {
    sha256: 'ed3a0b6b1c0edf879ad9b11b1af5a0e6ab5db9205f891f668f8b0e6c6326e34e',
    alignmentHeads: {3: [1], 4: [2, 3, 7], 5: [1, 2, 4, 6]},
  },
  small: {
    sha256: '9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794',
    alignmentHeads: {5: [3, 9], 8: [0, 4, 7, 8], 9: [0, 7, 9], 10: [5]},
  },
};
export const DEFAULT_SPEECH_MODEL = 'tiny';

/** @returns {Record<'checkpoint' | 'vocabulary' | 'melFilters', {name: string, url: string, sha256: string}>} */
export function getModelFiles(modelName) {
  const {sha256} = SPEECH_MODELS[modelName];
  return {
    checkpoint: {name: `${modelName}.pt`, url: `${CHECKPOINT_URL}/${sha256}/${modelName}.pt`, sha256},
    vocabulary: {
      name: 'multilingual.tiktoken',
      url: `${ASSET_URL}/multilingual.tiktoken`,
      sha256: 'b34b360dbb493e781e479794586d661700670d65564001f23024971d1f2fa126',
    },
    melFilters: {
      name: 'mel_filters.npz',
      url: `${ASSET_URL}/mel_filters.npz`,
      sha256: '7450ae70723a5ef9d341e3cee628c7cb0177f36ce42c44b7ed2bf3325f0f6d4c',
    },
  };
}

export function assertChecksum(bytes, expectedSha256, source) {
  const actualSha256 = createHash('sha256').update(bytes).digest('hex');
  if (actualSha256 !== expectedSha256) {
    throw new Error(`SHA-256 of ${source} is ${actualSha256}; expected ${expectedSha256}`);
  }
}

async function readModelFile(directory, {name, url, sha256}) {
  const filePath = path.join(directory, name);
  if (!existsSync(filePath)) {
    throw new Error(`SPEECH_MODEL_DIRECTORY ${directory} has no ${name}; download it from ${url}`);
  }
  const bytes = await fs.readFile(filePath);
  assertChecksum(bytes, sha256, filePath);
  return bytes;
}

/** Resolves to the verified bytes of each file of `getModelFiles`, under the same keys. */
export async function readModelFiles({directory, name}) {
  if (existsSync(path.join(directory, 'am/final.mdl'))) {
    throw new Error(
      `SPEECH_MODEL_DIRECTORY ${directory} holds a Vosk model, and Stepwright now uses Whisper; ` +
        'unset the variable and run "npm run download-model"',
    );
  }
  const bytesByKey = {};
  for (const [key, file] of Object.entries(getModelFiles(name))) {
    bytesByKey[key] = await readModelFile(directory, file);
  }
  return bytesByKey;
}
