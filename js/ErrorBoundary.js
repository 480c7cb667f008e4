import {ErrorBoundary as LibraryErrorBoundary} from 'react-error-boundary';
import {Button, EmptyState, Screen} from './base/components';
import {useLocale} from './base/i18n';

/** Reports a rendering error to `onError` and offers to mount its children again. */
export function ErrorBoundary({onError, children}) {
  return (
    <LibraryErrorBoundary FallbackComponent={CrashScreen} onError={(error) => onError(error)}>
      {children}
    </LibraryErrorBoundary>
  );
}

function CrashScreen({resetErrorBoundary}) {
  const {getText} = useLocale();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={getText('common.crashTitle')}
        message={getText('common.crashMessage')}
      >
        <Button label={getText('common.crashAction')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
