const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient resources, operator intervention.
const TRANSIENT_SQL_STATE = /^(08|40|53|57)\w{3}$/;
// pg and Knex report a lost connection without a code.
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|timeout expired|Query read timeout/;

/** Whether the same request can succeed later without a change. */
export function isDatabaseOutage(error) {
  const isMissingSocket = error.code === 'ENOENT' && error.syscall === 'connect';
  return (
    isMissingSocket ||
    error.name === 'KnexTimeoutError' ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    TRANSIENT_SQL_STATE.test(error.code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}
