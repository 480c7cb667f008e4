import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFields, fetchAllPages} from '../support/assertions.js';
import {createReadySop, createSop, createUser, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

async function searchTitles(user, searchText) {
  const {body} = await user.api.get('/sops').query({q: searchText}).expect(200);
  return body.items.map(({title}) => title);
}

test('lists a ready SOP with its thumbnail, duration and step count', async () => {
  const user = await createUser(server);
  const {id, thumbnailUrl} = await createReadySop(server, user);

  const {body} = await user.api.get('/sops').expect(200);

  assertFields(body.items[0], {id, status: 'ready', thumbnailUrl, durationSec: 24, stepCount: 4, shareEnabled: false});
});

test('pages through the SOPs, newest first', async () => {
  const user = await createUser(server);
  for (const title of ['SOP 1', 'SOP 2', 'SOP 3', 'SOP 4']) {
    await createSop(user, {title});
  }

  const pages = await fetchAllPages(user.api, '/sops', {limit: 2});

  assert.deepEqual(
    pages.map(({items}) => items.map(({title}) => title)),
    [
      ['SOP 4', 'SOP 3'],
      ['SOP 2', 'SOP 1'],
    ],
  );
});

test('refuses a cursor that it did not issue', async () => {
  const user = await createUser(server);

  assertError(await user.api.get('/sops').query({cursor: 'abc'}), 400, 'invalid_request');
});

for (const [description, searchText] of [
  ['a prefix of a title word', 'filt'],
  ['a step', 'cartridge'],
  ['a caution', 'spray'],
  ['a tool', 'BUCKET'],
  ['words in any order', 'wrench water'],
  ['text with query operators', "water & !(valve:* | 'filter'\\"],
]) {
  test(`finds an SOP by ${description}`, async () => {
    const user = await createUser(server);
    const {title} = await createReadySop(server, user);
    await createSop(user, {title: 'Lock out the mixer'});

    assert.deepEqual(await searchTitles(user, searchText), [title]);
  });
}

for (const [title, searchText] of [
  ['Détartrer la cafetière', 'cafetiere'],
  ['Limpiar la maquina', 'máquina'],
  ['Manœuvre du chariot', 'manoeuvre'],
  ['Замена фильтра', 'ФИЛЬТР'],
]) {
  test(`finds "${title}" by "${searchText}"`, async () => {
    const user = await createUser(server);
    await createSop(user, {title});

    assert.deepEqual(await searchTitles(user, searchText), [title]);
  });
}

test('requires every word to match', async () => {
  const user = await createUser(server);
  await createReadySop(server, user);

  assert.deepEqual(await searchTitles(user, 'water mixer'), []);
});

test('lists everything for an empty search', async () => {
  const user = await createUser(server);
  const {title} = await createSop(user);

  assert.deepEqual(await searchTitles(user, ''), [title]);
});

test('searches the current revision only', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);

  await saveSteps(user, sop, [{title: 'Grease the gasket'}]);

  assert.deepEqual(await searchTitles(user, 'gasket'), [sop.title]);
  assert.deepEqual(await searchTitles(user, 'cartridge'), []);
});

test("does not find another user's SOP", async () => {
  await createSop(await createUser(server), {title: 'Secret recipe'});

  assert.deepEqual(await searchTitles(await createUser(server), 'secret'), []);
});
