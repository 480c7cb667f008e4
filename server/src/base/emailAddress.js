import {ApiError} from './errors.js';

// Excludes the characters that would make a mail header name another or a second recipient.
const EMAIL_PATTERN = /^[^\s\p{C}@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export function isEmailAddress(text) {
  return EMAIL_PATTERN.test(text);
}

/** Returns the trimmed, lower-case address. Throws `invalid_request` when `text` is not an address. */
export function normalizeEmail(text) {
  const email = text.trim().toLowerCase();
  if (!isEmailAddress(email)) {
    throw new ApiError('invalid_request', 'email is not of the form name@example.com');
  }
  return email;
}
