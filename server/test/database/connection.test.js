import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {createDatabase} from '../../src/base/database/connection.js';
import {isDatabaseOutage} from '../../src/base/database/errors.js';
import {createTemporaryDatabase} from '../support/database.js';

const TIMEOUT_MS = 3000;
const UNANSWERED_QUERY = 'select pg_sleep(600)';

describe('a database that stops answering', () => {
  let database;
  let knex;

  before(async () => {
    database = await createTemporaryDatabase();
    knex = createDatabase(database.databaseUrl, {poolSize: 1, timeoutMs: TIMEOUT_MS});
    await knex.raw('create table notes (text text)');
  });
  after(async () => {
    await knex.destroy();
    await database.drop();
  });

  test('fails the query as an outage', async () => {
    await assert.rejects(knex.raw(UNANSWERED_QUERY), isDatabaseOutage);
  });

  test('does not leave the next query in the unfinished transaction', async () => {
    const transactionResult = knex.transaction(async (transaction) => {
      await transaction('notes').insert({text: 'uncommitted'});
      await transaction.raw(UNANSWERED_QUERY);
    });
    await assert.rejects(transactionResult, isDatabaseOutage);

    assert.deepEqual(await knex('notes'), []);
  });
});
