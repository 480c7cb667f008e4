import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {findSharedSop} from '../../src/features/sops/sharedSop.js';
import {assertError, assertFields, fetchStatus, getLinkToken} from '../support/assertions.js';
import {createReadySop, createSop, createUser, fetchSop} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let user;
let sop;
let url;

const openLink = (linkUrl) => findSharedSop(server.dependencies, getLinkToken(linkUrl));

beforeEach(async () => {
  user = await createUser(server);
  sop = await createReadySop(server, user);
  url = (await user.api.post(`/sops/${sop.id}/share`).expect(200)).body.url;
});

test('creates a link with a token of 21 characters', async () => {
  assert.match(url, new RegExp(`^${server.url}/s/[\\w-]{21}$`));
  assertFields(await fetchSop(user, sop), {shareEnabled: true, shareUrl: url});
});

test('returns the same link when shared again', async () => {
  await user.api.post(`/sops/${sop.id}/share`).expect(200, {url});
});

test("shows the steps and video, but not the owner's e-mail", async () => {
  const sharedSop = await openLink(url);

  assert.equal(sharedSop.steps.length, 4);
  assert.equal(await fetchStatus(sharedSop.videoUrl), 200);
  assert.ok(!JSON.stringify(sharedSop).includes(user.email));
});

test('stopping ends the link and its media URLs', async () => {
  const {videoUrl, captionsUrl, steps} = await openLink(url);

  await user.api.delete(`/sops/${sop.id}/share`).expect(204);

  assert.equal(await openLink(url), null);
  for (const mediaUrl of [videoUrl, captionsUrl, steps[0].imageUrl]) {
    assert.equal(await fetchStatus(mediaUrl), 404);
  }
});

test('rotating replaces the link and ends the media URLs of the old one', async () => {
  const {videoUrl} = await openLink(url);

  const {body} = await user.api.post(`/sops/${sop.id}/share/rotate`).expect(200);

  assert.equal(await openLink(url), null);
  assert.equal(await fetchStatus(videoUrl), 404);
  assert.equal((await openLink(body.url)).title, sop.title);
});

test('keeps serving the last revision during regeneration', async () => {
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);

  assert.equal((await openLink(url)).steps.length, 4);
});

test('refuses to share an SOP without steps', async () => {
  const draft = await createSop(user);

  assertError(await user.api.post(`/sops/${draft.id}/share`), 409, 'sop_not_ready');
});

test('finds nothing for a token with NUL', async () => {
  assert.equal(await findSharedSop(server.dependencies, 'a\0b'), null);
});
