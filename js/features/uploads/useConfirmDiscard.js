import {useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';

/** Returns a function that asks before a recording is deleted, and resolves to true when the user confirms. */
export function useConfirmDiscard() {
  const confirmAction = useConfirm();
  const {getText} = useLocale();
  return ({upload, cancelLabel = getText('recording.keep')} = {}) =>
    confirmAction({
      title: getText('recording.discardTitle'),
      message: getText(upload?.endReason === 'picked' ? 'imports.discardMessage' : 'recording.discardMessage'),
      confirmLabel: getText('recording.deleteVideo'),
      cancelLabel,
      isDestructive: true,
    });
}
