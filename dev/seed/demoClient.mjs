import axios from 'axios';
import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const PROCESSING_TIMEOUT_MS = 300_000;

const SAMPLE_TITLES = {
  'water-filter': 'Replace the water filter',
  'coffee-machine': 'Clean the coffee machine',
  'flat-tire': 'Change a flat tire',
};

/** Returns an axios instance whose calls resolve with the response's body. */
export function createDemoClient(serverUrl, token) {
  const client = axios.create({baseURL: serverUrl, proxy: false, headers: token && {Authorization: `Bearer ${token}`}});
  client.interceptors.response.use((response) => response.data);
  return client;
}

async function uploadSampleVideo(client, {kind, parentId, sampleName}) {
  const bytes = await readFile(new URL(`../samples/${sampleName}.mp4`, import.meta.url));
  const {id} = await client.post('/uploads', {id: randomUUID(), kind, parentId, sizeBytes: bytes.length});
  await client.put(`/uploads/${id}`, bytes, {
    headers: {'Content-Type': 'application/octet-stream', 'Upload-Offset': 0},
  });
}

async function waitUntilProcessed(client, path) {
  const signal = AbortSignal.timeout(PROCESSING_TIMEOUT_MS);
  for (;;) {
    const resource = await client.get(path);
    if (!['uploading', 'processing'].includes(resource.status)) {
      return resource;
    }
    await sleep(POLL_INTERVAL_MS, undefined, {signal});
  }
}

/** Sends dev/samples/`sampleName`.mp4 through the API, and resolves with the SOP when it is ready or failed. */
export async function createSampleSop(client, sampleName, title = SAMPLE_TITLES[sampleName]) {
  const {id} = await client.post('/sops', {id: randomUUID(), title});
  await uploadSampleVideo(client, {kind: 'sop', parentId: id, sampleName});
  return waitUntilProcessed(client, `/sops/${id}`);
}

/** Submits a sample as a signed-out trainee, and resolves with the attempt that the manager's `client` sees. */
export async function createSampleAttempt(client, {inviteToken}, sampleName) {
  const traineeClient = createDemoClient(client.defaults.baseURL);
  const {revision} = await traineeClient.get(`/invites/${inviteToken}`);
  const {id, uploadToken} = await traineeClient.post('/attempts', {id: randomUUID(), inviteToken, revision});
  await uploadSampleVideo(createDemoClient(client.defaults.baseURL, uploadToken), {
    kind: 'attempt',
    parentId: id,
    sampleName,
  });
  return waitUntilProcessed(client, `/attempts/${id}`);
}
