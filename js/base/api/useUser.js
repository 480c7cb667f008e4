import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {fetchUser} from './account';
import {useServices} from '../ServicesContext';
import {selectToken, selectUser, selectWorkspaceId, setUser} from './sessionSlice';

const USER_QUERY_KEY = ['user'];

/** @returns {import('./schema').User | null} The signed-in user as last known, also offline. */
export function useUser() {
  return useSelector(selectUser);
}

/** Refreshes the session's user at launch, in another workspace, and whenever USER_QUERY_KEY is invalidated. */
export function useUserRefresh() {
  const {api} = useServices();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const workspaceId = useSelector(selectWorkspaceId);
  useQuery({
    queryKey: [...USER_QUERY_KEY, token, workspaceId],
    queryFn: async ({signal}) => dispatch(setUser(await fetchUser(api, signal))).payload,
    enabled: token !== null,
  });
}
