import QRCode from 'qrcode';
import {getOutcome} from './results.js';

const STATUS_STYLES = {
  not_started: {tone: 'neutral', icon: 'CircleOutline'},
  to_review: {tone: 'info', icon: 'ClockOutline'},
  qualified: {tone: 'success', icon: 'CheckCircle'},
  not_qualified: {tone: 'error', icon: 'CloseCircle'},
  retraining_required: {tone: 'warning', icon: 'Autorenew'},
  expired: {tone: 'warning', icon: 'CalendarRemoveOutline'},
};
const ACKNOWLEDGED_STYLE = {tone: 'success', icon: 'CheckCircle', messageKey: 'outcome.acknowledged'};
const NO_DUE_DATE = '9999';
// Scanners need a blank border of four modules.
const QUIET_ZONE_SIZE = 4;

export const METHOD_ICONS = {video: 'VideoOutline', observed: 'EyeOutline', read: 'BookOpenPageVariantOutline'};

export function getStatusChip(status) {
  return {...STATUS_STYLES[status], messageKey: `status.${status}`};
}

export function getRecordChip(record) {
  return record.outcome === 'acknowledged' ? ACKNOWLEDGED_STYLE : getOutcome(record);
}

function getSectionKey({status, dueOn}) {
  if (status === 'to_review') {
    return 'personal.waiting';
  }
  return status === 'qualified' && dueOn === null ? 'personal.done' : 'personal.toDo';
}

/** Splits a trainee's qualifications into the sections of their page, earliest due date first, and omits an empty one. */
export function groupByProgress(qualifications) {
  const sorted = qualifications.toSorted((first, second) =>
    (first.dueOn ?? NO_DUE_DATE).localeCompare(second.dueOn ?? NO_DUE_DATE),
  );
  return ['personal.toDo', 'personal.waiting', 'personal.done']
    .map((messageKey) => ({messageKey, items: sorted.filter((item) => getSectionKey(item) === messageKey)}))
    .filter(({items}) => items.length > 0);
}

/** @returns {Promise<string>} Inline SVG, black on white in both color schemes. */
export function renderQrCode(url) {
  return QRCode.toString(url, {type: 'svg', margin: QUIET_ZONE_SIZE});
}
