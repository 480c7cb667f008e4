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
