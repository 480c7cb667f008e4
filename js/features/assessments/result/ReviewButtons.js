import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {confirmAttempt} from '../../../base/api/attempts';
import {listPageItems} from '../../../base/api/pagedQuery';
import {Button, ErrorBanner, Row, showToast} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useAssessmentPages, useAttemptMutation} from '../queries';

/** The manager's footer for a scored attempt: the note, and Confirm until it is confirmed. */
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
          <FollowUpButton attemptId={attempt.id} onShare={onShare} />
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
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1}});
