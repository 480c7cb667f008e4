import {insertRows} from '../../base/database/bulkInsert.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {getNameKey, normalizeName} from '../../base/names.js';

export const MAX_GROUP_COUNT = 200;

const GROUP_COLUMNS = `
  id, name,
  (select count(*)::int from group_members join trainees on trainees.id = trainee_id
   where group_id = trainee_groups.id and is_active) as trainee_count,
  (select coalesce(json_agg(json_build_object(
     'sopId', sop_id, 'sopTitle', title, 'method', method, 'passMark', pass_mark, 'dueOn', due_on) order by title), '[]')
   from group_assignments join sops on sops.id = sop_id
   where group_id = trainee_groups.id and archived_at is null) as assignments`;

export function findGroup(knex, id) {
  return knex('traineeGroups').where({id}).first();
}

/** Throws `not_found` unless every id is a group of the workspace. Returns the distinct ids. */
export async function getGroupIds(knex, workspaceId, ids) {
  const uniqueIds = [...new Set(ids.map((id) => id.toLowerCase()))];
  const storedIds = await knex('traineeGroups').where({workspaceId}).whereIn('id', uniqueIds).pluck('id');
  requireFound(storedIds.length === uniqueIds.length, 'a group of the request');
  return uniqueIds;
}

/** The OpenAPI `TraineeGroup` of each group that matches `conditions`, in name order. */
export function describeGroups(knex, conditions) {
  return knex('traineeGroups').where(conditions).orderBy('nameKey').select(knex.raw(GROUP_COLUMNS));
}

/**
 * Creates the groups that do not exist. Requires `lockWorkspace`.
 * @returns {Promise<(name: string) => string>} Gives the id for each of `names`.
 */
export async function resolveGroupNames(transaction, workspaceId, names) {
  const groups = await transaction('traineeGroups').where({workspaceId});
  const idsByKey = new Map(groups.map(({nameKey, id}) => [nameKey, id]));
  for (const name of new Set(names)) {
    const nameKey = getNameKey(name);
    if (!idsByKey.has(nameKey)) {
      if (idsByKey.size >= MAX_GROUP_COUNT) {
        throw new ApiError('group_limit_reached', `a workspace can have ${MAX_GROUP_COUNT} groups`);
      }
      const [{id}] = await transaction('traineeGroups').insert({workspaceId, name: normalizeName(name), nameKey}, 'id');
      idsByKey.set(nameKey, id);
    }
  }
  return (name) => idsByKey.get(getNameKey(name));
}

export async function renameGroup(transaction, {id, workspaceId}, name) {
  const nameKey = getNameKey(name);
  if (await transaction('traineeGroups').where({workspaceId, nameKey}).whereNot({id}).first('id')) {
    throw new ApiError('group_name_in_use', `another group has the name "${name}"`);
  }
  await transaction('traineeGroups')
    .where({id})
    .update({name: normalizeName(name), nameKey});
}

/**
 * @param {{groupId: string, traineeId: string}[]} memberships
 * @returns {Promise<{groupId: string, traineeId: string}[]>} Those that are new.
 */
export async function addGroupMembers(transaction, memberships) {
  const getKey = ({groupId, traineeId}) => `${groupId} ${traineeId}`;
  const traineeIds = memberships.map(({traineeId}) => traineeId);
  const newMemberships = new Map(memberships.map((membership) => [getKey(membership), membership]));
  for (const membership of await transaction('groupMembers').whereRaw('trainee_id = any(?)', [traineeIds])) {
    newMemberships.delete(getKey(membership));
  }
  const rows = [...newMemberships.values()];
  await insertRows(transaction, 'groupMembers', {groupId: 'uuid', traineeId: 'uuid'}, rows);
  return rows;
}

/** Makes `names` the trainee's only groups, and returns the new memberships. */
export async function setTraineeGroups(transaction, {id: traineeId, workspaceId}, names) {
  const groupIds = names.map(await resolveGroupNames(transaction, workspaceId, names));
  await transaction('groupMembers').where({traineeId}).whereNotIn('groupId', groupIds).delete();
  return addGroupMembers(
    transaction,
    groupIds.map((groupId) => ({groupId, traineeId})),
  );
}
