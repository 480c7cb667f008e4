import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import express from 'express';
import {startHttpServer, stopHttpServer} from '../../src/base/http/server.js';

async function startPendingRequest() {
  const server = await startHttpServer({host: '127.0.0.1', port: 0});
  const reply = fetch(`http://127.0.0.1:${server.address().port}`);
  const [, response] = await once(server, 'request');
  return {server, reply, response};
}

test('lets a request in flight finish at shutdown', async () => {
  const {server, reply, response} = await startPendingRequest();

  const shutdown = stopHttpServer(server);
  response.end('finished');

  assert.equal(await (await reply).text(), 'finished');
  await shutdown;
});

test('closes a request that outlasts the shutdown timeout', async () => {
  const {server, reply} = await startPendingRequest();

  await Promise.all([assert.rejects(reply), stopHttpServer(server, 1)]);
});

test("a request has the app's prototype before the app receives it", async (context) => {
  const app = express().get('/', (request, response) => response.json(request.query));
  const server = await startHttpServer({host: '127.0.0.1', port: 0}, app);
  context.after(() => stopHttpServer(server));
  let prototype;
  server.prependListener('request', (request) => (prototype = Object.getPrototypeOf(request)));

  const response = await fetch(`http://127.0.0.1:${server.address().port}/?name=value`);

  assert.equal(prototype, app.request);
  assert.deepEqual(await response.json(), {name: 'value'});
});
