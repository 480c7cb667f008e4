const REQUEST_TIMEOUT_MS = 20_000;

/** Fetches this page again. Resolves to its document, or to null when the link has been revoked. */
export async function fetchCurrentPage() {
  const response = await fetch(location.pathname, {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`Page request returned status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}
