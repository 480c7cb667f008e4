import {getDirectoryName} from './fileNames';
import {uploadActions} from './uploadsSlice';

const STORAGE_KEY = 'uploads';
const FORMAT_VERSION = 1;

function parseUploads(text) {
  const {version, uploads} = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`stored uploads have version ${version}, expected ${FORMAT_VERSION}`);
  }
  return uploads;
}

/** The uploads in the store. Each change resolves once it has also been written to storage. */
export function createUploadRepository({store, platform: {storage, files, crashReports}}) {
  const list = () => Object.values(store.getState().uploads.byId);
  let loading = null;
  let lastWrite = Promise.resolve();

  async function readStorage() {
    const text = await storage.getItem(STORAGE_KEY);
    try {
      store.dispatch(uploadActions.loadUploads(text ? parseUploads(text) : []));
    } catch (error) {
      // The next write would replace the only index of these recordings.
      await storage.setItem(`${STORAGE_KEY}.unreadable`, text);
      crashReports.recordError(error);
    }
  }

  /** Reads storage once; a failed read is repeated by the next call. */
  function load() {
    loading ??= readStorage().catch((error) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  // Writes are serialized, so that an earlier state never replaces a later one.
  function applyChange(action) {
    store.dispatch(action);
    const write = lastWrite
      .then(load)
      .then(() => storage.setItem(STORAGE_KEY, JSON.stringify({version: FORMAT_VERSION, uploads: list()})));
    lastWrite = write.catch(() => {});
    return write;
  }

  const removeFiles = (id) => files.remove(getDirectoryName(id));

  return {
    load,
    list,
    removeFiles,
    get: (id) => store.getState().uploads.byId[id],
    add: (upload) => applyChange(uploadActions.addUpload(upload)),
    update: (id, changes) => applyChange(uploadActions.updateUpload({id, changes})),
    setProgress: (id, progress) => store.dispatch(uploadActions.setProgress({id, ...progress})),

    /** Deletes the files first: an interruption then leaves a visible upload rather than an unlisted video. */
    async remove(id) {
      await removeFiles(id);
      await applyChange(uploadActions.removeUpload(id));
    },
  };
}
