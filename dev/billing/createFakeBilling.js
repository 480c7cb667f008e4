import axios from 'axios';
import {Platform} from 'react-native';

const BUYER_KEY = 'fakeBilling.buyerId';

/**
 * A store that charges nothing. The dev server signs its receipts (server/dev/store), so the real verifier runs.
 * Like a store account, it remembers one purchase across sign-outs.
 * @returns {import('../../js/features/plan/billing').Billing}
 */
export function createFakeBilling({apiUrl, storage}) {
  async function fetchReceipt(accountId) {
    return (await axios.post(`${apiUrl}/dev/store/receipts`, {platform: Platform.OS, accountId})).data;
  }

  return {
    isAvailable: true,
    getDisplayPrice: async () => '$49.99',
    async purchasePro(accountId) {
      const receipt = await fetchReceipt(accountId);
      await storage.setItem(BUYER_KEY, accountId);
      return receipt;
    },
    async listReceipts() {
      const buyerId = await storage.getItem(BUYER_KEY);
      return buyerId ? [await fetchReceipt(buyerId)] : [];
    },
    listUnfinishedReceipts: async () => [],
    finishPurchase: async () => {},
  };
}
