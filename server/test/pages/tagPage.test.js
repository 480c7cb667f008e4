import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {findTaggedSop} from '../../src/features/sops/tags/sharedTag.js';
import {fetchStatus, getLinkToken} from '../support/assertions.js';
import {createReadySop, createUser, reviewSop, saveSteps, setTags} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {fetchPageText} from './support.js';

const server = useTestServer();
let user;
let sop;
let tag;
let url;
let path;

const findSopPage = () => findTaggedSop(server.dependencies, getLinkToken(url), sop.id);
const searchTag = (text) => fetchPageText(server, `${path}?${new URLSearchParams({q: text})}`);
const saveDraft = () => saveSteps(user, sop, [{title: 'Calibrate the prototype'}], {title: 'Unreleased title'});

beforeEach(async () => {
  user = await createUser(server);
  sop = await createReadySop(server, user);
  sop = await reviewSop(user, await saveSteps(user, sop, [{...sop.steps[0], title: 'Close the valve'}]));
  [tag] = await setTags(user, sop, ['Ice <machine>']);
  url = (await user.api.post(`/tags/${tag.id}/share`).expect(200)).body.url;
  path = new URL(url).pathname;
});

test('lists a published SOP, which opens with its video', async () => {
  assert.match(await fetchPageText(server, path), /Ice &lt;machine&gt;.*1 procedure.*Replace the water filter/);
  assert.match(await fetchPageText(server, `${path}/${sop.id}`), /Close the valve/);
  assert.equal(await fetchStatus((await findSopPage()).videoUrl), 200);
});

test("does not reveal an SOP's own link", async () => {
  const token = getLinkToken((await user.api.post(`/sops/${sop.id}/share`).expect(200)).body.url);

  for (const pagePath of [path, `${path}/labels`, `${path}/${sop.id}`]) {
    assert.ok(!(await server.request().get(pagePath).expect(200)).text.includes(token));
  }
});

test('leaves out an SOP that was never published, even when it has a link', async () => {
  const draft = await createReadySop(server, user, {title: 'Unreleased title'});
  await setTags(user, draft, [tag.name]);
  await user.api.post(`/sops/${draft.id}/share`).expect(200);

  assert.doesNotMatch(await fetchPageText(server, path), /Unreleased/);
  await server.request().get(`${path}/${draft.id}`).expect(404);
});

test('shows the published revision while there is a later draft', async () => {
  await saveDraft();

  for (const pagePath of [path, `${path}/labels`, `${path}/${sop.id}`]) {
    const text = await fetchPageText(server, pagePath);
    assert.match(text, /Replace the water filter/);
    assert.doesNotMatch(text, /Unreleased|prototype/);
  }
});

test('searches the published steps, and not those of a later draft', async () => {
  await saveDraft();

  assert.match(await searchTag('VALVES clo'), /1 match.*Replace the water filter/);
  assert.match(await searchTag('prototype'), /No matching procedures/);
});

test('keeps search text as text', async () => {
  const {text} = await server.request().get(path).query({q: '"><b>\0'}).expect(200);

  assert.ok(!text.includes('"><b>'));
});

test('has one label for the tag and one for each SOP', async () => {
  assert.match(await fetchPageText(server, `${path}/labels`), /All procedures.*Replace the water filter/);
});

test('finds nothing for a malformed SOP id', async () => {
  await server.request().get(`${path}/1%00`).expect(404);
});

const SOP_REMOVALS = {
  'archiving an SOP': () => user.api.post(`/sops/${sop.id}/archive`).expect(200),
  'stopping the sharing of an SOP': () => user.api.delete(`/sops/${sop.id}/share`).expect(204),
  'removing the tag from an SOP': () => setTags(user, sop, []),
};
for (const [name, removeSop] of Object.entries(SOP_REMOVALS)) {
  test(`${name} ends its entry, page and media URLs`, async () => {
    const {videoUrl} = await findSopPage();

    await removeSop();

    assert.match(await fetchPageText(server, path), /No procedures yet/);
    assert.equal(await fetchStatus(`${url}/${sop.id}`), 404);
    assert.equal(await fetchStatus(videoUrl), 404);
  });
}

const REVOCATIONS = {
  'stopping the link': () => user.api.delete(`/tags/${tag.id}/share`).expect(204),
  'rotating the link': () => user.api.post(`/tags/${tag.id}/share/rotate`).expect(200),
  'deleting the tag': () => user.api.delete(`/tags/${tag.id}`).expect(204),
};
for (const [name, revokeLink] of Object.entries(REVOCATIONS)) {
  test(`${name} ends its pages and media URLs`, async () => {
    const {videoUrl, thumbnailUrl} = await findSopPage();

    await revokeLink();

    for (const revokedUrl of [url, `${url}/labels`, `${url}/${sop.id}`, videoUrl, thumbnailUrl]) {
      assert.equal(await fetchStatus(revokedUrl), 404);
    }
  });
}
