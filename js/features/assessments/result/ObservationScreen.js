import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {createObservation} from '../../../base/api/assessments';
import {Column, FormField, FormScreen, ProgressBar, QueryLoader, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useKeepAwake} from '../../../base/platform/useKeepAwake';
import {useServices} from '../../../base/ServicesContext';
import {SPACING} from '../../../base/theme';
import {useTrainingRefresh} from '../../trainees/queries';
import {useChecklist} from '../queries';
import {createVerdictValues, MissingVerdictsBanner, parseVerdictValues, VerdictFields} from './VerdictFields';

const MAX_NOTE_LENGTH = 2000;

/** The checklist that a manager ticks while watching the trainee work. */
export function ObservationScreen({
  navigation,
  route: {
    params: {assessmentId},
  },
}) {
  const {getText} = useLocale();
  const [observationId] = useState(() => uuid.v4());
  useKeepAwake();
  return (
    <QueryLoader result={useChecklist(assessmentId, observationId)} title={getText('assessments.observation.title')}>
      {(checklist) => (
        <ObservationForm
          assessmentId={assessmentId}
          observationId={observationId}
          checklist={checklist}
          onSaved={(attempt) => navigation.replace('Result', {attemptId: attempt.id})}
        />
      )}
    </QueryLoader>
  );
}

function ObservationForm({assessmentId, observationId, checklist, onSaved}) {
  const {revision, title, passMark, traineeName, steps} = checklist;
  const {getText} = useLocale();
  const {api} = useServices();
  const refreshTraining = useTrainingRefresh();
  const form = useForm({defaultValues: {...createVerdictValues(steps), note: ''}});

  async function saveObservation(values) {
    const attempt = await createObservation(api, assessmentId, {
      id: observationId,
      revision,
      verdicts: parseVerdictValues(values),
      managerNote: values.note.trim() || undefined,
    });
    refreshTraining();
    return attempt;
  }

  return (
    <FormScreen
      isModal
      title={getText('assessments.observation.titleFor', {name: traineeName})}
      form={form}
      submitLabel={getText('assessments.observation.submit')}
      saveValues={saveObservation}
      onSaved={onSaved}
      pinnedContent={<ChecklistProgress control={form.control} />}
      notice={<MissingVerdictsBanner errors={form.formState.errors} />}
    >
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="secondaryText">
          {`${getText('trainees.revision', {number: revision})} · ${getText('assessments.passMarkValue', {passMark})}`}
        </Text>
      </Column>
      <VerdictFields form={form} steps={steps} hasDetails />
      <FormField
        control={form.control}
        name="note"
        label={getText('assessments.observation.note')}
        hint={getText('assessments.observation.noteHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormScreen>
  );
}

function ChecklistProgress({control}) {
  const {getText} = useLocale();
  const verdicts = Object.values(useWatch({control, name: 'verdicts'}));
  const checkedCount = verdicts.filter(Boolean).length;
  const label = getText('assessments.observation.progress', {checkedCount, total: verdicts.length});
  return (
    <Column gap="xs" style={styles.progress}>
      <ProgressBar progress={checkedCount / verdicts.length} label={label} />
      <Text aria-hidden variant="caption" color="secondaryText">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({progress: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm}});
