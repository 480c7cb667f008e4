import {useForm} from 'react-hook-form';
import {Button, ErrorBanner, FormField, Screen, showToast, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {FormIntroduction} from './FormIntroduction';
import {useSignInMail, useSignInVerification} from './useSignIn';

const CODE_PATTERN = /^[\s-]*(\d[\s-]*){8}$/;

export function VerifyCodeScreen({route: {params}}) {
  const {getText} = useLocale();
  const {control, handleSubmit, reset} = useForm({defaultValues: {code: ''}});
  const verification = useSignInVerification();
  const signInMail = useSignInMail();

  const submitCode = handleSubmit(({code}) => {
    signInMail.reset();
    verification.mutate({email: params.email, code});
  });

  function resendCode() {
    verification.reset();
    reset();
    signInMail.mutate(params, {onSuccess: () => showToast(getText('auth.codeResent'))});
  }

  return (
    <Screen header={<TitleBar />}>
      <FormIntroduction
        icon="email-check-outline"
        title={getText('auth.checkMailTitle')}
        message={getText('auth.checkMailMessage', {email: params.email})}
      />
      <FormField
        control={control}
        name="code"
        label={getText('auth.code')}
        hint={getText('auth.codeHint')}
        rules={{validate: (code) => CODE_PATTERN.test(code) || getText('auth.codeInvalid')}}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={32}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
      <ErrorBanner error={verification.error ?? signInMail.error} />
      <Button label={getText('common.continue')} isLoading={verification.isPending} onPress={submitCode} />
      <Button
        label={getText('auth.resendCode')}
        variant="text"
        size="compact"
        isLoading={signInMail.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
