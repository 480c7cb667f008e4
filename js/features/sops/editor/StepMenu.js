import {MenuSheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {deleteStep, mergeWithNextStep, moveStep} from './draftsSlice';
import {MAX_STEP_COUNT} from './validation';

/** The actions on the step `stepId`; closed while that is null. `onAddStep` takes the index of the new step. */
export function StepMenu({steps, stepId, editDraft, onAddStep, onClose}) {
  const {getText} = useLocale();
  const index = steps.findIndex(({id}) => id === stepId);
  if (index === -1) {
    return null;
  }
  const hasNext = index < steps.length - 1;
  const moveTo = (targetIndex) => editDraft(moveStep, {stepId, targetIndex});
  const items = [
    index > 0 && {label: getText('sops.editor.moveUp'), icon: 'arrow-up', onPress: () => moveTo(index - 1)},
    hasNext && {label: getText('sops.editor.moveDown'), icon: 'arrow-down', onPress: () => moveTo(index + 1)},
    steps.length < MAX_STEP_COUNT && {
      label: getText('sops.editor.addBelow'),
      icon: 'plus',
      onPress: () => onAddStep(index + 1),
    },
    hasNext && {
      label: getText('sops.editor.merge'),
      icon: 'call-merge',
      onPress: () => editDraft(mergeWithNextStep, {stepId}),
    },
    {
      label: getText('sops.editor.deleteStep'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => editDraft(deleteStep, {stepId}),
    },
  ];
  const title = steps[index].title.trim() || getText('sops.editor.untitled');
  return <MenuSheet isVisible onClose={onClose} title={title} items={items} />;
}
