import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../base/ServicesContext';
import {getConnectionProblemCode, getProblemCode} from './problems';
import {useFileDetails} from './useFileDetails';
import {useGlassesState} from './useGlassesState';
import {useIsForeground} from './useIsForeground';

const QUERY_KEY = ['glassesFiles'];

/**
 * Lists the files on the glasses, and stays on their hotspot while the screen is visible.
 * `listing` is `{files, storage}`. It is undefined while loading, and when there is a `problemCode`.
 * The list passes its `onViewableItemsChanged` events to `handleViewableItems`.
 */
export function useGlassesFiles() {
  const {glasses} = useServices();
  const queryClient = useQueryClient();
  const connectionProblemCode = getConnectionProblemCode(useGlassesState());
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => (isVisible ? glasses.retainHotspot() : undefined), [glasses, isVisible]);

  // A fetch takes the phone off the internet, so nothing but the user may repeat it.
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => glasses.listFiles(),
    enabled: connectionProblemCode === null && isFocused,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const fetchProblemCode = error && !isFetching ? getProblemCode(error) : null;
  const problemCode = data && !fetchProblemCode ? null : (connectionProblemCode ?? fetchProblemCode);

  function updateFiles(update) {
    queryClient.setQueryData(QUERY_KEY, (listing) => listing && {...listing, files: update(listing.files)});
  }

  const listing = problemCode ? undefined : data;
  const handleViewableItems = useFileDetails({files: listing?.files ?? [], updateFiles, isEnabled: isVisible});

  return {listing, problemCode, isFetching, refetch: () => refetch(), updateFiles, handleViewableItems};
}
