// A date is a calendar day as 'YYYY-MM-DD', so dates compare as text. A null time zone is UTC.
import {DateTime, IANAZone} from 'luxon';
import {ApiError} from './errors.js';

const parseDate = (date) => DateTime.fromISO(date, {zone: 'utc'});
const getLocalTime = (instant, timeZone) => DateTime.fromJSDate(instant, {zone: timeZone ?? 'utc'});

export function getLocalDate(instant, timeZone) {
  return getLocalTime(instant, timeZone).toISODate();
}

export function getLocalHour(instant, timeZone) {
  return getLocalTime(instant, timeZone).hour;
}

export function getStartOfDay(instant, timeZone) {
  return getLocalTime(instant, timeZone).startOf('day').toJSDate();
}

/** @param {{timeZone: string|null}} owner A workspace, or a membership of one. */
export function getToday({timeZone}) {
  return getLocalDate(new Date(), timeZone);
}

/** @param {{days?: number, months?: number}} duration A day that the resulting month lacks becomes its last. */
export function addToDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

export function formatDate(date, language) {
  return parseDate(date).toLocaleString(DateTime.DATE_MED, {locale: language});
}

export function requireTimeZone(timeZone) {
  if (!IANAZone.isValidZone(timeZone)) {
    throw new ApiError('invalid_request', `timeZone "${timeZone}" is not an IANA time zone`);
  }
}
