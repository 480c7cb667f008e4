import {once} from 'node:events';
import {createServer} from 'node:http';

const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60 * 1000;
// Longer than the usual 60 s of a reverse proxy, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10 * 1000;
const SHUTDOWN_POLL_INTERVAL_MS = 100;

/** Starts listening. The caller attaches a 'request' listener. */
export async function startHttpServer({host, port}) {
  const server = createServer({requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS});
  server.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');
  return server;
}

/** Stops accepting connections, and gives requests in flight `timeoutMs` to finish. */
export async function stopHttpServer(server, timeoutMs = SHUTDOWN_TIMEOUT_MS) {
  const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
