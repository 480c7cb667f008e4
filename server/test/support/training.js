import {randomUUID} from 'node:crypto';
import {addToDate, getToday} from '../../src/base/dates.js';
import {createReadySop, createTrainee, createUser, fetchSop, reviewSop, saveSteps} from './factories.js';

export function getDateFromToday(days, timeZone = null) {
  return addToDate(getToday({timeZone}), {days});
}

/** A pro user with a published SOP and one trainee. */
export async function createTrainingSetup(server, traineeFields) {
  const manager = await createUser(server, {plan: 'pro', displayName: 'Demo Manager'});
  const sop = await reviewSop(manager, await createReadySop(server, manager));
  return {manager, sop, trainee: await createTrainee(manager, traineeFields)};
}

export async function fetchItems(manager, path, query) {
  return (await manager.api.get(path).query(query).expect(200)).body.items;
}

export async function assignSops(manager, sops, fields) {
  const body = {sopIds: sops.map(({id}) => id), ...fields};
  return (await manager.api.post('/assignments').send(body).expect(200)).body;
}

export async function fetchQualification(manager, trainee, sop) {
  return (await fetchItems(manager, `/trainees/${trainee.id}/qualifications`)).find(({sopId}) => sopId === sop.id);
}

/** Assigns one SOP to one trainee, and returns the assessment with what the attempt factories need. */
export async function assignSop(manager, trainee, sop, fields) {
  await assignSops(manager, [sop], {traineeIds: [trainee.id], ...fields});
  const {assessmentId} = await fetchQualification(manager, trainee, sop);
  const {body} = await manager.api.get(`/assessments/${assessmentId}`).expect(200);
  return {...body, manager, revision: sop.revision};
}

/** `verdicts` are for the first steps; the others are done. */
export async function postObservation({id, manager}, verdicts = [], fields = {}) {
  const {revision, steps} = (await manager.api.get(`/assessments/${id}/checklist`).expect(200)).body;
  const inputs = steps.map((step, index) => ({stepId: step.id, verdict: verdicts[index] ?? 'done'}));
  return manager.api
    .post(`/assessments/${id}/observations`)
    .send({id: randomUUID(), revision, verdicts: inputs, ...fields});
}

export function postAcknowledgement(server, {inviteToken}, revision) {
  return server.request().post(`/invites/${inviteToken}/acknowledge`).send({revision});
}

/** Saves a revision with a changed first step, and publishes it. */
export async function publishChange(manager, {id}, publication) {
  const sop = await fetchSop(manager, {id});
  const [firstStep, ...steps] = sop.steps;
  await saveSteps(manager, sop, [{...firstStep, detail: `Changed in revision ${sop.revision + 1}.`}, ...steps]);
  return reviewSop(manager, sop, publication);
}
