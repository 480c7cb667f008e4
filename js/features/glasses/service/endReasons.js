// No message says why the glasses stopped, so the reason is inferred from the limits at which their firmware stops.
import {MAX_DURATION_SEC} from '../../../base/limits';

// They stop below 15%, and the last report can be 30 seconds old.
const MAX_EMPTY_BATTERY_PERCENT = 16;
const LIMIT_TOLERANCE_SEC = 5;
// They stop when only their reserve of 4 GiB is free.
const MAX_FULL_STORAGE_FREE_BYTES = (4096 + 100) * 1024 * 1024;

/** Why a recording that nobody stopped has just ended, as far as the BLE link shows it; otherwise undefined. */
export function inferEndReason({startedAtMs}, {batteryPercent}) {
  if ((Date.now() - startedAtMs) / 1000 >= MAX_DURATION_SEC - LIMIT_TOLERANCE_SEC) {
    return 'limit';
  }
  return batteryPercent <= MAX_EMPTY_BATTERY_PERCENT ? 'battery_low' : undefined;
}

/** The `endReason` of the recording's draft. Only the hotspot reports the free space. */
export async function fetchEndReason({endReason, wasInterrupted}, fileClient) {
  if (endReason) {
    return endReason;
  }
  const {freeBytes} = await fileClient.fetchStorage();
  if (freeBytes <= MAX_FULL_STORAGE_FREE_BYTES) {
    return 'storage_full';
  }
  return wasInterrupted ? 'interrupted' : 'stopped';
}
