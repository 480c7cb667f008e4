import {Text as NativeText} from 'react-native';
import {TYPOGRAPHY, useTheme} from '../theme';

const HEADING_VARIANTS = ['screenTitle', 'heading', 'barTitle'];

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colors. */
export function Text({variant = 'body', color = 'text', isCentered = false, style, ...textProps}) {
  const {colors} = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], {color: colors[color]}, isCentered && CENTERED_STYLE, style]}
      {...textProps}
    />
  );
}

const CENTERED_STYLE = {textAlign: 'center'};
