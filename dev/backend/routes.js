import {
  createAssessmentRecord,
  createAttemptRecord,
  createGeneratedFields,
  createPublishedFields,
  createScoredFields,
  createSopRecord,
  createStepRecord,
  createWorkspaceRecord,
} from './records';

export const SESSION_TOKEN = 'in-memory-session-token';

const NO_CONTENT = {status: 204};
const createPage = (items) => ({items, nextCursor: null});

export function createErrorReply(status, code, fields) {
  return {status, body: {code, message: `in-memory backend returned ${code}`, ...fields}};
}

/** Returns a handler that passes `handleRecord` the record with the path's id, or replies 404. */
function withRecord(records, handleRecord) {
  return (request) => {
    const record = records.get(request.params.id);
    return record ? handleRecord(record, request) : createErrorReply(404, 'not_found');
  };
}

export function createAccountRoutes({user, sops}) {
  const describeUser = () => ({...user, sopCount: sops.size});
  const startSession = (fields) => ({body: {token: SESSION_TOKEN, user: describeUser(), ...fields}});
  const lastMail = {isPasswordReset: false};
  function updateUser(fields) {
    Object.assign(user, fields);
    return {body: describeUser()};
  }
  return {
    'GET /health': () => ({body: {status: 'ok'}}),
    'POST /auth/link': ({body: {isPasswordReset = false}}) => {
      lastMail.isPasswordReset = isPasswordReset;
      return {status: 202};
    },
    'POST /auth/verify': () => startSession(lastMail),
    'POST /auth/login': () => startSession(),
    'POST /auth/logout': () => NO_CONTENT,
    'GET /me': () => ({body: describeUser()}),
    'GET /me/invitations': () => ({body: createPage([])}),
    'GET /workspaces': () => ({body: createPage([createWorkspaceRecord(user)])}),
    'PATCH /me': ({body}) => updateUser(body),
    'DELETE /me': () => NO_CONTENT,
    'POST /plan/receipt': () => updateUser({plan: 'pro', sopLimit: null}),
    'PUT /me/password': () => updateUser({hasPassword: true}),
  };
}

export function createSopRoutes({user, sops, assessments}) {
  function saveRevision(sop, {body: {baseRevision = sop.revision, steps = sop.steps, ...fields}}) {
    if (baseRevision !== sop.revision) {
      return createErrorReply(409, 'stale_revision', {revision: sop.revision});
    }
    return {
      body: Object.assign(sop, fields, {
        steps: steps.map(createStepRecord),
        stepCount: steps.length,
        revision: sop.revision + 1,
        publishingState: 'draft',
      }),
    };
  }

  function setShareToken(sop, shareToken) {
    Object.assign(sop, {
      shareToken,
      shareEnabled: shareToken !== null,
      isSharingStopped: shareToken === null,
      shareUrl: shareToken && `https://example.com/s/${shareToken}`,
    });
    return shareToken ? {body: {url: sop.shareUrl}} : NO_CONTENT;
  }

  return {
    'GET /sops': ({query: {q = ''}}) => ({
      body: createPage([...sops.values()].reverse().filter((sop) => sop.title.toLowerCase().includes(q.toLowerCase()))),
    }),
    'POST /sops': ({body: {id, title, description = null}}) => {
      if (!sops.has(id) && sops.size >= (user.sopLimit ?? Infinity)) {
        return createErrorReply(402, 'sop_limit_reached');
      }
      sops.set(id, sops.get(id) ?? createSopRecord({id, title, description, ownerId: user.id}));
      return {status: 201, body: sops.get(id)};
    },
    'GET /tags': () => ({body: createPage([])}),
    'GET /sops/:id': withRecord(sops, (sop) => ({body: sop})),
    'PATCH /sops/:id': withRecord(sops, saveRevision),
    'PUT /sops/:id/steps': withRecord(sops, saveRevision),
    'POST /sops/:id/review': withRecord(sops, (sop, {body: {baseRevision = sop.revision}}) =>
      baseRevision === sop.revision
        ? {body: Object.assign(sop, createPublishedFields(sop, user))}
        : createErrorReply(409, 'stale_revision', {revision: sop.revision}),
    ),
    'POST /sops/:id/regenerate': withRecord(sops, (sop) => ({
      status: 202,
      body: Object.assign(sop, createGeneratedFields(sop.revision + 1), {errorCode: null, canRetry: false}),
    })),
    'POST /sops/:id/share': withRecord(sops, (sop) => setShareToken(sop, sop.shareToken ?? sop.id.slice(0, 21))),
    'DELETE /sops/:id/share': withRecord(sops, (sop) => setShareToken(sop, null)),
    'DELETE /sops/:id': withRecord(sops, ({id}) => {
      sops.delete(id);
      assessments.forEach((assessment) => assessment.sopId === id && assessments.delete(assessment.id));
      return NO_CONTENT;
    }),
  };
}

export function createUploadRoutes({sops, attempts, uploads}) {
  const describeUpload = ({id, offset, sizeBytes}) => ({
    id,
    offset,
    status: offset < sizeBytes ? 'receiving' : 'stored',
  });

  function completeParent({kind, parentId}) {
    const parent = (kind === 'sop' ? sops : attempts).get(parentId);
    attempts.forEach((attempt) => (attempt.isCurrent &&= attempt.assessmentId !== parent.assessmentId));
    Object.assign(parent, kind === 'sop' ? createGeneratedFields(parent.revision + 1) : createScoredFields(parent));
  }

  return {
    'POST /uploads': ({body}) => {
      uploads.set(body.id, uploads.get(body.id) ?? {...body, offset: 0});
      return {status: 201, body: describeUpload(uploads.get(body.id))};
    },
    'POST /uploads/discard': ({body: {parentId}}) => {
      if (sops.get(parentId)?.revision > 0) {
        return createErrorReply(409, 'video_exists');
      }
      sops.delete(parentId);
      return NO_CONTENT;
    },
    'POST /sops/:id/replacements': withRecord(sops, (sop, {body}) => {
      uploads.set(body.id, uploads.get(body.id) ?? {...body, kind: 'sop', parentId: sop.id, offset: 0});
      return {status: 201, body: describeUpload(uploads.get(body.id))};
    }),
    'DELETE /uploads/:id': withRecord(uploads, ({id}) => {
      uploads.delete(id);
      return NO_CONTENT;
    }),
    'GET /uploads/:id': withRecord(uploads, (upload) => ({body: describeUpload(upload)})),
    'PUT /uploads/:id': withRecord(uploads, (upload, {headers, body}) => {
      if (Number(headers['Upload-Offset']) !== upload.offset) {
        return createErrorReply(409, 'offset_mismatch', {offset: upload.offset});
      }
      upload.offset += body.length;
      if (upload.offset === upload.sizeBytes) {
        completeParent(upload);
      }
      return {body: describeUpload(upload)};
    }),
  };
}

const findCurrentResult = (attempts) => attempts.find(({isCurrent}) => isCurrent);
const isConfirmedPass = (attempt) => attempt?.outcome === 'passed' && attempt.reviewedAt !== null;

function summarizeAssessment({attempts, attemptLimit, sopTitle, acknowledgements, ...fields}) {
  const attempt = findCurrentResult(attempts) ?? attempts.find(({status}) => status !== 'uploading') ?? attempts[0];
  return {...fields, acknowledgedAt: null, attempt: attempt ?? null};
}

export function createAssessmentRoutes({user, sops, assessments, attempts}) {
  function describeGroup(sopId) {
    const items = [...assessments.values()].filter((assessment) => assessment.sopId === sopId);
    const passedCount = items.filter((item) => isConfirmedPass(findCurrentResult(item.attempts))).length;
    return {
      sopId,
      sopTitle: items[0].sopTitle,
      thumbnailUrl: null,
      assessmentCount: items.length,
      passedCount,
      assignedCount: items.length,
      qualifiedCount: passedCount,
      toReviewCount: items.filter((item) => item.attempts.some(({toReview}) => toReview)).length,
      mostMissedStep: null,
    };
  }

  return {
    'GET /assessments': () => {
      const items = [...assessments.values()];
      const groups = [...new Set(items.map((item) => item.sopId))].map(describeGroup);
      return {
        body: {
          ...createPage(items.map(summarizeAssessment)),
          groups,
          toReviewCount: groups.reduce((sum, group) => sum + group.toReviewCount, 0),
        },
      };
    },
    'POST /assessments': ({body}) => {
      if (user.plan !== 'pro') {
        return createErrorReply(402, 'pro_plan_required');
      }
      const assessment = createAssessmentRecord(sops.get(body.sopId), body);
      assessments.set(assessment.id, assessment);
      return {status: 201, body: assessment};
    },
    'GET /attempts': () => ({body: createPage([])}),
    'POST /attempts': ({body: {id, inviteToken}}) => {
      const assessment = [...assessments.values()].find((item) => item.inviteToken === inviteToken);
      if (!assessment) {
        return createErrorReply(404, 'not_found');
      }
      if (!attempts.has(id)) {
        attempts.set(id, createAttemptRecord({id, assessment, sop: sops.get(assessment.sopId)}));
        assessment.attempts.unshift(attempts.get(id));
      }
      return {status: 201, body: {...attempts.get(id), uploadToken: 'in-memory-upload-token'}};
    },
    'GET /attempts/:id': withRecord(attempts, (attempt) => ({body: attempt})),
    'PATCH /attempts/:id': withRecord(attempts, (attempt, {body: {managerNote = attempt.managerNote}}) => ({
      body: Object.assign(attempt, {managerNote}),
    })),
  };
}
