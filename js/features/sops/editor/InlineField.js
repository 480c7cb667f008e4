import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon, Text, useAnnouncement} from '../../../base/components';
import {createStyles, RADIUS, SPACING, TARGET_SIZE, TYPOGRAPHY, useTheme} from '../../../base/theme';

/**
 * A field of a list, which grows with its text. `label` is its accessible name and shows while it is empty.
 * `variant` is a key of TYPOGRAPHY, `color` a key of the theme's colors, and `action` a button at its end.
 */
export function InlineField({
  label,
  error,
  variant = 'small',
  color = 'text',
  icon,
  action,
  isStruckOut,
  onFocus,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color={color} />
          </View>
        )}
        <TextInput
          multiline
          scrollEnabled={false}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, TYPOGRAPHY[variant], {color: colors[color]}, isStruckOut && styles.struckOut]}
          {...inputProps}
        />
        {action}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="error" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  icon: {paddingTop: 14, paddingLeft: SPACING.md, marginRight: -SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.md,
    paddingTop: 13,
    paddingBottom: 13,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  struckOut: {textDecorationLine: 'line-through'},
  error: {paddingHorizontal: SPACING.md, paddingTop: SPACING.xs},
}));
