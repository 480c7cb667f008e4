import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createReadySop, createUser, reviewSop, setTags} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {listViolations} from './support/accessibility.js';
import {expect} from './support/expect.js';
import {fillField, pressButton, waitForText} from './support/page.js';
import {openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const stack = useStack({analysis: createStandInAnalysis()});

/** Two published SOPs with the tag "Ice machine", and a draft without it. */
async function createLibrary() {
  const user = await createUser(stack.server);
  const draft = await createReadySop(stack.server, user, {title: 'Change a flat tire'});
  let tag;
  for (const title of ['Replace the water filter', 'Descale the evaporator']) {
    const sop = await reviewSop(user, await createReadySop(stack.server, user, {title}));
    [tag] = await setTags(user, sop, ['Ice machine']);
  }
  return {user, draft, tag};
}

async function createTagLink() {
  const {user, tag} = await createLibrary();
  return (await user.api.post(`/tags/${tag.id}/share`)).body.url;
}

async function selectTag(page, name) {
  await pressButton(page, 'Filter by tag');
  await page.getByRole('radio', {name}).click();
}

test('a typed tag is saved without Add, and filters the Library', async () => {
  const {user, draft} = await createLibrary();
  const page = await openSop(stack, user, draft);

  await pressButton(page, 'More options');
  await pressButton(page, 'Tags');
  await fillField(page, 'New tag', 'Van 3');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: /^Tags Van 3/})).toBeVisible();
  await pressButton(page, 'Back');
  await selectTag(page, 'Van 3');

  await expect(page.getByTestId('sop-card')).toHaveText([/Change a flat tire/]);
});

test('deleting the selected tag lists every SOP again', async () => {
  const page = await stack.openApp({user: (await createLibrary()).user});
  await selectTag(page, 'Ice machine');
  await expect(page.getByTestId('sop-card')).toHaveCount(2);

  await pressButton(page, 'Tag options');
  await pressButton(page, 'Delete tag');
  await waitForText(page, 'Its SOPs stay in the Library.');
  await pressButton(page, 'Delete tag');

  await expect(page.getByTestId('sop-card')).toHaveCount(3);
});

test("a tag's labels open until its sharing is stopped", async () => {
  const page = await stack.openApp({user: (await createLibrary()).user});
  await selectTag(page, 'Ice machine');
  await pressButton(page, 'Share or print this tag');
  await pressButton(page, 'Create link');
  await pressButton(page, 'Print QR labels');
  const labelsUrl = await page.waitForFunction(() => window.stepwright.platform.outputs.openedUrls[0]);
  const labelsPage = await stack.openPage(await labelsUrl.jsonValue());
  await expect(labelsPage.getByRole('img', {name: /^QR code/})).toHaveCount(3);

  await pressButton(page, 'Stop sharing');
  await waitForText(page, 'will stop working');
  await pressButton(page, 'Stop sharing');
  await waitForText(page, 'Not shared');

  assert.equal((await labelsPage.reload()).status(), 404);
});

test("a tag's page is searched and read without JavaScript", async () => {
  const page = await stack.openPage(await createTagLink(), {javaScriptEnabled: false});

  await page.getByRole('searchbox').fill('evaporators');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('heading', {level: 2})).toHaveText(['Descale the evaporator']);
  await page.getByRole('link', {name: /Descale/}).click();
  await expect(page.getByRole('heading', {name: 'Close the valve'})).toBeVisible();
  await page.getByRole('link', {name: 'Ice machine'}).click();

  await expect(page.getByText('2 procedures')).toBeVisible();
});

test("axe-core reports nothing on a tag's pages in light and dark", async () => {
  const url = await createTagLink();

  for (const pageUrl of [url, `${url}?q=forklift`, `${url}/labels`]) {
    const page = await stack.openPage(pageUrl);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({colorScheme});
      assert.deepEqual(await listViolations(page), [], `${pageUrl} in ${colorScheme}`);
    }
  }
});
