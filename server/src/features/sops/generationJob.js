import {runProcessingJob} from '../videos/processing/processingJob.js';
import {loadRecording} from '../videos/recordings.js';
import {rejectUpload} from '../videos/uploads/ingestion.js';
import {findVideo} from '../videos/videos.js';
import {getGlossary} from '../workspaces/glossary.js';
import {findSop, listSteps} from './queries.js';
import {cancelReplacement} from './replacement.js';
import {appendRevision} from './revisions.js';
import {createSteps} from './steps.js';

async function alignSteps(analysis, steps, {recording, signal}) {
  const clips = await analysis.alignOutline({steps, recording, signal});
  return steps.map((step, index) => ({
    ...step,
    ...clips[index],
    needsReview: step.needsReview || clips[index].needsReview,
  }));
}

/** A purpose and tools that the analysis wrote are not kept beside the author's own steps. */
function getOutlinedContent({introduction, steps}, latest) {
  const previous = latest.revision > 0 && !latest.isAiDraft ? latest : {purpose: '', tools: []};
  return {
    source: 'outlined',
    isAiDraft: false,
    purpose: introduction || previous.purpose,
    tools: previous.tools,
    steps,
  };
}

/** The latest revision without anything that belongs to its video. */
async function getReplacedContent(knex, {id: sopId, revision, isAiDraft, purpose, tools}) {
  const steps = (await listSteps(knex, sopId, revision)).map(
    ({id, title, detail, caution, isCritical, needsReview}) => ({id, title, detail, caution, isCritical, needsReview}),
  );
  return {source: 'replaced', isAiDraft, purpose, tools, steps};
}

const isReplacing = (sop, latest) => latest.revision > 0 && sop.videoId !== latest.videoId;

/** Returns the content of the next revision: the aligned outline, the steps aligned to a new video, or generated steps. */
async function createContent({analysis, knex}, sop, request) {
  const latest = await findSop(knex, sop.id);
  if (!sop.outline && !isReplacing(sop, latest)) {
    const {purpose, tools, steps} = await analysis.generateSop({
      title: sop.title,
      description: sop.description,
      ...request,
    });
    return {source: 'generated', isAiDraft: true, purpose, tools, steps};
  }
  const content = sop.outline ? getOutlinedContent(sop.outline, latest) : await getReplacedContent(knex, latest);
  return {...content, steps: await alignSteps(analysis, content.steps, request)};
}

async function saveContent(transaction, sop, content) {
  const {videoId, title, description} = sop;
  const steps = createSteps(content.steps, await findVideo(transaction, videoId));
  const author = {userId: sop.requesterId, displayName: sop.requesterName};
  await appendRevision(transaction, sop, {...content, author, videoId, title, description, steps});
}

/**
 * A new video that was not stored is rejected, so its sender keeps it. One that was stored has left the sender, so it
 * gets its revision without clips.
 */
async function settleFailedReplacement(transaction, sopId, errorCode) {
  const sop = await transaction('sops').where({id: sopId}).first();
  const latest = await findSop(transaction, sopId);
  if (!isReplacing(sop, latest)) {
    return;
  }
  if (sop.videoId === null) {
    await rejectUpload(transaction, {kind: 'sop', parentId: sopId}, errorCode);
    await cancelReplacement(transaction, sop, latest.videoId);
  } else {
    const content = await getReplacedContent(transaction, latest);
    await saveContent(transaction, sop, {
      ...content,
      steps: content.steps.map((step) => ({...step, needsReview: true})),
    });
  }
}

/** The `generateSop` task. It appends a revision, and changes no earlier one. */
export function runGenerationJob(dependencies, payload, helpers) {
  const {knex} = dependencies;

  async function getSpeechContext({title, description, workspaceId}) {
    return {title, description, terms: await getGlossary(knex, workspaceId)};
  }

  async function createRevision(run, sop) {
    const recording = await loadRecording(dependencies, run, sop.videoId);
    const upload = await knex('uploads').where({assetId: sop.videoId}).first('markerSecs');
    const markerSecs = upload.markerSecs ?? sop.markerSecs;
    const content = await createContent(dependencies, sop, {recording: {...recording, markerSecs}, signal: run.signal});
    await run.commit((transaction, currentSop) => saveContent(transaction, currentSop, content));
  }

  return runProcessingJob(dependencies, {
    kind: 'sop',
    payload,
    helpers,
    getSpeechContext,
    analyze: createRevision,
    onFailure: (transaction, errorCode) => settleFailedReplacement(transaction, payload.id, errorCode),
  });
}
