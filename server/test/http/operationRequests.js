import {randomUUID} from 'node:crypto';
import {recordCorrections} from '../../src/features/workspaces/glossary.js';
import {
  createAssessedSop,
  createInvitation,
  createMember,
  createScoredAttempt,
  createSop,
  createTrainee,
  createUpload,
  createUser,
} from '../support/factories.js';

/** One workspace's resources, whose admin is `manager`, with a signed-in trainee who recorded `attempt`. */
export async function createResources(server) {
  const {manager, sop, assessment} = await createAssessedSop(server);
  const trainee = await createUser(server, {plan: 'pro'});
  const colleague = await createMember(server, manager, 'author');
  const invitee = await createUser(server);
  const invitation = await createInvitation(manager, {email: invitee.email});
  const attempt = await createScoredAttempt(server, assessment, {trainee});
  const draft = await createSop(manager);
  const upload = await createUpload(manager.api, {parentId: draft.id, sizeBytes: 1000});
  await recordCorrections(server.knex, manager.id, [{term: 'gochujang', replacedText: 'go to John'}]);
  const suggestion = await server.knex('glossarySuggestions').where({workspaceId: manager.id}).first('id');
  const group = (await manager.api.post('/trainee-groups').send({name: 'Night shift'}).expect(201)).body;
  const person = await createTrainee(manager);
  const [tag] = (
    await manager.api
      .put(`/sops/${sop.id}/tags`)
      .send({names: ['Line 1']})
      .expect(200)
  ).body.tags;
  return {
    tag,
    manager,
    trainee,
    colleague,
    invitee,
    invitation,
    suggestion,
    sop,
    assessment,
    attempt,
    draft,
    upload,
    group,
    person,
  };
}

/**
 * The rows of the access matrix, one for each operation of openapi.yaml.
 * - `access`: `public`; `user`, any signed-in user, for their own data; `invitee`; or the lowest role that may call it.
 * - `isOpenToTrainee`: the trainee who recorded the attempt may call it too.
 * - `isDestructive`: it leaves `resources` unfit for further calls, as every DELETE does.
 * - `body`: a valid one, with every field.
 */
export function getOperationRequests({manager, sop, assessment, attempt, draft, group, person}) {
  const {email} = manager;
  const verdicts = attempt.steps.map(({id}) => ({stepId: id, verdict: 'done'}));
  const step = {id: randomUUID(), title: 'Step', detail: '', caution: null, startSec: 1, endSec: 2, imageSec: 1};
  const sopFields = {title: 'Title', description: 'Text', purpose: 'Text', tools: ['Tool']};
  const publication = {baseRevision: 1, changeNote: 'Text', requiresRetraining: true};
  const trainee = {id: randomUUID(), traineeName: 'Trainee 01'};
  const details = {name: 'Trainee 02', externalId: 'E-2', email: 'trainee@example.com', groups: ['Day shift']};
  const terms = {method: 'video', dueOn: '2099-01-31', passMark: 70, timeZone: 'Europe/Paris'};
  const traineeIds = [assessment.traineeId];
  return {
    getHealth: {access: 'public'},
    requestSignInLink: {access: 'public', body: {email, language: 'en'}},
    verifySignIn: {access: 'public', body: {email, code: '00000000'}},
    signIn: {access: 'public', body: {email, password: 'long password'}},
    receiveAppleNotification: {access: 'public', body: {signedPayload: 'a.b.c'}},
    getInvite: {access: 'public'},
    acknowledgeInvite: {access: 'public', body: {revision: 1}},
    createAttempt: {
      access: 'public',
      body: {id: randomUUID(), inviteToken: assessment.inviteToken, revision: 1, markerSecs: [1]},
    },

    signOut: {access: 'user'},
    getCurrentUser: {access: 'author'},
    updateCurrentUser: {access: 'author', body: {displayName: 'Name', language: 'en'}},
    deleteCurrentUser: {access: 'user'},
    setPassword: {access: 'author', body: {password: 'long password', currentPassword: 'long password'}},
    submitReceipt: {access: 'admin', body: {platform: 'android', purchaseJson: '{}', signature: 'AAAA'}},
    listSops: {access: 'author'},
    createSop: {
      access: 'author',
      body: {id: randomUUID(), title: 'Title', description: 'Text', markerSecs: [1], outline: 'Step'},
    },
    listAssessments: {access: 'manager'},
    listTrainees: {access: 'manager'},
    listAttention: {access: 'manager'},
    getTrainingMatrix: {access: 'manager'},
    getTrainingTotals: {access: 'manager'},
    exportResults: {access: 'manager'},
    listOwnAttempts: {access: 'user'},

    listWorkspaces: {access: 'user'},
    updateWorkspace: {
      access: 'admin',
      body: {name: 'Name', requiresSecondApprover: false, glossary: ['Term'], timeZone: 'UTC'},
    },
    listMembers: {access: 'author'},
    updateMember: {access: 'admin', body: {role: 'manager'}},
    removeMember: {access: 'admin'},
    listInvitations: {access: 'admin'},
    createInvitation: {access: 'admin', body: {email: 'invitee@example.com', role: 'author'}},
    revokeInvitation: {access: 'admin'},
    listOwnInvitations: {access: 'user'},
    acceptInvitation: {access: 'invitee', isDestructive: true},
    declineInvitation: {access: 'invitee'},
    listGlossarySuggestions: {access: 'admin'},
    dismissGlossarySuggestion: {access: 'admin'},

    getSop: {access: 'author'},
    updateSop: {
      access: 'author',
      body: {...sopFields, documentNumber: 'WI-7', nextReviewOn: '2030-01-31', validityMonths: 12},
    },
    deleteSop: {access: 'manager'},
    saveSopSteps: {
      access: 'author',
      body: {...sopFields, baseRevision: 1, steps: [step], transcript: [{text: 'Text'}]},
    },
    listSopFrames: {access: 'author'},
    submitSop: {access: 'author', body: publication},
    returnSop: {access: 'author', body: {baseRevision: 1, comment: 'Text'}},
    reviewSop: {access: 'author', body: publication},
    archiveSop: {access: 'manager', isDestructive: true},
    unarchiveSop: {access: 'manager'},
    regenerateSop: {access: 'author'},
    previewOutline: {access: 'author', body: {outline: 'Step'}},
    applyOutline: {access: 'author', isDestructive: true, body: {baseRevision: 1, outline: 'Step'}},
    createReplacement: {
      access: 'author',
      isDestructive: true,
      body: {id: randomUUID(), sizeBytes: 1000, markerSecs: [1]},
    },
    listSopRevisions: {access: 'author'},
    getSopRevision: {access: 'author'},
    restoreSopRevision: {access: 'author', body: {baseRevision: 1}},
    shareSop: {access: 'author'},
    stopSharingSop: {access: 'author'},
    rotateSopLink: {access: 'author'},
    setSopTags: {access: 'author', body: {names: ['Line 1', 'Line 2']}},
    listTags: {access: 'author'},
    renameTag: {access: 'author', body: {name: 'LINE 1'}},
    deleteTag: {access: 'author'},
    shareTag: {access: 'author'},
    stopSharingTag: {access: 'author'},
    rotateTagLink: {access: 'author'},
    createUpload: {
      access: 'author',
      isDestructive: true,
      body: {id: randomUUID(), kind: 'sop', parentId: draft.id, sizeBytes: 1000},
    },
    discardUpload: {access: 'manager', isDestructive: true, body: {kind: 'sop', parentId: draft.id}},
    getUpload: {access: 'author'},
    deleteUpload: {access: 'author'},
    appendUploadChunk: {access: 'author', body: Buffer.from('abcd')},

    createTrainee: {access: 'manager', body: {id: randomUUID(), ...details, language: 'fr'}},
    getTrainee: {access: 'manager'},
    updateTrainee: {access: 'manager', body: {...details, language: 'fr', isActive: true}},
    eraseTrainee: {access: 'manager'},
    mergeTrainees: {access: 'manager', isDestructive: true, body: {sourceId: assessment.traineeId}},
    replacePersonalLink: {access: 'manager', isDestructive: true},
    revokePersonalLink: {access: 'manager'},
    listQualifications: {access: 'manager'},
    listTrainingRecords: {access: 'manager'},
    mailPersonalLinks: {access: 'manager', body: {traineeIds, groupId: group.id}},
    createPrintout: {access: 'manager', body: {type: 'cards', traineeId: person.id, groupId: group.id}},
    previewTraineeImport: {access: 'manager', body: Buffer.from('Trainee 03')},
    importTrainees: {access: 'manager', body: {items: [details], groups: ['Night shift'], language: 'fr'}},
    listTraineeGroups: {access: 'manager'},
    createTraineeGroup: {access: 'manager', body: {name: 'Late shift'}},
    updateTraineeGroup: {
      access: 'manager',
      body: {name: 'Nights', addTraineeIds: traineeIds, removeTraineeIds: [person.id]},
    },
    deleteTraineeGroup: {access: 'manager'},
    deleteGroupAssignment: {access: 'manager'},

    createAssignments: {access: 'manager', body: {sopIds: [sop.id], traineeIds, groupIds: [group.id], ...terms}},
    updateAssessment: {access: 'manager', body: {traineeId: assessment.traineeId, dueOn: terms.dueOn}},
    getChecklist: {access: 'manager'},
    recordObservation: {
      access: 'manager',
      body: {
        id: randomUUID(),
        revision: 1,
        verdicts: verdicts.map((verdict) => ({...verdict, comment: 'Text'})),
        managerNote: 'Note',
      },
    },
    listMissedSteps: {access: 'manager'},
    createAssessment: {access: 'manager', body: {...trainee, sopId: sop.id, ...terms}},
    createAssessments: {access: 'manager', body: {sopId: sop.id, passMark: 70, trainees: [trainee]}},
    getAssessment: {access: 'manager'},
    deleteAssessment: {access: 'manager'},
    renewInvite: {access: 'manager'},
    revokeInvite: {access: 'manager'},
    getAttempt: {access: 'manager', isOpenToTrainee: true},
    updateAttempt: {access: 'manager', body: {managerNote: 'Note', verdicts: [{...verdicts[0], comment: 'Text'}]}},
    deleteAttempt: {access: 'manager'},
    confirmAttempt: {access: 'manager'},
    reopenAttempt: {access: 'manager'},
    scoreAttemptManually: {access: 'manager', body: {verdicts}},
    retryAttempt: {access: 'manager'},
    shareAttempt: {access: 'manager', body: {includeMedia: true}},
    stopSharingAttempt: {access: 'manager'},
    rotateAttemptLink: {access: 'manager'},
  };
}

function fillPath(path, resources) {
  const {manager, colleague, invitation, suggestion, sop, tag, upload, assessment, attempt, group, person} = resources;
  const resourcesByPrefix = {
    workspaces: manager,
    me: invitation,
    sops: sop,
    tags: tag,
    uploads: upload,
    assessments: assessment,
    attempts: attempt,
    trainees: person,
    'trainee-groups': group,
  };
  const values = {
    id: resourcesByPrefix[path.split('/')[1]]?.id,
    userId: colleague.id,
    invitationId: invitation.id,
    suggestionId: suggestion.id,
    sopId: sop.id,
    revision: 1,
    token: assessment.inviteToken,
  };
  return path.replaceAll(/\{(\w+)\}/g, (_match, name) => values[name]);
}

/** Calls `operation` on `resources` through the supertest agent `api`. */
export function sendOperation(api, {method, path, operationId}, resources, body) {
  const request = api[method](fillPath(path, resources));
  const requestBody = body ?? getOperationRequests(resources)[operationId].body;
  if (Buffer.isBuffer(requestBody)) {
    request.set('Upload-Offset', 0).type('application/octet-stream');
  }
  return request.send(requestBody);
}
