import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {Button, Column, EmptyState, Screen, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {useSop} from '../useSop';
import {createStep} from './content';
import {DetailsCard} from './DetailsCard';
import {insertStep, moveStep, undoEdit} from './draftsSlice';
import {EditorBar} from './EditorBar';
import {FlaggedStepsNote} from './FlaggedStepsNote';
import {PublishButton} from './PublishButton';
import {StepMenu} from './StepMenu';
import {StepRow} from './StepRow';
import {UndoBar} from './UndoBar';
import {useDraft} from './useDraft';
import {useSaveDraft} from './useSaveDraft';
import {hasErrors, MAX_STEP_COUNT, validateStep} from './validation';

const DRAGGED_CELL_STYLE = {opacity: 1};
const UNDO_BAR_CLEARANCE = 88;

const getStepId = (step) => step.id;

export function SopEditorScreen({navigation, route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const isAiDraft = useSop(sopId).data?.isAiDraft;
  const saving = useSaveDraft(sopId);
  const [menuStepId, setMenuStepId] = useState(null);
  const openStep = useCallback((stepId) => navigation.navigate('StepEditor', {sopId, stepId}), [navigation, sopId]);
  if (!draft) {
    return null;
  }
  const {steps} = draft.content;

  function addStep(index) {
    const step = createStep();
    editDraft(insertStep, {step, index});
    openStep(step.id);
  }

  function renderStep({item, index}) {
    const isInvalid = draft.isValidated && hasErrors(validateStep(item));
    return (
      <StepRow
        step={item}
        index={index}
        isInvalid={isInvalid}
        isAiDraft={isAiDraft}
        onOpen={openStep}
        onOpenMenu={setMenuStepId}
      />
    );
  }

  const addButton = (
    <Column style={styles.add}>
      {steps.length < MAX_STEP_COUNT ? (
        <Button
          label={getText('sops.editor.addStep')}
          icon="plus"
          variant="outline"
          onPress={() => addStep(steps.length)}
        />
      ) : (
        <Text variant="small" color="secondaryText" isCentered>
          {getText('sops.editor.stepLimit', {limit: MAX_STEP_COUNT})}
        </Text>
      )}
    </Column>
  );

  return (
    <Screen
      header={<EditorBar title={getText('sops.editor.title')} draft={draft} saving={saving} />}
      footer={
        <>
          <FlaggedStepsNote steps={steps} />
          <PublishButton sopId={sopId} draft={draft} saving={saving} />
        </>
      }
      isScrollable={false}
    >
      <ReorderableList
        testID="step-list"
        data={steps}
        keyExtractor={getStepId}
        renderItem={renderStep}
        onReorder={({from, to}) => editDraft(moveStep, {stepId: steps[from].id, targetIndex: to})}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_CELL_STYLE}
        ListHeaderComponent={<DetailsCard sopId={sopId} content={draft.content} style={styles.details} />}
        ListEmptyComponent={
          <EmptyState
            icon="format-list-numbered"
            title={getText('sops.editor.emptyTitle')}
            message={getText('sops.editor.emptyMessage')}
          />
        }
        ListFooterComponent={addButton}
        contentContainerStyle={styles.list}
      />
      {draft.undo && <UndoBar undo={draft.undo} onUndo={() => editDraft(undoEdit)} style={styles.undo} />}
      <StepMenu
        steps={steps}
        stepId={menuStepId}
        editDraft={editDraft}
        onAddStep={addStep}
        onClose={() => setMenuStepId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {margin: SPACING.lg, marginTop: SPACING.sm},
  add: {paddingHorizontal: SPACING.lg},
  undo: {position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md},
  list: {paddingBottom: UNDO_BAR_CLEARANCE},
});
