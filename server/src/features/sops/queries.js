import {fetchPage} from '../../base/database/paging.js';
import {prepareStatement} from '../../base/database/prepareStatement.js';
import {requireFound} from '../../base/errors.js';
import {filterBySearchText} from './search.js';

const LATEST_REVISION = 'sops.revision';
export const SHOWN_REVISION = 'coalesce(published_revision, sops.revision)';

// Before the first revision, the SOP's own title, description and video stand in.
const SUMMARY_COLUMNS = `
  sops.id, sequence, status, phase, progress, error_code, share_token, sops.created_at, updated_at,
  document_number, to_char(next_review_on, 'YYYY-MM-DD') as next_review_on, publishing_state, published_revision,
  archived_at, coalesce(sop_revisions.revision, 0) as revision, coalesce(sop_revisions.title, sops.title) as title,
  case when sops.revision = 0 then sops.description else sop_revisions.description end as description,
  step_count, reviewed_at, is_ai_draft, videos.id as video_id, duration_sec`;
const TAGS_COLUMN = `
  (select coalesce(json_agg(json_build_object('id', tags.id, 'name', name) order by name_key), '[]')
   from sop_tags join tags on tags.id = tag_id where sop_tags.sop_id = sops.id) as tags`;
const DETAIL_COLUMNS = `${SUMMARY_COLUMNS},
  workspace_id, creator_id, is_sharing_stopped, purpose, tools, author_id, reviewed_by,
  narration_status, frame_secs, captions, transcript`;
const MEMBER_COLUMNS = `${DETAIL_COLUMNS}, ${TAGS_COLUMN}, validity_months,
  (select requires_second_approver from workspaces where workspaces.id = sops.workspace_id),
  exists (select from assessments where sop_id = sops.id) as has_assessments,
  exists (select from attempts where sop_id = sops.id and attempts.reviewed_at is not null)
    or exists (select from assessments join acknowledgements on assessment_id = id where sop_id = sops.id) as has_confirmed_results`;
const STEP_COLUMNS =
  'id, index, title, detail, caution, start_sec, end_sec, image_sec, annotation, is_critical, needs_review';

/** SOPs, each joined with one of its revisions and that revision's video. */
function selectSops(knex, revisionExpression) {
  return knex('sops')
    .joinRaw(`left join sop_revisions on sop_id = sops.id and sop_revisions.revision = ${revisionExpression}`)
    .joinRaw('left join videos on videos.id = coalesce(sop_revisions.video_id, sops.video_id)');
}

/** The SOP with its latest revision, which only members may see. */
export function findSop(knex, id) {
  return prepareStatement(selectSops(knex, LATEST_REVISION).where('sops.id', id).first(knex.raw(MEMBER_COLUMNS)));
}

/** The SOP that matches `conditions`, with the revision that its link and invites show. */
export function findShownSop(knex, conditions) {
  return prepareStatement(selectSops(knex, SHOWN_REVISION).where(conditions).first(knex.raw(DETAIL_COLUMNS)));
}

/** Locks the SOP until the transaction ends, then reads it, so that the joined revision is the latest. */
export async function lockSop(transaction, id) {
  await transaction('sops').where({id}).forNoKeyUpdate().select('id');
  return requireFound(await findSop(transaction, id), `SOP ${id}`);
}

/** An SOP that is published and has a later draft is listed under both states. */
function filterByPublishingState(query, publishingState) {
  if (publishingState === 'archived') {
    query.whereNotNull('archivedAt');
    return;
  }
  query.whereNull('archivedAt');
  if (publishingState === 'published') {
    query.whereNotNull('publishedRevision');
  } else if (publishingState) {
    query.where({publishingState});
  }
}

export function listSops(knex, workspaceId, {q: searchText = '', publishingState, tagId, ...page}) {
  const query = selectSops(knex, LATEST_REVISION)
    .where({workspaceId})
    .modify(filterByPublishingState, publishingState)
    .modify(filterBySearchText, searchText)
    .select(knex.raw(`${SUMMARY_COLUMNS}, ${TAGS_COLUMN}`));
  if (tagId) {
    query.whereIn('sops.id', knex('sopTags').where({tagId}).select('sopId'));
  }
  return fetchPage(query, page, {columns: ['sequence']});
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
