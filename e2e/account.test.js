import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDemoClient} from '../dev/seed/demoClient.mjs';
import {createReadySop, createUser} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {fillField, pressButton} from './support/page.js';
import {useStack} from './support/stack.js';

const PASSWORD = 'a long password';
const stack = useStack({analysis: createStandInAnalysis()});

const findLastMail = (email) => stack.server.mails.findLast((mail) => mail.to === email);
const expectLibrary = (page) => expect(page.getByRole('heading', {name: 'Library'})).toBeVisible();

async function proveAddress(page, email) {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send the code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await fillField(page, '8-digit code', findLastMail(email.trim().toLowerCase()).text.match(/^\d{8}$/m)[0]);
  await pressButton(page, 'Continue');
}

async function signInWithPassword(email) {
  const page = await stack.openApp();
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  return page;
}

test('a new account signs in with the password that it chose', async () => {
  const page = await stack.openApp();
  await pressButton(page, 'Create an account');
  await proveAddress(page, 'New.Author@Example.com');
  await fillField(page, 'Your name', 'Demo Author');
  await fillField(page, 'Password (optional)', PASSWORD);
  await pressButton(page, 'Save and continue');
  await expectLibrary(page);

  await expectLibrary(await signInWithPassword('new.author@example.com'));
});

test('a forgotten password is reset with the mailed code', async () => {
  const {email} = await createUser(stack.server);
  const page = await stack.openApp();
  await pressButton(page, 'Forgot your password?');
  await proveAddress(page, email);
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and continue');
  await expectLibrary(page);

  await expectLibrary(await signInWithPassword(email));
});

test('the mailed link signs in after a browser has loaded it', async () => {
  const {email} = await createUser(stack.server);
  await createDemoClient(stack.server.url).post('/auth/link', {email});
  const linkPage = await stack.openPage(findLastMail(email).text.match(/http\S+\/a\/\S+/)[0]);
  const appLink = await linkPage.locator('a[href^="stepwright://"]').getAttribute('href');

  await expectLibrary(await stack.openApp({link: appLink}));
});

test('acceptance check 11: an expired session returns to Sign-in with the toast', async () => {
  const user = await createUser(stack.server);
  const sop = await createReadySop(stack.server, user);
  const page = await stack.openApp({user});
  await expect(page.getByText(sop.title)).toBeVisible();
  await createDemoClient(stack.server.url, user.token).post('/auth/logout');

  await page.getByText(sop.title).click();

  await expect(page.getByText('Session expired, please sign in again')).toBeInViewport();
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('Library search ignores accents and matches prefixes', async () => {
  const user = await createUser(stack.server);
  await createReadySop(stack.server, user, {title: 'Détartrer la cafetière'});
  await createReadySop(stack.server, user, {title: 'Change a tire'});
  const page = await stack.openApp({user});
  await expect(page.getByTestId('sop-card')).toHaveCount(2);

  await page.getByRole('searchbox').fill('detart');

  await expect(page.getByTestId('sop-card')).toHaveText([/Détartrer la cafetière/]);
});

test('deleting the account in Settings removes its SOPs', async () => {
  const user = await createUser(stack.server);
  const sop = await createReadySop(stack.server, user);
  const page = await stack.openApp({user});
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  assert.deepEqual(await stack.server.knex('sops').where({id: sop.id}), []);
});
