import {updateQualifications} from '../../server/src/features/assessments/qualifications/updateQualifications.js';
import {createAssessment, createTrainee, reviewSop} from '../../server/test/support/factories.js';
import {
  assignSop,
  getDateFromToday,
  postAcknowledgement,
  postObservation,
  publishChange,
} from '../../server/test/support/training.js';
import {getButton} from '../support/linkPages.js';
import {LONGEST_NAME} from '../support/screenshots.js';
import {PHONE_VIEWPORT} from '../support/stack.js';

const VIEWPORTS = [{width: 320, height: 568}, {width: 1280, height: 800}, PHONE_VIEWPORT];
// The printable area of A4 in CSS pixels.
const PRINT_VIEWPORT = {width: 688, height: 1017};

async function captureReading({stack, openPage, capture}, manager, sop) {
  const trainee = await createTrainee(manager, {name: 'Trainee 31'});
  const {inviteUrl} = await assignSop(manager, trainee, sop, {method: 'read', dueOn: getDateFromToday(5)});
  const page = await openPage(inviteUrl, {reducedMotion: 'reduce'});
  await capture(page, 'read', {viewports: VIEWPORTS, fullPage: true});

  await page.getByRole('checkbox').check();
  await page.context().setOffline(true);
  await getButton(page, 'Acknowledge').click();
  await page.getByText('was not saved').waitFor();
  await getButton(page, 'Acknowledge').scrollIntoViewIfNeeded();
  await capture(page, 'read-offline', {viewports: [PHONE_VIEWPORT]});

  await page.context().setOffline(false);
  await publishChange(manager, sop);
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Read the new revision').scrollIntoViewIfNeeded();
  await capture(page, 'read-stale', {viewports: [PHONE_VIEWPORT]});

  await getButton(page, 'Read the new revision').click();
  await page.getByRole('checkbox', {name: 'revision 2'}).check();
  await getButton(page, 'Acknowledge').click();
  await page.getByRole('heading', {name: 'Acknowledged'}).waitFor();
  await capture(page, 'read-done');

  await stack.server.knex('workspaces').where({id: manager.id}).update({plan: 'free'});
  await publishChange(manager, sop, {requiresRetraining: true});
  await page.reload();
  await capture(page, 'read-retraining-paused', {viewports: [PHONE_VIEWPORT], fullPage: true});
  await stack.server.knex('workspaces').where({id: manager.id}).update({plan: 'pro'});
}

/** A trainee with an overdue, a reopened and a completed assignment. */
async function createBusyTrainee({server}, manager, {waterFilter, coffeeMachine, flatTire}) {
  const trainee = await createTrainee(manager, {name: 'Trainee 32', externalId: 'E-1032'});
  const reading = await assignSop(manager, trainee, coffeeMachine, {method: 'read'});
  await postAcknowledgement(server, reading, 3).expect(200);
  await publishChange(manager, coffeeMachine, {requiresRetraining: true});

  const observation = await assignSop(manager, trainee, flatTire, {method: 'observed'});
  await manager.api.patch(`/sops/${flatTire.id}`).send({validityMonths: 12}).expect(200);
  await postObservation(observation, ['missed', 'missed', 'partly']);
  await postObservation(observation, ['partly']);

  const video = await createAssessment(server, manager, waterFilter, {traineeId: trainee.id});
  await server
    .knex('assessments')
    .where({id: video.id})
    .update({dueOn: getDateFromToday(-2)});
  await updateQualifications(server.knex, {workspaceId: manager.id});
  return {trainee, observation, video};
}

async function capturePrintout({openPage, capture}, manager, name, body) {
  const page = await openPage((await manager.api.post('/printouts').send(body).expect(201)).body.url);
  await capture(page, name, {viewports: VIEWPORTS, fullPage: true});
  await page.emulateMedia({media: 'print'});
  await capture(page, `${name}-print`, {viewports: [PRINT_VIEWPORT], fullPage: true});
}

export async function captureStates(context) {
  const {stack, demo, openPage, capture} = context;
  const manager = {...demo.user, api: stack.server.request(demo.user.token)};
  await reviewSop(manager, demo.sops.coffeeMachine);
  await captureReading(context, manager, demo.sops.coffeeMachine);

  const {trainee, observation, video} = await createBusyTrainee(stack, manager, demo.sops);
  const newcomer = await createTrainee(manager, {name: LONGEST_NAME, language: 'fr'});
  await capture(await openPage(trainee.url), 'personal', {viewports: VIEWPORTS, fullPage: true});
  await capture(await openPage(trainee.url, {locale: 'es-ES'}), 'personal-spanish', {fullPage: true});
  await capture(await openPage(newcomer.url), 'personal-empty');
  const {body: reviewedTrainee} = await manager.api.get(`/trainees/${demo.attempts.faithful.traineeId}`);
  await capture(await openPage(reviewedTrainee.url), 'personal-waiting');
  await capture(await openPage(video.inviteUrl), 'video-overdue');
  await capture(await openPage(observation.inviteUrl), 'observed-result');
  const {inviteUrl} = await assignSop(manager, demo.people[3], demo.sops.flatTire, {method: 'observed'});
  await capture(await openPage(inviteUrl), 'observed');

  await capturePrintout(context, manager, 'record', {type: 'record', traineeId: trainee.id});
  await capturePrintout(context, manager, 'record-empty', {type: 'record', traineeId: newcomer.id});
  await capturePrintout(context, manager, 'cards', {type: 'cards'});
}
