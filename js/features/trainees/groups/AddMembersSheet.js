import {useState} from 'react';
import {updateGroup} from '../../../base/api/trainees';
import {Button, Sheet} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useTrainingMutation} from '../queries';
import {toggleItem, TraineeChoices} from '../TraineeChoices';

export function AddMembersSheet({group, onClose}) {
  const {getText} = useLocale();
  const [trainees, setTrainees] = useState([]);
  const addition = useTrainingMutation((api) =>
    updateGroup(api, group.id, {addTraineeIds: trainees.map(({id}) => id)}),
  );
  const footer = (
    <Button
      label={getText(trainees.length > 0 ? 'trainees.addCount' : 'trainees.add', {count: trainees.length})}
      isDisabled={trainees.length === 0}
      isLoading={addition.isPending}
      onPress={() => addition.mutate(undefined, {onSuccess: onClose})}
    />
  );
  return (
    <Sheet isVisible onClose={onClose} title={getText('trainees.groups.addPeople')} hasPadding={false} footer={footer}>
      <TraineeChoices
        chosenTrainees={trainees}
        isExcluded={(trainee) => trainee.groups.includes(group.name)}
        onChoose={(trainee) => setTrainees((chosenTrainees) => toggleItem(chosenTrainees, trainee))}
      />
    </Sheet>
  );
}
