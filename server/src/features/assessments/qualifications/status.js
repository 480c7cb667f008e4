// The only definition of a trainee's status on an SOP. `computeQualification` gives what is stored. The two parts that
// change at midnight, expiry and being overdue, compare its dates with today's in the SQL below.
import {addToDate, getLocalDate} from '../../../base/dates.js';

export const STATUSES = ['not_started', 'to_review', 'qualified', 'not_qualified', 'retraining_required', 'expired'];

// For a query on `qualifications`, with the binding `today`. The last day of each period still counts.
export const STATUS_SQL = "case when valid_until < :today then 'expired' else qualifications.status end";
export const IS_OVERDUE_SQL = 'coalesce(qualifications.is_active and qualifications.due_on < :today, false)';

/**
 * A scored attempt or an acknowledgement. An acknowledgement is a confirmed pass.
 * @typedef {{isPass: boolean, revision: number, completedAt: Date, confirmedAt: Date|null}} Result
 */

function getStoredStatus(latestResult, retrainingRevision) {
  if (!latestResult) {
    return 'not_started';
  }
  if (!latestResult.confirmedAt) {
    return 'to_review';
  }
  if (!latestResult.isPass) {
    return 'not_qualified';
  }
  return latestResult.revision < retrainingRevision ? 'retraining_required' : 'qualified';
}

/**
 * @param {object} facts
 * @param {{dueOn: string|null, assignedAt: Date}} facts.assessment The trainee's newest assessment of the SOP.
 * @param {Result[]} facts.results Of all their assessments of the SOP, oldest first.
 * @param {number} facts.retrainingRevision The last revision that was published with `requiresRetraining`, or 0.
 * @param {number|null} facts.validityMonths
 * @param {string|null} facts.timeZone
 * @returns {{status: string, validUntil: string|null, dueOn: string|null}}
 */
export function computeQualification({assessment, results, retrainingRevision, validityMonths, timeZone}) {
  const latestResult = results.at(-1);
  const status = getStoredStatus(latestResult, retrainingRevision);
  const canExpire = status === 'qualified' && validityMonths !== null;
  // A due date is met once, so retraining later is not overdue. Nor is a trainee late who waits for a review.
  // The time of the confirmation counts, so a result that awaited review when the date was set meets it too.
  const isDueDateMet = results.some(
    ({isPass, confirmedAt}) => isPass && confirmedAt !== null && confirmedAt >= assessment.assignedAt,
  );
  return {
    status,
    validUntil: canExpire
      ? addToDate(getLocalDate(latestResult.completedAt, timeZone), {months: validityMonths})
      : null,
    dueOn: isDueDateMet || status === 'to_review' ? null : assessment.dueOn,
  };
}
