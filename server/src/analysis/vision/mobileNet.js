import fs from 'node:fs/promises';
import {Tensor} from 'onnxruntime-node';
import {createSession} from '../onnx/session.js';

export const INPUT_SIZE = 224;
/** The lower half of MobileNetV2, written by scripts/extract-mobilenet.js. */
export const MODEL_URL = new URL('./mobileNet.onnx', import.meta.url);

/** Resolves to a function from `INPUT_SIZE` x `INPUT_SIZE` RGB bytes to their unit-length embedding. */
export async function loadMobileNet() {
  const session = await createSession(await fs.readFile(MODEL_URL));
  return async function computeEmbedding(pixels) {
    const {embedding} = await session.run({pixels: new Tensor('uint8', pixels, [1, INPUT_SIZE, INPUT_SIZE, 3])});
    return embedding.data;
  };
}
