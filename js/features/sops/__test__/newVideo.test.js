import {createGeneratedFields, createSopRecord} from '../../../../dev/backend/records';
import {rebaseDraft, sopDraftsReducer, updateStep} from '../editor/draftsSlice';

test('an unsaved change keeps its words but not its clip when the video has been replaced', () => {
  const sop = createSopRecord({...createGeneratedFields(), videoAssetId: 'old'});
  const steps = sop.steps.map((step) => ({...step, startSec: 1, endSec: 2}));
  const changes = {title: 'Edited', startSec: 20, endSec: 25};

  const drafts = [
    rebaseDraft({sop}),
    updateStep({sopId: sop.id, stepId: sop.steps[0].id, changes}),
    rebaseDraft({sop: {...sop, revision: 2, videoAssetId: 'new', steps}}),
  ].reduce(sopDraftsReducer, {});

  expect(drafts[sop.id].content.steps[0]).toMatchObject({title: 'Edited', startSec: 1, endSec: 2});
});
