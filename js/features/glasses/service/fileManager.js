import {ignoreError} from '../async';
import {glassesActions, selectRecordings} from '../glassesSlice';
import {addDownloadedBytes, removePartialDownload} from './downloads';

/** The number of newest files that a listing returns with their preview and duration. */
export const INITIAL_DETAIL_COUNT = 24;

/** Lists and deletes the files on the glasses. */
export function createFileManager({hotspot, connections, files, store}) {
  /** Resolves with `{files, storage: {freeBytes, totalBytes}}`, newest file first. Each also has `downloadedBytes`. */
  function listFiles() {
    return hotspot.runOnHotspot(async (fileClient) => {
      const listedFiles = await addDownloadedBytes(await fileClient.listFiles(), files);
      const newestFiles = await fileClient.addDetails(listedFiles.slice(0, INITIAL_DETAIL_COUNT));
      return {
        files: [...newestFiles, ...listedFiles.slice(INITIAL_DETAIL_COUNT)],
        storage: await fileClient.fetchStorage(),
      };
    });
  }

  /** Resolves with `listedFiles`, each with its preview and duration. */
  function addDetails(listedFiles, signal) {
    return hotspot.runOnHotspot((fileClient) => fileClient.addDetails(listedFiles, signal));
  }

  async function refreshFileCount() {
    await connections.getConnection().requestFileCount();
  }

  /** Resolves with `{deletedFiles, failedFiles}`. */
  async function deleteFiles(selectedFiles) {
    const result = await hotspot.runOnHotspot((fileClient) => fileClient.deleteFiles(selectedFiles));
    await removePartialDownload(result.deletedFiles, files);
    const deletedIds = result.deletedFiles.map((file) => file.recordingId);
    selectRecordings(store.getState())
      .filter(({recordingId}) => deletedIds.includes(recordingId))
      .forEach(({localId}) => store.dispatch(glassesActions.recordingRemoved(localId)));
    // Without a BLE link, the next connection reads the count.
    refreshFileCount().catch(ignoreError);
    return result;
  }

  return {
    listFiles,
    addDetails,
    deleteFiles,
    addDownloadedBytes: (listedFiles) => addDownloadedBytes(listedFiles, files),
  };
}
