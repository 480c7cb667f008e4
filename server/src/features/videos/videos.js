import {createCaptions, getTranscript} from './captions.js';

/** @returns {Promise<{id, durationSec, frameSecs, narrationStatus, captions}|null>} */
export async function findVideo(knex, videoId) {
  return videoId ? ((await knex('videos').where({id: videoId}).first()) ?? null) : null;
}

/** The transcript of the SOP revision `revision` of this video, or null when the video does not exist. */
export async function findTranscript(knex, videoId, revision) {
  const row = await knex('videos')
    .joinRaw('left join sop_revisions on video_id = videos.id and revision = ?', [revision])
    .where('videos.id', videoId)
    .first('transcript', 'captions');
  return row ? getTranscript(row) : null;
}

/** @param {'pending'|'done'|'failed'} conversionStatus */
export async function hasConversionStatus(knex, videoId, conversionStatus) {
  return Boolean(await knex('videos').where({id: videoId, conversionStatus}).first('id'));
}

export function roundDuration(durationSec) {
  return typeof durationSec === 'number' ? Math.round(durationSec) : null;
}

/** The columns of `videos` that come from a recording's transcript. */
export function getNarrationColumns({narrationStatus, transcript}) {
  return {narrationStatus, captions: JSON.stringify(createCaptions(transcript))};
}
