import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {fetchSop, rotateSopLink, shareSop, stopSharingSop} from '../../../base/api/sops';
import {useUser} from '../../../base/api/useUser';
import {Button, Row} from '../../../base/components';
import {ShareSheet} from '../../../base/components/share';
import {useLocale} from '../../../base/i18n';
import {UpgradeSheet} from '../../plan/UpgradePrompt';
import {useServices} from '../../../base/ServicesContext';
import {useSopCacheUpdate} from '../useSop';

/** Share link and Create assessment, with their sheets. */
export function SharingButtons({sop, playback}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {api} = useServices();
  const updateCachedSop = useSopCacheUpdate(sop.id);
  const isLocked = useUser()?.plan !== 'pro';
  const [sheetName, setSheetName] = useState(null);
  const storeLink = (shareUrl) => updateCachedSop({shareUrl, shareEnabled: shareUrl !== null});
  const closeSheet = () => setSheetName(null);

  function openSheet(name) {
    playback.pause();
    setSheetName(name);
  }

  const createLink = () => shareSop(api, sop.id).then(storeLink);

  /** Another device may have revoked the cached link. Only an SOP that was never shared gets one without a tap. */
  async function prepareLink() {
    const {shareUrl, isSharingStopped} = await fetchSop(api, sop.id);
    await (shareUrl || isSharingStopped ? storeLink(shareUrl) : createLink());
  }

  const buttonProps = {variant: 'tonal', size: 'compact', style: styles.button};
  return (
    <Row isWrapping>
      <Button
        label={getText('sops.detail.share')}
        icon="link-variant"
        onPress={() => openSheet('share')}
        {...buttonProps}
      />
      <Button
        label={getText('sops.detail.createAssessment')}
        aria-label={getText(isLocked ? 'sops.detail.createAssessmentLocked' : 'sops.detail.createAssessment')}
        icon={isLocked ? 'lock-outline' : 'clipboard-check-outline'}
        onPress={() => (isLocked ? openSheet('upgrade') : navigation.navigate('CreateAssessment', {sopId: sop.id}))}
        {...buttonProps}
      />
      <ShareSheet
        isVisible={sheetName === 'share'}
        onClose={closeSheet}
        title={getText('sops.detail.shareTitle')}
        description={getText('sops.detail.shareDescription')}
        subject={sop.title}
        url={sop.shareUrl}
        onOpen={prepareLink}
        onCreate={createLink}
        onRotate={() => rotateSopLink(api, sop.id).then(storeLink)}
        onStop={() => stopSharingSop(api, sop.id).then(() => storeLink(null))}
      />
      <UpgradeSheet isVisible={sheetName === 'upgrade'} onClose={closeSheet} reason="assessments" />
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, maxWidth: '100%'}});
