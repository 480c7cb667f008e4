import {ApiError} from '../../base/errors.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const getPrimaryKey = ({store, environment, purchaseKey}) => ({store, environment, purchaseKey});

/** A user is on the pro plan while one of their purchases, or an operator's grant, is not revoked. */
async function updatePlan(transaction, userId) {
  await transaction('users').where({id: userId}).forNoKeyUpdate();
  const activePurchase = await transaction('purchases').where({userId, isRevoked: false}).first();
  await transaction('users')
    .where({id: userId})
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

/** Returns the id of the existing account that has or bought the purchase. A deleted account's purchase is free. */
async function findOwnerId(transaction, row, {accountId}) {
  if (row.userId || !UUID_PATTERN.test(accountId)) {
    return row.userId;
  }
  return (await transaction('users').where({id: accountId}).first('id'))?.id ?? null;
}

/** Binds a verified purchase to the user. Repeating it is how a purchase is restored. */
export async function claimPurchase(knex, userId, purchase) {
  const isRevoked = await knex.transaction(async (transaction) => {
    const row = await mergePurchase(transaction, purchase);
    const ownerId = await findOwnerId(transaction, row, purchase);
    if (ownerId !== null && ownerId !== userId) {
      throw new ApiError('purchase_in_use', 'purchase is bound to another account');
    }
    await transaction('purchases').where(getPrimaryKey(purchase)).update({userId});
    await updatePlan(transaction, userId);
    return row.isRevoked;
  });
  if (isRevoked) {
    throw new ApiError('purchase_revoked', 'purchase was refunded or revoked');
  }
}

/** Records a refund or its reversal, also for a purchase that no account has claimed yet. */
export function recordRefundState(knex, purchase) {
  return knex.transaction(async (transaction) => {
    const {userId} = await mergePurchase(transaction, purchase);
    if (userId) {
      await updatePlan(transaction, userId);
    }
  });
}

/** Sets the plan for an operator. `free` also revokes the user's store purchases, such as one that Google refunded. */
export function setPlan(knex, userId, plan) {
  return knex.transaction(async (transaction) => {
    const signedAt = new Date();
    if (plan === 'pro') {
      const grant = {store: 'operator', environment: 'Production', purchaseKey: userId};
      await transaction('purchases')
        .insert({...grant, userId, signedAt, isRevoked: false})
        .onConflict(Object.keys(grant))
        .merge();
    } else {
      await transaction('purchases').where({userId}).update({isRevoked: true, signedAt});
    }
    await updatePlan(transaction, userId);
  });
}
