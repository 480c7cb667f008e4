import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A status label. `tone` is info, success, warning, error, order or neutral. */
export function Chip({label, icon, tone = 'neutral', style}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors[`${tone}Container`]}, style]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1},
});
