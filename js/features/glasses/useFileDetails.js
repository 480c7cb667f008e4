import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../base/ServicesContext';
import {ignoreError} from './async';
import {INITIAL_DETAIL_COUNT} from './service/fileManager';

/**
 * Loads the previews and durations of older `files` when they scroll into view, while `isEnabled`.
 * Returns the list's `onViewableItemsChanged` handler.
 */
export function useFileDetails({files, updateFiles, isEnabled}) {
  const {glasses} = useServices();
  const [visibleIds, setVisibleIds] = useState([]);
  const missingIndex = files.findLastIndex((file) => !file.hasDetails && visibleIds.includes(file.fileId));
  const requiredCount = isEnabled && missingIndex !== -1 ? getDetailCount(missingIndex) : 0;

  const loadDetails = useEffectEvent(async (signal) => {
    const detailedFiles = await glasses.addDetails(files.slice(0, requiredCount), signal);
    const filesById = new Map(detailedFiles.map((file) => [file.fileId, file]));
    updateFiles((listedFiles) =>
      listedFiles.map((file) => (file.hasDetails ? file : (filesById.get(file.fileId) ?? file))),
    );
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (requiredCount > 0) {
      // A file without details keeps its placeholder, and its import reads the duration.
      loadDetails(abortController.signal).catch(ignoreError);
    }
    return () => abortController.abort();
  }, [requiredCount]);

  return useCallback(({viewableItems}) => setVisibleIds(viewableItems.map(({item}) => item.fileId)), []);
}

// Each request also returns all newer files, so the count doubles to bound the repeated transfer.
function getDetailCount(fileIndex) {
  let count = INITIAL_DETAIL_COUNT;
  while (count <= fileIndex) {
    count *= 2;
  }
  return count;
}
