import {useMutation} from '@tanstack/react-query';
import {restoreRevision} from '../../../base/api/sops';
import {Button, ErrorBanner, ErrorState, Screen, showToast, SkeletonList, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {removeDraft} from '../editor/draftsSlice';
import {useConfirmReplacement} from '../editor/useConfirmReplacement';
import {useSop, useSopCacheUpdate} from '../useSop';
import {RevisionContent} from './RevisionContent';
import {useRevisionPair} from './useRevisionPair';

/** One revision: what changed since the one before, its steps, and Restore. */
export function SopRevisionScreen({navigation, route}) {
  const {sopId, revision} = route.params;
  const {getText} = useLocale();
  const {api, store} = useServices();
  const confirmReplacement = useConfirmReplacement(sopId);
  const {data: sop, refetch: refetchSop} = useSop(sopId);
  const updateCachedSop = useSopCacheUpdate(sopId);
  const {data, error, refetch} = useRevisionPair(sopId, revision, revision - 1);
  const restoring = useMutation({
    mutationFn: () => restoreRevision(api, sopId, revision, sop.revision),
    async onSuccess(restoredSop) {
      store.dispatch(removeDraft({sopId}));
      await updateCachedSop(restoredSop);
    },
    onError: () => refetchSop(),
  });

  function handleRestored() {
    showToast(getText('sops.history.restoredToast', {number: revision}));
    navigation.popTo('SopDetail', {sopId});
  }

  async function confirmRestore() {
    const isConfirmed = await confirmReplacement({
      title: getText('sops.history.restoreTitle', {number: revision}),
      message: getText('sops.history.restoreMessage'),
      confirmLabel: getText('sops.history.restore'),
    });
    if (isConfirmed) {
      restoring.mutate(undefined, {onSuccess: handleRestored});
    }
  }

  const footer = data && sop && sop.revision !== revision && !sop.archivedAt && (
    <>
      <ErrorBanner error={restoring.error} />
      <Button
        label={getText('sops.history.restoreRevision')}
        icon="backup-restore"
        isLoading={restoring.isPending}
        onPress={confirmRestore}
      />
    </>
  );
  return (
    <Screen header={<TitleBar title={getText('sops.history.revision', {number: revision})} />} footer={footer}>
      {data && <RevisionContent {...data} />}
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
    </Screen>
  );
}
