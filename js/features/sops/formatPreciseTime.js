import {formatDuration} from '../../base/i18n';

/** Formats `timeSec` as M:SS.T, because a trim can move a time by less than a second. */
export function formatPreciseTime(timeSec) {
  const tenthCount = Math.round(timeSec * 10);
  return `${formatDuration(tenthCount / 10)}.${tenthCount % 10}`;
}
