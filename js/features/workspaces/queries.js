import {useMutation, useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {selectWorkspaceId} from '../../base/api/sessionSlice';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {WORKSPACES_QUERY_KEY} from './useWorkspaceSync';

/** The query of one of the selected workspace's lists. `fetchList` takes `(api, workspaceId)`. */
export function useWorkspaceList(listName, fetchList) {
  const {api} = useServices();
  const workspaceId = useSelector(selectWorkspaceId);
  return useQuery({
    queryKey: [...WORKSPACES_QUERY_KEY, listName],
    queryFn: () => fetchList(api, workspaceId),
    staleTime: 0,
  });
}

/** Returns a function that calls `sendRequest(api, workspaceId, variables)`, then refetches the workspaces and their lists. */
export function useWorkspaceRequest(sendRequest) {
  const {api, queryClient} = useServices();
  const workspaceId = useSelector(selectWorkspaceId);
  return async function changeWorkspace(variables) {
    const result = await sendRequest(api, workspaceId, variables);
    await queryClient.invalidateQueries({queryKey: WORKSPACES_QUERY_KEY});
    return result;
  };
}

/** useWorkspaceRequest as a mutation, which shows its error as a toast. */
export function useWorkspaceMutation(sendRequest, options) {
  const {getErrorText} = useLocale();
  const {queryClient} = useServices();
  return useMutation({
    mutationFn: useWorkspaceRequest(sendRequest),
    onError(error) {
      showToast(getErrorText(error), 'error');
      // Another admin may have changed the same member or invitation.
      queryClient.invalidateQueries({queryKey: WORKSPACES_QUERY_KEY});
    },
    ...options,
  });
}
