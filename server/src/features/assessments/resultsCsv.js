import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify';
import {listAttemptsByAssessment} from './attempts/queries.js';
import {fetchPage} from '../../base/database/paging.js';
import {formatTimestamp} from '../../base/database/rows.js';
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
  outcome: 'Outcome',
  criticalMissCount: 'Critical steps not done',
  review: 'Review',
  reviewedBy: 'Reviewed by',
  reviewedAt: 'Reviewed at',
  createdAt: 'Submitted at',
  summary: 'Summary',
  managerNote: 'Note',
  errorCode: 'Reason for no score',
};

/** A spreadsheet filter on "Passed" must not include a doubtful result. */
function describeOutcome({passed, needsReview}) {
  const outcome = passed ? 'Passed' : 'Not passed';
  return needsReview ? `${outcome}, needs review` : outcome;
}

function createAttemptCells(attempt) {
  const isScored = attempt.status === 'scored';
  return {
    ...attempt,
    ...(isScored
      ? {outcome: describeOutcome(attempt), review: attempt.reviewedAt ? 'Confirmed' : 'AI result, not yet reviewed'}
      : {criticalMissCount: null}),
    reviewedAt: formatTimestamp(attempt.reviewedAt),
    createdAt: formatTimestamp(attempt.createdAt),
  };
}

async function* readRecords(knex, creatorId) {
  let cursor;
  do {
    const query = selectAssessments(knex).where({creatorId});
    const page = await fetchPage(
      query,
      {cursor, limit: BATCH_SIZE},
      {columns: ['sopSequence', 'assessments.sequence']},
    );
    const assessmentIds = page.rows.map((assessment) => assessment.id);
    const attemptsByAssessment = await listAttemptsByAssessment(knex, assessmentIds, [
      'summary',
      'managerNote',
      'reviewedBy',
    ]);
    for (const {id, sopTitle, traineeName, passMark} of page.rows) {
      const cellsOfAttempts = attemptsByAssessment.get(id)?.map(createAttemptCells) ?? [{status: 'no attempt'}];
      yield* cellsOfAttempts.map((cells) => ({sopTitle, traineeName, passMark, ...cells}));
    }
    cursor = page.nextCursor;
  } while (cursor);
}

/** Streams the account's results. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export async function writeResultsCsv(knex, creatorId, destination) {
  const csv = stringify({
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  await pipeline(readRecords(knex, creatorId), csv, destination);
}
