import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {setPassword, updateUser} from '../../base/api/account';
import {Button, ErrorBanner, FocusedStatusBar, Screen} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {NameField, NewPasswordField} from './accountFields';
import {FormIntroduction} from './FormIntroduction';
import {completeSetup, selectSession, setUser} from '../../base/api/sessionSlice';

/** Follows the proof of an address: asks a new account for its name and password, or a reset for the new password. */
export function AccountSetupScreen() {
  const {getText} = useLocale();
  const {api} = useServices();
  const {top} = useSafeAreaInsets();
  const dispatch = useDispatch();
  const {user, isResettingPassword} = useSelector(selectSession);
  const needsName = !user?.displayName;
  const asksForPassword = isResettingPassword || !user?.hasPassword;
  const {control, handleSubmit} = useForm({defaultValues: {displayName: '', password: ''}});

  const setup = useMutation({
    async mutationFn({displayName, password}) {
      const namedUser = needsName ? await updateUser(api, {displayName: displayName.trim()}) : user;
      return password ? setPassword(api, {password}) : namedUser;
    },
    onSuccess(updatedUser) {
      dispatch(completeSetup());
      dispatch(setUser(updatedUser));
    },
  });
  const submitSetup = handleSubmit((values) => setup.mutate(values));

  return (
    <Screen contentStyle={{paddingTop: top + SPACING.xxl}}>
      <FocusedStatusBar />
      <FormIntroduction
        icon={needsName ? 'hand-wave-outline' : 'lock-reset'}
        title={getText(needsName ? 'auth.welcomeTitle' : 'auth.newPasswordTitle')}
        message={getText(needsName ? 'auth.welcomeMessage' : 'auth.newPasswordMessage')}
      />
      {needsName && <NameField control={control} />}
      {asksForPassword && (
        <NewPasswordField control={control} isOptional={!isResettingPassword} onSubmitEditing={submitSetup} />
      )}
      <ErrorBanner error={setup.error} />
      <Button label={getText('auth.saveAndContinue')} isLoading={setup.isPending} onPress={submitSetup} />
      <Button
        label={getText('auth.skipSetup')}
        variant="text"
        size="compact"
        onPress={() => dispatch(completeSetup())}
      />
    </Screen>
  );
}
