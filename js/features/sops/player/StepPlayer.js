import {useState} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet} from 'react-native';
import {IconButton, Text, Thumbnail, TitleBar, useIsNarrow} from '../../../base/components';
import {getClip, StageScreen, useClipPlayback, useRotation, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {useKeepAwake} from '../../../base/platform/useKeepAwake';
import {SPACING, TARGET_SIZE} from '../../../base/theme';
import {AnnotatedImage} from '../AnnotatedImage';
import {Caution} from '../Caution';
import {StepFlags} from '../StepFlags';
import {ToolChips} from '../ToolChips';
import {StepButtons} from './StepButtons';
import {StepListSheet} from './StepListSheet';
import {StepOverlay} from './StepOverlay';
import {StepProgress} from './StepProgress';

const MAX_LARGE_TITLE_LENGTH = 60;

// A long title is set smaller, so that the caution under it stays in view.
function getTitleVariant(title, isCompact) {
  if (title.length > MAX_LARGE_TITLE_LENGTH) {
    return 'barTitle';
  }
  return isCompact ? 'heading' : 'screenTitle';
}

function listMentionedTools(tools, {title, detail}) {
  const text = `${title} ${detail}`.toLowerCase();
  return tools.filter((tool) => text.includes(tool.toLowerCase()));
}

/**
 * A whole screen that shows one step of `sop` (an SOP or an invite) at a time, with its clip looping.
 * `onFinish` and `finishLabel` belong to the last step's button, which otherwise closes the player.
 */
export function StepPlayer({sop, onClose, onRefreshUrl, onFinish = onClose, finishLabel, isCached = false}) {
  const {getText} = useLocale();
  const isNarrow = useIsNarrow();
  const {isLandscape} = useRotation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isListVisible, setIsListVisible] = useState(false);
  const {steps} = sop;
  // A refetch can shorten the list.
  const index = Math.min(selectedIndex, steps.length - 1);
  const step = steps[index];
  const isLast = index === steps.length - 1;
  const playback = useClipPlayback(step, {isPlaying: true});
  useKeepAwake();

  const describePosition = (stepIndex) => getText('sops.player.position', {number: stepIndex + 1, total: steps.length});

  function showStep(nextIndex) {
    setSelectedIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(`${describePosition(nextIndex)}. ${steps[nextIndex].title}`);
  }

  const header = (
    <>
      <TitleBar
        isModal
        title={describePosition(index)}
        onBack={onClose}
        buttonSize={TARGET_SIZE.large}
        actions={
          <IconButton
            icon="format-list-numbered"
            label={getText('sops.player.allSteps')}
            size={TARGET_SIZE.large}
            onPress={() => setIsListVisible(true)}
          />
        }
      />
      <StepProgress index={index} stepCount={steps.length} label={describePosition(index)} />
    </>
  );
  const previous = {
    label: getText('sops.player.previous'),
    isDisabled: index === 0,
    onPress: () => showStep(index - 1),
  };
  const nextStep = {label: getText('sops.player.next'), icon: 'arrow-right', onPress: () => showStep(index + 1)};
  const finish = {label: finishLabel ?? getText('sops.player.finish'), icon: 'check', onPress: () => onFinish()};
  const next = isLast ? finish : nextStep;
  // Finishing can open another screen, which a full-screen video would cover.
  const overlayNext = {...nextStep, isDisabled: isLast};
  const stage =
    sop.videoUrl && getClip(step) ? (
      <VideoPlayer
        isClipOnly
        isFlexible
        playback={playback}
        url={sop.videoUrl}
        posterUrl={step.imageUrl ?? sop.thumbnailUrl}
        isPosterCached={isCached}
        captions={sop.captions}
        onRefreshUrl={onRefreshUrl}
        fullScreenOverlay={<StepOverlay step={step} number={index + 1} previous={previous} next={overlayNext} />}
      />
    ) : (
      step.imageUrl && <Thumbnail uri={step.imageUrl} isCached={isCached} resizeMode="contain" style={styles.image} />
    );

  return (
    <StageScreen
      isLandscape={isLandscape}
      header={header}
      stage={stage}
      footer={<StepButtons previous={previous} next={next} isCompact={isNarrow || isLandscape} />}
      stageStyle={styles.stage}
      panelStyle={styles.panel}
    >
      <ScrollView key={step.id} contentContainerStyle={[styles.texts, isLandscape && styles.denseTexts]}>
        <Text variant={getTitleVariant(step.title, isNarrow || isLandscape)}>{step.title}</Text>
        <StepFlags step={step} />
        {step.caution ? <Caution text={step.caution} isLarge={!isLandscape} /> : null}
        {step.detail ? <Text variant={isLandscape ? 'body' : 'large'}>{step.detail}</Text> : null}
        {getClip(step) && <AnnotatedImage step={step} isCached={isCached} />}
        <ToolChips tools={listMentionedTools(sop.tools, step)} />
      </ScrollView>
      <StepListSheet
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        sop={sop}
        currentIndex={index}
        onSelect={showStep}
      />
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  // The picture takes all the room that the text leaves.
  stage: {flex: 1, minHeight: '45%'},
  // The minimum height keeps the picture still between steps with short texts.
  panel: {flexShrink: 1, minHeight: '24%'},
  image: {flex: 1, borderRadius: 0},
  texts: {gap: SPACING.md, padding: SPACING.lg},
  denseTexts: {gap: SPACING.sm, paddingVertical: 0},
});
