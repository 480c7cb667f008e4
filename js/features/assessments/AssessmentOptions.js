import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {updateAssessment} from '../../base/api/assessments';
import {Banner, ListRow, ListSection, Sheet, useConfirm} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useTrainingMutation} from '../trainees/queries';
import {TraineeChoices} from '../trainees/TraineeChoices';
import {DueDateSheet} from './assign/DueDateSheet';

/** An assessment's person and due date, and moving it to another person. */
export function AssessmentOptions({assessment: {id, traineeId, traineeName, status, dueOn}}) {
  const navigation = useNavigation();
  const {getText, formatDate} = useLocale();
  const confirmAction = useConfirm();
  const [openSheet, setOpenSheet] = useState(null);
  const update = useTrainingMutation((api, changes) => updateAssessment(api, id, changes));
  const closeSheet = () => setOpenSheet(null);
  const isReopened = ['retraining_required', 'expired'].includes(status);

  async function confirmMove(trainee) {
    closeSheet();
    const isConfirmed = await confirmAction({
      title: getText('assessments.detail.moveTitle', {name: trainee.name}),
      message: getText('assessments.detail.moveMessage', {name: traineeName}),
      confirmLabel: getText('assessments.detail.moveConfirm'),
    });
    if (isConfirmed) {
      update.mutate({traineeId: trainee.id});
    }
  }

  return (
    <>
      {isReopened && !dueOn && (
        <Banner tone="warning" icon="calendar-outline" message={getText('assessments.dueDate.reopened')} />
      )}
      <ListSection>
        <ListRow
          icon="account-outline"
          label={getText('assessments.detail.openTrainee')}
          onPress={() => navigation.navigate('Trainee', {traineeId}, {pop: true})}
        />
        <ListRow
          icon="calendar-outline"
          label={getText('assessments.dueDate.title')}
          value={dueOn ? formatDate(dueOn) : getText('assessments.dueDate.none')}
          isDisabled={update.isPending}
          onPress={() => setOpenSheet('dueDate')}
        />
        <ListRow
          icon="account-arrow-right-outline"
          label={getText('assessments.detail.move')}
          isDisabled={update.isPending}
          onPress={() => setOpenSheet('move')}
        />
      </ListSection>
      <DueDateSheet
        isVisible={openSheet === 'dueDate'}
        onClose={closeSheet}
        dueOn={dueOn}
        onChange={(date) => update.mutate({dueOn: date})}
      />
      <Sheet
        isVisible={openSheet === 'move'}
        onClose={closeSheet}
        title={getText('assessments.detail.move')}
        hasPadding={false}
      >
        <TraineeChoices isExcluded={(trainee) => trainee.id === traineeId} onChoose={confirmMove} />
      </Sheet>
    </>
  );
}
