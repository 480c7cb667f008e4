import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {createMediaUrls, createMemberGrant, URL_PERIOD_SEC} from '../../src/features/videos/mediaUrls.js';
import {fetchStatus} from '../support/assertions.js';
import {getRequestPath} from '../support/deployment.js';
import {createReadySop, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const PERIOD_MS = URL_PERIOD_SEC * 1000;

const server = useTestServer();
let sop;
let grant;

beforeEach(async () => {
  sop = await createReadySop(server, await createUser(server), {video: Buffer.from('0123456789')});
  grant = createMemberGrant(await server.knex('members').where({workspaceId: sop.ownerId}).first());
});

const createVideoUrlAt = (nowMs) =>
  createMediaUrls(server.dependencies.config, {id: sop.videoAssetId}, grant, nowMs).videoUrl;

test('serves the video without a bearer token', async () => {
  const response = await fetch(sop.videoUrl);

  assert.equal(response.headers.get('content-type'), 'video/mp4');
  assert.equal(await response.text(), '0123456789');
});

test('answers HEAD with the length and range support', async () => {
  const {headers} = await fetch(sop.videoUrl, {method: 'HEAD'});

  assert.deepEqual([headers.get('content-length'), headers.get('accept-ranges')], ['10', 'bytes']);
});

for (const [range, expectedRange, expectedText] of [
  ['2-4', '2-4', '234'],
  ['7-', '7-9', '789'],
  ['-2', '8-9', '89'],
  ['8-99', '8-9', '89'],
]) {
  test(`serves the range ${range}`, async () => {
    const response = await fetch(sop.videoUrl, {headers: {Range: `bytes=${range}`}});

    assert.equal(response.status, 206);
    assert.equal(response.headers.get('content-range'), `bytes ${expectedRange}/10`);
    assert.equal(await response.text(), expectedText);
  });
}

test('answers 416 for a range after the end', async () => {
  assert.equal(await fetchStatus(sop.videoUrl, {headers: {Range: 'bytes=10-'}}), 416);
});

test("serves a step's frame", async () => {
  assert.equal(await (await fetch(sop.steps[1].imageUrl)).text(), 'frame at 9 s');
});

test('serves the captions as WebVTT', async () => {
  const response = await fetch(sop.captionsUrl);

  assert.match(response.headers.get('content-type'), /^text\/vtt/);
  assert.equal(await response.text(), 'WEBVTT\n\n00:00:00.000 --> 00:00:02.500\nfirst close the valve\n');
});

test('issues the same URL throughout one period', () => {
  assert.equal(createVideoUrlAt(100 * PERIOD_MS), createVideoUrlAt(101 * PERIOD_MS - 1));
});

test('accepts a URL after one period and refuses it after two', async () => {
  assert.equal(await fetchStatus(createVideoUrlAt(Date.now() - PERIOD_MS + 60_000)), 200);
  assert.equal(await fetchStatus(createVideoUrlAt(Date.now() - 2 * PERIOD_MS)), 404);
});

for (const [description, changeUrl] of [
  ['no signature', (url) => url.split('?')[0]],
  ['a later expiry', (url) => url.replace(/\.\d{10}\./, '.9999999999.')],
  ["the analyzers' file", (url) => url.replace('video.mp4', 'recording.json')],
  ['a parent directory', (url) => url.replace('video.mp4', 'frames%2F..%2Frecording.json')],
  ['a frame that does not exist', (url) => url.replace('video.mp4', 'frames/99999999.jpg')],
]) {
  test(`answers 404 for a URL with ${description}`, async () => {
    assert.equal(await fetchStatus(changeUrl(sop.videoUrl)), 404);
  });
}

test("refuses one video's signature for another video", async () => {
  const otherSop = await createReadySop(server, await createUser(server));

  const url = sop.videoUrl.replace(`/media/${sop.videoAssetId}`, `/media/${otherSop.videoAssetId}`);

  assert.equal(await fetchStatus(url), 404);
});

test('makes a browser ask before it reuses a cached file', async () => {
  const {headers} = await fetch(sop.thumbnailUrl);

  const response = await server
    .request()
    .get(getRequestPath(sop.thumbnailUrl))
    .set('If-None-Match', headers.get('etag'));

  assert.equal(headers.get('cache-control'), 'private, no-cache');
  assert.equal(response.status, 304);
});
