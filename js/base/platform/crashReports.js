const REDACTIONS = [
  [/\b[a-z][a-z\d+.-]*:\/\/\S+/gi, '[url]'],
  [/[^\s@]+@[^\s@]+/g, '[e-mail]'],
  [/\bBearer\s+\S+/gi, '[token]'],
  [/\S*\/\S+/g, '[path]'],
  [/[\w-]{21,}/g, '[token]'],
];

const redactText = (text) => REDACTIONS.reduce((result, [pattern, label]) => result.replace(pattern, label), text);

/** Returns a copy of `error` with its stack frames, a redacted message and none of its other properties. */
export function sanitizeError(error) {
  if (!(error instanceof Error)) {
    return new Error(`non-error value of type ${typeof error} was thrown`);
  }
  const sanitized = new Error(redactText(error.message));
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  sanitized.name = error.name;
  sanitized.stack = [`${sanitized.name}: ${sanitized.message}`, ...frames].join('\n');
  return sanitized;
}

/**
 * Crash reports on Firebase Crashlytics, which holds them on the device while it is unreachable. A build without
 * Firebase's configuration files has no Firebase app, and reports nothing.
 */
export function createCrashReports({firebase, crashlyticsLibrary, errorUtils, enableRejectionTracker}) {
  if (firebase.getApps().length === 0) {
    return {recordError() {}};
  }
  const crashlytics = crashlyticsLibrary.getCrashlytics();

  // getCrashlytics installs a global handler that would send the original message.
  const handleError = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => handleError(sanitizeError(error), isFatal));

  const recordError = (error) => crashlyticsLibrary.recordError(crashlytics, sanitizeError(error));
  // The library tracks only the promise polyfill, which Hermes does not use.
  enableRejectionTracker?.({allRejections: true, onUnhandled: (_id, error) => recordError(error), onHandled() {}});

  return {recordError};
}
