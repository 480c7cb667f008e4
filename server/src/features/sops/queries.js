import {decodeCursor, fetchPage} from '../../base/database/paging.js';
import {prepareStatement} from '../../base/database/prepareStatement.js';
import {requireFound} from '../../base/errors.js';
import {selectMatchingSops} from './search.js';

const SOP_COLUMNS = `
  sops.id, sequence, sops.title, sops.description, sops.revision, sops.created_at, updated_at, video_id, share_token,
  status, phase, progress, error_code`;
const IS_CURRENT_REVISION = 'sop_revisions.sop_id = sops.id and sop_revisions.revision = sops.revision';
// Subqueries run only for the rows of the page. With joins, a search can get a plan that reads every revision.
const SUMMARY_COLUMNS = `${SOP_COLUMNS},
  (select step_count from sop_revisions where ${IS_CURRENT_REVISION}),
  (select reviewed_at from sop_revisions where ${IS_CURRENT_REVISION}),
  (select duration_sec from videos where videos.id = video_id)`;
const DETAIL_COLUMNS = `${SOP_COLUMNS},
  owner_id, purpose, tools, step_count, reviewed_at, reviewed_by, duration_sec, narration_status`;
const STEP_COLUMNS = 'id, index, title, detail, caution, start_sec, end_sec, image_sec, is_critical, needs_review';

/** SOP rows with the fields of their current revision and video, which are null before the first. */
function selectSops(knex) {
  return knex('sops')
    .joinRaw(`left join sop_revisions on ${IS_CURRENT_REVISION}`)
    .leftJoin('videos', 'videos.id', 'sops.videoId')
    .select(knex.raw(DETAIL_COLUMNS));
}

/** The SOP that matches `conditions`, with its video's `frameSecs` and `captions`. */
export function findSopWithVideo(knex, conditions) {
  return prepareStatement(selectSops(knex).where(conditions).first('frameSecs', 'captions'));
}

export async function getOwnedSop(knex, ownerId, sopId) {
  return requireFound(await selectSops(knex).where({'sops.id': sopId, ownerId}).first(), `SOP ${sopId}`);
}

/** Locks the SOP until the transaction ends, then reads it, so that the joined revision is the current one. */
export async function lockOwnedSop(transaction, ownerId, sopId) {
  await transaction('sops').where({id: sopId, ownerId}).forNoKeyUpdate().select('id');
  return getOwnedSop(transaction, ownerId, sopId);
}

export function listSops(knex, ownerId, {q: searchText = '', ...page}) {
  const sortKey = {columns: ['sops.sequence']};
  const [beforeSequence] = page.cursor ? decodeCursor(page.cursor, sortKey) : [];
  // fetchPage reads one row beyond the page.
  const matchingSops = selectMatchingSops(knex, {ownerId, searchText, beforeSequence, rowCount: page.limit + 1});
  const query = knex
    .from(matchingSops ?? 'sops')
    .select(knex.raw(SUMMARY_COLUMNS))
    .whereRaw('owner_id = (select ?::uuid)', [ownerId]);
  return fetchPage(query, page, sortKey, {isPrepared: true});
}

export function listSteps(knex, sopId, revision) {
  return prepareStatement(knex('sopSteps').where({sopId, revision}).orderBy('index').select(knex.raw(STEP_COLUMNS)));
}

export function listRevisions(knex, sopId, page) {
  return fetchPage(knex('sopRevisions').where({sopId}), page, {columns: ['revision']});
}

/** The revision's row with its `steps`. */
export async function getRevision(knex, sopId, revision) {
  const row = await knex('sopRevisions').where({sopId, revision}).first();
  return {...requireFound(row, `revision ${revision} of SOP ${sopId}`), steps: await listSteps(knex, sopId, revision)};
}
