import {after, afterEach, before} from 'node:test';
import {createDemoClient} from '../../dev/seed/demoClient.mjs';
import {startTestServer} from '../../server/test/support/testServer.js';
import {launchBrowser} from './browser.js';
import {WAIT_TIMEOUT_MS} from './expect.js';
import {openRoute} from './page.js';
import {startPreviewServer} from './previewServer.js';

export const PHONE_VIEWPORT = {width: 390, height: 844};

function storeSessionOnce(session) {
  if (!sessionStorage.getItem('isSessionStored')) {
    sessionStorage.setItem('isSessionStored', 'true');
    localStorage.setItem('session.v1', JSON.stringify(session));
  }
}

/**
 * Starts the server with its worker on a temporary database, the built preview and Chromium.
 * Options other than `browserArguments` go to `startTestServer`; the analysis is the real one unless they replace it.
 */
export async function startStack({browserArguments, ...serverOptions} = {}) {
  const preview = await startPreviewServer();
  const server = await startTestServer({
    hasWorker: true,
    analysis: undefined,
    allowedOrigins: [preview.url],
    ...serverOptions,
  });
  const browser = await launchBrowser(browserArguments);

  /** Opens `url` in a new browser profile. `preparePage(page)` runs first; other options go to `newContext`. */
  async function openPage(url, {preparePage, ...contextOptions} = {}) {
    const context = await browser.newContext({viewport: PHONE_VIEWPORT, locale: 'en-US', ...contextOptions});
    context.setDefaultTimeout(WAIT_TIMEOUT_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error('Uncaught error in the page:', error));
    await preparePage?.(page);
    await page.goto(url);
    return page;
  }

  /** Opens the app, signed in when `user` (`{token}`) is given, as launched by `link`, and then opens `route`. */
  async function openApp({user, link, route, preparePage, ...options} = {}) {
    const session = user && {token: user.token, user: await createDemoClient(server.url, user.token).get('/me')};
    const query = new URLSearchParams({apiUrl: server.url, ...(link && {link})});
    const page = await openPage(`${preview.url}/?${query}`, {
      ...options,
      async preparePage(newPage) {
        if (session) {
          await newPage.addInitScript(storeSessionOnce, session);
        }
        await preparePage?.(newPage);
      },
    });
    await page.waitForFunction(() => window.stepwright?.navigation.isReady());
    if (route) {
      await openRoute(page, route.name, route.params);
    }
    return page;
  }

  async function closePages() {
    await Promise.all(browser.contexts().map((context) => context.close()));
  }

  async function close() {
    await browser.close();
    preview.close();
    await server.close();
  }

  return {server, browser, openApp, openPage, closePages, close};
}

/** Runs `startStack` around the tests of a file. The returned object is filled before the first test. */
export function useStack(options) {
  const stack = {};
  before(async () => Object.assign(stack, await startStack(options)));
  afterEach(() => stack.closePages());
  after(() => stack.close());
  return stack;
}
