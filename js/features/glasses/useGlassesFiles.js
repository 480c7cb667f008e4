import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../base/ServicesContext';
import {getConnectionErrorCode, getErrorCode} from './problems';
import {useFileDetails} from './useFileDetails';
import {useGlassesState} from './useGlassesState';
import {useIsForeground} from './useIsForeground';

const QUERY_KEY = ['glassesFiles'];

/**
 * Lists the files on the glasses, and stays on their hotspot while the screen is visible.
 * `listing` is `{files, storage}`. It is undefined while loading, and when there is a `errorCode`.
 * The list passes its `onViewableItemsChanged` events to `handleViewableItems`.
 */
export function useGlassesFiles() {
  const {glasses} = useServices();
  const queryClient = useQueryClient();
  const connectionErrorCode = getConnectionErrorCode(useGlassesState());
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => (isVisible ? glasses.retainHotspot() : undefined), [glasses, isVisible]);

  // A fetch takes the phone off the internet, so nothing but the user may repeat it.
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => glasses.listFiles(),
    enabled: connectionErrorCode === null && isFocused,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const fetchErrorCode = error && !isFetching ? getErrorCode(error) : null;
  const errorCode = data && !fetchErrorCode ? null : (connectionErrorCode ?? fetchErrorCode);

  function updateFiles(update) {
    queryClient.setQueryData(QUERY_KEY, (listing) => listing && {...listing, files: update(listing.files)});
  }

  const listing = errorCode ? undefined : data;
  const handleViewableItems = useFileDetails({files: listing?.files ?? [], updateFiles, isEnabled: isVisible});

  return {listing, errorCode, isFetching, refetch: () => refetch(), updateFiles, handleViewableItems};
}
