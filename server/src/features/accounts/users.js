import {formatTimestamp} from '../../base/database/rows.js';
import {requireFound} from '../../base/errors.js';
import {getSopLimit} from '../workspaces/planLimits.js';

export async function findOrCreateUser(knex, {email, language}) {
  await knex('users').insert({email, language}).onConflict('email').ignore();
  return knex('users').where({email}).first();
}

/**
 * A transaction that adds a row to an account takes this lock before any other. It makes concurrent requests count
 * one after another against a limit, and it is the lock that the account's deletion takes first.
 */
export async function lockUser(transaction, userId) {
  return requireFound(await transaction('users').where({id: userId}).forNoKeyUpdate().first(), 'account');
}

/** The OpenAPI `User`. */
export async function describeUser(knex, userId) {
  const sopCount = knex.raw('(select count(*)::int from sops where owner_id = users.id) as sop_count');
  const user = requireFound(await knex('users').where({id: userId}).first('*', sopCount), `user ${userId}`);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    language: user.language,
    plan: user.plan,
    sopCount: user.sopCount,
    sopLimit: getSopLimit(user.plan),
    hasPassword: user.passwordHash !== null,
    createdAt: formatTimestamp(user.createdAt),
  };
}

export async function updateUser(knex, userId, {displayName, language}) {
  await knex('users').where({id: userId}).update({displayName: displayName?.trim(), language});
}

/** Foreign keys delete the user's other rows, and a trigger on `uploads` enqueues the deletion of the files. */
export async function deleteUser(knex, {id, email}, eraseUserData) {
  await knex.transaction(async (transaction) => {
    await lockUser(transaction, id);
    await eraseUserData(transaction, id);
    await transaction('signInCodes').where({email}).delete();
    await transaction('users').where({id}).delete();
  });
}
