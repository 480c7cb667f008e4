import {useController, useForm} from 'react-hook-form';
import {createInvitation} from '../../base/api/workspaces';
import {EmailField, FormScreen, ListSection, showToast, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useWorkspaceRequest} from './queries';
import {RolePicker} from './RolePicker';

const ADDRESS_ERROR_KEYS = {already_member: 'errors.already_member', invalid_request: 'auth.emailInvalid'};

export function InviteMemberScreen({navigation}) {
  const {getText} = useLocale();
  const sendInvitation = useWorkspaceRequest(createInvitation);
  const form = useForm({defaultValues: {email: '', role: 'author'}});
  const {field: roleField} = useController({control: form.control, name: 'role'});

  async function inviteMember({email, role}) {
    try {
      return await sendInvitation({email: email.trim(), role});
    } catch (error) {
      if (!ADDRESS_ERROR_KEYS[error.code]) {
        throw error;
      }
      form.setError('email', {message: getText(ADDRESS_ERROR_KEYS[error.code])});
      return null;
    }
  }

  function handleInvited({email}) {
    showToast(getText('workspaces.invitationSent', {email}));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={getText('workspaces.invite')}
      form={form}
      saveValues={inviteMember}
      onSaved={handleInvited}
      submitLabel={getText('workspaces.sendInvitation')}
    >
      <Text color="secondaryText">{getText('workspaces.inviteMessage')}</Text>
      <EmailField control={form.control} autoComplete="off" />
      <ListSection title={getText('workspaces.memberRole')}>
        <RolePicker selectedRole={roleField.value} onSelect={roleField.onChange} />
      </ListSection>
    </FormScreen>
  );
}
