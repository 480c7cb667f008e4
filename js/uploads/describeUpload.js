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
  verifying: 'uploads.verifying',
  offline: 'uploads.offline',
  retrying: 'uploads.retrying',
};

/** Returns the `chip` props, `subtitle` and progress `fraction` of an upload's card. */
export function describeUpload({status, errorCode, file}, progress, {getText, getErrorText, formatBytes}) {
  if (status === 'draft') {
    return {
      chip: {tone: 'warning', icon: 'pencil-outline', label: getText('uploads.draft')},
      subtitle: getText('uploads.notSent'),
    };
  }
  if (status === 'failed') {
    return {
      chip: {tone: 'error', icon: 'alert-circle', label: getText('uploads.failed')},
      subtitle: errorCode in FAILURE_KEYS ? getText(FAILURE_KEYS[errorCode]) : getErrorText({code: errorCode}),
    };
  }
  const {phase, fraction} = progress ?? {phase: 'queued', fraction: 0};
  const subtitle =
    phase === 'sending'
      ? getText('uploads.sending', {sent: formatBytes(fraction * file.sizeBytes), total: formatBytes(file.sizeBytes)})
      : getText(PHASE_KEYS[phase]);
  return {chip: {tone: 'info', icon: 'cloud-upload-outline', label: getText('uploads.uploading')}, subtitle, fraction};
}
