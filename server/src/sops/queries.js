import {fetchPage} from '../database/paging.js';
import {requireFound} from '../errors.js';
import {filterBySearchText} from './search.js';

// All but the large columns, search_vector and marker_secs.
const SOP_COLUMNS = [
  ...['id', 'ownerId', 'sequence', 'title', 'description', 'revision', 'videoId', 'shareToken'],
  ...['status', 'phase', 'progress', 'errorCode', 'createdAt', 'updatedAt'],
].map((column) => `sops.${column}`);

/** SOP rows with the fields of their current revision, which are null before the first. */
export function selectSops(knex) {
  return knex('sops')
    .leftJoin('sopRevisions', {'sopRevisions.sopId': 'sops.id', 'sopRevisions.revision': 'sops.revision'})
    .leftJoin('videos', 'videos.id', 'sops.videoId')
    .select(SOP_COLUMNS)
    .select('purpose', 'tools', 'stepCount', 'reviewedAt', 'reviewedBy', 'durationSec', 'narrationStatus');
}

export async function getOwnedSop(knex, ownerId, sopId) {
  return requireFound(await selectSops(knex).where({'sops.id': sopId, ownerId}).first(), `SOP ${sopId}`);
}

/** Locks the SOP until the transaction ends, then reads it, so that the joined revision is the current one. */
export async function lockOwnedSop(transaction, ownerId, sopId) {
  await transaction('sops').where({id: sopId, ownerId}).forNoKeyUpdate().select('id');
  return getOwnedSop(transaction, ownerId, sopId);
}

export function listSops(knex, ownerId, {q: searchText, ...page}) {
  const query = selectSops(knex).where({ownerId}).modify(filterBySearchText, searchText);
  return fetchPage(query, page, {columns: ['sops.sequence']});
}

export function listSteps(knex, sopId, revision) {
  return knex('sopSteps').where({sopId, revision}).orderBy('index');
}

export function listRevisions(knex, sopId, page) {
  return fetchPage(knex('sopRevisions').where({sopId}), page, {columns: ['revision']});
}

/** The revision's row with its `steps`. */
export async function getRevision(knex, sopId, revision) {
  const row = await knex('sopRevisions').where({sopId, revision}).first();
  return {...requireFound(row, `revision ${revision} of SOP ${sopId}`), steps: await listSteps(knex, sopId, revision)};
}
