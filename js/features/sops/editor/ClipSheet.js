import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {Button, Row, Sheet, Text, useAnnouncement} from '../../../base/components';
import {formatClip, getClip, usePlayback, usePlaybackState, VideoPlayer} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {RADIUS, SPACING} from '../../../base/theme';
import {splitStepAtTime, updateStep} from './draftsSlice';
import {canSplitStep, chooseImage, moveEnd, moveStart} from './stepOperations';
import {useFrames} from './useFrames';
import {MAX_STEP_COUNT} from './validation';

const SKIP_OFFSETS_SEC = [-5, -1, 1, 5];

/** Sets the start and end of `step` from the playing video, or splits the step there. */
export function ClipSheet({isVisible, ...editorProps}) {
  const {getText} = useLocale();
  return (
    <Sheet isVisible={isVisible} onClose={editorProps.onClose} title={getText('sops.editor.clip')}>
      <ClipEditor {...editorProps} />
    </Sheet>
  );
}

function ClipEditor({sop, step, steps, editDraft, onRefreshUrl, onClose}) {
  const {getText} = useLocale();
  const frames = useFrames(sop.id).data ?? [];
  const previousStep = steps[steps.indexOf(step) - 1];
  const playback = usePlayback({timeSec: step.startSec ?? previousStep?.endSec ?? 0});
  const canSplit = usePlaybackState(playback, ({timeSec}) => canSplitStep(step, timeSec));
  const clip = getClip(step);
  const clipText = clip ? getText('sops.editor.clipRange', {range: formatClip(clip)}) : getText('sops.editor.clipHint');
  useAnnouncement(clipText);
  const getTimeSec = () => playback.getState().timeSec;

  function changeClip(moveBoundary) {
    const times = moveBoundary(step, getTimeSec(), sop.durationSec);
    const image = step.imageSec === null && chooseImage({...step, ...times}, frames);
    editDraft(updateStep, {stepId: step.id, changes: {...times, ...image}});
  }

  function splitAtPlayhead() {
    editDraft(splitStepAtTime, {stepId: step.id, timeSec: getTimeSec(), newId: uuid.v4(), frames});
    onClose();
  }

  function skipBy(offsetSec) {
    playback.seekTo(Math.min(sop.durationSec, Math.max(0, getTimeSec() + offsetSec)));
  }

  return (
    <>
      <VideoPlayer
        playback={playback}
        url={sop.videoUrl}
        steps={steps}
        captions={sop.captions}
        onRefreshUrl={onRefreshUrl}
        style={styles.video}
      />
      <Row>
        {SKIP_OFFSETS_SEC.map((offsetSec) => (
          <Button
            key={offsetSec}
            label={`${offsetSec < 0 ? '−' : '+'}${Math.abs(offsetSec)} s`}
            aria-label={getText(offsetSec < 0 ? 'sops.editor.skipBack' : 'sops.editor.skipForward', {
              count: Math.abs(offsetSec),
            })}
            variant="tonal"
            size="compact"
            onPress={() => skipBy(offsetSec)}
            style={styles.skipButton}
          />
        ))}
      </Row>
      <Text variant="title" isCentered>
        {clipText}
      </Text>
      <Row isWrapping>
        <Button
          label={getText('sops.editor.startHere')}
          icon="arrow-expand-right"
          variant="outline"
          size="compact"
          onPress={() => changeClip(moveStart)}
          style={styles.boundaryButton}
        />
        <Button
          label={getText('sops.editor.endHere')}
          icon="arrow-collapse-right"
          variant="outline"
          size="compact"
          onPress={() => changeClip(moveEnd)}
          style={styles.boundaryButton}
        />
      </Row>
      <Button
        label={getText('sops.editor.splitHere')}
        icon="content-cut"
        variant="outline"
        size="compact"
        isDisabled={!canSplit || steps.length >= MAX_STEP_COUNT}
        onPress={splitAtPlayhead}
      />
      <Button label={getText('common.done')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  video: {borderRadius: RADIUS.field},
  skipButton: {flex: 1, paddingHorizontal: SPACING.xs},
  boundaryButton: {flexGrow: 1},
});
