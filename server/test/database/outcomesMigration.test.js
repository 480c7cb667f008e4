import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {createDatabase} from '../../src/base/database/connection.js';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '../../src/base/database/migrate.js';
import {createLogger} from '../../src/base/logger.js';
import {computeResultColumns} from '../../src/features/assessments/attempts/outcome.js';
import {listVerdicts} from '../../src/features/assessments/attempts/verdicts.js';
import {createTemporaryDatabase} from '../support/database.js';

const MIGRATION_NAME = '20270112053000_attempt_outcomes.js';
const PASS_MARK = 63;
const [USER_ID, SOP_ID, ASSESSMENT_ID] = [randomUUID(), randomUUID(), randomUUID()];
const STEPS = [false, true, false, false].map((isCritical, index) => ({id: randomUUID(), index, isCritical}));

const verdictArbitrary = fc.record({
  verdict: fc.constantFrom('done', 'done', 'done', 'done', 'partly', 'missed', 'out_of_order'),
  needsReview: fc.constantFrom(false, false, true),
});
const ATTEMPTS = fc
  .sample(fc.array(verdictArbitrary, {minLength: STEPS.length, maxLength: STEPS.length}), {seed: 1, numRuns: 60})
  .map((verdicts, index) => {
    // The earlier release cleared the doubts of a confirmed result.
    const isConfirmed = index === 57;
    const stepResults = STEPS.map((step, stepIndex) => ({
      ...step,
      ...verdicts[stepIndex],
      ...(isConfirmed && {needsReview: false}),
    }));
    const columns = computeResultColumns(stepResults, {passMark: PASS_MARK, isConfirmed});
    return {id: randomUUID(), number: index + 1, isConfirmed, stepResults, columns};
  });

let database;
let knex;

async function insertAttempt({id, number, isConfirmed, stepResults, columns: {outcome, ...columns}}) {
  await knex('attempts').insert({
    ...{id, number, assessmentId: ASSESSMENT_ID, sopId: SOP_ID, revision: 1, ownerId: USER_ID, inviteToken: 'token'},
    ...{...columns, status: 'scored', originalScore: columns.score},
    ...(isConfirmed && {reviewedAt: new Date(), reviewedBy: 'Demo Manager'}),
  });
  await knex('stepVerdicts').insert(
    stepResults.map(({id: stepId, index, verdict, needsReview}) => ({
      ...{attemptId: id, stepId, verdict, originalVerdict: verdict, needsReview},
      ...{comment: index === 0 ? 'By the manager.' : 'By the AI.', originalComment: 'By the AI.'},
    })),
  );
}

async function insertEarlierRelease() {
  const revision = {sopId: SOP_ID, revision: 1};
  await knex('users').insert({id: USER_ID, email: 'manager@example.com'});
  await knex('sops').insert({id: SOP_ID, ownerId: USER_ID, title: 'Title', revision: 1, searchVector: ''});
  await knex('sopRevisions').insert({
    ...revision,
    source: 'generated',
    title: 'Title',
    purpose: '',
    tools: [],
    stepCount: 4,
  });
  await knex('sopSteps').insert(
    STEPS.map((step) => ({...revision, ...step, title: '', detail: '', needsReview: false})),
  );
  await knex('assessments').insert({
    ...{id: ASSESSMENT_ID, sopId: SOP_ID, sopSequence: 1, creatorId: USER_ID},
    ...{traineeName: 'Trainee', traineeKey: 'trainee', passMark: PASS_MARK},
  });
  for (const attempt of ATTEMPTS) {
    await insertAttempt(attempt);
  }
}

before(async () => {
  database = await createTemporaryDatabase();
  knex = createDatabase(database.databaseUrl);
  const migrateToLatest = () => migrateDatabase({config: database, logger: createLogger('silent')});
  await migrateToLatest();
  while (await knex('knexMigrations').where({name: MIGRATION_NAME}).first()) {
    await knex.migrate.down({directory: MIGRATIONS_DIRECTORY});
  }
  await insertEarlierRelease();
  await migrateToLatest();
});

after(() => knex.destroy().then(database.drop));

const selectAttempts = () => knex('attempts').orderBy('number');

test('gives each stored result the outcome that the application computes', async () => {
  const outcomes = await selectAttempts().pluck('outcome');

  assert.deepEqual(
    outcomes,
    ATTEMPTS.map(({columns}) => columns.outcome),
  );
  assert.equal(new Set(outcomes).size, 4);
});

test("stores each result's missed steps", async () => {
  const attempts = await selectAttempts();

  assert.deepEqual(
    attempts.map(({missedStepIds}) => new Set(missedStepIds)),
    ATTEMPTS.map(({stepResults}) => new Set(stepResults.filter(({verdict}) => verdict === 'missed').map(({id}) => id))),
  );
});

test('makes the newest score the current result', async () => {
  assert.deepEqual(await selectAttempts().where({isCurrent: true}).pluck('number'), [60]);
});

test('leaves only the attempts after the confirmed one to review', async () => {
  assert.deepEqual(await selectAttempts().where({toReview: true}).pluck('number'), [59, 60]);
});

test('starts the history with the stored confirmation', async () => {
  assert.deepEqual(await knex('attemptEvents').select('attemptId', 'type', 'userId', 'userName'), [
    {attemptId: ATTEMPTS[57].id, type: 'confirmed', userId: USER_ID, userName: 'Demo Manager'},
  ]);
});

test('keeps the English comments readable in any language', async () => {
  const [first, second] = await listVerdicts(knex, ATTEMPTS[0], STEPS, 'fr');

  assert.deepEqual([first.comment, second.comment], ['By the manager.', 'By the AI.']);
});
