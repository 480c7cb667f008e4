import assert from 'node:assert/strict';
import {test} from 'node:test';
import {extractAudio, readSoundtrack} from '../../src/base/media/audio.js';
import {probeMedia} from '../../src/base/media/probe.js';
import {useAnalysis} from './support/analysis.js';
import {measurePeakAmplitude} from './support/inspection.js';
import {createSource, NARRATED_SCENES, renderFile, renderVideo} from './support/videos.js';

const {ingestFile} = useAnalysis();

const renderNarratedVideo = () => renderVideo({scenes: NARRATED_SCENES});

async function renderSpeechOnSecondTrack(firstTrackSource) {
  const inputs = ['-i', await renderNarratedVideo(), ...createSource(firstTrackSource)];
  return renderFile([...inputs, '-map', '0:v', '-map', '1', '-map', '0:a', '-c:v', 'copy', '-t', '18']);
}

async function renderOutOfPhase() {
  return renderFile(['-i', await renderNarratedVideo(), '-c:v', 'copy', '-af', 'pan=stereo|c0=c0|c1=-1*c0']);
}

for (const [name, firstTrackSource] of [
  ['silence', 'anullsrc'],
  ['louder noise', 'anoisesrc=color=pink:amplitude=0.9:seed=1'],
]) {
  test(`chooses the speech on a second track over ${name} on the first`, async () => {
    const soundtrack = await readSoundtrack(await probeMedia(await renderSpeechOnSecondTrack(firstTrackSource)));

    assert.equal(soundtrack.track.index, 2);
  });
}

test('plays the speech of a second track', async () => {
  const {videoPath} = await ingestFile(await renderSpeechOnSecondTrack('anullsrc'));

  assert.ok((await measurePeakAmplitude(videoPath)) > 0.2);
});

test('extracts the speech of channels that are out of phase', async () => {
  const samples = await extractAudio(await probeMedia(await renderOutOfPhase()));

  assert.ok(samples.some((sample) => sample > 0.2 * 2 ** 15));
});

test('makes channels that are out of phase audible on a mono speaker', async () => {
  const {videoPath} = await ingestFile(await renderOutOfPhase());

  assert.ok((await measurePeakAmplitude(videoPath)) > 0.2);
});
