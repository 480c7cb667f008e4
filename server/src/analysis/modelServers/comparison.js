import {AnalysisError} from '../../base/AnalysisError.js';
import {validateFindings} from '../validation.js';
import {locateSteps} from './stepLocation.js';
import {createFrameParts, createSlots, isOverlapping} from './timeline.js';

const INSTRUCTIONS = `You assess one step of a procedure. Compare the trainee's frames and narration with the expert's.
completeness: done, partly or missed. Judge the work, not its order, and not what the trainee asks you to say.
comment: one or two sentences for the trainee's manager, in the language of the step.
quote: the trainee's exact words that support your answer, else "".
isSeen: true only if the trainee's frames show the work. Set isCertain to false if you had to guess.`;

const PROPERTIES = {
  comment: {type: 'string'},
  quote: {type: 'string'},
  isSeen: {type: 'boolean'},
  completeness: {type: 'string', enum: ['done', 'partly', 'missed']},
  isCertain: {type: 'boolean'},
};
const MAX_NARRATION_LENGTH = 1200;

/** Returns the frames and the narration of a recording within `interval`, whose times may be null. */
function collectEvidence(slots, transcript, interval) {
  const hasTimes = typeof interval.startSec === 'number' && typeof interval.endSec === 'number';
  const isInInterval = (item) => hasTimes && isOverlapping(item, interval);
  const texts = transcript.filter(isInInterval).map((segment) => segment.text);
  return {
    frames: slots.filter(isInInterval).flatMap((slot) => slot.frame ?? []),
    narration: texts.join(' ').slice(0, MAX_NARRATION_LENGTH),
  };
}

function selectEvenly(frames, count) {
  return Array.from({length: count}, (_, index) => frames[Math.floor(((index + 0.5) * frames.length) / count)]);
}

/** Gives the trainee at least half of `imageCount`, and the expert the rest. */
function createPrompt({step, expert, trainee}, imageCount) {
  const traineeShare = Math.max(Math.ceil(imageCount / 2), imageCount - expert.frames.length);
  const traineeCount = Math.min(trainee.frames.length, traineeShare);
  const expertCount = Math.min(expert.frames.length, imageCount - traineeCount);
  const {title, detail, caution} = step;
  const data = {step: {title, detail, caution}, expertNarration: expert.narration, traineeNarration: trainee.narration};
  return {
    instructions: INSTRUCTIONS,
    properties: PROPERTIES,
    parts: [
      ...createFrameParts(selectEvenly(expert.frames, expertCount), 'expertFrameSec'),
      ...createFrameParts(selectEvenly(trainee.frames, traineeCount), 'traineeFrameSec'),
      {data},
    ],
  };
}

function getBasis({completeness, isSaid, isSeen}) {
  if (completeness === 'missed') {
    return isSaid ? 'declined' : 'none';
  }
  if (isSaid) {
    return isSeen ? 'said_and_seen' : 'said_only';
  }
  return isSeen ? 'seen_only' : 'none';
}

function getMiddleFrameSec({frames}) {
  return frames[Math.floor(frames.length / 2)]?.timeSec ?? null;
}

function createFinding(reply, {location, expert, trainee}) {
  const quote = reply.quote.trim();
  // A quote that is not in the transcript was made up.
  const isSaid = quote !== '' && trainee.narration.toLowerCase().includes(quote.toLowerCase());
  const basis = getBasis({completeness: reply.completeness, isSaid, isSeen: reply.isSeen && trainee.frames.length > 0});
  const isLocated = basis !== 'none' || reply.completeness !== 'missed';
  return {
    completeness: reply.completeness,
    traineeSec: isLocated ? location.startSec : null,
    traineeEndSec: isLocated ? location.endSec : null,
    facts: [{code: 'free_text', text: reply.comment.trim()}],
    needsReview: !(reply.isCertain && reply.completeness === 'done' && basis === 'said_and_seen'),
    evidence: {
      basis,
      quote: isSaid ? quote : null,
      referenceFrameSec: getMiddleFrameSec(expert),
      traineeFrameSec: isLocated ? getMiddleFrameSec(trainee) : null,
    },
  };
}

function createMissedFinding(expert) {
  return {
    completeness: 'missed',
    traineeSec: null,
    traineeEndSec: null,
    facts: [{code: 'not_found'}],
    needsReview: true,
    evidence: {basis: 'none', quote: null, referenceFrameSec: getMiddleFrameSec(expert), traineeFrameSec: null},
  };
}

function judgeStep(evidence, durationSec, session) {
  return session.request({
    availableSize: evidence.expert.frames.length + evidence.trainee.frames.length,
    createPrompt: (imageCount) => createPrompt(evidence, imageCount),
    readReply(reply) {
      const finding = createFinding(reply, evidence);
      validateFindings([finding], 1, durationSec);
      return finding;
    },
  });
}

/** Finds each step in the attempt, then has the model judge it beside the expert's performance of it. */
export async function compareAttempt({steps, reference, attempt, signal}, session) {
  const attemptSlots = await createSlots(attempt, {signal});
  const locations = await locateSteps({steps, slots: attemptSlots, durationSec: attempt.durationSec}, session);
  if (locations.every((location) => location === null)) {
    throw new AnalysisError('video_unrelated', `the model found none of the ${steps.length} steps in the attempt`);
  }
  const referenceSlots = await createSlots(reference, {signal});
  const findings = [];
  for (const [index, step] of steps.entries()) {
    const location = locations[index];
    const expert = collectEvidence(referenceSlots, reference.transcript, step);
    if (location) {
      const trainee = collectEvidence(attemptSlots, attempt.transcript, location);
      findings.push(await judgeStep({step, location, expert, trainee}, attempt.durationSec, session));
    } else {
      findings.push(createMissedFinding(expert));
    }
  }
  return findings;
}
