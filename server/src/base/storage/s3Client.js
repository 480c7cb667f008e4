import {S3Client} from '@aws-sdk/client-s3';

const CONNECTION_TIMEOUT_MS = 10 * 1000;
// Equal to the API's idle socket timeout, because a paused player leaves its read of the store idle too.
const SOCKET_TIMEOUT_MS = 2 * 60 * 1000;
// Each playing video holds a socket, so under the default of 50 the next request would wait for a viewer to leave.
const AGENT_OPTIONS = {maxSockets: Infinity};

/**
 * A client that connects only to `endpoint`, and signs only with the given key. Each option that the SDK would
 * otherwise take from AWS_* variables, ~/.aws or the instance metadata service to choose a host is set here.
 */
export function createS3Client({endpoint, region, accessKeyId, secretAccessKey}) {
  return new S3Client({
    endpoint,
    region,
    credentials: {accessKeyId, secretAccessKey},
    defaultsMode: 'standard',
    forcePathStyle: true,
    followRegionRedirects: false,
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    // Not every S3-compatible store accepts the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}
