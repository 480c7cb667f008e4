export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 20 * 60;
export const DURATION_TOLERANCE_SEC = 2;
export const MAX_SIZE_BYTES = 500 * 1024 * 1024;
