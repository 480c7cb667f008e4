import {ApiError} from '../../base/errors.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const getPrimaryKey = ({store, environment, purchaseKey}) => ({store, environment, purchaseKey});

/** A workspace is on the pro plan while one of its purchases, or an operator's grant, is not revoked. */
async function updatePlan(transaction, workspaceId) {
  await transaction('workspaces').where({id: workspaceId}).forNoKeyUpdate();
  const activePurchase = await transaction('purchases').where({workspaceId, isRevoked: false}).first();
  await transaction('workspaces')
    .where({id: workspaceId})
    .update({plan: activePurchase ? 'pro' : 'free'});
}

/** Stores the purchase's refund state unless a later signed one is stored, and returns the locked row. */
async function mergePurchase(transaction, purchase) {
  const primaryKey = getPrimaryKey(purchase);
  await transaction('purchases')
    .insert({...primaryKey, isRevoked: purchase.isRevoked, signedAt: purchase.signedAt})
    .onConflict(Object.keys(primaryKey))
    .merge(['isRevoked', 'signedAt'])
    .where('purchases.signedAt', '<', purchase.signedAt);
  return transaction('purchases').where(primaryKey).forUpdate().first();
}

/** A purchase is free again once its workspace and the account that bought it are deleted. */
async function belongsToOther(transaction, row, {accountId}, member) {
  if (row.workspaceId) {
    return row.workspaceId !== member.workspaceId;
  }
  const isOtherAccount = UUID_PATTERN.test(accountId) && accountId !== member.userId;
  return isOtherAccount && Boolean(await transaction('users').where({id: accountId}).first('id'));
}

/** Binds a verified purchase to the member's workspace. Repeating it is how a purchase is restored. */
export async function claimPurchase(knex, member, purchase) {
  const {workspaceId} = member;
  const isRevoked = await knex.transaction(async (transaction) => {
    const row = await mergePurchase(transaction, purchase);
    if (await belongsToOther(transaction, row, purchase, member)) {
      throw new ApiError('purchase_in_use', 'purchase is bound to another workspace or account');
    }
    await transaction('purchases').where(getPrimaryKey(purchase)).update({workspaceId});
    await updatePlan(transaction, workspaceId);
    return row.isRevoked;
  });
  if (isRevoked) {
    throw new ApiError('purchase_revoked', 'purchase was refunded or revoked');
  }
}

/** Records a refund or its reversal, also for a purchase that no workspace has claimed yet. */
export function recordRefundState(knex, purchase) {
  return knex.transaction(async (transaction) => {
    const {workspaceId} = await mergePurchase(transaction, purchase);
    if (workspaceId) {
      await updatePlan(transaction, workspaceId);
    }
  });
}

/** Sets a workspace's plan for an operator. `free` also revokes its store purchases, such as one that Google refunded. */
export function setPlan(knex, workspaceId, plan) {
  return knex.transaction(async (transaction) => {
    const signedAt = new Date();
    if (plan === 'pro') {
      const grant = {store: 'operator', environment: 'Production', purchaseKey: workspaceId};
      await transaction('purchases')
        .insert({...grant, workspaceId, signedAt, isRevoked: false})
        .onConflict(Object.keys(grant))
        .merge();
    } else {
      await transaction('purchases').where({workspaceId}).update({isRevoked: true, signedAt});
    }
    await updatePlan(transaction, workspaceId);
  });
}
