import {useQuery} from '@tanstack/react-query';
import {fetchFrames} from '../../../base/api/sops';
import {useServices} from '../../../base/ServicesContext';
import {useSop} from '../useSop';

/** The query of the frames that a step can use as its image. */
export function useFrames(sopId) {
  const {api} = useServices();
  const videoId = useSop(sopId).data?.videoAssetId;
  return useQuery({queryKey: ['sopFrames', sopId, videoId], queryFn: () => fetchFrames(api, sopId)});
}
