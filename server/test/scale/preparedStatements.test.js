import {test} from 'node:test';
import {createAssessedSop, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const POOL_SIZE = 2;
const TABLES = [
  'users',
  'sessions',
  'workspaces',
  'members',
  'sops',
  'sop_revisions',
  'sop_steps',
  'videos',
  'assessments',
  'attempts',
];

const server = useTestServer({environment: {DATABASE_POOL_SIZE: String(POOL_SIZE)}});

test('prepared reads still work after a migration adds a column to each table', async () => {
  const {manager, sop, assessment} = await createAssessedSop(server);
  await createScoredAttempt(server, assessment);
  // Concurrent requests prepare each statement on every connection of the pool.
  const paths = Array(POOL_SIZE * 2)
    .fill(['/sops', '/sops?q=water', '/assessments?toReview=true', `/sops/${sop.id}`, '/assessments'])
    .flat();
  const requestAllPaths = () => Promise.all(paths.map((path) => manager.api.get(path).expect(200)));
  await requestAllPaths();

  for (const table of TABLES) {
    await server.knex.schema.alterTable(table, (builder) => builder.integer('addedColumn'));
  }

  await requestAllPaths();
});
