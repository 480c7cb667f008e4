import {memo} from 'react';
import {View} from 'react-native';
import {Button, Card, Icon, Row, Text, Thumbnail, Touchable} from '../../../base/components';
import {formatDuration, useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../../base/theme';
import {CommentButton} from './CommentButton';
import {Evidence} from './Evidence';
import {StepHeading} from './StepHeading';

/** One step of a result. The optional `onCompare` and `onChangeVerdict` take the step's index. */
export const VerdictCard = memo(({attemptId, stepResult, onCompare, onChangeVerdict}) => {
  const styles = useStyles();
  const {getText} = useLocale();
  const {index, startSec, traineeSec, imageUrl, evidence} = stepResult;
  const createBadge = (labelKey, timeSec) =>
    [getText(labelKey), timeSec !== null && formatDuration(timeSec)].filter(Boolean).join(' ');
  const expertCaption = createBadge('assessments.expert', startSec);
  const missingClipKey = stepResult.verdict === 'missed' ? 'assessments.result.notFound' : 'assessments.result.noClip';
  const traineeCaption = traineeSec === null ? getText(missingClipKey) : createBadge('assessments.trainee', traineeSec);
  return (
    <Card testID="verdict-card" style={[styles.card, onChangeVerdict && styles.cardWithButton]}>
      <StepHeading {...stepResult} />
      <Evidence stepResult={stepResult} />
      {onCompare && (
        <Touchable
          aria-label={`${getText('assessments.result.compareStep', {number: index + 1})}: ${expertCaption} ${traineeCaption}`}
          onPress={() => onCompare(index)}
        >
          <Row>
            <Thumbnail
              uri={evidence.referenceFrameUrl ?? imageUrl}
              badge={expertCaption}
              badgeIcon="play"
              style={styles.frame}
            />
            {traineeSec === null ? (
              <View style={[styles.frame, styles.missingFrame]}>
                <Icon name="eye-off-outline" size={18} color="secondaryText" />
                <Text variant="small" color="secondaryText" isCentered>
                  {traineeCaption}
                </Text>
              </View>
            ) : (
              <Thumbnail uri={evidence.traineeFrameUrl} badge={traineeCaption} badgeIcon="play" style={styles.frame} />
            )}
          </Row>
        </Touchable>
      )}
      {onChangeVerdict && (
        <Row gap="xs" isWrapping style={styles.buttons}>
          <CommentButton attemptId={attemptId} stepResult={stepResult} />
          <Button
            label={getText('assessments.result.changeVerdict')}
            variant="text"
            size="compact"
            onPress={() => onChangeVerdict(index)}
          />
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: {gap: SPACING.sm, padding: 14},
  cardWithButton: {paddingBottom: 0},
  frame: {flex: 1, aspectRatio: 16 / 10},
  missingFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
  },
  buttons: {justifyContent: 'space-between', marginTop: -SPACING.sm, marginHorizontal: -SPACING.sm},
}));
