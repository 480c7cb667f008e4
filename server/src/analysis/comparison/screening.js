// Decides whether an attempt can be scored at all, and which of its narration and picture can be used.
import {AnalysisError} from '../../base/AnalysisError.js';
import {isCopyOfReference} from './copyDetection.js';
import {scoreRelevance} from './narration/relevance.js';
import {hasActivity, measureSceneSimilarity} from './picture/scene.js';
import {computeQuantile} from './selection.js';

const MIN_BRIGHTNESS = 0.08;
const MIN_SCENE_SIMILARITY = 0.38;
// Relevance is in log odds. Between these two limits an attempt is scored, and every verdict needs review.
const MIN_RELEVANCE = 0.5;
const MIN_CERTAIN_RELEVANCE = 3;
// A loose paraphrase cannot show that this is the right job, but it still helps once the picture has shown that.
const MIN_USEFUL_RELEVANCE = -3;
const MIN_SEEN_SHARE = 0.5;

/**
 * @typedef {object} Sources What the attempt has, and what of it is about this procedure.
 * @property {boolean} hasNarration
 * @property {boolean} isOnTopic The narration alone shows that this is the right procedure.
 * @property {boolean} mayBeUnrelated Neither the narration nor the picture shows that beyond doubt.
 * @property {boolean} usesNarration
 * @property {boolean} hasPicture
 * @property {boolean} usesPicture
 * @property {boolean} hasOtherLanguage A narration is not in English, so negations and conflicts would go unnoticed.
 */

const getLanguage = ({transcript, language}) => (transcript.length > 0 && language) || 'en';

function isDark({frames}) {
  const brightnesses = frames.map(({brightness}) => brightness);
  return frames.length > 0 && computeQuantile(brightnesses, 0.75) < MIN_BRIGHTNESS;
}

/**
 * The checks that hold for any analyzer.
 * @throws {AnalysisError} video_is_reference, video_too_dark or video_still.
 */
export async function assertUsableAttempt({reference, attempt}) {
  if (await isCopyOfReference(reference, attempt)) {
    throw new AnalysisError(
      'video_is_reference',
      'the speech or the frames of the attempt equal those of the reference',
    );
  }
  // Some work is done in the dark. Then the expert's video is dark too.
  if (isDark(attempt) && !isDark(reference)) {
    throw new AnalysisError('video_too_dark', `brightness is below ${MIN_BRIGHTNESS} in most frames of the attempt`);
  }
  // Some work hardly changes the picture, such as typing on a screen. Then the expert's video is still too.
  if (attempt.frames.length > 0 && !hasActivity(attempt.frames) && hasActivity(reference.frames)) {
    throw new AnalysisError('video_still', 'the frames of the attempt show no activity');
  }
}

/**
 * @returns {Promise<Sources>} At least one source is used.
 * @throws {AnalysisError} video_is_reference, video_too_dark, video_still, video_unusable or video_unrelated.
 */
export async function screenAttempt({reference, attempt, procedure, statements, model}) {
  await assertUsableAttempt({reference, attempt});
  const canComparePicture = hasActivity(reference.frames) && hasActivity(attempt.frames);
  if (statements.length === 0 && !canComparePicture) {
    const message = `no narration (narrationStatus ${attempt.narrationStatus}) and no activity in the frames can be compared`;
    throw new AnalysisError('video_unusable', message);
  }
  const sceneSimilarity = canComparePicture ? measureSceneSimilarity(reference.frames, attempt.frames) : 0;
  const relevance = scoreRelevance(statements, procedure, model);
  // Words in another language than the expert's match nothing, whatever they are about.
  const isComparable = getLanguage(attempt) === getLanguage(reference) || relevance >= MIN_RELEVANCE;
  if (relevance < MIN_RELEVANCE && sceneSimilarity < MIN_SCENE_SIMILARITY) {
    throw new AnalysisError(
      isComparable || statements.length === 0 ? 'video_unrelated' : 'video_unusable',
      `relevance ${relevance.toFixed(2)} is below ${MIN_RELEVANCE}, ` +
        `and sceneSimilarity ${sceneSimilarity.toFixed(2)} is below ${MIN_SCENE_SIMILARITY}`,
    );
  }
  return {
    hasNarration: statements.length > 0 && isComparable,
    hasOtherLanguage:
      statements.length > 0 && [attempt, reference].some((recording) => getLanguage(recording) !== 'en'),
    isOnTopic: relevance >= MIN_RELEVANCE,
    mayBeUnrelated: relevance < MIN_CERTAIN_RELEVANCE && sceneSimilarity < MIN_SCENE_SIMILARITY,
    usesNarration: isComparable && relevance >= MIN_USEFUL_RELEVANCE,
    hasPicture: attempt.frames.length > 0,
    usesPicture: sceneSimilarity >= MIN_SCENE_SIMILARITY,
  };
}

/**
 * Another job at the same bench looks like the expert's video as a whole. So unless the narration is on topic, the
 * picture must show a step, and half of the steps if the trainee talks about something else.
 * @throws {AnalysisError} video_unrelated.
 */
export function assertStepsShown(visualMatches, {hasNarration, isOnTopic}) {
  const seenCount = visualMatches.filter((visualMatch) => visualMatch?.isSeen).length;
  const minSeenCount = hasNarration ? MIN_SEEN_SHARE * visualMatches.length : 1;
  if (!isOnTopic && seenCount < minSeenCount) {
    const message = `no narration is about the procedure, and the frames show ${seenCount} of ${visualMatches.length} steps`;
    throw new AnalysisError('video_unrelated', message);
  }
}

/** The picture of another job in a similar setting resembles up to half of the steps by chance. */
export function mayMatchByChance(visualMatches) {
  const matches = visualMatches.filter(Boolean);
  return matches.length > 0 && matches.filter(({isSeen}) => isSeen).length <= MIN_SEEN_SHARE * matches.length;
}
