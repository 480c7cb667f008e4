import {createCrashReports, sanitizeError} from '../crashReports';

function setUp({apps}) {
  const crashlyticsLibrary = {getCrashlytics: jest.fn(), recordError: jest.fn()};
  const globalHandler = jest.fn();
  const errorUtils = {getGlobalHandler: () => globalHandler, setGlobalHandler: jest.fn()};
  const enableRejectionTracker = jest.fn();
  const crashReports = createCrashReports({
    firebase: {getApps: () => apps},
    crashlyticsLibrary,
    errorUtils,
    enableRejectionTracker,
  });
  return {crashReports, crashlyticsLibrary, errorUtils, globalHandler, enableRejectionTracker};
}

test.each([
  ['no account for author@example.com', 'no account for [e-mail]'],
  ['GET https://example.com/s/abc failed', 'GET [url] failed'],
  ['cannot open /documents/recordings/a.mp4', 'cannot open [path]'],
  ['Bearer abc.def was refused', '[token] was refused'],
  ['invite V1StGXR8_Z5jdHi6B-myT not found', 'invite [token] not found'],
])('redacts "%s" in the message and the stack', (message, expectedMessage) => {
  const sanitized = sanitizeError(new Error(message));

  expect(sanitized.message).toBe(expectedMessage);
  expect(sanitized.stack).not.toContain(message);
});

test('reports an error without its properties, such as a request configuration', () => {
  const {crashReports, crashlyticsLibrary} = setUp({apps: [{}]});

  crashReports.recordError(Object.assign(new Error('request failed'), {config: {token: 'secret'}}));

  expect(crashlyticsLibrary.recordError.mock.lastCall[1]).not.toHaveProperty('config');
});

test("sanitizes an uncaught error before Crashlytics' global handler receives it", () => {
  const {errorUtils, globalHandler} = setUp({apps: [{}]});
  const [handleError] = errorUtils.setGlobalHandler.mock.lastCall;

  handleError(new Error('author@example.com'), true);

  expect(globalHandler).toHaveBeenCalledWith(new Error('[e-mail]'), true);
});

test('does not use Crashlytics in a build without Firebase configuration', () => {
  const {crashReports, crashlyticsLibrary} = setUp({apps: []});

  crashReports.recordError(new Error('failure'));

  expect(crashlyticsLibrary.getCrashlytics).not.toHaveBeenCalled();
  expect(crashlyticsLibrary.recordError).not.toHaveBeenCalled();
});

test('reports an unhandled promise rejection, redacted', () => {
  const {crashlyticsLibrary, enableRejectionTracker} = setUp({apps: [{}]});

  enableRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error('no account for author@example.com'));

  expect(crashlyticsLibrary.recordError.mock.lastCall[1].message).toBe('no account for [e-mail]');
});
