import {fillField, openRoute, pressButton, waitForText} from '../support/page.js';
import {PHONE_VIEWPORT} from '../support/stack.js';

const PAGE_VIEWPORTS = [{width: 320, height: 568}, {width: 1280, height: 800}, PHONE_VIEWPORT];
// The printable area of A4 in CSS pixels.
const PRINT_VIEWPORT = {width: 688, height: 1017};

async function capturePages({openPage, capture}, url) {
  const page = await openPage(url);
  await capture(page, 'page', {viewports: PAGE_VIEWPORTS});
  await page.getByRole('link').first().click();
  await capture(page, 'page-sop', {viewports: PAGE_VIEWPORTS});
  await capture(await openPage(`${url}?q=forklift`), 'page-no-matches');
  const labelsPage = await openPage(`${url}/labels`);
  await capture(labelsPage, 'labels', {viewports: PAGE_VIEWPORTS});
  await labelsPage.emulateMedia({media: 'print'});
  await capture(labelsPage, 'labels-print', {viewports: [PRINT_VIEWPORT]});
}

export async function captureStates(context) {
  const {demo, openApp, capture} = context;
  const {client, sops} = demo;
  for (const sop of Object.values(sops)) {
    await client.put(`/sops/${sop.id}/tags`, {names: ['Main site', sop === sops.flatTire ? 'Van 3' : 'Kitchen']});
  }
  await client.post(`/sops/${sops.waterFilter.id}/review`, {});
  await client.post(`/sops/${sops.coffeeMachine.id}/review`, {});

  const page = await openApp({user: demo.user});
  await pressButton(page, 'Filter by tag');
  await capture(page, 'filter');
  await page.getByRole('radio', {name: 'Main site'}).click();
  await capture(page, 'library');
  await pressButton(page, 'Share or print this tag');
  await pressButton(page, 'Create link');
  const url = await page.getByText(/\/c\//).textContent();
  await capture(page, 'share');
  await openRoute(page, 'SopTags', {sopId: sops.coffeeMachine.id});
  await fillField(page, 'New tag', 'Weekly');
  await pressButton(page, 'Add tag');
  await waitForText(page, 'Weekly');
  await capture(page, 'sop-tags');
  await capturePages(context, url);
}
