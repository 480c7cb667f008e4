/**
 * Removes the videos, frames and words of the attempts that a user recorded. A score stays with its verdicts, as the
 * employer's record; an attempt without one is deleted. The analyzer's comments go too, because they quote the trainee.
 */
export async function eraseTraineeRecordings(transaction, traineeUserId) {
  await transaction('attempts').where({traineeUserId}).whereNot({status: 'scored'}).delete();
  const attempts = await transaction('attempts').where({traineeUserId}).update({includeMedia: false}, ['id']);
  const ids = attempts.map(({id}) => id);
  await transaction('stepVerdicts')
    .whereIn('attemptId', ids)
    .whereNotNull('originalVerdict')
    .update({quote: null, facts: null, originalComment: '', traineeFrameSec: null});
  // This deletes the video with its captions, and a trigger enqueues the deletion of its files.
  await transaction('uploads').whereIn('attemptId', ids).delete();
}
