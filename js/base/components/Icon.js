import {View} from 'react-native';
import {Icon as PaperIcon} from 'react-native-paper';
import {useTheme} from '../theme';

/** A decorative Material Design icon. `color` is a key of the theme's colors. */
export function Icon({name, size = 24, color = 'text'}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={colors[color]} />
    </View>
  );
}
