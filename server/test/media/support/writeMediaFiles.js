// Usage: writeMediaFiles.js video|frames INPUT OUTPUT_DIRECTORY   Prints the name of the error, if there is one.
import path from 'node:path';
import {extractFrames} from '../../../src/base/media/frames.js';
import {probeMedia} from '../../../src/base/media/probe.js';
import {writeWebVideo} from '../../../src/base/media/webVideo.js';

const [kind, inputPath, outputDirectory] = process.argv.slice(2);
const media = await probeMedia(inputPath);
const writing =
  kind === 'video'
    ? writeWebVideo(media, null, path.join(outputDirectory, 'video.mp4'))
    : extractFrames(media, outputDirectory);
await writing.catch((error) => process.stdout.write(error.name));
