import {randomUUID} from 'node:crypto';
import {createLinkToken} from '../../base/tokens.js';
import {groupRows} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';
import {lockSop} from '../sops/queries.js';
import {requireNotArchived, requireSteps} from '../sops/preconditions.js';
import {requireProPlan} from '../workspaces/planLimits.js';
import {lockWorkspace} from '../workspaces/workspaces.js';

const ASSESSMENT_COLUMNS = `
  assessments.id, assessments.sequence, assessments.created_at, sop_id, sop_sequence, assessments.workspace_id,
  assessments.creator_id, trainee_name, trainee_key, pass_mark, invite_token, sops.title as sop_title`;
const DEFAULT_PASS_MARK = 70;
const MAX_SUGGESTION_COUNT = 50;
const SUGGESTION_SOURCE_COUNT = 1000;

function normalizeName(name) {
  return name.trim().replace(/\s+/g, ' ');
}

/** Names with the same key are one trainee in suggestions and in the skills matrix. */
function getTraineeKey(name) {
  return normalizeName(name).normalize('NFC').toLowerCase();
}

/** Assessment rows with their SOP's current title. */
export function selectAssessments(knex) {
  return knex('assessments').join('sops', 'sops.id', 'assessments.sopId').select(knex.raw(ASSESSMENT_COLUMNS));
}

export function findAssessment(knex, id) {
  return selectAssessments(knex).where('assessments.id', id).first();
}

/** Creates one assessment for each trainee, skipping ids that were created before. Returns all their rows, in order. */
export function createAssessments(knex, creator, {sopId, passMark = DEFAULT_PASS_MARK, trainees}) {
  requireProPlan(creator.plan);
  return knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, creator.workspaceId);
    const sop = await lockSop(transaction, sopId);
    requireSteps(sop);
    requireNotArchived(sop);
    const newRows = trainees.map(({id = randomUUID(), traineeName}) => ({
      id: id.toLowerCase(),
      sopId,
      sopSequence: sop.sequence,
      workspaceId: sop.workspaceId,
      creatorId: creator.userId,
      creatorName: creator.displayName,
      traineeName: normalizeName(traineeName),
      traineeKey: getTraineeKey(traineeName),
      passMark,
      inviteToken: createLinkToken(),
    }));
    await transaction('assessments').insert(newRows).onConflict('id').ignore();

    const ids = newRows.map((row) => row.id);
    const storedRows = await selectAssessments(transaction).where({sopId}).whereIn('assessments.id', ids);
    if (storedRows.length < ids.length) {
      throw new ApiError('id_conflict', 'an id is repeated, or is in use by another assessment');
    }
    return ids.map((id) => storedRows.find((row) => row.id === id));
  });
}

export async function renewInvite(knex, {id, sopId}) {
  await knex.transaction(async (transaction) => {
    requireNotArchived(await lockSop(transaction, sopId));
    await transaction('assessments').where({id}).update({inviteToken: createLinkToken()});
  });
}

export async function revokeInvite(knex, id) {
  await knex('assessments').where({id}).update({inviteToken: null});
}

export async function deleteAssessment(knex, id) {
  await knex('assessments').where({id}).delete();
}

/** Distinct names from the most recent assessments that match `searchText`, most recent first. */
export async function listTraineeNames(knex, workspaceId, searchText = '') {
  const recentAssessments = await knex('assessments')
    .where({workspaceId})
    .whereRaw('strpos(trainee_key, ?) > 0', [getTraineeKey(searchText)])
    .orderBy('sequence', 'desc')
    .limit(SUGGESTION_SOURCE_COUNT)
    .select('traineeKey', 'traineeName');
  const groups = [...groupRows(recentAssessments, 'traineeKey').values()];
  return groups.slice(0, MAX_SUGGESTION_COUNT).map(([{traineeName}]) => ({traineeName}));
}
