export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns the current date in `timeZone` as YYYY-MM-DD, which is the Swedish date format. */
export function getCurrentDate(timeZone) {
  return new Date().toLocaleDateString('sv-SE', {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'});
}
