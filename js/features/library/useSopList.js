import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchSopPage} from '../../base/api/library';
import {createPagedQueryOptions, listPageItems} from '../../base/api/pagedQuery';
import {useServices} from '../../base/ServicesContext';

const POLL_INTERVALS_MS = {processing: 1000, uploading: 10_000};

function getPollInterval({state}) {
  const statuses = listPageItems(state.data).map((sop) => sop.status);
  const pendingStatus = Object.keys(POLL_INTERVALS_MS).find((status) => statuses.includes(status));
  return pendingStatus && !state.error ? POLL_INTERVALS_MS[pendingStatus] * state.data.pages.length : false;
}

/** The pages of the workspace's SOPs that match `query`. With `isPolled` they refresh while one is unfinished. */
export function useSopList(query, {publishingState, tagId, isPolled = false} = {}) {
  const {api} = useServices();
  const result = useInfiniteQuery({
    // An undefined filter is not part of the key, so the whole list keeps its offline entry when a filter is added.
    queryKey: ['sops', {query: query || undefined, publishingState, tagId}],
    ...createPagedQueryOptions((page) => fetchSopPage(api, {query, publishingState, tagId, ...page})),
    placeholderData: keepPreviousData,
    refetchInterval: isPolled && getPollInterval,
    meta: {isAvailableOffline: query === '' && !publishingState && !tagId},
  });
  const sops = useMemo(() => listPageItems(result.data), [result.data]);
  return {sops, result};
}
