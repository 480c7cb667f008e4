import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchSopPage} from '../api/library';
import {useServices} from '../ServicesContext';

const POLL_INTERVALS_MS = {processing: 1000, uploading: 10_000};

const listSops = (data) => data?.pages.flatMap((page) => page.items) ?? [];

function getPollInterval({state}) {
  const statuses = listSops(state.data).map((sop) => sop.status);
  const pendingStatus = Object.keys(POLL_INTERVALS_MS).find((status) => statuses.includes(status));
  return pendingStatus && !state.error ? POLL_INTERVALS_MS[pendingStatus] * state.data.pages.length : false;
}

/** The pages of the user's SOPs that match `query`, polled while one of them is unfinished and the screen is shown. */
export function useSopList(query) {
  const {api} = useServices();
  const result = useInfiniteQuery({
    queryKey: ['sops', query],
    queryFn: ({pageParam, signal}) => fetchSopPage(api, {query, cursor: pageParam ?? undefined, signal}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: useIsFocused() && getPollInterval,
    meta: {isAvailableOffline: query === ''},
  });
  const sops = useMemo(() => listSops(result.data), [result.data]);
  return {sops, result};
}
