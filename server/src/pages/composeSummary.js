import {isDoneWell, isUnconfirmed} from './results.js';

const MAX_LISTED_STEP_COUNT = 3;
const SENTENCES = [
  {messageKey: 'summary.done', isIncluded: isDoneWell},
  {messageKey: 'summary.unconfirmed', isIncluded: isUnconfirmed},
  ...['missed', 'partly', 'out_of_order'].map((verdict) => ({
    messageKey: `summary.${verdict}`,
    isIncluded: (stepResult) => stepResult.verdict === verdict,
  })),
];

function formatTitles(steps, translate, language) {
  const titles = steps.slice(0, MAX_LISTED_STEP_COUNT).map(({title}) => translate('summary.title', {title}));
  const count = steps.length - titles.length;
  return new Intl.ListFormat(language).format(count > 0 ? [...titles, translate('summary.more', {count})] : titles);
}

/** Names what went well and what needs work in the reader's language. The stored `summary` is English only. */
export function composeSummary(stepResults, {translate, language}) {
  const total = stepResults.length;
  if (stepResults.every(isDoneWell)) {
    return translate('summary.allDone', {count: total});
  }
  return SENTENCES.flatMap(({messageKey, isIncluded}) => {
    const steps = stepResults.filter(isIncluded);
    const values = {count: steps.length, total, titles: formatTitles(steps, translate, language)};
    return steps.length > 0 ? translate(messageKey, values) : [];
  }).join('\n');
}
