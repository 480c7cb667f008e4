import {screen} from '@testing-library/react-native';
import {createStepRecord} from '../../../../dev/backend/records';
import {renderApp} from '../../../../dev/testing/renderApp';

export const STEP_TITLES = ['Close the valve', 'Release the pressure', 'Swap the cartridge'];

/** Returns three steps of 10 s. `fieldsByIndex` overrides the fields of single steps. */
export function buildSteps(fieldsByIndex = {}) {
  return STEP_TITLES.map((title, index) =>
    createStepRecord({title, startSec: 10 * index, endSec: 10 * (index + 1), ...fieldsByIndex[index]}, index),
  );
}

/** Renders the app at the detail screen of an SOP with `fields`. `sop` is the backend's live record. */
export async function renderSop(fields, options) {
  const sopId = '00000000-0000-4000-8000-000000000001';
  const app = await renderApp({
    route: {name: 'SopDetail', params: {sopId}},
    prepare(backend) {
      backend.addSop({
        id: sopId,
        steps: buildSteps(),
        durationSec: 30,
        videoUrl: 'http://backend.test/video.mp4',
        ...fields,
      });
      backend.on('GET /sops/:id/frames', () => ({body: {items: [], nextCursor: null}}));
    },
    ...options,
  });
  await screen.findByRole('button', {name: 'More options'});
  const pressButton = async (name) => app.user.press((await screen.findAllByRole('button', {name})).at(-1));
  return {...app, sop: app.backend.sops.get(sopId), pressButton};
}
