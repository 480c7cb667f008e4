import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useIsOffline} from '../../base/api/connectionSlice';
import {listPageItems} from '../../base/api/pagedQuery';
import {useServices} from '../../base/ServicesContext';
import {filterSops} from './filterSops';

/** The SOPs that open offline come first, with `isSaved`, and then the rest of the last loaded list. */
async function readStoredSops(offlineCache) {
  const [savedSops, lists] = await Promise.all([offlineCache.readEntries('sop'), offlineCache.readEntries('sops')]);
  const savedIds = new Set(savedSops.map(({id}) => id));
  savedSops.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  return [
    ...savedSops.map(({captions, transcript, ...sop}) => ({...sop, isSaved: true})),
    ...lists.flatMap(listPageItems).filter(({id}) => !savedIds.has(id)),
  ];
}

/** Offline, returns the SOPs on this phone that match. Returns null online, and when the phone has none. */
export function useOfflineSops({query, publishingState, tagId}) {
  const {offlineCache} = useServices();
  const isOffline = useIsOffline();
  const {data: sops} = useQuery({
    queryKey: ['storedSops'],
    queryFn: () => readStoredSops(offlineCache),
    enabled: isOffline,
    staleTime: 0,
  });
  return useMemo(
    () => (isOffline && sops?.length > 0 ? filterSops(sops, {query, publishingState, tagId}) : null),
    [isOffline, sops, query, publishingState, tagId],
  );
}
