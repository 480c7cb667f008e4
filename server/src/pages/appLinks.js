import {Router} from 'express';

const APP_ID = 'com.stepwright.app';
const APP_PATHS = ['/a/*', '/i/*'];

/** Serves the files that let iOS and Android open sign-in and invite links in the app. Each needs its setting. */
export function createAppLinksRouter({appleTeamId, androidCertificateFingerprints}) {
  const router = Router();

  if (appleTeamId) {
    router.get('/apple-app-site-association', (_request, response) => {
      const components = APP_PATHS.map((appPath) => ({'/': appPath}));
      response.json({applinks: {details: [{appIDs: [`${appleTeamId}.${APP_ID}`], components}]}});
    });
  }

  // Android reads the paths from the intent filter in the app's manifest.
  if (androidCertificateFingerprints.length > 0) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: androidCertificateFingerprints,
          },
        },
      ]);
    });
  }

  return router;
}
