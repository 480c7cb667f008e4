import {test} from 'node:test';
import {createReadySop, createUser} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {useStack} from './support/stack.js';

const stack = useStack({analysis: createStandInAnalysis()});

async function openNewSopAtLimit() {
  const user = await createUser(stack.server);
  for (let sopCount = 0; sopCount < 5; sopCount += 1) {
    await createReadySop(stack.server, user);
  }
  const page = await stack.openApp({user});
  await expect(page.getByText('5 of 5 free SOPs')).toBeVisible();
  await page.getByRole('button', {name: 'New SOP'}).click();
  return page;
}

test('acceptance check 1: at the free limit, New SOP shows the upgrade prompt and no recorder', async () => {
  const page = await openNewSopAtLimit();

  await expect(page.getByRole('heading', {name: 'You’ve used your 5 free SOPs'})).toBeVisible();
  await expect(page.getByRole('button', {name: /Record/})).toHaveCount(0);
});

test("a purchase through the fake store passes the server's verifier and lifts the limit", async () => {
  const page = await openNewSopAtLimit();

  await page.getByRole('button', {name: 'Upgrade to Pro'}).click();
  await page.getByRole('button', {name: /Get Pro/}).click();
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(page.getByRole('button', {name: /Record on phone/})).toBeVisible();
});
