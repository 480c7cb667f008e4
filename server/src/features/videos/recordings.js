import {text as readText} from 'node:stream/consumers';
import {RECORDING_FILE} from '../../analysis/files.js';
import {deserializeRecording, serializeRecording} from '../../analysis/recording.js';
import {getAssetKey} from '../../base/storage/keys.js';
import {downloadVideo} from './videoFiles.js';
import {getNarrationColumns} from './videos.js';

async function transcribeAndSave({analysis, knex, storage}, run, {videoId, recording, videoPath}) {
  run.reportProgress('transcribing', 0);
  const {speechContext, signal} = run;
  const transcribed = await analysis.transcribeRecording({recording, videoPath, speechContext, signal});
  await knex('videos').where({id: videoId}).update(getNarrationColumns(transcribed));
  await storage.write(getAssetKey(videoId, RECORDING_FILE), [Buffer.from(serializeRecording(transcribed))]);
  return transcribed;
}

/**
 * Returns the transcript and embeddings that were stored with the video, and `videoPath`, a copy in the run's
 * directory. The video is transcribed only if no transcriber was available at ingestion, or its transcript is outdated.
 */
export async function loadRecording(dependencies, run, videoId) {
  const {analysis, knex, storage} = dependencies;
  const videoPath = await downloadVideo(dependencies, videoId, run);
  const {convertedFingerprint} = await knex('videos').where({id: videoId}).first('convertedFingerprint');

  let recording = deserializeRecording(await readText(await storage.read(getAssetKey(videoId, RECORDING_FILE))));
  if (analysis.needsTranscript(recording)) {
    recording = await transcribeAndSave(dependencies, run, {videoId, recording, videoPath});
  }
  run.reportProgress('analyzing', 0);
  return {...recording, fingerprints: recording.fingerprints.concat(convertedFingerprint ?? []), videoPath};
}
