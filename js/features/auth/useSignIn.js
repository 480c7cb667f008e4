import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {requestSignInLink, signInWithPassword, verifySignIn} from '../../base/api/account';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {startSession} from '../../base/api/sessionSlice';

export function usePasswordSignIn() {
  const {api} = useServices();
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: (credentials) => signInWithPassword(api, credentials),
    onSuccess: (session) => dispatch(startSession(session)),
  });
}

/** The mutation takes `{email, purpose}`. With the purpose 'reset', a sign-in with that mail asks for a password. */
export function useSignInMail() {
  const {api} = useServices();
  const {language} = useLocale();
  return useMutation({
    mutationFn: ({email, purpose}) => requestSignInLink(api, {email, language, isPasswordReset: purpose === 'reset'}),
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
