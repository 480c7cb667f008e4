import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {requestSignInLink, signInWithPassword, verifySignIn} from '../../base/api/account';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {setIsResettingPassword, startSession} from '../../base/api/sessionSlice';

export function usePasswordSignIn() {
  const {api} = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: (credentials) => signInWithPassword(api, credentials),
    onSuccess(session) {
      dispatch(setIsResettingPassword(false));
      dispatch(startSession(session));
    },
  });
}

/** The mutation takes `{email, purpose}`. With the purpose 'reset', the sign-in that follows asks for a password. */
export function useSignInMail() {
  const {api} = useServices();
  const dispatch = useDispatch();
  const {language} = useLocale();
  return useMutation({
    mutationFn: ({email}) => requestSignInLink(api, {email, language}),
    onSuccess: (_result, {purpose}) => dispatch(setIsResettingPassword(purpose === 'reset')),
  });
}

/** The mutation takes `{email, code}` or `{linkToken}`. */
export function useSignInVerification() {
  const {api} = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: (proof) => verifySignIn(api, proof),
    onSuccess: (session) => dispatch(startSession(session)),
  });
}
