import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {discardChanges, selectHasChanges} from './draftsSlice';

/** Asks before the editor closes with unsaved changes. It reads the store, because a save closes it before a render. */
export function useLeaveGuard(sopId, isEnabled) {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const {getText} = useLocale();
  const {store} = useServices();

  function confirmDiscard() {
    return confirmAction({
      title: getText('common.discardTitle'),
      message: getText('common.discardMessage'),
      confirmLabel: getText('common.discard'),
      cancelLabel: getText('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isEnabled, async ({data}) => {
    if (!selectHasChanges(store.getState(), sopId)) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      store.dispatch(discardChanges({sopId}));
      navigation.dispatch(data.action);
    }
  });
}
