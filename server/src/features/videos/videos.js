import {createCaptions} from './captions.js';

/** @returns {Promise<{id, durationSec, frameSecs, narrationStatus, captions}|null>} */
export async function findVideo(knex, videoId) {
  return videoId ? ((await knex('videos').where({id: videoId}).first()) ?? null) : null;
}

export function roundDuration(durationSec) {
  return typeof durationSec === 'number' ? Math.round(durationSec) : null;
}

/** The columns of `videos` that come from a recording's transcript. */
export function getNarrationColumns({narrationStatus, transcript}) {
  return {narrationStatus, captions: JSON.stringify(createCaptions(transcript))};
}
