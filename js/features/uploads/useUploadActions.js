import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useConfirmDiscard} from './useConfirmDiscard';
import {useServices} from '../../base/ServicesContext';

/** What the user can do with a queued or failed upload, as MenuSheet items; false where it does not apply. */
export function useUploadActions({id, status, errorCode}) {
  const {getText} = useLocale();
  const {uploadQueue, platform} = useServices();
  const confirmDiscard = useConfirmDiscard();
  const {recordError} = platform.crashReports;

  async function saveToCameraRoll() {
    try {
      await uploadQueue.saveToCameraRoll(id);
      showToast(getText('uploads.savedToCameraRoll'));
    } catch {
      // With add-only access, iOS rejects even after it has saved the video.
      showToast(getText('uploads.cameraRollFailed'), 'error');
    }
  }

  async function discardUpload() {
    if (await confirmDiscard()) {
      uploadQueue.cancel(id).catch(recordError);
    }
  }

  const retryUpload = () => uploadQueue.retry(id).catch(recordError);

  return {
    retry: status === 'failed' && {icon: 'refresh', label: getText('common.retry'), onPress: retryUpload},
    save: errorCode !== 'file_missing' && {
      icon: 'download-outline',
      label: getText('uploads.saveToCameraRoll'),
      onPress: saveToCameraRoll,
    },
    discard: {icon: 'delete-outline', label: getText('common.discard'), onPress: discardUpload, isDestructive: true},
  };
}
