import {useLocale} from '../i18n';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';
import {Screen} from './Screen';
import {SkeletonList} from './Skeleton';
import {TitleBar} from './TitleBar';

/**
 * Renders `children(data)` once the query `result` has data, and until then a screen with its loading or error state.
 * A 404 shows `notFound` (`{title, message}`) even when older data exists. `persistentContent` precedes each state.
 */
export function QueryLoader({result, title, notFound, persistentContent, children}) {
  const {getText} = useLocale();
  const isNotFound = result.error?.status === 404;
  if (result.data && !isNotFound) {
    return children(result.data);
  }

  function renderState() {
    if (isNotFound) {
      return <EmptyState icon="link-variant-off" tone="neutral" title={getText('errors.not_found')} {...notFound} />;
    }
    return result.error ? <ErrorState error={result.error} onRetry={result.refetch} /> : <SkeletonList />;
  }

  return (
    <Screen header={<TitleBar title={title} />}>
      {persistentContent}
      {renderState()}
    </Screen>
  );
}
