import {useWindowDimensions, View} from 'react-native';
import {Icon, Text, Touchable} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {createStyles, RADIUS, SPACING, TARGET_SIZE, useTheme} from '../../../base/theme';
import {VERDICT_STYLES} from '../outcomes';

const MIN_OPTION_WIDTH = 120;

/** The four verdicts as radio buttons. `label` names the group. */
export function VerdictPicker({label, value, onChange}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {getText} = useLocale();
  const minWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {Object.entries(VERDICT_STYLES).map(([verdict, {tone, icon, labelKey}]) => {
        const isSelected = verdict === value;
        const color = isSelected ? tone : 'secondaryText';
        const selectedStyle = isSelected && {backgroundColor: colors[`${tone}Container`], borderColor: colors[tone]};
        return (
          <Touchable
            key={verdict}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(verdict)}
            style={[styles.option, {minWidth}, selectedStyle]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text variant="label" color={color} style={styles.label}>
              {getText(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: '40%',
    gap: 6,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  label: {flexShrink: 1},
}));
