import {useNavigation} from '@react-navigation/native';
import {showToast} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {useConfirmDiscard} from './useConfirmDiscard';

/** What the user can do with a queued or failed upload, as MenuSheet items; false where it does not apply. */
export function useUploadActions(upload) {
  const {id, status, errorCode} = upload;
  const navigation = useNavigation();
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
    if (await confirmDiscard({upload})) {
      uploadQueue.discardUpload(upload).catch(recordError);
    }
  }

  function getRemedy() {
    const sendAsNewSop = () => uploadQueue.moveToSelectedWorkspace(id).catch(recordError);
    if (errorCode === 'not_a_member') {
      return {icon: 'folder-move-outline', label: getText('uploads.sendToThisWorkspace'), onPress: sendAsNewSop};
    }
    if (errorCode === 'replaced_sop_deleted') {
      return {icon: 'plus', label: getText('imports.createNewSop'), onPress: sendAsNewSop};
    }
    if (errorCode === 'sop_limit_reached') {
      return {icon: 'star-outline', label: getText('uploads.upgrade'), onPress: () => navigation.navigate('Upgrade')};
    }
    return false;
  }

  const retryUpload = () => uploadQueue.retryUpload(id).catch(recordError);

  return {
    remedy: getRemedy(),
    retry: status === 'failed' && {icon: 'refresh', label: getText('common.retry'), onPress: retryUpload},
    save: errorCode !== 'file_missing' &&
      upload.endReason !== 'picked' && {
        icon: 'download-outline',
        label: getText('uploads.saveToCameraRoll'),
        onPress: saveToCameraRoll,
      },
    discard: {icon: 'delete-outline', label: getText('common.discard'), onPress: discardUpload, isDestructive: true},
  };
}
