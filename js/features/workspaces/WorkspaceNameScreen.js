import {useForm} from 'react-hook-form';
import {updateWorkspace} from '../../base/api/workspaces';
import {FormField, FormScreen} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useWorkspaceRequest} from './queries';
import {useWorkspace} from './useWorkspace';

const MAX_NAME_LENGTH = 80;

export function WorkspaceNameScreen() {
  const {getText} = useLocale();
  const saveChanges = useWorkspaceRequest(updateWorkspace);
  const form = useForm({defaultValues: {name: useWorkspace()?.name}});
  return (
    <FormScreen
      title={getText('workspaces.name')}
      form={form}
      saveValues={({name}) => saveChanges({name: name.trim()})}
    >
      <FormField
        control={form.control}
        name="name"
        label={getText('workspaces.name')}
        rules={{validate: (name) => name.trim() !== '' || getText('workspaces.nameRequired')}}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
    </FormScreen>
  );
}
