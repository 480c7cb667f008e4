import {hash} from 'node:crypto';

/**
 * Makes each connection keep the plan of the Knex `query`: planning a short read takes longer than running it.
 * Call it last. The query must have few distinct SQL texts (no `whereIn`), and must name its columns, because a
 * prepared `select *` fails once a migration adds one.
 */
export function prepareStatement(query) {
  return query.options({name: hash('sha256', query.toSQL().sql, 'base64url')});
}
