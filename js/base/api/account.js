/** @typedef {import('./schema').Session} Session */
/** @typedef {import('./schema').User} User */

const WITHOUT_SESSION = {headers: {Authorization: false}};

export async function requestSignInLink(api, {email, language, isPasswordReset}) {
  await api.post('/auth/link', {email, language, isPasswordReset}, WITHOUT_SESSION);
}

/**
 * @param {{email: string, code: string} | {linkToken: string}} proof
 * @returns {Promise<Session>}
 */
export async function verifySignIn(api, proof) {
  return (await api.post('/auth/verify', proof, WITHOUT_SESSION)).data;
}

/** @returns {Promise<Session>} */
export async function signInWithPassword(api, {email, password}) {
  return (await api.post('/auth/login', {email, password}, WITHOUT_SESSION)).data;
}

export async function revokeSession(api, token) {
  await api.post('/auth/logout', undefined, {headers: {Authorization: `Bearer ${token}`}});
}

/** @returns {Promise<User>} */
export async function fetchUser(api, signal) {
  return (await api.get('/me', {signal})).data;
}

/** @returns {Promise<User>} */
export async function updateUser(api, changes) {
  return (await api.patch('/me', changes)).data;
}

/** @returns {Promise<User>} */
export async function setPassword(api, {password, currentPassword}) {
  return (await api.put('/me/password', {password, currentPassword})).data;
}

export async function deleteUser(api) {
  await api.delete('/me');
}
