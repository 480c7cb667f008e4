import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Button, ErrorBanner, Row} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAssessmentPages} from '../queries';
import {useConfirmation} from './useConfirmation';

/**
 * The manager's footer for a scored attempt. Confirm stays where it is, disabled, once the result is confirmed, so that
 * the second tap of a double tap does nothing.
 */
export function ReviewButtons({attempt, onShare}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const {confirmResult, isPending, error} = useConfirmation(attempt.id);
  const isConfirmed = attempt.reviewedAt !== null;

  function checkDoubtfulSteps() {
    const stepIndexes = attempt.verdicts.flatMap(({needsReview}, index) => (needsReview ? index : []));
    navigation.navigate('Compare', {attemptId: attempt.id, stepIndexes, isConfirming: true});
  }

  return (
    <>
      <ErrorBanner error={error} />
      {isConfirmed && <FollowUpButton attemptId={attempt.id} onShare={onShare} />}
      <Row isWrapping>
        <Button
          label={getText(attempt.managerNote ? 'assessments.result.editNote' : 'assessments.result.addNote')}
          variant="outline"
          onPress={() => navigation.navigate('ResultNote', {attemptId: attempt.id, managerNote: attempt.managerNote})}
          style={styles.button}
        />
        <Button
          label={getText(isConfirmed ? 'assessments.result.confirmedState' : 'assessments.result.confirm')}
          icon={isConfirmed ? 'check' : null}
          variant={isConfirmed ? 'tonal' : 'primary'}
          isDisabled={isConfirmed}
          isLoading={isPending}
          onPress={attempt.outcome === 'needs_review' ? checkDoubtfulSteps : () => confirmResult()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

/** Opens the next attempt to review, or shares this result when there is none. */
function FollowUpButton({attemptId, onShare}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const nextAttempt = listPageItems(useAssessmentPages({toReview: true}).data)
    .flatMap(({attempt}) => attempt ?? [])
    .find(({id, toReview}) => toReview && id !== attemptId);
  return (
    <Button
      label={getText(nextAttempt ? 'assessments.result.nextResult' : 'assessments.share.action')}
      onPress={nextAttempt ? () => navigation.replace('Result', {attemptId: nextAttempt.id}) : onShare}
    />
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});
