import {ApiError} from '../errors.js';
import {prepareStatement} from './prepareStatement.js';

function encodeCursor(values) {
  return Buffer.from(values.join('\n')).toString('base64url');
}

/** Returns the value in `cursor` of each column of the sort key. */
export function decodeCursor(cursor, {columns, type = 'bigint'}) {
  const valuePattern = type === 'text' ? '([^\\0\\n]+)' : '(\\d{1,18})';
  const pattern = new RegExp(`^${columns.map(() => valuePattern).join('\\n')}$`);
  const match = Buffer.from(cursor, 'base64url').toString().match(pattern);
  if (!match) {
    throw new ApiError('invalid_request', `cursor "${cursor}" is not a nextCursor of this list`);
  }
  return match.slice(1);
}

/**
 * Runs `query` with keyset pagination.
 * @param {{cursor?: string, limit: number}} page
 * @param {{columns: string[], order?: 'asc'|'desc', type?: 'bigint'|'text'}} sortKey Unique, and selected by `query`.
 * @param {{isPrepared?: boolean}} [options] See `prepareStatement`.
 * @returns {Promise<{rows: object[], nextCursor: string|null}>}
 */
export async function fetchPage(
  query,
  {cursor, limit},
  {columns, order = 'desc', type = 'bigint'},
  {isPrepared = false} = {},
) {
  if (cursor) {
    const values = decodeCursor(cursor, {columns, type});
    const comparison = `(${columns.map(() => '??')}) ${order === 'desc' ? '<' : '>'} (${columns.map(() => `(select ?::${type})`)})`;
    query.whereRaw(comparison, [...columns, ...values]);
  }
  const {sql, bindings} = query.orderBy(columns.map((column) => ({column, order}))).toSQL();
  // A limit that the planner cannot see makes it prefer the index order to a sort, whatever it estimates for the list.
  const limitedQuery = query.client.raw(`${sql} limit (select ?::int)`, [...bindings, limit + 1]);
  const {rows} = await (isPrepared ? prepareStatement(limitedQuery) : limitedQuery);
  if (rows.length <= limit) {
    return {rows, nextCursor: null};
  }
  const lastRow = rows[limit - 1];
  const lastValues = columns.map((column) => lastRow[column.split('.').at(-1)]);
  return {rows: rows.slice(0, limit), nextCursor: encodeCursor(lastValues)};
}
