import {IntlMessageFormat} from 'intl-messageformat';
import {en} from './en.js';
import {es} from './es.js';
import {fr} from './fr.js';
import {trainingEn} from './training/en.js';
import {trainingEs} from './training/es.js';
import {trainingFr} from './training/fr.js';

/** ICU messages by language. The first language is the default. */
export const MESSAGES = {en: {...en, ...trainingEn}, fr: {...fr, ...trainingFr}, es: {...es, ...trainingEs}};
export const LANGUAGES = Object.keys(MESSAGES);

/** Returns `translate(key, values)`, which gives plain text and throws for an unknown key. */
export function createTranslator(language) {
  const formats = new Map(
    Object.entries(MESSAGES[language]).map(([key, message]) => [key, new IntlMessageFormat(message, language)]),
  );
  return function translate(key, values) {
    if (!formats.has(key)) {
      throw new Error(`Message key ${key} is missing for language ${language}`);
    }
    return formats.get(key).format(values);
  };
}

export const TRANSLATORS = Object.fromEntries(LANGUAGES.map((language) => [language, createTranslator(language)]));

/** The supported language that the request's Accept-Language header prefers. */
export function getRequestLanguage(request) {
  return request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
}
