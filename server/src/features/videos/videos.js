import {createCaptions} from './captions.js';

/** @returns {Promise<{id, durationSec, frameSecs, narrationStatus, captions}|null>} */
export async function findVideo(knex, videoId) {
  return videoId ? ((await knex('videos').where({id: videoId}).first()) ?? null) : null;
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
