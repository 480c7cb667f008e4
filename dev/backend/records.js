import uuid from 'react-native-uuid';

const CANNED_STEP_TITLES = ['Clean the seal', 'Add the powder', 'Start the pump', 'Rinse the basket'];
const CANNED_VERDICTS = ['done', 'done', 'partly', 'missed'];
const STEP_DURATION_SEC = 7;

const createFields = (names, value) => Object.fromEntries(names.map((name) => [name, value]));
const getTimestamp = () => new Date().toISOString();

export function createUserRecord({plan = 'free', ...fields} = {}) {
  const sopLimit = plan === 'free' ? 5 : null;
  const id = uuid.v4();
  return {
    id,
    workspaceId: id,
    email: 'author@example.com',
    displayName: 'Demo Author',
    language: 'en',
    plan,
    sopCount: 0,
    sopLimit,
    hasPassword: true,
    createdAt: getTimestamp(),
    ...fields,
  };
}

export function createWorkspaceRecord({id, plan}) {
  const permissions = [
    'readWorkspace',
    'readSops',
    'editSops',
    'deleteSops',
    'archiveSops',
    'manageTraining',
    'manageMembers',
    'managePlan',
    'manageWorkspace',
  ];
  return {
    id,
    name: '',
    role: 'admin',
    plan,
    isDefault: true,
    memberCount: 1,
    requiresSecondApprover: false,
    glossary: [],
    timeZone: null,
    permissions,
  };
}

/** Returns the fields that publishing its latest revision changes in `sop`. */
export function createPublishedFields({revision, title, stepCount, createdAt}, {id, displayName}) {
  const review = {reviewedAt: getTimestamp(), reviewedBy: displayName};
  const published = {
    revision,
    title,
    stepCount,
    createdAt,
    source: 'edited',
    authorId: id,
    authorName: displayName,
    ...review,
    ...createFields(['isAiDraft', 'requiresRetraining'], false),
    ...createFields(['restoredFrom', 'changeNote', 'submittedAt', 'returnedAt', 'returnedBy', 'returnComment'], null),
  };
  return {...review, published, publishedRevision: revision, publishingState: 'published', isAiDraft: false};
}

export function createStepRecord(fields, index) {
  const emptyFields = createFields(['caution', 'startSec', 'endSec', 'imageSec', 'imageUrl', 'annotation'], null);
  return {id: uuid.v4(), detail: '', isCritical: false, needsReview: false, ...emptyFields, ...fields, index};
}

/** Returns the fields that generation adds to an SOP. */
export function createGeneratedFields(revision = 1) {
  const steps = CANNED_STEP_TITLES.map((title, index) =>
    createStepRecord({title, startSec: index * STEP_DURATION_SEC, endSec: (index + 1) * STEP_DURATION_SEC}, index),
  );
  return {
    status: 'ready',
    revision,
    steps,
    stepCount: steps.length,
    durationSec: steps.length * STEP_DURATION_SEC,
    narrationStatus: 'understood',
    publishingState: 'draft',
    isAiDraft: true,
  };
}

export function createSopRecord(fields) {
  return {
    id: uuid.v4(),
    title: 'Clean the coffee machine',
    status: 'uploading',
    purpose: '',
    documentNumber: 'SOP-001',
    publishingState: 'draft',
    ...createFields(['canPublish', 'canDelete'], true),
    ...createFields(['isAiDraft', 'hasConfirmedResults', 'isSharingStopped'], false),
    ...createFields(['publishedRevision', 'latest', 'published', 'nextReviewOn', 'validityMonths', 'archivedAt'], null),
    ...createFields(['tags', 'tools', 'steps', 'captions', 'transcript'], []),
    ...createFields(['stepCount', 'revision'], 0),
    ...createFields(['canRetry', 'shareEnabled'], false),
    ...createFields(['createdAt', 'updatedAt'], getTimestamp()),
    ...createFields(['description', 'phase', 'progress', 'errorCode', 'errorMessage', 'durationSec'], null),
    ...createFields(['thumbnailUrl', 'videoAssetId', 'videoUrl', 'narrationStatus', 'captionsUrl'], null),
    ...createFields(['reviewedAt', 'reviewedBy', 'shareToken', 'shareUrl'], null),
    ...fields,
  };
}

export function createAssessmentRecord(sop, {id = uuid.v4(), traineeName, passMark = 70}) {
  const inviteToken = uuid.v4().slice(0, 21);
  const inviteUrl = `https://example.com/i/${inviteToken}`;
  return {
    id,
    sopId: sop.id,
    sopTitle: sop.title,
    creatorId: sop.ownerId,
    traineeName,
    passMark,
    inviteToken,
    inviteUrl,
    traineeId: uuid.v4(),
    method: 'video',
    status: 'not_started',
    dueOn: null,
    isOverdue: false,
    acknowledgements: [],
    attempts: [],
    attemptLimit: 5,
    createdAt: getTimestamp(),
  };
}

export function createAttemptRecord({id, assessment, sop}) {
  const {sopId, sopTitle, traineeId, traineeName, method, passMark} = assessment;
  return {
    id,
    assessmentId: assessment.id,
    number: assessment.attempts.length + 1,
    revision: sop.revision,
    status: 'uploading',
    viewerRole: 'manager',
    sopId,
    sopTitle,
    traineeId,
    traineeName,
    method,
    passMark,
    steps: sop.steps,
    ...createFields(['verdicts', 'history', 'workOrder'], []),
    criticalMissCount: 0,
    createdAt: getTimestamp(),
    ...createFields(
      ['needsReview', 'toReview', 'isCurrent', 'isScoredManually', 'canRetry', 'includeMedia', 'isSharingStopped'],
      false,
    ),
    ...createFields(['phase', 'progress', 'errorCode', 'score', 'originalScore', 'passed', 'outcome', 'summary'], null),
    ...createFields(['videoUrl', 'durationSec', 'referenceVideoUrl', 'referenceDurationSec', 'narrationStatus'], null),
    ...createFields(
      ['traineeUserId', 'videoAssetId', 'managerNote', 'reviewedAt', 'reviewedBy', 'shareToken', 'shareUrl'],
      null,
    ),
  };
}

/** Returns the fields that scoring adds to an attempt. */
export function createScoredFields({steps, passMark}) {
  const score = 63;
  const frameFields = createFields(
    ['referenceFrameSec', 'referenceFrameUrl', 'traineeFrameSec', 'traineeFrameUrl'],
    null,
  );
  const verdicts = steps.map((step, index) => ({
    stepId: step.id,
    ...createFields(['verdict', 'originalVerdict'], CANNED_VERDICTS[index % CANNED_VERDICTS.length]),
    ...createFields(['comment', 'originalComment'], 'A canned verdict of the in-memory backend.'),
    ...createFields(['traineeSec', 'traineeEndSec'], null),
    needsReview: false,
    evidence: {basis: 'none', quote: null, ...frameFields},
  }));
  return {
    status: 'scored',
    score,
    originalScore: score,
    passed: score >= passMark,
    outcome: score >= passMark ? 'passed' : 'not_passed',
    isCurrent: true,
    toReview: true,
    summary: 'A canned summary of the in-memory backend.',
    verdicts,
  };
}
