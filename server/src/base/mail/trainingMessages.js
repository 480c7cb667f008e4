import {formatDate} from '../dates.js';
import {TRANSLATORS} from '../strings/translator.js';
import {renderMessage} from './messages.js';

function createLinkBlocks(translate, url) {
  return [{url, label: translate('mail.openTraining')}, {text: translate('mail.linkFooter')}];
}

export function renderPersonalLinkMail(language, {name, senderName, url}) {
  const translate = TRANSLATORS[language];
  return renderMessage(language, translate('mail.linkSubject'), [
    {text: translate('mail.greeting', {name})},
    {text: translate('mail.linkText', {senderName: senderName || translate('mail.defaultSender')})},
    ...createLinkBlocks(translate, url),
  ]);
}

/** @param {{name: string, url: string, items: {sopTitle: string, dueOn: string, isOverdue: boolean}[]}} details */
export function renderReminderMail(language, {name, items, url}) {
  const translate = TRANSLATORS[language];
  const subjectKey = items.some(({isOverdue}) => isOverdue) ? 'mail.overdueSubject' : 'mail.dueSubject';
  return renderMessage(language, translate(subjectKey), [
    {text: translate('mail.greeting', {name})},
    ...items.map(({sopTitle: title, dueOn, isOverdue}) => ({
      text: translate(isOverdue ? 'mail.overdueItem' : 'mail.dueItem', {title, date: formatDate(dueOn, language)}),
    })),
    ...createLinkBlocks(translate, url),
  ]);
}

/** @param {{workspaceName: string, sections: {name: string, count: number, isCountCapped: boolean, items: object[]}[]}} details */
export function renderDigestMail(language, {workspaceName, sections}) {
  const translate = TRANSLATORS[language];
  const subject = [translate('mail.digestSubject'), workspaceName].filter(Boolean).join(' · ');
  return renderMessage(language, subject, [
    ...sections.map(({name, count, isCountCapped, items}) => ({
      heading: translate(`mail.digest.${name}`, {count: isCountCapped ? `${count}+` : count}),
      lines: [
        ...items.map(({traineeName, sopTitle}) => `${traineeName} · ${sopTitle}`),
        ...(count > items.length ? ['…'] : []),
      ],
    })),
    {text: translate('mail.digestFooter')},
  ]);
}
