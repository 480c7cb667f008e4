import {Router} from 'express';
import {createLinkToken} from '../../base/tokens.js';
import {requireFound} from '../../base/errors.js';
import {getRequestLanguage} from '../../base/strings/translator.js';
import {listAssessments} from './assessmentList.js';
import {
  createAssessments,
  deleteAssessment,
  getOwnedAssessment,
  listTraineeNames,
  setInviteToken,
} from './assessments.js';
import {findInvite} from './invites.js';
import {writeResultsCsv} from './resultsCsv.js';
import {getSkillsMatrix} from './skillsMatrix.js';
import {describeAssessments} from './views.js';

export function createAssessmentsRouter(dependencies) {
  const {knex} = dependencies;
  const router = Router();

  async function describeAssessment(user, id) {
    const [assessment] = await describeAssessments(dependencies, [await getOwnedAssessment(knex, user.id, id)]);
    return assessment;
  }

  router.get('/assessments', async ({user, query}, response) => {
    response.json(await listAssessments(dependencies, user.id, query));
  });

  router.post('/assessments', async ({user, body}, response) => {
    const {id, traineeName, ...settings} = body;
    const rows = await createAssessments(knex, user, {...settings, trainees: [{id, traineeName}]});
    const [assessment] = await describeAssessments(dependencies, rows);
    response.status(201).json(assessment);
  });

  router.post('/assessment-batches', async ({user, body}, response) => {
    const rows = await createAssessments(knex, user, body);
    response.status(201).json({items: await describeAssessments(dependencies, rows), nextCursor: null});
  });

  router.get('/assessments/:id', async ({user, params}, response) => {
    response.json(await describeAssessment(user, params.id));
  });

  router.delete('/assessments/:id', async ({user, params}, response) => {
    await deleteAssessment(knex, user.id, params.id);
    response.status(204).end();
  });

  router.post('/assessments/:id/invite', async ({user, params}, response) => {
    await setInviteToken(knex, user.id, params.id, createLinkToken());
    response.json(await describeAssessment(user, params.id));
  });

  router.delete('/assessments/:id/invite', async ({user, params}, response) => {
    await setInviteToken(knex, user.id, params.id, null);
    response.status(204).end();
  });

  router.get('/invites/:token', async (request, response) => {
    const invite = await findInvite(dependencies, request.params.token, getRequestLanguage(request));
    response.json(requireFound(invite, 'invite'));
  });

  router.get('/trainees', async ({user, query}, response) => {
    response.json({items: await listTraineeNames(knex, user.id, query.q), nextCursor: null});
  });

  router.get('/reports/skills-matrix', async ({user, query}, response) => {
    response.json(await getSkillsMatrix(knex, user.id, query));
  });

  router.get('/reports/results.csv', async ({user}, response) => {
    await writeResultsCsv(knex, user.id, response.attachment('stepwright-results.csv'));
  });

  return router;
}
