import {MAX_DURATION_SEC, MIN_DURATION_SEC} from '../../base/limits';

// The glasses check their time limit once a second. The server allows the same excess.
const DURATION_TOLERANCE_SEC = 2;

/** Returns `too_short`, `too_long` or null. A file of unknown duration is measured after its import. */
export function getDurationErrorCode({durationSec}) {
  if (durationSec === null) {
    return null;
  }
  if (durationSec < MIN_DURATION_SEC) {
    return 'too_short';
  }
  return durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC ? 'too_long' : null;
}
