import argon2 from 'argon2';
import {ApiError} from '../../../base/errors.js';
import {keepOnlySession} from './sessions.js';

const ARGON2_OPTIONS = {type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

// Keyboards differ in how they compose accented letters.
const normalizePassword = (password) => password.normalize('NFKC');

export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

async function isPasswordCorrect(passwordHash, password) {
  if (!passwordHash) {
    // Takes as long as a verification, so that the response time does not reveal whether the account exists.
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, normalizePassword(password));
}

/** Returns the user with these credentials. Throws `invalid_credentials` or `rate_limited`. */
export async function verifyPassword({knex, rateLimiter}, {email, password, ipAddress}) {
  const emailAndAddress = `${email} ${ipAddress}`;
  await rateLimiter.consume('passwordPerEmailAndAddress', emailAndAddress);
  await rateLimiter.consume('passwordPerEmail', email);
  await rateLimiter.consume('signInPerAddress', ipAddress);
  const user = await knex('users').where({email}).first();
  if (!(await isPasswordCorrect(user?.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email or password is wrong');
  }
  await resetPasswordLimits(rateLimiter, {email, ipAddress});
  return user;
}

export async function resetPasswordLimits(rateLimiter, {email, ipAddress}) {
  await rateLimiter.reset('passwordPerEmailAndAddress', `${email} ${ipAddress}`);
  await rateLimiter.reset('passwordPerEmail', email);
}

export async function setPassword(dependencies, {user, session, ipAddress, password, currentPassword}) {
  if (user.passwordHash && currentPassword !== undefined) {
    await verifyPassword(dependencies, {email: user.email, password: currentPassword, ipAddress});
  } else if (user.passwordHash && !session.hasFreshCode) {
    throw new ApiError('current_password_required', 'currentPassword is required without a recent e-mail sign-in');
  }
  const passwordHash = await hashPassword(password);
  await dependencies.knex.transaction(async (transaction) => {
    await transaction('users').where({id: user.id}).update({passwordHash});
    await keepOnlySession(transaction, user.id, session);
  });
}
