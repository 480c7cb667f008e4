import {QueryLoader} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAttempt} from '../queries';
import {RemarkForm} from './RemarkForm';
import {StepHeading} from './StepHeading';
import {getManagerComment, listStepResults} from './stepResults';

const MAX_COMMENT_LENGTH = 1000;

/** The manager's comment on the step at `params.index`. */
export function CommentScreen({route: {params}}) {
  const {getText} = useLocale();
  const title = getText('assessments.result.commentTitle', {number: params.index + 1});
  return (
    <QueryLoader result={useAttempt(params.attemptId)} title={title}>
      {(attempt) => (
        <CommentForm attemptId={attempt.id} title={title} stepResult={listStepResults(attempt)[params.index]} />
      )}
    </QueryLoader>
  );
}

function CommentForm({attemptId, title, stepResult}) {
  const {getText} = useLocale();
  const {stepId, verdict} = stepResult;
  return (
    <RemarkForm
      attemptId={attemptId}
      title={title}
      label={getText('assessments.result.commentLabel')}
      hint={getText('assessments.result.commentHint')}
      initialText={getManagerComment(stepResult)}
      maxLength={MAX_COMMENT_LENGTH}
      createChanges={(text) => ({verdicts: [{stepId, verdict, comment: text || null}]})}
    >
      <StepHeading {...stepResult} />
    </RemarkForm>
  );
}
