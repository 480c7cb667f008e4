import {useForm} from 'react-hook-form';
import {updateUser} from '../../base/api/account';
import {NameField} from '../auth/accountFields';
import {useUser} from '../../base/api/useUser';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {AccountForm} from './AccountForm';

export function NameScreen() {
  const {getText} = useLocale();
  const {api} = useServices();
  const user = useUser();
  const form = useForm({defaultValues: {displayName: user?.displayName}});
  return (
    <AccountForm
      title={getText('settings.changeName')}
      form={form}
      saveValues={({displayName}) => updateUser(api, {displayName: displayName.trim()})}
      successMessage={getText('settings.nameSaved')}
    >
      <NameField control={form.control} />
    </AccountForm>
  );
}
