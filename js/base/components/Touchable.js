import {Pressable, StyleSheet} from 'react-native';
import {PRESSED_OPACITY} from '../theme';

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({isDisabled = false, style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({pressed}) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: 0.5},
});
