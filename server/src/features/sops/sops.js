import {createLinkToken} from '../../base/tokens.js';
import {trimToNull} from '../../base/database/rows.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {canRetryProcessing, serializeMarkers, startProcessing} from '../videos/processing/processingState.js';
import {getSopLimit} from '../workspaces/planLimits.js';
import {lockUser} from '../accounts/users.js';
import {lockOwnedSop} from './queries.js';
import {createSearchVector} from './search.js';

export function requireSteps(sop) {
  if (sop.revision === 0) {
    throw new ApiError('sop_not_ready', `SOP ${sop.id} has status "${sop.status}" and no steps yet`);
  }
}

async function requireSopQuota(transaction, {id: ownerId, plan}) {
  const sopLimit = getSopLimit(plan);
  if (sopLimit === null) {
    return;
  }
  const [{count}] = await transaction('sops').where({ownerId}).count();
  if (Number(count) >= sopLimit) {
    throw new ApiError('sop_limit_reached', `plan "${plan}" allows ${sopLimit} SOPs and the account has ${count}`);
  }
}

/** Does nothing when the owner already has the SOP `id`. */
export async function createSop(knex, ownerId, {id, title, description, markerSecs}) {
  await knex.transaction(async (transaction) => {
    const owner = await lockUser(transaction, ownerId);
    if (await transaction('sops').where({id, ownerId}).first('id')) {
      return;
    }
    await requireSopQuota(transaction, owner);
    const insertedRows = await transaction('sops')
      .insert({
        id,
        ownerId,
        title: title.trim(),
        description: trimToNull(description),
        markerSecs: serializeMarkers(markerSecs),
        searchVector: createSearchVector(transaction, {title, description}),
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
export async function regenerateSop(knex, ownerId, sopId) {
  await knex.transaction(async (transaction) => {
    const sop = await lockOwnedSop(transaction, ownerId, sopId);
    if (sop.status === 'ready' || canRetryProcessing(sop)) {
      await startProcessing(transaction, 'sop', sop);
    } else if (sop.status !== 'processing') {
      throw new ApiError('video_missing', `SOP ${sopId} has status "${sop.status}" and no stored video`);
    }
  });
}

/** Returns the share token. With `shouldRotate` it is always a new one. */
export function shareSop(knex, ownerId, sopId, {shouldRotate = false} = {}) {
  return knex.transaction(async (transaction) => {
    const sop = await lockOwnedSop(transaction, ownerId, sopId);
    requireSteps(sop);
    const shareToken = shouldRotate || !sop.shareToken ? createLinkToken() : sop.shareToken;
    await transaction('sops').where({id: sopId}).update({shareToken});
    return shareToken;
  });
}

export async function stopSharingSop(knex, ownerId, sopId) {
  requireFound(await knex('sops').where({id: sopId, ownerId}).update({shareToken: null}), `SOP ${sopId}`);
}

/** Foreign keys delete the SOP's other rows, and a trigger on `uploads` enqueues the deletion of the files. */
export async function deleteSop(knex, ownerId, sopId) {
  requireFound(await knex('sops').where({id: sopId, ownerId}).delete(), `SOP ${sopId}`);
}
