import {useState} from 'react';
import {Column, Screen, Text} from '../../../../base/components';
import {usePlayback} from '../../../../base/components/video';
import {useLocale} from '../../../../base/i18n';
import {useSop} from '../../useSop';
import {DetailsCard} from '../DetailsCard';
import {undoEdit} from '../draftsSlice';
import {EditorBar} from '../EditorBar';
import {EditorVideo} from '../EditorVideo';
import {hasPlaceholderTitle} from '../placeholderTitle';
import {PublishButton} from '../PublishButton';
import {UndoBar} from '../UndoBar';
import {useDraft} from '../useDraft';
import {useFrames} from '../useFrames';
import {useSaveDraft} from '../useSaveDraft';
import {MAX_STEP_COUNT} from '../validation';
import {CheckCard} from './CheckCard';

const listStepNumbers = (steps, isListed) => steps.flatMap((step, index) => (isListed(step) ? index + 1 : []));

/**
 * Every step of the draft, editable in place under the video. A step that is right costs no tap: the button after the
 * last step confirms them all.
 */
export function SopCheckScreen({route}) {
  const {sopId} = route.params;
  const {getText} = useLocale();
  const {draft, editDraft} = useDraft(sopId);
  const saving = useSaveDraft(sopId);
  const {data: sop} = useSop(sopId);
  const {data: frames} = useFrames(sopId);
  const playback = usePlayback();
  const [activeStepId, setActiveStepId] = useState(null);
  if (!draft) {
    return null;
  }
  const {steps, transcript} = draft.content;
  const flaggedNumbers = listStepNumbers(steps, (step) => step.needsReview);
  const untitledNumbers = listStepNumbers(steps, hasPlaceholderTitle);
  const describeSteps = (key, numbers) => getText(key, {count: numbers.length, numbers: numbers.join(', ')});

  const header = (
    <>
      <EditorBar title={getText('sops.check.title')} draft={draft} saving={saving} />
      <EditorVideo sopId={sopId} playback={playback} steps={draft.base.steps} />
    </>
  );
  return (
    <Screen header={header} footer={draft.undo && <UndoBar undo={draft.undo} onUndo={() => editDraft(undoEdit)} />}>
      <Text variant="small" color="secondaryText">
        {getText('sops.check.hint')}
        {flaggedNumbers.length > 0 && ` ${describeSteps('sops.check.flaggedSteps', flaggedNumbers)}`}
      </Text>
      {steps.map((step, index) => (
        <CheckCard
          key={step.id}
          sop={sop}
          step={step}
          number={index + 1}
          transcript={transcript}
          frames={frames}
          playback={playback}
          isActive={step.id === activeStepId}
          isValidated={draft.isValidated}
          canMerge={index < steps.length - 1}
          canSplit={steps.length < MAX_STEP_COUNT}
          editDraft={editDraft}
          onActivate={setActiveStepId}
        />
      ))}
      <DetailsCard sopId={sopId} content={draft.content} />
      <Column gap="sm">
        <Text variant="small" color="secondaryText" isCentered>
          {untitledNumbers.length > 0
            ? describeSteps('sops.check.untitledSteps', untitledNumbers)
            : getText('sops.check.confirmation')}
        </Text>
        <PublishButton sopId={sopId} draft={draft} saving={saving} isConfirming />
      </Column>
    </Screen>
  );
}
