import {test} from 'node:test';
import {createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {uploadSample} from './support/samples.js';
import {exportPdfHtml, openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const stack = useStack();

async function countCachedImages(page, {steps}) {
  const names = steps.map((step) => `images/${new URL(step.imageUrl).pathname.slice(1).replaceAll('/', '_')}`);
  const sizes = await page.evaluate(
    (fileNames) => Promise.all(fileNames.map((name) => window.stepwright.services.platform.files.getSize(name))),
    names,
  );
  return sizes.filter(Boolean).length;
}

test('an SOP that was opened online is exported offline with every step image', async () => {
  const user = await createUser(stack.server);
  const sop = await uploadSample(stack, user, 'water-filter', 'Replace the water filter');
  const page = await openSop(stack, user, sop);
  await expect.poll(() => countCachedImages(page, sop)).toBe(sop.steps.length);

  await page.context().setOffline(true);
  const html = await exportPdfHtml(page);

  expect(html.match(/<img[^>]+src="data:image\/jpeg;base64,[^"]/g)).toHaveLength(sop.steps.length);
});
