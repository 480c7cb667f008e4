/** Formats `durationSec` as m:ss. The server's templates use it too. */
export function formatDuration(durationSec) {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
