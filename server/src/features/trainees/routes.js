import {Router} from 'express';
import {formatTimestamp} from '../../base/database/rows.js';
import {getToday} from '../../base/dates.js';
import {requireFound} from '../../base/errors.js';
import {getRequestLanguage} from '../../base/strings/translator.js';
import {authorize, authorizeWorkspace} from '../workspaces/authorization.js';
import {requireProPlan} from '../workspaces/planLimits.js';
import {describeGroups, findGroup} from './groups.js';
import {previewImport} from './import/importTrainees.js';
import {getPersonalUrl, mailPersonalLinks} from './links.js';
import {createPrintout} from './printouts.js';
import {findTrainee, listTrainees} from './queries.js';
import {createRoster} from './roster.js';

const NO_COUNTS = {assignedCount: 0, qualifiedCount: 0, overdueCount: 0};

function authorizeCreation(actor) {
  const member = authorizeWorkspace(actor, 'manageTraining');
  requireProPlan(member.plan);
  return member;
}

/** @param {import('./roster.js').TrainingHooks} training */
export function createTraineesRouter(dependencies, training) {
  const {config, knex} = dependencies;
  const router = Router();
  const getRoster = (member) => createRoster(knex, training, member);

  async function authorizeTrainee({actor, params}) {
    const trainee = await findTrainee(knex, params.id);
    return {id: trainee?.id, member: authorize(actor, 'manageTraining', trainee)};
  }

  async function authorizeGroup({actor, params}) {
    const group = await findGroup(knex, params.id);
    return {group, member: authorize(actor, 'manageTraining', group)};
  }

  async function describeTrainees(member, trainees) {
    const ids = trainees.map(({id}) => id);
    const countsByTrainee = await training.countQualifications(knex, ids, getToday(member));
    return trainees.map(({id, name, externalId, email, language, isActive, groups, linkToken, createdAt}) => ({
      ...{id, name, externalId, email, language, isActive, groups},
      ...(countsByTrainee.get(id) ?? NO_COUNTS),
      url: getPersonalUrl(config, linkToken),
      createdAt: formatTimestamp(createdAt),
    }));
  }

  async function fetchTrainee(member, id) {
    const [trainee] = await describeTrainees(member, [requireFound(await findTrainee(knex, id), `trainee ${id}`)]);
    return trainee;
  }

  const fetchGroup = async (id) => requireFound(await describeGroups(knex, {id}).first(), `group ${id}`);

  router.get('/trainees', async ({actor, query}, response) => {
    const member = authorizeWorkspace(actor, 'manageTraining');
    const {rows, nextCursor} = await listTrainees(knex, member.workspaceId, query);
    response.json({items: await describeTrainees(member, rows), nextCursor});
  });

  router.post('/trainees', async ({actor, body}, response) => {
    const member = authorizeCreation(actor);
    response.status(201).json(await fetchTrainee(member, await getRoster(member).createTrainee(body)));
  });

  router.get('/trainees/:id', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    response.json(await fetchTrainee(member, id));
  });

  router.patch('/trainees/:id', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    await getRoster(member).updateTrainee(id, request.body);
    response.json(await fetchTrainee(member, id));
  });

  router.delete('/trainees/:id', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    await getRoster(member).eraseTrainee(id);
    response.status(204).end();
  });

  router.post('/trainees/:id/merge', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    await getRoster(member).mergeTrainees(id, request.body.sourceId);
    response.json(await fetchTrainee(member, id));
  });

  router.post('/trainees/:id/link', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    await getRoster(member).replaceLink(id);
    response.json(await fetchTrainee(member, id));
  });

  router.delete('/trainees/:id/link', async (request, response) => {
    const {id, member} = await authorizeTrainee(request);
    await getRoster(member).revokeLink(id);
    response.status(204).end();
  });

  router.post('/link-mails', async ({actor, user, body}, response) => {
    const member = authorizeCreation(actor);
    response.status(202).json(await mailPersonalLinks(dependencies, member, {...body, language: user.language}));
  });

  router.post('/printouts', async (request, response) => {
    const member = authorizeWorkspace(request.actor, 'manageTraining');
    const language = getRequestLanguage(request);
    response.status(201).json(await createPrintout(dependencies, member, {...request.body, language}));
  });

  router.post('/trainee-imports/preview', async ({actor, body}, response) => {
    response.json(await previewImport(knex, authorizeCreation(actor).workspaceId, body));
  });

  router.post('/trainee-imports', async ({actor, body}, response) => {
    response.json(await getRoster(authorizeCreation(actor)).importTrainees(body));
  });

  router.get('/trainee-groups', async ({actor}, response) => {
    const {workspaceId} = authorizeWorkspace(actor, 'manageTraining');
    response.json({items: await describeGroups(knex, {workspaceId}), nextCursor: null});
  });

  router.post('/trainee-groups', async ({actor, body}, response) => {
    response.status(201).json(await fetchGroup(await getRoster(authorizeCreation(actor)).createGroup(body.name)));
  });

  router.patch('/trainee-groups/:id', async (request, response) => {
    const {group, member} = await authorizeGroup(request);
    await getRoster(member).updateGroup(group, request.body);
    response.json(await fetchGroup(group.id));
  });

  router.delete('/trainee-groups/:id', async (request, response) => {
    const {group, member} = await authorizeGroup(request);
    await getRoster(member).deleteGroup(group.id);
    response.status(204).end();
  });

  router.delete('/trainee-groups/:id/assignments/:sopId', async (request, response) => {
    const {group} = await authorizeGroup(request);
    await knex('groupAssignments').where({groupId: group.id, sopId: request.params.sopId}).delete();
    response.status(204).end();
  });

  return router;
}
