import {isNetworkError} from '../api/ApiError';
import {useLocale} from '../i18n';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** The state of a screen whose data did not load: offline or failed, with Retry. */
export function ErrorState({error, onRetry}) {
  const {getText, getErrorText} = useLocale();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={getText(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={getErrorText(error)}
    >
      <Button label={getText('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
