import {act, screen, waitFor} from '@testing-library/react-native';
import Video from 'react-native-video';
import {createErrorReply} from '../../../../dev/backend/routes';
import {setIsReachable} from '../../../base/api/connectionSlice';
import {buildSteps, renderSop, STEP_TITLES} from './renderSop';

const FAILURE_FIELDS = {status: 'failed', errorCode: 'generation_failed', canRetry: true};
const EMPTY_FIELDS = {steps: [], stepCount: 0, revision: 0};
const FLAGGED_FIELDS = {steps: buildSteps({0: {needsReview: true}})};
const SHARE_URL = 'https://example.com/s/token';

describe('status', () => {
  test.each([
    ['uploading', {...EMPTY_FIELDS, status: 'uploading', videoUrl: null}, 'Waiting for the video'],
    ['processing', {...EMPTY_FIELDS, status: 'processing', phase: 'analyzing'}, 'Writing the steps…'],
    ['failed', {...EMPTY_FIELDS, ...FAILURE_FIELDS}, 'Couldn’t build steps from this video'],
    ['absent narration', {...FLAGGED_FIELDS, narrationStatus: 'absent'}, /No narration was heard/],
    ['unintelligible narration', {...FLAGGED_FIELDS, narrationStatus: 'unintelligible'}, /couldn’t be understood/],
    ['unavailable transcription', {...FLAGGED_FIELDS, narrationStatus: 'unavailable'}, /wasn’t available/],
  ])('explains %s', async (_description, fields, expectedText) => {
    await renderSop(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the steps after a failed regeneration', async () => {
    await renderSop(FAILURE_FIELDS);

    expect(screen.getByText('Your steps haven’t changed.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('step-card')).toHaveLength(3);
  });

  test('keeps polling a processing SOP after a server error', async () => {
    const {sop, backend, services} = await renderSop({...EMPTY_FIELDS, status: 'processing', phase: 'analyzing'});
    backend.on('GET /sops/:id', () => createErrorReply(429, 'rate_limited'));
    await act(() => services.queryClient.refetchQueries({queryKey: ['sop']}));

    backend.on('GET /sops/:id', () => ({body: {...sop, status: 'ready', steps: buildSteps()}}));

    expect(await screen.findByText(STEP_TITLES[0])).toBeOnTheScreen();
  });

  test('lets the author write the steps of a failed SOP', async () => {
    const {sop, user, pressButton} = await renderSop({...EMPTY_FIELDS, ...FAILURE_FIELDS});

    await pressButton('Write the steps myself');
    await pressButton('Add step');
    await user.paste(screen.getByLabelText('Step title'), 'Open the lid');
    await pressButton('Finish');

    await waitFor(() => expect(sop.steps).toMatchObject([{title: 'Open the lid'}]));
  });
});

describe('commands', () => {
  test('regenerates only after confirmation', async () => {
    const {backend, pressButton} = await renderSop();
    const hasRegenerated = () => backend.requests.some(({path}) => path.endsWith('/regenerate'));
    await pressButton('More options');
    await pressButton('Regenerate');
    await screen.findByText('Write the steps again?');
    expect(hasRegenerated()).toBe(false);

    await pressButton('Regenerate');

    await waitFor(() => expect(hasRegenerated()).toBe(true));
  });

  test('leaves the toast of an expired session when a command is rejected', async () => {
    const {backend, pressButton} = await renderSop(FAILURE_FIELDS);
    backend.on('POST /sops/:id/regenerate', () => createErrorReply(401, 'unauthorized'));

    await pressButton('Retry');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(screen.getByText('Session expired, please sign in again')).toBeOnTheScreen();
  });

  test('deletes the SOP with its offline copy', async () => {
    const {backend, sop, platform, pressButton} = await renderSop();
    const readOfflineCopy = () => platform.storage.getItem(`offlineCache.v2.${sop.ownerId}.["sop","${sop.id}"]`);
    expect(await readOfflineCopy()).not.toBeNull();

    await pressButton('More options');
    await pressButton('Delete SOP');
    await pressButton('Delete');

    expect(await screen.findByText('Record your first procedure')).toBeOnTheScreen();
    expect(backend.sops.size).toBe(0);
    expect(await readOfflineCopy()).toBeNull();
  });

  test('deletes the cached images of that SOP only', async () => {
    const {platform, pressButton} = await renderSop({videoUrl: 'http://backend.test/media/own/video.mp4?access=x'});
    for (const name of ['images/media_own_frames_3.jpg', 'images/media_other_frames_3.jpg']) {
      platform.controls.writeFile(name, new Uint8Array(1));
    }

    await pressButton('More options');
    await pressButton('Delete SOP');
    await pressButton('Delete');

    await screen.findByText('SOP deleted');
    expect(await platform.files.list('images')).toEqual(['images/media_other_frames_3.jpg']);
  });

  test('copies the link', async () => {
    const {platform, pressButton} = await renderSop({shareUrl: SHARE_URL});

    await pressButton('Share link');
    await pressButton('Copy');

    expect(platform.controls.outputs.copiedTexts).toEqual([SHARE_URL]);
  });

  test('does not create a new link after Stop sharing', async () => {
    const {sop, pressButton} = await renderSop();
    await pressButton('Share link');

    await pressButton('Stop sharing');
    await screen.findByText('Stop sharing?');
    await pressButton('Stop sharing');

    expect(await screen.findByText('Not shared')).toBeOnTheScreen();
    expect(sop.shareUrl).toBeNull();
  });

  test('does not share again when the sheet is reopened after Stop sharing', async () => {
    const {sop, pressButton} = await renderSop({isSharingStopped: true});

    await pressButton('Share link');

    expect(await screen.findByText('Not shared')).toBeOnTheScreen();
    expect(sop.shareUrl).toBeNull();
  });

  test.each([
    ['after it was revoked on another device', ({sop}) => (sop.shareUrl = null)],
    ['offline', ({backend}) => (backend.faults.isOffline = true)],
  ])('exports the PDF without the cached link %s', async (_description, prepare) => {
    const app = await renderSop({shareUrl: SHARE_URL});
    prepare(app);

    await app.pressButton('More options');
    await app.pressButton('Export PDF');

    await waitFor(() => expect(app.platform.controls.outputs.pdfs).toHaveLength(1));
    expect(app.platform.controls.outputs.pdfs[0].html).not.toContain(SHARE_URL);
  });

  test('opens a step without a clip in the editor', async () => {
    const {pressButton} = await renderSop({steps: buildSteps({1: {startSec: null, endSec: null}})});

    await pressButton(new RegExp(STEP_TITLES[1]));
    await pressButton('Edit this step');

    expect(screen.getByLabelText('Step title')).toHaveDisplayValue(STEP_TITLES[1]);
  });

  test('opens Create assessment on the pro plan', async () => {
    const {sop, navigation, pressButton} = await renderSop({}, {plan: 'pro'});

    await pressButton('Create assessment');

    expect(navigation.getCurrentRoute()).toMatchObject({name: 'CreateAssessment', params: {sopId: sop.id}});
  });

  test('says that editing needs a connection', async () => {
    const {services, navigation, pressButton} = await renderSop();
    await act(async () => services.store.dispatch(setIsReachable(false)));

    await pressButton('Edit');

    expect(screen.getAllByText('Editing needs a connection.')).not.toHaveLength(0);
    expect(navigation.getCurrentRoute().name).toBe('SopDetail');
  });
});

describe('step player', () => {
  const getDetailVideo = () => screen.UNSAFE_getAllByType(Video)[0];

  test('pauses the detail screen’s video when it opens', async () => {
    const {pressButton} = await renderSop();
    await act(async () => getDetailVideo().props.onLoad({duration: 30}));
    await pressButton('Play');
    expect(getDetailVideo().props.paused).toBe(false);

    await pressButton('Follow step by step');

    expect(getDetailVideo().props.paused).toBe(true);
  });

  test('makes the covered video leave the iOS audio session alone', async () => {
    const {pressButton} = await renderSop();

    await pressButton('Follow step by step');

    expect(getDetailVideo().props.disableAudioSessionManagement).toBe(true);
  });

  test('shows the caution before the action', async () => {
    const {pressButton} = await renderSop({steps: buildSteps({1: {caution: 'Water may spray', detail: 'Press it'}})});

    await pressButton('Follow step by step');
    await pressButton('Next step');

    const texts = screen.getAllByText(/Release the pressure|Water may spray|Press it/).map(({props}) => props.children);
    expect(texts).toEqual([STEP_TITLES[1], 'Water may spray', 'Press it']);
  });

  test('keeps the screen awake', async () => {
    const {platform, pressButton} = await renderSop();

    await pressButton('Follow step by step');

    expect(platform.controls.keepAwakeTags.size).toBe(1);
  });
});
