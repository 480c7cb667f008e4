import {isTransferring} from './uploadMachine';

// The failures that the card words itself. The others are in the errors section of the string table.
const FAILURE_KEYS = {
  file_missing: 'uploads.fileMissing',
  compression_failed: 'uploads.compressionFailed',
  sop_deleted: 'uploads.sopDeleted',
  replaced_sop_deleted: 'imports.replacedSopDeleted',
  invite_unavailable: 'uploads.inviteUnavailable',
  not_a_member: 'uploads.notAMember',
};

const WAITING_KEYS = {network_unreachable: 'uploads.offline', storage_full: 'uploads.serverFull'};

function describeFailure(code, {getText, getErrorText}) {
  return code in FAILURE_KEYS
    ? getText(FAILURE_KEYS[code])
    : getText('uploads.refused', {cause: getErrorText({code}).replace(/\.$/, '')});
}

function describeTransfer({status, file}, {fraction, errorCode}, {getText, formatBytes}) {
  if (errorCode) {
    return getText(WAITING_KEYS[errorCode] ?? 'uploads.retrying');
  }
  if (fraction === undefined) {
    return getText('uploads.queued');
  }
  return status === 'sending'
    ? getText('uploads.sending', {sent: formatBytes(fraction * file.sizeBytes), total: formatBytes(file.sizeBytes)})
    : getText('uploads.compressing');
}

/** Returns the `chipStatus`, `subtitle` and progress `fraction` of an upload's card. */
export function describeUpload(upload, progress = {}, locale) {
  const {getText, formatDay} = locale;
  if (upload.status === 'draft') {
    return {chipStatus: 'draft', subtitle: `${getText('uploads.notSent')} · ${formatDay(upload.createdAt)}`};
  }
  if (upload.status === 'failed') {
    return {chipStatus: 'failed', subtitle: describeFailure(upload.errorCode, locale)};
  }
  return isTransferring(upload)
    ? {chipStatus: 'uploading', subtitle: describeTransfer(upload, progress, locale), fraction: progress.fraction ?? 0}
    : {chipStatus: 'processing', subtitle: getText('uploads.verifying')};
}
