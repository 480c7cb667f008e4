import {AnalysisError} from '../base/AnalysisError.js';
import {InvalidOutputError} from './InvalidOutputError.js';

const MAX_RUN_COUNT = 2;

export const GENERATION_FAILURE = {code: 'generation_failed', message: "Couldn't build steps from this video"};
export const COMPARISON_FAILURE = {code: 'comparison_failed', message: "Couldn't score this video"};

/**
 * Calls `analyze`, and once more, with the reason, if it throws `InvalidOutputError`. Any other error passes through.
 * @throws {AnalysisError} With the code and message of `failure`, after the second invalid output.
 */
export async function retryInvalidOutput(analyze, {failure, logger}) {
  let previousError;
  for (let runNumber = 1; runNumber <= MAX_RUN_COUNT; runNumber++) {
    try {
      return await analyze(previousError?.message);
    } catch (error) {
      if (!(error instanceof InvalidOutputError)) {
        throw error;
      }
      logger?.warn({runNumber, reason: error.message}, 'analyzer output is invalid');
      previousError = error;
    }
  }
  throw new AnalysisError(failure.code, failure.message, {cause: previousError});
}
