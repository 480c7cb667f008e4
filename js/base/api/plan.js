/**
 * @param {import('./schema').Receipt} receipt
 * @returns {Promise<import('./schema').User>}
 */
export async function submitReceipt(api, receipt) {
  return (await api.post('/plan/receipt', receipt)).data;
}
