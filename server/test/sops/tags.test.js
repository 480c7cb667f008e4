import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import fc from 'fast-check';
import {MAX_TAG_COUNT} from '../../src/features/sops/tags/tags.js';
import {assertError} from '../support/assertions.js';
import {createSop, createUser, fetchSop, setTags} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let user;
let sop;

const listNames = (tags) => tags.map(({name}) => name);
const listTags = async () => (await user.api.get('/tags').expect(200)).body.items;

beforeEach(async () => {
  user = await createUser(server);
  sop = await createSop(user);
});

test('replaces the tags of an SOP, and lists them in name order', async () => {
  await setTags(user, sop, ['Mixer', 'Safety']);

  assert.deepEqual(listNames(await setTags(user, sop, ['Safety', 'cleaning'])), ['cleaning', 'Safety']);
});

test('treats names that differ in case, accents or spacing as one tag', async () => {
  await setTags(user, sop, ['Café bar']);
  await setTags(user, await createSop(user), ['  CAFE   BAR ', 'cafe bar']);

  assert.deepEqual(
    (await listTags()).map(({name, sopCount}) => [name, sopCount]),
    [['Café bar', 2]],
  );
});

test('saving the returned names again keeps the same tags', async () => {
  const nameList = fc.array(fc.stringMatching(/^[a-cA-CéÉ'%] ?[a-cA-CéÉ ]{0,3}$/), {maxLength: 6});
  const property = fc.asyncProperty(nameList, async (names) => {
    const tags = await setTags(user, sop, names);
    assert.deepEqual(await setTags(user, sop, listNames(tags)), tags);
  });

  await fc.assert(property, {seed: 16, numRuns: 10});
});

test('filters the list of SOPs by tag', async () => {
  const [tag] = await setTags(user, sop, ['Mixer']);
  await setTags(user, await createSop(user), ['Oven']);

  const {body} = await user.api.get('/sops').query({tagId: tag.id}).expect(200);

  assert.deepEqual(
    body.items.map(({id, tags}) => ({id, tags})),
    [{id: sop.id, tags: [tag]}],
  );
});

test('deletes a tag that loses its last SOP, unless it is shared', async () => {
  const [sharedTag] = await setTags(user, sop, ['Mixer', 'Oven']);
  await user.api.post(`/tags/${sharedTag.id}/share`).expect(200);

  await setTags(user, sop, []);

  assert.deepEqual(listNames(await listTags()), ['Mixer']);
});

test('renaming a tag keeps its link', async () => {
  const [tag] = await setTags(user, sop, ['Mixer']);
  const {url} = (await user.api.post(`/tags/${tag.id}/share`).expect(200)).body;

  const {body} = await user.api.patch(`/tags/${tag.id}`).send({name: 'Mixer 2'}).expect(200);

  assert.deepEqual([body.name, body.shareUrl], ['Mixer 2', url]);
});

test("refuses another tag's name", async () => {
  const [tag] = await setTags(user, sop, ['Mixer', 'Oven']);

  assertError(await user.api.patch(`/tags/${tag.id}`).send({name: 'oven'}), 409, 'tag_name_in_use');
});

test('deleting a tag keeps its SOPs', async () => {
  const [tag] = await setTags(user, sop, ['Mixer']);

  await user.api.delete(`/tags/${tag.id}`).expect(204);

  assert.deepEqual((await fetchSop(user, sop)).tags, []);
});

test("refuses a tag past the workspace's limit", async () => {
  await server.knex.raw(
    `insert into tags (workspace_id, name, name_key, share_token)
     select ?, number, number, gen_random_uuid() from generate_series(1, ?) number`,
    [user.id, MAX_TAG_COUNT],
  );

  assertError(await user.api.put(`/sops/${sop.id}/tags`).send({names: ['Mixer']}), 409, 'tag_limit_reached');
});
