import {useForm} from 'react-hook-form';
import {createGroup, updateGroup} from '../../../base/api/trainees';
import {FormField, FormScreen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {ProGate} from '../ProGate';
import {useTrainingRequest} from '../queries';
import {MAX_GROUP_NAME_LENGTH} from '../traineeFields';

/** Renames `params.group`. Without one it creates a group and opens it. */
export function GroupNameScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  const group = params?.group;
  if (group) {
    return (
      <GroupNameForm
        title={getText('trainees.groups.rename')}
        initialName={group.name}
        sendRequest={(api, name) => updateGroup(api, group.id, {name})}
      />
    );
  }
  return (
    <ProGate title={getText('trainees.groups.create')}>
      <GroupNameForm
        title={getText('trainees.groups.create')}
        initialName=""
        sendRequest={createGroup}
        onSaved={({id}) => navigation.replace('Group', {groupId: id})}
      />
    </ProGate>
  );
}

function GroupNameForm({title, initialName, sendRequest, onSaved}) {
  const {getText, getErrorText} = useLocale();
  const saveName = useTrainingRequest(sendRequest);
  const form = useForm({defaultValues: {name: initialName}});

  async function saveValues({name}) {
    try {
      return await saveName(name.trim());
    } catch (error) {
      if (error.code !== 'group_name_in_use') {
        throw error;
      }
      form.setError('name', {message: getErrorText(error)});
      return null;
    }
  }

  return (
    <FormScreen isModal title={title} form={form} saveValues={saveValues} onSaved={onSaved}>
      <FormField
        control={form.control}
        name="name"
        label={getText('trainees.groups.name')}
        hint={getText('trainees.groups.nameHint')}
        rules={{validate: (name) => name.trim() !== '' || getText('trainees.form.nameRequired')}}
        maxLength={MAX_GROUP_NAME_LENGTH}
      />
    </FormScreen>
  );
}
