// What the holder of a tag's link sees. The SOPs open under that link, never under their own, so that revoking it
// ends everything that it gave.
import {isLinkToken} from '../../../base/tokens.js';
import {createMediaUrls} from '../../videos/mediaUrls.js';
import {roundDuration} from '../../videos/videos.js';
import {findShownSop} from '../queries.js';
import {createTextMatcher} from '../search.js';
import {describeShownSop} from '../views.js';
import {getTagShareUrl} from './tags.js';

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LISTED_COLUMNS = `
  sops.id, shareable_sop_tags.id as grant_id, document_number, published.title, step_count,
  videos.id as video_id, duration_sec`;
// sops.search_vector is of the latest revision, so a search in it would reveal the words of a draft.
const PUBLISHED_TEXT = `
  concat_ws(' ', document_number, published.title, published.description, purpose, tools,
    (select string_agg(concat_ws(' ', title, detail, caution), ' ') from sop_steps
     where sop_steps.sop_id = sops.id and sop_steps.revision = published.revision)) as text`;

async function findTagByToken(knex, token) {
  return isLinkToken(token)
    ? knex('tags')
        .join('workspaces', 'workspaces.id', 'workspaceId')
        .where({shareToken: token})
        .first('tags.id', 'tags.name', 'workspaces.name as workspaceName')
    : null;
}

async function listPublishedSops(knex, tagId, searchText) {
  const sops = await knex('shareableSopTags')
    .join('sops', 'sops.id', 'shareableSopTags.sopId')
    .joinRaw('join sop_revisions published on published.sop_id = sops.id and published.revision = published_revision')
    .leftJoin('videos', 'videos.id', 'published.videoId')
    .where({tagId})
    .select(knex.raw(searchText ? `${LISTED_COLUMNS}, ${PUBLISHED_TEXT}` : LISTED_COLUMNS));
  const isMatch = createTextMatcher(searchText);
  const collator = new Intl.Collator('en', {numeric: true});
  return sops
    .filter(({text = ''}) => isMatch(text))
    .sort((first, second) => collator.compare(first.title, second.title));
}

/** The tag with its published SOPs that match `searchText`, or null when `token` is unknown or revoked. */
export async function findSharedTag({config, knex}, token, searchText = '') {
  const tag = await findTagByToken(knex, token);
  if (!tag) {
    return null;
  }
  const url = getTagShareUrl(config, token);
  const sops = (await listPublishedSops(knex, tag.id, searchText)).map((sop) => ({
    id: sop.id,
    title: sop.title,
    documentNumber: sop.documentNumber,
    stepCount: sop.stepCount,
    durationSec: roundDuration(sop.durationSec),
    thumbnailUrl: createMediaUrls(config, {id: sop.videoId}, {type: 'tag', id: sop.grantId, token}).thumbnailUrl,
    url: `${url}/${sop.id}`,
  }));
  return {name: tag.name, workspaceName: tag.workspaceName, url, searchText, sops};
}

/** The published revision of the SOP `sopId` with `tagName`, or null unless the tag's link lists it. */
export async function findTaggedSop(dependencies, token, sopId) {
  const {knex} = dependencies;
  const tag = ID_PATTERN.test(sopId) && (await findTagByToken(knex, token));
  const grant = tag && (await knex('shareableSopTags').where({tagId: tag.id, sopId}).first('id'));
  const sop = grant && (await findShownSop(knex, {'sops.id': sopId}));
  return sop
    ? {...(await describeShownSop(dependencies, sop, {type: 'tag', id: grant.id, token})), tagName: tag.name}
    : null;
}
