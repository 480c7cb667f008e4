import {StyleSheet} from 'react-native';
import {Button, EmptyState, IconButton, Row, Screen} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {undoEdit, updateStep} from './draftsSlice';
import {EditorBar} from './EditorBar';
import {PublishButton} from './PublishButton';
import {StepForm} from './StepForm';
import {UndoBar} from './UndoBar';
import {useDraft} from './useDraft';
import {useSaveDraft} from './useSaveDraft';

const PREVIOUS_BUTTON_SIZE = 52;

/**
 * Edits one step of the draft, and pages to its neighbors.
 * With the route param `flaggedIds` it pages through those steps only, and going on confirms a step's wording.
 */
export function StepEditorScreen({navigation, route}) {
  const {sopId, stepId, flaggedIds} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const saving = useSaveDraft(sopId);
  if (!draft) {
    return null;
  }
  const steps = draft.content.steps.filter((step) => !flaggedIds || flaggedIds.includes(step.id));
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
        <EmptyState icon="check" tone="success" title={getText('sops.editor.nothingToCheck')} />
      </Screen>
    );
  }

  function goForward() {
    if (flaggedIds) {
      editDraft(updateStep, {stepId: step.id, changes: {needsReview: false}});
    }
    if (isLast) {
      saving.saveDraft();
    } else {
      showStep(index + 1);
    }
  }

  const position = {number: index + 1, total: steps.length};
  const forwardKey = flaggedIds ? 'sops.editor.looksRight' : 'sops.editor.next';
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
          label={getText(isLast ? 'sops.editor.finish' : forwardKey)}
          icon={isLast || flaggedIds ? 'check' : 'arrow-right'}
          isDisabled={saving.isSaving}
          onPress={goForward}
          style={styles.forward}
        />
      </Row>
    </>
  );
  const title = getText(flaggedIds ? 'sops.editor.checkPosition' : 'sops.player.position', position);
  return (
    <Screen header={<EditorBar title={title} draft={draft} saving={saving} />} footer={footer}>
      <StepForm sopId={sopId} step={step} draft={draft} editDraft={editDraft} isWordingCheck={Boolean(flaggedIds)} />
      {!flaggedIds && <PublishButton sopId={sopId} draft={draft} saving={saving} variant="outline" />}
    </Screen>
  );
}

const styles = StyleSheet.create({forward: {flex: 1}});
