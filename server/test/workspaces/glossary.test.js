import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findCorrections} from '../../src/features/sops/corrections.js';
import {assertFields} from '../support/assertions.js';
import {
  createAssessment,
  createReadySop,
  createScoredAttempt,
  createUser,
  reviewSop,
  saveSteps,
} from '../support/factories.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

const standIn = createStandInAnalysis();
const recognizedTerms = [];
const server = useTestServer({
  analysis: {
    ...standIn,
    ingestVideo(request) {
      recognizedTerms.push(request.speechContext.terms);
      return standIn.ingestVideo(request);
    },
  },
});

const saveGlossary = (admin, glossary) => admin.api.patch(`/workspaces/${admin.id}`).send({glossary}).expect(200);
const listSuggestions = async (admin) =>
  (await admin.api.get(`/workspaces/${admin.id}/glossary-suggestions`).expect(200)).body.items;
const correctValve = (user, sop) =>
  saveSteps(user, sop, sop.steps.with(0, {...sop.steps[0], title: 'Close the Volvo'}));
const createCorrectedSop = async (user) => correctValve(user, await createReadySop(server, user));

for (const [oldText, newText, expectedTerms] of [
  ['Add the go chew jang and stir', 'Add the gochujang and stir', ['gochujang']],
  ['Apply lock tight to the thread', 'Apply Loctite to the thread', ['Loctite']],
  ['Use the talks bit', 'Use the Torx bit', ['Torx']],
  ['Add 15 spoons', 'Add 50 spoons', []],
  ['Tighten the bolt', 'Tighten the bolts', []],
  ['Put it in the tray', 'Put it on the tray', []],
  ['Grab the wrench', 'Grab the screwdriver', []],
  ['close the valve', 'Close the valve.', []],
]) {
  test(`changing "${oldText}" to "${newText}" suggests ${expectedTerms[0] ?? 'nothing'}`, () => {
    const corrections = findCorrections([{id: 'a', detail: oldText}], [{id: 'a', detail: newText}]);

    assert.deepEqual(
      corrections.map(({term}) => term),
      expectedTerms,
    );
  });
}

test('counts how often authors made a correction', async () => {
  const admin = await createUser(server);
  await createCorrectedSop(admin);
  await createCorrectedSop(admin);

  assertFields((await listSuggestions(admin))[0], {term: 'Volvo', replacedText: 'valve', correctionCount: 2});
});

test('a change to reviewed text suggests nothing', async () => {
  const admin = await createUser(server);

  await correctValve(admin, await reviewSop(admin, await createReadySop(server, admin)));

  assert.deepEqual(await listSuggestions(admin), []);
});

test('a term of the glossary is not suggested', async () => {
  const admin = await createUser(server);
  await createCorrectedSop(admin);

  await saveGlossary(admin, ['volvo']);

  assert.deepEqual(await listSuggestions(admin), []);
});

test('a dismissed term is not suggested again', async () => {
  const admin = await createUser(server);
  await createCorrectedSop(admin);
  const [{id}] = await listSuggestions(admin);

  await admin.api.delete(`/workspaces/${admin.id}/glossary-suggestions/${id}`).expect(204);
  await createCorrectedSop(admin);

  assert.deepEqual(await listSuggestions(admin), []);
});

test('the glossary is stored trimmed and without repeats', async () => {
  const {body} = await saveGlossary(await createUser(server), [' Torx ', 'torx', 'O  ring']);

  assert.deepEqual(body.glossary, ['Torx', 'O ring']);
});

test("the recognizer gets the SOP's terms for the trainee's video", async () => {
  const admin = await createUser(server, {plan: 'pro'});
  const sop = await createReadySop(server, admin);

  await createScoredAttempt(server, await createAssessment(server, admin, sop));

  assert.deepEqual(recognizedTerms.at(-1), ['Filter wrench', 'Bucket']);
});

test("the recognizer gets the glossary for the expert's video and the trainee's", async () => {
  const admin = await createUser(server, {plan: 'pro'});
  await saveGlossary(admin, ['Loctite']);

  const sop = await createReadySop(server, admin);
  await createScoredAttempt(server, await createAssessment(server, admin, sop));

  assert.deepEqual(
    recognizedTerms.slice(-2).map((terms) => terms.includes('Loctite')),
    [true, true],
  );
});
