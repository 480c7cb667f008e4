import {randomUUID} from 'node:crypto';
import {copyFile, mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {FRAME_DIRECTORY, getFrameFile, RECORDING_FILE, THUMBNAIL_FILE, VIDEO_FILE} from '../../src/analysis/files.js';
import {createRecording, serializeRecording} from '../../src/analysis/recording.js';

const DURATION_SEC = 24;
const FRAME_SECS = [0, 3, 6, 9, 12, 15, 18, 21];
const STEP_DURATION_SEC = 6;
const SCRIPT_PREFIX = 'script:';
export const STEP_TITLES = ['Close the valve', 'Release the pressure', 'Unscrew the housing', 'Swap the cartridge'];

/**
 * The bytes of a "video" that tells the stand-in what to find in it.
 * @param {{verdicts?: string[], needsReview?: boolean, facts?: object[], ingestionError?: string,
 *   analysisError?: string, needsEncoding?: boolean}} [script]
 */
export function createScriptedVideo(script = {}) {
  return Buffer.from(SCRIPT_PREFIX + JSON.stringify(script));
}

function parseScript(bytes) {
  const isScripted = bytes.subarray(0, SCRIPT_PREFIX.length).toString() === SCRIPT_PREFIX;
  return isScripted ? JSON.parse(bytes.subarray(SCRIPT_PREFIX.length)) : {};
}

function throwScriptedError(code) {
  if (code) {
    throw new AnalysisError(code, `scripted error ${code}`);
  }
}

async function ingestVideo({inputPath, outputDirectory}) {
  const bytes = await readFile(inputPath);
  throwScriptedError(parseScript(bytes).ingestionError);
  const transcript = [{startSec: 0, endSec: 2.5, text: 'first close the valve'}];
  const recording = createRecording({durationSec: DURATION_SEC, transcript});
  const contents = {
    ...(!parseScript(bytes).needsEncoding && {[VIDEO_FILE]: bytes}),
    [THUMBNAIL_FILE]: 'thumbnail',
    [RECORDING_FILE]: serializeRecording(recording),
    ...Object.fromEntries(FRAME_SECS.map((timeSec) => [getFrameFile(timeSec), `frame at ${timeSec} s`])),
  };
  await mkdir(join(outputDirectory, FRAME_DIRECTORY));
  await Promise.all(Object.entries(contents).map(([name, content]) => writeFile(join(outputDirectory, name), content)));
  return {files: Object.keys(contents), durationSec: DURATION_SEC, frameSecs: FRAME_SECS, recording};
}

async function convertVideo({inputPath, outputPath}) {
  await copyFile(inputPath, outputPath);
  return {fingerprint: randomUUID()};
}

async function generateSop({recording}) {
  throwScriptedError(parseScript(await readFile(recording.videoPath)).analysisError);
  const steps = STEP_TITLES.map((title, index) => ({
    title,
    detail: `${title} slowly.`,
    caution: index === 1 ? 'Water may spray.' : null,
    startSec: index * STEP_DURATION_SEC,
    endSec: (index + 1) * STEP_DURATION_SEC,
    imageSec: index * STEP_DURATION_SEC + 3,
    needsReview: index === 3,
  }));
  return {purpose: 'Keep the water clean.', tools: ['Filter wrench', 'Bucket'], steps};
}

/** Steps start at the markers, or else every 3 s. One whose title starts with "Absent" is not in the video. */
async function alignOutline({steps, recording}) {
  throwScriptedError(parseScript(await readFile(recording.videoPath)).analysisError);
  return steps.map(({title}, index) => {
    const startSec = recording.markerSecs[index] ?? FRAME_SECS[index % FRAME_SECS.length];
    return title.startsWith('Absent')
      ? {startSec: null, endSec: null, imageSec: null, needsReview: true}
      : {startSec, endSec: startSec + 3, imageSec: startSec, needsReview: false};
  });
}

async function compareAttempt({steps, attempt}) {
  const script = parseScript(await readFile(attempt.videoPath));
  throwScriptedError(script.analysisError);
  const verdicts = steps.map((step, index) => {
    const verdict = script.verdicts?.[index] ?? 'done';
    const traineeSec = verdict === 'missed' ? null : FRAME_SECS[index % FRAME_SECS.length];
    return {
      verdict,
      comment: `Step ${index + 1} was ${verdict}.`,
      facts: script.facts,
      traineeSec,
      traineeEndSec: traineeSec === null ? null : traineeSec + 3,
      needsReview: script.needsReview ?? false,
      evidence: {
        basis: traineeSec === null ? 'none' : 'said_and_seen',
        quote: traineeSec === null ? null : step.title.toLowerCase(),
        referenceFrameSec: step.imageSec,
        traineeFrameSec: traineeSec,
      },
    };
  });
  return {verdicts};
}

/** An analysis service without ffmpeg or models. It takes any bytes as a 24 s video and stores them unchanged. */
export function createStandInAnalysis() {
  return {
    ingestVideo,
    convertVideo,
    generateSop,
    alignOutline,
    compareAttempt,
    listRecognitionTerms: async ({tools}) => tools,
    needsTranscript: () => false,
    transcribeRecording: async ({recording}) => recording,
    close: async () => {},
  };
}
