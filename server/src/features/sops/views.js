import {formatTimestamp} from '../../base/database/rows.js';
import {SOP_FAILURE_MESSAGES} from '../../base/errors.js';
import {getTranscript, listVisibleCaptions} from '../videos/captions.js';
import {canRetryProcessing, serializeProcessingState} from '../videos/processing/processingState.js';
import {createMediaUrls, createMemberGrant} from '../videos/mediaUrls.js';
import {roundDuration} from '../videos/videos.js';
import {findMembership, isAllowed} from '../workspaces/authorization.js';
import {needsOtherApprover} from './publishing.js';
import {listSteps} from './queries.js';

export function getSopShareUrl(config, shareToken) {
  return shareToken && `${config.publicUrl}/s/${shareToken}`;
}

export function serializeStep(step, mediaUrls) {
  const {id, index, title, detail, caution, startSec, endSec, imageSec, annotation, isCritical, needsReview} = step;
  const imageUrl = mediaUrls.getFrameUrl(imageSec, annotation);
  return {id, index, title, detail, caution, startSec, endSec, imageSec, imageUrl, annotation, isCritical, needsReview};
}

export function serializeSopSummary(config, sop, grant) {
  return {
    id: sop.id,
    documentNumber: sop.documentNumber,
    title: sop.title,
    description: sop.description,
    ...serializeProcessingState(sop),
    errorMessage: SOP_FAILURE_MESSAGES[sop.errorCode] ?? null,
    canRetry: canRetryProcessing(sop),
    thumbnailUrl: createMediaUrls(config, {id: sop.videoId}, grant).thumbnailUrl,
    durationSec: roundDuration(sop.durationSec),
    stepCount: sop.stepCount ?? 0,
    revision: sop.revision,
    publishedRevision: sop.publishedRevision,
    publishingState: sop.archivedAt ? 'archived' : sop.publishingState,
    isAiDraft: sop.isAiDraft ?? false,
    reviewedAt: formatTimestamp(sop.reviewedAt),
    nextReviewOn: sop.nextReviewOn,
    tags: sop.tags,
    shareEnabled: sop.shareToken !== null,
    archivedAt: formatTimestamp(sop.archivedAt),
    createdAt: formatTimestamp(sop.createdAt),
    updatedAt: formatTimestamp(sop.updatedAt),
  };
}

export function serializeRevisionSummary(row) {
  return {
    revision: row.revision,
    source: row.source,
    restoredFrom: row.restoredFrom,
    title: row.title,
    stepCount: row.stepCount,
    authorId: row.authorId,
    authorName: row.authorName,
    isAiDraft: row.isAiDraft,
    changeNote: row.changeNote,
    requiresRetraining: row.requiresRetraining,
    submittedAt: formatTimestamp(row.submittedAt),
    returnedAt: formatTimestamp(row.returnedAt),
    returnedBy: row.returnedBy,
    returnComment: row.returnComment,
    reviewedAt: formatTimestamp(row.reviewedAt),
    reviewedBy: row.reviewedBy,
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function serializeRevision(revision, video, mediaUrls) {
  const transcript = getTranscript({transcript: revision.transcript, captions: video?.captions});
  const {description, purpose, tools} = revision;
  const steps = revision.steps.map((step) => serializeStep(step, mediaUrls));
  return {
    ...serializeRevisionSummary(revision),
    description,
    purpose,
    tools,
    steps,
    transcript,
    videoAssetId: revision.videoId,
    videoUrl: mediaUrls.videoUrl,
  };
}

/** The revision that `sop` was read with, with media URLs under `grant`. */
async function describeContent({config, knex}, sop, grant) {
  const steps = await listSteps(knex, sop.id, sop.revision);
  const mediaUrls = createMediaUrls(config, {id: sop.videoId, frameSecs: sop.frameSecs}, grant);
  const captions = listVisibleCaptions(getTranscript(sop));
  return {
    documentNumber: sop.documentNumber,
    title: sop.title,
    description: sop.description,
    purpose: sop.purpose ?? '',
    tools: sop.tools ?? [],
    revision: sop.revision,
    isAiDraft: sop.isAiDraft ?? false,
    reviewedAt: formatTimestamp(sop.reviewedAt),
    reviewedBy: sop.reviewedBy,
    nextReviewOn: sop.nextReviewOn,
    steps: steps.map((step) => serializeStep(step, mediaUrls)),
    captions,
    captionsUrl: captions.length > 0 ? mediaUrls.getCaptionsUrl(sop.revision) : null,
    videoUrl: mediaUrls.videoUrl,
    thumbnailUrl: mediaUrls.thumbnailUrl,
    durationSec: roundDuration(sop.durationSec),
  };
}

/** What the holder of a link or invite sees. `sop` is from `findShownSop`. */
export async function describeShownSop(dependencies, sop, grant) {
  return {
    ...(await describeContent(dependencies, sop, grant)),
    // Only the migration to publishing leaves a published revision without a review.
    isEditedSinceReview: sop.publishedRevision !== null && sop.reviewedAt === null,
  };
}

async function describeRevisions(knex, {id, revision, publishedRevision}) {
  const rows = await knex('sopRevisions').where({sopId: id}).whereIn('revision', [revision, publishedRevision]);
  const findSummary = (number) => rows.map(serializeRevisionSummary).find((row) => row.revision === number) ?? null;
  return {latest: findSummary(revision), published: findSummary(publishedRevision)};
}

/** The OpenAPI `Sop`, for an actor who may read it. `sop` is from `findSop`. */
export async function describeSop(dependencies, actor, sop) {
  const {config, knex} = dependencies;
  const grant = createMemberGrant(findMembership(actor, sop.workspaceId));
  const [content, revisions] = await Promise.all([
    describeContent(dependencies, sop, grant),
    describeRevisions(knex, sop),
  ]);
  return {
    ...serializeSopSummary(config, sop, grant),
    ...content,
    ...revisions,
    transcript: getTranscript(sop),
    ownerId: sop.workspaceId,
    videoAssetId: sop.videoId,
    narrationStatus: sop.narrationStatus,
    shareToken: sop.shareToken,
    shareUrl: getSopShareUrl(config, sop.shareToken),
    isSharingStopped: sop.isSharingStopped,
    canPublish: !needsOtherApprover(sop, actor),
    canDelete: isAllowed(actor, 'deleteSop', sop),
    validityMonths: sop.validityMonths,
    hasConfirmedResults: sop.hasConfirmedResults,
  };
}
