import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import sharp from 'sharp';

/** Returns ffprobe's report of a file's format and streams. */
export async function inspectFile(filePath) {
  const ffprobeArguments = ['-v', 'error', '-show_format', '-show_streams', '-of', 'json', filePath];
  return JSON.parse((await promisify(execFile)('ffprobe', ffprobeArguments)).stdout);
}

/** Returns `[red, green, blue]` at a position given as fractions of the image's width and height. */
export async function readColor(imagePath, {x = 0.5, y = 0.5} = {}) {
  const {data, info} = await sharp(imagePath).raw().toBuffer({resolveWithObject: true});
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the bytes that ffmpeg decodes from all packets of a file, including those that an edit list hides. */
async function decodeAllPackets(filePath, outputArguments) {
  const inputArguments = [...(filePath.endsWith('.mp4') ? ['-ignore_editlist', '1'] : []), '-i', filePath];
  const options = {encoding: 'buffer', maxBuffer: 2 ** 27};
  return (await promisify(execFile)('ffmpeg', [...inputArguments, ...outputArguments, '-'], options)).stdout;
}

/** Returns the red value of each frame's mean color. */
export async function readRedValues(filePath) {
  const bytes = await decodeAllPackets(filePath, ['-s', '1x1', '-pix_fmt', 'rgb24', '-f', 'rawvideo']);
  return [...bytes].filter((_, index) => index % 3 === 0);
}

/** Returns the highest amplitude, from 0 to 1, that a mono speaker would play. */
export async function measurePeakAmplitude(filePath) {
  const bytes = await decodeAllPackets(filePath, ['-ac', '1', '-f', 'u8']);
  return bytes.reduce((peak, value) => Math.max(peak, Math.abs(value - 128) / 128), 0);
}

/** Returns the mean difference of luma between adjacent rows, in a video or image that is 320 pixels wide. */
export async function measureCombing(filePath) {
  const bytes = await decodeAllPackets(filePath, ['-pix_fmt', 'gray', '-f', 'rawvideo']);
  return bytes.subarray(320).reduce((sum, luma, index) => sum + Math.abs(luma - bytes[index]), 0) / bytes.length;
}
