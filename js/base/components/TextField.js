import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {useLocale} from '../i18n';
import {createStyles, FONTS, RADIUS, SPACING, useTheme} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** A labelled input with its error, or else its hint, below it. Other props go to the TextInput. */
export function TextField({label, error, hint, isPassword = false, onFocus, onBlur, style, inputStyle, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.content}>
          <Text aria-hidden variant="small" color={error ? 'error' : 'secondaryText'} style={styles.label}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.secondaryText}
            secureTextEntry={isPassword && !isRevealed}
            autoCapitalize={isPassword ? 'none' : 'sentences'}
            autoCorrect={!isPassword}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
            {...inputProps}
          />
        </View>
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={getText(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'error' : 'secondaryText'}
          style={styles.help}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  content: {flex: 1, minWidth: 0},
  label: {fontSize: 12, lineHeight: 16, paddingHorizontal: 14, paddingTop: SPACING.sm},
  // The negative margin extends the input's touch target over its label.
  input: {
    minHeight: 56,
    marginTop: -24,
    paddingTop: 24,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {minHeight: 96, marginTop: 0, paddingTop: SPACING.xs, textAlignVertical: 'top'},
  help: {paddingHorizontal: 14, paddingTop: SPACING.xs},
}));
