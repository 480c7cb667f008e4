import {ApiError} from '../errors.js';

function encodeCursor(values) {
  return Buffer.from(values.join('\n')).toString('base64url');
}

/** Returns the value in `cursor` of each column of the sort key. */
function decodeCursor(cursor, {columns, type}) {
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
 * @returns {Promise<{rows: object[], nextCursor: string|null}>}
 */
export async function fetchPage(query, {cursor, limit}, {columns, order = 'desc', type = 'bigint'}) {
  if (cursor) {
    const operator = order === 'desc' ? '<' : '>';
    const comparison = `(${columns.map(() => '??')}) ${operator} (${columns.map(() => `?::${type}`)})`;
    query.whereRaw(comparison, [...columns, ...decodeCursor(cursor, {columns, type})]);
  }
  // One row beyond the page tells whether there is a next page.
  const rows = await query.orderBy(columns.map((column) => ({column, order}))).limit(limit + 1);
  if (rows.length <= limit) {
    return {rows, nextCursor: null};
  }
  const lastRow = rows[limit - 1];
  const lastValues = columns.map((column) => lastRow[column.split('.').at(-1)]);
  return {rows: rows.slice(0, limit), nextCursor: encodeCursor(lastValues)};
}
