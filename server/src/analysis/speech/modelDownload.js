import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import getApplicationPaths from 'env-paths';
import extractZip from 'extract-zip';

const DEFAULT_MODEL = {
  name: 'vosk-model-small-en-us-0.15',
  url: 'https://alphacephei.com/vosk/models/vosk-model-small-en-us-0.15.zip',
  sha256: '30f26242c4eb449f948e42cb302dd7a686cb29a3423a8367f99ff41780942498',
};
const CACHE_DIRECTORY = getApplicationPaths('stepwright', {suffix: ''}).cache;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns `SPEECH_MODEL_DIRECTORY`, else the directory of the downloaded model, else undefined. */
export function findSpeechModel({environment, model = DEFAULT_MODEL, cacheDirectory = CACHE_DIRECTORY}) {
  const cachedDirectory = path.join(cacheDirectory, model.name);
  return environment.SPEECH_MODEL_DIRECTORY || (existsSync(cachedDirectory) ? cachedDirectory : undefined);
}

async function downloadArchive({url, sha256}) {
  const response = await fetch(url, {signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)}).catch((error) => {
    throw new Error(`GET ${url} failed: ${error.cause?.message ?? error.message}`, {cause: error});
  });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const archive = Buffer.from(await response.arrayBuffer());
  const actualSha256 = createHash('sha256').update(archive).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`SHA-256 of ${url} is ${actualSha256}; expected ${sha256}`);
  }
  return archive;
}

/** Returns the speech model's directory. Downloads the model only if `findSpeechModel` finds none. */
export async function ensureSpeechModel({environment, model = DEFAULT_MODEL, cacheDirectory = CACHE_DIRECTORY}) {
  const existingDirectory = findSpeechModel({environment, model, cacheDirectory});
  if (existingDirectory) {
    return existingDirectory;
  }
  const archive = await downloadArchive(model);
  const modelDirectory = path.join(cacheDirectory, model.name);
  await fs.mkdir(cacheDirectory, {recursive: true});
  // The model is renamed into place, so that an interrupted run leaves no partial model.
  const stagingDirectory = await fs.mkdtemp(path.join(cacheDirectory, 'download-'));
  try {
    const archivePath = path.join(stagingDirectory, 'model.zip');
    await fs.writeFile(archivePath, archive);
    await extractZip(archivePath, {dir: stagingDirectory});
    await fs.rename(path.join(stagingDirectory, model.name), modelDirectory);
  } catch (error) {
    const hasConcurrentRunFinished = existsSync(modelDirectory);
    if (!hasConcurrentRunFinished) {
      throw error;
    }
  } finally {
    await fs.rm(stagingDirectory, {recursive: true, force: true});
  }
  return modelDirectory;
}
