import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import uuid from 'react-native-uuid';
import {createAssessments} from '../../../base/api/assessments';
import {useUser} from '../../../base/api/useUser';
import {Banner, FormField, FormScreen, Screen, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {UpgradePrompt} from '../../plan/UpgradePrompt';
import {useServices} from '../../../base/ServicesContext';
import {getSopQueryKey} from '../../sops/useSop';
import {useAssessmentRefresh} from '../queries';
import {parseTraineeNames} from './parseTraineeNames';
import {SopPicker} from './SopPicker';
import {TraineeField} from './TraineeField';

const DEFAULT_PASS_MARK = 70;
const PASS_MARK_PATTERN = /^\s*(0*(100|\d{1,2})\s*%?\s*)?$/;

/** `sopId` is optional, and names an SOP whose screen is open below this one. */
export function CreateAssessmentScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  if (useUser()?.plan !== 'pro') {
    return (
      <Screen header={<TitleBar isModal title={getText('assessments.create.title')} />}>
        <UpgradePrompt reason="assessments" />
      </Screen>
    );
  }
  return <AssessmentForm sopId={params?.sopId} navigation={navigation} />;
}

/** Returns a function that gives the same id for the same request, so that a repeated one creates no duplicates. */
function useRequestIds() {
  const [idsByRequest] = useState(() => new Map());
  return function getRequestId(...fields) {
    const key = JSON.stringify(fields);
    idsByRequest.set(key, idsByRequest.get(key) ?? uuid.v4());
    return idsByRequest.get(key);
  };
}

function AssessmentForm({sopId, navigation}) {
  const {getText} = useLocale();
  const {api, queryClient} = useServices();
  const refreshAssessments = useAssessmentRefresh();
  const getRequestId = useRequestIds();
  const [initialSop] = useState(() => queryClient.getQueryData(getSopQueryKey(sopId)) ?? null);
  const form = useForm({defaultValues: {sop: initialSop, names: '', passMark: String(DEFAULT_PASS_MARK)}});
  const {control} = form;
  const [chosenSop, namesText] = useWatch({control, name: ['sop', 'names']});

  function saveAssessments({sop, names, passMark: passMarkText}) {
    const passMark = passMarkText.trim() === '' ? DEFAULT_PASS_MARK : parseInt(passMarkText, 10);
    const trainees = parseTraineeNames(names).map((traineeName) => ({
      id: getRequestId(sop.id, passMark, traineeName),
      traineeName,
    }));
    return createAssessments(api, {sopId: sop.id, passMark, trainees});
  }

  function showInvites(assessments) {
    refreshAssessments();
    if (assessments.length === 1) {
      navigation.replace('Assessment', {assessmentId: assessments[0].id, isSharing: true});
    } else {
      navigation.replace('InviteLinks', {assessments});
    }
  }

  const submitLabel = getText('assessments.create.submit', {count: Math.max(1, parseTraineeNames(namesText).length)});
  return (
    <FormScreen
      isModal
      title={getText('assessments.create.title')}
      form={form}
      submitLabel={submitLabel}
      saveValues={saveAssessments}
      onSaved={showInvites}
    >
      <SopPicker control={control} />
      {chosenSop?.reviewedAt === null && (
        <Banner
          icon="creation"
          message={getText('assessments.create.draftTitle')}
          detail={getText('assessments.create.draftMessage')}
        />
      )}
      <TraineeField control={control} />
      <FormField
        control={control}
        name="passMark"
        label={getText('assessments.create.passMark')}
        hint={getText('assessments.create.passMarkHint')}
        rules={{pattern: {value: PASS_MARK_PATTERN, message: getText('assessments.create.passMarkInvalid')}}}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
