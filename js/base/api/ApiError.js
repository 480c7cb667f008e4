const NETWORK_ERROR_CODE = 'network_unreachable';

/**
 * A failed request. It holds no URL and no token, so it is safe in a crash report.
 * `status` is null when no response arrived; `body` is the server's Error, with fields such as `revision`.
 */
export class ApiError extends Error {
  constructor({status = null, body = null} = {}) {
    super(status === null ? 'request received no response' : (body?.message ?? `request failed with status ${status}`));
    this.name = 'ApiError';
    this.status = status;
    this.body = body;
    this.code = status === null ? NETWORK_ERROR_CODE : (body?.code ?? 'service_unavailable');
  }
}

export function isNetworkError(error) {
  return error?.code === NETWORK_ERROR_CODE;
}
