import {View} from 'react-native';
import {Text} from '../../base/components';
import {createStyles, RADIUS} from '../../base/theme';

/** Returns up to two characters for an avatar: a trailing number, as in "Trainee 07", or else the initials. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  return /^\d{1,2}$/.test(words.at(-1))
    ? words.at(-1)
    : words
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();
}

export function Avatar({text, isLarge = false}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text role={undefined} variant={isLarge ? 'barTitle' : 'label'} color="info" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.infoContainer,
  },
  large: {width: 56, height: 56},
}));
