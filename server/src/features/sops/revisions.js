import {trimToNull} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';
import {IDLE_PROCESSING_COLUMNS} from '../videos/processing/processingState.js';
import {findVideo} from '../videos/videos.js';
import {getRevision, listSteps, lockOwnedSop} from './queries.js';
import {createSearchVector} from './search.js';
import {requireSteps} from './sops.js';
import {createSteps} from './steps.js';

/**
 * Appends a revision to the locked `sop`, makes it the current one, and sets the SOP to `ready`.
 * @param {{source, restoredFrom?, title, description, purpose, tools, steps, reviewedAt?, reviewedBy?}} content
 */
export async function appendRevision(transaction, sop, content) {
  const {source, restoredFrom, title, description, purpose, tools, steps, reviewedAt, reviewedBy} = content;
  const key = {sopId: sop.id, revision: sop.revision + 1};
  await transaction('sopRevisions').insert({
    ...key,
    ...{source, restoredFrom, title, description, purpose, tools, reviewedAt, reviewedBy},
    stepCount: steps.length,
  });
  await transaction('sopSteps').insert(steps.map((step) => ({...step, ...key})));
  await transaction('sops')
    .where({id: sop.id})
    .update({
      ...IDLE_PROCESSING_COLUMNS,
      status: 'ready',
      revision: key.revision,
      title,
      description,
      searchVector: createSearchVector(transaction, content),
      updatedAt: transaction.fn.now(),
    });
}

function requireCurrentRevision(sop, baseRevision = sop.revision) {
  if (baseRevision !== sop.revision) {
    const message = `baseRevision ${baseRevision} does not match revision ${sop.revision}`;
    throw new ApiError('stale_revision', message, {revision: sop.revision});
  }
}

function requireIdle(sop) {
  if (sop.status === 'processing') {
    throw new ApiError('sop_processing', `SOP ${sop.id} cannot be changed while its steps are being generated`);
  }
}

function applyTextChanges(sop, {title, description, purpose, tools}) {
  return {
    title: title?.trim() ?? sop.title,
    description: description === undefined ? sop.description : trimToNull(description),
    purpose: purpose?.trim() ?? sop.purpose ?? '',
    tools: tools?.map((tool) => tool.trim()) ?? sop.tools ?? [],
  };
}

async function renameDraft(transaction, sop, changes) {
  const {title, description} = applyTextChanges(sop, changes);
  const searchVector = createSearchVector(transaction, {title, description});
  await transaction('sops').where({id: sop.id}).update({title, description, searchVector});
}

/** Saves the given text fields and steps as one revision. What is omitted keeps its value. */
export async function editSop(knex, ownerId, sopId, {baseRevision, ...changes}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockOwnedSop(transaction, ownerId, sopId);
    requireCurrentRevision(sop, baseRevision);
    if (sop.revision === 0 && [changes.steps, changes.purpose, changes.tools].every((value) => value === undefined)) {
      await renameDraft(transaction, sop, changes);
      return;
    }
    requireIdle(sop);
    // When generation failed, the author can still write the first steps for the stored video.
    if (!changes.steps || !sop.videoId) {
      requireSteps(sop);
    }
    const steps = changes.steps
      ? createSteps(changes.steps, await findVideo(transaction, sop.videoId))
      : await listSteps(transaction, sopId, sop.revision);
    const review = {reviewedAt: sop.reviewedAt, reviewedBy: sop.reviewedBy};
    await appendRevision(transaction, sop, {source: 'edited', ...applyTextChanges(sop, changes), steps, ...review});
  });
}

export async function restoreRevision(knex, ownerId, sopId, {revision, baseRevision}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockOwnedSop(transaction, ownerId, sopId);
    requireCurrentRevision(sop, baseRevision);
    requireIdle(sop);
    const content = await getRevision(transaction, sopId, revision);
    await appendRevision(transaction, sop, {...content, source: 'restored', restoredFrom: content.revision});
  });
}

/** The review status is the only part of a revision that changes after it is saved. */
export async function reviewSop(knex, user, sopId, {baseRevision}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockOwnedSop(transaction, user.id, sopId);
    requireSteps(sop);
    requireCurrentRevision(sop, baseRevision);
    const key = {sopId, revision: sop.revision};
    await transaction('sopRevisions')
      .where(key)
      .update({reviewedAt: transaction.fn.now(), reviewedBy: user.displayName});
    await transaction('sopSteps').where(key).update({needsReview: false});
  });
}
