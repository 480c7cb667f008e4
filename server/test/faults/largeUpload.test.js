import assert from 'node:assert/strict';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {request as createHttpRequest} from 'node:http';
import {json as readJson} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {test} from 'node:test';
import {MAX_VIDEO_BYTES} from '../../src/features/videos/uploads/uploads.js';
import {createTestDeployment} from '../support/deployment.js';
import {createUser} from '../support/factories.js';
import {requirePrerequisite} from '../support/prerequisites.js';
import {createOpenUpload} from './support.js';

const BLOCK_COUNT = 100;
const BLOCK = Buffer.alloc(MAX_VIDEO_BYTES / BLOCK_COUNT);

const requireProcDirectory = () => requirePrerequisite(existsSync('/proc/self/status'), "needs Linux's /proc");

async function getPeakResidentBytes({pid}) {
  return Number((await readFile(`/proc/${pid}/status`, 'utf8')).match(/^VmHWM:\s+(\d+) kB/m)[1]) * 1024;
}

test('the API does not hold a 500 MB chunk in memory', requireProcDirectory(), async (context) => {
  const deployment = await createTestDeployment(context);
  const api = await deployment.startApi();
  const user = await createUser(deployment);
  const {upload} = await createOpenUpload(user, {length: MAX_VIDEO_BYTES});
  const initialBytes = await getPeakResidentBytes(api);

  const request = createHttpRequest(`${api.url}/uploads/${upload.id}`, {
    method: 'PUT',
    headers: {Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/octet-stream', 'Upload-Offset': 0},
  });
  const [[response]] = await Promise.all([
    once(request, 'response'),
    pipeline(Array(BLOCK_COUNT).fill(BLOCK), request),
  ]);

  assert.equal((await readJson(response)).offset, MAX_VIDEO_BYTES);
  const growthBytes = (await getPeakResidentBytes(api)) - initialBytes;
  assert.ok(growthBytes < MAX_VIDEO_BYTES / 3, `resident memory grew by ${growthBytes} bytes`);
});
