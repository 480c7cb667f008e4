import {formatTimestamp} from '../../../base/database/rows.js';
import {canRetryProcessing, serializeProcessingState} from '../../videos/processing/processingState.js';
import {listSteps} from '../../sops/queries.js';
import {serializeStep} from '../../sops/views.js';
import {createMediaUrls, createMemberGrant, NO_MEDIA_URLS} from '../../videos/mediaUrls.js';
import {findVideo, roundDuration} from '../../videos/videos.js';
import {findMembership, isAllowed} from '../../workspaces/authorization.js';
import {listEvents} from './events.js';
import {composeSummary, listStepResults} from './summary.js';
import {listVerdicts, listWorkOrder} from './verdicts.js';

export function getResultShareUrl(config, shareToken) {
  return shareToken && `${config.publicUrl}/r/${shareToken}`;
}

/** A note on an unconfirmed result may be the manager's draft. */
export function getTraineeNote({reviewedAt, managerNote}) {
  return reviewedAt ? managerNote : null;
}

export function serializeAttemptSummary(attempt) {
  return {
    id: attempt.id,
    assessmentId: attempt.assessmentId,
    number: attempt.number,
    revision: attempt.revision,
    ...serializeProcessingState(attempt),
    score: attempt.score,
    passed: attempt.passed,
    outcome: attempt.outcome,
    isCurrent: attempt.isCurrent,
    needsReview: attempt.needsReview,
    toReview: attempt.toReview,
    reviewedAt: formatTimestamp(attempt.reviewedAt),
    isScoredManually: attempt.status === 'scored' && attempt.originalScore === null,
    criticalMissCount: attempt.criticalMissCount,
    createdAt: formatTimestamp(attempt.createdAt),
  };
}

export function serializeOwnAttempt(attempt) {
  const {sopTitle, traineeName, passMark} = attempt;
  const inviteToken = attempt.isInviteValid ? attempt.inviteToken : null;
  return {...serializeAttemptSummary(attempt), sopTitle, traineeName, passMark, inviteToken};
}

function serializeVerdict(row, referenceUrls, traineeUrls) {
  const {basis, quote, referenceFrameSec, traineeFrameSec, ...verdict} = row;
  return {
    ...verdict,
    evidence: {
      basis,
      quote,
      referenceFrameSec,
      referenceFrameUrl: referenceUrls.getFrameUrl(referenceFrameSec),
      traineeFrameSec,
      traineeFrameUrl: traineeUrls.getFrameUrl(traineeFrameSec),
    },
  };
}

/** What every reader of a result may see. A null grant withholds that video's URLs. */
export async function describeResult({config, knex}, attempt, {referenceGrant, traineeGrant, language}) {
  const [steps, referenceVideo, traineeVideo] = await Promise.all([
    listSteps(knex, attempt.sopId, attempt.revision),
    findVideo(knex, attempt.referenceVideoId),
    findVideo(knex, attempt.videoId),
  ]);
  const verdicts = await listVerdicts(knex, attempt, steps, language);
  const referenceUrls = referenceGrant ? createMediaUrls(config, referenceVideo, referenceGrant) : NO_MEDIA_URLS;
  const traineeUrls = traineeGrant ? createMediaUrls(config, traineeVideo, traineeGrant) : NO_MEDIA_URLS;
  return {
    ...serializeAttemptSummary(attempt),
    sopId: attempt.sopId,
    sopTitle: attempt.sopTitle,
    traineeName: attempt.traineeName,
    method: attempt.method,
    passMark: attempt.passMark,
    managerNote: getTraineeNote(attempt),
    reviewedBy: attempt.reviewedBy,
    originalScore: attempt.originalScore,
    narrationStatus: traineeVideo?.narrationStatus ?? null,
    videoUrl: traineeUrls.videoUrl,
    durationSec: roundDuration(traineeVideo?.durationSec),
    referenceVideoUrl: referenceUrls.videoUrl,
    referenceDurationSec: roundDuration(referenceVideo?.durationSec),
    steps: steps.map((step) => serializeStep(step, referenceUrls)),
    verdicts: verdicts.map((verdict) => serializeVerdict(verdict, referenceUrls, traineeUrls)),
    workOrder: listWorkOrder(verdicts),
    includeMedia: attempt.includeMedia,
    isSharingStopped: attempt.isSharingStopped,
  };
}

async function describeForManager(dependencies, attempt, language, member) {
  const grant = createMemberGrant(member);
  const grants = {referenceGrant: grant, traineeGrant: grant};
  return {
    ...(await describeResult(dependencies, attempt, {...grants, language})),
    viewerRole: 'manager',
    managerNote: attempt.managerNote,
    history: await listEvents(dependencies.knex, attempt.id),
    canRetry: canRetryProcessing(attempt),
    shareToken: attempt.shareToken,
    shareUrl: getResultShareUrl(dependencies.config, attempt.shareToken),
  };
}

async function describeForTrainee(dependencies, attempt, language) {
  const inviteGrant = {type: 'invite', id: attempt.assessmentId, token: attempt.inviteToken};
  const traineeGrant = {type: 'trainee', id: attempt.id, token: attempt.traineeUserId};
  const grants = {referenceGrant: attempt.isInviteValid ? inviteGrant : null, traineeGrant};
  return {
    ...(await describeResult(dependencies, attempt, {...grants, language})),
    viewerRole: 'trainee',
    history: [],
    canRetry: false,
    shareToken: null,
    shareUrl: null,
  };
}

/** The OpenAPI `Attempt`, for an actor who may read it. */
export async function describeAttempt(dependencies, {actor, attempt, language}) {
  const result = isAllowed(actor, 'manageTraining', attempt)
    ? await describeForManager(dependencies, attempt, language, findMembership(actor, attempt.workspaceId))
    : await describeForTrainee(dependencies, attempt, language);
  const summary = composeSummary(listStepResults(result), language);
  const {traineeId, traineeUserId, videoId: videoAssetId} = attempt;
  return {...result, summary, traineeId, traineeUserId, videoAssetId};
}
