import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {createSearchVector} from '../../src/features/sops/search.js';
import {fetchAllPages} from '../support/assertions.js';
import {createReadySop, createSop, createUser, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

const SOP_COUNT = 250;
// Every nth title has the word.
const WORD_INTERVALS = {valve: 1, value: 2, filter: 7, fill: 31, фильтр: 50, 10: 149, gasket: 1000};
const TITLES = Array.from({length: SOP_COUNT}, (_value, index) => {
  const words = Object.keys(WORD_INTERVALS).filter((word) => index % WORD_INTERVALS[word] === 0);
  return [...words, `n${index}`].join(' ');
});

async function addTitles(user) {
  const {knex} = server;
  await knex('sops').insert(
    TITLES.map((title, index) => ({
      id: randomUUID(),
      workspaceId: user.id,
      creatorId: user.id,
      requesterId: user.id,
      documentNumber: String(index),
      title,
      searchVector: createSearchVector(knex, {title}),
    })),
  );
}

test("the pages of any search hold each of the workspace's matches once, newest first", async () => {
  const user = await createUser(server);
  await addTitles(user);
  await addTitles(await createUser(server));
  const prefix = fc.constantFrom(...Object.keys(WORD_INTERVALS), 'val', 'fil', 'фи', '1', 'n1', 'n14', 'absent');

  async function compareResults(prefixes, limit) {
    const pages = await fetchAllPages(user.api, '/sops', {q: prefixes.join(' '), limit});

    const isMatch = (title) => prefixes.every((text) => title.split(' ').some((word) => word.startsWith(text)));
    assert.deepEqual(
      pages.flatMap(({items}) => items.map(({title}) => title)),
      TITLES.filter(isMatch).toReversed(),
    );
  }

  const prefixes = fc.array(prefix, {minLength: 1, maxLength: 2});
  await fc.assert(fc.asyncProperty(prefixes, fc.integer({min: 5, max: 100}), compareResults), {
    seed: 1,
    numRuns: 60,
  });
});

test('an SOP with more distinct words than a tsvector holds is saved, and found by its title', async () => {
  const user = await createUser(server, {plan: 'pro'});
  const sop = await createReadySop(server, user, {title: 'Zero the scale'});
  const steps = Array.from({length: 60}, (_step, stepIndex) => {
    const words = Array.from({length: 700}, (_word, index) => (stepIndex * 700 + index).toString(16));
    return {...sop.steps[0], id: randomUUID(), detail: words.join(' ')};
  });
  await saveSteps(user, sop, steps);

  const {body} = await user.api.get('/sops').query({q: 'zero'}).expect(200);

  assert.deepEqual(
    body.items.map(({id}) => id),
    [sop.id],
  );
});

for (const [searchText, title] of [
  ['cartridges', 'Swap the cartridge'],
  ['batteries', 'Charge the battery'],
  ['battery', 'Charge the batteries'],
  ['sop-001', 'Zero the scale'],
]) {
  test(`"${searchText}" finds "${title}"`, async () => {
    const user = await createUser(server);
    await createSop(user, {title});
    await createSop(user, {title: 'Open the shop'});

    const {body} = await user.api.get('/sops').query({q: searchText}).expect(200);

    assert.deepEqual(
      body.items.map((sop) => sop.title),
      [title],
    );
  });
}
