// A phone prints through its browser, which has no session. So a printout is a page behind a short-lived signed link.
import {ApiError} from '../../base/errors.js';
import {areTokensEqual, signValues} from '../../base/tokens.js';
import {listRolesWith} from '../workspaces/authorization.js';
import {getGroupIds} from './groups.js';
import {filterTrainees, getTrainees, selectTrainees} from './queries.js';

const MAX_CARD_COUNT = 500;
const LIFETIME_MS = 15 * 60 * 1000;

const signPayload = (config, payload) => signValues(config.signingSecret, ['printout', payload]);

/** The trainees of a card sheet who have a link: one, a group's, or all. */
export async function listCardTrainees(knex, {workspaceId, traineeId, groupId}) {
  const trainees = await selectTrainees(knex)
    .where({workspaceId, ...(traineeId && {id: traineeId})})
    .whereNotNull('linkToken')
    .modify(filterTrainees, {groupId})
    .orderBy('sortKey')
    .limit(MAX_CARD_COUNT + 1);
  if (trainees.length > MAX_CARD_COUNT) {
    throw new ApiError('too_many_trainees', `a sheet can have ${MAX_CARD_COUNT} cards; choose a smaller group`);
  }
  return trainees;
}

/** The OpenAPI `Printout`. */
export async function createPrintout({config, knex}, member, {type, traineeId, groupId, language}) {
  const {workspaceId} = member;
  if (type === 'record' && !traineeId) {
    throw new ApiError('invalid_request', 'type "record" needs traineeId');
  }
  await getTrainees(knex, workspaceId, traineeId ? [traineeId] : []);
  await getGroupIds(knex, workspaceId, groupId ? [groupId] : []);
  if (type === 'cards') {
    await listCardTrainees(knex, {workspaceId, traineeId, groupId});
  }
  const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();
  const claims = {type, traineeId, groupId, language, memberId: member.id, expiresAt};
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return {url: `${config.publicUrl}/p/${payload}.${signPayload(config, payload)}`, expiresAt};
}

/**
 * What a printout link shows, or null once it has expired or its member may no longer manage training.
 * @returns {Promise<{type, traineeId?, groupId?, language, workspaceId, workspaceName, timeZone}|null>}
 */
export async function findPrintout({config, knex}, token) {
  const [payload, signature = ''] = token.split('.');
  if (!areTokensEqual(signature, signPayload(config, payload))) {
    return null;
  }
  const {memberId, expiresAt, ...printout} = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const workspace = await knex('members')
    .join('workspaces', 'workspaces.id', 'workspaceId')
    .where({'members.id': memberId})
    .whereIn('role', listRolesWith('manageTraining'))
    .first('workspaceId', 'name as workspaceName', 'timeZone');
  return workspace && new Date(expiresAt) > new Date() ? {...printout, ...workspace} : null;
}
