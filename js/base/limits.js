export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 20 * 60;
export const MAX_UPLOAD_BYTES = 500 * 1024 * 1024;
export const MAX_STEP_COUNT = 60;
