import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_DATABASE = '3D000';

/** The driver's default user is `USER`, which containers often lack. psql's is the account that runs it. */
function addMissingUser(databaseUrl, {PGUSER, USER}) {
  if (PGUSER || USER || /^\w+:\/\/[^:/@][^/]*@|[?&]user=/.test(databaseUrl)) {
    return databaseUrl;
  }
  return `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}user=${encodeURIComponent(userInfo().username)}`;
}

/** `DATABASE_URL`, or a `stepwright_dev` database on the local server as the current user. */
export function getDevDatabaseUrl(environment = process.env) {
  if (environment.DATABASE_URL) {
    return addMissingUser(environment.DATABASE_URL, environment);
  }
  // Debian asks for a password over TCP but not over the socket.
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/stepwright_dev${query}`;
}

export function replaceDatabaseName(databaseUrl, name) {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)(\/[^?]*)?/, `$1/${name}`);
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
export function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE) {
      throw error;
    }
    const name = pg.escapeIdentifier(new pg.Client(databaseUrl).database);
    await runMaintenanceStatement(databaseUrl, `create database ${name} encoding 'UTF8' template template0`);
  }
}
