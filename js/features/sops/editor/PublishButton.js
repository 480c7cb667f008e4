import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Sheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useWorkspace} from '../../workspaces/useWorkspace';
import {PublicationForm} from '../publishing/PublicationForm';
import {useSop} from '../useSop';
import {selectHasChanges} from './draftsSlice';
import {hasPlaceholderTitle} from './placeholderTitle';

/**
 * "Save and publish" or "Send for approval". `saving` is the result of useSaveDraft. It is disabled while a step is
 * flagged for wording, and when there is nothing new to publish. With `isConfirming`, which is for a screen that shows
 * every step, only a step without a title disables it.
 * Where a change to a published SOP concerns other members or trainees, it first asks for a note and about retraining.
 */
export function PublishButton({sopId, draft, saving, isConfirming = false, ...buttonProps}) {
  const {getText} = useLocale();
  const {data: sop} = useSop(sopId);
  const hasChanges = useSelector((state) => selectHasChanges(state, sopId));
  const {steps} = draft.content;
  const isChecked =
    steps.length > 0 && !steps.some((step) => (isConfirming ? hasPlaceholderTitle(step) : step.needsReview));
  const {saveLabelKey, icon} = saving.publicationMethod;
  const [isAsking, setIsAsking] = useState(false);
  const typedNote = useRef('');
  const hasOtherMembers = useWorkspace()?.memberCount > 1;
  const concernsOthers = Boolean(sop?.publishedRevision) && (hasOtherMembers || sop.hasConfirmedResults);

  function publishDraft(fields) {
    setIsAsking(false);
    saving.publishDraft(fields);
  }

  return (
    <>
      <Button
        label={getText(saveLabelKey)}
        icon={icon}
        isDisabled={saving.isSaving || !isChecked || !(hasChanges || sop?.publishingState === 'draft')}
        onPress={() => (concernsOthers ? setIsAsking(true) : saving.publishDraft())}
        {...buttonProps}
      />
      <Sheet isVisible={isAsking} onClose={() => setIsAsking(false)} title={getText('sops.publishing.publishTitle')}>
        <PublicationForm typedNote={typedNote} label={getText(saveLabelKey)} icon={icon} onSubmit={publishDraft} />
      </Sheet>
    </>
  );
}
