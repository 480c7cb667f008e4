import {createApiClient} from './base/api/createApiClient';
import {createOfflineCache} from './base/api/createOfflineCache';
import {createQueryClient} from './base/api/createQueryClient';
import {monitorConnection} from './base/api/monitorConnection';
import {restoreSession, selectSession, selectUserId, selectWorkspaceId} from './base/api/sessionSlice';
import {showToast} from './base/components';
import {createStorageWriter} from './base/createStorageWriter';
import {createLocale} from './base/i18n';
import {observeStore} from './base/observeStore';
import {restoreSignOuts, selectSignOuts, sendSignOuts} from './features/auth/signOuts';
import {createGlassesService} from './features/glasses/createGlassesService';
import {restorePreferences, selectLanguage, selectPreferences} from './features/settings/preferencesSlice';
import {restoreSopDrafts, selectChangedSopDrafts} from './features/sops/editor/draftsSlice';
import {migrateStorage} from './migrateStorage';
import {createStore} from './store';
import {createUploadQueue} from './features/uploads/createUploadQueue';

const PERSISTED_SLICES = [
  {storageKey: 'session.v1', selectState: selectSession, restoreState: restoreSession},
  {storageKey: 'signOuts.v1', selectState: selectSignOuts, restoreState: restoreSignOuts},
  {storageKey: 'preferences.v1', selectState: selectPreferences, restoreState: restorePreferences},
  {storageKey: 'sopDrafts.v2', selectState: selectChangedSopDrafts, restoreState: restoreSopDrafts},
];

/**
 * Creates everything that lives outside the component tree.
 * `httpAdapter` replaces axios's transport; the phone's entry point passes none.
 */
export function createServices({platform, apiUrl, httpAdapter}) {
  const store = createStore();
  const queryClient = createQueryClient();
  const getLanguageTag = () => selectLanguage(store.getState()) ?? platform.device.getLanguageTag();
  const api = createApiClient({apiUrl, store, httpAdapter, getLanguageTag});
  const offlineCache = createOfflineCache({queryClient, store, platform});
  const getLocale = () => createLocale(getLanguageTag());
  const showMessage = (text) => showToast(text, 'info');
  const uploadQueue = createUploadQueue({store, api, platform, queryClient, getLocale, showMessage});
  const glasses = createGlassesService({platform, store, uploadQueue});
  const stopFunctions = [];

  async function persistSlice({storageKey, selectState, restoreState}) {
    try {
      store.dispatch(restoreState(JSON.parse(await platform.storage.getItem(storageKey))));
    } catch (error) {
      // The slice keeps its initial state. The other services, above all the upload queue, must still start.
      platform.crashReports.recordError(error);
    }
    return observeStore(store, selectState, createStorageWriter(platform, storageKey));
  }

  async function start() {
    await migrateStorage(platform).catch(platform.crashReports.recordError);
    stopFunctions.push(...(await Promise.all(PERSISTED_SLICES.map(persistSlice))));
    stopFunctions.push(
      observeStore(store, selectUserId, () => {
        queryClient.clear();
        offlineCache.clearEntries();
      }),
      // No query key holds the workspace.
      observeStore(store, selectWorkspaceId, () => queryClient.clear()),
      // The server writes a result's summary in the app's language.
      observeStore(store, selectLanguage, () => queryClient.invalidateQueries()),
      offlineCache.start(),
      monitorConnection({api, store, queryClient, platform}),
      sendSignOuts({api, store, platform}),
      uploadQueue.stop,
      glasses.stop,
    );
    await uploadQueue.start().catch(platform.crashReports.recordError);
    await glasses.start();
  }

  async function stop() {
    await Promise.all(stopFunctions.splice(0).map((stopFunction) => stopFunction()));
    queryClient.clear();
  }

  return {platform, store, queryClient, api, offlineCache, uploadQueue, glasses, start, stop};
}
