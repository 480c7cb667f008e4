import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {Sheet, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {HistoryCard} from './HistoryCard';
import {OrderTimeline} from './OrderTimeline';
import {ResultNotices} from './ResultNotices';
import {ResultTexts} from './ResultTexts';
import {ScoreCard} from './ScoreCard';
import {isDoneWell, listStepResults} from './stepResults';
import {useReopening} from './useConfirmation';
import {VerdictCard} from './VerdictCard';
import {VerdictEditor} from './VerdictEditor';
import {VerdictGroups} from './VerdictGroups';

export function ScoredResult({attempt}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const [editedIndex, setEditedIndex] = useState(null);
  const stepResults = useMemo(() => listStepResults(attempt), [attempt]);
  const isManager = attempt.viewerRole === 'manager';
  const hasVideo = attempt.method !== 'observed';
  const reviewIndexes = stepResults.filter((stepResult) => !isDoneWell(stepResult)).map(({index}) => index);
  const editedStep = stepResults[editedIndex];

  const compareStep = useCallback(
    (index) => navigation.navigate('Compare', {attemptId: attempt.id, initialIndex: index}),
    [navigation, attempt.id],
  );
  const reviewSteps = () => navigation.navigate('Compare', {attemptId: attempt.id, stepIndexes: reviewIndexes});
  const closeEditor = () => setEditedIndex(null);
  const reopenResult = useReopening(attempt.id);
  const action = attempt.reviewedAt
    ? {label: getText('assessments.result.reopen'), onPress: reopenResult}
    : hasVideo && reviewIndexes.length > 0 && {label: getText('assessments.result.review'), onPress: reviewSteps};

  return (
    <>
      <ScoreCard
        attempt={attempt}
        title={attempt.traineeName}
        subtitle={attempt.sopTitle}
        passMark={attempt.passMark}
      />
      <ResultNotices attempt={attempt} stepResults={stepResults} action={isManager && action} />
      {hasVideo && <OrderTimeline stepResults={stepResults} workOrder={attempt.workOrder} />}
      <ResultTexts attempt={attempt} />
      <VerdictGroups
        stepResults={stepResults}
        renderStep={(stepResult) => (
          <VerdictCard
            key={stepResult.stepId}
            attemptId={attempt.id}
            stepResult={stepResult}
            onCompare={hasVideo ? compareStep : null}
            onChangeVerdict={isManager ? setEditedIndex : null}
          />
        )}
      />
      <HistoryCard attempt={attempt} />
      {editedStep && (
        <Sheet isVisible onClose={closeEditor} title={getText('assessments.result.changeVerdict')}>
          <Text color="secondaryText">{`${editedIndex + 1}. ${editedStep.title}`}</Text>
          <VerdictEditor attemptId={attempt.id} stepResult={editedStep} onSaved={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
