const MAX_LISTED_STEPS = 3;
const PROBLEM_LABELS = [
  ['missed', 'Missed'],
  ['partly', 'Only partly done'],
  ['out_of_order', 'Out of order'],
];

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
    return 'No step was done in full and in order.';
  }
  return `Done well: ${doneSteps.length} of ${stepCount} steps (${listTitles(doneSteps)}).`;
}

/**
 * Names what went well and what needs work, in the words shown to managers and trainees.
 *
 * @param {{title: string, isCritical?: boolean}[]} steps
 * @param {{verdict: string}[]} verdicts One per step.
 */
export function writeSummary(steps, verdicts) {
  const getSteps = (verdict) => steps.filter((_, index) => verdicts[index].verdict === verdict);
  const sentences = [describeStrengths(getSteps('done'), steps.length)];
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
