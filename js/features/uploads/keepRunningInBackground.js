import {selectUserId} from '../../base/api/sessionSlice';
import {observeStore} from '../../base/observeStore';
import {describeUpload} from './describeUpload';
import {isAvailableTo, isTransferring} from './uploadMachine';

/** Returns the upload in progress, or else the next one. */
function findCurrentUpload(state) {
  const {byId, progressById} = state.uploads;
  const uploads = Object.values(byId).filter(
    (upload) => isTransferring(upload) && isAvailableTo(upload, selectUserId(state)),
  );
  return uploads.find(({id}) => progressById[id]?.errorCode === null) ?? uploads[0];
}

/** Changes when the notification must: at most once for each percent. */
function selectNotificationKey(state) {
  const upload = findCurrentUpload(state);
  const {fraction = 0, errorCode} = state.uploads.progressById[upload?.id] ?? {};
  return upload ? [upload.id, upload.status, Math.floor(fraction * 100), errorCode].join() : null;
}

/**
 * Asks the system to keep the app running while an upload has bytes to send, and shows its progress.
 * @returns {() => void} Stops doing so.
 */
export function keepRunningInBackground({store, platform: {appState, background, crashReports}, getLocale}) {
  const stopTask = () => background.stopTask().catch(crashReports.recordError);

  function updateTask() {
    const state = store.getState();
    const upload = findCurrentUpload(state);
    if (!upload) {
      stopTask();
      return;
    }
    const locale = getLocale();
    const {subtitle, fraction} = describeUpload(upload, state.uploads.progressById[upload.id], locale);
    const title = locale.getText('uploads.notificationTitle');
    background.runTask({title, message: `${upload.title} · ${subtitle}`, fraction}).catch(crashReports.recordError);
  }

  const unsubscribers = [
    observeStore(store, selectNotificationKey, updateTask),
    // Android refuses to start the task from the background.
    appState.subscribe((isForeground) => isForeground && updateTask()),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopTask();
  };
}
