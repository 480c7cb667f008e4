import {hashKey} from '@tanstack/react-query';

const KEY_PREFIX = 'offlineCache.v1.';
const IMAGE_DIRECTORY = 'images';

const getEntryKey = (queryHash) => KEY_PREFIX + queryHash;

/**
 * Stores the data of queries that have `meta: {isAvailableOffline: true}`, and restores it when they are next used.
 * Each query has its own storage entry, because Android cannot read an entry above 2 MB.
 */
export function createOfflineCache({queryClient, platform: {storage, files, crashReports}}) {
  let pendingOperation = Promise.resolve();

  // Operations run in order, so that a write never lands after the `clear` that follows it.
  function enqueueOperation(operation) {
    pendingOperation = pendingOperation.then(operation).catch(crashReports.recordError);
    return pendingOperation;
  }

  async function restoreEntry(query) {
    const data = JSON.parse(await storage.getItem(getEntryKey(query.queryHash)));
    const isCurrent = queryClient.getQueryCache().get(query.queryHash) === query;
    if (data && isCurrent && query.state.data === undefined) {
      queryClient.setQueryData(query.queryKey, data, {updatedAt: 0});
    }
  }

  function handleCacheEvent({type, action, query}) {
    if (!query.meta?.isAvailableOffline) {
      return;
    }
    if (type === 'added') {
      enqueueOperation(() => restoreEntry(query));
    } else if (action?.type === 'success') {
      const {data} = query.state;
      enqueueOperation(() => storage.setItem(getEntryKey(query.queryHash), JSON.stringify(data)));
    } else if (action?.type === 'error' && action.error.status === 404) {
      removeEntry(query.queryKey);
    }
  }

  function removeEntry(queryKey) {
    return enqueueOperation(() => storage.removeItem(getEntryKey(hashKey(queryKey))));
  }

  function clearEntries() {
    return enqueueOperation(async () => {
      const entryKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      await Promise.all(entryKeys.map((key) => storage.removeItem(key)));
      await files.remove(IMAGE_DIRECTORY);
    });
  }

  return {start: () => queryClient.getQueryCache().subscribe(handleCacheEvent), removeEntry, clearEntries};
}
