import {useForm} from 'react-hook-form';
import {Button, EmailField, ErrorBanner, Screen, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {FormIntroduction} from './FormIntroduction';
import {useSignInMail} from './useSignIn';

const INTRODUCTIONS = {
  create: {icon: 'account-plus-outline', titleKey: 'auth.createAccount', messageKey: 'auth.createMessage'},
  reset: {icon: 'lock-reset', titleKey: 'auth.resetTitle', messageKey: 'auth.resetMessage'},
};

/** Starts account creation or a password reset, both of which begin by proving the address. */
export function EmailEntryScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  const {control, handleSubmit} = useForm({defaultValues: {email: params.email}});
  const signInMail = useSignInMail();
  const {icon, titleKey, messageKey} = INTRODUCTIONS[params.purpose];

  const submitEmail = handleSubmit(({email}) => {
    const request = {email: email.trim(), purpose: params.purpose};
    signInMail.mutate(request, {onSuccess: () => navigation.navigate('VerifyCode', request)});
  });

  return (
    <Screen header={<TitleBar />}>
      <FormIntroduction icon={icon} title={getText(titleKey)} message={getText(messageKey)} />
      <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitEmail} />
      <ErrorBanner error={signInMail.error} />
      <Button label={getText('auth.sendCode')} isLoading={signInMail.isPending} onPress={submitEmail} />
    </Screen>
  );
}
