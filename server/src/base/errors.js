/** HTTP status of each error code. openapi.yaml lists the same codes as `ErrorCode`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 400,
  invalid_code: 400,
  code_attempts_exhausted: 400,
  current_password_required: 400,
  sign_up_closed: 400,
  too_many_steps: 400,
  outline_too_long: 400,
  invalid_receipt: 400,
  purchase_pending: 400,
  purchase_revoked: 400,
  invalid_email: 400,
  due_date_passed: 400,
  too_many_assignments: 400,
  too_many_trainees: 400,
  import_empty: 400,
  import_unreadable: 400,
  import_name_column_missing: 400,
  import_too_large: 400,
  unauthenticated: 401,
  sop_limit_reached: 402,
  pro_plan_required: 402,
  not_found: 404,
  not_a_member: 404,
  role_required: 404,
  method_not_allowed: 405,
  id_conflict: 409,
  stale_revision: 409,
  revision_limit_reached: 409,
  sop_not_ready: 409,
  sop_processing: 409,
  sop_not_waiting: 409,
  sop_archived: 409,
  second_approver_required: 409,
  document_number_in_use: 409,
  last_admin: 409,
  already_member: 409,
  inviting_closed: 409,
  offset_mismatch: 409,
  video_exists: 409,
  video_missing: 409,
  video_converting: 409,
  attempt_limit_reached: 409,
  attempt_not_scored: 409,
  attempt_not_failed: 409,
  verdicts_need_review: 409,
  purchase_in_use: 409,
  external_id_in_use: 409,
  group_name_in_use: 409,
  trainee_name_ambiguous: 409,
  trainee_inactive: 409,
  trainee_limit_reached: 409,
  group_limit_reached: 409,
  tag_name_in_use: 409,
  tag_limit_reached: 409,
  tag_full: 409,
  wrong_method: 409,
  body_too_large: 413,
  chunk_too_large: 413,
  video_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  too_many_uploads: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  store_unavailable: 503,
  storage_full: 507,
};

/** An SOP's `errorMessage`, in the user's words, for each failure code that an SOP can have. */
export const SOP_FAILURE_MESSAGES = {
  not_a_video: 'This file is not a video, or it is damaged',
  video_unsupported: "This video's format is not supported",
  video_truncated: 'The video file is incomplete: its end is missing',
  video_too_short: 'The video is shorter than 5 seconds',
  video_too_long: 'The video is longer than 20 minutes',
  upload_expired: 'The upload was never finished',
  generation_failed: "Couldn't build steps from this video",
  processing_failed: 'Something went wrong while processing this video',
};

export class ApiError extends Error {
  /**
   * @param {keyof ERROR_STATUSES} code
   * @param {string} message Technical text that names the parameter and its value.
   * @param {object} [details] Further fields of the response body.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Returns `value`, or throws 404 with a message about `resourceName` when there is none. */
export function requireFound(value, resourceName) {
  if (!value) {
    throw new ApiError('not_found', `${resourceName} does not exist`);
  }
  return value;
}
