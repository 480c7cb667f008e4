import uuid from 'react-native-uuid';
import {createAssessmentRecord, createAttemptRecord, createScoredFields} from '../backend/records';

export function addAssessment(backend, {sop = backend.addSop(), traineeName = 'Trainee 07'} = {}) {
  const assessment = createAssessmentRecord(sop, {traineeName});
  backend.assessments.set(assessment.id, assessment);
  return assessment;
}

/** Adds the assessment's newest attempt, which is uploading unless `fields` say otherwise. */
export function addAttempt(backend, assessment, fields) {
  const sop = backend.sops.get(assessment.sopId);
  const attempt = {...createAttemptRecord({id: uuid.v4(), assessment, sop}), ...fields};
  backend.attempts.set(attempt.id, attempt);
  assessment.attempts.unshift(attempt);
  return attempt;
}

/** Adds an unconfirmed attempt with the verdicts done, done, partly and missed. */
export function addScoredAttempt(backend, assessment, fields) {
  const attempt = addAttempt(backend, assessment);
  return Object.assign(attempt, createScoredFields(attempt), fields);
}

/** The invite of `assessment`, with the feedback of its attempts. */
export function createInvite(backend, assessment, fields) {
  const attempts = assessment.attempts.map((attempt) => ({
    ...attempt,
    feedback: attempt.verdicts.map((verdict, index) => ({...attempt.steps[index], ...verdict})),
  }));
  const terms = {managerName: 'Demo Manager', remainingAttemptCount: 5, isScoringAvailable: true};
  return {...backend.sops.get(assessment.sopId), ...assessment, ...terms, attempts, ...fields};
}
