import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../base/components';
import {findIntervalIndex, usePlaybackState} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {StepCard} from '../StepCard';

/** `openEditor` is null when the steps cannot be edited. */
export function StepList({steps, isAiDraft, playback, openEditor}) {
  return steps.map((step, index) => (
    <PlayableStep
      key={step.id}
      step={step}
      index={index}
      isAiDraft={isAiDraft}
      playback={playback}
      openEditor={openEditor}
    />
  ));
}

/** A step that seeks the video, is outlined while it plays, and then offers its editor. */
function PlayableStep({step, index, isAiDraft, playback, openEditor}) {
  const {getText} = useLocale();
  const isActive = usePlaybackState(
    playback,
    ({timeSec, isPlaying}) => (isPlaying || timeSec > 0) && findIntervalIndex([step], timeSec) === 0,
  );
  // The button stays once it has appeared, so that the list does not shift as the video plays.
  const [wasPressed, setWasPressed] = useState(false);

  function playStep() {
    setWasPressed(true);
    if (step.startSec !== null) {
      playback.playFrom(step.startSec);
    }
  }

  return (
    <StepCard step={step} index={index} isActive={isActive} isCached isAuthor isAiDraft={isAiDraft} onPress={playStep}>
      {wasPressed && openEditor && (
        <Button
          label={getText('sops.detail.editStep')}
          icon="pencil-outline"
          variant="text"
          size="compact"
          onPress={() => openEditor({stepId: step.id})}
          style={styles.edit}
        />
      )}
    </StepCard>
  );
}

const styles = StyleSheet.create({edit: {alignSelf: 'flex-end', marginTop: -SPACING.sm, marginRight: SPACING.sm}});
