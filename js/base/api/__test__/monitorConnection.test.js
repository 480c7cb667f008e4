import {QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {startServices} from '../../../../dev/testing/renderApp';
import {selectIsReachable} from '../connectionSlice';

function observeQuery({queryClient, api}, path) {
  const observer = new QueryObserver(queryClient, {queryKey: [path], queryFn: async () => (await api.get(path)).data});
  observer.subscribe(() => {});
  return observer;
}

async function startWithOutage() {
  const context = await startServices();
  const loadedQuery = observeQuery(context.services, '/me');
  await loadedQuery.refetch();
  context.backend.faults.isOffline = true;
  const failedQuery = observeQuery(context.services, '/sops');
  await failedQuery.refetch();
  return {...context, failedQuery};
}

async function endOutage({backend, platform, failedQuery}) {
  backend.faults.isOffline = false;
  platform.controls.setOnline(true);
  await waitFor(() => expect(failedQuery.getCurrentResult().isSuccess).toBe(true));
}

test('after an outage, only the queries that failed are fetched again', async () => {
  const context = await startWithOutage();
  context.backend.requests.length = 0;

  await endOutage(context);

  expect(context.backend.requests.map((request) => request.path)).toEqual(['/health', '/sops']);
});

test('the server stays reachable when only the system reports offline', async () => {
  const {services, backend, platform} = await startServices();

  platform.controls.setOnline(false);

  await waitFor(() => expect(backend.requests.map((request) => request.path)).toContain('/health'));
  expect(selectIsReachable(services.store.getState())).toBe(true);
});
