import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  QueryLoader,
  Row,
  Text,
  TitleBar,
  useAnnouncement,
} from '../../../base/components';
import {StageScreen, useRotation} from '../../../base/components/video';
import {useLocale} from '../../../base/i18n';
import {SPACING} from '../../../base/theme';
import {VERDICT_STYLES} from '../outcomes';
import {useAttempt} from '../queries';
import {ClipPair} from './ClipPair';
import {CommentButton} from './CommentButton';
import {Evidence} from './Evidence';
import {StepHeading} from './StepHeading';
import {listStepResults} from './stepResults';
import {useConfirmation} from './useConfirmation';
import {VerdictEditor} from './VerdictEditor';

/**
 * Walks through `stepIndexes`, or through all steps from `initialIndex`, with both clips and the verdict. With
 * `isConfirming`, each doubtful step needs the manager's verdict, and the last one confirms the result.
 */
export function CompareScreen({navigation, route: {params}}) {
  const {getText} = useLocale();
  const result = useAttempt(params.attemptId);
  return (
    <QueryLoader result={result} title={getText('assessments.result.title')}>
      {(attempt) => (
        <StepComparison
          attempt={attempt}
          {...params}
          onRefreshUrl={result.refetch}
          onClose={() => navigation.goBack()}
        />
      )}
    </QueryLoader>
  );
}

/** The time at which the trainee finished the nearest earlier step. */
function findExpectedSec(stepResults, index) {
  return stepResults.slice(0, index).findLast(({traineeClip}) => traineeClip)?.traineeClip.endSec ?? 0;
}

function StepComparison({
  attempt,
  stepIndexes = [...attempt.steps.keys()],
  initialIndex = 0,
  isConfirming = false,
  onRefreshUrl,
  onClose,
}) {
  const {getText} = useLocale();
  const {isLandscape} = useRotation();
  const [position, setPosition] = useState(initialIndex);
  const stepResults = listStepResults(attempt);
  const stepResult = stepResults[stepIndexes[position]];
  const isLast = position === stepIndexes.length - 1;
  const scoreText = getText('assessments.compare.score', {score: attempt.score});
  useAnnouncement(scoreText);
  const {confirmResult, isPending, error} = useConfirmation(attempt.id);
  const needsVerdict = isConfirming && stepResult.needsReview;
  const finalAction = isConfirming
    ? {label: getText('assessments.result.confirm'), onPress: () => confirmResult(onClose)}
    : {label: getText('common.done'), onPress: onClose};
  const nextAction = {label: getText('assessments.compare.next'), onPress: () => setPosition(position + 1)};

  const score = (
    <Text variant="label" color="secondaryText" style={styles.score}>
      {scoreText}
    </Text>
  );
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Row isWrapping>
        <Button
          label={getText('assessments.compare.previous')}
          variant="outline"
          isDisabled={position === 0}
          onPress={() => setPosition(position - 1)}
          style={styles.previousButton}
        />
        <Button
          {...(isLast ? finalAction : nextAction)}
          isDisabled={needsVerdict}
          isLoading={isPending}
          style={styles.nextButton}
        />
      </Row>
    </>
  );
  const clips = (
    <ClipPair
      isFlexible={isLandscape}
      attempt={attempt}
      stepResult={stepResult}
      fallbackSec={findExpectedSec(stepResults, stepResult.index)}
      onRefreshUrl={onRefreshUrl}
    />
  );
  return (
    <StageScreen
      isLandscape={isLandscape}
      stage={clips}
      header={
        <TitleBar
          isModal
          title={getText('assessments.compare.position', {number: position + 1, total: stepIndexes.length})}
          actions={score}
        />
      }
      footer={footer}
      panelStyle={styles.panel}
    >
      <ScrollView key={position} contentContainerStyle={[styles.content, isLandscape && styles.sideContent]}>
        <StepHeading
          index={stepResult.index}
          title={stepResult.title}
          verdict={attempt.viewerRole === 'trainee' && stepResult.verdict}
        />
        {isConfirming && (
          <Banner
            tone={needsVerdict ? 'warning' : 'success'}
            icon={needsVerdict ? 'help-circle-outline' : 'check-circle'}
            message={getText(needsVerdict ? 'assessments.compare.doubtful' : 'assessments.compare.checked', {
              verdict: getText(VERDICT_STYLES[stepResult.verdict].labelKey),
            })}
          />
        )}
        {attempt.viewerRole === 'manager' && (
          <VerdictEditor attemptId={attempt.id} stepResult={stepResult} isBlank={needsVerdict} />
        )}
        {(stepResult.originalVerdict !== null || stepResult.comment !== '') && (
          <Card style={styles.evidence}>
            <Evidence stepResult={stepResult} />
          </Card>
        )}
        {attempt.viewerRole === 'manager' && <CommentButton attemptId={attempt.id} stepResult={stepResult} />}
      </ScrollView>
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  content: {gap: SPACING.md, padding: SPACING.lg},
  sideContent: {paddingVertical: 0},
  score: {paddingHorizontal: SPACING.md},
  previousButton: {flexGrow: 1},
  nextButton: {flexGrow: 3},
  evidence: {gap: SPACING.sm, padding: 14},
});
