import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TARGET_SIZE, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

/**
 * A tinted notice with an optional action (`{label, onPress}`).
 * `isFullWidth` drops the rounded corners, for a strip under a header. `isAlert` announces it when it appears.
 */
export function Banner({message, detail, icon, tone = 'warning', action, isFullWidth, isAlert, style}) {
  const {colors} = useTheme();
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, isFullWidth && styles.fullWidth, {backgroundColor: colors[`${tone}Container`]}, style]}
    >
      {icon && <Icon name={icon} size={20} color={tone} />}
      <View style={styles.texts}>
        <Text variant="label" color={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="small" color={tone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, borderRadius: RADIUS.field},
  fullWidth: {borderRadius: 0, paddingHorizontal: SPACING.lg},
  texts: {flex: 1, paddingVertical: SPACING.md},
  action: {minHeight: TARGET_SIZE.regular, minWidth: TARGET_SIZE.regular, maxWidth: '40%', justifyContent: 'center'},
  actionLabel: {textAlign: 'right', textDecorationLine: 'underline'},
});
