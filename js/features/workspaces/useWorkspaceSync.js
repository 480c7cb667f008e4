import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectToken, selectWorkspaceId, selectWorkspaces, setWorkspaces} from '../../base/api/sessionSlice';
import {fetchWorkspaces} from '../../base/api/workspaces';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {getWorkspaceName} from './useWorkspace';

export const WORKSPACES_QUERY_KEY = ['workspaces'];
const MEMBERSHIP_ERROR_CODES = ['not_a_member', 'role_required'];

/**
 * Keeps the session's workspaces current: at launch, when WORKSPACES_QUERY_KEY is invalidated, and when a reply shows
 * that a membership has changed. Removes the offline copies of a workspace that the user is no longer in.
 */
export function useWorkspaceSync() {
  const {api, store, queryClient, offlineCache} = useServices();
  const {getText} = useLocale();
  const token = useSelector(selectToken);
  const workspaceId = useSelector(selectWorkspaceId);

  async function syncWorkspaces({signal}) {
    const workspaces = await fetchWorkspaces(api, signal);
    const workspaceIds = workspaces.map(({id}) => id);
    const lostWorkspace = selectWorkspaces(store.getState()).find(({id}) => !workspaceIds.includes(id));
    store.dispatch(setWorkspaces(workspaces));
    offlineCache.keepOnlyWorkspaces(workspaceIds);
    if (lostWorkspace) {
      showToast(getText('workspaces.membershipEnded', {name: getWorkspaceName(lostWorkspace, getText)}), 'info');
    }
    return workspaces;
  }

  useQuery({queryKey: [...WORKSPACES_QUERY_KEY, token, workspaceId], queryFn: syncWorkspaces, enabled: token !== null});

  useEffect(() => {
    const interceptorId = api.interceptors.response.use(null, async (error) => {
      if (MEMBERSHIP_ERROR_CODES.includes(error.code)) {
        // Awaited, so that the screen closes instead of showing its resource as deleted.
        await queryClient.invalidateQueries({queryKey: WORKSPACES_QUERY_KEY}, {cancelRefetch: false});
      }
      throw error;
    });
    return () => api.interceptors.response.eject(interceptorId);
  }, [api, queryClient]);
}
