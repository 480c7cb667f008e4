import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {composeSummary, listStepResults} from '../features/assessments/attempts/summary.js';
import {LANGUAGES, TRANSLATORS, getRequestLanguage} from '../base/strings/translator.js';
import {renderIcon} from './icons.js';
import {formatDuration} from './public/scripts/duration.js';
import {VERDICT_STYLES, createTimeline, getOutcome, groupByVerdict} from './results.js';

const SHARED_HELPERS = {
  VERDICT_STYLES,
  composeSummary,
  createTimeline,
  formatDuration,
  getOutcome,
  groupByVerdict,
  listStepResults,
  renderIcon,
};

function createHelpers(language) {
  const dateFormat = new Intl.DateTimeFormat(language, {dateStyle: 'medium', timeZone: 'UTC'});
  return {...SHARED_HELPERS, language, translate: TRANSLATORS[language], formatDate: dateFormat.format};
}

/**
 * Returns `sendPage(response, templateName, data)`, which renders a template in the request's language.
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

  return function sendPage(response, templateName, data = {}) {
    const language = getRequestLanguage(response.req);
    const html = eta.render(templateName, {...data, helpers: helpersByLanguage[language]});
    response.vary('Accept-Language').set('Content-Language', language).send(html);
  };
}
