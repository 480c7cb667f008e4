import assert from 'node:assert/strict';
import {test} from 'node:test';
import {URL_PERIOD_SEC} from '../../src/features/videos/mediaUrls.js';
import {fetchStatus} from '../support/assertions.js';
import {createAssessedSop, createScoredAttempt, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();

/** Every distinct media URL in an HTML page or a JSON body. */
function findMediaUrls(text) {
  const paths = text.replaceAll('&amp;', '&').match(/\/media\/[\w/.-]+\?access=[\w.&=-]+/g) ?? [];
  return [...new Set(paths)].map((path) => server.url + path);
}

async function fetchMediaUrls(pageUrl) {
  const urls = findMediaUrls(await (await fetch(pageUrl)).text());
  assert.ok(urls.some((url) => url.includes('.mp4')) && urls.some((url) => url.includes('.jpg')), String(urls));
  return urls;
}

async function fetchStatuses(urls, options) {
  return [...new Set(await Promise.all(urls.map((url) => fetchStatus(url, options))))];
}

/** An SOP, a result with media, and an invite, each with its link page. */
async function createLinks() {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment);
  const share = async (path, body) => (await manager.api.post(`${path}/share`).send(body).expect(200)).body.url;
  const links = {
    sop: {url: await share(`/sops/${sop.id}`), revokePath: `/sops/${sop.id}/share`},
    result: {
      url: await share(`/attempts/${attempt.id}`, {includeMedia: true}),
      revokePath: `/attempts/${attempt.id}/share`,
    },
    invite: {url: assessment.inviteUrl, revokePath: `/assessments/${assessment.id}/invite`},
  };
  return {manager, attempt, links};
}

for (const linkType of ['sop', 'result', 'invite']) {
  test(`every media URL on the ${linkType} page ends with that link, and those of other links go on`, async () => {
    const {manager, links} = await createLinks();
    const {[linkType]: link, ...otherLinks} = links;
    const urls = await fetchMediaUrls(link.url);
    const otherUrls = (await Promise.all(Object.values(otherLinks).map(({url}) => fetchMediaUrls(url)))).flat();
    assert.deepEqual(await fetchStatuses(urls), [200]);

    await manager.api.delete(link.revokePath).expect(204);

    assert.deepEqual(await fetchStatuses(urls), [404]);
    assert.deepEqual(await fetchStatuses(urls, {method: 'HEAD', headers: {Range: 'bytes=0-1'}}), [404]);
    assert.deepEqual(await fetchStatuses(otherUrls), [200]);
  });

  test(`every media URL on the ${linkType} page expires, and reloading gives working ones`, async (context) => {
    const {url: pageUrl} = (await createLinks()).links[linkType];
    const urls = await fetchMediaUrls(pageUrl);

    context.mock.timers.enable({apis: ['Date'], now: Date.now() + 2 * URL_PERIOD_SEC * 1000});

    assert.deepEqual(await fetchStatuses(urls), [404]);
    assert.deepEqual(await fetchStatuses(await fetchMediaUrls(pageUrl)), [200]);
  });
}

test("a link's media URL cannot be turned into an account's, which would outlive the link", async () => {
  const [url] = await fetchMediaUrls((await createLinks()).links.sop.url);
  const videoId = new URL(url).pathname.split('/')[2];

  assert.equal(await fetchStatus(url.replace(/access=sop\.[\w-]+/, `access=account.${videoId}`)), 404);
});

test("deleting an attempt ends the trainee's URLs of its video before the files are removed", async () => {
  const {manager, assessment} = await createAssessedSop(server);
  const trainee = await createUser(server);
  const attempt = await createScoredAttempt(server, assessment, {trainee});
  const {videoUrl} = (await trainee.api.get(`/attempts/${attempt.id}`).expect(200)).body;

  await manager.api.delete(`/attempts/${attempt.id}`).expect(204);

  assert.equal(await fetchStatus(videoUrl), 404);
});
