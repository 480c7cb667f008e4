import {useRoute} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useIsOffline} from '../../api/connectionSlice';
import {Banner, Button, TitleBar} from '../../components';
import {useLocale} from '../../i18n';
import {SPACING} from '../../theme';
import {useLeaveGuard} from './useLeaveGuard';
import {findProblem} from './validation';

/** The header of every editor screen: Save, and whatever prevents it. `saving` is the result of useSaveDraft. */
export function EditorBar({title, draft, saving}) {
  const {sopId, isFirstScreen = false} = useRoute().params;
  const {getText} = useLocale();
  useLeaveGuard(sopId, isFirstScreen);
  const saveButton = (
    <Button
      label={getText('common.save')}
      variant="text"
      isLoading={saving.isSaving}
      onPress={saving.saveDraft}
      style={styles.save}
    />
  );
  return (
    <>
      <TitleBar title={title} isModal={isFirstScreen} actions={saveButton} />
      <SaveNotice draft={draft} error={saving.error} />
    </>
  );
}

function SaveNotice({draft, error}) {
  const {getText, getErrorText} = useLocale();
  const isOffline = useIsOffline();
  const problem = draft.isValidated && findProblem(draft.content);
  const errorProps = {isAlert: true, isFullWidth: true, tone: 'error', icon: 'alert-circle-outline'};
  if (problem) {
    return <Banner {...errorProps} message={getText(problem.key, problem)} />;
  }
  if (isOffline) {
    return (
      <Banner
        isAlert
        isFullWidth
        icon="cloud-off-outline"
        message={getText('sops.editor.savingNeedsConnection')}
        detail={getText('sops.editor.changesKept')}
      />
    );
  }
  if (error?.code === 'stale_revision') {
    return (
      <Banner
        isAlert
        isFullWidth
        icon="call-merge"
        message={getErrorText(error)}
        detail={getText('sops.editor.changesMerged')}
      />
    );
  }
  return error && <Banner {...errorProps} message={getErrorText(error)} detail={getText('sops.editor.changesKept')} />;
}

const styles = StyleSheet.create({save: {marginRight: SPACING.xs}});
