import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {deleteTrainee, mergeTrainees, updateTrainee} from '../../../base/api/trainees';
import {MenuSheet, Sheet, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {useTrainingMutation} from '../queries';
import {TraineeChoices} from '../TraineeChoices';
import {describeTrainee} from '../TraineeRow';
import {useDeletion} from '../useDeletion';

export function useReactivation({id}) {
  const {getText} = useLocale();
  return useTrainingMutation(
    (api) => updateTrainee(api, id, {isActive: true}),
    getText('trainees.profile.reactivated'),
  );
}

function identifyTrainee(trainee) {
  const description = describeTrainee(trainee);
  return description ? `${trainee.name} (${description})` : trainee.name;
}

/** Edit, merge, deactivate and erase. */
export function TraineeMenu({trainee, isVisible, onClose}) {
  const {id, name, isActive} = trainee;
  const navigation = useNavigation();
  const {getText} = useLocale();
  const services = useServices();
  const confirmAction = useConfirm();
  const confirmDeletion = useDeletion();
  const [isChoosingDuplicate, setIsChoosingDuplicate] = useState(false);
  const merging = useTrainingMutation(
    (api, sourceId) => mergeTrainees(api, id, sourceId),
    getText('trainees.profile.merged'),
  );
  const deactivation = useTrainingMutation((api) => updateTrainee(api, id, {isActive: false}));

  async function confirmMerge(duplicate) {
    setIsChoosingDuplicate(false);
    const isConfirmed = await confirmAction({
      title: getText('trainees.profile.mergeTitle'),
      message: getText('trainees.profile.mergeMessage', {
        duplicate: identifyTrainee(duplicate),
        name: identifyTrainee(trainee),
      }),
      confirmLabel: getText('trainees.profile.mergeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      merging.mutate(duplicate.id);
    }
  }

  async function confirmDeactivation() {
    const isConfirmed = await confirmAction({
      title: getText('trainees.profile.deactivateTitle', {name}),
      message: getText('trainees.profile.deactivateMessage'),
      confirmLabel: getText('trainees.profile.deactivate'),
    });
    if (isConfirmed) {
      deactivation.mutate();
    }
  }

  function confirmErasure() {
    confirmDeletion({
      title: getText('trainees.profile.eraseTitle', {name}),
      message: getText('trainees.profile.eraseMessage'),
      sendRequest: () => deleteTrainee(services.api, id),
    });
  }

  const items = [
    {
      icon: 'pencil-outline',
      label: getText('trainees.profile.edit'),
      onPress: () => navigation.navigate('TraineeForm', {trainee}),
    },
    isActive && {
      icon: 'call-merge',
      label: getText('trainees.profile.merge'),
      onPress: () => setIsChoosingDuplicate(true),
    },
    isActive && {
      icon: 'account-off-outline',
      label: getText('trainees.profile.deactivate'),
      onPress: confirmDeactivation,
    },
    {icon: 'trash-can-outline', label: getText('trainees.profile.erase'), isDestructive: true, onPress: confirmErasure},
  ];
  return (
    <>
      <MenuSheet isVisible={isVisible} onClose={onClose} title={name} items={items} />
      <Sheet
        isVisible={isChoosingDuplicate}
        onClose={() => setIsChoosingDuplicate(false)}
        title={getText('trainees.profile.chooseDuplicate')}
        hasPadding={false}
      >
        <TraineeChoices isExcluded={(other) => other.id === id} onChoose={confirmMerge} />
      </Sheet>
    </>
  );
}
