import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {COLORS} from '../theme';

export function Logo({size = 64}) {
  const {surface, primary, action} = COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={surface} />
        <Path
          d="M13 49h13V37h13V25h13"
          fill="none"
          stroke={primary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M16 14v15l13-7.5z" fill={action} stroke={action} strokeWidth={3} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
