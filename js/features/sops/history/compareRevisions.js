import {
  createContent,
  DETAIL_FIELDS,
  indexById,
  isReordered,
  listCaptionChanges,
  listChangedFields,
  STEP_FIELDS,
} from '../editor/content';

/**
 * Returns what changed from the revision `previous` to `current`. `number` is a step's one-based position.
 * @returns {Array<{kind: 'video' | 'reordered'} | {kind: 'captions', captionChanges: object[]} |
 *   {kind: 'details' | 'added' | 'removed' | 'edited', number?: number,
 *   before?: object, after?: object, fields?: string[]}>}
 */
export function compareRevisions(previous, current) {
  const [before, after] = [previous, current].map(createContent);
  const [beforeById, afterById] = [before.steps, after.steps].map(indexById);
  const stepChanges = after.steps.map((step, index) => {
    const previousStep = beforeById.get(step.id);
    const change = {number: index + 1, before: previousStep, after: step};
    return previousStep
      ? {kind: 'edited', fields: listChangedFields(STEP_FIELDS, previousStep, step), ...change}
      : {kind: 'added', ...change};
  });
  const removals = before.steps.flatMap((step, index) =>
    afterById.has(step.id) ? [] : {kind: 'removed', number: index + 1, before: step},
  );
  const captionChanges = listCaptionChanges(before, after);
  return [
    ...(previous.videoAssetId !== current.videoAssetId ? [{kind: 'video'}] : []),
    {kind: 'details', fields: listChangedFields(DETAIL_FIELDS, before, after), before, after},
    ...(isReordered(before.steps, after.steps) ? [{kind: 'reordered'}] : []),
    ...stepChanges,
    ...removals,
    ...(captionChanges.length > 0 ? [{kind: 'captions', captionChanges}] : []),
  ].filter(({fields}) => !fields || fields.length > 0);
}
