import {throwIfAborted} from './abort';
import {stringifyValues} from './files';

const MIN_ANDROID_API_WITH_NOTIFICATION_PERMISSION = 33;
const START_TIMEOUT_MS = 10_000;
// Android 15 ends the service 6 hours after the app was last in the foreground, without telling JavaScript.
const MAX_SERVICE_AGE_MS = 6 * 60 * 60 * 1000;
const PROGRESS_MAX = 100;
const TASK_OPTIONS = {
  taskName: 'uploads',
  taskIcon: {name: 'ic_notification', type: 'drawable'},
  color: '#087475',
  foregroundServiceType: ['dataSync'],
};

const toNotification = ({title, message, fraction}) => ({
  taskTitle: title,
  taskDesc: message,
  progressBar: {max: PROGRESS_MAX, value: Math.floor(fraction * PROGRESS_MAX)},
});

/**
 * A task of react-native-background-actions. On Android it is a foreground service with a notification, and keeps
 * JavaScript running. On iOS it gives about 30 seconds after the app leaves the foreground.
 */
function createBackgroundTask({BackgroundService, requestNotificationPermission}) {
  let expectedNotification = null;
  let expiresAtMs = 0;
  let lastChange = Promise.resolve();
  BackgroundService.on('expiration', () => (expiresAtMs = 0));

  /** Resolves once the task runs: Android kills an app that stops its service before the service has started. */
  function startTask(notification) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`no start within ${START_TIMEOUT_MS} ms`)), START_TIMEOUT_MS);
      function runUntilStopped() {
        clearTimeout(timer);
        resolve();
        return new Promise(() => {});
      }
      BackgroundService.start(runUntilStopped, {...TASK_OPTIONS, ...toNotification(notification)}).catch(reject);
    });
  }

  async function applyChange() {
    if (BackgroundService.isRunning() && (!expectedNotification || Date.now() >= expiresAtMs)) {
      await BackgroundService.stop();
    }
    if (expectedNotification && BackgroundService.isRunning()) {
      await BackgroundService.updateNotification(toNotification(expectedNotification));
    } else if (expectedNotification) {
      expiresAtMs = Date.now() + MAX_SERVICE_AGE_MS;
      await startTask(expectedNotification);
      requestNotificationPermission();
    }
  }

  function setNotification(notification) {
    expectedNotification = notification;
    const change = lastChange.then(applyChange);
    lastChange = change.catch(() => {});
    return change;
  }

  return {runTask: setNotification, stopTask: () => setNotification(null)};
}

/** Work that continues after the app has left the foreground. `ExpoFile` is the File class of expo-file-system. */
export function createBackground({BackgroundService, ExpoFile, permissionsLibrary, files, os, osVersion}) {
  let shouldAskPermission = os === 'android' && osVersion >= MIN_ANDROID_API_WITH_NOTIFICATION_PERMISSION;

  // The service runs whatever the answer; only its notification is hidden without the permission.
  function requestNotificationPermission() {
    if (shouldAskPermission) {
      shouldAskPermission = false;
      permissionsLibrary.requestNotifications().catch(() => {});
    }
  }

  async function uploadFile(name, {url, headers, onProgress, signal}) {
    throwIfAborted(signal);
    const {status, body} = await new ExpoFile(await files.getUri(name)).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'background',
      headers: stringifyValues(headers),
      onProgress: ({bytesSent}) => onProgress(bytesSent),
      signal,
    });
    return {status, body};
  }

  /** Hands the bytes of `name` from `start` to iOS, which sends them while the app is suspended or terminated. */
  async function uploadRemainder({name, start, ...request}) {
    if (start === 0) {
      return uploadFile(name, request);
    }
    // A background session sends only whole files. A task of an earlier launch may still be reading another remainder.
    const remainderName = `${name}.from-${start}`;
    try {
      const onProgress = () => request.onProgress(0);
      await files.copyRemainder({
        sourceName: name,
        targetName: remainderName,
        start,
        onProgress,
        signal: request.signal,
      });
      return await uploadFile(remainderName, request);
    } finally {
      await files.remove(remainderName);
    }
  }

  return {
    ...createBackgroundTask({BackgroundService, requestNotificationPermission}),
    /** The system stops JavaScript in the background, so only `uploadRemainder` continues there. */
    suspendsApp: os === 'ios',
    uploadRemainder,
  };
}
