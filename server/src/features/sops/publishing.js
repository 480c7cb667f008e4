// A revision is a draft, can wait for approval, and is published by a review. Its text never changes.
import {trimToNull} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';
import {enqueueMail} from '../../base/mail/mailJob.js';
import {renderApprovedMail, renderReturnedMail, renderSubmittedMail} from '../../base/mail/workspaceMessages.js';
import {selectMembers} from '../workspaces/members.js';
import {requireLatestRevision, requireNotArchived, requireSteps} from './preconditions.js';
import {lockSop} from './queries.js';

/** @param sop From `findSop`. */
export function needsOtherApprover(sop, {userId}) {
  return sop.requiresSecondApprover && sop.authorId === userId;
}

async function lockLatestRevision(transaction, sopId, baseRevision) {
  const sop = await lockSop(transaction, sopId);
  requireSteps(sop);
  requireNotArchived(sop);
  requireLatestRevision(sop, baseRevision);
  return sop;
}

/** Returns the updated row of the revision. */
async function updateState(transaction, sop, {sopColumns, revisionColumns}) {
  await transaction('sops').where({id: sop.id}).update(sopColumns);
  const key = {sopId: sop.id, revision: sop.revision};
  const [revision] = await transaction('sopRevisions').where(key).update(revisionColumns, '*');
  return revision;
}

/** An omitted value keeps the one that was sent for approval. */
function getPublicationColumns({changeNote, requiresRetraining}) {
  return {changeNote: changeNote === undefined ? undefined : trimToNull(changeNote), requiresRetraining};
}

/** Mails the members that match `conditions`, except `sender`. */
async function notifyMembers(transaction, sender, conditions, renderMail, details) {
  const {workspaceId, userId, displayName: memberName} = sender;
  const {name: workspaceName} = await transaction('workspaces').where({id: workspaceId}).first('name');
  for (const {email, language} of await selectMembers(transaction, workspaceId).where(conditions).whereNot({userId})) {
    await enqueueMail(transaction, email, renderMail(language, {...details, memberName, workspaceName}));
  }
}

/** Sends the latest revision for approval. Does nothing unless it is a draft. */
export async function submitSop(knex, member, sopId, {baseRevision, ...publication}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockLatestRevision(transaction, sopId, baseRevision);
    if (sop.publishingState !== 'draft') {
      return;
    }
    const revision = await updateState(transaction, sop, {
      sopColumns: {publishingState: 'waiting'},
      revisionColumns: {
        ...getPublicationColumns(publication),
        submittedAt: transaction.fn.now(),
        returnedAt: null,
        returnedBy: null,
        returnComment: null,
      },
    });
    await notifyMembers(transaction, member, {}, renderSubmittedMail, revision);
  });
}

export async function returnSop(knex, member, sopId, {baseRevision, comment}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockLatestRevision(transaction, sopId, baseRevision);
    if (sop.publishingState !== 'waiting') {
      throw new ApiError('sop_not_waiting', `SOP ${sopId} has publishingState "${sop.publishingState}"`);
    }
    const revision = await updateState(transaction, sop, {
      sopColumns: {publishingState: 'draft'},
      revisionColumns: {
        returnedAt: transaction.fn.now(),
        returnedBy: member.displayName,
        returnComment: comment.trim(),
      },
    });
    await notifyMembers(transaction, member, {userId: sop.authorId}, renderReturnedMail, revision);
  });
}

/** Publishes the latest revision. A revision that is already published keeps its first review. */
export async function reviewSop(knex, member, sopId, {baseRevision, ...publication}) {
  await knex.transaction(async (transaction) => {
    const sop = await lockLatestRevision(transaction, sopId, baseRevision);
    if (sop.publishingState === 'published') {
      return;
    }
    if (needsOtherApprover(sop, member)) {
      throw new ApiError('second_approver_required', `the author of revision ${sop.revision} cannot approve it`);
    }
    const revision = await updateState(transaction, sop, {
      sopColumns: {publishingState: 'published', publishedRevision: sop.revision},
      revisionColumns: {
        ...getPublicationColumns(publication),
        reviewedAt: transaction.fn.now(),
        reviewedBy: member.displayName,
        isAiDraft: false,
        wasShown: true,
      },
    });
    await transaction('sopSteps').where({sopId, revision: sop.revision}).update({needsReview: false});
    if (sop.publishingState === 'waiting') {
      await notifyMembers(transaction, member, {userId: sop.authorId}, renderApprovedMail, revision);
    }
  });
}
