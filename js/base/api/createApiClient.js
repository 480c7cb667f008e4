import axios from 'axios';
import {expireSession, selectToken, selectWorkspaceId} from './sessionSlice';
import {ApiError} from './ApiError';
import {setIsReachable} from './connectionSlice';

const REQUEST_TIMEOUT_MS = 20_000;
export const SESSION_REJECTED_STATUSES = [401, 403];

/** A proxy or captive portal can answer any request with status 200 and a page of its own. */
function hasExpectedBody({status, headers, data, config}) {
  if (config.responseType === 'text' || config.method === 'head') {
    return !headers.get('Content-Type')?.includes('html');
  }
  return typeof data === 'object' || (status !== 200 && !data);
}

/**
 * Returns the axios instance for the backend. It adds the session token and workspace, unless the request sets its own
 * Authorization header (`false` sends none), and rejects with an ApiError.
 */
export function createApiClient({apiUrl, store, httpAdapter, getLanguageTag}) {
  const api = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter});

  api.interceptors.request.use((config) => {
    config.headers.set('Accept-Language', getLanguageTag());
    const token = selectToken(store.getState());
    if (token && !config.headers.has('Authorization')) {
      config.headers.set('Authorization', `Bearer ${token}`);
      config.headers.set('Workspace-Id', selectWorkspaceId(store.getState()), false);
    }
    return config;
  });

  function handleResponse(response) {
    const isFromServer = hasExpectedBody(response);
    store.dispatch(setIsReachable(isFromServer));
    if (!isFromServer) {
      throw new ApiError();
    }
    return response;
  }

  function handleError(error) {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    const {response, config} = error;
    store.dispatch(setIsReachable(Boolean(response)));
    const authorization = config.headers.get('Authorization');
    if (authorization && SESSION_REJECTED_STATUSES.includes(response?.status)) {
      store.dispatch(expireSession(authorization.replace('Bearer ', '')));
    }
    throw new ApiError({status: response?.status, body: response?.data});
  }

  api.interceptors.response.use(handleResponse, handleError);
  return api;
}
