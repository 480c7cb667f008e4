import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsOffline} from '../../../base/api/connectionSlice';
import {Button, IconButton, Row} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {selectHasChanges} from '../editor/draftsSlice';
import {getPublicationMethod, listFlaggedIds} from '../publishing/publication';

const FOLLOW_BUTTON_SIZE = 52;

/** The one action that brings the SOP nearer to being published. When none remains, following it takes the bar. */
export function NextActionBar({sop, openEditor, onPublish}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const isOffline = useIsOffline();
  const hasChanges = useSelector((state) => selectHasChanges(state, sop.id));
  const flaggedIds = listFlaggedIds(sop.steps);

  function getNextAction() {
    if (isOffline || sop.archivedAt || sop.status === 'processing') {
      return null;
    }
    if (hasChanges) {
      return {label: getText('sops.detail.continueEditing'), icon: 'pencil-outline', onPress: () => openEditor()};
    }
    if (sop.publishingState === 'waiting') {
      const onPress = () => navigation.navigate('SopApproval', {sopId: sop.id});
      return sop.canPublish ? {label: getText('sops.publishing.reviewChanges'), icon: 'file-compare', onPress} : null;
    }
    if (flaggedIds.length > 0) {
      const onPress = () => openEditor({isCheck: true});
      return {label: getText('sops.detail.checkSteps', {count: flaggedIds.length}), icon: 'spellcheck', onPress};
    }
    if (sop.latest?.returnedAt) {
      return {label: getText('sops.editor.title'), icon: 'pencil-outline', onPress: () => openEditor()};
    }
    const {labelKey, icon} = getPublicationMethod(sop.canPublish);
    return sop.publishingState === 'draft' ? {label: getText(labelKey), icon, onPress: onPublish} : null;
  }

  const nextAction = getNextAction();
  const followProps = {
    label: getText('sops.detail.follow'),
    icon: 'play',
    onPress: () => navigation.navigate('StepPlayer', {sopId: sop.id}),
  };
  if (!nextAction) {
    return <Button {...followProps} />;
  }
  return (
    <Row gap="md">
      <IconButton color="info" background="infoContainer" size={FOLLOW_BUTTON_SIZE} {...followProps} />
      <Button style={styles.nextAction} {...nextAction} />
    </Row>
  );
}

const styles = StyleSheet.create({nextAction: {flex: 1}});
