import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {Icon} from './Icon';

/** An icon in a circle. `tone` is a Chip tone, or 'primary' for the solid one. */
export function IconBadge({icon, tone = 'info', size = 52}) {
  const {colors} = useTheme();
  const isSolid = tone === 'primary';
  const backgroundColor = isSolid ? colors.primary : colors[`${tone}Container`];
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={size / 2} color={isSolid ? 'onPrimary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({badge: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill}});
