import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useIsOffline} from '../../../base/api/connectionSlice';
import {selectUserId} from '../../../base/api/sessionSlice';
import {showToast} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {rebaseDraft, selectDraft, selectHasChanges} from './draftsSlice';

/** Returns `openEditor()` for the list of steps, `openEditor({stepId})` for one, or `openEditor({isCheck: true})`. */
export function useOpenEditor(sop) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {store} = useServices();
  const isOffline = useIsOffline();
  const {getText, getErrorText} = useLocale();

  return function openEditor({stepId, isCheck} = {}) {
    if (isOffline) {
      showToast(getText('sops.editor.needsConnection'), 'info');
    } else if (sop.status === 'processing') {
      showToast(getErrorText({code: 'sop_processing'}), 'info');
    } else {
      const isOutdated = selectDraft(store.getState(), sop.id)?.baseRevision < sop.revision;
      dispatch(rebaseDraft({sop, userId: selectUserId(store.getState())}));
      const hasChanges = selectHasChanges(store.getState(), sop.id);
      if (hasChanges && isOutdated) {
        showToast(getText('sops.editor.changedMeanwhile'), 'info');
      }
      // Unsaved changes may have deleted the step, so they resume at the list.
      const routeName = stepId && !hasChanges ? 'StepEditor' : 'SopEditor';
      navigation.navigate(isCheck ? 'SopCheck' : routeName, {sopId: sop.id, isFirstScreen: true, stepId});
    }
  };
}
