import {useQuery} from '@tanstack/react-query';
import {fetchTags} from '../../../base/api/tags';
import {useServices} from '../../../base/ServicesContext';

export const TAGS_QUERY_KEY = ['tags'];

/** The query of the workspace's tags. It is available offline. */
export function useTags() {
  const {api} = useServices();
  return useQuery({queryKey: TAGS_QUERY_KEY, queryFn: () => fetchTags(api), meta: {isAvailableOffline: true}});
}

/** The tag's number of SOPs, and whether it is shared. */
export function describeTag({sopCount, shareUrl}, getText) {
  return [getText('tags.sopCount', {count: sopCount}), shareUrl && getText('tags.shared')].filter(Boolean).join(' · ');
}
