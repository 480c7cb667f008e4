import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const PASSWORD_PATTERN = /(?<=^\w+:\/\/[^:@/]*):([^/]*)(?=@)/;

/** Runs one of PostgreSQL's client programs, connected to `databaseUrl` if there is one. */
export async function runPostgresProgram(program, programArguments, {databaseUrl} = {}) {
  // Every user of the machine can read a command line, so the password goes into the environment.
  const password = databaseUrl?.match(PASSWORD_PATTERN)?.[1];
  const env = {...process.env, ...(password && {PGPASSWORD: decodeURIComponent(password)})};
  const connectionArguments = databaseUrl
    ? ['--no-password', `--dbname=${databaseUrl.replace(PASSWORD_PATTERN, '')}`]
    : [];
  try {
    await promisify(execFile)(program, [...connectionArguments, ...programArguments], {env});
  } catch (error) {
    throw new Error(`${program} failed: ${error.stderr || error.message}`, {cause: error});
  }
}
