import {createErrorReply} from '../../../../dev/backend/routes';
import {startServices} from '../../../../dev/testing/renderApp';
import {selectToken, startSession} from '../sessionSlice';
import {selectIsReachable} from '../connectionSlice';

async function startWithReply(createReply) {
  const {services, backend} = await startServices();
  backend.on('GET /subject', createReply);
  return {...services, backend};
}

test('sends the session token', async () => {
  const {api, store, backend} = await startWithReply(() => ({body: {}}));

  await api.get('/subject');

  expect(backend.requests.at(-1).headers.Authorization).toBe(`Bearer ${selectToken(store.getState())}`);
});

test('sends no token when the request sets Authorization to false', async () => {
  const {api, backend} = await startWithReply(() => ({body: {}}));

  await api.get('/subject', {headers: {Authorization: false}});

  expect(backend.requests.at(-1).headers).not.toHaveProperty('Authorization');
});

test('takes a HEAD reply, which has no body, as the server’s', async () => {
  const {api, store, backend} = await startWithReply();
  backend.on('HEAD /subject', () => ({}));

  await api.head('/subject');

  expect(selectIsReachable(store.getState())).toBe(true);
});

test('keeps the Workspace-Id that a request sets', async () => {
  const {api, backend} = await startWithReply(() => ({body: {}}));

  await api.get('/subject', {headers: {'Workspace-Id': 'other'}});

  expect(backend.requests.at(-1).headers['Workspace-Id']).toBe('other');
});

test.each([401, 403])('ends the session on status %i', async (status) => {
  const {api, store} = await startWithReply(() => createErrorReply(status, 'unauthenticated'));

  await expect(api.get('/subject')).rejects.toMatchObject({status});

  expect(selectToken(store.getState())).toBeNull();
});

test('keeps the session on a late 401 for a previous token', async () => {
  const {api, store, backend} = await startWithReply(() => {
    store.dispatch(startSession({token: 'next-token', user: backend.user}));
    return createErrorReply(401, 'unauthenticated');
  });

  await expect(api.get('/subject')).rejects.toMatchObject({status: 401});

  expect(selectToken(store.getState())).toBe('next-token');
});

test("rejects with the server's code and fields", async () => {
  const {api} = await startWithReply(() => createErrorReply(409, 'stale_revision', {revision: 3}));

  await expect(api.get('/subject')).rejects.toMatchObject({code: 'stale_revision', body: {revision: 3}});
});

test("treats a proxy's HTML error page as an outage", async () => {
  const {api} = await startWithReply(() => ({status: 502, body: '<h1>Bad Gateway</h1>'}));

  await expect(api.get('/subject')).rejects.toMatchObject({code: 'service_unavailable'});
});

test.each([
  ['an HTML page', '<h1>Sign in to the Wi-Fi</h1>'],
  ['no body', undefined],
])('treats status 200 with %s as no response', async (_description, body) => {
  const {api} = await startWithReply(() => ({status: 200, body}));

  await expect(api.get('/subject')).rejects.toMatchObject({code: 'network_unreachable'});
});

test('marks the server unreachable when a request gets no response', async () => {
  const {api, store, backend} = await startWithReply(() => ({body: {}}));
  backend.faults.isOffline = true;

  await expect(api.get('/subject')).rejects.toMatchObject({code: 'network_unreachable'});

  expect(selectIsReachable(store.getState())).toBe(false);
});

test("asks for the app's language", async () => {
  const {services, backend} = await startServices({platformOptions: {languageTag: 'fr-CA'}});

  await services.api.get('/me');

  expect(backend.requests.at(-1).headers['Accept-Language']).toBe('fr-CA');
});
