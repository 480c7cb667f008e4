import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, describe, test} from 'node:test';
import {requireSpeechModel} from '../media/support/speechModel.js';
import {NARRATED_SCENES, renderVideo} from '../media/support/videos.js';
import {assertFields} from '../support/assertions.js';
import {createAssessment, createReadySop, createScoredAttempt, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

describe('the API with ffmpeg and the built-in analysis', requireSpeechModel(), () => {
  const server = useTestServer({analysis: undefined});
  let expertVideo;
  let sop;
  let assessment;

  before(async () => {
    const manager = await createUser(server, {plan: 'pro'});
    expertVideo = await readFile(await renderVideo({scenes: NARRATED_SCENES}));
    sop = await createReadySop(server, manager, {video: expertVideo});
    assessment = await createAssessment(server, manager, sop);
  });

  test('turns a narrated video into steps with images', async () => {
    assertFields(sop, {status: 'ready', narrationStatus: 'understood'});
    assert.equal((await fetch(sop.steps[0].imageUrl)).headers.get('content-type'), 'image/jpeg');
  });

  test('scores another take', async () => {
    const scenes = NARRATED_SCENES.map((scene) => ({...scene, durationSec: 8}));
    const video = await readFile(await renderVideo({scenes, voice: 'rms'}));

    const attempt = await createScoredAttempt(server, assessment, {video});

    assertFields(attempt, {status: 'scored', passed: true});
  });

  test("gives the expert's own file no score", async () => {
    const attempt = await createScoredAttempt(server, assessment, {video: expertVideo});

    assertFields(attempt, {status: 'failed', errorCode: 'video_is_reference', score: null});
  });

  test('gives the video downloaded through the invite no score', async () => {
    const {body: invite} = await server.request().get(`/invites/${assessment.inviteToken}`);
    const video = Buffer.from(await (await fetch(invite.videoUrl)).arrayBuffer());

    const attempt = await createScoredAttempt(server, assessment, {video});

    assertFields(attempt, {status: 'failed', errorCode: 'video_is_reference', score: null});
  });

  test('rejects a file that is not a video', async () => {
    const attempt = await createScoredAttempt(server, assessment, {video: Buffer.from('plain text')});

    assertFields(attempt, {status: 'failed', errorCode: 'not_a_video', canRetry: false});
  });
});
