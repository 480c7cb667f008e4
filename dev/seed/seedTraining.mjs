import {randomUUID} from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;
const PEOPLE = [
  {name: 'Trainee 21', externalId: 'E-1021', email: 'trainee21@example.com', groups: ['Day shift']},
  {name: 'Trainee 22', externalId: 'E-1022', email: 'trainee22@example.com', groups: ['Day shift']},
  {name: 'Trainee 23', externalId: 'E-1023', groups: ['Day shift']},
  {name: 'Trainee 24', externalId: 'E-1024', email: 'trainee24@example.com', groups: ['Night shift']},
  {name: 'Trainee 25', externalId: 'E-1025', groups: ['Night shift']},
];

const getDateFromToday = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);

async function fetchAssessment(client, traineeId, sop) {
  const {items} = await client.get(`/trainees/${traineeId}/qualifications`);
  return client.get(`/assessments/${items.find(({sopId}) => sopId === sop.id).assessmentId}`);
}

async function recordObservation(client, {id}, missedStepCount) {
  const {revision, steps} = await client.get(`/assessments/${id}/checklist`);
  const verdicts = steps.map((step, index) => ({
    stepId: step.id,
    verdict: index < missedStepCount ? 'missed' : 'done',
  }));
  await client.post(`/assessments/${id}/observations`, {id: randomUUID(), revision, verdicts});
}

/** Adds five people in two groups, with a read and an observed assignment and some results. Returns the people. */
export async function seedTraining(client, {coffeeMachine, flatTire}) {
  const {traineeIds} = await client.post('/trainee-imports', {items: PEOPLE});
  const groupIds = (await client.get('/trainee-groups')).items.map(({id}) => id);
  await client.post('/assignments', {sopIds: [coffeeMachine.id], groupIds, method: 'read', dueOn: getDateFromToday(7)});
  await client.post('/assignments', {sopIds: [flatTire.id], groupIds, method: 'observed', dueOn: getDateFromToday(14)});

  for (const traineeId of traineeIds.slice(0, 3)) {
    const {inviteToken} = await fetchAssessment(client, traineeId, coffeeMachine);
    await client.post(`/invites/${inviteToken}/acknowledge`, {revision: coffeeMachine.revision});
  }
  await recordObservation(client, await fetchAssessment(client, traineeIds[0], flatTire), 0);
  await recordObservation(client, await fetchAssessment(client, traineeIds[1], flatTire), 3);
  return Promise.all(traineeIds.map((id) => client.get(`/trainees/${id}`)));
}
