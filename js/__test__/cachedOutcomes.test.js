import {migrateStorage} from '../migrateStorage';

const SCORED_ATTEMPT = {status: 'scored', passed: true, criticalMissCount: 0, needsReview: false};

/** Migrates one version 1 cache entry, and returns its new value. */
async function migrateQuery(queryKey, data) {
  const entries = new Map([[`offlineCache.v1.${JSON.stringify(queryKey)}`, JSON.stringify(data)]]);
  const storage = {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
  };
  await migrateStorage({storage, crashReports: {recordError: jest.fn()}});
  return JSON.parse([...entries.values()][0]);
}

test.each([
  ['passed', {}],
  ['not_passed', {passed: false}],
  ['critical_step_missed', {criticalMissCount: 1}],
  ['needs_review', {needsReview: true}],
])('an attempt in a cached invite gets the outcome %s', async (expectedOutcome, fields) => {
  const {attempts} = await migrateQuery(['assessments', 'invite', 'token'], {
    attempts: [{...SCORED_ATTEMPT, ...fields}],
  });

  expect(attempts[0].outcome).toBe(expectedOutcome);
});

test('a cached list gets outcomes, and keeps its assessments without an attempt', async () => {
  const items = [{attempt: SCORED_ATTEMPT}, {attempt: null}];

  const {pages} = await migrateQuery(['assessments', 'list', false], {pages: [{items}]});

  expect(pages[0].items).toEqual([{attempt: {...SCORED_ATTEMPT, outcome: 'passed'}}, {attempt: null}]);
});
