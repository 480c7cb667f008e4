import {getClip} from '../../../base/components/video';

/** Merges each verdict of an attempt with its step, and adds the clip of each video, or null. */
export function listStepResults({steps, verdicts}) {
  return verdicts.map((verdict, index) => ({
    ...steps[index],
    ...verdict,
    expertClip: getClip(steps[index]),
    traineeClip: getClip({startSec: verdict.traineeSec, endSec: verdict.traineeEndSec}),
  }));
}

export const isDoneWell = ({verdict, needsReview}) => verdict === 'done' && !needsReview;
export const isUnconfirmed = ({verdict, needsReview}) => verdict === 'done' && needsReview;

/** Splits steps into "Needs work", "Not yet certain" and "Done well", and omits an empty group. */
export function groupByVerdict(stepResults) {
  return [
    {titleKey: 'assessments.result.needsWork', items: stepResults.filter(({verdict}) => verdict !== 'done')},
    {titleKey: 'assessments.result.unconfirmed', items: stepResults.filter(isUnconfirmed)},
    {titleKey: 'assessments.result.doneWell', items: stepResults.filter(isDoneWell)},
  ].filter((group) => group.items.length > 0);
}

/** Returns the comment if the manager wrote it, and otherwise an empty string. */
export function getManagerComment({comment, originalComment}) {
  return comment === originalComment ? '' : comment;
}
