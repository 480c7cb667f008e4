import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express, {Router} from 'express';

function resolveDirectory(moduleSpecifier) {
  return path.dirname(fileURLToPath(import.meta.resolve(moduleSpecifier)));
}

/** Serves public/, and the font and browser library from their packages. */
export function createAssetsRouter() {
  const router = Router();
  router.use('/inter', express.static(resolveDirectory('@fontsource-variable/inter'), {maxAge: '7d'}));
  router.use('/idb-keyval', express.static(resolveDirectory('idb-keyval')));
  router.use(express.static(fileURLToPath(new URL('public', import.meta.url))));
  return router;
}
