import {Router} from 'express';

export function createPagesRouter() {
  return Router();
}
