const EXPORT_TIMEOUT_MS = 120_000;

/** Resolves with `{items, nextCursor, reason, counts}`. Without a `reason`, the server takes the first that has items. */
export async function fetchAttentionPage(api, {reason, cursor, signal}) {
  return (await api.get('/reports/attention', {params: {reason, cursor}, signal})).data;
}

/** Resolves with the people of `cursor` and their cells under the SOPs of `sopCursor`. */
export async function fetchMatrixTile(api, {groupId, status, cursor, limit, sopCursor, sopLimit, signal}) {
  const params = {groupId, status, cursor, limit, sopCursor, sopLimit};
  return (await api.get('/reports/training-matrix', {params, signal})).data;
}

export async function fetchTrainingTotals(api, groupId) {
  return (await api.get('/reports/training-totals', {params: {groupId}})).data;
}

/** Resolves with `{resultCount, items}`, the most missed step first. */
export async function fetchMissedSteps(api, sopId) {
  return (await api.get(`/sops/${sopId}/missed-steps`)).data;
}

/** Resolves with the CSV text. Decoding may or may not keep the byte order mark that spreadsheets need. */
export async function fetchResultsCsv(api) {
  const {data} = await api.get('/reports/results.csv', {responseType: 'text', timeout: EXPORT_TIMEOUT_MS});
  return data.replace(/^\uFEFF?/, '\uFEFF');
}
