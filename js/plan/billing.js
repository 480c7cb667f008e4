import {submitReceipt} from '../api/plan';
import {setUser} from '../auth/sessionSlice';

/** @typedef {import('../api/schema').Receipt} Receipt */

/**
 * @typedef {object} Billing The store behind `platform.billing`. A build without one has only `isAvailable: false`.
 * @property {boolean} isAvailable
 * @property {() => Promise<string>} getDisplayPrice In the store's currency and format.
 * @property {(accountId: string) => Promise<Receipt | null>} purchasePro Null when the user cancels.
 * @property {() => Promise<Receipt[]>} listReceipts Every purchase of the store account. It may show a sign-in prompt.
 * @property {() => Promise<Receipt[]>} listUnfinishedReceipts It shows no prompt.
 * @property {(receipt: Receipt) => Promise<void>} finishPurchase Finishes (Apple) or acknowledges (Google) it.
 */

/** Sends each receipt to the server, and finishes its purchase only then, so that a paid one is never dropped. */
export async function redeemReceipts({api, store, platform}, receipts) {
  for (const receipt of receipts) {
    store.dispatch(setUser(await submitReceipt(api, receipt)));
    await platform.billing.finishPurchase(receipt);
  }
}
