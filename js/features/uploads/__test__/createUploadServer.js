export const createError = (status, code, fields) => ({status, body: {code, message: code, ...fields}});

/**
 * The upload protocol of server/openapi.yaml in memory. Unlike the preview's backend it keeps the bytes, checks
 * tokens, and stores a video only after it has been polled. `intercept(request, respond)` injects faults.
 */
export function createUploadServer() {
  const server = {
    parents: new Map(),
    uploads: new Map(),
    requests: [],
    sessionTokens: new Set(),
    lostWorkspaceIds: new Set(),
    uploadToken: 'upload-token',
    jobCount: 0,
    getJobResult: () => ({status: 'stored'}),
    intercept: (_request, respond) => respond(),
    sendRequest,
    runJobs: () => server.uploads.forEach(runJob),
    listRequests: (method) => server.requests.filter((request) => request.method === method),
  };

  const describe = ({id, offset, status, errorCode}) => ({status: 200, body: {id, offset, status, errorCode}});

  function createParent({body, token, headers}, extraFields) {
    server.parents.set(body.id, server.parents.get(body.id) ?? {...body, token, workspaceId: headers['Workspace-Id']});
    return {status: 201, body: {id: body.id, ...extraFields}};
  }

  function createUpload({body}) {
    if (!server.parents.has(body.parentId)) {
      return createError(404, 'not_found');
    }
    if (!server.uploads.has(body.id)) {
      server.uploads.set(body.id, {...body, offset: 0, status: 'receiving', chunks: []});
    }
    return describe(server.uploads.get(body.id));
  }

  function discardUpload({body: {parentId}}) {
    if (server.parents.get(parentId)?.video) {
      return createError(409, 'video_exists');
    }
    server.uploads.forEach((upload) => upload.parentId === parentId && server.uploads.delete(upload.id));
    return server.parents.delete(parentId) ? {status: 204} : createError(404, 'not_found');
  }

  function appendChunk(upload, {headers, body}) {
    if (Number(headers['Upload-Offset']) !== upload.offset) {
      return createError(409, 'offset_mismatch', {offset: upload.offset});
    }
    upload.chunks.push(body);
    upload.offset += body.length;
    if (upload.offset === upload.sizeBytes) {
      upload.status = 'received';
      server.jobCount += 1;
    }
    return describe(upload);
  }

  function runJob(upload) {
    if (upload.status === 'received') {
      Object.assign(upload, server.getJobResult(upload));
    }
    if (upload.status === 'stored') {
      server.parents.get(upload.parentId).video = Buffer.concat(upload.chunks);
    }
    return describe(upload);
  }

  function route(request) {
    const {method, path, token} = request;
    const [, collection, id] = path.split('/');
    if (collection === 'attempts') {
      return createParent(request, {uploadToken: server.uploadToken});
    }
    if (token !== server.uploadToken && !server.sessionTokens.has(token)) {
      return token?.startsWith('upload-') ? createError(404, 'not_found') : createError(401, 'unauthenticated');
    }
    if (server.lostWorkspaceIds.has(request.headers['Workspace-Id'])) {
      return createError(404, 'not_a_member');
    }
    if (method === 'POST') {
      return {'/sops': createParent, '/uploads': createUpload, '/uploads/discard': discardUpload}[path](request);
    }
    const upload = server.uploads.get(id);
    if (!upload) {
      return createError(404, 'not_found');
    }
    return method === 'PUT' ? appendChunk(upload, request) : runJob(upload);
  }

  async function sendRequest({method, url, headers, body, signal}) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const parsedBody = typeof body === 'string' ? JSON.parse(body) : body;
    const request = {method, path: new URL(url).pathname, headers, token, signal, body: parsedBody};
    server.requests.push(request);
    const response = await server.intercept(request, () => route(request));
    return {status: response.status, headers: {}, body: response.text ?? JSON.stringify(response.body) ?? ''};
  }

  return server;
}
