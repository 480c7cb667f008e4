import {alignSteps} from './alignment/alignSteps.js';
import {createSegmentTable} from './alignment/segmentTable.js';
import {hasTimes} from './picture/views.js';

const MID_SENTENCE_START_SCORE = -3;
// The more a trainee talks, the likelier it is that some sentence fits a step by chance.
const TALK_WEIGHT = 1.5;
// Any stretch of video has frames, so that a step can claim some says less than that it can claim a sentence.
const FRAME_START_SCORE = -2.5;
// An attempt may be shorter because the trainee is quick or because steps are missing. This splits the difference.
const PACE_EXPONENT = 0.5;

function listExpectedSecs(steps, {reference, attempt}) {
  const pace = (attempt.durationSec / reference.durationSec) ** PACE_EXPONENT;
  return steps.map((step) => (hasTimes(step) ? pace * (step.endSec - step.startSec) : null));
}

/** Merges statements and frames into one sequence. Each lasts until the next, so a segment has no holes. */
function listObservations({statements, views, stepCount, durationSec}) {
  const sentenceCount = statements.filter(({startsSentence}) => startsSentence).length;
  const talkCost = TALK_WEIGHT * Math.log(Math.max(1, sentenceCount / stepCount));
  const observations = [
    ...statements.map((statement) => ({
      statement,
      startSec: statement.startSec,
      stepScores: statement.stepScores,
      startScore: (statement.startsSentence ? 0 : MID_SENTENCE_START_SCORE) - talkCost,
    })),
    ...views.map((view) => ({
      view,
      startSec: view.startSec,
      stepScores: view.stepScores,
      startScore: FRAME_START_SCORE,
    })),
  ].sort((first, second) => first.startSec - second.startSec);
  return observations.map((observation, index) => ({
    ...observation,
    endSec: observations[index + 1]?.startSec ?? durationSec,
  }));
}

/**
 * Finds when the trainee worked on each step, from the narration and the picture together.
 *
 * @returns {{startSec: ?number, endSec: ?number, statements: object[], views: object[], margin: number}[]}
 *   Per step. The times are null for a step that was not found.
 */
export function locateSteps({steps, reference, attempt, statements, views}) {
  const observations = listObservations({statements, views, stepCount: steps.length, durationSec: attempt.durationSec});
  const expectedSecs = listExpectedSecs(steps, {reference, attempt});
  const table = createSegmentTable({observations, expectedSecs, markerSecs: attempt.markerSecs});
  return alignSteps(table).map(({segment, margin}) => {
    const members = segment ? observations.slice(segment.start, segment.end) : [];
    return {
      startSec: members[0]?.startSec ?? null,
      endSec: members.at(-1)?.endSec ?? null,
      statements: members.flatMap(({statement}) => statement ?? []),
      views: members.flatMap(({view}) => view ?? []),
      margin,
    };
  });
}
