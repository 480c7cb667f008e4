const MAX_LISTED_STEPS = 3;
const PROBLEM_LABELS = [
  ['missed', 'Missed'],
  ['partly', 'Only partly done'],
  ['out_of_order', 'Out of order'],
];

const isUnconfirmed = ({evidence, needsReview}) => evidence?.basis === 'said_only' && needsReview;

function listTitles(steps) {
  const titles = steps.slice(0, MAX_LISTED_STEPS).map((step) => `“${step.title}”`);
  const remainingCount = steps.length - titles.length;
  return new Intl.ListFormat('en-GB').format(remainingCount > 0 ? [...titles, `${remainingCount} more`] : titles);
}

function describeStrengths(doneSteps, stepCount) {
  if (doneSteps.length === stepCount) {
    return stepCount === 1 ? 'The step was done.' : `All ${stepCount} steps were done, in the right order.`;
  }
  if (doneSteps.length === 0) {
    return 'No step was shown in full and in order.';
  }
  return `Done well: ${doneSteps.length} of ${stepCount} steps (${listTitles(doneSteps)}).`;
}

/**
 * Names what went well and what needs work, in the words shown to managers and trainees.
 *
 * @param {{title: string, isCritical?: boolean}[]} steps
 * @param {{verdict: string, needsReview?: boolean, evidence?: {basis: string}}[]} verdicts One per step.
 */
export function writeSummary(steps, verdicts) {
  const getSteps = (verdict) => steps.filter((_, index) => verdicts[index].verdict === verdict);
  const unseenSteps = getSteps('done').filter((step) => isUnconfirmed(verdicts[steps.indexOf(step)]));
  const doneSteps = getSteps('done').filter((step) => !unseenSteps.includes(step));
  const sentences = [describeStrengths(doneSteps, steps.length)];
  if (unseenSteps.length > 0) {
    sentences.push(`Said but not seen: ${listTitles(unseenSteps)}.`);
  }
  for (const [verdict, label] of PROBLEM_LABELS) {
    if (getSteps(verdict).length > 0) {
      sentences.push(`${label}: ${listTitles(getSteps(verdict))}.`);
    }
  }
  const criticalSteps = steps.filter((step, index) => step.isCritical && verdicts[index].verdict !== 'done');
  if (criticalSteps.length > 0) {
    const subject = criticalSteps.length === 1 ? 'A critical step needs' : 'Critical steps need';
    sentences.push(`${subject} work: ${listTitles(criticalSteps)}.`);
  }
  return sentences.join(' ');
}
