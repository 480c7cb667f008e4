import {useRoute} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {SaveNotice} from './SaveNotice';
import {useLeaveGuard} from './useLeaveGuard';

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
      <SaveNotice draft={draft} error={saving.error} onDismiss={saving.dismissError} />
    </>
  );
}

const styles = StyleSheet.create({save: {marginRight: SPACING.xs}});
