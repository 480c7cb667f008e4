import {spawn, spawnSync} from 'node:child_process';
import {randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CreateBucketCommand, ListObjectsV2Command} from '@aws-sdk/client-s3';
import {createS3Client} from '../../../src/base/storage/s3Client.js';
import {createS3Storage} from '../../../src/base/storage/s3Storage.js';
import {readStorageSettings} from '../../../src/base/storage/settings.js';
import {requirePrerequisite} from '../../support/prerequisites.js';
import {waitUntil} from '../../support/waitUntil.js';

const SERVICE_NAMES = ['master', 'volume', 'filer', 's3'];
const PORT_OPTIONS = SERVICE_NAMES.flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
// Below the ephemeral range, from which another test could get a port in the seconds before SeaweedFS binds it.
const MIN_FIRST_PORT = 20_000;
const MAX_FIRST_PORT = 30_000;

/** The options of a test that starts SeaweedFS. */
export function requireSeaweedFs() {
  return requirePrerequisite(!spawnSync('weed', ['version']).error, 'SeaweedFS ("weed") is not on PATH');
}

async function isPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') {
      return false;
    }
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** SeaweedFS does not take port 0. */
async function findFreePorts(count) {
  const ports = [];
  for (let port = randomInt(MIN_FIRST_PORT, MAX_FIRST_PORT); ports.length < count; port++) {
    if (await isPortFree(port)) {
      ports.push(port);
    }
  }
  return ports;
}

async function spawnSeaweedFs(directory, ports, credentials) {
  const configPath = join(directory, 's3.json');
  const identities = [{name: 'test', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List']}];
  await writeFile(configPath, JSON.stringify({identities}));
  const options = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'filer.localSocket': join(directory, 'filer.sock'),
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.raftHashicorp': true,
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 64,
    s3: true,
    's3.config': configPath,
    's3.ip.bind': '127.0.0.1',
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
    ...Object.fromEntries(PORT_OPTIONS.map((name, index) => [name, ports[index]])),
  };
  const optionArguments = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const env = {PATH: process.env.PATH, HOME: directory, TMPDIR: directory};
  return spawn('weed', ['server', ...optionArguments], {cwd: directory, env, stdio: 'ignore'});
}

/** Starts SeaweedFS on loopback with one empty bucket. `environment` holds the server's S3 settings for it. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'stepwright-test-s3-'));
  const ports = await findFreePorts(PORT_OPTIONS.length);
  const getPort = (optionName) => ports[PORT_OPTIONS.indexOf(optionName)];
  const credentials = {accessKey: 'test', secretKey: randomUUID()};
  const child = await spawnSeaweedFs(directory, ports, credentials);
  const exit = once(child, 'exit');
  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${getPort('s3.port')}`,
    S3_BUCKET: 'stepwright',
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  };
  const {s3: settings} = readStorageSettings(environment);
  const client = createS3Client(settings);
  const storage = createS3Storage(settings);

  function retryUntilResolved(action) {
    return waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`weed exited with code ${child.exitCode}`);
      }
      return action().then(
        () => true,
        () => false,
      );
    });
  }

  async function close() {
    child.kill('SIGKILL');
    await exit;
    // No option moves these sockets into `directory`.
    const socketPaths = SERVICE_NAMES.map((name) => `/tmp/seaweedfs-${name}-grpc-${getPort(`${name}.port.grpc`)}.sock`);
    await Promise.all([directory, ...socketPaths].map((path) => rm(path, {recursive: true, force: true})));
  }

  async function listKeys() {
    const {Contents: objects = []} = await client.send(new ListObjectsV2Command({Bucket: settings.bucket}));
    return objects.map((object) => object.Key);
  }

  try {
    await retryUntilResolved(() => client.send(new CreateBucketCommand({Bucket: settings.bucket})));
    // The S3 port opens before the volume server has registered.
    await retryUntilResolved(() => storage.write('probe', [Buffer.from('probe')]));
    await storage.delete('probe');
  } catch (error) {
    await close();
    throw error;
  }
  return {environment, settings, client, storage, listKeys, close};
}
