import {Socket} from 'node:net';
import createKnex from 'knex';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// Leaves time to delete a large account, and exceeds the 30 s for which the pool keeps an unused connection.
export const QUERY_TIMEOUT_MS = 120_000;

/** The options that every connection of the driver has. */
export function createConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
}

/**
 * A socket that closes after `timeoutMs` without traffic. The driver's `query_timeout` would keep the connection, and
 * Knex would reuse it with its transaction still open.
 */
function createSocket(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    socket.destroy(Object.assign(new Error(`database sent nothing for ${timeoutMs} ms`), {code: 'ETIMEDOUT'}));
  });
}

const toSnakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const toCamelCase = (name) => name.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());

function renameColumns(rows) {
  if (typeof rows[0] !== 'object' || rows[0] === null) {
    return rows;
  }
  const names = Object.keys(rows[0]).map(toCamelCase);
  // Copies of one object share its layout, which is much faster than building each row's own.
  const emptyRow = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((row) => {
    const renamedRow = {...emptyRow};
    Object.values(row).forEach((value, index) => (renamedRow[names[index]] = value));
    return renamedRow;
  });
}

/** `result` is a list of rows, one row, a row count, or the driver's result of a raw query. */
function renameResultColumns(result) {
  if (Array.isArray(result)) {
    return renameColumns(result);
  }
  if (Array.isArray(result?.rows)) {
    return {...result, rows: renameColumns(result.rows)};
  }
  return renameColumns([result])[0];
}

/** A Knex instance that maps camelCase identifiers to snake_case, and result columns back. `timeoutMs` 0 is no limit. */
export function createDatabase(databaseUrl, {poolSize = 10, timeoutMs = QUERY_TIMEOUT_MS, logger} = {}) {
  return createKnex({
    client: 'pg',
    connection: {...createConnectionOptions(databaseUrl), stream: () => createSocket(timeoutMs)},
    pool: {min: 0, max: poolSize},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as tokens, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (name, quote) => quote(toSnakeCase(name)),
    postProcessResponse: renameResultColumns,
    log: logger && {warn: (message) => logger.warn(message), error: (message) => logger.error(message)},
  });
}
