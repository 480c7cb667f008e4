import {useQuery} from '@tanstack/react-query';
import {fetchFrames} from '../../../base/api/sops';
import {useServices} from '../../../base/ServicesContext';

/** The query of the frames that a step can use as its image. */
export function useFrames(sopId) {
  const {api} = useServices();
  return useQuery({queryKey: ['sopFrames', sopId], queryFn: () => fetchFrames(api, sopId)});
}
