// Finds the clip of each step of an existing outline in an expert's recording.
import {joinWords} from '../language/tokens.js';
import {getMedian} from '../statistics.js';
import {MODEL} from './narration/model.js';
import {scoreRelevance} from './narration/relevance.js';
import {listStatements} from './narration/statements.js';
import {createProcedure} from './narration/stepProfiles.js';
import {scoreStatements} from './narration/subjects.js';
import {addFramesIfSparse} from './picture/density.js';
import {dividePicture} from './picture/division.js';
import {locateSteps} from './timeline.js';

// Scores, costs and margins are natural logarithms of odds.
const MIN_RELEVANCE = -2;
// An expert says much that belongs to no step, so a step must not take a sentence only to avoid being skipped.
const SKIP_COST = 1;
// For the same reason, one sentence that fits badly does not end a step.
const MIN_STATEMENT_SCORE = -1;
// A step's first sentence may share no word with the outline. A marker, a word such as "next" or a pause shows it.
const START_COSTS = {marker: -3, cue: -1, pause: 2, other: 4};
const MIN_CERTAIN_MARGIN = 2;

const FRAMES_PER_STEP = 10;
const MARKER_LEAD_SEC = 4;
const LONG_PAUSE_FACTOR = 1.5;
const SEQUENCE_CUE = /^((and|so|okay) )?(first|next|then|now|finally|last|after that|once)\b/;

function addStartCosts(statements, markerSecs, stepCount) {
  const pauseSecs = statements.map(({startSec}, index) => startSec - (statements[index - 1]?.endSec ?? startSec));
  const longPauseSec = LONG_PAUSE_FACTOR * getMedian(pauseSecs.filter((_, index) => statements[index].startsSentence));
  const marked = markerSecs.map((markerSec) =>
    statements.find(
      ({startSec, endSec}) => (startSec + endSec) / 2 >= markerSec && startSec <= markerSec + MARKER_LEAD_SEC,
    ),
  );
  const costs = statements.map((statement, index) => {
    if (marked.includes(statement)) {
      return START_COSTS.marker;
    }
    const uncuedCost = pauseSecs[index] >= longPauseSec ? START_COSTS.pause : START_COSTS.other;
    return SEQUENCE_CUE.test(joinWords(statement.tokens)) ? START_COSTS.cue : uncuedCost;
  });
  // A missing sign says little about a speaker who seldom gives one.
  const signShare = Math.min(1, costs.filter((cost) => cost < 0).length / stepCount);
  return statements.map((statement, index) => ({
    ...statement,
    stepScores: statement.stepScores.map((score) => Math.max(MIN_STATEMENT_SCORE, score)),
    startCost: Math.min(costs[index], signShare * costs[index]),
  }));
}

function alignNarration(steps, recording, statements) {
  const locations = locateSteps({
    expectedSecs: steps.map(() => null),
    recording,
    statements: addStartCosts(statements, recording.markerSecs, steps.length),
    scoredFrames: [],
    skipCost: SKIP_COST,
  });
  return locations.map(({startSec, margin}) => ({
    startSec,
    needsReview: startSec === null || margin < MIN_CERTAIN_MARGIN,
  }));
}

/** The picture cannot name a step, so it is divided among all steps in their order, and each needs review. */
async function alignPicture(steps, recording) {
  const denseRecording = await addFramesIfSparse(recording, FRAMES_PER_STEP * steps.length);
  return dividePicture(denseRecording, steps.length).map((startSec) => ({startSec, needsReview: true}));
}

/**
 * @param {object} request
 * @param {{title: string, detail?: string}[]} request.steps In any words.
 * @param {import('../recording.js').Recording} request.recording
 * @returns {Promise<{startSec: ?number, endSec: ?number, needsReview: boolean}[]>} One per step. A clip lasts until the
 *   next one starts. A step that is not in the recording has null times.
 */
export async function alignOutline({steps, recording}) {
  const procedure = createProcedure(steps, []);
  const statements = scoreStatements(listStatements(recording.transcript), procedure, MODEL);
  const isNarrated = scoreRelevance(statements, procedure, MODEL) >= MIN_RELEVANCE;
  const starts = isNarrated ? alignNarration(steps, recording, statements) : await alignPicture(steps, recording);
  const isEnglish = (recording.language ?? 'en') === 'en';
  return starts.map(({startSec, needsReview}) => {
    const laterSecs = starts.map((other) => other.startSec).filter((timeSec) => timeSec > startSec);
    const endSec = startSec === null ? null : Math.min(recording.durationSec, ...laterSecs);
    return {startSec, endSec, needsReview: needsReview || !isEnglish};
  });
}
