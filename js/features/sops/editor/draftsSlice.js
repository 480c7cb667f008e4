import {createSelector, createSlice, current} from '@reduxjs/toolkit';
import {endSession, setWorkspaces, startSession} from '../../../base/api/sessionSlice';
import {createContent, isSameContent, STEP_TEXT_FIELDS} from './content';
import {adoptVideo, mergeContent} from './mergeContent';
import {hasPlaceholderTitle} from './placeholderTitle';
import {areClipsApart, markBoundary, mergeSteps, splitStep} from './stepOperations';

/**
 * The editor's state for each SOP id. Drafts with changes are stored, so they outlive the process and an expired
 * session. Signing out, signing in as another user, or leaving their workspace removes them.
 * @typedef {object} Draft
 * @property {string} ownerId The user who is editing.
 * @property {string} workspaceId
 * @property {string} [videoId] The video of `baseRevision`.
 * @property {number} baseRevision
 * @property {import('./content').Content} base The content of `baseRevision`.
 * @property {import('./content').Content} content
 * @property {{kind: string, stepId: string, steps: object[]} | null} undo Lasts until the next edit. UndoBar lists the kinds.
 * @property {boolean} isValidated True after a save was refused for invalid fields, which then show their errors.
 */

function filterDrafts(drafts, isKept) {
  return Object.fromEntries(Object.entries(drafts).filter(([, draft]) => isKept(draft)));
}

function hasChanges(draft) {
  return !isSameContent(draft.base, draft.content);
}

/**
 * Returns a reducer that applies `editSteps(steps, index, payload)`, where `index` is that of `payload.stepId`.
 * When `getUndoKind(steps, index, payload)` returns a kind, the edit can be undone.
 */
function createStepReducer(editSteps, getUndoKind) {
  return (drafts, {payload}) => {
    const draft = drafts[payload.sopId];
    const {steps} = draft.content;
    const index = steps.findIndex(({id}) => id === payload.stepId);
    // A merge with a newer revision can remove the step that an open screen is editing.
    if (index !== -1) {
      const kind = getUndoKind?.(steps, index, payload);
      draft.undo = kind ? {kind, stepId: payload.stepId, steps: current(steps)} : null;
      editSteps(steps, index, payload);
    }
  };
}

const draftsSlice = createSlice({
  name: 'sopDrafts',
  initialState: {},
  reducers: {
    restoreSopDrafts: (drafts, {payload}) => payload ?? drafts,
    /** Starts a draft of `sop`, or moves the draft's changes since `ancestor` (by default its base) onto `sop`. */
    rebaseDraft(drafts, {payload: {sop, ancestor, userId}}) {
      const draft = drafts[sop.id];
      if (draft && sop.revision < draft.baseRevision) {
        return;
      }
      const base = createContent(sop);
      const content = draft ? mergeContent(ancestor ?? draft.base, draft.content, base) : base;
      const isVideoReplaced = Boolean(draft?.videoId) && draft.videoId !== sop.videoAssetId;
      drafts[sop.id] = {
        ownerId: userId,
        workspaceId: sop.ownerId,
        baseRevision: sop.revision,
        videoId: sop.videoAssetId,
        base,
        content: isVideoReplaced ? adoptVideo(content, base) : content,
        undo: null,
        isValidated: false,
      };
    },
    discardChanges(drafts, {payload: {sopId}}) {
      Object.assign(drafts[sopId], {content: drafts[sopId].base, undo: null, isValidated: false});
    },
    removeDraft(drafts, {payload: {sopId}}) {
      delete drafts[sopId];
    },
    markValidated(drafts, {payload: {sopId}}) {
      drafts[sopId].isValidated = true;
    },
    updateDetails(drafts, {payload: {sopId, changes}}) {
      Object.assign(drafts[sopId].content, changes);
    },
    insertStep(drafts, {payload: {sopId, step, index}}) {
      drafts[sopId].content.steps.splice(index, 0, step);
      drafts[sopId].undo = null;
    },
    updateCaption(drafts, {payload: {sopId, index, changes}}) {
      Object.assign(drafts[sopId].content.transcript[index], changes);
    },
    setCaptionsHidden(drafts, {payload: {sopId, isHidden}}) {
      drafts[sopId].content.transcript.forEach((caption) => Object.assign(caption, {isHidden}));
    },
    confirmSteps(drafts, {payload: {sopId}}) {
      drafts[sopId].content.steps.forEach((step) => Object.assign(step, {needsReview: false}));
    },
    /** Editing the text of a step settles its wording flag, once the step has a title. `undoKind` is optional. */
    updateStep: createStepReducer(
      (steps, index, {changes}) => {
        const step = Object.assign(steps[index], changes);
        if (STEP_TEXT_FIELDS.some((field) => field in changes) && !hasPlaceholderTitle(step)) {
          step.needsReview = false;
        }
      },
      (_steps, _index, {undoKind}) => undoKind,
    ),
    moveStep: createStepReducer((steps, index, {targetIndex}) =>
      steps.splice(targetIndex, 0, ...steps.splice(index, 1)),
    ),
    deleteStep: createStepReducer(
      (steps, index) => steps.splice(index, 1),
      () => 'deleted',
    ),
    mergeWithNextStep: createStepReducer(
      (steps, index) => steps.splice(index, 2, mergeSteps(steps[index], steps[index + 1], steps)),
      (steps, index) => (areClipsApart(steps[index], steps[index + 1], steps) ? 'mergedApart' : 'merged'),
    ),
    splitStepAtTime: createStepReducer(
      (steps, index, options) => steps.splice(index, 1, ...splitStep(steps[index], options)),
      () => 'split',
    ),
    markStepBoundary: createStepReducer(
      (steps, index, options) => steps.splice(index, 2, ...markBoundary(steps[index], steps[index + 1], options)),
      () => 'marked',
    ),
    undoEdit(drafts, {payload: {sopId}}) {
      const draft = drafts[sopId];
      draft.content.steps = draft.undo?.steps ?? draft.content.steps;
      draft.undo = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(endSession, () => ({}))
      .addCase(setWorkspaces, (drafts, {payload}) =>
        filterDrafts(drafts, ({workspaceId}) => payload.some(({id}) => id === workspaceId)),
      )
      .addCase(startSession, (drafts, {payload}) => filterDrafts(drafts, ({ownerId}) => ownerId === payload.user.id)),
  selectors: {
    selectDraft: (drafts, sopId) => drafts[sopId],
    selectHasChanges: (drafts, sopId) => sopId in drafts && hasChanges(drafts[sopId]),
    selectChangedSopDrafts: createSelector([(drafts) => drafts], (drafts) => filterDrafts(drafts, hasChanges)),
  },
});

export const sopDraftsReducer = draftsSlice.reducer;
export const {
  restoreSopDrafts,
  rebaseDraft,
  discardChanges,
  removeDraft,
  markValidated,
  updateDetails,
  insertStep,
  updateCaption,
  setCaptionsHidden,
  confirmSteps,
  updateStep,
  moveStep,
  deleteStep,
  mergeWithNextStep,
  splitStepAtTime,
  markStepBoundary,
  undoEdit,
} = draftsSlice.actions;
export const {selectDraft, selectHasChanges, selectChangedSopDrafts} = draftsSlice.selectors;
