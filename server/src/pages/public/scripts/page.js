import {bindActions, localizeDates} from './dom.js';
import {createUrlRenewer, recoverExpiredSources} from './mediaUrls.js';

/** Sets up what all link pages share. Returns `renewUrl` for the page's videos. */
export function initializePage({onRevoked = () => location.reload()} = {}) {
  const renewUrl = createUrlRenewer(onRevoked);
  recoverExpiredSources(renewUrl);
  localizeDates(document);
  bindActions(document, {print: () => window.print()});
  return {renewUrl};
}
