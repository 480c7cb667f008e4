import {randomUUID} from 'node:crypto';
import {createAssessedSop, createScoredAttempt, createSop, createUpload, createUser} from '../support/factories.js';

/** One account's resources, and a signed-in trainee who recorded `attempt`. */
export async function createResources(server) {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const trainee = await createUser(server, {plan: 'pro'});
  const attempt = await createScoredAttempt(server, assessment, {trainee});
  const draft = await createSop(manager);
  const upload = await createUpload(manager.api, {parentId: draft.id, sizeBytes: 1000});
  return {manager, trainee, sop, assessment, attempt, draft, upload};
}

/**
 * A valid body for each operation that has one, and who may call it: anyone (`public`), any signed-in user for their
 * own data (`user`), or only the account that owns the named resource (`owner`; `ownerOrTrainee` adds the trainee).
 */
export function getOperationRequests({manager, sop, assessment, attempt, draft}) {
  const {email} = manager;
  const verdicts = attempt.steps.map(({id}) => ({stepId: id, verdict: 'done'}));
  const step = {id: randomUUID(), title: 'Step', detail: '', caution: null, startSec: 1, endSec: 2, imageSec: 1};
  const sopFields = {title: 'Title', description: 'Text', purpose: 'Text', tools: ['Tool']};
  const trainee = {id: randomUUID(), traineeName: 'Trainee 01'};
  return {
    getHealth: {access: 'public'},
    requestSignInLink: {access: 'public', body: {email, language: 'en'}},
    verifySignIn: {access: 'public', body: {email, code: '00000000'}},
    signIn: {access: 'public', body: {email, password: 'long password'}},
    receiveAppleNotification: {access: 'public', body: {signedPayload: 'a.b.c'}},
    getInvite: {access: 'public'},
    createAttempt: {
      access: 'public',
      body: {id: randomUUID(), inviteToken: assessment.inviteToken, revision: 1, markerSecs: [1]},
    },

    signOut: {access: 'user'},
    getCurrentUser: {access: 'user'},
    updateCurrentUser: {access: 'user', body: {displayName: 'Name', language: 'en'}},
    deleteCurrentUser: {access: 'user'},
    setPassword: {access: 'user', body: {password: 'long password', currentPassword: 'long password'}},
    submitReceipt: {access: 'user', body: {platform: 'android', purchaseJson: '{}', signature: 'AAAA'}},
    listSops: {access: 'user'},
    createSop: {access: 'user', body: {id: randomUUID(), title: 'Title', description: 'Text', markerSecs: [1]}},
    listAssessments: {access: 'user'},
    listTrainees: {access: 'user'},
    getSkillsMatrix: {access: 'user'},
    exportResults: {access: 'user'},
    listOwnAttempts: {access: 'user'},

    getSop: {access: 'owner'},
    updateSop: {access: 'owner', body: sopFields},
    deleteSop: {access: 'owner'},
    saveSopSteps: {access: 'owner', body: {...sopFields, baseRevision: 1, steps: [step]}},
    listSopFrames: {access: 'owner'},
    reviewSop: {access: 'owner', body: {baseRevision: 1}},
    regenerateSop: {access: 'owner'},
    listSopRevisions: {access: 'owner'},
    getSopRevision: {access: 'owner'},
    restoreSopRevision: {access: 'owner', body: {baseRevision: 1}},
    shareSop: {access: 'owner'},
    stopSharingSop: {access: 'owner'},
    rotateSopLink: {access: 'owner'},
    createUpload: {access: 'owner', body: {id: randomUUID(), kind: 'sop', parentId: draft.id, sizeBytes: 1000}},
    getUpload: {access: 'owner'},
    appendUploadChunk: {access: 'owner', body: Buffer.from('abcd')},
    createAssessment: {access: 'owner', body: {...trainee, sopId: sop.id, passMark: 70}},
    createAssessments: {access: 'owner', body: {sopId: sop.id, passMark: 70, trainees: [trainee]}},
    getAssessment: {access: 'owner'},
    deleteAssessment: {access: 'owner'},
    renewInvite: {access: 'owner'},
    revokeInvite: {access: 'owner'},
    getAttempt: {access: 'ownerOrTrainee'},
    updateAttempt: {access: 'owner', body: {managerNote: 'Note', verdicts: [{...verdicts[0], comment: 'Text'}]}},
    deleteAttempt: {access: 'owner'},
    confirmAttempt: {access: 'owner'},
    reopenAttempt: {access: 'owner'},
    scoreAttemptManually: {access: 'owner', body: {verdicts}},
    retryAttempt: {access: 'owner'},
    shareAttempt: {access: 'owner', body: {includeMedia: true}},
    stopSharingAttempt: {access: 'owner'},
    rotateAttemptLink: {access: 'owner'},
  };
}

/** Calls `operation` on `resources` through the supertest agent `api`. */
export function sendOperation(api, {method, path, operationId}, resources, body) {
  const {sop, upload, assessment, attempt} = resources;
  const resource = {sops: sop, uploads: upload, assessments: assessment, attempts: attempt}[path.split('/')[1]];
  const request = api[method](
    path.replace('{id}', resource?.id).replace('{revision}', 1).replace('{token}', assessment.inviteToken),
  );
  const requestBody = body ?? getOperationRequests(resources)[operationId].body;
  if (Buffer.isBuffer(requestBody)) {
    request.set('Upload-Offset', 0).type('application/octet-stream');
  }
  return request.send(requestBody);
}
