/** @typedef {import('./schema').Attempt} Attempt */

export async function fetchOwnAttemptPage(api, {cursor, signal}) {
  return (await api.get('/attempts', {params: {cursor}, signal})).data;
}

/** @returns {Promise<Attempt>} */
export async function fetchAttempt(api, attemptId) {
  return (await api.get(`/attempts/${attemptId}`)).data;
}

/**
 * @param {{managerNote?: string | null, verdicts?: import('./schema').VerdictInputs}} changes
 * @returns {Promise<Attempt>}
 */
export async function updateAttempt(api, attemptId, changes) {
  return (await api.patch(`/attempts/${attemptId}`, changes)).data;
}

/** @returns {Promise<Attempt>} */
export async function confirmAttempt(api, attemptId) {
  return (await api.post(`/attempts/${attemptId}/confirm`)).data;
}

/** @returns {Promise<Attempt>} */
export async function reopenAttempt(api, attemptId) {
  return (await api.post(`/attempts/${attemptId}/reopen`)).data;
}

/** @returns {Promise<Attempt>} */
export async function scoreAttemptManually(api, attemptId, verdicts) {
  return (await api.post(`/attempts/${attemptId}/manual-score`, {verdicts})).data;
}

/** @returns {Promise<Attempt>} */
export async function retryAttempt(api, attemptId) {
  return (await api.post(`/attempts/${attemptId}/retry`)).data;
}

export async function deleteAttempt(api, attemptId) {
  await api.delete(`/attempts/${attemptId}`);
}

export async function shareAttempt(api, attemptId, options = {}) {
  await api.post(`/attempts/${attemptId}/share`, options);
}

export async function rotateAttemptLink(api, attemptId) {
  await api.post(`/attempts/${attemptId}/share/rotate`);
}

export async function stopSharingAttempt(api, attemptId) {
  await api.delete(`/attempts/${attemptId}/share`);
}
