/** An envalid reporter that throws one Error naming each missing or invalid variable. */
export function throwOnInvalidSettings({errors}) {
  const problems = Object.entries(errors).map(
    ([name, error]) => `${name}: ${error.name === 'EnvMissingError' ? 'is required' : error.message}`,
  );
  if (problems.length > 0) {
    throw new Error(`Invalid settings:\n${problems.join('\n')}`);
  }
}
