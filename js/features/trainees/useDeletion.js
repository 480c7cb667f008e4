import {useNavigation} from '@react-navigation/native';
import {showToast, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useTrainingRefresh} from './queries';

/** Returns a function that asks `{title, message}`, sends the deletion, and leaves the deleted resource's screen. */
export function useDeletion() {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const refreshTraining = useTrainingRefresh();
  const {getText, getErrorText} = useLocale();

  return async function confirmDeletion({title, message, sendRequest}) {
    if (!(await confirmAction({title, message, confirmLabel: getText('common.delete'), isDestructive: true}))) {
      return;
    }
    try {
      await sendRequest();
    } catch (error) {
      showToast(getErrorText(error), 'error');
      return;
    }
    navigation.goBack();
    refreshTraining();
  };
}
