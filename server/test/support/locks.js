import {waitUntil} from './waitUntil.js';

/** Runs `statement` in a transaction that stays open, so that the server blocks on the lock that it takes. */
export async function holdLock(knex, statement, bindings = []) {
  const transaction = await knex.transaction();
  await transaction.raw(statement, bindings);
  return {release: () => transaction.rollback()};
}

function selectBlockedQueries(knex) {
  return knex('pgStatActivity').where({datname: knex.raw('current_database()'), waitEventType: 'Lock'});
}

export function waitForBlockedQueries(knex, minCount) {
  return waitUntil(async () => (await selectBlockedQueries(knex).pluck('pid')).length >= minCount);
}

/** PostgreSQL would run a killed client's blocked statement once the lock is free. */
export async function terminateBlockedQueries(knex) {
  await selectBlockedQueries(knex).select(knex.raw('pg_terminate_backend(pid, 60000)'));
}
