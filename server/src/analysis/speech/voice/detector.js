import fs from 'node:fs/promises';
import {Tensor} from 'onnxruntime-node';
import {SAMPLE_RATE} from '../../../base/media/audio.js';
import {createSession} from '../../onnx/session.js';
import {measureGain} from '../gain.js';
import {FRAME_SIZE} from './ranges.js';

/** The model takes each frame with the end of the frame before it. */
const OVERLAP_SIZE = 64;
const INPUT_SIZE = OVERLAP_SIZE + FRAME_SIZE;
const STATE_SIZE = 128;
/** The model is recurrent. Audio is cut into streams of about 8 s that run as one batch, which is far faster. */
const FRAMES_PER_STREAM = 240;

/**
 * Loads Silero VAD. Resolves to a function from 16-bit samples to the probability of speech in each frame of
 * `FRAME_SIZE` samples. It blocks its thread.
 */
export async function loadVoiceDetector() {
  const session = await createSession(await fs.readFile(new URL('./sileroVad.onnx', import.meta.url)));
  const sampleRate = new Tensor('int64', [BigInt(SAMPLE_RATE)], []);

  return async function detectVoice(samples) {
    const gain = measureGain(samples);
    const frameCount = Math.ceil(samples.length / FRAME_SIZE);
    const streamCount = Math.ceil(frameCount / FRAMES_PER_STREAM);
    const probabilities = new Float32Array(streamCount * FRAMES_PER_STREAM);
    const frames = new Float32Array(streamCount * INPUT_SIZE);
    let state = new Tensor(new Float32Array(2 * streamCount * STATE_SIZE), [2, streamCount, STATE_SIZE]);
    for (let step = 0; step < Math.min(frameCount, FRAMES_PER_STREAM); step++) {
      for (let stream = 0; stream < streamCount; stream++) {
        const start = (stream * FRAMES_PER_STREAM + step) * FRAME_SIZE - OVERLAP_SIZE;
        for (let index = 0; index < INPUT_SIZE; index++) {
          frames[stream * INPUT_SIZE + index] = gain * (samples[start + index] ?? 0);
        }
      }
      const input = new Tensor(frames, [streamCount, INPUT_SIZE]);
      const {output, stateN} = await session.run({input, state, sr: sampleRate});
      output.data.forEach((probability, stream) => (probabilities[stream * FRAMES_PER_STREAM + step] = probability));
      state = stateN;
    }
    return probabilities.slice(0, frameCount);
  };
}
