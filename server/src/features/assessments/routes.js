import {Router} from 'express';
import {requireFound} from '../../base/errors.js';
import {getRequestLanguage} from '../../base/strings/translator.js';
import {findSop} from '../sops/queries.js';
import {authorize, authorizeWorkspace} from '../workspaces/authorization.js';
import {listAssessments} from './assessmentList.js';
import {
  createAssessments,
  deleteAssessment,
  findAssessment,
  listTraineeNames,
  renewInvite,
  revokeInvite,
} from './assessments.js';
import {findInvite} from './invites.js';
import {writeResultsCsv} from './resultsCsv.js';
import {getSkillsMatrix} from './skillsMatrix.js';
import {describeAssessments} from './views.js';

export function createAssessmentsRouter(dependencies) {
  const {knex} = dependencies;
  const router = Router();

  /** Loads the assessment that the path names, and authorizes the actor to manage it. */
  async function authorizeAssessment({actor, params}) {
    const assessment = await findAssessment(knex, params.id);
    authorize(actor, 'manageTraining', assessment);
    return assessment;
  }

  async function describeAssessment(request) {
    const [assessment] = await describeAssessments(dependencies, [await authorizeAssessment(request)]);
    return assessment;
  }

  router.get('/assessments', async ({actor, query}, response) => {
    response.json(await listAssessments(dependencies, authorizeWorkspace(actor, 'manageTraining'), query));
  });

  router.post('/assessments', async ({actor, body}, response) => {
    const {id, traineeName, ...settings} = body;
    const member = authorize(actor, 'manageTraining', await findSop(knex, body.sopId));
    const rows = await createAssessments(knex, member, {...settings, trainees: [{id, traineeName}]});
    const [assessment] = await describeAssessments(dependencies, rows);
    response.status(201).json(assessment);
  });

  router.post('/assessment-batches', async ({actor, body}, response) => {
    const member = authorize(actor, 'manageTraining', await findSop(knex, body.sopId));
    const rows = await createAssessments(knex, member, body);
    response.status(201).json({items: await describeAssessments(dependencies, rows), nextCursor: null});
  });

  router.get('/assessments/:id', async (request, response) => {
    response.json(await describeAssessment(request));
  });

  router.delete('/assessments/:id', async (request, response) => {
    await deleteAssessment(knex, (await authorizeAssessment(request)).id);
    response.status(204).end();
  });

  router.post('/assessments/:id/invite', async (request, response) => {
    await renewInvite(knex, await authorizeAssessment(request));
    response.json(await describeAssessment(request));
  });

  router.delete('/assessments/:id/invite', async (request, response) => {
    await revokeInvite(knex, (await authorizeAssessment(request)).id);
    response.status(204).end();
  });

  router.get('/invites/:token', async (request, response) => {
    const invite = await findInvite(dependencies, request.params.token, getRequestLanguage(request));
    response.json(requireFound(invite, 'invite'));
  });

  router.get('/trainees', async ({actor, query}, response) => {
    const {workspaceId} = authorizeWorkspace(actor, 'manageTraining');
    response.json({items: await listTraineeNames(knex, workspaceId, query.q), nextCursor: null});
  });

  router.get('/reports/skills-matrix', async ({actor, query}, response) => {
    const {workspaceId} = authorizeWorkspace(actor, 'manageTraining');
    response.json(await getSkillsMatrix(knex, workspaceId, query));
  });

  router.get('/reports/results.csv', async ({actor}, response) => {
    const {workspaceId} = authorizeWorkspace(actor, 'manageTraining');
    await writeResultsCsv(knex, workspaceId, response.attachment('stepwright-results.csv'));
  });

  return router;
}
