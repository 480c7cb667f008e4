/** @returns {Promise<{items: import('./schema').SopSummary[], nextCursor: string | null}>} */
export async function fetchSopPage(api, {query, publishingState, tagId, cursor, signal}) {
  return (await api.get('/sops', {params: {q: query || undefined, publishingState, tagId, cursor}, signal})).data;
}
