import {createStyles, RADIUS, SPACING} from '../theme';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

/** A field that looks like a TextField and opens a picker. `placeholder` shows while `value` is empty. */
export function PickerField({label, value, placeholder, error, icon = 'chevron-down', onPress}) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Touchable onPress={onPress} style={[styles.box, Boolean(error) && styles.invalid]}>
        <Column isFlexible>
          <Text variant="small" color={error ? 'error' : 'secondaryText'} style={styles.label}>
            {label}
          </Text>
          <Text color={value ? 'text' : 'secondaryText'} numberOfLines={3}>
            {value || placeholder}
          </Text>
        </Column>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
      {error ? (
        <Text role="alert" variant="small" color="error" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
  },
  invalid: {borderColor: colors.error},
  label: {fontSize: 12, lineHeight: 16},
  error: {paddingHorizontal: 14},
}));
