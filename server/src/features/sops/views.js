import {formatTimestamp} from '../../base/database/rows.js';
import {requireFound, SOP_FAILURE_MESSAGES} from '../../base/errors.js';
import {canRetryProcessing, serializeProcessingState} from '../videos/processing/processingState.js';
import {ACCOUNT_GRANT, createMediaUrls} from '../videos/mediaUrls.js';
import {roundDuration} from '../videos/videos.js';
import {findSopWithVideo, listSteps} from './queries.js';

export function getSopShareUrl(config, shareToken) {
  return shareToken && `${config.publicUrl}/s/${shareToken}`;
}

export function serializeStep(step, mediaUrls) {
  const {id, index, title, detail, caution, startSec, endSec, imageSec, isCritical, needsReview} = step;
  const imageUrl = mediaUrls.getFrameUrl(imageSec);
  return {id, index, title, detail, caution, startSec, endSec, imageSec, imageUrl, isCritical, needsReview};
}

export function serializeSopSummary(config, sop) {
  return {
    id: sop.id,
    title: sop.title,
    description: sop.description,
    ...serializeProcessingState(sop),
    errorMessage: SOP_FAILURE_MESSAGES[sop.errorCode] ?? null,
    canRetry: canRetryProcessing(sop),
    thumbnailUrl: createMediaUrls(config, {id: sop.videoId}, ACCOUNT_GRANT).thumbnailUrl,
    durationSec: roundDuration(sop.durationSec),
    stepCount: sop.stepCount ?? 0,
    revision: sop.revision,
    reviewedAt: formatTimestamp(sop.reviewedAt),
    shareEnabled: sop.shareToken !== null,
    createdAt: formatTimestamp(sop.createdAt),
    updatedAt: formatTimestamp(sop.updatedAt),
  };
}

/** What every reader of the SOP may see, with media URLs under `grant`. `sop` is from `findSopWithVideo`. */
export async function describeSopContent({config, knex}, sop, grant) {
  const steps = await listSteps(knex, sop.id, sop.revision);
  const mediaUrls = createMediaUrls(config, {id: sop.videoId, frameSecs: sop.frameSecs, captions: sop.captions}, grant);
  return {
    title: sop.title,
    description: sop.description,
    purpose: sop.purpose ?? '',
    tools: sop.tools ?? [],
    revision: sop.revision,
    reviewedAt: formatTimestamp(sop.reviewedAt),
    steps: steps.map((step) => serializeStep(step, mediaUrls)),
    captions: sop.captions ?? [],
    captionsUrl: mediaUrls.captionsUrl,
    videoUrl: mediaUrls.videoUrl,
    thumbnailUrl: mediaUrls.thumbnailUrl,
    durationSec: roundDuration(sop.durationSec),
  };
}

/** The OpenAPI `Sop`. */
export async function describeSop(dependencies, ownerId, sopId) {
  const {config, knex} = dependencies;
  const sop = requireFound(await findSopWithVideo(knex, {'sops.id': sopId, ownerId}), `SOP ${sopId}`);
  return {
    ...serializeSopSummary(config, sop),
    ...(await describeSopContent(dependencies, sop, ACCOUNT_GRANT)),
    ownerId,
    videoAssetId: sop.videoId,
    narrationStatus: sop.narrationStatus,
    reviewedBy: sop.reviewedBy,
    shareToken: sop.shareToken,
    shareUrl: getSopShareUrl(config, sop.shareToken),
  };
}

export function serializeRevisionSummary(row) {
  const {revision, source, restoredFrom, title, stepCount, reviewedBy} = row;
  const timestamps = {reviewedAt: formatTimestamp(row.reviewedAt), createdAt: formatTimestamp(row.createdAt)};
  return {revision, source, restoredFrom, title, stepCount, reviewedBy, ...timestamps};
}

export function serializeRevision(revision, mediaUrls) {
  const {description, purpose, tools} = revision;
  const steps = revision.steps.map((step) => serializeStep(step, mediaUrls));
  return {...serializeRevisionSummary(revision), description, purpose, tools, steps};
}
