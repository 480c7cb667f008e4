import {Router} from 'express';
import {requireFound} from '../../base/errors.js';
import {getRequestLanguage} from '../../base/strings/translator.js';
import {findSop} from '../sops/queries.js';
import {authorize, authorizeWorkspace} from '../workspaces/authorization.js';
import {acknowledgeRevision} from './acknowledgements.js';
import {listAssessments} from './assessmentList.js';
import {
  createAssessments,
  deleteAssessment,
  findAssessment,
  transferAssessments,
  updateAssessment,
} from './assessments.js';
import {assignGroupSops, assignSops} from './assignments.js';
import {findAttempt} from './attempts/queries.js';
import {describeAttempt} from './attempts/views.js';
import {findInvite} from './invites.js';
import {renewInvite, replaceInvites, revokeInvite} from './inviteTokens.js';
import {describeChecklist, recordObservation} from './observations.js';
import {countQualifications} from './qualifications/queries.js';
import {updateQualifications} from './qualifications/updateQualifications.js';
import {describeAssessments} from './views.js';

/**
 * For the routers of lower layers, whose changes affect assessments.
 * @type {import('../trainees/roster.js').TrainingHooks}
 */
export const TRAINING_HOOKS = {
  assignGroupSops,
  countQualifications,
  replaceInvites,
  transferAssessments,
  updateQualifications,
};

export function createAssessmentsRouter(dependencies) {
  const {knex} = dependencies;
  const router = Router();

  /** Loads the assessment that the path names, and authorizes the actor to manage it. */
  async function authorizeAssessment({actor, params}) {
    const assessment = await findAssessment(knex, params.id);
    return {assessment, member: authorize(actor, 'manageTraining', assessment)};
  }

  async function describeAssessment(request) {
    const {assessment, member} = await authorizeAssessment(request);
    return (await describeAssessments(dependencies, member, [assessment]))[0];
  }

  async function describeInvite(request) {
    return requireFound(await findInvite(dependencies, request.params.token, getRequestLanguage(request)), 'invite');
  }

  router.get('/assessments', async ({actor, query}, response) => {
    response.json(await listAssessments(dependencies, authorizeWorkspace(actor, 'manageTraining'), query));
  });

  router.post('/assessments', async ({actor, body}, response) => {
    const {id, traineeId, traineeName, ...settings} = body;
    const member = authorize(actor, 'manageTraining', await findSop(knex, body.sopId));
    const rows = await createAssessments(knex, member, {...settings, trainees: [{id, traineeId, traineeName}]});
    const [assessment] = await describeAssessments(dependencies, member, rows);
    response.status(201).json(assessment);
  });

  router.post('/assessment-batches', async ({actor, body}, response) => {
    const member = authorize(actor, 'manageTraining', await findSop(knex, body.sopId));
    const rows = await createAssessments(knex, member, body);
    response.status(201).json({items: await describeAssessments(dependencies, member, rows), nextCursor: null});
  });

  router.post('/assignments', async ({actor, body}, response) => {
    response.json(await assignSops(knex, authorizeWorkspace(actor, 'manageTraining'), body));
  });

  router.get('/assessments/:id', async (request, response) => {
    response.json(await describeAssessment(request));
  });

  router.patch('/assessments/:id', async (request, response) => {
    const {assessment} = await authorizeAssessment(request);
    await updateAssessment(knex, assessment, request.body);
    response.json(await describeAssessment(request));
  });

  router.delete('/assessments/:id', async (request, response) => {
    const {assessment} = await authorizeAssessment(request);
    await deleteAssessment(knex, assessment);
    response.status(204).end();
  });

  router.post('/assessments/:id/invite', async (request, response) => {
    const {assessment} = await authorizeAssessment(request);
    await renewInvite(knex, assessment);
    response.json(await describeAssessment(request));
  });

  router.delete('/assessments/:id/invite', async (request, response) => {
    const {assessment} = await authorizeAssessment(request);
    await revokeInvite(knex, assessment.id);
    response.status(204).end();
  });

  router.get('/assessments/:id/checklist', async (request, response) => {
    const {assessment, member} = await authorizeAssessment(request);
    response.json(await describeChecklist(dependencies, member, assessment));
  });

  router.post('/assessments/:id/observations', async (request, response) => {
    const {actor, body} = request;
    const {assessment, member} = await authorizeAssessment(request);
    await recordObservation(knex, member, assessment, body);
    const attempt = requireFound(await findAttempt(knex, body.id), `attempt ${body.id}`);
    response
      .status(201)
      .json(await describeAttempt(dependencies, {actor, attempt, language: getRequestLanguage(request)}));
  });

  router.get('/invites/:token', async (request, response) => {
    response.json(await describeInvite(request));
  });

  router.post('/invites/:token/acknowledge', async (request, response) => {
    await acknowledgeRevision(knex, request.params.token, request.body.revision);
    response.json(await describeInvite(request));
  });

  return router;
}
