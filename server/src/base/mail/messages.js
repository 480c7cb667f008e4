import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {MAIL_STRINGS} from './strings.js';

const templates = new Eta({views: fileURLToPath(new URL('.', import.meta.url)), cache: true});

function formatPlainText({text, code, url, heading, lines}) {
  return text ?? code ?? url ?? [heading, ...lines.map((line) => `- ${line}`)].join('\n');
}

/**
 * @param {Array<{text: string}|{code: string}|{url: string, label: string}|{heading: string, lines: string[]}>} blocks
 *   One for each paragraph.
 */
export function renderMessage(language, subject, blocks) {
  return {
    subject,
    text: `${blocks.map(formatPlainText).join('\n\n')}\n`,
    html: templates.render('message', {language, subject, blocks}),
  };
}

export function renderSignInMail(language, {code, url, lifetimeMinutes}) {
  const strings = MAIL_STRINGS[language];
  return renderMessage(language, strings.signInSubject, [
    {text: strings.signInIntroduction},
    {code},
    {text: strings.signInLinkIntroduction},
    {url, label: strings.signInButton},
    {text: strings.signInFooter(lifetimeMinutes)},
  ]);
}

export function renderScoredMail(language, attempt) {
  const {traineeName, sopTitle, score, outcome, passMark, criticalMissCount} = attempt;
  const strings = MAIL_STRINGS[language];
  return renderMessage(language, strings.scoredSubject(traineeName, sopTitle), [
    {text: strings.scored(traineeName, sopTitle, score)},
    {text: strings.outcomes[outcome](passMark)},
    ...(criticalMissCount > 0 ? [{text: strings.criticalMisses(criticalMissCount)}] : []),
    {text: strings.unreviewed},
  ]);
}

export function renderUnscoredMail(language, {traineeName, sopTitle}) {
  const strings = MAIL_STRINGS[language];
  return renderMessage(language, strings.failedSubject(traineeName, sopTitle), [
    {text: strings.failed(traineeName, sopTitle)},
    {text: strings.failedAdvice},
  ]);
}
