import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useLocale} from '../i18n';
import {useConfirm} from './ConfirmProvider';

/** Asks before Back, a swipe or Android's back button leaves a screen while `hasChanges` is true. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const {getText} = useLocale();
  usePreventRemove(hasChanges, async ({data}) => {
    const isConfirmed = await confirmAction({
      title: getText('common.discardTitle'),
      message: getText('common.discardMessage'),
      confirmLabel: getText('common.discard'),
      cancelLabel: getText('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
