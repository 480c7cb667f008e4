import {getDirectoryName, getIdentityName, RECORDINGS_DIRECTORY} from './fileNames';
import {findVersion1Identity, parseUploads, serializeUploads} from './storedFormat';
import {uploadActions} from './uploadsSlice';

const STORAGE_KEY = 'uploads';
const UNREADABLE_STORAGE_KEY = 'unreadableUploads';
// Stored beside the video too, so that its owner is known when the list is lost.
const IDENTITY_FIELDS = [
  'id',
  'kind',
  'ownerId',
  'workspaceId',
  'createdAt',
  'originalName',
  'title',
  'replacedSopId',
  'assessmentId',
  'inviteToken',
  'revision',
];

/** The uploads in the store. Each change resolves once it has also been written to storage. */
export function createUploadRepository({store, platform: {storage, files, crashReports}}) {
  const listUploads = () => Object.values(store.getState().uploads.byId);
  const getUpload = (id) => store.getState().uploads.byId[id];
  let loading = null;
  let lastWrite = Promise.resolve();

  const writeIdentity = (upload) =>
    files.writeText(getIdentityName(upload.id), JSON.stringify(upload, IDENTITY_FIELDS));

  async function readStorage() {
    const text = await storage.getItem(STORAGE_KEY);
    try {
      store.dispatch(uploadActions.addUploads(text ? await parseUploads(text, files) : []));
    } catch (error) {
      // The next write would replace the only copy of these recordings' titles and markers.
      await storage.setItem(UNREADABLE_STORAGE_KEY, text);
      crashReports.recordError(error);
    }
  }

  /** Reads storage once; a failed read is repeated by the next call. */
  function loadUploads() {
    loading ??= readStorage().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  // Writes are serialized, so that an earlier state never replaces a later one.
  function applyChange(action) {
    store.dispatch(action);
    const write = lastWrite.then(loadUploads).then(() => storage.setItem(STORAGE_KEY, serializeUploads(listUploads())));
    lastWrite = write.catch(() => {});
    return write;
  }

  async function addUpload(identity) {
    const upload = {status: 'recording', markerSecs: [], durationSec: null, ...identity};
    await applyChange(uploadActions.addUploads([upload]));
    await writeIdentity(upload);
  }

  /** Returns true when it has added an entry for directory `id`. A video whose owner is unknown is given to nobody. */
  async function reconcileDirectory(id) {
    const hasIdentity = Boolean(await files.getSize(getIdentityName(id)));
    const upload = getUpload(id);
    if (upload) {
      if (!hasIdentity) {
        await writeIdentity(upload);
      }
      return false;
    }
    // Version 1 wrote no identity files.
    const identity = hasIdentity
      ? JSON.parse(await files.readText(getIdentityName(id)))
      : findVersion1Identity((await storage.getItem(UNREADABLE_STORAGE_KEY)) ?? '', id);
    if (identity) {
      await addUpload(identity);
    }
    return identity !== null;
  }

  /** Gives each recording both an entry and an identity file, from whichever it has. Returns the new entries. */
  async function reconcileDirectories() {
    const ids = [...new Set((await files.list(RECORDINGS_DIRECTORY)).map((name) => name.split('/')[1]))];
    const restoredIds = [];
    for (const id of ids) {
      await reconcileDirectory(id).then((isRestored) => isRestored && restoredIds.push(id), crashReports.recordError);
    }
    return restoredIds.map(getUpload);
  }

  const removeFiles = (id) => files.remove(getDirectoryName(id));

  return {
    loadUploads,
    listUploads,
    getUpload,
    addUpload,
    reconcileDirectories,
    removeFiles,
    dispatchEvent: (id, event) => applyChange(uploadActions.applyUploadEvent({id, event})),
    setProgress: (id, progress) => store.dispatch(uploadActions.setProgress({id, ...progress})),

    /** Deletes the files first: an interruption then leaves a visible upload rather than an unlisted video. */
    async removeUpload(id) {
      await removeFiles(id);
      await applyChange(uploadActions.removeUpload(id));
    },
  };
}
