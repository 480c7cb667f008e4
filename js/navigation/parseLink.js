const LINK_PATTERNS = [
  {routeName: 'SignInLink', pattern: /^(?:stepwright:\/\/sign-in|https?:\/\/[^/]+\/a)\/([\w-]+)\/?(?:[?#].*)?$/},
  {routeName: 'Invite', pattern: /^(?:stepwright:\/\/invite|https?:\/\/[^/]+\/i)\/([\w-]+)\/?(?:[?#].*)?$/},
];

/** @returns {{name: string, params: {token: string}} | null} The route that `url` opens. */
export function parseLink(url) {
  for (const {routeName, pattern} of LINK_PATTERNS) {
    const match = url?.match(pattern);
    if (match) {
      return {name: routeName, params: {token: match[1]}};
    }
  }
  return null;
}
