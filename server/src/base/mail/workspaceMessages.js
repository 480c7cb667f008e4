import {renderMessage} from './messages.js';
import {WORKSPACE_MAIL_STRINGS} from './workspaceStrings.js';

export function renderInvitationMail(language, {inviterName, workspaceName, email, role, url, lifetimeDays}) {
  const strings = WORKSPACE_MAIL_STRINGS[language];
  return renderMessage(language, strings.invitationSubject(inviterName), [
    {text: strings.invitation(inviterName, workspaceName, strings.roles[role])},
    {text: strings.invitationSteps(email)},
    {url, label: strings.invitationButton},
    {text: strings.invitationFooter(lifetimeDays)},
  ]);
}

export function renderSubmittedMail(language, {memberName, workspaceName, title, revision, changeNote}) {
  const strings = WORKSPACE_MAIL_STRINGS[language];
  return renderMessage(language, strings.submittedSubject(title), [
    {text: strings.submitted(memberName || strings.unnamedMember, title, revision)},
    ...(changeNote ? [{text: strings.changeNote(changeNote)}] : []),
    {text: strings.submittedAdvice(workspaceName)},
  ]);
}

export function renderReturnedMail(language, {memberName, title, revision, returnComment}) {
  const strings = WORKSPACE_MAIL_STRINGS[language];
  return renderMessage(language, strings.returnedSubject(title), [
    {text: strings.returned(memberName || strings.unnamedMember, title, revision)},
    {text: returnComment},
    {text: strings.returnedAdvice},
  ]);
}

export function renderApprovedMail(language, {memberName, title, revision}) {
  const strings = WORKSPACE_MAIL_STRINGS[language];
  return renderMessage(language, strings.approvedSubject(title), [
    {text: strings.approved(memberName || strings.unnamedMember, title, revision)},
  ]);
}
