import {test} from 'node:test';
import {createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {createClient} from './support/linkPages.js';
import {holdConversion, uploadSample} from './support/samples.js';
import {openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const stack = useStack();

async function createConvertingSop() {
  const user = await createUser(stack.server);
  const sop = await uploadSample(stack, user, 'coffee-machine');
  return {user, sop, releaseConversion: await holdConversion(stack, sop)};
}

async function expectVideoAfterConversion(page, releaseConversion) {
  const notice = page.getByRole('status').filter({hasText: 'Preparing the video'});
  const video = page.locator('video').first();
  await expect(notice).toBeVisible();

  await releaseConversion();

  await expect.poll(() => video.evaluate(({videoWidth}) => videoWidth)).toBeGreaterThan(0);
  await expect(notice).toBeHidden();
}

test('the app says that a video is being prepared, and loads it after the conversion', async () => {
  const {user, sop, releaseConversion} = await createConvertingSop();

  await expectVideoAfterConversion(await openSop(stack, user, sop), releaseConversion);
});

test('a link page says that a video is being prepared, and loads it after the conversion', async () => {
  const {user, sop, releaseConversion} = await createConvertingSop();
  const {url} = await createClient(stack, user).post(`/sops/${sop.id}/share`);

  await expectVideoAfterConversion(await stack.openPage(url), releaseConversion);
});
