import {fetchPage} from '../../base/database/paging.js';
import {isLinkToken} from '../../base/tokens.js';
import {requireFound} from '../../base/errors.js';
import {getNameKey} from '../../base/names.js';

export const TRAINEE_SORT_KEY = {columns: ['sortKey'], order: 'asc', type: 'text'};

const MAX_SEARCH_WORD_COUNT = 5;
const GROUPS_COLUMN = `array(
  select name from group_members join trainee_groups on id = group_id
  where trainee_id = trainees.id order by trainee_groups.name_key) as groups`;

/** Trainee rows with the names of their `groups`. */
export function selectTrainees(knex) {
  return knex('trainees').select('trainees.*', knex.raw(GROUPS_COLUMN));
}

export function findTrainee(knex, id) {
  return selectTrainees(knex).where({id}).first();
}

/** Throws `not_found` unless every id is a trainee of the workspace. Returns their rows. */
export async function getTrainees(knex, workspaceId, ids) {
  const uniqueIds = [...new Set(ids.map((id) => id.toLowerCase()))];
  const trainees = await knex('trainees').where({workspaceId}).whereRaw('id = any(?)', [uniqueIds]);
  requireFound(trainees.length === uniqueIds.length, 'a trainee of the request');
  return trainees;
}

/** The trainee of a valid personal link. */
export async function findLinkedTrainee(knex, linkToken) {
  return isLinkToken(linkToken) ? knex('trainees').where({linkToken}).first() : undefined;
}

/** Limits a query on `trainees` to a group, and to those whose name, external id or address has every word of `q`. */
export function filterTrainees(query, {q: searchText = '', groupId}) {
  if (groupId) {
    query.whereRaw('trainees.id in (select trainee_id from group_members where group_id = ?)', [groupId]);
  }
  for (const word of getNameKey(searchText).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT)) {
    query.whereRaw("strpos(concat_ws(' ', name_key, lower(external_id), email), ?) > 0", [word]);
  }
}

export function listTrainees(knex, workspaceId, {isActive = true, q, groupId, ...page}) {
  const query = selectTrainees(knex).where({workspaceId, isActive}).modify(filterTrainees, {q, groupId});
  return fetchPage(query, page, TRAINEE_SORT_KEY);
}
