import {once} from 'node:events';
import {createServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import serveStatic from 'serve-static';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function startPreviewServer() {
  const serveFile = serveStatic(PREVIEW_DIRECTORY, {maxAge: '1h'});
  const server = createServer((request, response) => serveFile(request, response, () => response.writeHead(404).end()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
