import {findNearestFrameSec, getFrameFile, THUMBNAIL_FILE, VIDEO_FILE} from '../../analysis/files.js';
import {areTokensEqual, signValues} from '../../base/tokens.js';
import {getAnnotatedFile} from './annotations.js';

/**
 * Why a media URL was issued. The signature covers `token`, which is not part of the URL, so the URL stops working
 * when the row `id` has another token or none.
 * @typedef {{type: 'member'|'trainee'|'sop'|'tag'|'invite'|'result', id: string, token: string}} Grant
 */

export const CAPTIONS_FILE = 'captions.vtt';
// URLs issued in the same period are identical, so clients can cache them. They expire one period after it ends.
export const URL_PERIOD_SEC = 6 * 60 * 60;

const CURRENT_TOKEN_QUERIES = {
  member: (knex, id, videoId) =>
    knex('members')
      .join('uploads', 'uploads.workspaceId', 'members.workspaceId')
      .where({'members.id': id, assetId: videoId})
      .first('role as token'),
  trainee: (knex, id) => knex('attempts').where({id}).first('traineeUserId as token'),
  sop: (knex, id) => knex('sops').where({id}).first('shareToken as token'),
  tag: (knex, id) =>
    knex('shareableSopTags')
      .join('tags', 'tags.id', 'tagId')
      .where('shareableSopTags.id', id)
      .first('shareToken as token'),
  invite: (knex, id) => knex('assessments').where({id}).first('inviteToken as token'),
  result: (knex, id) => knex('attempts').where({id, includeMedia: true}).first('shareToken as token'),
};

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const ACCESS_PATTERN = new RegExp(`^(member|trainee|sop|tag|invite|result)\\.(${UUID})\\.(\\d{1,12})\\.([\\w-]+)$`);

export const NO_MEDIA_URLS = {videoUrl: null, thumbnailUrl: null, getCaptionsUrl: () => null, getFrameUrl: () => null};

/** The URLs end when the member is removed or gets another role. */
export function createMemberGrant({id, role}) {
  return {type: 'member', id, token: role};
}

/** Captions differ by revision, so their signature names one: a link's URL opens no draft and no hidden caption. */
function signAccess(config, {videoId, captionsRevision, type, id, token, expiresAtSec}) {
  const resource = captionsRevision === undefined ? videoId : `${videoId}/captions/${captionsRevision}`;
  return signValues(config.signingSecret, ['media', resource, type, id, token, expiresAtSec]);
}

/**
 * Signed URLs of one video's files; all are null when there is no video.
 * @param {{id: string, frameSecs?: number[]}|null} video
 * @param {Grant} grant
 */
export function createMediaUrls(config, video, grant, nowMs = Date.now()) {
  if (!video?.id) {
    return NO_MEDIA_URLS;
  }
  const {type, id, token} = grant;
  const expiresAtSec = (Math.floor(nowMs / 1000 / URL_PERIOD_SEC) + 2) * URL_PERIOD_SEC;
  const createAccess = (captionsRevision) =>
    `${type}.${id}.${expiresAtSec}.${signAccess(config, {videoId: video.id, captionsRevision, type, id, token, expiresAtSec})}`;
  const fileAccess = createAccess();
  const getUrl = (fileName, access = fileAccess) =>
    `${config.publicUrl}/media/${video.id}/${fileName}?access=${access}`;
  return {
    videoUrl: getUrl(VIDEO_FILE),
    thumbnailUrl: getUrl(THUMBNAIL_FILE),
    getCaptionsUrl: (revision) => `${getUrl(CAPTIONS_FILE, createAccess(revision))}&revision=${revision}`,
    /** The URL of the stored frame nearest to `timeSec`, with `annotation` drawn on it, or null when `timeSec` is null. */
    getFrameUrl(timeSec, annotation) {
      const frameSec = findNearestFrameSec(video.frameSecs, timeSec);
      return frameSec === null ? null : getUrl(getAnnotatedFile(getFrameFile(frameSec), annotation));
    },
  };
}

/** Whether `access`, the query parameter of a media URL, is valid now for `videoId`, or for its `captionsRevision`. */
export async function hasMediaAccess({config, knex}, videoId, access, captionsRevision) {
  const [, type, id, expiryText, signature] = String(access).match(ACCESS_PATTERN) ?? [];
  const expiresAtSec = Number(expiryText);
  if (!type || expiresAtSec * 1000 <= Date.now()) {
    return false;
  }
  const token = (await CURRENT_TOKEN_QUERIES[type](knex, id, videoId))?.token;
  return (
    Boolean(token) &&
    areTokensEqual(signature, signAccess(config, {videoId, captionsRevision, type, id, token, expiresAtSec}))
  );
}
