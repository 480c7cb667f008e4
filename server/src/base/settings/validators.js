import {makeValidator} from 'envalid';

export const integerBetween = (min, max) =>
  makeValidator((value) => {
    if (!/^\d+$/.test(value) || Number(value) < min || Number(value) > max) {
      throw new Error(`must be an integer from ${min} to ${max}, got "${value}"`);
    }
    return Number(value);
  });

// The message leaves out the value, which can hold a password.
export const urlWithScheme = (...schemes) =>
  makeValidator((value) => {
    const prefixes = schemes.map((scheme) => `${scheme}://`);
    if (!prefixes.some((prefix) => value.startsWith(prefix)) || !URL.canParse(value)) {
      throw new Error(`must be a URL that starts with ${prefixes.join(' or ')}`);
    }
    return value;
  });

export const httpUrl = urlWithScheme('http', 'https');

export function omitEmptyVariables(environment) {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}
