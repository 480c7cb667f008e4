import express from 'express';
import helmet from 'helmet';
import {createAssessmentsRouter, TRAINING_HOOKS} from './features/assessments/routes.js';
import {createReportsRouter} from './features/assessments/reports/routes.js';
import {createTraineesRouter} from './features/trainees/routes.js';
import {eraseTraineeRecordings} from './features/assessments/attempts/erasure.js';
import {createAttemptsRouter} from './features/assessments/attempts/routes.js';
import {identifyCaller} from './identifyCaller.js';
import {createAuthRouter} from './features/accounts/auth/routes.js';
import {handleError, handleUnknownRoute} from './base/http/errorHandler.js';
import {createRequestValidation} from './base/http/validation.js';
import {createRequestLogger} from './base/logger.js';
import {createPagesRouter} from './pages/index.js';
import {createPlansRouter} from './features/plans/routes.js';
import {createSopsRouter} from './features/sops/routes.js';
import {createTagsRouter} from './features/sops/tags/routes.js';
import {createUploadsRouter} from './features/videos/uploads/routes.js';
import {createUsersRouter} from './features/accounts/routes.js';
import {createWorkspacesRouter} from './features/workspaces/routes.js';
import {createMediaRouter} from './features/videos/routes.js';

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param dependencies From `createDependencies`.
 * @param {{validateResponses?: boolean}} [options] With `validateResponses`, a response that breaks openapi.yaml is a 500.
 */
export function createApp(dependencies, {validateResponses = false} = {}) {
  const {config, knex, logger} = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());

  // Link pages and media are not part of openapi.yaml.
  app.use(createMediaRouter(dependencies));
  app.use(createPagesRouter(dependencies));

  app.use(disableCaching);
  app.use(identifyCaller(dependencies));
  app.use(createRequestValidation({validateResponses}));

  app.get('/health', async (request, response) => {
    await knex.raw('select 1');
    response.json({status: 'ok'});
  });
  app.use(createAuthRouter(dependencies));
  app.use(createUsersRouter(dependencies, eraseTraineeRecordings));
  app.use(createWorkspacesRouter(dependencies, TRAINING_HOOKS));
  app.use(createPlansRouter(dependencies));
  app.use(createSopsRouter(dependencies, TRAINING_HOOKS));
  app.use(createTagsRouter(dependencies));
  app.use(createUploadsRouter(dependencies));
  app.use(createTraineesRouter(dependencies, TRAINING_HOOKS));
  app.use(createAssessmentsRouter(dependencies));
  app.use(createReportsRouter(dependencies));
  app.use(createAttemptsRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
