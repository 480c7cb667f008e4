import pino from 'pino';
import pinoHttp from 'pino-http';

const TOKEN_PATH = /^\/+(s|c|r|i|a|t|p|invites)\/+[^/]+/i;

export function createLogger(level, destination) {
  // PostgreSQL puts row values in `detail` and `where`; SMTP errors list the recipients.
  const paths = ['err.detail', 'err.where', 'err.rejected', 'err.rejectedErrors'];
  return pino({level, redact: {paths, remove: true}}, destination);
}

/** Logs each request without its headers, its query (search text, signatures) or the token in its path. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    serializers: {
      req: ({id, method, url}) => ({id, method, path: url.split('?')[0].replace(TOKEN_PATH, '/$1/:token')}),
      res: ({statusCode}) => ({statusCode}),
    },
  });
}
