import {useState} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Button, IconButton, Row, Screen, Text, Thumbnail, TitleBar, useIsNarrow} from '../../../base/components';
import {getClip, useClipPlayback, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {useKeepAwake} from '../../../base/platform/useKeepAwake';
import {SPACING, TARGET_SIZE} from '../../../base/theme';
import {Caution} from '../Caution';
import {StepFlags} from '../StepFlags';
import {ToolChips} from '../ToolChips';
import {StepListSheet} from './StepListSheet';
import {StepProgress} from './StepProgress';

// The share of the window's height that a portrait video or an image takes. A landscape video is 16:9.
const MEDIA_HEIGHT_RATIOS = {narrow: 0.32, regular: 0.42};

const MAX_LARGE_TITLE_LENGTH = 60;

// A long title is set smaller, so that the caution under it stays in view.
function getTitleVariant(title, isNarrow) {
  if (title.length > MAX_LARGE_TITLE_LENGTH) {
    return 'barTitle';
  }
  return isNarrow ? 'heading' : 'screenTitle';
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
  const mediaHeight = Math.round(useWindowDimensions().height * MEDIA_HEIGHT_RATIOS[isNarrow ? 'narrow' : 'regular']);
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
  const previousProps = {
    label: getText('sops.player.previous'),
    isDisabled: index === 0,
    onPress: () => showStep(index - 1),
  };
  const footer = (
    <Row gap="md">
      {isNarrow ? (
        <IconButton
          icon="arrow-left"
          color="info"
          background="infoContainer"
          size={TARGET_SIZE.large}
          {...previousProps}
        />
      ) : (
        <Button variant="outline" size="large" style={styles.previous} {...previousProps} />
      )}
      {isLast ? (
        <Button
          label={finishLabel ?? getText('sops.player.finish')}
          icon="check"
          size="large"
          onPress={() => onFinish()}
          style={styles.next}
        />
      ) : (
        <Button
          label={getText('sops.player.next')}
          icon="arrow-right"
          size="large"
          onPress={() => showStep(index + 1)}
          style={styles.next}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      {sop.videoUrl && getClip(step) ? (
        <VideoPlayer
          isClipOnly
          playback={playback}
          url={sop.videoUrl}
          posterUrl={step.imageUrl ?? sop.thumbnailUrl}
          isPosterCached={isCached}
          captions={sop.captions}
          onRefreshUrl={onRefreshUrl}
          portraitHeight={mediaHeight}
        />
      ) : (
        step.imageUrl && (
          <Thumbnail
            uri={step.imageUrl}
            isCached={isCached}
            resizeMode="contain"
            style={[styles.image, {height: mediaHeight}]}
          />
        )
      )}
      <ScrollView key={step.id} contentContainerStyle={styles.texts}>
        <Text variant={getTitleVariant(step.title, isNarrow)}>{step.title}</Text>
        <StepFlags step={step} />
        {step.caution ? <Caution text={step.caution} isLarge /> : null}
        {step.detail ? <Text variant="large">{step.detail}</Text> : null}
        <ToolChips tools={listMentionedTools(sop.tools, step)} />
      </ScrollView>
      <StepListSheet
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        sop={sop}
        currentIndex={index}
        onSelect={showStep}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previous: {minWidth: 112},
  next: {flex: 1},
  image: {borderRadius: 0},
  texts: {gap: SPACING.md, padding: SPACING.lg},
});
