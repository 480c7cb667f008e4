import {useLocale} from '../i18n';
import {Banner} from './Banner';

/** The error of a failed save in the user's words; nothing while `error` is null. */
export function ErrorBanner({error}) {
  const {getErrorText} = useLocale();
  return error ? <Banner isAlert tone="error" icon="alert-circle-outline" message={getErrorText(error)} /> : null;
}
