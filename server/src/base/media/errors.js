import {AnalysisError} from '../AnalysisError.js';

/** What the MP4 demuxer logs when the file ends before or within its index, or before a packet that it lists. */
export const TRUNCATED_MP4_PATTERN = /moov atom not found|reached eof|partial file/;
const OVERSIZED_FRAME_PATTERN = /Picture size \S+ exceeds specified max pixel count \d+/;

/** ffmpeg could not write its output, as on a full disk. The input is not at fault, and a later run may succeed. */
export class OutputError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'OutputError';
  }
}

function getInputErrorCode(log) {
  if (OVERSIZED_FRAME_PATTERN.test(log)) {
    return 'video_unsupported';
  }
  return TRUNCATED_MP4_PATTERN.test(log) ? 'video_truncated' : 'not_a_video';
}

/** ffmpeg or ffprobe refused its input. `log` is its standard error. */
export class InputError extends AnalysisError {
  constructor(program, log) {
    const reason = OVERSIZED_FRAME_PATTERN.exec(log)?.[0] ?? log.trim().split('\n').slice(-3).join('; ');
    super(getInputErrorCode(log), `${program} failed: ${reason}`);
    // Not enumerable, so that the logger leaves it out.
    Object.defineProperty(this, 'log', {value: log});
  }
}
