import {randomUUID} from 'node:crypto';
import {insertRows} from '../../base/database/bulkInsert.js';
import {getToday, requireTimeZone} from '../../base/dates.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {createLinkToken} from '../../base/tokens.js';
import {requireNotArchived, requireSteps} from '../sops/preconditions.js';
import {lockSop, SHOWN_REVISION} from '../sops/queries.js';
import {getTrainees} from '../trainees/queries.js';
import {requireActive, resolveTraineeName} from '../trainees/trainees.js';
import {requireProPlan} from '../workspaces/planLimits.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {revokeSupersededReadInvites} from './inviteTokens.js';
import {updateQualification, updateQualifications} from './qualifications/updateQualifications.js';

export const DEFAULT_PASS_MARK = 70;

const ASSESSMENT_COLUMNS = `
  assessments.id, assessments.sequence, assessments.created_at, sop_id, sop_sequence, assessments.workspace_id,
  assessments.creator_id, trainee_id, trainees.name as trainee_name, trainees.external_id, trainees.is_active,
  pass_mark, invite_token, method, due_on::text, document_number,
  (select title from sop_revisions where (sop_id, revision) = (sops.id, ${SHOWN_REVISION})) as sop_title`;
const COLUMN_TYPES = {
  id: 'uuid',
  sopId: 'uuid',
  sopSequence: 'bigint',
  workspaceId: 'uuid',
  creatorId: 'uuid',
  creatorName: 'text',
  traineeId: 'uuid',
  method: 'text',
  dueOn: 'date',
  passMark: 'integer',
  inviteToken: 'text',
  isInDigest: 'boolean',
};

/** Assessment rows with their trainee's name and the SOP's title as their invite shows it. */
export function selectAssessments(knex) {
  return knex('assessments')
    .join('sops', 'sops.id', 'assessments.sopId')
    .join('trainees', 'trainees.id', 'traineeId')
    .select(knex.raw(ASSESSMENT_COLUMNS));
}

export function findAssessment(knex, id) {
  return selectAssessments(knex).where('assessments.id', id).first();
}

/** Locks the workspace, and returns it with the assessment as it is under that lock. */
export async function lockAssessment(transaction, {id, workspaceId}) {
  const workspace = await lockWorkspace(transaction, workspaceId);
  return {workspace, assessment: requireFound(await findAssessment(transaction, id), `assessment ${id}`)};
}

export function requireMethod({id, method}, expectedMethod) {
  if (method !== expectedMethod) {
    throw new ApiError('wrong_method', `assessment ${id} has method "${method}", expected "${expectedMethod}"`);
  }
}

export function requireFutureDate(workspace, dueOn) {
  if (dueOn && dueOn < getToday(workspace)) {
    throw new ApiError('due_date_passed', `dueOn ${dueOn} is before the workspace's date, ${getToday(workspace)}`);
  }
}

/** Locks the workspace. One without a time zone adopts the caller's, so that its dates are right from the first. */
export async function lockWorkspaceInZone(transaction, workspaceId, timeZone) {
  const workspace = await lockWorkspace(transaction, workspaceId);
  if (!timeZone || workspace.timeZone) {
    return workspace;
  }
  requireTimeZone(timeZone);
  await transaction('workspaces').where({id: workspaceId}).update({timeZone});
  await updateQualifications(transaction, {workspaceId});
  return {...workspace, timeZone};
}

/**
 * Skips a row whose id exists. The caller updates the qualifications.
 * @param {{id?, sopId, sopSequence, traineeId, method, dueOn, passMark, isInDigest}[]} rows
 */
export async function insertAssessments(transaction, creator, rows) {
  const completeRows = rows.map((row) => ({
    ...row,
    id: row.id ?? randomUUID(),
    workspaceId: creator.workspaceId,
    creatorId: creator.userId,
    creatorName: creator.displayName,
    inviteToken: createLinkToken(),
  }));
  await insertRows(transaction, 'assessments', COLUMN_TYPES, completeRows, 'on conflict (id) do nothing');
  await revokeSupersededReadInvites(transaction, [...new Set(rows.map(({traineeId}) => traineeId))]);
}

async function getActiveTraineeId(transaction, workspaceId, id) {
  const [trainee] = await getTrainees(transaction, workspaceId, [id]);
  requireActive(trainee);
  return trainee.id;
}

function resolveTrainee(transaction, workspaceId, {traineeId, traineeName}) {
  if ((traineeId === undefined) === (traineeName === undefined)) {
    throw new ApiError('invalid_request', 'exactly one of traineeId and traineeName is required');
  }
  return traineeId
    ? getActiveTraineeId(transaction, workspaceId, traineeId)
    : resolveTraineeName(transaction, workspaceId, traineeName);
}

/** Creates one assessment for each trainee, skipping ids that were created before. Returns all their rows, in order. */
export function createAssessments(knex, creator, {sopId, trainees, timeZone, ...settings}) {
  const {workspaceId} = creator;
  const {method = 'video', dueOn, passMark = DEFAULT_PASS_MARK} = settings;
  requireProPlan(creator.plan);
  return knex.transaction(async (transaction) => {
    requireFutureDate(await lockWorkspaceInZone(transaction, workspaceId, timeZone), dueOn);
    const sop = await lockSop(transaction, sopId);
    requireSteps(sop);
    requireNotArchived(sop);
    const commonColumns = {sopId, sopSequence: sop.sequence, method, dueOn, passMark, isInDigest: false};
    const ids = trainees.map(({id = randomUUID()}) => id.toLowerCase());
    const existingIds = await transaction('assessments').whereIn('id', ids).pluck('id');
    const newRows = [];
    for (const [index, id] of ids.entries()) {
      if (!existingIds.includes(id)) {
        newRows.push({
          ...commonColumns,
          id,
          traineeId: await resolveTrainee(transaction, workspaceId, trainees[index]),
        });
      }
    }
    await insertAssessments(transaction, creator, newRows);
    const traineeIds = newRows.map(({traineeId}) => traineeId);
    await updateQualifications(transaction, {workspaceId, traineeIds, sopIds: [sopId]});

    const storedRows = await selectAssessments(transaction).where({sopId}).whereIn('assessments.id', ids);
    if (storedRows.length < ids.length) {
      throw new ApiError('id_conflict', 'an id is repeated, or is in use by another assessment');
    }
    return ids.map((id) => storedRows.find((row) => row.id === id));
  });
}

/** A new date asks for a new result, and gets new reminders. So does the same date on a reopened assessment. */
export async function setDueDate(transaction, assessmentIds, dueOn) {
  const isReopened = `exists (
    select from qualifications
    where (trainee_id, sop_id) = (assessments.trainee_id, assessments.sop_id)
      and qualifications.due_on is null and status not in ('qualified', 'to_review'))`;
  await transaction('assessments')
    .whereRaw(`id = any(?) and (due_on is distinct from ?::date or ${isReopened})`, [assessmentIds, dueOn])
    .update({dueOn, assignedAt: transaction.fn.now(), lastReminder: null});
}

/** A moved assessment gets a new invite link, because the other person holds the old one. */
export async function updateAssessment(knex, key, {traineeId: newTraineeId, dueOn}) {
  await knex.transaction(async (transaction) => {
    const {workspace, assessment} = await lockAssessment(transaction, key);
    if (dueOn !== undefined) {
      requireFutureDate(workspace, dueOn);
      await setDueDate(transaction, [assessment.id], dueOn);
    }
    if (newTraineeId && newTraineeId.toLowerCase() !== assessment.traineeId) {
      const traineeId = await getActiveTraineeId(transaction, workspace.id, newTraineeId);
      const inviteToken = assessment.inviteToken && createLinkToken();
      await transaction('assessments').where({id: assessment.id}).update({traineeId, inviteToken, lastReminder: null});
      await revokeSupersededReadInvites(transaction, [traineeId]);
      await updateQualification(transaction, {...assessment, traineeId});
    }
    await updateQualification(transaction, assessment);
  });
}

export async function deleteAssessment(knex, key) {
  await knex.transaction(async (transaction) => {
    const {assessment} = await lockAssessment(transaction, key);
    await transaction('assessments').where({id: assessment.id}).delete();
    await updateQualification(transaction, assessment);
  });
}

export async function transferAssessments(transaction, sourceId, targetId) {
  await transaction('assessments').where({traineeId: sourceId}).update({traineeId: targetId});
  await revokeSupersededReadInvites(transaction, [targetId]);
}
