import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Banner, Button, IconButton, Screen, TitleBar} from '../../../base/components';
import {usePlayback, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {describeReview} from '../describeReview';
import {SopLoader} from '../SopLoader';
import {useOpenEditor} from '../editor/useOpenEditor';
import {PendingSop} from './PendingSop';
import {SharingButtons} from './SharingButtons';
import {SopMenu} from './SopMenu';
import {SopNotices} from './SopNotices';
import {SopSummary} from './SopSummary';
import {StepList} from './StepList';
import {useRemoteDeletion} from './useRemoteDeletion';
import {useSopActions} from './useSopActions';

const PORTRAIT_VIDEO_HEIGHT_RATIO = 0.35;

export function SopDetailScreen({navigation, route}) {
  useRemoteDeletion(route.params.sopId);
  return (
    <SopLoader sopId={route.params.sopId}>
      {(sop, refetch) => <SopDetail sop={sop} onRefreshUrl={refetch} navigation={navigation} />}
    </SopLoader>
  );
}

function SopDetail({sop, onRefreshUrl, navigation}) {
  const locale = useLocale();
  const {getText} = locale;
  const {height} = useWindowDimensions();
  const playback = usePlayback();
  const actions = useSopActions(sop);
  const openEditor = useOpenEditor(sop);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasSteps = sop.steps.length > 0;

  const barActions = (
    <>
      {hasSteps && (
        <IconButton icon="pencil-outline" label={getText('sops.detail.edit')} onPress={() => openEditor()} />
      )}
      <IconButton icon="dots-vertical" label={getText('common.more')} onPress={() => setIsMenuVisible(true)} />
    </>
  );
  const footer = hasSteps && (
    <Button
      label={getText('sops.detail.follow')}
      icon="play"
      onPress={() => navigation.navigate('StepPlayer', {sopId: sop.id})}
    />
  );

  return (
    <Screen header={<TitleBar actions={barActions} />} footer={footer} isScrollable={false}>
      {sop.videoUrl && (
        <VideoPlayer
          playback={playback}
          url={sop.videoUrl}
          posterUrl={sop.thumbnailUrl}
          isPosterCached
          portraitHeight={Math.round(height * PORTRAIT_VIDEO_HEIGHT_RATIO)}
          steps={sop.steps}
          captions={sop.captions}
          onRefreshUrl={onRefreshUrl}
        />
      )}
      {actions.busyMessage && (
        <Banner isAlert isFullWidth tone="info" icon="progress-clock" message={actions.busyMessage} />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <SopSummary sop={sop} />
        {hasSteps ? (
          <>
            <SopNotices sop={sop} actions={actions} openEditor={openEditor} />
            <SharingButtons sop={sop} playback={playback} />
            <StepList steps={sop.steps} playback={playback} openEditor={openEditor} />
            {sop.reviewedAt && <Banner tone="success" icon="check-decagram" message={describeReview(sop, locale)} />}
          </>
        ) : (
          <PendingSop sop={sop} actions={actions} openEditor={openEditor} />
        )}
      </ScrollView>
      <SopMenu isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} sop={sop} actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl},
});
