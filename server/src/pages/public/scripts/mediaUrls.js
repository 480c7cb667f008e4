import {fetchCurrentPage} from './currentPage.js';

function listMediaUrls(page) {
  const sources = [...page.querySelectorAll('main [src]')].map((element) => element.getAttribute('src'));
  const posters = [...page.querySelectorAll('[poster]')].map((element) => element.getAttribute('poster'));
  return [...sources, ...posters];
}

/**
 * Returns `renewUrl(url)`, which resolves to the current signed URL of the same file. A signed URL keeps its path and
 * changes its query. It resolves to `url` when the server is unreachable. Concurrent calls share one request.
 *
 * @param {() => void} onRevoked Called when the page's link has been revoked.
 */
export function createUrlRenewer(onRevoked) {
  let pendingUrls = null;

  async function fetchUrls() {
    try {
      const page = await fetchCurrentPage();
      if (!page) {
        onRevoked();
      }
      return page ? listMediaUrls(page) : [];
    } catch {
      return [];
    } finally {
      pendingUrls = null;
    }
  }

  return async function renewUrl(url) {
    pendingUrls ??= fetchUrls();
    const {pathname} = new URL(url);
    return (await pendingUrls).find((candidate) => new URL(candidate).pathname === pathname) ?? url;
  };
}

/** Reloads a lazily loaded image or caption track whose URL has expired. */
export function recoverExpiredSources(renewUrl) {
  async function recoverSource(element) {
    const url = await renewUrl(element.src);
    if (url !== element.src) {
      element.src = url;
    }
  }

  // Load errors do not bubble, so the listener captures them.
  const recoverTarget = ({target}) => target.matches('img, track') && recoverSource(target);
  document.querySelector('main').addEventListener('error', recoverTarget, {capture: true});

  // An image can fail before this module runs.
  for (const image of document.querySelectorAll('main img')) {
    if (image.complete && image.naturalWidth === 0) {
      recoverSource(image);
    }
  }
}
