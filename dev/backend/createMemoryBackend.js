import {match} from 'path-to-regexp';
import {addFaults} from './addFaults';
import {createGeneratedFields, createSopRecord, createUserRecord} from './records';
import {
  createAccountRoutes,
  createAssessmentRoutes,
  createErrorReply,
  createSopRoutes,
  createUploadRoutes,
} from './routes';

/**
 * The spec's main calls for one account, in memory, with canned steps and scores. Any password or code signs in.
 * `on('GET /sops/:id', handler)` adds or replaces a route; a handler returns `{status = 200, body}`.
 */
export function createMemoryBackend(userFields) {
  const state = {
    user: createUserRecord(userFields),
    sops: new Map(),
    uploads: new Map(),
    assessments: new Map(),
    attempts: new Map(),
  };
  const handlers = {
    ...createAccountRoutes(state),
    ...createSopRoutes(state),
    ...createUploadRoutes(state),
    ...createAssessmentRoutes(state),
  };
  const requests = [];

  function routeRequest(request) {
    for (const [route, handleRequest] of Object.entries(handlers)) {
      const [method, pathPattern] = route.split(' ');
      const pathMatch = method === request.method && match(pathPattern)(request.path);
      if (pathMatch) {
        return handleRequest({...request, params: pathMatch.params});
      }
    }
    return createErrorReply(404, 'not_found');
  }

  async function sendRequest({method, url, headers = {}, body}) {
    const {pathname, searchParams} = new URL(url);
    const request = {
      method,
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers,
      body: typeof body === 'string' && headers['Content-Type'] !== 'text/plain' ? JSON.parse(body) : body,
    };
    requests.push(request);
    const reply = await routeRequest(request);
    return {
      status: reply.status ?? 200,
      headers: {},
      body: typeof reply.body === 'string' ? reply.body : (JSON.stringify(reply.body) ?? ''),
    };
  }

  function addSop(fields) {
    const sop = createSopRecord({ownerId: state.user.id, ...createGeneratedFields(), ...fields});
    state.sops.set(sop.id, sop);
    return sop;
  }

  return {
    ...state,
    ...addFaults(sendRequest),
    routes: Object.keys(handlers),
    requests,
    addSop,
    on: (route, handler) => (handlers[route] = handler),
  };
}
