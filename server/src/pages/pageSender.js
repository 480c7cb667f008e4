import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {composeSummary, listStepResults} from '../features/assessments/attempts/summary.js';
import {LANGUAGES, TRANSLATORS, getRequestLanguage} from '../base/strings/translator.js';
import {renderIcon} from './icons.js';
import {formatDuration} from './public/scripts/duration.js';
import {VERDICT_STYLES, createTimeline, getOutcome, groupByVerdict} from './results.js';
import {METHOD_ICONS, getRecordChip, getStatusChip, groupByProgress} from './training.js';

const SHARED_HELPERS = {
  METHOD_ICONS,
  TRANSLATORS,
  VERDICT_STYLES,
  composeSummary,
  createTimeline,
  formatDuration,
  getOutcome,
  getRecordChip,
  getStatusChip,
  groupByProgress,
  groupByVerdict,
  listStepResults,
  renderIcon,
};

function createHelpers(language) {
  const dateFormat = new Intl.DateTimeFormat(language, {dateStyle: 'medium', timeZone: 'UTC'});
  // A calendar date parses as midnight in UTC, so it is the same day for every reader.
  const formatDay = (date) => dateFormat.format(new Date(date));
  return {...SHARED_HELPERS, language, translate: TRANSLATORS[language], formatDate: dateFormat.format, formatDay};
}

/**
 * Returns `sendPage(response, templateName, data, language)`, which renders a template, by default in the request's language.
 * A template reads `data` as `it`, and has every helper in scope.
 */
export function createPageSender() {
  const helpersByLanguage = Object.fromEntries(LANGUAGES.map((language) => [language, createHelpers(language)]));
  const eta = new Eta({
    views: fileURLToPath(new URL('templates', import.meta.url)),
    cache: true,
    autoTrim: false,
    functionHeader: `const {${Object.keys(helpersByLanguage.en)}} = it.helpers;`,
  });

  return function sendPage(response, templateName, data = {}, preferredLanguage = null) {
    const language = preferredLanguage ?? getRequestLanguage(response.req);
    const html = eta.render(templateName, {...data, helpers: helpersByLanguage[language]});
    response.vary('Accept-Language').set('Content-Language', language).send(html);
  };
}
