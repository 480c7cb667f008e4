import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {listQualifications} from '../../src/features/assessments/qualifications/queries.js';
import {computeQualification, STATUSES} from '../../src/features/assessments/qualifications/status.js';
import {countAttention} from '../../src/features/assessments/reports/attention.js';
import {createAssessment, createScoredAttempt} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {
  createTrainingSetup,
  getDateFromToday,
  postAcknowledgement,
  postObservation,
  publishChange,
} from '../support/training.js';

const DUE_DAY = 10;
// Clear of the ends of one and of twelve months, whose length varies.
const CHECKED_DAYS = [0, DUE_DAY, DUE_DAY + 1, 45, 400];
const FAILING_VERDICTS = ['missed', 'missed'];

const server = useTestServer();

const eventArbitrary = fc.oneof(
  fc.record({type: fc.constantFrom('film', 'filmEarlierRevision', 'observe'), isPass: fc.boolean()}),
  fc.record({type: fc.constantFrom('confirm', 'confirm', 'reopen', 'deleteAttempt'), index: fc.nat(3)}),
  fc.record({type: fc.constantFrom('acknowledge', 'sendUnusableVideo')}),
  fc.record({type: fc.constant('publish'), requiresRetraining: fc.boolean()}),
  fc.record({type: fc.constant('setValidity'), validityMonths: fc.constantFrom(1, 12, null)}),
);

/** The table of docs/training.md, written apart from the server's code. */
function getExpectedStatus({results, publications, validityMonths}, day) {
  const latest = results.at(-1);
  const rules = [
    ['not_started', () => !latest],
    ['to_review', () => !latest.isConfirmed],
    ['not_qualified', () => !latest.isPass],
    [
      'retraining_required',
      () => publications.slice(latest.revision).some(({requiresRetraining}) => requiresRetraining),
    ],
    ['expired', () => validityMonths !== null && day > validityMonths * 31],
    ['qualified', () => true],
  ];
  return rules.find(([, isMet]) => isMet())[0];
}

/** Returns the handlers that apply each event to the server and to `model`. */
async function createEventHandlers({manager, sop, trainee}, model) {
  const assessments = {};
  for (const method of ['video', 'observed', 'read']) {
    const fields = {traineeId: trainee.id, method, dueOn: getDateFromToday(DUE_DAY)};
    assessments[method] = await createAssessment(server, manager, sop, fields);
  }
  const getRevision = () => model.publications.length;

  async function addVideo(isPass, revision) {
    const script = {verdicts: isPass ? [] : FAILING_VERDICTS};
    const {id} = await createScoredAttempt(server, {...assessments.video, revision}, script);
    model.results.push({id, isPass, revision, isConfirmed: false});
  }

  async function changeAttempt(index, change) {
    const attempts = model.results.filter(({id}) => id).reverse();
    if (attempts.length > 0) {
      await change(attempts[index % attempts.length]);
    }
  }

  const setConfirmation = (index, action) =>
    changeAttempt(index, async (result) => {
      await manager.api.post(`/attempts/${result.id}/${action}`).expect(200);
      result.isConfirmed = action === 'confirm';
    });

  return {
    film: ({isPass}) => addVideo(isPass, getRevision()),
    filmEarlierRevision: ({isPass}) => addVideo(isPass, 1),
    sendUnusableVideo: () => createScoredAttempt(server, assessments.video, {analysisError: 'video_too_dark'}),
    confirm: ({index}) => setConfirmation(index, 'confirm'),
    reopen: ({index}) => setConfirmation(index, 'reopen'),
    deleteAttempt: ({index}) =>
      changeAttempt(index, async (result) => {
        await manager.api.delete(`/attempts/${result.id}`).expect(204);
        model.results.splice(model.results.indexOf(result), 1);
      }),
    async observe({isPass}) {
      const {body} = await postObservation(assessments.observed, isPass ? [] : FAILING_VERDICTS);
      model.results.push({id: body.id, isPass, revision: getRevision(), isConfirmed: true});
    },
    async acknowledge() {
      await postAcknowledgement(server, assessments.read, getRevision()).expect(200);
      const isRepeat = model.results.some(({id, revision}) => !id && revision === getRevision());
      if (!isRepeat || getExpectedStatus(model, 0) !== 'qualified') {
        model.results.push({isPass: true, revision: getRevision(), isConfirmed: true});
      }
    },
    async publish({requiresRetraining}) {
      await publishChange(manager, sop, {requiresRetraining});
      model.publications.push({requiresRetraining});
    },
    async setValidity({validityMonths}) {
      await manager.api.patch(`/sops/${sop.id}`).send({validityMonths}).expect(200);
      model.validityMonths = validityMonths;
    },
  };
}

test('the stored status follows any publications, attempts and confirmations, on any later day', async () => {
  const seenStatuses = new Set();

  async function assertStatus({manager, trainee}, model, day) {
    const status = getExpectedStatus(model, day);
    const hasPassed = model.results.some(({isPass, isConfirmed}) => isPass && isConfirmed);
    const isOverdue = day > DUE_DAY && !hasPassed && status !== 'to_review';
    const [actual] = await listQualifications(server.knex, trainee.id, getDateFromToday(day));
    const counts = await countAttention(server.knex, manager.id, getDateFromToday(day));

    assert.deepEqual([actual.status, actual.isOverdue], [status, isOverdue], `day ${day}`);
    assert.deepEqual(
      [counts.overdue, counts.retraining],
      [isOverdue, ['retraining_required', 'expired'].includes(status)].map(Number),
    );
    seenStatuses.add(status);
  }

  async function checkEvents(events) {
    const setup = await createTrainingSetup(server);
    const model = {results: [], publications: [{requiresRetraining: false}], validityMonths: null};
    const handlers = await createEventHandlers(setup, model);
    for (const event of events) {
      await handlers[event.type](event);
      await Promise.all(CHECKED_DAYS.map((day) => assertStatus(setup, model, day)));
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(eventArbitrary, {minLength: 7, maxLength: 7}), checkEvents), {
    seed: 1,
    numRuns: 20,
    endOnFailure: true,
  });
  assert.deepEqual([...seenStatuses].sort(), STATUSES.toSorted());
});

for (const [completedAt, timeZone, validityMonths, expectedDate] of [
  ['2027-03-01T07:59:59Z', 'America/Los_Angeles', 12, '2028-02-28'],
  ['2027-03-01T08:00:00Z', 'America/Los_Angeles', 12, '2028-03-01'],
  ['2027-06-30T18:15:00Z', 'Asia/Kathmandu', 6, '2028-01-01'],
  ['2027-03-28T22:00:00Z', 'Europe/Paris', 1, '2027-04-29'],
  ['2028-01-31T12:00:00Z', null, 1, '2028-02-29'],
]) {
  test(`a pass at ${completedAt} in ${timeZone} with ${validityMonths} months is valid until ${expectedDate}`, () => {
    const results = [{isPass: true, revision: 1, completedAt: new Date(completedAt), confirmedAt: new Date()}];
    const assessment = {dueOn: null, assignedAt: new Date(0)};

    const {validUntil} = computeQualification({assessment, results, retrainingRevision: 0, validityMonths, timeZone});

    assert.equal(validUntil, expectedDate);
  });
}
