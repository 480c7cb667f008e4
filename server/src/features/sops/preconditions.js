// Each function takes a row of `lockSop`, and throws the 409 that says why the SOP cannot be changed now.
import {ApiError} from '../../base/errors.js';

export const MAX_REVISION_COUNT = 300;

export function requireSteps(sop) {
  if (sop.revision === 0) {
    throw new ApiError('sop_not_ready', `SOP ${sop.id} has status "${sop.status}" and no steps yet`);
  }
}

export function requireNotArchived(sop) {
  if (sop.archivedAt) {
    throw new ApiError('sop_archived', `SOP ${sop.id} is archived`);
  }
}

export function requireLatestRevision(sop, baseRevision = sop.revision) {
  if (baseRevision !== sop.revision) {
    const message = `baseRevision ${baseRevision} does not match revision ${sop.revision}`;
    throw new ApiError('stale_revision', message, {revision: sop.revision});
  }
}

export function requireIdle(sop) {
  if (sop.status === 'processing') {
    throw new ApiError('sop_processing', `SOP ${sop.id} cannot be changed while its steps are being generated`);
  }
}

export function requireRevisionQuota(sop) {
  if (sop.revision >= MAX_REVISION_COUNT) {
    throw new ApiError('revision_limit_reached', `SOP ${sop.id} has the maximum of ${MAX_REVISION_COUNT} revisions`);
  }
}
