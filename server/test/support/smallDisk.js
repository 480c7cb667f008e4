import {spawnSync} from 'node:child_process';
import {tmpdir} from 'node:os';
import {requirePrerequisite} from './prerequisites.js';

/**
 * A command prefix under which `directory` is an empty file system of `sizeBytes`. It needs no root, and the mount
 * is visible only to that command and ends with it.
 */
export function getSmallDiskPrefix(directory, sizeBytes) {
  const script = `mount -t tmpfs -o size=${sizeBytes} tmpfs "$0" && exec "$@"`;
  return ['unshare', '--user', '--map-root-user', '--mount', 'sh', '-c', script, directory];
}

/** The options of a test that uses `getSmallDiskPrefix`. */
export function requireSmallDisk() {
  const [command, ...commandArguments] = getSmallDiskPrefix(tmpdir(), 4096);
  return requirePrerequisite(
    spawnSync(command, [...commandArguments, 'true']).status === 0,
    'a disk of limited size needs Linux with "unshare" and unprivileged user namespaces',
  );
}
