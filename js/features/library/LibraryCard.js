import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {memo} from 'react';
import {regenerateSop} from '../../base/api/sops';
import {Button, Chip, showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {describeSop} from '../sops/describeSop';
import {PublishingChip, PublishingChips} from '../sops/publishing/PublishingChips';
import {SopCard} from '../../base/components/SopCard';
import {SopStatusChip} from '../../base/components/SopStatusChip';

/** The card of an SOP that the server has. */
export const LibraryCard = memo(({sop}) => {
  const navigation = useNavigation();
  const locale = useLocale();
  const isNewDraft = sop.publishingState === 'draft' && sop.publishedRevision === null && !sop.shareEnabled;
  const hasUnpublishedChanges = ['draft', 'waiting'].includes(sop.publishingState) && sop.publishedRevision !== null;
  return (
    <SopCard
      title={sop.title}
      subtitle={describeSop(sop, locale)}
      thumbnail={{uri: sop.thumbnailUrl, isCached: true}}
      durationSec={sop.durationSec}
      progress={sop.status === 'processing' ? (sop.progress ?? 0) : null}
      onPress={() => navigation.navigate('SopDetail', {sopId: sop.id})}
      actions={sop.canRetry && <RetryButton sopId={sop.id} />}
    >
      {(sop.status !== 'ready' || isNewDraft) && <SopStatusChip status={sop.status} />}
      {hasUnpublishedChanges && <PublishingChip name="published" />}
      {sop.status === 'ready' && <PublishingChips sop={sop} />}
      {sop.shareEnabled && <Chip label={locale.getText('library.shared')} icon="link-variant" />}
      {sop.isSaved && <Chip label={locale.getText('library.saved')} icon="cellphone-check" tone="info" />}
    </SopCard>
  );
});

function RetryButton({sopId}) {
  const {getText, getErrorText} = useLocale();
  const {api, queryClient} = useServices();
  const retry = useMutation({
    mutationFn: () => regenerateSop(api, sopId),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showToast(getErrorText(error), 'error'),
  });
  return (
    <Button
      label={getText('common.retry')}
      icon="refresh"
      variant="text"
      size="compact"
      isLoading={retry.isPending}
      onPress={() => retry.mutate()}
    />
  );
}
