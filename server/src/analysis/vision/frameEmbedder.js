import fs from 'node:fs/promises';
import sharp from 'sharp';
import {measureImageQuality} from './imageQuality.js';
import {INPUT_SIZE, loadMobileNet} from './mobileNet.js';

async function readPixels(imagePath) {
  // Given a path, libvips would keep the file open in its cache.
  const image = sharp(await fs.readFile(imagePath));
  return image.resize(INPUT_SIZE, INPUT_SIZE, {fit: 'fill'}).raw().toBuffer();
}

/** Returns a function from image files, `[{timeSec, path}]`, to the frames of a recording. It blocks its thread. */
export async function loadFrameEmbedder() {
  const computeEmbedding = await loadMobileNet();

  async function embedFrame({timeSec, path}) {
    const pixels = await readPixels(path);
    return {timeSec, embedding: await computeEmbedding(pixels), ...measureImageQuality(pixels, INPUT_SIZE)};
  }

  return (frameFiles) => Promise.all(frameFiles.map(embedFrame));
}
