import assert from 'node:assert/strict';
import test from 'node:test';
import {saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {createSharedSop, extractText, fetchPageText} from './support.js';

const server = useTestServer();

test('the HTML holds the purpose, tools, steps and cautions', async () => {
  const {path} = await createSharedSop(server);

  const text = await fetchPageText(server, path);

  assert.match(text, /Keep the water clean\..*Filter wrench Bucket.*Close the valve.*Caution: Water may spray\./);
});

test('the page says AI draft until the author reviews the SOP', async () => {
  const {user, sop, path} = await createSharedSop(server);
  assert.match(await fetchPageText(server, path), /AI draft/);

  await user.api.post(`/sops/${sop.id}/review`).expect(200);

  const text = await fetchPageText(server, path);
  assert.doesNotMatch(text, /AI draft/);
  assert.match(text, /Reviewed · Demo Author · \w{3} \d+, \d{4}/);
});

test('the page does not contain the owner’s e-mail address', async () => {
  const {user, path} = await createSharedSop(server);

  const response = await server.request().get(path).expect(200);

  assert.ok(!response.text.includes(user.email));
});

test('a step without times has no timestamp link', async () => {
  const {user, sop, path} = await createSharedSop(server);
  await saveSteps(user, sop, [{title: 'Sign the log'}]);

  const response = await server.request().get(path).expect(200);

  assert.match(response.text, /Sign the log/);
  assert.doesNotMatch(response.text, /#t=|null/);
});

test('a revoked link returns 404 with the notice', async () => {
  const {user, sop, path} = await createSharedSop(server);
  await user.api.delete(`/sops/${sop.id}/share`).expect(204);

  const response = await server.request().get(path).expect(404);

  assert.match(response.text, /This link is no longer available/);
});

for (const [acceptLanguage, language, expectedText] of [
  ['fr-CA,en;q=0.5', 'fr', '4 étapes'],
  ['de,es;q=0.8', 'es', '4 pasos'],
  ['de', 'en', '4 steps'],
]) {
  test(`Accept-Language ${acceptLanguage} selects ${language}`, async () => {
    const {path} = await createSharedSop(server);

    const response = await server.request().get(path).set('Accept-Language', acceptLanguage);

    assert.equal(response.headers['content-language'], language);
    assert.ok(extractText(response.text).includes(expectedText));
  });
}

test('a step’s caution precedes its instructions', async () => {
  const {path} = await createSharedSop(server);

  assert.match(await fetchPageText(server, path), /0:06 Release the pressure Caution: Water may spray\. Release/);
});
