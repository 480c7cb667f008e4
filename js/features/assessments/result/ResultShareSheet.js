import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {fetchAttempt, rotateAttemptLink, shareAttempt, stopSharingAttempt} from '../../../base/api/attempts';
import {ErrorBanner, ListRow} from '../../../base/components';
import {ShareSheet} from '../../../base/components/share';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useTrainingRefresh} from '../../trainees/queries';

export function ResultShareSheet({attempt: {id, shareUrl, includeMedia, sopTitle}, isVisible, onClose}) {
  const {getText} = useLocale();
  const {api} = useServices();
  const refreshTraining = useTrainingRefresh();
  const mediaChange = useMutation({
    mutationFn: () => shareAttempt(api, id, {includeMedia: !includeMedia}).then(refreshTraining),
  });

  /** Another device may have revoked the link. Only a result that was never shared gets one without a tap. */
  async function prepareLink() {
    const attempt = await fetchAttempt(api, id);
    if (!attempt.shareUrl && !attempt.isSharingStopped) {
      await shareAttempt(api, id);
    }
    await refreshTraining();
  }

  return (
    <ShareSheet
      isVisible={isVisible}
      onClose={onClose}
      title={getText('assessments.share.title')}
      description={getText('assessments.share.description')}
      url={shareUrl}
      subject={sopTitle}
      onOpen={prepareLink}
      onCreate={() => shareAttempt(api, id).then(refreshTraining)}
      onRotate={() => rotateAttemptLink(api, id).then(refreshTraining)}
      onStop={() => stopSharingAttempt(api, id).then(refreshTraining)}
    >
      {shareUrl && (
        <ListRow
          role="checkbox"
          aria-checked={includeMedia}
          icon={includeMedia ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={getText('assessments.share.includeMedia')}
          description={getText('assessments.share.includeMediaHint')}
          trailingIcon={null}
          isDisabled={mediaChange.isPending}
          onPress={() => mediaChange.mutate()}
          style={styles.option}
        />
      )}
      <ErrorBanner error={mediaChange.error} />
    </ShareSheet>
  );
}

const styles = StyleSheet.create({option: {paddingHorizontal: 0, paddingVertical: 0}});
