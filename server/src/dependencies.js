import {createDatabase} from './base/database/connection.js';
import {createRateLimiter} from './base/http/rateLimiter.js';
import {createLogger} from './base/logger.js';
import {createMailer} from './base/mail/mailer.js';
import {createStorage} from './base/storage/createStorage.js';

/** The services that routes and jobs receive. `overrides` replace or add to them; the worker also needs `analysis`. */
export function createDependencies(config, overrides = {}) {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const knex = overrides.knex ?? createDatabase(config.databaseUrl, {poolSize: config.databasePoolSize, logger});
  return {
    config,
    logger,
    knex,
    storage: createStorage(config),
    mailer: createMailer(config, {logger}),
    rateLimiter: createRateLimiter(knex),
    ...overrides,
  };
}

export async function closeDependencies({knex, analysis}) {
  await analysis?.close();
  await knex.destroy();
}
