import {RADIUS, TARGET_SIZE, useTheme} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is its accessible name; `color` and `background` are keys of the theme's colors. */
export function IconButton({icon, label, color = 'text', background, size = TARGET_SIZE.regular, style, ...props}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[BUTTON_STYLE, {width: size, height: size, backgroundColor: colors[background]}, style]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const BUTTON_STYLE = {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill};
