import {ApiError, requireFound} from '../../../base/errors.js';
import {getNameKey, normalizeName} from '../../../base/names.js';
import {createLinkToken} from '../../../base/tokens.js';
import {lockWorkspace} from '../../workspaces/workspaces.js';
import {requireNotArchived} from '../preconditions.js';
import {lockSop} from '../queries.js';

export const MAX_TAG_COUNT = 200;
export const MAX_TAGGED_SOP_COUNT = 500;

const TAG_COLUMNS = `
  id, name, share_token,
  (select count(*)::int from sop_tags join sops on sops.id = sop_id
   where tag_id = tags.id and archived_at is null) as sop_count,
  (select count(*)::int from shareable_sop_tags where tag_id = tags.id) as shareable_sop_count`;

export function getTagShareUrl(config, shareToken) {
  return shareToken && `${config.publicUrl}/c/${shareToken}`;
}

export function findTag(knex, id) {
  return knex('tags').where({id}).first();
}

/** The OpenAPI `Tag` of each tag that matches `conditions`, in name order. */
export async function describeTags({config, knex}, conditions) {
  const tags = await knex('tags').where(conditions).orderBy('nameKey').select(knex.raw(TAG_COLUMNS));
  return tags.map(({shareToken, ...tag}) => ({...tag, shareUrl: getTagShareUrl(config, shareToken)}));
}

/** Creates the tags that do not exist, and returns the ids for `names`. */
async function resolveTagNames(transaction, workspaceId, names) {
  const rows = names.map((name) => ({workspaceId, name: normalizeName(name), nameKey: getNameKey(name)}));
  if (rows.length > 0) {
    await transaction('tags').insert(rows).onConflict(['workspaceId', 'nameKey']).ignore();
  }
  return transaction('tags').where({workspaceId}).whereIn('nameKey', names.map(getNameKey)).pluck('id');
}

/** A shared tag stays, because its link may be printed. */
function deleteUnusedTags(transaction, workspaceId) {
  return transaction('tags')
    .where({workspaceId, shareToken: null})
    .whereRaw('not exists (select from sop_tags where tag_id = tags.id)')
    .delete();
}

async function requireTagQuotas(transaction, workspaceId, tagIds) {
  const [{count}] = await transaction('tags').where({workspaceId}).count();
  if (Number(count) > MAX_TAG_COUNT) {
    throw new ApiError('tag_limit_reached', `a workspace can have ${MAX_TAG_COUNT} tags`);
  }
  const fullTag = await transaction('sopTags')
    .whereIn('tagId', tagIds)
    .groupBy('tagId')
    .havingRaw('count(*) > ?', [MAX_TAGGED_SOP_COUNT])
    .first('tagId');
  if (fullTag) {
    throw new ApiError('tag_full', `tag ${fullTag.tagId} already has ${MAX_TAGGED_SOP_COUNT} SOPs`);
  }
}

/** Makes `names` the SOP's only tags. */
export async function setSopTags(knex, {workspaceId}, sopId, {names}) {
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    requireNotArchived(await lockSop(transaction, sopId));
    const tagIds = await resolveTagNames(transaction, workspaceId, names);
    await transaction('sopTags').where({sopId}).whereNotIn('tagId', tagIds).delete();
    if (tagIds.length > 0) {
      await transaction('sopTags')
        .insert(tagIds.map((tagId) => ({tagId, sopId})))
        .onConflict(['tagId', 'sopId'])
        .ignore();
    }
    await deleteUnusedTags(transaction, workspaceId);
    await requireTagQuotas(transaction, workspaceId, tagIds);
  });
}

export async function renameTag(knex, {id, workspaceId}, name) {
  const nameKey = getNameKey(name);
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    if (await transaction('tags').where({workspaceId, nameKey}).whereNot({id}).first('id')) {
      throw new ApiError('tag_name_in_use', `another tag has the name "${name}"`);
    }
    await transaction('tags')
      .where({id})
      .update({name: normalizeName(name), nameKey});
  });
}

export async function deleteTag(knex, {id, workspaceId}) {
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await transaction('tags').where({id}).delete();
  });
}

/** Returns the share token. With `shouldRotate` it is always a new one. */
export async function shareTag(knex, id, {shouldRotate = false} = {}) {
  const newToken = createLinkToken();
  const shareToken = shouldRotate ? newToken : knex.raw('coalesce(share_token, ?)', [newToken]);
  const [tag] = await knex('tags').where({id}).update({shareToken}, ['shareToken']);
  return requireFound(tag, `tag ${id}`).shareToken;
}

export async function stopSharingTag(knex, id) {
  await knex('tags').where({id}).update({shareToken: null});
}
