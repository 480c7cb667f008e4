import {StyleSheet} from 'react-native';
import {Banner, Card, ProgressBar, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {OutcomeChip} from '../chips';
import {ResultNotices} from '../result/ResultNotices';
import {ResultTexts} from '../result/ResultTexts';
import {ScoreCard} from '../result/ScoreCard';
import {StepHeading} from '../result/StepHeading';
import {VerdictGroups} from '../result/VerdictGroups';

function renderFeedback(feedback) {
  return (
    <Card key={feedback.stepId} style={styles.card}>
      <StepHeading {...feedback} />
      {feedback.comment ? (
        <Text variant="small" color="secondaryText">
          {feedback.comment}
        </Text>
      ) : null}
    </Card>
  );
}

/** The status or the feedback of one of an invite's attempts, as the trainee sees it. */
export function AttemptFeedback({attempt, invite}) {
  const {getText, getErrorText} = useLocale();
  if (attempt.status === 'failed') {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={getText('assessments.outcome.noScore')}
        detail={getErrorText({code: attempt.errorCode})}
      />
    );
  }
  if (attempt.status !== 'scored') {
    const isProcessing = attempt.status === 'processing';
    const message = getText(isProcessing ? 'assessments.invite.processing' : 'assessments.result.uploadingMessage');
    return (
      <Card style={styles.card}>
        <OutcomeChip attempt={attempt} />
        <Text variant="small">{message}</Text>
        {isProcessing && <ProgressBar progress={attempt.progress ?? 0} label={message} />}
      </Card>
    );
  }
  return (
    <>
      <ScoreCard attempt={attempt} title={invite.traineeName} passMark={invite.passMark} />
      <ResultNotices attempt={attempt} stepResults={attempt.feedback} />
      <ResultTexts attempt={attempt} />
      <VerdictGroups stepResults={attempt.feedback} renderStep={renderFeedback} />
    </>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm, padding: 14}});
