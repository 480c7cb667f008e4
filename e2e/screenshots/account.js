import {fillField, pressButton, waitForText} from '../support/page.js';

async function captureSignIn({stack, openApp, capture}) {
  const page = await openApp();
  await capture(page, 'sign-in');
  await fillField(page, 'E-mail', 'you@example.com');
  await fillField(page, 'Password', 'a wrong password');
  await pressButton(page, 'Sign in');
  await waitForText(page, 'don’t match');
  await capture(page, 'sign-in-error');
  await pressButton(page, 'Create an account');
  await capture(page, 'create-account');
  await pressButton(page, 'Send the code');
  await waitForText(page, 'Check your e-mail');
  await capture(page, 'verify-code');
  await fillField(page, '8-digit code', stack.server.mails.at(-1).text.match(/^\d{8}$/m)[0]);
  await pressButton(page, 'Continue');
  await waitForText(page, 'Welcome to Stepwright');
  await capture(page, 'account-setup');

  const linkPage = await openApp({link: 'stepwright://sign-in/expired'});
  await waitForText(linkPage, 'This link has expired');
  await capture(linkPage, 'sign-in-link-expired');
  await capture(await openApp({locale: 'fr-FR'}), 'sign-in-french');
}

async function captureSettings({demo, openApp, capture}) {
  const page = await openApp({user: demo.freeUser, route: {name: 'Home', params: {screen: 'Settings'}}});
  await capture(page, 'settings');
  await page.getByRole('button', {name: 'Language'}).click();
  await capture(page, 'settings-language');
  await pressButton(page, 'Close');
  await pressButton(page, 'Sign out');
  await capture(page, 'settings-sign-out');
  for (const name of ['Name', 'Password', 'DeleteAccount']) {
    await capture(await openApp({user: demo.user, route: {name}}), `settings-${name.toLowerCase()}`);
  }
}

export async function captureStates(context) {
  await captureSignIn(context);
  await captureSettings(context);
}
