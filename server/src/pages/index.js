import {setImmediate} from 'node:timers/promises';
import {Router} from 'express';
import {findInvite} from '../features/assessments/invites.js';
import {findSharedResult} from '../features/assessments/attempts/sharedResult.js';
import {findPersonalPage, findPrintoutPage} from '../features/assessments/traineePages.js';
import {isDatabaseOutage} from '../base/database/errors.js';
import {getRequestLanguage} from '../base/strings/translator.js';
import {findSharedSop} from '../features/sops/sharedSop.js';
import {findSharedTag, findTaggedSop} from '../features/sops/tags/sharedTag.js';
import {createAppLinksRouter} from './appLinks.js';
import {createAssetsRouter} from './assets.js';
import {createPageHeaders} from './headers.js';
import {createPageSender} from './pageSender.js';
import {renderQrCode} from './training.js';

const LINK_PATHS = ['/s', '/c', '/r', '/i', '/a', '/t', '/p'];
const MAX_SEARCH_LENGTH = 200;

/** Gives each of `items` the `qrCode` of its `url`. */
async function addQrCodes(items) {
  for (const item of items) {
    item.qrCode = await renderQrCode(item.url);
    // A sheet of 500 takes about a second, during which other requests must be served.
    await setImmediate();
  }
}

async function findPrintoutWithQrCodes(dependencies, token) {
  const printout = await findPrintoutPage(dependencies, token);
  await addQrCodes(printout?.cards ?? []);
  return printout;
}

/** One label for the tag's page, and one for each of its SOPs. */
async function findTagLabels(dependencies, token) {
  const tag = await findSharedTag(dependencies, token);
  if (!tag) {
    return null;
  }
  const labels = [{url: tag.url}, ...tag.sops.map((sop) => ({url: sop.url, sop}))];
  await addQrCodes(labels);
  return {name: tag.name, labels};
}

function searchSharedTag(dependencies, token, _language, {query}) {
  const searchText = typeof query.q === 'string' ? query.q.slice(0, MAX_SEARCH_LENGTH).trim() : '';
  return findSharedTag(dependencies, token, searchText);
}

function findTaggedSopOfPath(dependencies, token, _language, {params}) {
  return findTaggedSop(dependencies, token, params.sopId);
}

/** Serves the pages that need no app and no account, their assets, and the app link files. */
export function createPagesRouter(dependencies) {
  const {config, logger} = dependencies;
  const router = Router();
  const pageHeaders = createPageHeaders(config);
  const sendPage = createPageSender();

  /** `findResource` resolves to null for an unknown or revoked token. */
  function createLinkHandler(getTemplateName, findResource) {
    return async (request, response) => {
      const {token} = request.params;
      const resource = await findResource(dependencies, token, getRequestLanguage(request), request);
      if (resource) {
        sendPage(response, getTemplateName(resource), {resource, token}, resource.language ?? resource.traineeLanguage);
      } else {
        sendPage(response.status(404), 'unavailable');
      }
    };
  }

  function handleError(error, _request, response, _next) {
    // Express raises URIError for a token with invalid percent-encoding.
    if (error instanceof URIError) {
      sendPage(response.status(404), 'unavailable');
      return;
    }
    logger.error({err: error}, 'Failed to render a page');
    sendPage(response.status(isDatabaseOutage(error) ? 503 : 500), 'error');
  }

  router.use('/assets', createAssetsRouter());
  router.use('/.well-known', createAppLinksRouter(config));
  router.use(LINK_PATHS, pageHeaders);
  router.get('/', pageHeaders, (_request, response) => sendPage(response, 'landing'));
  router.get(
    '/s/:token',
    createLinkHandler(() => 'sop', findSharedSop),
  );
  router.get(
    '/c/:token',
    createLinkHandler(() => 'tag', searchSharedTag),
  );
  router.get(
    '/c/:token/labels',
    createLinkHandler(() => 'labels', findTagLabels),
  );
  router.get(
    '/c/:token/:sopId',
    createLinkHandler(() => 'sop', findTaggedSopOfPath),
  );
  router.get(
    '/r/:token',
    createLinkHandler(() => 'result', findSharedResult),
  );
  router.get(
    '/i/:token',
    createLinkHandler(({method}) => (method === 'video' ? 'invite' : 'study'), findInvite),
  );
  router.get(
    '/t/:token',
    createLinkHandler(() => 'personal', findPersonalPage),
  );
  router.get(
    '/p/:token',
    createLinkHandler(({type}) => type, findPrintoutWithQrCodes),
  );
  // The token is not looked up: mail scanners load this page, and the reply must not reveal whether it is valid.
  router.get('/a/:token', (request, response) => sendPage(response, 'signIn', {token: request.params.token}));
  router.use(LINK_PATHS, handleError);
  return router;
}
