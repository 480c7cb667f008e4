import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {cleanEnv, str} from 'envalid';
import getApplicationPaths from 'env-paths';
import {throwOnInvalidSettings} from '../../base/settings/reporter.js';
import {omitEmptyVariables} from '../../base/settings/validators.js';
import {assertChecksum, DEFAULT_SPEECH_MODEL, getModelFiles, SPEECH_MODELS} from './modelFiles.js';

const CACHE_DIRECTORY = path.join(getApplicationPaths('stepwright', {suffix: ''}).cache, 'whisper');
const DOWNLOAD_TIMEOUT_MS = 60 * 60_000;
const PROGRESS_STEP_PERCENT = 10;

/** Returns the value of `SPEECH_MODEL`. */
export function readSpeechModelName(environment) {
  const validators = {SPEECH_MODEL: str({choices: Object.keys(SPEECH_MODELS), default: DEFAULT_SPEECH_MODEL})};
  return cleanEnv(omitEmptyVariables(environment), validators, {reporter: throwOnInvalidSettings}).SPEECH_MODEL;
}

function listModelFiles(environment) {
  return Object.values(getModelFiles(readSpeechModelName(environment)));
}

/** Returns `SPEECH_MODEL_DIRECTORY`, else the directory of the downloaded model, else undefined. */
export function findSpeechModel({environment, files = listModelFiles(environment), cacheDirectory = CACHE_DIRECTORY}) {
  const isCached = files.every((file) => existsSync(path.join(cacheDirectory, file.name)));
  return environment.SPEECH_MODEL_DIRECTORY || (isCached ? cacheDirectory : undefined);
}

async function fetchFile({name, url}, onProgress) {
  const response = await fetch(url, {signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS)});
  if (!response.ok) {
    throw new Error(`status ${response.status}`);
  }
  const totalByteCount = Number(response.headers.get('content-length') ?? Infinity);
  const chunks = [];
  let byteCount = 0;
  let reportedPercent = -Infinity;
  for await (const chunk of response.body) {
    chunks.push(chunk);
    byteCount += chunk.length;
    // A compressed response is longer than its Content-Length.
    const fraction = Math.min(1, byteCount / totalByteCount);
    const percent = PROGRESS_STEP_PERCENT * Math.floor((100 * fraction) / PROGRESS_STEP_PERCENT);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(`Downloading ${name}: ${percent}%`);
    }
  }
  return Buffer.concat(chunks);
}

async function downloadFile(file, directory, onProgress) {
  const bytes = await fetchFile(file, onProgress).catch((error) => {
    throw new Error(`GET ${file.url} failed: ${error.cause?.message ?? error.message}`, {cause: error});
  });
  assertChecksum(bytes, file.sha256, file.url);
  await fs.mkdir(directory, {recursive: true});
  // The file is renamed into place, so that an interrupted run leaves no partial file under its name.
  const partialPath = path.join(directory, `${randomUUID()}.partial`);
  await fs.writeFile(partialPath, bytes);
  await fs.rename(partialPath, path.join(directory, file.name));
}

/**
 * Returns the speech model's directory. Downloads the missing files only if `findSpeechModel` finds no model.
 * `onProgress` gets lines of text.
 */
export async function ensureSpeechModel({
  environment,
  files = listModelFiles(environment),
  cacheDirectory = CACHE_DIRECTORY,
  onProgress,
}) {
  const existingDirectory = findSpeechModel({environment, files, cacheDirectory});
  if (existingDirectory) {
    return existingDirectory;
  }
  for (const file of files.filter(({name}) => !existsSync(path.join(cacheDirectory, name)))) {
    await downloadFile(file, cacheDirectory, onProgress);
  }
  return cacheDirectory;
}
