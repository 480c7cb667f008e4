import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import uuid from 'react-native-uuid';
import {createAssessment} from '../../../base/api/assessments';
import {Banner, Button, FormScreen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {getSopQueryKey} from '../../sops/useSop';
import {ProGate} from '../../trainees/ProGate';
import {useTrainingRefresh} from '../../trainees/queries';
import {DEFAULT_PASS_MARK, parsePassMark, PassMarkField} from './PassMarkField';
import {SopPicker} from './SopPicker';
import {TraineeField} from './TraineeField';

/** `sopId` is optional, and names an SOP whose screen is open below this one. */
export function CreateAssessmentScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  return (
    <ProGate title={getText('assessments.create.title')}>
      <AssessmentForm sopId={params?.sopId} navigation={navigation} />
    </ProGate>
  );
}

/** Returns a function that gives the same id for the same request, so that a repeated one creates no duplicate. */
function useRequestIds() {
  const [idsByRequest] = useState(() => new Map());
  return function getRequestId(fields) {
    const key = JSON.stringify(fields);
    idsByRequest.set(key, idsByRequest.get(key) ?? uuid.v4());
    return idsByRequest.get(key);
  };
}

function AssessmentForm({sopId, navigation}) {
  const {getText, getErrorText} = useLocale();
  const {api, queryClient} = useServices();
  const refreshTraining = useTrainingRefresh();
  const getRequestId = useRequestIds();
  const [initialSop] = useState(() => queryClient.getQueryData(getSopQueryKey(sopId)) ?? null);
  const form = useForm({
    defaultValues: {sop: initialSop, name: '', traineeId: null, passMark: String(DEFAULT_PASS_MARK)},
  });
  const {control} = form;
  const chosenSop = useWatch({control, name: 'sop'});
  const [nextRoute, setNextRoute] = useState(null);

  async function saveAssessment({sop, name, traineeId, passMark}) {
    const fields = {
      sopId: sop.id,
      passMark: parsePassMark(passMark),
      ...(traineeId ? {traineeId} : {traineeName: name.trim()}),
    };
    try {
      return await createAssessment(api, {id: getRequestId(fields), ...fields});
    } catch (error) {
      if (error.code !== 'trainee_name_ambiguous') {
        throw error;
      }
      form.setError('name', {message: getErrorText(error)});
      return null;
    }
  }

  function showInvite({id}) {
    refreshTraining();
    navigation.replace('Assessment', {assessmentId: id, isSharing: true});
  }

  /** With `carriesInput`, the next screen takes over what was typed, so leaving for it asks no question. */
  function continueIn(name, params, {carriesInput}) {
    if (carriesInput) {
      form.reset(form.getValues());
    }
    setNextRoute({name, params: {sops: chosenSop ? [chosenSop] : [], ...params}});
  }

  function assignSeveral() {
    const {traineeId, name, passMark} = form.getValues();
    const trainees = traineeId ? [{id: traineeId, name}] : [];
    continueIn('Assign', {trainees, passMark}, {carriesInput: Boolean(traineeId) || name.trim() === ''});
  }

  // Leaving in an effect lets the discard guard see the reset form first.
  useEffect(() => {
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    }
  }, [navigation, nextRoute]);

  return (
    <FormScreen
      isModal
      title={getText('assessments.create.title')}
      form={form}
      submitLabel={getText('assessments.create.submit')}
      saveValues={saveAssessment}
      onSaved={showInvite}
    >
      <SopPicker control={control} />
      {chosenSop?.reviewedAt === null && (
        <Banner
          icon="creation"
          message={getText('assessments.create.draftTitle')}
          detail={getText('assessments.create.draftMessage')}
        />
      )}
      <TraineeField control={control} onImport={(text) => continueIn('ImportTrainees', {text}, {carriesInput: true})} />
      <PassMarkField control={control} />
      <Button
        label={getText('assessments.create.assignSeveral')}
        icon="account-multiple-outline"
        variant="text"
        size="compact"
        onPress={assignSeveral}
      />
    </FormScreen>
  );
}
