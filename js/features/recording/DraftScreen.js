import {useNavigation} from '@react-navigation/native';
import {Button, IconButton, Screen, showToast, TitleBar} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {DraftPreview} from './DraftPreview';
import {leaveDraft} from './leaveDraft';
import {useConfirmDiscard} from '../uploads/useConfirmDiscard';

/** The frame of the title form and the submit confirmation. Closing it keeps the draft; only Discard deletes it. */
export function DraftScreen({draft, title, submitLabel, onSubmit, children}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {uploadQueue, platform} = useServices();
  const confirmDiscard = useConfirmDiscard();

  function closeScreen() {
    showToast(getText('recording.draftKept'));
    leaveDraft(navigation, draft);
  }

  async function discardDraft() {
    if (await confirmDiscard({upload: draft})) {
      navigation.goBack();
      uploadQueue.removeUpload(draft.id).catch(platform.crashReports.recordError);
    }
  }

  const discardButton = (
    <IconButton icon="delete-outline" label={getText('recording.discard')} onPress={discardDraft} />
  );
  return (
    <Screen
      header={<TitleBar isModal title={title} onBack={closeScreen} actions={discardButton} />}
      footer={<Button label={submitLabel} icon="cloud-upload-outline" onPress={onSubmit} />}
    >
      <DraftPreview draft={draft} />
      {children}
    </Screen>
  );
}
