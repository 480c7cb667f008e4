import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Banner, Card, ListRow, TextField} from '../../../base/components';
import {formatClip, getClip, useClipPlayback, VideoPlayer} from '../../../base/components/video';
import {formatDuration, useLocale} from '../../../base/i18n';
import {RADIUS} from '../../../base/theme';
import {useSop} from '../useSop';
import {ClipSheet} from './ClipSheet';
import {createFieldProps} from './createFieldProps';
import {updateStep} from './draftsSlice';
import {validateStep} from './validation';

/** A step's clip and fields. It stays mounted between steps, so that the keyboard and the video stay too. */
export function StepForm({sopId, step, draft, editDraft, isWordingCheck}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {data: sop, refetch} = useSop(sopId);
  const [isClipSheetVisible, setIsClipSheetVisible] = useState(false);
  const clip = getClip(step);
  const changeStep = (changes) => editDraft(updateStep, {stepId: step.id, changes});
  const form = {values: step, errors: draft.isValidated ? validateStep(step) : {}, onChange: changeStep, getText};

  function openClipSheet() {
    Keyboard.dismiss();
    setIsClipSheetVisible(true);
  }

  return (
    <>
      {sop?.videoUrl && clip && (
        <ClipPreview
          sop={sop}
          {...clip}
          imageUrl={step.imageUrl}
          isAutoPlaying={isWordingCheck}
          isCovered={isClipSheetVisible}
          onRefreshUrl={refetch}
        />
      )}
      <TextField
        label={getText('sops.editor.stepTitle')}
        autoFocus={step.title === ''}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.shortInput}
        {...createFieldProps(form, 'title')}
      />
      <TextField label={getText('sops.editor.stepDetail')} multiline {...createFieldProps(form, 'detail')} />
      <TextField
        label={getText('sops.editor.caution')}
        placeholder={getText('sops.editor.cautionPlaceholder')}
        inputStyle={styles.shortInput}
        multiline
        {...createFieldProps(form, 'caution')}
      />
      {step.needsReview && !isWordingCheck && (
        <Banner
          icon="help-circle-outline"
          message={getText('sops.detail.checkWording')}
          action={{label: getText('sops.editor.looksRight'), onPress: () => changeStep({needsReview: false})}}
        />
      )}
      <Card hasPadding={false}>
        <ListRow
          icon="content-cut"
          label={getText('sops.editor.clip')}
          value={clip ? formatClip(clip) : getText('sops.editor.none')}
          onPress={openClipSheet}
        />
        <ListRow
          icon="image-outline"
          label={getText('sops.editor.image')}
          value={step.imageSec === null ? getText('sops.editor.none') : formatDuration(step.imageSec)}
          onPress={() => navigation.navigate('StepImage', {sopId, stepId: step.id})}
        />
        <ListRow
          role="checkbox"
          aria-checked={step.isCritical}
          icon="alert-octagon-outline"
          label={getText('sops.editor.criticalStep')}
          description={getText('sops.editor.criticalHint')}
          trailingIcon={step.isCritical ? 'checkbox-marked' : 'checkbox-blank-outline'}
          onPress={() => changeStep({isCritical: !step.isCritical})}
        />
      </Card>
      {sop?.videoUrl && (
        <ClipSheet
          isVisible={isClipSheetVisible}
          onClose={() => setIsClipSheetVisible(false)}
          sop={sop}
          step={step}
          steps={draft.content.steps}
          editDraft={editDraft}
          onRefreshUrl={refetch}
        />
      )}
    </>
  );
}

// Memoized, so that typing does not re-render the player.
const ClipPreview = memo(({sop, startSec, endSec, imageUrl, isAutoPlaying, isCovered, onRefreshUrl}) => {
  const playback = useClipPlayback({startSec, endSec}, {isPlaying: isAutoPlaying});
  useEffect(() => {
    if (isCovered) {
      playback.pause();
    }
  }, [playback, isCovered]);
  return (
    <VideoPlayer
      isClipOnly
      playback={playback}
      url={sop.videoUrl}
      posterUrl={imageUrl}
      isPosterCached
      captions={sop.captions}
      onRefreshUrl={onRefreshUrl}
      style={styles.video}
    />
  );
});

const styles = StyleSheet.create({shortInput: {minHeight: 56}, video: {borderRadius: RADIUS.field}});
