import {useNavigation} from '@react-navigation/native';
import {Fragment, useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {confirmAttempt} from '../../api/attempts';
import {Button, ErrorBanner, Row, SectionTitle, Sheet, showToast, Text} from '../../components';
import {useLocale} from '../../i18n';
import {useAttemptMutation} from '../queries';
import {OrderTimeline} from './OrderTimeline';
import {ResultNotices, ResultTexts} from './ResultNotices';
import {ScoreCard} from './ScoreCard';
import {groupByVerdict, listStepResults} from './stepResults';
import {VerdictCard} from './VerdictCard';
import {VerdictEditor} from './VerdictEditor';

export function ScoredResult({attempt}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const [editedIndex, setEditedIndex] = useState(null);
  const stepResults = useMemo(() => listStepResults(attempt), [attempt]);
  const isManager = attempt.viewerRole === 'manager';
  const doubtfulIndexes = stepResults.filter(({needsReview}) => needsReview).map(({index}) => index);
  const editedStep = stepResults[editedIndex];

  const compareStep = useCallback(
    (index) => navigation.navigate('Compare', {attemptId: attempt.id, initialIndex: index}),
    [navigation, attempt.id],
  );
  const reviewSteps = () => navigation.navigate('Compare', {attemptId: attempt.id, stepIndexes: doubtfulIndexes});
  const closeEditor = () => setEditedIndex(null);

  return (
    <>
      <ScoreCard
        attempt={attempt}
        title={attempt.traineeName}
        subtitle={attempt.sopTitle}
        passMark={attempt.passMark}
      />
      <ResultNotices
        attempt={attempt}
        stepResults={stepResults}
        action={
          isManager && doubtfulIndexes.length > 0 && {label: getText('assessments.result.review'), onPress: reviewSteps}
        }
      />
      <OrderTimeline stepResults={stepResults} />
      <ResultTexts attempt={attempt} />
      {groupByVerdict(stepResults).map(({titleKey, items}) => (
        <Fragment key={titleKey}>
          <SectionTitle>{`${getText(titleKey)} · ${items.length}`}</SectionTitle>
          {items.map((item) => (
            <VerdictCard
              key={item.stepId}
              stepResult={item}
              onCompare={compareStep}
              onChangeVerdict={isManager ? setEditedIndex : null}
            />
          ))}
        </Fragment>
      ))}
      {editedStep && (
        <Sheet isVisible onClose={closeEditor} title={getText('assessments.result.changeVerdict')}>
          <Text color="secondaryText">{`${editedIndex + 1}. ${editedStep.title}`}</Text>
          <VerdictEditor attemptId={attempt.id} stepResult={editedStep} onSaved={closeEditor} />
        </Sheet>
      )}
    </>
  );
}

/** The manager's footer: the note, and Confirm until the result is confirmed, then Share. */
export function ReviewButtons({attempt, onShare}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const confirmation = useAttemptMutation(attempt.id, confirmAttempt);
  const confirmResult = () =>
    confirmation.mutate(undefined, {onSuccess: () => showToast(getText('assessments.result.confirmedToast'))});
  return (
    <>
      <ErrorBanner error={confirmation.error} />
      <Row isWrapping>
        <Button
          label={getText(attempt.managerNote ? 'assessments.result.editNote' : 'assessments.result.addNote')}
          variant="outline"
          onPress={() => navigation.navigate('ResultNote', {attemptId: attempt.id, managerNote: attempt.managerNote})}
          style={styles.button}
        />
        {attempt.reviewedAt ? (
          <Button label={getText('assessments.share.action')} onPress={onShare} style={styles.button} />
        ) : (
          <Button
            label={getText('assessments.result.confirm')}
            isLoading={confirmation.isPending}
            onPress={confirmResult}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
