/** @typedef {import('./schema').Sop} Sop */

/** @returns {Promise<Sop>} */
export async function fetchSop(api, sopId) {
  return (await api.get(`/sops/${sopId}`)).data;
}

/** @returns {Promise<Sop>} Rejects with `stale_revision` when `body.baseRevision` is not the current revision. */
export async function saveSop(api, sopId, body) {
  return (await api.put(`/sops/${sopId}/steps`, body)).data;
}

export async function deleteSop(api, sopId) {
  await api.delete(`/sops/${sopId}`);
}

/** @typedef {{baseRevision: number, changeNote?: string, requiresRetraining?: boolean}} Publication */

/** Publishes or approves the latest revision. @param {Publication} publication @returns {Promise<Sop>} */
export async function reviewSop(api, sopId, publication) {
  return (await api.post(`/sops/${sopId}/review`, publication)).data;
}

/** Sends the latest revision for approval. @param {Publication} publication @returns {Promise<Sop>} */
export async function submitSop(api, sopId, publication) {
  return (await api.post(`/sops/${sopId}/submit`, publication)).data;
}

/** @returns {Promise<Sop>} */
export async function returnSop(api, sopId, {baseRevision, comment}) {
  return (await api.post(`/sops/${sopId}/return`, {baseRevision, comment})).data;
}

/** @returns {Promise<Sop>} These fields make no revision. */
export async function updateDocumentFields(api, sopId, {documentNumber, nextReviewOn}) {
  return (await api.patch(`/sops/${sopId}`, {documentNumber, nextReviewOn})).data;
}

/** @returns {Promise<Sop>} */
export async function archiveSop(api, sopId) {
  return (await api.post(`/sops/${sopId}/archive`)).data;
}

/** @returns {Promise<Sop>} */
export async function unarchiveSop(api, sopId) {
  return (await api.delete(`/sops/${sopId}/archive`)).data;
}

/** @returns {Promise<Sop>} */
export async function regenerateSop(api, sopId) {
  return (await api.post(`/sops/${sopId}/regenerate`)).data;
}

/** @returns {Promise<import('./schema').Outline>} */
export async function previewOutline(api, outline) {
  return (await api.post('/outlines/preview', {outline})).data;
}

/** @returns {Promise<Sop>} The SOP is processing until the outline's steps have their clips. */
export async function applyOutline(api, sopId, outline) {
  return (await api.post(`/sops/${sopId}/outline`, {outline})).data;
}

/** @returns {Promise<import('./schema').Frame[]>} */
export async function fetchFrames(api, sopId) {
  return (await api.get(`/sops/${sopId}/frames`)).data.items;
}

/** @returns {Promise<{items: import('./schema').RevisionSummary[], nextCursor: string | null}>} */
export async function fetchRevisionPage(api, sopId, cursor) {
  return (await api.get(`/sops/${sopId}/revisions`, {params: {cursor}})).data;
}

/** @returns {Promise<import('./schema').Revision>} */
export async function fetchRevision(api, sopId, revision) {
  return (await api.get(`/sops/${sopId}/revisions/${revision}`)).data;
}

/** @returns {Promise<Sop>} */
export async function restoreRevision(api, sopId, revision, baseRevision) {
  return (await api.post(`/sops/${sopId}/revisions/${revision}/restore`, {baseRevision})).data;
}

/** @returns {Promise<string>} The URL of the link. */
export async function shareSop(api, sopId) {
  return (await api.post(`/sops/${sopId}/share`)).data.url;
}

/** @returns {Promise<string>} The URL of the new link. */
export async function rotateSopLink(api, sopId) {
  return (await api.post(`/sops/${sopId}/share/rotate`)).data.url;
}

export async function stopSharingSop(api, sopId) {
  await api.delete(`/sops/${sopId}/share`);
}

/** @returns {Promise<Sop>} With null, a qualification on the SOP never expires. */
export async function setSopValidity(api, sopId, validityMonths) {
  return (await api.patch(`/sops/${sopId}`, {validityMonths})).data;
}
