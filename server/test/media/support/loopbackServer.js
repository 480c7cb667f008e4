import {once} from 'node:events';
import http from 'node:http';

/** Serves `handleRequest` on a free loopback port until the test of `context` ends, and returns its URL. */
export async function startLoopbackServer(context, handleRequest) {
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
