import {useNavigation} from '@react-navigation/native';
import {Button, Column, EmptyState, ErrorState, Screen, SkeletonBlock, SkeletonList, TitleBar} from '../components';
import {useLocale} from '../i18n';
import {useSop} from './useSop';

/** Renders `children(sop, refetch)`, or the loading, deleted or error screen while there is no SOP to show. */
export function SopLoader({sopId, children}) {
  const {data: sop, error, refetch} = useSop(sopId);
  if (sop && error?.status !== 404) {
    return children(sop, refetch);
  }
  return (
    <Screen header={<TitleBar />}>{error ? <LoadFailure error={error} onRetry={refetch} /> : <SopSkeleton />}</Screen>
  );
}

function LoadFailure({error, onRetry}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  if (error.status !== 404) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="file-remove-outline"
      tone="neutral"
      title={getText('sops.detail.missingTitle')}
      message={getText('sops.detail.missingMessage')}
    >
      <Button label={getText('sops.detail.backToLibrary')} onPress={() => navigation.popToTop()} />
    </EmptyState>
  );
}

function SopSkeleton() {
  return (
    <Column gap="md">
      <SkeletonBlock height={200} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="45%" />
      <SkeletonList rowCount={3} />
    </Column>
  );
}
