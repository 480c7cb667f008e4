/** Returns the title and message that describe a recording that has not been imported. */
export function getRecordingTexts({status, wasInterrupted, startedAtMs}, {getText, formatDateTime}) {
  const date = formatDateTime(startedAtMs);
  if (status === 'stopped') {
    return wasInterrupted
      ? {title: getText('glasses.interruptedTitle'), message: getText('glasses.interruptedMessage', {date})}
      : {title: getText('glasses.stoppedTitle'), message: getText('glasses.stoppedMessage', {date})};
  }
  return wasInterrupted
    ? {title: getText('glasses.disconnectedTitle'), message: getText('glasses.disconnectedMessage')}
    : {title: getText('glasses.recordingTitle'), message: getText('glasses.recordingMessage')};
}
