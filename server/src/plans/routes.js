import {Router} from 'express';

export function createPlansRouter(_dependencies) {
  return Router();
}
