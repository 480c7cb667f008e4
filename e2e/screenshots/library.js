import {pressButton, waitForText} from '../support/page.js';

const SOP_LIST_PATTERN = /\/sops(\?.*)?$/;
const LONGEST_TITLE = 'Disassemble, descale, inspect and reassemble the walk-in freezer condensate pump';

/** Shows the demo account's SOPs in each status. */
async function fulfillWithEveryStatus(route) {
  const response = await route.fetch();
  const [first, second, third] = (await response.json()).items;
  const items = [
    {...first, title: LONGEST_TITLE, stepCount: 60, durationSec: 1200},
    {...second, status: 'processing', phase: 'analyzing', progress: 0.7},
    {...third, status: 'failed', errorCode: 'generation_failed', canRetry: true},
    {
      ...third,
      id: 'uploading',
      title: 'Lock out the mixer',
      status: 'uploading',
      thumbnailUrl: null,
      durationSec: null,
    },
  ];
  await route.fulfill({response, json: {items, nextCursor: null}});
}

export async function captureStates({demo, openApp, capture}) {
  const openWithList = (handleRoute, options) =>
    openApp({user: demo.user, preparePage: (page) => page.route(SOP_LIST_PATTERN, handleRoute), ...options});

  const page = await openApp({user: demo.user});
  await page.getByTestId('sop-card').first().waitFor();
  await capture(page, 'library');
  await page.getByRole('searchbox').fill('forklift');
  await waitForText(page, 'No matching SOPs');
  await capture(page, 'library-no-matches');
  await page.getByRole('searchbox').fill('');
  await pressButton(page, /Change a flat tire/);
  await page.getByTestId('step-card').first().waitFor();
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await page.evaluate(() => window.stepwright.services.queryClient.invalidateQueries());
  await waitForText(page, 'You’re offline');
  await capture(page, 'library-offline');

  const emptyPage = await openApp({user: demo.freeUser});
  await waitForText(emptyPage, 'Record your first procedure');
  await capture(emptyPage, 'library-empty');

  await capture(await openWithList(() => {}), 'library-loading');
  const errorPage = await openWithList(async (route) =>
    route.fulfill({response: await route.fetch(), status: 503, json: {}}),
  );
  await waitForText(errorPage, 'Couldn’t load this');
  await capture(errorPage, 'library-error');

  for (const locale of ['en-US', 'es-ES']) {
    const statusPage = await openWithList(fulfillWithEveryStatus, {locale});
    await waitForText(statusPage, LONGEST_TITLE);
    await capture(statusPage, `library-statuses-${locale}`);
    await statusPage.unrouteAll({behavior: 'ignoreErrors'});
  }
}
