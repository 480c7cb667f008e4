import axios, {AxiosError} from 'axios';
import {withIdleTimeout} from '../../js/base/platform/withIdleTimeout';

/**
 * Returns an axios adapter that sends through `sendRequest`, so that API calls and file transfers share one
 * transport: `({method, url, headers, body, signal}) => Promise<{status, headers, body}>`.
 */
export function createAxiosAdapter(sendRequest) {
  return async function sendAxiosRequest(config) {
    const request = {
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(true),
      body: config.data ?? undefined,
    };
    const {status, headers, body} = await withIdleTimeout(
      {timeoutMs: config.timeout, signal: config.signal},
      ({signal}) => sendRequest({...request, signal}),
    ).catch((error) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });
    const response = {
      status,
      headers,
      config,
      data: typeof body === 'string' ? body : new TextDecoder('utf-8', {ignoreBOM: true}).decode(body),
    };
    if (!config.validateStatus(status)) {
      throw new AxiosError(`request failed with status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
