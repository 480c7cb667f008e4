import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, IconButton, Row, Screen} from '../../../base/components';
import {getClip, useClipPlayback} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {RADIUS} from '../../../base/theme';
import {undoEdit} from './draftsSlice';
import {EditorBar} from './EditorBar';
import {EditorVideo} from './EditorVideo';
import {FlaggedStepsNote} from './FlaggedStepsNote';
import {PublishButton} from './PublishButton';
import {StepForm} from './StepForm';
import {UndoBar} from './UndoBar';
import {useDraft} from './useDraft';
import {useSaveDraft} from './useSaveDraft';

const PREVIOUS_BUTTON_SIZE = 52;

/** Edits one step of the draft, and pages to its neighbors. */
export function StepEditorScreen({navigation, route}) {
  const {sopId, stepId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const saving = useSaveDraft(sopId);
  if (!draft) {
    return null;
  }
  const {steps} = draft.content;
  // Undo, or a merge with a newer revision, can remove the step.
  const index = Math.max(
    0,
    steps.findIndex(({id}) => id === stepId),
  );
  const step = steps[index];
  const isLast = index === steps.length - 1;
  const showStep = (stepIndex) => navigation.setParams({stepId: steps[stepIndex].id});

  if (!step) {
    return (
      <Screen header={<EditorBar draft={draft} saving={saving} />}>
        <EmptyState icon="format-list-numbered" title={getText('sops.editor.emptyTitle')} />
      </Screen>
    );
  }

  const footer = (
    <>
      {draft.undo && <UndoBar undo={draft.undo} onUndo={() => editDraft(undoEdit)} />}
      <Row gap="md">
        <IconButton
          icon="arrow-left"
          color="info"
          background="infoContainer"
          size={PREVIOUS_BUTTON_SIZE}
          label={getText('sops.editor.previous')}
          isDisabled={index === 0}
          onPress={() => showStep(index - 1)}
        />
        <Button
          label={getText(isLast ? 'sops.editor.finish' : 'sops.editor.next')}
          icon={isLast ? 'check' : 'arrow-right'}
          isDisabled={saving.isSaving}
          onPress={isLast ? saving.saveDraft : () => showStep(index + 1)}
          style={styles.forward}
        />
      </Row>
    </>
  );
  const title = getText('sops.player.position', {number: index + 1, total: steps.length});
  return (
    <Screen header={<EditorBar title={title} draft={draft} saving={saving} />} footer={footer}>
      {getClip(step) && <ClipPreview sopId={sopId} step={step} savedSteps={draft.base.steps} />}
      <StepForm sopId={sopId} step={step} draft={draft} editDraft={editDraft} />
      <FlaggedStepsNote steps={steps} />
      <PublishButton sopId={sopId} draft={draft} saving={saving} variant="outline" />
    </Screen>
  );
}

function ClipPreview({sopId, step, savedSteps}) {
  const playback = useClipPlayback(step, {isPlaying: false});
  return (
    <View style={styles.video}>
      <EditorVideo sopId={sopId} playback={playback} steps={savedSteps} />
    </View>
  );
}

const styles = StyleSheet.create({forward: {flex: 1}, video: {borderRadius: RADIUS.field, overflow: 'hidden'}});
