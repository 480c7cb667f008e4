import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {InputError, OutputError} from './errors.js';
import {CONTAINERS, DECODER_NAMES, MAX_PIXEL_COUNT} from './formats.js';

const execFileAsync = promisify(execFile);

const PROBE_TIMEOUT_MS = 5 * 60_000;
const CONVERSION_TIMEOUT_MS = 120 * 60_000;
const MAX_OUTPUT_BYTES = 128 * 2 ** 20;
const INTERRUPTED_EXIT_CODE = 255;
const FULL_DISK_PATTERN = /No space left on device|quota exceeded/;
const HOST_FAILURE_PATTERN =
  /Cannot allocate memory|Permission denied|Read-only file system|No such filter|Unknown encoder|Unrecognized option/;

/**
 * Returns the arguments that open an untrusted file. Without the format whitelist, a playlist named `.mp4` makes
 * ffmpeg read other local files.
 */
export function getInputArguments(inputPath) {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS.join(',')],
    ...['-codec_whitelist', DECODER_NAMES.join(','), '-max_pixels', String(MAX_PIXEL_COUNT)],
    ...['-fflags', '+genpts+discardcorrupt', '-i', toFileUrl(inputPath)],
  ];
}

/** Prefixes the protocol, so that ffmpeg cannot read `filePath` as an option or a URL. */
export function toFileUrl(filePath) {
  return `file:${path.resolve(filePath)}`;
}

function assertDiskNotFull(program, log) {
  const reason = FULL_DISK_PATTERN.exec(log)?.[0];
  if (reason) {
    throw new OutputError(`${program} could not write: ${reason}`);
  }
}

/** Resolves to the program's standard output and, as `log`, its standard error. */
async function runProgram(program, programArguments, {timeoutMs, signal, input}) {
  signal?.throwIfAborted();
  const execution = execFileAsync(program, ['-v', 'error', ...programArguments], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    signal,
  });
  // A program that exits before it reads its input is reported through its exit code, not through EPIPE.
  execution.child.stdin?.on('error', () => {}).end(input);
  const {stdout, stderr} = await execution.catch((error) => {
    const log = String(error.stderr);
    assertDiskNotFull(program, log);
    const hasExited = typeof error.code === 'number' && error.code !== INTERRUPTED_EXIT_CODE;
    throw hasExited && !HOST_FAILURE_PATTERN.test(log) ? new InputError(program, log) : error;
  });
  const log = String(stderr);
  // ffmpeg 5.1 exits with 0 when only its last writes fail.
  assertDiskNotFull(program, log);
  return {stdout, log};
}

/** Runs ffprobe and returns its parsed JSON report, with its standard error as `log`. */
export async function runFfprobe(ffprobeArguments, {signal} = {}) {
  const options = {timeoutMs: PROBE_TIMEOUT_MS, signal};
  const {stdout, log} = await runProgram('ffprobe', ['-of', 'json=compact=1', ...ffprobeArguments], options);
  return {...JSON.parse(stdout), log};
}

/** Runs ffmpeg and returns its standard output. */
export async function runFfmpeg(ffmpegArguments, {signal, input} = {}) {
  const options = {timeoutMs: CONVERSION_TIMEOUT_MS, signal, input};
  return (await runProgram('ffmpeg', ['-nostdin', '-y', ...ffmpegArguments], options)).stdout;
}

/**
 * Runs ffmpeg with an output on disk. Its log does not always tell a failed write from a bad input, so the input is
 * refused only if it also fails when the output is discarded.
 */
export async function writeWithFfmpeg(processingArguments, outputArguments, {signal} = {}) {
  try {
    await runFfmpeg([...processingArguments, ...outputArguments], {signal});
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    await runFfmpeg([...processingArguments, '-f', 'null', '-'], {signal});
    throw new OutputError(`ffmpeg could not write ${outputArguments.at(-1)}`, {cause: error});
  }
}
