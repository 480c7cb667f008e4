import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createReadySop, createSop, createUser, fetchSop, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const server = useTestServer();
let user;
let sop;

beforeEach(async () => {
  user = await createUser(server);
  sop = await createReadySop(server, user);
});

const putSteps = (steps) => user.api.put(`/sops/${sop.id}/steps`).send({baseRevision: sop.revision, steps});

test('keeps the order and the ids after step 3 moves to position 1', async () => {
  const [first, second, third, fourth] = sop.steps;

  await saveSteps(user, sop, [third, first, second, fourth]);

  const expectedSteps = [third, first, second, fourth].map((step, index) => ({...step, index}));
  assert.deepEqual((await fetchSop(user, sop)).steps, expectedSteps);
});

test('saves text fields and steps as one revision', async () => {
  const fields = {title: 'Swap the filter', description: 'Kitchen', purpose: 'Clean ice.', tools: ['Rag "dry", {new}']};

  const savedSop = await saveSteps(user, sop, sop.steps.slice(0, 2), fields);

  assertFields(savedSop, {...fields, revision: 2, stepCount: 2});
});

test('gives an added step an id and no times or image', async () => {
  const {steps} = await saveSteps(user, sop, [{title: 'Wash your hands'}]);

  assert.ok(steps[0].id);
  assertFields(steps[0], {detail: '', caution: null, startSec: null, endSec: null, imageUrl: null, isCritical: false});
});

test('moves a chosen image to the nearest stored frame', async () => {
  const {steps} = await saveSteps(user, sop, [{title: 'Look', imageSec: 10}]);

  const {body} = await user.api.get(`/sops/${sop.id}/frames`).expect(200);
  assert.deepEqual(body.items[3], {timeSec: steps[0].imageSec, url: steps[0].imageUrl});
});

test('refuses a stale save with the current revision', async () => {
  await saveSteps(user, sop, sop.steps);

  const response = await putSteps(sop.steps);

  assertError(response, 409, 'stale_revision');
  assert.equal(response.body.revision, 2);
});

test('accepts exactly one of three concurrent saves of the same revision', async () => {
  const responses = await Promise.all([1, 2, 3].map((number) => putSteps([{title: `Step ${number}`}])));

  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409, 409]);
});

test('saves 60 steps of the greatest length', async () => {
  const steps = Array(60).fill({title: '界'.repeat(200), detail: '界'.repeat(4000), caution: '界'.repeat(1000)});

  assert.equal((await saveSteps(user, sop, steps)).stepCount, 60);
});

for (const [description, getSteps] of [
  ['no steps', () => []],
  ['61 steps', () => Array(61).fill({title: 'Step'})],
  ['a blank title', () => [{title: ' '}]],
  ['an end before the start', () => [{title: 'Step', startSec: 5, endSec: 4}]],
  ["a time after the video's end", () => [{title: 'Step', startSec: 5, endSec: 26}]],
  ['a repeated id', () => [sop.steps[0], sop.steps[0]]],
]) {
  test(`refuses ${description}`, async () => {
    assertError(await putSteps(getSteps()), 400, 'invalid_request');
  });
}

test('PATCH saves a revision with the same steps', async () => {
  const {body} = await user.api.patch(`/sops/${sop.id}`).send({baseRevision: 1, purpose: 'Clean ice.'}).expect(200);

  assertFields(body, {revision: 2, title: sop.title, purpose: 'Clean ice.', tools: sop.tools, steps: sop.steps});
});

test('PATCH renames an SOP that has no steps yet', async () => {
  const draft = await createSop(user);

  const {body} = await user.api.patch(`/sops/${draft.id}`).send({title: 'New title'}).expect(200);

  assertFields(body, {title: 'New title', revision: 0, status: 'uploading'});
});

test('refuses steps for an SOP without a video', async () => {
  sop = await createSop(user);

  assertError(await putSteps([{title: 'Step'}]), 409, 'sop_not_ready');
});

test('refuses a save during regeneration', async () => {
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);

  assertError(await putSteps(sop.steps), 409, 'sop_processing');
});

test('returns markup, quotes, emoji and right-to-left text as typed', async () => {
  const text = `<b>"it's" & 🔧 مرحبا \\ ? $1`;
  const step = {title: text, detail: text, caution: text};

  const savedSop = await saveSteps(user, sop, [step], {title: text, description: text, purpose: text, tools: [text]});

  assertFields(savedSop, {title: text, description: text, purpose: text, tools: [text]});
  assertFields(savedSop.steps[0], step);
});
