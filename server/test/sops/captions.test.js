import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {findSharedSop} from '../../src/features/sops/sharedSop.js';
import {fetchStatus, getLinkToken} from '../support/assertions.js';
import {createReadySop, createUser, fetchSop, reviewSop, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const RECOGNIZED_TEXT = 'first close the valve';
const CORRECTED_TEXT = 'First close the red valve.';

const server = useTestServer();
let user;
let sop;
let linkToken;

const openLink = () => findSharedSop(server.dependencies, linkToken);
const fetchCues = async ({captionsUrl}) => (await (await fetch(captionsUrl)).text()).split('\n').slice(3, -1);
const saveCaption = (caption) => saveSteps(user, sop, sop.steps, {transcript: [{...sop.transcript[0], ...caption}]});

beforeEach(async () => {
  user = await createUser(server);
  sop = await reviewSop(user, await createReadySop(server, user));
  linkToken = getLinkToken((await user.api.post(`/sops/${sop.id}/share`).expect(200)).body.url);
});

test('a corrected caption reaches the link only when its revision is published', async () => {
  const draft = await saveCaption({text: CORRECTED_TEXT});
  assert.deepEqual(await fetchCues(draft), [CORRECTED_TEXT]);
  assert.deepEqual(await fetchCues(await openLink()), [RECOGNIZED_TEXT]);

  await reviewSop(user, draft);

  assert.deepEqual(await fetchCues(await openLink()), [CORRECTED_TEXT]);
});

test('a hidden caption is kept for members and left out of the link', async () => {
  const published = await reviewSop(user, await saveCaption({isHidden: true}));

  assert.equal(published.transcript[0].text, RECOGNIZED_TEXT);
  assert.doesNotMatch(JSON.stringify(await openLink()), new RegExp(`${RECOGNIZED_TEXT}|captions.vtt`));
});

test("a link's media URLs do not open the captions of another revision", async () => {
  await reviewSop(user, await saveCaption({text: CORRECTED_TEXT}));
  const {captionsUrl, videoUrl} = await openLink();

  assert.equal(await fetchStatus(captionsUrl.replace('revision=2', 'revision=1')), 404);
  assert.equal(await fetchStatus(videoUrl.replace('video.mp4', 'captions.vtt')), 404);
});

test('markup and cue syntax in a caption stay text', async () => {
  const draft = await saveCaption({text: '<b>A & B</b>\n\n00:01.000 --> 00:02.000'});

  assert.deepEqual(await fetchCues(draft), ['&lt;b&gt;A &amp; B&lt;/b&gt; 00:01.000 --&gt; 00:02.000']);
});

test('a correction survives a save without captions and a regeneration', async () => {
  await saveSteps(user, await saveCaption({text: CORRECTED_TEXT}), sop.steps);
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();

  const {revision, captions} = await fetchSop(user, sop);
  assert.deepEqual([revision, captions[0].text], [4, CORRECTED_TEXT]);
});

test('a restore brings back the captions of its revision', async () => {
  await saveCaption({text: CORRECTED_TEXT});

  const {body} = await user.api.post(`/sops/${sop.id}/revisions/1/restore`).send({baseRevision: 2}).expect(200);

  assert.equal(body.captions[0].text, RECOGNIZED_TEXT);
});

test('refuses a transcript with another number of captions', async () => {
  const body = {baseRevision: sop.revision, steps: sop.steps, transcript: []};

  const response = await user.api.put(`/sops/${sop.id}/steps`).send(body).expect(400);

  assert.equal(response.body.message, 'transcript has 0 captions; expected 1');
});
