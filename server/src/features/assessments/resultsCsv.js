import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify';
import {selectAttempts} from './attempts/queries.js';
import {fetchPage} from '../../base/database/paging.js';
import {formatTimestamp, groupRows} from '../../base/database/rows.js';
import {TRANSLATORS} from '../../base/strings/translator.js';
import {selectAssessments} from './assessments.js';

const BATCH_SIZE = 200;

const COLUMNS = {
  sopTitle: 'SOP',
  traineeName: 'Trainee',
  passMark: 'Pass mark',
  number: 'Attempt',
  revision: 'SOP revision',
  status: 'Status',
  score: 'Score',
  outcomeText: 'Outcome',
  criticalMissCount: 'Critical steps not done',
  review: 'Review',
  reviewedBy: 'Reviewed by',
  reviewedAt: 'Reviewed at',
  createdAt: 'Submitted at',
  summary: 'Summary',
  managerNote: 'Note',
  errorCode: 'Reason for no score',
  errorText: 'Reason in words',
  outcome: 'Outcome code',
  currentText: 'Current result',
};

const translate = TRANSLATORS.en;

function describeReview({reviewedAt, originalScore}) {
  if (reviewedAt) {
    return 'Confirmed';
  }
  return translate(originalScore === null ? 'result.manualUnconfirmed' : 'result.unreviewed');
}

function createAttemptCells(attempt) {
  return {
    ...attempt,
    ...(attempt.status === 'scored'
      ? {outcomeText: translate(`outcome.${attempt.outcome}`), review: describeReview(attempt)}
      : {criticalMissCount: null}),
    errorText: attempt.errorCode && translate(`failure.${attempt.errorCode}`),
    currentText: attempt.isCurrent ? 'Yes' : 'No',
    reviewedAt: formatTimestamp(attempt.reviewedAt),
    createdAt: formatTimestamp(attempt.createdAt),
  };
}

async function* readRecords(knex, workspaceId) {
  let cursor;
  do {
    const query = selectAssessments(knex).where({'assessments.workspaceId': workspaceId});
    const page = await fetchPage(
      query,
      {cursor, limit: BATCH_SIZE},
      {columns: ['sopSequence', 'assessments.sequence']},
    );
    const assessmentIds = page.rows.map((assessment) => assessment.id);
    const attempts = await selectAttempts(knex).whereIn('assessmentId', assessmentIds).orderBy('number', 'desc');
    const attemptsByAssessment = groupRows(attempts, 'assessmentId');
    for (const {id, sopTitle, traineeName, passMark} of page.rows) {
      const cellsOfAttempts = attemptsByAssessment.get(id)?.map(createAttemptCells) ?? [{status: 'no attempt'}];
      yield* cellsOfAttempts.map((cells) => ({sopTitle, traineeName, passMark, ...cells}));
    }
    cursor = page.nextCursor;
  } while (cursor);
}

/** Streams the workspace's results. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export async function writeResultsCsv(knex, workspaceId, destination) {
  const csv = stringify({
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  await pipeline(readRecords(knex, workspaceId), csv, destination);
}
