import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {scoreAttemptManually} from '../../../base/api/attempts';
import {Banner, Button, Card, FormScreen, QueryLoader, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {useAttempt, useAttemptMutation} from '../queries';
import {StepHeading} from './StepHeading';
import {TraineeVideo} from './TraineeVideo';
import {VerdictPicker} from './VerdictPicker';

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
  const form = useForm({defaultValues: Object.fromEntries(attempt.steps.map((step) => [step.id, '']))});
  const scoring = useAttemptMutation(attempt.id, scoreAttemptManually);
  const missingCount = Object.keys(form.formState.errors).length;
  const saveVerdicts = (values) =>
    scoring.mutateAsync(Object.entries(values).map(([stepId, verdict]) => ({stepId, verdict})));

  function markRemainingSteps() {
    for (const {id} of attempt.steps.filter((step) => !form.getValues(step.id))) {
      form.setValue(id, 'done', {shouldDirty: true, shouldValidate: true});
    }
  }

  return (
    <FormScreen
      isModal
      title={getText('assessments.manual.title')}
      form={form}
      submitLabel={getText('assessments.result.confirm')}
      saveValues={saveVerdicts}
      pinnedContent={<TraineeVideo attempt={attempt} onRefreshUrl={onRefreshUrl} isPinned />}
      notice={
        missingCount > 0 && (
          <Banner isAlert tone="error" message={getText('assessments.manual.missingCount', {count: missingCount})} />
        )
      }
    >
      {attempt.steps.map((step) => (
        <StepVerdictField key={step.id} control={form.control} step={step} />
      ))}
      <Button
        label={getText('assessments.manual.markRestDone')}
        icon="check-all"
        variant="tonal"
        onPress={markRemainingSteps}
      />
    </FormScreen>
  );
}

function StepVerdictField({control, step}) {
  const {getText} = useLocale();
  const {field, fieldState} = useController({control, name: step.id, rules: {required: true}});
  return (
    <Card style={styles.card}>
      <StepHeading index={step.index} title={step.title} />
      <VerdictPicker label={step.title} value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Text variant="small" color="error">
          {getText('assessments.manual.verdictRequired')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.md, padding: 14}});
