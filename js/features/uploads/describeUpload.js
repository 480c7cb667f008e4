// The failures that arise on the phone. The server's are in the errors section of the string table.
const FAILURE_KEYS = {
  file_missing: 'uploads.fileMissing',
  compression_failed: 'uploads.compressionFailed',
  sop_deleted: 'uploads.sopDeleted',
  invite_unavailable: 'uploads.inviteUnavailable',
};

const PHASE_KEYS = {
  queued: 'uploads.queued',
  compressing: 'uploads.compressing',
  offline: 'uploads.offline',
  retrying: 'uploads.retrying',
};

/** Returns the `chipStatus`, `subtitle` and progress `fraction` of an upload's card. */
export function describeUpload(
  {status, errorCode, file, createdAt},
  progress,
  {getText, getErrorText, formatBytes, formatDay},
) {
  if (status === 'draft') {
    return {chipStatus: 'draft', subtitle: `${getText('uploads.notSent')} · ${formatDay(createdAt)}`};
  }
  if (status === 'failed') {
    const subtitle = errorCode in FAILURE_KEYS ? getText(FAILURE_KEYS[errorCode]) : getErrorText({code: errorCode});
    return {chipStatus: 'failed', subtitle};
  }
  const {phase, fraction} = progress ?? {phase: 'queued', fraction: 0};
  if (phase === 'verifying') {
    return {chipStatus: 'processing', subtitle: getText('uploads.verifying')};
  }
  const subtitle =
    phase === 'sending'
      ? getText('uploads.sending', {sent: formatBytes(fraction * file.sizeBytes), total: formatBytes(file.sizeBytes)})
      : getText(PHASE_KEYS[phase]);
  return {chipStatus: 'uploading', subtitle, fraction};
}
