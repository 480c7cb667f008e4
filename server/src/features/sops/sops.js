import {createLinkToken} from '../../base/tokens.js';
import {trimToNull} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';
import {
  canRetryProcessing,
  getRequesterColumns,
  serializeMarkers,
  startProcessing,
} from '../videos/processing/processingState.js';
import {authorize} from '../workspaces/authorization.js';
import {getSopLimit} from '../workspaces/planLimits.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {allocateDocumentNumber} from './documentNumbers.js';
import {serializeOutline} from './outline.js';
import {
  requireIdle,
  requireLatestRevision,
  requireNotArchived,
  requireRevisionQuota,
  requireSteps,
} from './preconditions.js';
import {lockSop} from './queries.js';
import {createSearchVector} from './search.js';

const STOPPED_SHARING_COLUMNS = {shareToken: null, isSharingStopped: true};

async function requireSopQuota(transaction, {id: workspaceId, plan}) {
  const sopLimit = getSopLimit(plan);
  if (sopLimit === null) {
    return;
  }
  const [{count}] = await transaction('sops').where({workspaceId}).count();
  if (Number(count) >= sopLimit) {
    throw new ApiError('sop_limit_reached', `plan "${plan}" allows ${sopLimit} SOPs and the workspace has ${count}`);
  }
}

/** Does nothing when the member's workspace already has the SOP `id`. */
export async function createSop(knex, member, {id, title, description, markerSecs, outline}) {
  const {workspaceId} = member;
  await knex.transaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, workspaceId);
    if (await transaction('sops').where({id, workspaceId}).first('id')) {
      return;
    }
    await requireSopQuota(transaction, workspace);
    const documentNumber = await allocateDocumentNumber(transaction, workspace);
    const insertedRows = await transaction('sops')
      .insert({
        id,
        workspaceId,
        creatorId: member.userId,
        ...getRequesterColumns(member),
        documentNumber,
        title: title.trim(),
        description: trimToNull(description),
        markerSecs: serializeMarkers(markerSecs),
        outline: serializeOutline(outline),
        searchVector: createSearchVector(transaction, {documentNumber, title, description}),
      })
      .onConflict('id')
      .ignore()
      .returning('id');
    if (insertedRows.length === 0) {
      throw new ApiError('id_conflict', `id ${id} is already in use`);
    }
  });
}

/** Does nothing when the SOP is already processing. */
export async function regenerateSop(knex, member, id) {
  await knex.transaction(async (transaction) => {
    const sop = await lockSop(transaction, id);
    requireNotArchived(sop);
    requireRevisionQuota(sop);
    if (sop.status === 'ready' || canRetryProcessing(sop)) {
      await transaction('sops').where({id}).update(getRequesterColumns(member));
      await startProcessing(transaction, 'sop', sop);
    } else if (sop.status !== 'processing') {
      throw new ApiError('video_missing', `SOP ${id} has status "${sop.status}" and no stored video`);
    }
  });
}

/** Starts the job that replaces the SOP's steps by those of `outline`. */
export async function applyOutline(knex, member, id, {baseRevision, outline: text}) {
  const outline = serializeOutline(text);
  if (outline === null) {
    throw new ApiError('invalid_request', 'outline has no steps');
  }
  await knex.transaction(async (transaction) => {
    const sop = await lockSop(transaction, id);
    requireNotArchived(sop);
    requireLatestRevision(sop, baseRevision);
    requireIdle(sop);
    requireRevisionQuota(sop);
    if (!sop.videoId) {
      throw new ApiError('video_missing', `SOP ${id} has status "${sop.status}" and no stored video`);
    }
    await transaction('sops')
      .where({id})
      .update({...getRequesterColumns(member), outline});
    await startProcessing(transaction, 'sop', sop);
  });
}

/** Returns the share token. With `shouldRotate` it is always a new one. */
export function shareSop(knex, id, {shouldRotate = false} = {}) {
  return knex.transaction(async (transaction) => {
    const sop = await lockSop(transaction, id);
    requireSteps(sop);
    requireNotArchived(sop);
    const shareToken = shouldRotate || !sop.shareToken ? createLinkToken() : sop.shareToken;
    await transaction('sops').where({id}).update({shareToken, isSharingStopped: false});
    return shareToken;
  });
}

export async function stopSharingSop(knex, id) {
  await knex('sops').where({id}).update(STOPPED_SHARING_COLUMNS);
}

/** Revokes the SOP's link and invites, and keeps its revisions and results. */
export async function archiveSop(knex, id) {
  await knex.transaction(async (transaction) => {
    const {archivedAt} = await lockSop(transaction, id);
    await transaction('sops')
      .where({id})
      .update({...STOPPED_SHARING_COLUMNS, archivedAt: archivedAt ?? transaction.fn.now()});
    await transaction('assessments').where({sopId: id}).whereNotNull('inviteToken').update({inviteToken: null});
  });
}

export async function unarchiveSop(knex, id) {
  await knex('sops').where({id}).update({archivedAt: null});
}

/** Foreign keys delete the SOP's other rows, and a trigger on `uploads` enqueues the deletion of the files. */
export async function deleteSop(knex, actor, {id, workspaceId}) {
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    // Authorized under the lock, because an assessment created meanwhile takes away an author's right to delete.
    authorize(actor, 'deleteSop', await lockSop(transaction, id));
    await transaction('sops').where({id}).delete();
  });
}
