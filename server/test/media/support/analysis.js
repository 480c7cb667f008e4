import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after} from 'node:test';
import {VIDEO_FILE} from '../../../src/analysis/files.js';
import {createAnalysisService} from '../../../src/analysis/service.js';

/** Returns a function that creates empty directories. They are removed after the tests of the calling file. */
export function useTemporaryDirectories() {
  const directories = [];
  after(() => Promise.all(directories.map((directory) => fs.rm(directory, {recursive: true, force: true}))));
  return async function createDirectory() {
    directories.push(await fs.mkdtemp(path.join(os.tmpdir(), 'stepwright-test-')));
    return directories.at(-1);
  };
}

/** Creates an analysis service for the tests of the calling file. */
export function useAnalysis(settings = {threadCount: 1}) {
  const analysis = createAnalysisService(settings);
  const createDirectory = useTemporaryDirectories();
  after(() => analysis.close());

  /** Writes all files of a video, with the web video even if that needs encoding. */
  async function ingestFile(inputPath, options = {}) {
    const outputDirectory = options.outputDirectory ?? (await createDirectory());
    const result = await analysis.ingestVideo({...options, inputPath, outputDirectory});
    const videoPath = path.join(outputDirectory, VIDEO_FILE);
    if (!result.files.includes(VIDEO_FILE)) {
      await analysis.convertVideo({inputPath, outputPath: videoPath});
    }
    return {...result, outputDirectory, videoPath, recording: {...result.recording, videoPath}};
  }

  async function ingestBytes(bytes) {
    const inputPath = path.join(await createDirectory(), 'upload');
    await fs.writeFile(inputPath, bytes);
    return ingestFile(inputPath);
  }

  return {analysis, createDirectory, ingestFile, ingestBytes};
}
