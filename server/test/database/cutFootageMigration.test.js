import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {up as enqueueChecks} from '../../migrations/20270112055800_remove_cut_footage.js';
import {convertVideo} from '../../src/analysis/ingestion.js';
import {readRedValues} from '../media/support/inspection.js';
import {renderTrimmedStart} from '../media/support/trimmedVideos.js';
import {renderSilentVideo} from '../media/support/videos.js';
import {createReadySop, createUser} from '../support/factories.js';
import {createStandInAnalysis} from '../support/standInAnalysis.js';
import {useTestServer} from '../support/testServer.js';

// The stand-in stores an upload's packets unchanged, as the first release did.
const server = useTestServer({analysis: {...createStandInAnalysis(), convertVideo}});

async function storeVideo(video) {
  const {videoAssetId} = await createReadySop(server, await createUser(server), {video});
  return join(server.dependencies.config.mediaDirectory, 'assets', videoAssetId, 'video.mp4');
}

async function migrateVideos() {
  await enqueueChecks(server.knex);
  await server.drainJobs();
}

test('removes the cut frames of a video that the first release stored', async () => {
  const videoPath = await storeVideo(await renderTrimmedStart());
  assert.ok(Math.max(...(await readRedValues(videoPath))) > 200);

  await migrateVideos();

  assert.ok(Math.max(...(await readRedValues(videoPath))) < 30);
});

test('leaves a video that was not trimmed as it is', async () => {
  const video = await readFile(await renderSilentVideo());
  const videoPath = await storeVideo(video);

  await migrateVideos();

  assert.deepEqual(await readFile(videoPath), video);
});
