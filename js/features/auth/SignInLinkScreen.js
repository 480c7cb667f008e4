import {useEffect} from 'react';
import {Button, EmptyState, ErrorState, Screen, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useSignInVerification} from './useSignIn';
import {useSignOut} from './useSignOut';
import {useUser} from '../../base/api/useUser';

/** Opened by the mailed link. It never replaces a session, so a stranger's link cannot redirect later recordings. */
export function SignInLinkScreen({navigation, route: {params}}) {
  const user = useUser();
  return (
    <Screen header={<TitleBar isModal />}>
      {user ? (
        <AlreadySignedIn email={user.email} onClose={navigation.goBack} />
      ) : (
        <LinkVerification linkToken={params.token} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}

function AlreadySignedIn({email, onClose}) {
  const {getText} = useLocale();
  const signOut = useSignOut();
  return (
    <EmptyState
      icon="account-check-outline"
      title={getText('auth.alreadySignedInTitle')}
      message={getText('auth.alreadySignedInMessage', {email})}
    >
      <Button label={getText('common.continue')} onPress={() => onClose()} />
      <Button label={getText('auth.signOut')} variant="text" onPress={signOut} />
    </EmptyState>
  );
}

function LinkVerification({linkToken, onClose}) {
  const {getText} = useLocale();
  const {mutate: verifyLink, error} = useSignInVerification();
  useEffect(() => verifyLink({linkToken}), [verifyLink, linkToken]);

  if (!error) {
    return <EmptyState icon="email-open-outline" title={getText('auth.signingIn')} />;
  }
  if (error.status !== 400) {
    return <ErrorState error={error} onRetry={() => verifyLink({linkToken})} />;
  }
  return (
    <EmptyState
      icon="link-variant-off"
      tone="warning"
      title={getText('auth.linkExpiredTitle')}
      message={getText('auth.linkExpiredMessage')}
    >
      <Button label={getText('auth.backToSignIn')} onPress={() => onClose()} />
    </EmptyState>
  );
}
