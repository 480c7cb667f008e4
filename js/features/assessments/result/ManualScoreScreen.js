import {useForm} from 'react-hook-form';
import {scoreAttemptManually} from '../../../base/api/attempts';
import {FormScreen, QueryLoader} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAttempt, useAttemptMutation} from '../queries';
import {TraineeVideo} from './TraineeVideo';
import {createVerdictValues, MissingVerdictsBanner, parseVerdictValues, VerdictFields} from './VerdictFields';

export function ManualScoreScreen({route: {params}}) {
  const {getText} = useLocale();
  const result = useAttempt(params.attemptId);
  return (
    <QueryLoader result={result} title={getText('assessments.manual.title')}>
      {(attempt) => <ManualScoreForm attempt={attempt} onRefreshUrl={result.refetch} />}
    </QueryLoader>
  );
}

function ManualScoreForm({attempt, onRefreshUrl}) {
  const {getText} = useLocale();
  const form = useForm({defaultValues: createVerdictValues(attempt.steps)});
  const scoring = useAttemptMutation(attempt.id, scoreAttemptManually);
  return (
    <FormScreen
      isModal
      title={getText('assessments.manual.title')}
      form={form}
      submitLabel={getText('assessments.result.confirm')}
      saveValues={(values) => scoring.mutateAsync(parseVerdictValues(values))}
      pinnedContent={<TraineeVideo attempt={attempt} onRefreshUrl={onRefreshUrl} isPinned />}
      notice={<MissingVerdictsBanner errors={form.formState.errors} />}
    >
      <VerdictFields form={form} steps={attempt.steps} />
    </FormScreen>
  );
}
