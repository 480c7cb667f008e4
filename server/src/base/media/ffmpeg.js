import {execFile} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {AnalysisError} from '../AnalysisError.js';
import {DECODER_NAMES, MAX_PIXEL_COUNT} from './formats.js';

const execFileAsync = promisify(execFile);

const PROBE_TIMEOUT_MS = 5 * 60_000;
const CONVERSION_TIMEOUT_MS = 120 * 60_000;
const MAX_OUTPUT_BYTES = 128 * 2 ** 20;
const INTERRUPTED_EXIT_CODE = 255;
const UNSUPPORTED_INPUT_PATTERN =
  /Codec \(\w+\) not on whitelist|Picture size \S+ exceeds specified max pixel count \d+/;
const HOST_FAILURE_PATTERN =
  /No space left|quota exceeded|Cannot allocate memory|Permission denied|Read-only file system|No such filter|Unknown encoder|Unrecognized option/;

/**
 * Returns the arguments that open an untrusted file. Without the format whitelist, a playlist named `.mp4` makes
 * ffmpeg read other local files.
 */
export function getInputArguments(inputPath) {
  return [
    ...['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ...['-codec_whitelist', DECODER_NAMES.join(','), '-max_pixels', String(MAX_PIXEL_COUNT)],
    ...['-i', toFileUrl(inputPath)],
  ];
}

/** Prefixes the protocol, so that ffmpeg cannot read `filePath` as an option or a URL. */
export function toFileUrl(filePath) {
  return `file:${path.resolve(filePath)}`;
}

/** Tells a failure caused by the input from one caused by the host, which a later attempt may not meet. */
function isInputFailure(error) {
  const hasExited = typeof error.code === 'number' && error.code !== INTERRUPTED_EXIT_CODE;
  return hasExited && !HOST_FAILURE_PATTERN.test(error.stderr.toString());
}

function createInputError(program, log) {
  const unsupportedReason = UNSUPPORTED_INPUT_PATTERN.exec(log)?.[0];
  if (unsupportedReason) {
    return new AnalysisError('video_unsupported', `${program} refused the file: ${unsupportedReason}`);
  }
  return new AnalysisError('not_a_video', `${program} failed: ${log.trim().split('\n').slice(-3).join('; ')}`);
}

async function runProgram(program, programArguments, {timeoutMs, signal, input, onOutputLine}) {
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
  if (onOutputLine) {
    createInterface({input: execution.child.stdout}).on('line', onOutputLine);
  }
  try {
    return (await execution).stdout;
  } catch (error) {
    throw isInputFailure(error) ? createInputError(program, error.stderr.toString()) : error;
  }
}

/** Runs ffprobe and returns its parsed JSON report. */
export async function runFfprobe(ffprobeArguments, {signal} = {}) {
  const options = {timeoutMs: PROBE_TIMEOUT_MS, signal};
  return JSON.parse(await runProgram('ffprobe', ['-of', 'json=compact=1', ...ffprobeArguments], options));
}

/** Runs ffmpeg and returns its standard output. `onOutputTime` receives the seconds of output written so far. */
export function runFfmpeg(ffmpegArguments, {signal, input, onOutputTime} = {}) {
  const progressArguments = onOutputTime ? ['-progress', 'pipe:1'] : [];
  const parseProgressLine = (line) => {
    const match = /^out_time_us=(\d+)$/.exec(line);
    if (match) {
      onOutputTime(Number(match[1]) / 1e6);
    }
  };
  return runProgram('ffmpeg', ['-nostdin', '-y', ...progressArguments, ...ffmpegArguments], {
    timeoutMs: CONVERSION_TIMEOUT_MS,
    signal,
    input,
    onOutputLine: onOutputTime && parseProgressLine,
  });
}
