/** Returns the options of a test that is skipped with `reason` unless `isMet`. Under `CI=true` it throws instead. */
export function requirePrerequisite(isMet, reason) {
  if (isMet) {
    return {};
  }
  if (process.env.CI === 'true') {
    throw new Error(reason);
  }
  return {skip: reason};
}
