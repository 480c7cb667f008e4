import {ApiError} from '../../base/errors.js';

/**
 * @typedef {object} Purchase What a store's signature proves.
 * @property {'apple' | 'google'} store
 * @property {string} environment
 * @property {string} purchaseKey Constant across restores.
 * @property {string | null} accountId The id of the user who bought it, when the store knows it.
 * @property {boolean} isRevoked
 * @property {Date} signedAt
 */

export function requireValid(isValid, message) {
  if (!isValid) {
    throw new ApiError('invalid_receipt', message);
  }
}

export function requireOneOf(name, value, expectedValues) {
  requireValid(expectedValues.includes(value), `${name} is ${value}, expected ${expectedValues.join(' or ')}`);
}
