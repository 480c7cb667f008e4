import {expect} from '../support/expect.js';
import {getButton} from '../support/linkPages.js';
import {pressButton} from '../support/page.js';
import {storePlayableVideo} from '../support/playableVideos.js';
import {submitSample, uploadSample} from '../support/samples.js';
import {PHONE_VIEWPORT} from '../support/stack.js';

const LANDSCAPE_VIEWPORT = {width: 844, height: 390};
const PHONE_VIEWPORTS = [{width: 320, height: 568}, LANDSCAPE_VIEWPORT, PHONE_VIEWPORT];
const PAGE_VIEWPORTS = [{width: 1280, height: 800}, ...PHONE_VIEWPORTS];
const FULL_SCREEN_VIEWPORTS = [LANDSCAPE_VIEWPORT, PHONE_VIEWPORT];

/** A browser window in full screen cannot be resized, so the page gets the behavior of Safari on iPhone. */
function removeFullScreenApi(page) {
  return page.addInitScript(() => delete Element.prototype.requestFullscreen);
}

async function capturePlayers({openApp, openPage, capture}, {user, client}, {sop, attempt, name}) {
  const player = await openApp({user, route: {name: 'StepPlayer', params: {sopId: sop.id}}});
  await pressButton(player, 'Pause');
  await pressButton(player, 'Next step');
  await capture(player, `app-player-${name}`, {viewports: PHONE_VIEWPORTS});
  await pressButton(player, /^Speed/);
  await pressButton(player, 'Full screen');
  await getButton(player, 'Exit full screen').waitFor();
  await capture(player, `app-player-full-${name}`, {viewports: FULL_SCREEN_VIEWPORTS});
  await player.close();

  const review = await openApp({user, route: {name: 'Compare', params: {attemptId: attempt.id, initialIndex: 1}}});
  await expect(getButton(review, 'Full screen')).toHaveCount(2);
  await pressButton(review, 'Pause both');
  await capture(review, `app-review-${name}`, {viewports: PHONE_VIEWPORTS});
  await pressButton(review, 'Enlarge both');
  await expect(getButton(review, 'Full screen')).toHaveCount(2);
  await capture(review, `app-review-full-${name}`, {viewports: FULL_SCREEN_VIEWPORTS});
  await review.close();

  const sopPage = await openPage((await client.post(`/sops/${sop.id}/share`)).url, {preparePage: removeFullScreenApi});
  await pressButton(sopPage, 'Follow step by step');
  await pressButton(sopPage, 'Next step');
  await pressButton(sopPage, 'Pause');
  await capture(sopPage, `page-player-${name}`, {viewports: PAGE_VIEWPORTS});
  await pressButton(sopPage, /^Speed/);
  await pressButton(sopPage, 'Full screen');
  await capture(sopPage, `page-player-full-${name}`, {viewports: FULL_SCREEN_VIEWPORTS});
  await sopPage.close();

  const resultPage = await openPage((await client.post(`/attempts/${attempt.id}/share`, {includeMedia: true})).url);
  await pressButton(resultPage, 'Play side by side');
  await pressButton(resultPage, 'Pause');
  await capture(resultPage, `page-review-${name}`, {viewports: PAGE_VIEWPORTS});
  await resultPage.close();
}

export async function captureStates(context) {
  const {stack, demo} = context;
  const {waterFilter: sop} = demo.sops;
  await capturePlayers(context, demo, {sop, attempt: demo.attempts.faithful, name: 'wide'});

  // The samples are all landscape, so the portrait pictures are of a copy that no other module shows.
  const tallSop = await uploadSample(stack, demo.user, 'water-filter');
  const assessment = await demo.client.post('/assessments', {sopId: tallSop.id, traineeName: 'Trainee 21'});
  const attempt = await submitSample(stack, demo.user, assessment, 'water-filter-faithful');
  await storePlayableVideo(stack, tallSop, 'portrait');
  await storePlayableVideo(stack, attempt, 'portrait');
  await capturePlayers(context, demo, {sop: tallSop, attempt, name: 'tall'});
  await demo.client.delete(`/sops/${tallSop.id}`);
}
