import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const ADMIN_PATH = fileURLToPath(new URL('../../bin/admin.js', import.meta.url));

/** Runs bin/admin.js with the variables of `environment`. Resolves to `{stdout}`, or rejects with `{code, stderr}`. */
export function runAdminCommand(environment, commandArguments) {
  return promisify(execFile)(process.execPath, [ADMIN_PATH, ...commandArguments], {
    env: {...process.env, ...environment},
  });
}
