import {fetchCurrentPage} from '../currentPage.js';
import {localizeDates} from '../dom.js';

const POLL_INTERVAL_MS = 2000;

/** Keeps the `data-refresh` elements equal to the server's page: polls while an attempt is being processed. */
export function createAttemptStatus({onRevoked}) {
  const elements = [...document.querySelectorAll('[data-refresh]')];
  // Comparing with the server's last markup leaves focus and expanded sections alone while nothing changes.
  const serverMarkup = new Map(elements.map((element) => [element, element.innerHTML]));
  let timeoutId = null;

  function updateElements(page) {
    for (const element of elements) {
      const source = page.getElementById(element.id);
      if (source.innerHTML !== serverMarkup.get(element)) {
        serverMarkup.set(element, source.innerHTML);
        element.replaceChildren(...source.childNodes);
        localizeDates(element);
      }
    }
  }

  function scheduleRefresh() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refresh, POLL_INTERVAL_MS);
  }

  function pollWhileProcessing() {
    if (document.querySelector('.attempt[data-status="processing"]')) {
      scheduleRefresh();
    }
  }

  async function refresh() {
    if (document.hidden) {
      return;
    }
    let page;
    try {
      page = await fetchCurrentPage();
    } catch {
      scheduleRefresh();
      return;
    }
    if (page) {
      updateElements(page);
      pollWhileProcessing();
    } else {
      onRevoked();
    }
  }

  document.addEventListener('visibilitychange', refresh);
  pollWhileProcessing();
  return {refresh};
}
