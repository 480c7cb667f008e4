import {trimToNull} from '../../base/database/rows.js';
import {editTranscript, getTranscript} from '../videos/captions.js';
import {IDLE_PROCESSING_COLUMNS} from '../videos/processing/processingState.js';
import {findVideo} from '../videos/videos.js';
import {recordCorrections} from '../workspaces/glossary.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {findCorrections} from './corrections.js';
import {requireUnusedDocumentNumber} from './documentNumbers.js';
import {
  requireIdle,
  requireLatestRevision,
  requireNotArchived,
  requireRevisionQuota,
  requireSteps,
} from './preconditions.js';
import {getRevision, listSteps, lockSop} from './queries.js';
import {createSearchVector} from './search.js';
import {createSteps} from './steps.js';

const CONTENT_FIELDS = ['title', 'description', 'purpose', 'tools', 'steps', 'transcript'];

/** The corrected captions of the SOP's latest revision, or null when it has none or is of another video. */
async function findEditedTranscript(transaction, sop, videoId) {
  const row = await transaction('sopRevisions')
    .where({sopId: sop.id, revision: sop.revision, videoId})
    .first('transcript');
  return row?.transcript ?? null;
}

/** Deletes the replacements that were rejected or superseded. */
async function deleteUnusedUploads(transaction, sopId) {
  const usedIds = transaction('sopRevisions').where({sopId}).whereNotNull('videoId').select('videoId');
  await transaction('uploads').where({sopId}).whereNot({status: 'receiving'}).whereNotIn('assetId', usedIds).delete();
}

/**
 * Appends an unreviewed revision to the locked `sop`, makes it the latest, and sets the SOP to `ready`.
 * Without `content.transcript`, corrected captions carry over for as long as the video is the same.
 * @param {{source, restoredFrom?, author, videoId, isAiDraft, title, description, purpose, tools, steps}} content
 */
export async function appendRevision(transaction, sop, content) {
  const {source, restoredFrom, author, videoId, isAiDraft, title, description, purpose, tools, steps} = content;
  const {transcript = await findEditedTranscript(transaction, sop, videoId)} = content;
  const key = {sopId: sop.id, revision: sop.revision + 1};
  await transaction('sopRevisions').insert({
    ...key,
    ...{source, restoredFrom, videoId, isAiDraft, title, description, purpose, tools},
    transcript: transcript && JSON.stringify(transcript),
    stepCount: steps.length,
    authorId: author.userId,
    authorName: author.displayName,
    wasShown: sop.publishedRevision === null,
  });
  await transaction('sopSteps').insert(steps.map((step) => ({...step, ...key})));
  await transaction('sops')
    .where({id: sop.id})
    .update({
      ...IDLE_PROCESSING_COLUMNS,
      status: 'ready',
      publishingState: 'draft',
      revision: key.revision,
      videoId,
      outline: null,
      title,
      description,
      searchVector: createSearchVector(transaction, {...content, documentNumber: sop.documentNumber}),
      updatedAt: transaction.fn.now(),
    });
  await deleteUnusedUploads(transaction, sop.id);
}

function applyTextChanges(sop, {title, description, purpose, tools}) {
  return {
    title: title?.trim() ?? sop.title,
    description: description === undefined ? sop.description : trimToNull(description),
    purpose: purpose?.trim() ?? sop.purpose ?? '',
    tools: tools?.map((tool) => tool.trim()) ?? sop.tools ?? [],
  };
}

/** Whether a title or detail of `steps` is still as an analyzer wrote it. */
async function hasGeneratedText(transaction, sopId, steps) {
  const generatedRevisions = transaction('sopRevisions').where({sopId, source: 'generated'}).select('revision');
  const generatedSteps = await transaction('sopSteps').where({sopId}).whereIn('revision', generatedRevisions);
  return generatedSteps.some(({title, detail}) =>
    steps.some((step) => step.title === title || (detail !== '' && step.detail === detail)),
  );
}

async function saveEditedRevision(transaction, sop, member, changes) {
  requireIdle(sop);
  requireRevisionQuota(sop);
  // When generation failed, the author can still write the first steps for the stored video.
  if (!changes.steps || !sop.videoId) {
    requireSteps(sop);
  }
  const oldSteps = await listSteps(transaction, sop.id, sop.revision);
  const steps = changes.steps ? createSteps(changes.steps, await findVideo(transaction, sop.videoId)) : oldSteps;
  if (sop.isAiDraft) {
    await recordCorrections(transaction, sop.workspaceId, findCorrections(oldSteps, steps));
  }
  await appendRevision(transaction, sop, {
    source: 'edited',
    author: member,
    videoId: sop.videoId,
    isAiDraft: Boolean(sop.isAiDraft) && (await hasGeneratedText(transaction, sop.id, steps)),
    ...applyTextChanges(sop, changes),
    transcript: changes.transcript && editTranscript(getTranscript(sop), changes.transcript),
    steps,
  });
}

/** For a change that makes no revision: a title before the first steps, or a document number. */
async function updateTextInPlace(transaction, sop, changes) {
  const text = applyTextChanges(sop, changes);
  const steps = await listSteps(transaction, sop.id, sop.revision);
  const searchVector = createSearchVector(transaction, {...text, documentNumber: sop.documentNumber, steps});
  await transaction('sops')
    .where({id: sop.id})
    .update({title: text.title, description: text.description, searchVector});
}

function needsRevision(sop, changes) {
  const changedFields = CONTENT_FIELDS.filter((field) => changes[field] !== undefined);
  return changedFields.some((field) => sop.revision > 0 || !['title', 'description'].includes(field));
}

/**
 * Saves the given text fields and steps as one revision. What is omitted keeps its value.
 * `documentNumber` and `nextReviewOn` belong to the SOP, and are in no revision.
 */
export async function editSop(
  knex,
  member,
  sopId,
  {baseRevision, documentNumber, nextReviewOn, validityMonths, ...changes},
) {
  await knex.transaction(async (transaction) => {
    if (documentNumber !== undefined) {
      await lockWorkspace(transaction, member.workspaceId);
    }
    const sop = await lockSop(transaction, sopId);
    requireNotArchived(sop);
    requireLatestRevision(sop, baseRevision);
    if (documentNumber !== undefined || nextReviewOn !== undefined || validityMonths !== undefined) {
      sop.documentNumber = documentNumber?.trim() ?? sop.documentNumber;
      await requireUnusedDocumentNumber(transaction, sop, sop.documentNumber);
      await transaction('sops')
        .where({id: sopId})
        .update({documentNumber: sop.documentNumber, nextReviewOn, validityMonths});
    }
    if (needsRevision(sop, changes)) {
      await saveEditedRevision(transaction, sop, member, changes);
    } else {
      await updateTextInPlace(transaction, sop, changes);
    }
  });
}

export async function restoreRevision(knex, member, sopId, {revision, baseRevision}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockSop(transaction, sopId);
    requireNotArchived(sop);
    requireLatestRevision(sop, baseRevision);
    requireIdle(sop);
    requireRevisionQuota(sop);
    const content = await getRevision(transaction, sopId, revision);
    await appendRevision(transaction, sop, {...content, source: 'restored', restoredFrom: revision, author: member});
  });
}
