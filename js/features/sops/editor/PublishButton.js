import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, MenuSheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useSop} from '../useSop';
import {selectHasChanges} from './draftsSlice';
import {hasPlaceholderTitle} from './placeholderTitle';

/**
 * "Save and publish" or "Send for approval". `saving` is the result of useSaveDraft. It is disabled while a step is
 * flagged for wording, and when there is nothing new to publish. With `isConfirming`, which is for a screen that shows
 * every step, only a step without a title disables it.
 * Where people may be qualified on the published revision, it first asks whether they must retrain.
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
  const affectsTrainees = sop?.hasConfirmedResults && sop.publishedRevision !== null;
  const retrainingItems = [
    {
      icon: 'account-check-outline',
      label: getText('sops.training.keepQualifications'),
      description: getText('sops.training.keepQualificationsHint'),
      onPress: () => saving.publishDraft(),
    },
    {
      icon: 'autorenew',
      label: getText('sops.publishing.retraining'),
      description: getText('sops.publishing.retrainingHint'),
      onPress: () => saving.publishDraft({requiresRetraining: true}),
    },
  ];
  return (
    <>
      <Button
        label={getText(saveLabelKey)}
        icon={icon}
        isDisabled={saving.isSaving || !isChecked || !(hasChanges || sop?.publishingState === 'draft')}
        onPress={() => (affectsTrainees ? setIsAsking(true) : saving.publishDraft())}
        {...buttonProps}
      />
      <MenuSheet
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        title={getText(saveLabelKey)}
        items={retrainingItems}
      />
    </>
  );
}
