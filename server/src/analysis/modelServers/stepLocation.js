import {InvalidOutputError} from '../InvalidOutputError.js';
import {createClosedObjectSchema} from '../schemas.js';
import {clampToWindow} from './session.js';
import {createWindowParts} from './timeline.js';

const INSTRUCTIONS = `You watch one window of a trainee's video of a procedure.
List each of the numbered steps that the trainee performs, attempts or declines in the window, or none.
startSec and endSec are times in the whole video, within the window.`;

const PROPERTIES = {
  sightings: {
    type: 'array',
    items: createClosedObjectSchema({
      stepNumber: {type: 'integer'},
      startSec: {type: 'number'},
      endSec: {type: 'number'},
    }),
  },
};

/** Sightings of a step that are at most this far apart are one performance of it. */
const MAX_GAP_SEC = 10;

function readSightings(reply, slots, {stepCount, durationSec}) {
  return reply.sightings.map((sighting) => {
    if (sighting.stepNumber < 1 || sighting.stepNumber > stepCount) {
      throw new InvalidOutputError(`stepNumber ${sighting.stepNumber} is not from 1 to ${stepCount}`);
    }
    return {stepIndex: sighting.stepNumber - 1, ...clampToWindow(sighting, slots, durationSec)};
  });
}

function findLongestPerformance(sightings) {
  const performances = [];
  for (const {startSec, endSec} of sightings.toSorted((first, second) => first.startSec - second.startSec)) {
    const previous = performances.at(-1);
    if (previous && startSec - previous.endSec <= MAX_GAP_SEC) {
      previous.endSec = Math.max(previous.endSec, endSec);
    } else {
      performances.push({startSec, endSec});
    }
  }
  const getDuration = ({startSec, endSec}) => endSec - startSec;
  return performances.sort((first, second) => getDuration(second) - getDuration(first))[0] ?? null;
}

/** Resolves to the interval of the attempt in which each step appears, or null for a step that does not. */
export async function locateSteps({steps, slots, durationSec}, session) {
  const stepTitles = Object.fromEntries(steps.map((step, index) => [index + 1, step.title]));
  const sightings = [];
  const replies = session.requestWindows(slots, {
    createPrompt: (windowSlots) => ({
      instructions: INSTRUCTIONS,
      properties: PROPERTIES,
      parts: createWindowParts(windowSlots, {steps: stepTitles}),
    }),
    readReply: (reply, windowSlots) => readSightings(reply, windowSlots, {stepCount: steps.length, durationSec}),
  });
  for await (const windowSightings of replies) {
    sightings.push(...windowSightings);
  }
  return steps.map((_, index) => findLongestPerformance(sightings.filter(({stepIndex}) => stepIndex === index)));
}
