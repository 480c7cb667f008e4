// Assigning in bulk. Unlike `createAssessments`, it gives nobody a second assessment of what they already have.
import {addToDate, countDaysBetween, getToday} from '../../base/dates.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {requireNotArchived, requireSteps} from '../sops/preconditions.js';
import {getGroupIds} from '../trainees/groups.js';
import {getTrainees} from '../trainees/queries.js';
import {requireActive} from '../trainees/trainees.js';
import {canAssess, requireProPlan} from '../workspaces/planLimits.js';
import {
  DEFAULT_PASS_MARK,
  insertAssessments,
  lockWorkspaceInZone,
  requireFutureDate,
  setDueDate,
} from './assessments.js';
import {createInviteTokens} from './inviteTokens.js';
import {STATUS_SQL} from './qualifications/status.js';
import {updateQualifications} from './qualifications/updateQualifications.js';

export const MAX_ASSIGNMENT_COUNT = 20_000;

const getKey = ({traineeId, sopId}) => `${traineeId} ${sopId}`;
const listDistinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

function requireAssignmentQuota(count) {
  if (count > MAX_ASSIGNMENT_COUNT) {
    throw new ApiError('too_many_assignments', `${count} assignments exceed the limit of ${MAX_ASSIGNMENT_COUNT}`);
  }
}

/** The lock keeps an SOP from being archived or deleted meanwhile. */
async function lockAssignableSops(transaction, workspaceId, sopIds) {
  const uniqueIds = [...new Set(sopIds.map((id) => id.toLowerCase()))];
  const sops = await transaction('sops')
    .where({workspaceId})
    .whereIn('id', uniqueIds)
    .orderBy('sequence')
    .forShare()
    .select('id', 'sequence', 'status', 'revision', 'archivedAt');
  requireFound(sops.length === uniqueIds.length, 'an SOP of sopIds');
  sops.forEach(requireSteps);
  sops.forEach(requireNotArchived);
  return sops;
}

async function listAssigneeIds(transaction, workspaceId, traineeIds, groupIds) {
  const trainees = await getTrainees(transaction, workspaceId, traineeIds);
  trainees.forEach(requireActive);
  const members = await transaction('groupMembers')
    .join('trainees', 'trainees.id', 'traineeId')
    .whereIn('groupId', groupIds)
    .where({isActive: true})
    .select('id');
  return listDistinct([...trainees, ...members], 'id');
}

/** The newest assessment of each trainee and SOP, with the status, by `getKey`. */
async function getCurrentAssessments(transaction, {traineeIds, sopIds}, today) {
  const rows = await transaction('qualifications')
    .join('assessments', 'assessments.id', 'assessmentId')
    .whereRaw('qualifications.trainee_id = any(?) and qualifications.sop_id = any(?)', [traineeIds, sopIds])
    .select('id', 'assessments.traineeId', 'assessments.sopId', 'method', 'passMark', 'inviteToken')
    .select(transaction.raw(`${STATUS_SQL} as status`, {today}));
  return new Map(rows.map((row) => [getKey(row), row]));
}

async function saveGroupAssignments(transaction, groupIds, sopIds, columns) {
  const rows = groupIds.flatMap((groupId) => sopIds.map((sopId) => ({groupId, sopId, ...columns})));
  if (rows.length > 0) {
    await transaction('groupAssignments').insert(rows).onConflict(['groupId', 'sopId']).merge();
  }
}

/** The response of `createAssignments`. */
export function assignSops(knex, creator, {sopIds, traineeIds = [], groupIds = [], timeZone, ...settings}) {
  const {workspaceId} = creator;
  const {method = 'video', dueOn = null, passMark = DEFAULT_PASS_MARK} = settings;
  requireProPlan(creator.plan);
  if (traineeIds.length + groupIds.length === 0) {
    throw new ApiError('invalid_request', 'traineeIds and groupIds are both empty');
  }
  return knex.transaction(async (transaction) => {
    const workspace = await lockWorkspaceInZone(transaction, workspaceId, timeZone);
    const today = getToday(workspace);
    requireFutureDate(workspace, dueOn);
    const sops = await lockAssignableSops(transaction, workspaceId, sopIds);
    const storedGroupIds = await getGroupIds(transaction, workspaceId, groupIds);
    const assigneeIds = await listAssigneeIds(transaction, workspaceId, traineeIds, storedGroupIds);
    const pairCount = assigneeIds.length * sops.length;
    requireAssignmentQuota(pairCount);

    const scope = {workspaceId, traineeIds: assigneeIds, sopIds: listDistinct(sops, 'id')};
    const currentAssessments = await getCurrentAssessments(transaction, scope, today);
    const newRows = [];
    const openAssessments = [];
    for (const {id: sopId, sequence: sopSequence} of sops) {
      for (const traineeId of assigneeIds) {
        const current = currentAssessments.get(getKey({traineeId, sopId}));
        if (current?.status === 'qualified') {
          continue;
        }
        if (current?.method === method && current.passMark === (settings.passMark ?? current.passMark)) {
          openAssessments.push(current);
        } else {
          newRows.push({traineeId, sopId, sopSequence, method, dueOn, passMark, isInDigest: true});
        }
      }
    }

    await insertAssessments(transaction, creator, newRows);
    if (settings.dueOn !== undefined) {
      await setDueDate(transaction, listDistinct(openAssessments, 'id'), dueOn);
    }
    const revokedAssessments = openAssessments.filter(({inviteToken}) => inviteToken === null);
    await createInviteTokens(transaction, listDistinct(revokedAssessments, 'id'));
    await saveGroupAssignments(transaction, storedGroupIds, scope.sopIds, {method, passMark, dueOn, assignedOn: today});
    await updateQualifications(transaction, scope);
    return {
      createdCount: newRows.length,
      updatedCount: openAssessments.length,
      skippedCount: pairCount - newRows.length - openAssessments.length,
      traineeCount: assigneeIds.length,
    };
  });
}

/** Someone who joins after the due date gets as many days as the group had. */
function getNewcomerDueDate({dueOn, assignedOn}, today) {
  return dueOn && dueOn < today ? addToDate(today, {days: countDaysBetween(assignedOn, dueOn)}) : dueOn;
}

/**
 * Gives the active trainees of `memberships` the SOPs of those groups that they do not have. Requires `lockWorkspace`.
 * @param {{groupId: string, traineeId: string}[]} memberships
 */
export async function assignGroupSops(transaction, creator, memberships) {
  if (!canAssess(creator.plan) || memberships.length === 0) {
    return;
  }
  const today = getToday(creator);
  const {rows} = await transaction.raw(
    `select distinct on (trainee_id, sop_id) trainee_id, sop_id, sops.sequence as sop_sequence, method, pass_mark,
       due_on::text, assigned_on::text
     from unnest(?::uuid[], ?::uuid[]) memberships (group_id, trainee_id)
       join group_assignments using (group_id)
       join trainees on trainees.id = trainee_id and is_active
       join sops on sops.id = sop_id and archived_at is null
     where not exists (
       select from qualifications existing
       where (existing.trainee_id, existing.sop_id) = (memberships.trainee_id, group_assignments.sop_id))
     order by trainee_id, sop_id, method = 'read', due_on
     limit ?`,
    [memberships.map(({groupId}) => groupId), memberships.map(({traineeId}) => traineeId), MAX_ASSIGNMENT_COUNT + 1],
  );
  requireAssignmentQuota(rows.length);
  const newRows = rows.map((row) => ({...row, dueOn: getNewcomerDueDate(row, today), isInDigest: true}));
  await insertAssessments(transaction, creator, newRows);
  await updateQualifications(transaction, {
    workspaceId: creator.workspaceId,
    traineeIds: listDistinct(rows, 'traineeId'),
    sopIds: listDistinct(rows, 'sopId'),
  });
}
