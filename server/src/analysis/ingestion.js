import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import {readSoundtrack} from '../base/media/audio.js';
import {extractFrames} from '../base/media/frames.js';
import {assertAcceptable, probeMedia} from '../base/media/probe.js';
import {needsEncoding, writeWebVideo} from '../base/media/webVideo.js';
import {AnalysisError} from '../base/AnalysisError.js';
import {FRAME_DIRECTORY, getFrameFile, RECORDING_FILE, THUMBNAIL_FILE, VIDEO_FILE} from './files.js';
import {createRecording, serializeRecording} from './recording.js';
import {createEmptyNarration} from './speech/narration.js';

const FRAMES_PER_TASK = 16;
const STAGE_WEIGHTS = {frames: 0.3, narration: 0.7};
const UNAVAILABLE_NARRATION = createEmptyNarration('unavailable');

/** Returns a function that records one stage's progress and reports the weighted total. */
function createProgressReporter(onProgress) {
  const fractions = {frames: 0, narration: 0};
  return (stage, fraction) => {
    fractions[stage] = fraction;
    onProgress?.(Object.entries(STAGE_WEIGHTS).reduce((sum, [name, weight]) => sum + weight * fractions[name], 0));
  };
}

/** The sharpest frame of the middle half: recordings tend to start and end with the camera being handled. */
function selectThumbnailFrame(frames) {
  const margin = Math.floor(frames.length / 4);
  const candidates = frames.slice(margin, frames.length - margin);
  return candidates.reduce((best, frame) => (frame.sharpness > best.sharpness ? frame : best));
}

async function transcribeSoundtrack(soundtrack, transcriber, options) {
  if (!soundtrack) {
    return createEmptyNarration('absent');
  }
  return transcriber ? transcriber.transcribeSamples(soundtrack.samples, options) : UNAVAILABLE_NARRATION;
}

/** Returns `{narrationStatus, language, transcript}` for a probed video. */
export async function transcribeMedia(media, transcriber, options = {}) {
  return transcribeSoundtrack(await readSoundtrack(media, options), transcriber, options);
}

async function createFrames(media, frameDirectory, workerPool, {signal, onProgress}) {
  // An interrupted run may have left frames behind.
  await fs.rm(frameDirectory, {recursive: true, force: true});
  const frameFiles = await extractFrames(media, frameDirectory, {signal});
  if (frameFiles.length === 0) {
    throw new AnalysisError('not_a_video', 'no video frame could be decoded');
  }
  const batches = Array.from({length: Math.ceil(frameFiles.length / FRAMES_PER_TASK)}, (_, index) =>
    frameFiles.slice(index * FRAMES_PER_TASK, (index + 1) * FRAMES_PER_TASK),
  );
  let finishedCount = 0;
  const framesByBatch = await pLimit(workerPool.threadCount).map(batches, async (batch) => {
    const frames = await workerPool.runTask('embedFrames', batch, {signal});
    finishedCount += 1;
    onProgress(finishedCount / batches.length);
    return frames;
  });
  return framesByBatch.flat();
}

/** A failed transcription is not an error: the video must still be saved. */
async function createNarration(soundtrack, {transcriber, logger}, options) {
  try {
    return await transcribeSoundtrack(soundtrack, transcriber, options);
  } catch (error) {
    options.signal.throwIfAborted();
    logger?.warn({err: error}, 'transcription failed during ingestion');
    return UNAVAILABLE_NARRATION;
  }
}

/** Extracts frames and narration, and writes the web video unless it needs encoding, all in parallel. */
async function processMedia(media, {outputDirectory, speechContext, onProgress, signal: callerSignal}, dependencies) {
  const reportProgress = createProgressReporter(onProgress);
  const controller = new AbortController();
  const signal = AbortSignal.any([controller.signal, callerSignal].filter(Boolean));
  const getStageOptions = (stage) => ({signal, onProgress: (fraction) => reportProgress(stage, fraction)});
  const frameDirectory = path.join(outputDirectory, FRAME_DIRECTORY);
  const videoPath = path.join(outputDirectory, VIDEO_FILE);

  const framesPromise = createFrames(media, frameDirectory, dependencies.workerPool, getStageOptions('frames'));
  const soundtrackPromise = readSoundtrack(media, {signal});
  const narrationPromise = soundtrackPromise.then((soundtrack) =>
    createNarration(soundtrack, dependencies, {...getStageOptions('narration'), speechContext}),
  );
  const webVideoPromise = soundtrackPromise.then((soundtrack) =>
    needsEncoding(media) ? null : writeWebVideo(media, soundtrack, videoPath, {signal}),
  );
  const settlement = Promise.allSettled([framesPromise, webVideoPromise, narrationPromise]);
  try {
    // The frames come first, because their error tells best whether the file is damaged.
    return {frames: await framesPromise, webVideo: await webVideoPromise, narration: await narrationPromise};
  } finally {
    controller.abort();
    await settlement;
  }
}

/**
 * Turns an uploaded file into the files named in files.js, and returns their names with the video's metadata.
 * `VIDEO_FILE` is left out if it needs encoding, so that analysis does not wait for that; `convertVideo` writes it.
 */
export async function ingestVideo(request, dependencies) {
  const {inputPath, outputDirectory, onProgress, signal} = request;
  const getOutputPath = (file) => path.join(outputDirectory, file);
  const media = await probeMedia(inputPath, {signal});
  assertAcceptable(media);

  await fs.mkdir(outputDirectory, {recursive: true});
  const {frames, webVideo, narration} = await processMedia(media, request, dependencies);
  signal?.throwIfAborted();

  const {durationSec} = media;
  const fingerprints = [media.fingerprint, ...(webVideo ? [webVideo.fingerprint] : [])];
  const recording = createRecording({durationSec, fingerprints, frames, ...narration});
  const thumbnailFile = getFrameFile(selectThumbnailFrame(frames).timeSec);
  await fs.copyFile(getOutputPath(thumbnailFile), getOutputPath(THUMBNAIL_FILE));
  await fs.writeFile(getOutputPath(RECORDING_FILE), serializeRecording(recording));
  onProgress?.(1);

  const frameSecs = frames.map((frame) => frame.timeSec);
  return {
    files: [...(webVideo ? [VIDEO_FILE] : []), THUMBNAIL_FILE, RECORDING_FILE, ...frameSecs.map(getFrameFile)],
    durationSec,
    width: media.video.width,
    height: media.video.height,
    frameSecs,
    narrationStatus: recording.narrationStatus,
    recording,
  };
}

/** Writes the web video that `ingestVideo` left out. Resolves to its `{fingerprint}`. */
export async function convertVideo({inputPath, outputPath, signal}) {
  const media = await probeMedia(inputPath, {signal});
  const {fingerprint} = await writeWebVideo(media, await readSoundtrack(media, {signal}), outputPath, {signal});
  return {fingerprint};
}
