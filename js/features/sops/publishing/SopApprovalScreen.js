import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {reviewSop} from '../../../base/api/sops';
import {
  Button,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Screen,
  showToast,
  SkeletonList,
  TitleBar,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {RevisionContent} from '../history/RevisionContent';
import {useRevisionPair} from '../history/useRevisionPair';
import {SopLoader} from '../SopLoader';
import {useSopCacheUpdate} from '../useSop';

/** Shows what a waiting revision changes in the published one, and approves or returns it. */
export function SopApprovalScreen({navigation, route}) {
  return (
    <SopLoader sopId={route.params.sopId}>
      {(sop, refetch) => <Approval sop={sop} refetchSop={refetch} navigation={navigation} />}
    </SopLoader>
  );
}

function Approval({sop, refetchSop, navigation}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  // The approval is of the revision that was opened, even when a newer one arrives.
  const [{revision, publishedRevision}] = useState(sop);
  const {data, error, refetch} = useRevisionPair(sop.id, revision, publishedRevision);
  const approval = useMutation({
    mutationFn: () => reviewSop(api, sop.id, {baseRevision: revision}),
    onSuccess: updateCachedSop,
    onError: () => refetchSop(),
  });

  function handleApproved() {
    showToast(getText('sops.publishing.publishedToast', {number: revision}));
    navigation.goBack();
  }

  const header = <TitleBar title={getText('sops.publishing.approvalTitle', {number: revision})} />;
  const isWaiting = sop.publishingState === 'waiting' && sop.revision === revision;
  if (!isWaiting && !approval.isPending && !approval.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check-decagram-outline"
          tone="neutral"
          title={getText('sops.publishing.notWaitingTitle')}
          message={getText('sops.publishing.notWaitingMessage')}
        />
      </Screen>
    );
  }

  const footer = data && (
    <>
      <ErrorBanner error={approval.error} />
      <Button
        label={getText('sops.publishing.approve')}
        icon="check-decagram-outline"
        isLoading={approval.isPending}
        onPress={() => approval.mutate(undefined, {onSuccess: handleApproved})}
      />
      <Button
        label={getText('sops.publishing.return')}
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('SopReturn', {sopId: sop.id, revision})}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {data && <RevisionContent {...data} />}
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
    </Screen>
  );
}
