import {useQuery} from '@tanstack/react-query';
import {fetchRevision} from '../../../base/api/sops';
import {useServices} from '../../../base/ServicesContext';

/** The query of `{current, previous}`. A `previousRevision` of null or 0 gives a null `previous`. */
export function useRevisionPair(sopId, revision, previousRevision) {
  const {api} = useServices();
  return useQuery({
    queryKey: ['sopRevisions', sopId, revision, previousRevision],
    async queryFn() {
      const [current, previous] = await Promise.all([
        fetchRevision(api, sopId, revision),
        previousRevision ? fetchRevision(api, sopId, previousRevision) : null,
      ]);
      return {current, previous};
    },
  });
}
