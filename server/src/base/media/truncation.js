import fs from 'node:fs/promises';
import {TRUNCATED_MP4_PATTERN} from './errors.js';

const AVI_DURATION_TOLERANCE_SEC = 0.5;
// The File Properties Object of an ASF header, and the offsets of two of its fields.
const ASF_PROPERTIES_GUID = Buffer.from('a1dcab8c47a9cf118ee400c00c205365', 'hex');
const ASF_FILE_SIZE_OFFSET = 40;
const ASF_FLAGS_OFFSET = 88;
const ASF_BROADCAST_FLAG = 1;
const ASF_HEADER_READ_BYTES = 64 * 1024;

/** ffprobe does not report the size that the header states. With the broadcast flag, that size is invalid. */
async function detectAsfTruncation(inputPath) {
  const file = await fs.open(inputPath);
  try {
    const {buffer, bytesRead} = await file.read(Buffer.alloc(ASF_HEADER_READ_BYTES));
    const index = buffer.indexOf(ASF_PROPERTIES_GUID);
    if (index < 0 || index + ASF_FLAGS_OFFSET >= bytesRead || buffer[index + ASF_FLAGS_OFFSET] & ASF_BROADCAST_FLAG) {
      return false;
    }
    return (await file.stat()).size < buffer.readBigUInt64LE(index + ASF_FILE_SIZE_OFFSET);
  } finally {
    await file.close();
  }
}

/**
 * Whether the file ends before the end that it states. A browser's WebM and a camcorder's MPEG stream state no length,
 * so they are whole wherever they end. `report` and `videoStream` are ffprobe's.
 */
export async function detectTruncation(inputPath, {container, report: {format, log}, videoStream, videoEndSec}) {
  if (container === 'asf') {
    return detectAsfTruncation(inputPath);
  }
  if (container === 'avi') {
    const [numerator, denominator] = videoStream.time_base.split('/');
    const statedSec = (videoStream.nb_frames * numerator) / denominator;
    return statedSec > videoEndSec + AVI_DURATION_TOLERANCE_SEC;
  }
  return TRUNCATED_MP4_PATTERN.test(log) || (log.includes('File ended prematurely') && format.duration !== undefined);
}
