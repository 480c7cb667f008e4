import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../base/ServicesContext';
import {leaveDraft} from './leaveDraft';

/** Returns a function that queues `draft` with `details` and leaves its form. */
export function useSubmitDraft(draft) {
  const navigation = useNavigation();
  const {uploadQueue, platform} = useServices();

  return function submitDraft(details) {
    // The queue has the upload at once, and writes it to storage again at each later stage.
    uploadQueue.submitDraft(draft.id, details).catch(platform.crashReports.recordError);
    leaveDraft(navigation, uploadQueue.getUpload(draft.id) ?? draft);
  };
}
