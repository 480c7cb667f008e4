import {useMutation, useQuery} from '@tanstack/react-query';
import {fetchRevision, restoreRevision} from '../../../base/api/sops';
import {
  Button,
  Column,
  ErrorBanner,
  ErrorState,
  Screen,
  SectionTitle,
  showToast,
  SkeletonList,
  Text,
  TitleBar,
} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {describeReview} from '../describeReview';
import {removeDraft} from '../editor/draftsSlice';
import {useConfirmReplacement} from '../editor/useConfirmReplacement';
import {StepCard} from '../StepCard';
import {ToolChips} from '../ToolChips';
import {useSop, useSopCacheUpdate} from '../useSop';
import {ChangeCard} from './ChangeCard';
import {compareRevisions} from './compareRevisions';
import {describeSource} from './describeSource';

/** One revision: what changed since the one before, its steps, and Restore. */
export function SopRevisionScreen({navigation, route}) {
  const {sopId, revision} = route.params;
  const {getText} = useLocale();
  const {api, store} = useServices();
  const confirmReplacement = useConfirmReplacement(sopId);
  const {data: sop, refetch: refetchSop} = useSop(sopId);
  const updateCachedSop = useSopCacheUpdate(sopId);
  const {data, error, refetch} = useQuery({
    queryKey: ['sopRevisions', sopId, revision],
    queryFn: () =>
      Promise.all([fetchRevision(api, sopId, revision), revision > 1 ? fetchRevision(api, sopId, revision - 1) : null]),
  });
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

  const footer = data && sop && sop.revision !== revision && (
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
      {data && <RevisionContent current={data[0]} previous={data[1]} />}
      {!data && (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />)}
    </Screen>
  );
}

function RevisionContent({current, previous}) {
  const locale = useLocale();
  const {getText, formatDateTime} = locale;
  const changes = previous ? compareRevisions(previous, current) : [];
  return (
    <>
      <Column gap="xs">
        <Text variant="heading">{current.title}</Text>
        <Text variant="small" color="secondaryText">
          {`${describeSource(current, getText).label} · ${formatDateTime(current.createdAt)}\n${describeReview(current, locale)}`}
        </Text>
      </Column>
      {current.purpose ? <Text>{current.purpose}</Text> : null}
      <ToolChips tools={current.tools} />
      {previous && (
        <SectionTitle>
          {getText(changes.length > 0 ? 'sops.history.changes' : 'sops.history.noChanges', {number: previous.revision})}
        </SectionTitle>
      )}
      {changes.map((change, index) => (
        <ChangeCard key={index} change={change} />
      ))}
      <SectionTitle>{getText('sops.history.steps')}</SectionTitle>
      {current.steps.map((step, index) => (
        <StepCard key={step.id} step={step} index={index} />
      ))}
    </>
  );
}
