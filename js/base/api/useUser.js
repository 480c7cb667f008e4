import {useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {fetchUser} from './account';
import {useServices} from '../ServicesContext';
import {selectToken, selectUser, setUser} from './sessionSlice';

const USER_QUERY_KEY = ['user'];

/** @returns {import('./schema').User | null} The signed-in user as last known, also offline. */
export function useUser() {
  return useSelector(selectUser);
}

/** Refreshes the session's user at launch and whenever USER_QUERY_KEY is invalidated. */
export function useUserRefresh() {
  const {api} = useServices();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  useQuery({
    queryKey: [...USER_QUERY_KEY, token],
    queryFn: async () => dispatch(setUser(await fetchUser(api))).payload,
    enabled: token !== null,
  });
}
