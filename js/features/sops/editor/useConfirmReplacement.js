import {useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {selectHasChanges} from './draftsSlice';

/** Returns useConfirm's function for a command that replaces the SOP's steps. It also names the unsaved changes. */
export function useConfirmReplacement(sopId) {
  const confirmAction = useConfirm();
  const {getText} = useLocale();
  const {store} = useServices();
  return function confirmReplacement(question) {
    if (!selectHasChanges(store.getState(), sopId)) {
      return confirmAction(question);
    }
    const message = `${question.message}\n\n${getText('sops.editor.changesDiscarded')}`;
    return confirmAction({...question, message, isDestructive: true});
  };
}
