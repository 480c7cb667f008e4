import {runMailJob} from '../base/mail/mailJob.js';
import {runDeletionJob} from '../base/storage/deletion.js';
import {sendResultMail} from '../features/assessments/attempts/resultMail.js';
import {runScoringJob} from '../features/assessments/attempts/scoringJob.js';
import {runGenerationJob} from '../features/sops/generationJob.js';
import {runConversionJob, runCutFootageJob} from '../features/videos/processing/conversionJob.js';

/** Tasks that take minutes and several cores. */
export function createVideoTasks(dependencies) {
  return {
    generateSop: (payload, helpers) => runGenerationJob(dependencies, payload, helpers),
    scoreAttempt: (payload, helpers) => runScoringJob(dependencies, payload, helpers),
  };
}

/** Encoding has its own slots, so that no steps or score wait for it. */
export function createConversionTasks(dependencies) {
  return {
    convertVideo: (payload, helpers) => runConversionJob(dependencies, payload, helpers),
    removeCutFootage: (payload, helpers) => runCutFootageJob(dependencies, payload, helpers),
  };
}

/** Tasks that must not wait behind video tasks. */
export function createShortTasks(dependencies) {
  return {
    sendMail: (payload) => runMailJob(dependencies, payload),
    deleteFiles: (payload, helpers) => runDeletionJob(dependencies, payload, helpers),
    sendResultMail: ({attemptId}) => sendResultMail(dependencies, attemptId),
  };
}
