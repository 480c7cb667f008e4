import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import {extractAudio} from '../base/media/audio.js';
import {extractFrames} from '../base/media/frames.js';
import {assertDurationAllowed, probeMedia} from '../base/media/probe.js';
import {writeWebVideo} from '../base/media/webVideo.js';
import {AnalysisError} from '../base/AnalysisError.js';
import {FRAME_DIRECTORY, getFrameFile, RECORDING_FILE, THUMBNAIL_FILE, VIDEO_FILE} from './files.js';
import {createRecording, serializeRecording} from './recording.js';
import {createEmptyNarration} from './speech/narration.js';

const FRAMES_PER_TASK = 16;
const STAGE_WEIGHTS = {conversion: 0.2, frames: 0.2, narration: 0.6};
const UNAVAILABLE_NARRATION = createEmptyNarration('unavailable');

/** Returns a function that records one stage's progress and reports the weighted total. */
function createProgressReporter(onProgress) {
  const fractions = {conversion: 0, frames: 0, narration: 0};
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

/** Returns `{narrationStatus, language, transcript}` for a probed video. */
export async function transcribeMedia(media, transcriber, {speechContext, signal, onProgress} = {}) {
  if (!media.audio) {
    return createEmptyNarration('absent');
  }
  if (!transcriber) {
    return UNAVAILABLE_NARRATION;
  }
  return transcriber.transcribeSamples(await extractAudio(media, {signal}), {speechContext, signal, onProgress});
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

/** Extracts frames and narration in parallel. A failed transcription is not an error: the video must still be saved. */
async function analyzeMedia(
  media,
  {outputDirectory, speechContext, reportProgress, signal},
  {transcriber, workerPool, logger},
) {
  const frameFailure = new AbortController();
  const narrationSignal = AbortSignal.any([frameFailure.signal, signal].filter(Boolean));
  const narrationPromise = transcribeMedia(media, transcriber, {
    speechContext,
    signal: narrationSignal,
    onProgress: (fraction) => reportProgress('narration', fraction),
  }).catch((error) => {
    if (!narrationSignal.aborted) {
      logger?.warn({err: error}, 'transcription failed during ingestion');
    }
    return UNAVAILABLE_NARRATION;
  });
  try {
    const frames = await createFrames(media, path.join(outputDirectory, FRAME_DIRECTORY), workerPool, {
      signal,
      onProgress: (fraction) => reportProgress('frames', fraction),
    });
    return {frames, ...(await narrationPromise)};
  } catch (error) {
    frameFailure.abort();
    await narrationPromise;
    throw error;
  }
}

/** Turns an uploaded file into the files named in files.js, and returns their names with the video's metadata. */
export async function ingestVideo({inputPath, outputDirectory, speechContext, onProgress, signal}, dependencies) {
  const reportProgress = createProgressReporter(onProgress);
  const getOutputPath = (file) => path.join(outputDirectory, file);
  const source = await probeMedia(inputPath, {signal});
  assertDurationAllowed(source);

  await fs.mkdir(outputDirectory, {recursive: true});
  await writeWebVideo(source, getOutputPath(VIDEO_FILE), {
    signal,
    onProgress: (fraction) => reportProgress('conversion', fraction),
  });
  // Everything else is taken from the web video, so that its times match what viewers play.
  const media = await probeMedia(getOutputPath(VIDEO_FILE), {signal});
  const content = await analyzeMedia(media, {outputDirectory, speechContext, reportProgress, signal}, dependencies);
  signal?.throwIfAborted();

  const {durationSec} = media;
  const recording = createRecording({durationSec, fingerprints: [source.fingerprint, media.fingerprint], ...content});
  const thumbnailFile = getFrameFile(selectThumbnailFrame(recording.frames).timeSec);
  await fs.copyFile(getOutputPath(thumbnailFile), getOutputPath(THUMBNAIL_FILE));
  await fs.writeFile(getOutputPath(RECORDING_FILE), serializeRecording(recording));
  onProgress?.(1);

  const frameSecs = recording.frames.map((frame) => frame.timeSec);
  return {
    files: [VIDEO_FILE, THUMBNAIL_FILE, RECORDING_FILE, ...frameSecs.map(getFrameFile)],
    durationSec,
    width: media.video.width,
    height: media.video.height,
    frameSecs,
    narrationStatus: recording.narrationStatus,
    recording,
  };
}
