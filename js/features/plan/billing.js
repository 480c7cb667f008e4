import {submitReceipt} from '../../base/api/plan';
import {setUser} from '../../base/api/sessionSlice';

/** @typedef {import('../../base/api/schema').Receipt} Receipt */

/**
 * @typedef {object} Billing The store behind `platform.billing`. A build without one has only `isAvailable: false`.
 * @property {boolean} isAvailable
 * @property {() => Promise<string>} getDisplayPrice In the store's currency and format.
 * @property {(accountId: string) => Promise<Receipt | null>} purchasePro Null when the user cancels.
 * @property {() => Promise<Receipt[]>} listReceipts Every purchase of the store account. It may show a sign-in prompt.
 * @property {() => Promise<Receipt[]>} listUnfinishedReceipts It shows no prompt.
 * @property {(receipt: Receipt) => Promise<void>} finishPurchase Finishes (Apple) or acknowledges (Google) it.
 */

/** Finishes the purchase only after the server has granted it, so that a paid one is never dropped. */
async function redeemReceipt({api, store, platform}, receipt) {
  store.dispatch(setUser(await submitReceipt(api, receipt)));
  await platform.billing.finishPurchase(receipt);
}

/** Redeems every receipt, also after a refunded one is refused, and then rejects with the first error if any. */
export async function redeemReceipts(services, receipts) {
  const errors = [];
  for (const receipt of receipts) {
    await redeemReceipt(services, receipt).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
