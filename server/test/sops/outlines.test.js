import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createReadySop, createSop, createUser, fetchSop} from '../support/factories.js';
import {STEP_TITLES} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const OUTLINE = 'Every six months.\n1.\tShut off the WATER\n2.\tAbsent from the video\n3.\tFit a new cartridge';
const TITLES = ['Shut off the WATER', 'Absent from the video', 'Fit a new cartridge'];

const server = useTestServer();
const listTitles = ({steps}) => steps.map(({title}) => title);

test('an SOP created with an outline has its words, and is no AI draft', async () => {
  const sop = await createReadySop(server, await createUser(server), {outline: OUTLINE});
  assert.deepEqual(listTitles(sop), TITLES);
  assert.deepEqual([sop.purpose, sop.isAiDraft, sop.latest.source], ['Every six months.', false, 'outlined']);
});

test('a step that is not in the video has no clip and is flagged', async () => {
  const {steps} = await createReadySop(server, await createUser(server), {outline: OUTLINE});
  assert.deepEqual(
    steps.map(({startSec}) => startSec),
    [0, null, 6],
  );
  assert.deepEqual(
    steps.map(({needsReview}) => needsReview),
    [false, true, false],
  );
});

test('an outline without steps leaves them to the analysis', async () => {
  const sop = await createReadySop(server, await createUser(server), {outline: ' \n•\t'});
  assert.deepEqual(listTitles(sop), STEP_TITLES);
});

test('a later outline makes the next revision', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  await user.api.post(`/sops/${sop.id}/outline`).send({baseRevision: 1, outline: OUTLINE}).expect(202);
  await server.drainJobs();
  const outlinedSop = await fetchSop(user, sop);
  assert.deepEqual([outlinedSop.revision, listTitles(outlinedSop)], [2, TITLES]);
});

test('a regeneration does not repeat the outline', async () => {
  const user = await createUser(server);
  const sop = await createReadySop(server, user, {outline: OUTLINE});
  await user.api.post(`/sops/${sop.id}/regenerate`).expect(202);
  await server.drainJobs();
  assert.deepEqual(listTitles(await fetchSop(user, sop)), STEP_TITLES);
});

test('a later outline needs a stored video', async () => {
  const user = await createUser(server);
  const sop = await createSop(user);
  const {body} = await user.api.post(`/sops/${sop.id}/outline`).send({outline: OUTLINE}).expect(409);
  assert.equal(body.code, 'video_missing');
});
