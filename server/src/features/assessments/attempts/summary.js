import {TRANSLATORS} from '../../../base/strings/translator.js';

const MAX_LISTED_STEP_COUNT = 3;

export const isDoneWell = ({verdict, needsReview}) => verdict === 'done' && !needsReview;
export const isUnconfirmed = ({verdict, needsReview}) => verdict === 'done' && needsReview;

const SENTENCES = [
  {messageKey: 'summary.done', isIncluded: isDoneWell},
  {messageKey: 'summary.unconfirmed', isIncluded: isUnconfirmed},
  ...['missed', 'partly', 'out_of_order'].map((verdict) => ({
    messageKey: `summary.${verdict}`,
    isIncluded: (stepResult) => stepResult.verdict === verdict,
  })),
];

/** Merges each verdict with its step. */
export function listStepResults({steps, verdicts}) {
  return verdicts.map((verdict, index) => ({...steps[index], ...verdict}));
}

function formatTitles(steps, language) {
  const translate = TRANSLATORS[language];
  const titles = steps.slice(0, MAX_LISTED_STEP_COUNT).map(({title}) => translate('summary.title', {title}));
  const count = steps.length - titles.length;
  return new Intl.ListFormat(language).format(count > 0 ? [...titles, translate('summary.more', {count})] : titles);
}

/**
 * Names what went well and what needs work, or returns null for an attempt without verdicts.
 * @param {{title: string, verdict: string, needsReview: boolean}[]} stepResults
 */
export function composeSummary(stepResults, language) {
  const translate = TRANSLATORS[language];
  const total = stepResults.length;
  if (total === 0) {
    return null;
  }
  if (stepResults.every(isDoneWell)) {
    return translate('summary.allDone', {count: total});
  }
  return SENTENCES.flatMap(({messageKey, isIncluded}) => {
    const steps = stepResults.filter(isIncluded);
    return steps.length > 0
      ? translate(messageKey, {count: steps.length, total, titles: formatTitles(steps, language)})
      : [];
  }).join('\n');
}
