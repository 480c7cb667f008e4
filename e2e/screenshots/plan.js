import {createUser} from '../../server/test/support/factories.js';
import {expect} from '../support/expect.js';

export async function captureStates({stack, openApp, capture}) {
  const page = await openApp({user: await createUser(stack.server), route: {name: 'Upgrade'}});
  await capture(page, 'upgrade');
  await page.route('**/plan/receipt', (route) => route.abort(), {times: 1});
  await page.getByRole('button', {name: /Get Pro/}).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'upgrade-error');
  await page.getByRole('button', {name: 'Restore purchases'}).click();
  await expect(page.getByText('You’re on Pro')).toBeVisible();
  await capture(page, 'upgrade-done');
}
