import fc from 'fast-check';
import {compareAttempt} from '../../src/analysis/comparison/index.js';
import {normalizeVector} from '../../src/analysis/vectors.js';
import {createVerdicts} from '../../src/analysis/comparison/verdicts.js';
import {createRecording} from '../../src/analysis/recording.js';

export const SCENE_SEC = 12;
const FRAME_INTERVAL_SEC = 3;
const EMBEDDING_LENGTH = 9 * 32;

export const STEPS = [
  ['Unplug the mower', 'Pull the plug out of the socket.', null],
  ['Loosen the blade bolt', 'Loosen the bolt with the wrench.', 'Never touch the cutting edge.'],
  ['Sharpen and balance the blade', 'File the edge of the blade. Hang it on the nail to balance it.', null],
  ['Scrape the deck', 'Scrape the grass off the deck.', null],
  ['Tighten the blade bolt', 'Tighten the bolt to 50 newton meters.', null],
  ['Check for oil leaks', 'Look under the engine for oil leaks.', null],
].map(([title, detail, caution], index) => ({
  title,
  detail,
  caution,
  startSec: index * SCENE_SEC,
  endSec: (index + 1) * SCENE_SEC,
}));

/** One scene per step. `picture` numbers what is in view: each step of the expert has its own. */
export const TRAINEE_SCENES = [
  "I'm taking the plug out of the wall",
  'undoing the bolt with my wrench',
  "I'm filing the edge and now it balances on the nail",
  'scraping all this grass off the deck',
  "I'm torquing the bolt to fifty",
  'looking under the engine for oil leaks',
].map((narration, picture) => ({narration, picture}));

function createRandomVector(seed) {
  const values = fc.sample(fc.noBias(fc.integer({min: -1000, max: 1000})), {seed, numRuns: EMBEDDING_LENGTH});
  return normalizeVector(Float32Array.from(values));
}

/** The room dominates a frame, the work changes it a little, and each take has noise of its own. */
function createEmbedding({room, picture, noiseSeed}) {
  const work = createRandomVector(1000 * room + picture + 1);
  const noise = createRandomVector(noiseSeed);
  const noiseWeight = picture === -1 ? 0.005 : 0.05;
  return normalizeVector(
    createRandomVector(1000 * room + 999).map((value, index) => value + 0.1 * work[index] + noiseWeight * noise[index]),
  );
}

/**
 * @param {{narration?: string, picture?: number}[]} scenes Picture -1 is motionless. No picture means no frames.
 */
export function createSceneRecording(scenes, {room = 1, take = 1, brightness = 0.5, ...fields} = {}) {
  const transcript = scenes.flatMap(({narration}, index) =>
    narration ? [{startSec: index * SCENE_SEC + take, endSec: index * SCENE_SEC + 3 * take + 3, text: narration}] : [],
  );
  const frames = scenes.flatMap(({picture}, index) =>
    Array.from({length: picture === undefined ? 0 : SCENE_SEC / FRAME_INTERVAL_SEC}, (_, frameIndex) => {
      const timeSec = index * SCENE_SEC + frameIndex * FRAME_INTERVAL_SEC;
      const embedding = createEmbedding({room, picture, noiseSeed: 100000 * take + timeSec});
      return {timeSec, embedding, brightness, sharpness: 500};
    }),
  );
  return createRecording({durationSec: scenes.length * SCENE_SEC, transcript, frames, ...fields});
}

export const EXPERT_SCENES = STEPS.map((step, picture) => ({narration: step.detail, picture}));
export const removePictures = (scenes) => scenes.map(({narration}) => ({narration}));
export const removeNarration = (scenes) => scenes.map(({picture}) => ({picture}));
export const getValues = (verdicts) => verdicts.map(({verdict}) => verdict);

/** Returns the verdicts of a second take with `scenes`. Other options go to `createSceneRecording`. */
export async function compareScenes(scenes, {steps = STEPS, reference, ...options} = {}) {
  const findings = await compareAttempt({
    steps,
    reference: reference ?? createSceneRecording(EXPERT_SCENES),
    attempt: createSceneRecording(scenes, {take: 2, ...options}),
  });
  return createVerdicts(findings, steps);
}
