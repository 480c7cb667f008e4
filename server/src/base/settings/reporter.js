class InvalidSettingsError extends Error {
  /** @param {string[]} problems One line for each missing or invalid variable. */
  constructor(problems) {
    super(`Invalid settings:\n${problems.join('\n')}`);
    this.name = 'InvalidSettingsError';
    this.problems = problems;
  }
}

/** An envalid reporter that throws one Error naming each missing or invalid variable. */
export function throwOnInvalidSettings({errors}) {
  const problems = Object.entries(errors).map(
    ([name, error]) => `${name}: ${error.name === 'EnvMissingError' ? 'is required' : error.message}`,
  );
  if (problems.length > 0) {
    throw new InvalidSettingsError(problems);
  }
}

/** Returns the result of each reader for `environment`, or throws one Error with the problems of all readers. */
export function readAllSettings(environment, readers) {
  const results = [];
  const problems = [];
  for (const readSettings of readers) {
    try {
      results.push(readSettings(environment));
    } catch (error) {
      if (!(error instanceof InvalidSettingsError)) {
        throw error;
      }
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) {
    throw new InvalidSettingsError(problems);
  }
  return results;
}
