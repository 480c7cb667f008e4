import fs from 'node:fs/promises';
import sharp from 'sharp';
import {extractFrames, FRAME_INTERVAL_SEC} from '../../base/media/frames.js';
import {probeMedia} from '../../base/media/probe.js';
import {withTemporaryDirectory} from '../../base/media/temporaryDirectory.js';

const IMAGE_SIDE_PIXELS = 640;

/**
 * @typedef {object} Slot About 3 s of a recording: the unit that windows are made of.
 * @property {number} startSec
 * @property {number} endSec
 * @property {{timeSec: number, imageUrl: string} | undefined} frame
 * @property {{startSec: number, endSec: number, text: string}[]} segments Narration that starts in the slot.
 * @property {boolean} startsAtMarker
 */

const roundSec = (timeSec) => Number(timeSec.toFixed(1));

async function readFrames(videoPath, signal) {
  const media = await probeMedia(videoPath, {signal});
  return withTemporaryDirectory(async (directory) => {
    const frames = [];
    for (const {timeSec, path} of await extractFrames(media, directory, {signal})) {
      const size = {width: IMAGE_SIDE_PIXELS, height: IMAGE_SIDE_PIXELS, fit: 'inside', withoutEnlargement: true};
      const image = sharp(await fs.readFile(path)).resize(size);
      frames.push({timeSec, imageUrl: `data:image/jpeg;base64,${(await image.jpeg().toBuffer()).toString('base64')}`});
    }
    return frames;
  });
}

function listIntervalStarts(durationSec) {
  return Array.from({length: Math.ceil(durationSec / FRAME_INTERVAL_SEC)}, (_, index) => index * FRAME_INTERVAL_SEC);
}

/**
 * Cuts a recording at each frame and at each of `markerSecs`.
 * @returns {Promise<Slot[]>}
 */
export async function createSlots({durationSec, transcript, videoPath}, {markerSecs = [], signal}) {
  const frames = videoPath ? await readFrames(videoPath, signal) : [];
  const frameSecs = frames.length > 0 ? frames.map((frame) => frame.timeSec) : listIntervalStarts(durationSec);
  const startSecs = [...new Set([0, ...frameSecs, ...markerSecs])]
    .filter((timeSec) => timeSec >= 0 && timeSec < durationSec)
    .sort((first, second) => first - second);
  return startSecs.map((startSec, index) => {
    const endSec = startSecs[index + 1] ?? durationSec;
    return {
      startSec,
      endSec,
      frame: frames.find((frame) => frame.timeSec === startSec),
      segments: transcript.filter((segment) => segment.startSec >= startSec && segment.startSec < endSec),
      startsAtMarker: markerSecs.includes(startSec),
    };
  });
}

export function getInterval(slots) {
  return {startSec: slots[0].startSec, endSec: slots.at(-1).endSec};
}

export function isOverlapping(first, second) {
  return first.startSec < second.endSec && first.endSec > second.startSec;
}

/** Returns the prompt parts that show `frames`, each after its time under the key `label`. */
export function createFrameParts(frames, label) {
  return frames.flatMap(({timeSec, imageUrl}) => [{data: {[label]: roundSec(timeSec)}}, {imageUrl}]);
}

/** Returns the prompt parts that show a window: its frames, then its interval and narration with `context`. */
export function createWindowParts(slots, context) {
  const {startSec, endSec} = getInterval(slots);
  const narration = slots
    .flatMap((slot) => slot.segments)
    .map((segment) => ({startSec: roundSec(segment.startSec), endSec: roundSec(segment.endSec), text: segment.text}));
  const frames = slots.flatMap((slot) => slot.frame ?? []);
  return [
    ...createFrameParts(frames, 'frameSec'),
    {data: {...context, window: {startSec: roundSec(startSec), endSec: roundSec(endSec)}, narration}},
  ];
}
