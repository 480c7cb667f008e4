import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useUser} from '../../../base/api/useUser';
import {Banner, Button, IconButton, Screen, TitleBar} from '../../../base/components';
import {usePlayback, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {UpgradeSheet} from '../../plan/UpgradePrompt';
import {useHasPermission} from '../../workspaces/useWorkspace';
import {useOpenEditor} from '../editor/useOpenEditor';
import {PublishSheet} from '../publishing/PublishSheet';
import {SopLoader} from '../SopLoader';
import {DocumentSection} from './DocumentSection';
import {NextActionBar} from './NextActionBar';
import {PendingSop} from './PendingSop';
import {SopMenu} from './SopMenu';
import {SopNotice} from './SopNotice';
import {SopShareSheet} from './SopShareSheet';
import {SopSummary} from './SopSummary';
import {StepList} from './StepList';
import {useRemoteDeletion} from './useRemoteDeletion';
import {TrainingSection} from './TrainingSection';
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
  const {getText} = useLocale();
  const {height} = useWindowDimensions();
  const playback = usePlayback();
  const actions = useSopActions(sop);
  const openEditor = useOpenEditor(sop);
  const isAssessmentLocked = useUser()?.plan !== 'pro';
  const canManageTraining = useHasPermission('manageTraining');
  const [sheetName, setSheetName] = useState(null);
  const hasSteps = sop.steps.length > 0;
  const isInUse = hasSteps && !sop.archivedAt;
  const getSheetProps = (name) => ({isVisible: sheetName === name, onClose: () => setSheetName(null)});

  function openSheet(name) {
    playback.pause();
    setSheetName(name);
  }

  // A step without a flag can be wrong too, so every draft offers Check.
  const checkAction = isInUse &&
    sop.publishingState === 'draft' && {
      label: getText('sops.check.open'),
      icon: 'spellcheck',
      onPress: () => openEditor({isCheck: true}),
    };
  const assessmentAction = isInUse &&
    canManageTraining && {
      label: getText('sops.detail.createAssessment'),
      'aria-label': getText(isAssessmentLocked ? 'sops.detail.createAssessmentLocked' : 'sops.detail.createAssessment'),
      icon: isAssessmentLocked ? 'lock-outline' : 'clipboard-check-outline',
      onPress: () =>
        isAssessmentLocked ? openSheet('upgrade') : navigation.navigate('CreateAssessment', {sopId: sop.id}),
    };
  const barActions = (
    <>
      {isInUse && (
        <>
          <Button
            label={getText('sops.detail.share')}
            icon="link-variant"
            variant="text"
            size="compact"
            onPress={() => openSheet('share')}
          />
          <IconButton icon="pencil-outline" label={getText('sops.detail.edit')} onPress={() => openEditor()} />
        </>
      )}
      <IconButton icon="dots-vertical" label={getText('common.more')} onPress={() => setSheetName('menu')} />
    </>
  );
  const footer = hasSteps && <NextActionBar sop={sop} openEditor={openEditor} onPublish={() => openSheet('publish')} />;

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
            <SopNotice sop={sop} onRetry={actions.retryGeneration} />
            <StepList
              steps={sop.steps}
              isAiDraft={sop.isAiDraft}
              playback={playback}
              openEditor={isInUse ? openEditor : null}
            />
            {checkAction && <Button variant="outline" {...checkAction} />}
            {assessmentAction && <Button variant="tonal" {...assessmentAction} />}
            <TrainingSection sop={sop} />
            <DocumentSection sop={sop} />
          </>
        ) : (
          <PendingSop sop={sop} actions={actions} openEditor={openEditor} />
        )}
      </ScrollView>
      <SopMenu
        sop={sop}
        actions={actions}
        checkAction={checkAction}
        assessmentAction={assessmentAction}
        onPublish={() => openSheet('publish')}
        {...getSheetProps('menu')}
      />
      <SopShareSheet sop={sop} {...getSheetProps('share')} />
      <PublishSheet sop={sop} {...getSheetProps('publish')} />
      <UpgradeSheet reason="assessments" {...getSheetProps('upgrade')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl},
});
