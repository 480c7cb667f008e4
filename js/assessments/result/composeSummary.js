import {isDoneWell, isUnconfirmed} from './stepResults';

const MAX_LISTED_STEP_COUNT = 3;
const SENTENCES = [
  {key: 'assessments.summary.done', isIncluded: isDoneWell},
  {key: 'assessments.summary.unconfirmed', isIncluded: isUnconfirmed},
  {key: 'assessments.summary.missed', isIncluded: ({verdict}) => verdict === 'missed'},
  {key: 'assessments.summary.partly', isIncluded: ({verdict}) => verdict === 'partly'},
  {key: 'assessments.summary.outOfOrder', isIncluded: ({verdict}) => verdict === 'out_of_order'},
];

function formatTitles(steps, getText) {
  const titles = steps
    .slice(0, MAX_LISTED_STEP_COUNT)
    .map(({title}) => getText('assessments.evidence.quote', {quote: title}))
    .join(', ');
  const count = steps.length - MAX_LISTED_STEP_COUNT;
  return count > 0 ? getText('assessments.summary.more', {titles, count}) : titles;
}

/** Names what went well and what needs work in the user's language. The API's `summary` is English only. */
export function composeSummary(stepResults, getText) {
  const total = stepResults.length;
  if (stepResults.every(isDoneWell)) {
    return getText('assessments.summary.allDone', {count: total});
  }
  return SENTENCES.map(({key, isIncluded}) => ({key, steps: stepResults.filter(isIncluded)}))
    .filter(({steps}) => steps.length > 0)
    .map(({key, steps}) => getText(key, {count: steps.length, total, titles: formatTitles(steps, getText)}))
    .join('\n');
}
