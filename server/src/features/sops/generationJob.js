import {runProcessingJob} from '../videos/processing/processingJob.js';
import {loadRecording} from '../videos/recordings.js';
import {findVideo} from '../videos/videos.js';
import {getGlossary} from '../workspaces/glossary.js';
import {appendRevision} from './revisions.js';
import {createSteps} from './steps.js';

/** The `generateSop` task. The current steps are replaced only when it succeeds. */
export function runGenerationJob(dependencies, payload, helpers) {
  const {analysis, knex} = dependencies;

  async function getSpeechContext({title, description, workspaceId}) {
    return {title, description, terms: await getGlossary(knex, workspaceId)};
  }

  async function generateRevision(run, {title, description, videoId, markerSecs}) {
    const recording = await loadRecording(dependencies, run, videoId);
    const generated = await analysis.generateSop({
      title,
      description,
      recording: {...recording, markerSecs},
      signal: run.signal,
    });
    const steps = createSteps(generated.steps, await findVideo(knex, videoId));
    await run.commit((transaction, sop) =>
      appendRevision(transaction, sop, {
        source: 'generated',
        author: {userId: sop.requesterId, displayName: sop.requesterName},
        videoId,
        isAiDraft: true,
        title: sop.title,
        description: sop.description,
        purpose: generated.purpose,
        tools: generated.tools,
        steps,
      }),
    );
  }

  return runProcessingJob(dependencies, {kind: 'sop', payload, helpers, getSpeechContext, analyze: generateRevision});
}
