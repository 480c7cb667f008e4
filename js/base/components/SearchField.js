import {TextInput, View} from 'react-native';
import {useLocale} from '../i18n';
import {createStyles, FONTS, RADIUS, SPACING, TARGET_SIZE, useTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

export function SearchField({label, value, onChangeText}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={getText('library.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
  },
}));
