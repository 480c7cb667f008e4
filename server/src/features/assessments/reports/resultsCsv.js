import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify';
import {selectAttempts} from '../attempts/queries.js';
import {fetchPage} from '../../../base/database/paging.js';
import {formatTimestamp, groupRows} from '../../../base/database/rows.js';
import {getLocalDate, getToday} from '../../../base/dates.js';
import {listAcknowledgementsByAssessment} from '../acknowledgements.js';
import {STATUS_SQL} from '../qualifications/status.js';
import {TRANSLATORS} from '../../../base/strings/translator.js';
import {selectAssessments} from '../assessments.js';

const BATCH_SIZE = 200;
const JOIN_STATUS = `
  cross join lateral (
    select ${STATUS_SQL} as qualification_status, valid_until::text from qualifications
    where (trainee_id, sop_id) = (assessments.trainee_id, assessments.sop_id)) qualification`;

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
  documentNumber: 'Document number',
  method: 'Method',
  assessorName: 'Assessor',
  completedOn: 'Date',
  externalId: 'External ID',
  dueOn: 'Due date',
  qualificationStatus: 'Training status',
  validUntil: 'Valid until',
};

const translate = TRANSLATORS.en;

function describeReview({reviewedAt, originalScore}) {
  if (reviewedAt) {
    return 'Confirmed';
  }
  return translate(originalScore === null ? 'result.manualUnconfirmed' : 'result.unreviewed');
}

function createAttemptCells(attempt, timeZone) {
  return {
    ...attempt,
    ...(attempt.status === 'scored'
      ? {outcomeText: translate(`outcome.${attempt.outcome}`), review: describeReview(attempt)}
      : {criticalMissCount: null}),
    errorText: attempt.errorCode && translate(`failure.${attempt.errorCode}`),
    currentText: attempt.isCurrent ? 'Yes' : 'No',
    reviewedAt: formatTimestamp(attempt.reviewedAt),
    createdAt: formatTimestamp(attempt.createdAt),
    assessorName: attempt.reviewedBy,
    completedOn: getLocalDate(attempt.createdAt, timeZone),
  };
}

function createAcknowledgementCells({revision, createdAt}, timeZone) {
  return {
    revision,
    status: 'acknowledged',
    createdAt: formatTimestamp(createdAt),
    completedOn: getLocalDate(createdAt, timeZone),
  };
}

async function* readRecords(knex, {workspaceId, timeZone}) {
  const today = getToday({timeZone});
  let cursor;
  do {
    const query = selectAssessments(knex)
      .joinRaw(JOIN_STATUS, {today})
      .where({'assessments.workspaceId': workspaceId})
      .select('qualificationStatus', 'validUntil');
    const page = await fetchPage(
      query,
      {cursor, limit: BATCH_SIZE},
      {columns: ['sopSequence', 'assessments.sequence']},
    );
    const assessmentIds = page.rows.map((assessment) => assessment.id);
    const attempts = await selectAttempts(knex).whereIn('assessmentId', assessmentIds).orderBy('number', 'desc');
    const attemptsByAssessment = groupRows(attempts, 'assessmentId');
    const acknowledgementsByAssessment = await listAcknowledgementsByAssessment(knex, page.rows);
    for (const {id, createdAt, ...assessmentCells} of page.rows) {
      const cellsOfResults =
        attemptsByAssessment.get(id)?.map((attempt) => createAttemptCells(attempt, timeZone)) ??
        acknowledgementsByAssessment.get(id)?.map((row) => createAcknowledgementCells(row, timeZone));
      yield* (cellsOfResults ?? [{status: 'no attempt'}]).map((cells) => ({...assessmentCells, ...cells}));
    }
    cursor = page.nextCursor;
  } while (cursor);
}

/** Streams the workspace's results. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export async function writeResultsCsv(knex, member, destination) {
  const csv = stringify({
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  await pipeline(readRecords(knex, member), csv, destination);
}
