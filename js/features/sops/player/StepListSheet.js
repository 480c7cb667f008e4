import {Icon, Sheet, Text, Touchable} from '../../../base/components';
import {createStyles, SPACING, TARGET_SIZE} from '../../../base/theme';

export function StepListSheet({isVisible, onClose, sop, currentIndex, onSelect}) {
  const styles = useStyles();

  function selectStep(index) {
    onClose();
    onSelect(index);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={sop.title} hasPadding={false}>
      {sop.steps.map((step, index) => (
        <Touchable
          key={step.id}
          aria-current={index === currentIndex}
          accessibilityState={{selected: index === currentIndex}}
          onPress={() => selectStep(index)}
          style={[styles.row, index === currentIndex && styles.current]}
        >
          <Text variant="title" color="info" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="title" style={styles.title}>
            {step.title}
          </Text>
          {index === currentIndex && <Icon name="play" color="info" />}
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  current: {backgroundColor: colors.infoContainer},
  number: {minWidth: 24},
  title: {flex: 1},
}));
