import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';

/**
 * Stands in for iOS's background session, between the app and the server at `serverUrl`. It takes the whole body of the
 * first PUT and sends half. `heldRequest` then resolves with `{sentBytes, finish, drop}`, which work without the app.
 */
export async function startUploadRelay(serverUrl) {
  const offsets = [];
  let holdRequest;
  const heldRequest = new Promise((resolve) => (holdRequest = resolve));

  const relay = createServer(async (request, response) => {
    const {method, url, headers} = request;
    const body = await readBuffer(request);
    const forwarded = createRequest(`${serverUrl}${url}`, {method, headers, agent: false});
    forwarded.on('response', (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)));
    // Closing the browser's connection too would make Chromium repeat the request.
    forwarded.on('error', () => {});
    if (method !== 'PUT' || offsets.push(Number(headers['upload-offset'])) > 1) {
      forwarded.end(body);
      return;
    }
    const sentBytes = Math.floor(body.length / 2);
    forwarded.write(body.subarray(0, sentBytes), () =>
      holdRequest({sentBytes, finish: () => forwarded.end(body.subarray(sentBytes)), drop: () => forwarded.destroy()}),
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    offsets,
    heldRequest,
    close: () => relay.close().closeAllConnections(),
  };
}
