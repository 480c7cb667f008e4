import {useState} from 'react';
import {useForm} from 'react-hook-form';
import uuid from 'react-native-uuid';
import {createTrainee, updateTrainee} from '../../../base/api/trainees';
import {FormScreen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {ProGate} from '../ProGate';
import {useTrainingRequest} from '../queries';
import {
  createIdentityValues,
  GroupFields,
  IdentityFields,
  LanguageField,
  parseGroupValues,
  parseIdentityValues,
} from '../traineeFields';

const FIELD_NAMES_BY_ERROR_CODE = {external_id_in_use: 'externalId', invalid_email: 'email'};

/** Edits `params.trainee`. Without one it adds a person, optionally to `params.groupName`, and opens their page. */
export function TraineeFormScreen({navigation, route: {params = {}}}) {
  const {getText} = useLocale();
  const [newId] = useState(() => uuid.v4());
  if (params.trainee) {
    return (
      <TraineeForm
        title={getText('trainees.profile.edit')}
        trainee={params.trainee}
        sendRequest={(api, fields) => updateTrainee(api, params.trainee.id, fields)}
      />
    );
  }
  return (
    <ProGate title={getText('trainees.form.addTitle')}>
      <TraineeForm
        title={getText('trainees.form.addTitle')}
        trainee={{groups: params.groupName ? [params.groupName] : [], language: null}}
        sendRequest={(api, fields) => createTrainee(api, {id: newId, ...fields})}
        onSaved={({id}) => navigation.replace('Trainee', {traineeId: id})}
      />
    </ProGate>
  );
}

function TraineeForm({title, trainee, sendRequest, onSaved}) {
  const {getErrorText} = useLocale();
  const saveTrainee = useTrainingRequest(sendRequest);
  const form = useForm({
    defaultValues: {...createIdentityValues(trainee), groups: trainee.groups, newGroup: '', language: trainee.language},
  });

  async function saveValues(values) {
    try {
      return await saveTrainee({
        ...parseIdentityValues(values),
        groups: parseGroupValues(values),
        language: values.language,
      });
    } catch (error) {
      const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
      if (!fieldName) {
        throw error;
      }
      form.setError(fieldName, {message: getErrorText(error)}, {shouldFocus: true});
      return null;
    }
  }

  return (
    <FormScreen isModal title={title} form={form} saveValues={saveValues} onSaved={onSaved}>
      <IdentityFields control={form.control} />
      <LanguageField control={form.control} />
      <GroupFields control={form.control} />
    </FormScreen>
  );
}
