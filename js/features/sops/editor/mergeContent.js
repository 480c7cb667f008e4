import {
  areSameSteps,
  createStep,
  DETAIL_FIELDS,
  indexById,
  isReordered,
  isSameCaptionTime,
  isSameStep,
  listCaptionChanges,
  listChangedFields,
  STEP_FIELDS,
} from './content';

// Fields that are only valid together.
const LINKED_FIELDS = {
  startSec: ['endSec'],
  endSec: ['startSec'],
  imageSec: ['imageUrl', 'annotation'],
  annotation: ['imageSec', 'imageUrl'],
};

function mergeFields(fields, base, local, remote) {
  const changedFields = listChangedFields(fields, base, local).flatMap((field) => [
    field,
    ...(LINKED_FIELDS[field] ?? []),
  ]);
  return {...remote, ...Object.fromEntries(changedFields.map((field) => [field, local[field]]))};
}

/** Returns the merged step, or null when one side deleted it and the other did not change it. */
function mergeStep(base, local, remote) {
  if (!base) {
    return local ?? remote;
  }
  if (local && remote) {
    return mergeFields(STEP_FIELDS, base, local, remote);
  }
  const remainingStep = local ?? remote;
  return isSameStep(base, remainingStep) ? null : remainingStep;
}

/** Returns the ids of `primarySteps`, with each id that only `secondarySteps` has inserted after its predecessor. */
function mergeOrder(primarySteps, secondarySteps) {
  const ids = primarySteps.map(({id}) => id);
  secondarySteps.forEach(({id}, index) => {
    if (!ids.includes(id)) {
      ids.splice(ids.indexOf(secondarySteps[index - 1]?.id) + 1, 0, id);
    }
  });
  return ids;
}

function mergeStepLists(base, local, remote) {
  const [baseById, localById, remoteById] = [base, local, remote].map(indexById);
  // A regeneration, or a restore from before one, describes the same job in other steps. A mix would say it twice.
  const isReplaced = !remote.some(({id}) => baseById.has(id) || localById.has(id));
  if (isReplaced) {
    return areSameSteps(base, local) ? remote : local;
  }
  const ids = isReordered(base, local) ? mergeOrder(local, remote) : mergeOrder(remote, local);
  return ids.map((id) => mergeStep(baseById.get(id), localById.get(id), remoteById.get(id))).filter(Boolean);
}

function mergeTranscripts(base, local, remote) {
  const localCaptions = new Map(listCaptionChanges(base, local).map(({index, after}) => [index, after]));
  return remote.transcript.map((caption, index) =>
    isSameCaptionTime(localCaptions.get(index), caption) ? localCaptions.get(index) : caption,
  );
}

/**
 * Three-way merge of the `local` and `remote` descendants of the content `base`.
 * Where both changed a field, `local` wins: the remote value is still in the history, and the local one is not.
 */
export function mergeContent(base, local, remote) {
  return {
    ...mergeFields(DETAIL_FIELDS, base, local, remote),
    steps: mergeStepLists(base.steps, local.steps, remote.steps),
    transcript: mergeTranscripts(base, local, remote),
  };
}

/** For a `remote` of another video: `content` keeps its text, and takes everything that belongs to a video from it. */
export function adoptVideo(content, remote) {
  const remoteById = indexById(remote.steps);
  const steps = content.steps.map((step) => {
    const {startSec, endSec, imageSec, imageUrl, annotation, needsReview} = remoteById.get(step.id) ?? {
      ...createStep(),
      needsReview: true,
    };
    return {...step, startSec, endSec, imageSec, imageUrl, annotation, needsReview};
  });
  return {...content, steps, transcript: remote.transcript};
}
