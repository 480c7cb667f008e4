import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {createSearchVector} from '../../src/features/sops/search.js';
import {fetchAllPages} from '../support/assertions.js';
import {createReadySop, createUser, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

// More than twice what a search scans before it turns to the index.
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
    TITLES.map((title) => ({
      id: randomUUID(),
      ownerId: user.id,
      title,
      searchVector: createSearchVector(knex, {title}),
    })),
  );
}

test("the pages of any search hold each of the owner's matches once, newest first", async () => {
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
    // Matches at both sides of the end of the scan.
    examples: [
      [['valve'], 100],
      [['n149'], 5],
      [['n150'], 5],
    ],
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
  // With these newer SOPs, the search reaches `sop` through the index.
  await addTitles(user);

  const {body} = await user.api.get('/sops').query({q: 'zero'}).expect(200);

  assert.deepEqual(
    body.items.map(({id}) => id),
    [sop.id],
  );
});
