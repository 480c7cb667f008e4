const UNAUTHENTICATED_RESPONSE = {
  status: 401,
  headers: {},
  body: JSON.stringify({code: 'unauthenticated', message: 'session token is rejected by the isSessionRejected fault'}),
};

/** Wraps a transport with `faults`, whose fields can be set at any time. `isSessionRejected` applies once. */
export function addFaults(sendRequest) {
  const faults = {isOffline: false, delayMs: 0, isSessionRejected: false};

  async function sendFaultyRequest(request) {
    if (faults.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
    }
    if (faults.isOffline) {
      throw new Error('request is blocked by the isOffline fault');
    }
    if (faults.isSessionRejected && request.headers?.Authorization) {
      faults.isSessionRejected = false;
      return UNAUTHENTICATED_RESPONSE;
    }
    return sendRequest(request);
  }

  return {faults, sendRequest: sendFaultyRequest};
}
