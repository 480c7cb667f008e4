import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import {enqueueDailyMails} from '../../src/features/assessments/dailyMails.js';
import {createReadySop, createScoredAttempt, createTrainee} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {assignSop, assignSops, createTrainingSetup, postAcknowledgement} from '../support/training.js';

// Nine hours ahead of UTC all year, so 08:00 there is 23:00 UTC of the day before.
const TERMS = {dueOn: '2099-01-10', timeZone: 'Asia/Tokyo'};

const server = useTestServer();
let manager;
let sop;
let trainee;

beforeEach(async () => {
  await server.knex('workspaces').update({plan: 'free'});
  ({manager, sop, trainee} = await createTrainingSetup(server, {email: `${randomUUID()}@example.com`}));
});

const listMails = ({email}) => server.mails.filter(({to}) => to === email);

async function runAt(localTime) {
  await Promise.all([1, 2].map(() => enqueueDailyMails(server.dependencies, new Date(`${localTime}+09:00`))));
  await server.drainJobs();
}

/** Runs the daily mails each morning from January 5 to 14, and returns `[day, subject]` of the recipient's mails. */
async function collectMails(recipient) {
  const mails = [];
  for (let day = 5; day <= 14; day++) {
    await runAt(`2099-01-${String(day).padStart(2, '0')}T08:00`);
    mails.push(
      ...listMails(recipient)
        .slice(mails.length)
        .map(({subject}) => [day, subject]),
    );
  }
  return mails;
}

test('a trainee gets one reminder before the date and one after, however many SOPs are due', async () => {
  await assignSops(manager, [sop, await createReadySop(server, manager)], {traineeIds: [trainee.id], ...TERMS});

  assert.deepEqual(await collectMails(trainee), [
    [7, 'Your training is due soon'],
    [11, 'Your training is overdue'],
  ]);
  assert.ok(listMails(trainee)[0].text.includes(trainee.url));
});

test("nothing is sent before 08:00 in the workspace's time zone", async () => {
  await assignSop(manager, trainee, sop, TERMS);

  await runAt('2099-01-11T07:59');

  assert.deepEqual(listMails(trainee), []);
});

test('a trainee who has finished gets no reminder', async () => {
  await postAcknowledgement(server, await assignSop(manager, trainee, sop, {method: 'read', ...TERMS}), 1).expect(200);

  assert.deepEqual(await collectMails(trainee), []);
});

test('a manager gets one digest for all who became overdue, and no repeat', async () => {
  const traineeIds = [trainee.id, (await createTrainee(manager, {name: '<b>Bob</b>'})).id];
  await assignSops(manager, [sop], {traineeIds, ...TERMS});

  assert.deepEqual(await collectMails(manager), [[11, 'Training that needs your attention']]);
  assert.match(listMails(manager)[0].text, /^Overdue \(2\)\n/);
  assert.match(listMails(manager)[0].html, /&lt;b&gt;Bob/);
});

test('the result of an assignment is in the digest, and has no mail of its own', async () => {
  await createScoredAttempt(server, await assignSop(manager, trainee, sop, TERMS));

  assert.equal((await collectMails(manager)).length, 1);
  assert.match(listMails(manager)[0].text, /^To review \(1\)\n- Trainee 08 · Replace the water filter/);
});

test("a personal link is mailed in the trainee's language, once, and only to those with an address", async () => {
  await manager.api.patch(`/trainees/${trainee.id}`).send({language: 'fr'}).expect(200);
  const traineeIds = [trainee.id, (await createTrainee(manager)).id];
  const mailLinks = async () => (await manager.api.post('/link-mails').send({traineeIds}).expect(202)).body;

  assert.deepEqual(
    [await mailLinks(), await mailLinks()],
    [
      {sentCount: 1, skippedCount: 1},
      {sentCount: 0, skippedCount: 2},
    ],
  );
  await server.drainJobs();

  assert.deepEqual(
    listMails(trainee).map(({subject, text}) => [subject, text.includes(trainee.url)]),
    [['Votre lien de formation', true]],
  );
});
