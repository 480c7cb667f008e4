import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

/** Children in a column. `gap` is a key of SPACING; `isFlexible` fills the free space of its parent. */
export function Column({gap, isFlexible, style, ...viewProps}) {
  return <View style={[{gap: SPACING[gap]}, isFlexible && styles.flexible, style]} {...viewProps} />;
}

/** Children in a row, centered vertically. */
export function Row({gap = 'sm', isWrapping, isFlexible, style, ...viewProps}) {
  return (
    <View
      style={[styles.row, {gap: SPACING[gap]}, isWrapping && styles.wrapping, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  flexible: {flex: 1, minWidth: 0},
});
