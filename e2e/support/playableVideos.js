// The stand-in analysis stores no real media. These give its records a playable video without a slow analysis.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {THUMBNAIL_FILE, VIDEO_FILE} from '../../server/src/analysis/files.js';
import {getAssetKey} from '../../server/src/base/storage/keys.js';
import {getSamplePath} from './linkPages.js';

const FILTERS = {landscape: 'fps=5,scale=640:360', portrait: 'fps=5,crop=304:540'};
const filesByShape = new Map();

async function renderFiles(shape) {
  const directory = await mkdtemp(join(tmpdir(), 'stepwright-playable-'));
  const filterArguments = ['-vf', FILTERS[shape]];
  try {
    await promisify(execFile)('ffmpeg', [
      ...['-v', 'error', '-i', getSamplePath('water-filter')],
      ...[...filterArguments, '-an', '-preset', 'ultrafast', '-g', '5', join(directory, VIDEO_FILE)],
      ...[...filterArguments, '-frames:v', '1', join(directory, THUMBNAIL_FILE)],
    ]);
    return {
      video: await readFile(join(directory, VIDEO_FILE)),
      image: await readFile(join(directory, THUMBNAIL_FILE)),
    };
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Replaces the stored video and images of an SOP or attempt. `shape` is 'landscape' or 'portrait'. */
export async function storePlayableVideo({server}, {videoUrl}, shape = 'landscape') {
  if (!filesByShape.has(shape)) {
    filesByShape.set(shape, await renderFiles(shape));
  }
  const {video, image} = filesByShape.get(shape);
  const {storage} = server.dependencies;
  const videoKey = getAssetKey(new URL(videoUrl).pathname.split('/')[2], VIDEO_FILE);
  await storage.write(videoKey, [video]);
  for await (const {key} of storage.list(videoKey.replace(`/${VIDEO_FILE}`, ''))) {
    if (key.endsWith('.jpg')) {
      await storage.write(key, [image]);
    }
  }
}
