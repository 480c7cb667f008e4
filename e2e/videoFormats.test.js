import fs from 'node:fs/promises';
import {test} from 'node:test';
import {
  HEVC_ARGUMENTS,
  renderBrowserWebm,
  renderHdrVideo,
  renderPortraitBytes,
} from '../server/test/media/support/deviceVideos.js';
import {H264_ARGUMENTS} from '../server/test/media/support/videos.js';
import {createProcessingSop, createUser, fetchSop} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {useStack} from './support/stack.js';

const LANDSCAPE = {videoWidth: 320, videoHeight: 180};
const PORTRAIT = {videoWidth: 180, videoHeight: 320};

const stack = useStack();

async function openLinkPage(video) {
  const user = await createUser(stack.server);
  const sop = await createProcessingSop(user, {video});
  await expect.poll(async () => (await fetchSop(user, sop)).status).toBe('ready');
  // An SOP is ready before its video is converted; the upload is `stored` only afterwards.
  const findUpload = () => stack.server.knex('uploads').where({workspaceId: user.id}).first();
  await expect.poll(async () => (await findUpload()).status).toBe('stored');
  return stack.openPage((await user.api.post(`/sops/${sop.id}/share`)).body.url);
}

/** Runs in the page. */
async function playAndSeek(video, timeSec) {
  video.muted = true;
  await video.play();
  video.pause();
  video.currentTime = timeSec;
  await new Promise((resolve) => video.addEventListener('seeked', resolve));
  const {videoWidth, videoHeight, currentTime, duration} = video;
  return {videoWidth, videoHeight, currentTime, durationSec: Math.round(duration)};
}

for (const [name, renderBytes, expectedSize] of [
  ['portrait H.264', () => renderPortraitBytes(H264_ARGUMENTS), PORTRAIT],
  ['portrait HEVC', () => renderPortraitBytes(HEVC_ARGUMENTS), PORTRAIT],
  ['10-bit HDR', () => renderHdrVideo({color: 'orange', transfer: 'arib-std-b67'}).then(fs.readFile), LANDSCAPE],
  ['WebM with no duration header', () => renderBrowserWebm().then(fs.readFile), LANDSCAPE],
]) {
  test(`the link page plays and seeks an upload in ${name}`, async () => {
    const page = await openLinkPage(await renderBytes());

    const state = await page.locator('#sop-video').evaluate(playAndSeek, 4);

    expect(state).toEqual({...expectedSize, currentTime: 4, durationSec: 6});
  });
}
