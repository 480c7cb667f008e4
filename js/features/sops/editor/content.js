import uuid from 'react-native-uuid';
import {shallowEqual} from 'react-redux';

/**
 * The editable part of an SOP. Optional text is '' rather than null, and `tools` holds one tool on each line.
 * What an earlier release stored or cached has no `transcript`, and its steps have no `annotation`.
 * @typedef {{title: string, description: string, purpose: string, tools: string, steps: DraftStep[],
 *   transcript: import('../../../base/api/schema').TranscriptCaption[]}} Content
 * @typedef {Omit<import('../../../base/api/schema').Step, 'index'>} DraftStep
 */

export const DETAIL_FIELDS = ['title', 'description', 'purpose', 'tools'];
export const STEP_TEXT_FIELDS = ['title', 'detail', 'caution'];
export const STEP_FIELDS = [
  ...STEP_TEXT_FIELDS,
  'startSec',
  'endSec',
  'imageSec',
  'annotation',
  'isCritical',
  'needsReview',
];

/** @returns {Content} The content of an SOP or of a revision. */
export function createContent({title, description, purpose, tools, steps, transcript = []}) {
  return {
    title,
    description: description ?? '',
    purpose,
    tools: tools.join('\n'),
    steps: steps.map(({index, ...step}) => ({...step, caution: step.caution ?? ''})),
    transcript,
  };
}

/** @returns {DraftStep} */
export function createStep() {
  return {
    id: uuid.v4(),
    title: '',
    detail: '',
    caution: '',
    startSec: null,
    endSec: null,
    imageSec: null,
    imageUrl: null,
    annotation: null,
    isCritical: false,
    needsReview: false,
  };
}

export function parseTools(text) {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

export function createSaveRequest({baseRevision, base, content}) {
  return {
    baseRevision,
    title: content.title.trim(),
    description: content.description.trim() || null,
    purpose: content.purpose.trim(),
    tools: parseTools(content.tools),
    steps: content.steps.map(({imageUrl, ...step}) => ({
      ...step,
      title: step.title.trim(),
      detail: step.detail.trim(),
      caution: step.caution.trim() || null,
    })),
    ...(listCaptionChanges(base, content).length > 0 && {transcript: content.transcript}),
  };
}

export function listChangedFields(fields, first, second) {
  return fields.filter((field) => !shallowEqual(first[field] ?? null, second[field] ?? null));
}

/** Captions at other times are from another video or transcription, so they are no versions of one another. */
export function isSameCaptionTime(first, second) {
  return first?.startSec === second.startSec && first.endSec === second.endSec;
}

/** Returns `{index, before, after}` for each caption that is corrected, hidden or shown in the content `second`. */
export function listCaptionChanges(first, second) {
  return (second.transcript ?? [])
    .map((after, index) => ({index, before: first.transcript?.[index], after}))
    .filter(({before, after}) => isSameCaptionTime(before, after) && !shallowEqual(before, after));
}

export function isSameStep(first, second) {
  return first.id === second.id && listChangedFields(STEP_FIELDS, first, second).length === 0;
}

export function areSameSteps(firstSteps, secondSteps) {
  return (
    firstSteps.length === secondSteps.length && firstSteps.every((step, index) => isSameStep(step, secondSteps[index]))
  );
}

export function isSameContent(first, second) {
  return (
    listChangedFields(DETAIL_FIELDS, first, second).length === 0 &&
    areSameSteps(first.steps, second.steps) &&
    listCaptionChanges(first, second).length === 0
  );
}

export function indexById(steps) {
  return new Map(steps.map((step) => [step.id, step]));
}

/** Returns true when the steps that both lists contain are in a different order. */
export function isReordered(firstSteps, secondSteps) {
  const [firstById, secondById] = [firstSteps, secondSteps].map(indexById);
  const commonSteps = secondSteps.filter(({id}) => firstById.has(id));
  return firstSteps.filter(({id}) => secondById.has(id)).some(({id}, index) => id !== commonSteps[index].id);
}
