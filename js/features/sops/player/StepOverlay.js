import {View} from 'react-native';
import {IconButton, Text} from '../../../base/components';
import {createStyles, RADIUS, SPACING, TARGET_SIZE} from '../../../base/theme';
import {Caution} from '../Caution';

const BUTTON_PROPS = {color: 'onMedia', background: 'mediaOverlay', size: TARGET_SIZE.large};

/** What the step player keeps over a full-screen video: the title, the caution, and the buttons of StepButtons. */
export function StepOverlay({step, number, previous, next}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.texts}>
        <Text variant="title" color="onMedia" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
          {number}. {step.title}
        </Text>
        {step.caution ? <Caution text={step.caution} /> : null}
      </View>
      <IconButton icon="arrow-left" {...BUTTON_PROPS} {...previous} style={[styles.button, styles.previous]} />
      <IconButton {...BUTTON_PROPS} {...next} style={[styles.button, styles.next]} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  texts: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: TARGET_SIZE.regular + SPACING.lg,
    maxWidth: 260,
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  title: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.mediaOverlay,
  },
  button: {position: 'absolute', top: '50%', marginTop: -TARGET_SIZE.large / 2},
  previous: {left: SPACING.sm},
  next: {right: SPACING.sm},
}));
