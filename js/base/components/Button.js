import {ActivityIndicator} from 'react-native';
import {createStyles, RADIUS, SPACING, TARGET_SIZE, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  tonal: 'info',
  text: 'primary',
  danger: 'onPrimary',
  dangerText: 'error',
  action: 'onAction',
};

/** A pill button. `variant` is a key of LABEL_COLORS; `size` is 'compact', 'regular' or 'large'. */
export function Button({label, icon, variant = 'primary', size = 'regular', isLoading, isDisabled, style, ...props}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size={20} color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'compact' ? 18 : 20} color={labelColor} />}
      <Text variant={size === 'compact' ? 'label' : 'title'} color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE.regular,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1},
  compact: {minHeight: TARGET_SIZE.regular, paddingHorizontal: SPACING.md},
  regular: {minHeight: 52, paddingHorizontal: 20},
  large: {minHeight: TARGET_SIZE.large, paddingHorizontal: 20},
  primary: {backgroundColor: colors.primary},
  outline: {borderWidth: 1, borderColor: colors.primary},
  tonal: {backgroundColor: colors.infoContainer},
  text: {paddingHorizontal: SPACING.sm},
  danger: {backgroundColor: colors.error},
  dangerText: {paddingHorizontal: SPACING.sm},
  action: {backgroundColor: colors.action},
}));
