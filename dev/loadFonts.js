import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldUrl from '../assets/fonts/Inter-Bold.ttf';
import mediumUrl from '../assets/fonts/Inter-Medium.ttf';
import regularUrl from '../assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../assets/fonts/Inter-SemiBold.ttf';
import {FONTS} from '../js/base/theme';

const FONT_URLS = {
  [FONTS.regular]: regularUrl,
  [FONTS.medium]: mediumUrl,
  [FONTS.semiBold]: semiBoldUrl,
  [FONTS.bold]: boldUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Loads into the page the fonts that the native projects bundle. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
}
