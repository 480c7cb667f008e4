import {hashKey} from '@tanstack/react-query';
import {getCachedImageName} from '../components/useCachedImage';
import {selectWorkspaceId} from './sessionSlice';

const KEY_PREFIX = 'offlineCache.v2.';
const IMAGE_DIRECTORY = 'images';
const MEDIA_URL_FIELDS = ['videoUrl', 'thumbnailUrl'];

/** Returns the prefixes of the cached images of the videos in `json`. A video's images are all in its URL's directory. */
function listImagePrefixes(json) {
  const prefixes = [];
  JSON.parse(json, (field, value) => {
    if (value && MEDIA_URL_FIELDS.includes(field)) {
      prefixes.push(getCachedImageName(value.replace(/[^/?]*(\?.*)?$/, '')));
    }
    return value;
  });
  return prefixes;
}

/**
 * Stores the data of queries that have `meta: {isAvailableOffline: true}` under the selected workspace, and restores it
 * when they are next used. Each query has its own storage entry, because Android cannot read an entry above 2 MB.
 */
export function createOfflineCache({queryClient, store, platform: {storage, files, crashReports}}) {
  let pendingOperation = Promise.resolve();

  const getEntryKey = (queryHash, workspaceId = selectWorkspaceId(store.getState())) =>
    `${KEY_PREFIX}${workspaceId}.${queryHash}`;
  const listEntryKeys = async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  // Operations run in order, so that a write never lands after the `clear` that follows it.
  function enqueueOperation(operation) {
    pendingOperation = pendingOperation.then(operation).catch(crashReports.recordError);
    return pendingOperation;
  }

  async function restoreEntry(query, entryKey) {
    const data = JSON.parse(await storage.getItem(entryKey));
    const isCurrent = queryClient.getQueryCache().get(query.queryHash) === query;
    if (data && isCurrent && query.state.data === undefined) {
      queryClient.setQueryData(query.queryKey, data, {updatedAt: 0});
    }
  }

  function handleCacheEvent({type, action, query}) {
    // A request of the previous workspace can end after its query was removed.
    if (!query.meta?.isAvailableOffline || queryClient.getQueryCache().get(query.queryHash) !== query) {
      return;
    }
    const entryKey = getEntryKey(query.queryHash);
    if (type === 'added') {
      enqueueOperation(() => restoreEntry(query, entryKey));
    } else if (action?.type === 'success') {
      const {data} = query.state;
      enqueueOperation(() => storage.setItem(entryKey, JSON.stringify(data)));
    } else if (action?.type === 'error' && action.error.status === 404) {
      removeEntry(query.queryKey);
    }
  }

  async function removeEntryWithImages(entryKey) {
    const prefixes = listImagePrefixes(await storage.getItem(entryKey));
    const imageNames = (await files.list(IMAGE_DIRECTORY)).filter((name) =>
      prefixes.some((prefix) => name.startsWith(prefix)),
    );
    await Promise.all(imageNames.map((name) => files.remove(name)));
    await storage.removeItem(entryKey);
  }

  function removeEntry(queryKey) {
    const entryKey = getEntryKey(hashKey(queryKey));
    return enqueueOperation(() => removeEntryWithImages(entryKey));
  }

  /** Returns the stored data of the selected workspace's queries whose key starts with `queryName`. */
  async function readEntries(queryName) {
    const prefix = getEntryKey(`["${queryName}",`);
    await pendingOperation;
    const entries = await Promise.all((await listEntryKeys(prefix)).map((key) => storage.getItem(key)));
    return entries.map((entry) => JSON.parse(entry)).filter(Boolean);
  }

  function keepOnlyWorkspaces(workspaceIds) {
    const keptPrefixes = workspaceIds.map((workspaceId) => getEntryKey('', workspaceId));
    return enqueueOperation(async () => {
      for (const entryKey of await listEntryKeys(KEY_PREFIX)) {
        if (!keptPrefixes.some((prefix) => entryKey.startsWith(prefix))) {
          await removeEntryWithImages(entryKey);
        }
      }
    });
  }

  function clearEntries() {
    return enqueueOperation(async () => {
      await Promise.all((await listEntryKeys(KEY_PREFIX)).map((key) => storage.removeItem(key)));
      await files.remove(IMAGE_DIRECTORY);
    });
  }

  const start = () => queryClient.getQueryCache().subscribe(handleCacheEvent);
  return {start, readEntries, removeEntry, keepOnlyWorkspaces, clearEntries};
}
