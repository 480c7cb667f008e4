import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUserId} from '../../base/api/sessionSlice';
import {Button, Card, Column, IconBadge, Row, Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {useServices} from '../../base/ServicesContext';
import {SPACING} from '../../base/theme';
import {isRecordingOwnedBy, selectRecordings} from './glassesSlice';
import {getProblemTexts} from './problems';
import {getRecordingTexts} from './recordingTexts';

/**
 * Offers the newest glasses recording that is still running or has not been imported, among those that this user
 * started, or with `attemptTarget` among those of that assessment.
 */
export function GlassesRecordingPrompt({attemptTarget, style}) {
  const locale = useLocale();
  const {getText} = locale;
  const navigation = useNavigation();
  const {glasses} = useServices();
  const userId = useSelector(selectUserId);
  const recording = useSelector(selectRecordings).findLast((known) =>
    attemptTarget ? isRecordingOwnedBy(known, {target: attemptTarget}) : known.userId === userId,
  );
  if (!recording) {
    return null;
  }

  const {status, wasInterrupted} = recording;
  const target = attemptTarget ?? recording.target;
  const isStopped = status === 'stopped';
  const hasFailed = status === 'failed';
  const {title, message} = hasFailed
    ? getProblemTexts('recording_failed', getText)
    : getRecordingTexts(recording, locale);

  return (
    <Card style={[styles.card, style]}>
      <Row gap="md" style={styles.summary}>
        <IconBadge icon="glasses" tone={wasInterrupted || hasFailed ? 'warning' : 'info'} size={44} />
        <Column isFlexible>
          <Text variant="title">{title}</Text>
          <Text variant="small" color="secondaryText">
            {message}
          </Text>
        </Column>
      </Row>
      <Row isWrapping style={styles.actions}>
        {(isStopped || hasFailed || wasInterrupted) && (
          <Button
            size="compact"
            variant="text"
            label={getText(hasFailed ? 'common.dismiss' : 'glasses.leaveOnGlasses')}
            onPress={() => glasses.dismissRecording(recording)}
          />
        )}
        {!hasFailed && (
          <Button
            size="compact"
            label={getText(isStopped ? 'glasses.import' : 'glasses.openRecorder')}
            onPress={() => navigation.navigate('GlassesRecorder', {target, shouldImport: isStopped})}
            style={styles.mainAction}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  summary: {alignItems: 'flex-start'},
  actions: {justifyContent: 'flex-end'},
  mainAction: {paddingHorizontal: SPACING.lg},
});
