const FIXED_COLORS = {
  accent: '#1DB3B3',
  action: '#FFA51F',
  onAction: '#102525',
  onHeader: '#FFFFFF',
  headerControl: 'rgba(0, 0, 0, 0.22)',
  recording: '#FF5147',
  backdrop: 'rgba(6, 16, 16, 0.55)',
  media: '#060D0D',
  mediaOverlay: 'rgba(10, 22, 22, 0.78)',
  mediaControl: 'rgba(255, 255, 255, 0.16)',
  onMedia: '#FFFFFF',
};

/** Every tone (info, success, warning, error, order, neutral) has a text color and a `Container` background. */
export const COLORS = {
  light: {
    ...FIXED_COLORS,
    header: '#087475',
    primary: '#087475',
    onPrimary: '#FFFFFF',
    background: '#F2F5F5',
    surface: '#FFFFFF',
    inverseSurface: '#102525',
    onInverseSurface: '#E8F1F1',
    inversePrimary: '#5ED4D4',
    text: '#102525',
    secondaryText: '#526666',
    outline: '#DAE3E3',
    info: '#087475',
    infoContainer: '#DCF5F4',
    success: '#17703F',
    successContainer: '#DFF4E7',
    warning: '#8A5200',
    warningContainer: '#FFF1D6',
    error: '#B3261E',
    errorContainer: '#FDE7E5',
    order: '#5443BD',
    orderContainer: '#ECE9FC',
    neutral: '#485B5B',
    neutralContainer: '#E4EBEB',
  },
  dark: {
    ...FIXED_COLORS,
    header: '#0F3B3B',
    primary: '#5ED4D4',
    onPrimary: '#04292A',
    background: '#0C1717',
    surface: '#172626',
    inverseSurface: '#E8F1F1',
    onInverseSurface: '#102525',
    inversePrimary: '#087475',
    text: '#E8F1F1',
    secondaryText: '#9DB2B2',
    outline: '#2B4040',
    info: '#5ED4D4',
    infoContainer: '#0F3B3B',
    success: '#6FD79B',
    successContainer: '#12351F',
    warning: '#FFC566',
    warningContainer: '#3D2A05',
    error: '#FFA39B',
    errorContainer: '#451511',
    order: '#BDB3FF',
    orderContainer: '#292259',
    neutral: '#B4C6C6',
    neutralContainer: '#243636',
  },
};

/** Weight is chosen by family: each name is both the font's file name and its PostScript name. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  screenTitle: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  heading: {fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  barTitle: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  title: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  large: {fontFamily: FONTS.regular, fontSize: 19, lineHeight: 28},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23},
  small: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {card: 16, field: 12, sheet: 24, pill: 999};
export const TARGET_SIZE = {regular: 48, large: 64};
export const SHADOWS = {card: '0 1px 4px rgba(16, 37, 37, 0.08)', raised: '0 6px 16px rgba(16, 37, 37, 0.22)'};
export const PRESSED_OPACITY = 0.7;
