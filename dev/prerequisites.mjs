import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND'];
// PostgreSQL's invalid_authorization_specification, invalid_password and insufficient_privilege.
const ACCESS_DENIED_CODES = ['28000', '28P01', '42501'];

/** Returns a one-line remedy for the first missing prerequisite, or null. */
export function findMissingPrerequisite() {
  if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
    return "The server's packages are missing. Run: npm ci --prefix server";
  }
  if (['ffmpeg', 'ffprobe'].some((command) => spawnSync(command, ['-version']).error)) {
    return 'ffmpeg or ffprobe is not on PATH. Install ffmpeg 5.1 or later.';
  }
  return null;
}

/** Returns a one-line remedy for an error of the server's start-up, or null when the error is not a known one. */
export function describeStartupError(error) {
  if (UNREACHABLE_CODES.includes(error.code) && error.syscall !== 'open') {
    return 'PostgreSQL does not answer. Start it, or set DATABASE_URL to a running server.';
  }
  if (ACCESS_DENIED_CODES.includes(error.code) || error.message.startsWith('SASL:')) {
    return `PostgreSQL refused access (${error.message}). Set DATABASE_URL, or run: sudo -u postgres createuser --createdb ${userInfo().username}`;
  }
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Stop the program that uses it, or set PORT.`;
  }
  return null;
}
