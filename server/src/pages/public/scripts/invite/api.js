// A limit on the whole request would fail every chunk of a connection that is slow but working.
const IDLE_TIMEOUT_MS = 120_000;

export class RequestError extends Error {
  /** `status` is 0 when no response arrived. */
  constructor({method, path, status, code, retryAfterSec = 0}) {
    super(`${method} ${path} failed with status ${status} and code ${code}`);
    Object.assign(this, {method, path, status, code, retryAfterSec});
  }
}

/** Resolves to the JSON response body. It uses XMLHttpRequest because fetch reports no upload progress. */
export function sendRequest({method, path, headers = {}, body, signal, onProgress}) {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    request.open(method, path);
    request.responseType = 'json';
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.addEventListener('progress', (event) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onProgress?.(event.loaded);
    });
    request.addEventListener('loadend', () => {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRequest);
      const {status, response} = request;
      if (status >= 200 && status < 300 && response) {
        resolve(response);
      } else {
        const retryAfterSec = Number(request.getResponseHeader('Retry-After')) || 0;
        reject(new RequestError({method, path, status, code: response?.code, retryAfterSec}));
      }
    });
    signal.addEventListener('abort', abortRequest);
    request.send(body);
  });
}

export function postJson({path, headers, body, signal}) {
  const jsonHeaders = {...headers, 'Content-Type': 'application/json'};
  return sendRequest({method: 'POST', path, headers: jsonHeaders, body: JSON.stringify(body), signal});
}
