import {useNavigation} from '@react-navigation/native';
import {retryAttempt} from '../../../base/api/attempts';
import {Button, Column, EmptyState, ErrorBanner, ProgressBar, Text} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {getOutcomeStyle} from '../outcomes';
import {useAttemptMutation} from '../queries';
import {TraineeVideo} from './TraineeVideo';

/** An attempt that is uploading, processing or failed. */
export function UnscoredResult({attempt, onRefreshUrl}) {
  const {getText, getErrorText} = useLocale();
  const {icon, tone, labelKey} = getOutcomeStyle(attempt);
  const messages = {
    uploading: getText('assessments.result.uploadingMessage'),
    processing: getText('assessments.result.processingMessage'),
    failed: getErrorText({code: attempt.errorCode}),
  };
  return (
    <>
      <Column>
        <Text variant="heading">{attempt.traineeName}</Text>
        <Text color="secondaryText">{`${attempt.sopTitle} · ${getText('assessments.attemptNumber', {number: attempt.number})}`}</Text>
      </Column>
      <TraineeVideo attempt={attempt} onRefreshUrl={onRefreshUrl} />
      <EmptyState icon={icon} tone={tone} title={getText(labelKey)} message={messages[attempt.status]}>
        {attempt.status === 'processing' && <ProgressBar progress={attempt.progress ?? 0} label={getText(labelKey)} />}
        {attempt.status === 'failed' && attempt.viewerRole === 'manager' && (
          <Text variant="small" color="secondaryText" isCentered>
            {getText(attempt.videoAssetId ? 'assessments.result.failedAdvice' : 'assessments.result.noVideoAdvice')}
          </Text>
        )}
      </EmptyState>
    </>
  );
}

/** The manager's footer for a failed attempt. */
export function FailureButtons({attempt}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const retry = useAttemptMutation(attempt.id, retryAttempt);
  return (
    <>
      <ErrorBanner error={retry.error} />
      {attempt.videoAssetId && (
        <Button
          label={getText('assessments.manual.title')}
          icon="pencil-outline"
          onPress={() => navigation.navigate('ManualScore', {attemptId: attempt.id})}
        />
      )}
      {attempt.canRetry && (
        <Button
          label={getText('common.retry')}
          icon="refresh"
          variant="text"
          size="compact"
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
    </>
  );
}
