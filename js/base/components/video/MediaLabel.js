import {createStyles, SPACING} from '../../theme';
import {Icon} from '../Icon';
import {Row} from '../Stack';
import {Text} from '../Text';

/** A badge in the top left corner of a picture. */
export function MediaLabel({icon, text}) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.label}>
      {icon && <Icon name={icon} size={16} color="onMedia" />}
      <Text variant="caption" color="onMedia" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
