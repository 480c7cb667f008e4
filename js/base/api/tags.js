/** @returns {Promise<import('./schema').Tag[]>} */
export async function fetchTags(api) {
  return (await api.get('/tags')).data.items;
}

/** @returns {Promise<import('./schema').Sop>} */
export async function setSopTags(api, sopId, names) {
  return (await api.put(`/sops/${sopId}/tags`, {names})).data;
}

/** @returns {Promise<import('./schema').Tag>} */
export async function renameTag(api, tagId, name) {
  return (await api.patch(`/tags/${tagId}`, {name})).data;
}

export async function deleteTag(api, tagId) {
  await api.delete(`/tags/${tagId}`);
}

/** @returns {Promise<string>} The link. */
export async function shareTag(api, tagId) {
  return (await api.post(`/tags/${tagId}/share`)).data.url;
}

/** @returns {Promise<string>} The new link. */
export async function rotateTagLink(api, tagId) {
  return (await api.post(`/tags/${tagId}/share/rotate`)).data.url;
}

export async function stopSharingTag(api, tagId) {
  await api.delete(`/tags/${tagId}/share`);
}

export const getLabelsUrl = (shareUrl) => `${shareUrl}/labels`;
