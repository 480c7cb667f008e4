import {useForm} from 'react-hook-form';
import {setPassword} from '../../base/api/account';
import {CurrentPasswordField, NewPasswordField} from '../auth/accountFields';
import {useUser} from '../../base/api/useUser';
import {Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {AccountForm} from './AccountForm';

export function PasswordScreen() {
  const {getText} = useLocale();
  const {api} = useServices();
  const hasPassword = useUser()?.hasPassword;
  const form = useForm({defaultValues: {currentPassword: '', password: ''}});

  async function savePassword({currentPassword, password}) {
    try {
      return await setPassword(api, {password, currentPassword: hasPassword ? currentPassword : undefined});
    } catch (error) {
      if (error.code !== 'invalid_credentials') {
        throw error;
      }
      form.setError('currentPassword', {message: getText('settings.currentPasswordWrong')});
      return null;
    }
  }

  return (
    <AccountForm
      title={getText(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
      form={form}
      saveValues={savePassword}
      successMessage={getText('settings.passwordSaved')}
    >
      <Text color="secondaryText">{getText('auth.newPasswordMessage')}</Text>
      {hasPassword && (
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          label={getText('settings.currentPassword')}
          hint={getText('settings.currentPasswordHint')}
        />
      )}
      <NewPasswordField control={form.control} />
    </AccountForm>
  );
}
