import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {Button, Column, Row, Screen, Text, useAnnouncement, useIsShortWindow} from '../../../../base/components';
import {formatClip, getClip, usePlayback, usePlaybackState} from '../../../../base/components/video';
import {useLocale} from '../../../../base/i18n';
import {SPACING} from '../../../../base/theme';
import {useSop} from '../../useSop';
import {markStepBoundary, splitStepAtTime, undoEdit, updateStep} from '../draftsSlice';
import {EditorBar} from '../EditorBar';
import {EditorVideo} from '../EditorVideo';
import {getWrittenTitle} from '../placeholderTitle';
import {canMarkBoundary, canSplitStep, chooseImage, moveEnd, moveStart} from '../stepOperations';
import {UndoBar} from '../UndoBar';
import {useDraft} from '../useDraft';
import {useFrames} from '../useFrames';
import {useSaveDraft} from '../useSaveDraft';
import {MAX_STEP_COUNT} from '../validation';
import {Filmstrip} from './Filmstrip';

/** Trims a step on a filmstrip, and marks boundaries at the playhead while the video plays on. */
export function StepClipScreen({navigation, route}) {
  const {sopId, stepId} = route.params;
  const {draft, editDraft} = useDraft(sopId);
  const {data: sop} = useSop(sopId);
  if (!draft || !sop) {
    return null;
  }
  const showStep = (id) => navigation.setParams({stepId: id});
  return <ClipEditor sop={sop} draft={draft} stepId={stepId} editDraft={editDraft} showStep={showStep} />;
}

function ClipEditor({sop, draft, stepId, editDraft, showStep}) {
  const {getText} = useLocale();
  const saving = useSaveDraft(sop.id);
  const frames = useFrames(sop.id).data ?? [];
  const isShortWindow = useIsShortWindow();
  const {steps} = draft.content;
  // A merge with a newer revision can remove the step.
  const index = Math.max(
    0,
    steps.findIndex(({id}) => id === stepId),
  );
  const [step, nextStep] = steps.slice(index);
  const clip = getClip(step);
  const playback = usePlayback({timeSec: step.startSec ?? steps[index - 1]?.endSec ?? 0});
  const canSplit = usePlaybackState(playback, ({timeSec}) => canSplitStep(step, timeSec));
  const canMark = usePlaybackState(playback, ({timeSec}) => canMarkBoundary(step, timeSec, sop.durationSec));
  const clipText = clip ? getText('sops.editor.clipRange', {range: formatClip(clip)}) : getText('sops.editor.clipHint');
  useAnnouncement(clipText);
  const getTimeSec = () => playback.getState().timeSec;

  function changeClip(times) {
    const image = step.imageSec === null && chooseImage({...step, ...times}, frames);
    editDraft(updateStep, {stepId: step.id, changes: {...times, ...image}});
  }

  function splitAtPlayhead() {
    const newId = uuid.v4();
    editDraft(splitStepAtTime, {stepId: step.id, timeSec: getTimeSec(), newId, frames});
    showStep(newId);
  }

  function markBoundary() {
    editDraft(markStepBoundary, {stepId: step.id, timeSec: getTimeSec(), durationSec: sop.durationSec, frames});
    showStep(nextStep.id);
  }

  /** A split and a mark both go on to the next step, so their undo goes back. */
  function undoBoundary() {
    editDraft(undoEdit);
    showStep(steps[index - 1].id);
  }

  const markProps = {variant: 'tonal', size: 'compact', style: styles.markButton};
  const footer = (
    <>
      <Row>
        <Button
          label={getText('sops.editor.startHere')}
          onPress={() => changeClip(moveStart(step, getTimeSec(), sop.durationSec))}
          {...markProps}
        />
        <Button
          label={getText('sops.editor.splitHere')}
          isDisabled={!canSplit || steps.length >= MAX_STEP_COUNT}
          onPress={splitAtPlayhead}
          {...markProps}
        />
        <Button
          label={getText('sops.editor.endHere')}
          onPress={() => changeClip(moveEnd(step, getTimeSec(), sop.durationSec))}
          {...markProps}
        />
      </Row>
      {nextStep && (
        <Button
          label={getText('sops.editor.markBoundary', {number: index + 2})}
          icon="flag-variant-outline"
          isDisabled={!canMark}
          onPress={markBoundary}
        />
      )}
    </>
  );
  const header = (
    <>
      <EditorBar
        title={getText('sops.player.position', {number: index + 1, total: steps.length})}
        draft={draft}
        saving={saving}
      />
      <EditorVideo sopId={sop.id} playback={playback} steps={steps} heightRatio={isShortWindow ? 0.24 : 0.34} />
    </>
  );
  const canUndo = ['split', 'marked'].includes(draft.undo?.kind) && draft.undo.stepId === steps[index - 1]?.id;
  return (
    <Screen header={header} footer={footer}>
      <Filmstrip clip={clip} frames={frames} durationSec={sop.durationSec} playback={playback} onChange={changeClip} />
      <Column gap="xs">
        <Text variant="title" isCentered>
          {getWrittenTitle(step).trim() || getText('sops.editor.untitled')}
        </Text>
        <Text variant="small" color="secondaryText" isCentered>
          {clipText}
          {nextStep && getWrittenTitle(nextStep) && `\n${getText('sops.editor.nextTitle', {title: nextStep.title})}`}
        </Text>
      </Column>
      {canUndo && <UndoBar undo={draft.undo} onUndo={undoBoundary} />}
    </Screen>
  );
}

const styles = StyleSheet.create({markButton: {flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.xs}});
