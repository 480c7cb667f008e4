import {ScrollView, View} from 'react-native';
import {Banner, Column, Text, useAnnouncement} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {RecorderButton} from './RecorderButton';
import {useSingleTap} from './useSingleTap';

/** The step that a trainee is performing. With `onPrevious`, it has a button that goes back one step. */
export function CurrentStep({steps, index, onPrevious}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {title, detail, caution} = steps[index];
  const position = getText('recording.stepPosition', {position: index + 1, count: steps.length});
  const handlePrevious = useSingleTap(onPrevious);
  useAnnouncement([position, title, caution].filter(Boolean).join('. '));
  return (
    <View style={styles.card}>
      <ScrollView key={index} tabIndex={0} contentContainerStyle={styles.content}>
        <Column>
          <Text variant="label" color="primary">
            {position}
          </Text>
          <Text variant="barTitle" color="onMedia">
            {title}
          </Text>
        </Column>
        {caution ? <Banner icon="alert" message={caution} /> : null}
        {detail ? (
          <Text variant="small" color="onMedia">
            {detail}
          </Text>
        ) : null}
      </ScrollView>
      {onPrevious && index > 0 && (
        <RecorderButton
          icon="undo"
          background="mediaControl"
          label={getText('recording.previousStep')}
          onPress={handlePrevious}
          style={styles.previous}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexShrink: 1,
    maxHeight: 220,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.mediaControl,
    backgroundColor: colors.mediaOverlay,
    overflow: 'hidden',
  },
  content: {gap: SPACING.sm, padding: SPACING.md},
  previous: {margin: SPACING.sm, marginLeft: 0},
}));
