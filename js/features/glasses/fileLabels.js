import {formatDuration} from '../../base/i18n';

/** The glasses' file names mean nothing to a user, so a file is named by its kind and time. */
export function getFileName({isVideo, capturedAtMs}, {getText, formatDateTime}) {
  return getText(isVideo ? 'glasses.videoName' : 'glasses.photoName', {date: formatDateTime(capturedAtMs)});
}

export function getDurationLabel({durationSec}) {
  return durationSec === null ? null : formatDuration(durationSec);
}

export function getAccessibleFileLabel(file, locale) {
  return [getFileName(file, locale), getDurationLabel(file), locale.formatBytes(file.sizeBytes)]
    .filter(Boolean)
    .join(', ');
}
