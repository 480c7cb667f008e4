import {execFile, execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {requirePrerequisite} from './prerequisites.js';

const DEBIAN_ROOT_DIRECTORY = '/usr/lib/postgresql';

function findProgramDirectory() {
  const configuredDirectory = spawnSync('pg_config', ['--bindir'], {encoding: 'utf8'}).stdout?.trim();
  const versions = existsSync(DEBIAN_ROOT_DIRECTORY) ? readdirSync(DEBIAN_ROOT_DIRECTORY) : [];
  return [configuredDirectory, ...versions.map((version) => join(DEBIAN_ROOT_DIRECTORY, version, 'bin'))].find(
    (directory) => directory && existsSync(join(directory, 'initdb')),
  );
}

/** The options of a test that starts a cluster. */
export function requirePostgresPrograms() {
  return requirePrerequisite(
    findProgramDirectory(),
    `initdb is in neither "pg_config --bindir" nor ${DEBIAN_ROOT_DIRECTORY}`,
  );
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  const getId = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid() === 0 ? {uid: getId('-u'), gid: getId('-g')} : {uid: process.getuid(), gid: process.getgid()};
}

/** Creates and starts a PostgreSQL cluster that listens only on a socket in its own temporary directory. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'stepwright-pg-'));
  const dataDirectory = join(directory, 'data');
  const programDirectory = findProgramDirectory();
  const owner = getClusterOwner();
  await chown(directory, owner.uid, owner.gid);

  function runProgram(name, ...programArguments) {
    const options = {...owner, cwd: directory, env: {PGDATA: dataDirectory, LC_ALL: 'C'}};
    return promisify(execFile)(join(programDirectory, name), programArguments, options);
  }

  const serverOptions = `-c listen_addresses='' -c unix_socket_directories='${directory}' -c fsync=off`;
  const start = () => runProgram('pg_ctl', 'start', '--log', join(directory, 'log'), '--options', serverOptions);
  /** @param {'fast'|'immediate'} mode `immediate` is a crash: the next start runs recovery. */
  const stop = (mode) => runProgram('pg_ctl', 'stop', '--mode', mode);

  await runProgram('initdb', '--username=stepwright', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    databaseUrl: `postgresql://stepwright@localhost:5432/postgres?host=${directory}`,
    start,
    stop,
    async destroy() {
      if (existsSync(join(dataDirectory, 'postmaster.pid'))) {
        await stop('immediate');
      }
      await rm(directory, {recursive: true, force: true});
    },
  };
}
