const lightColors = {
  primary: '#0066D6',
  onPrimary: '#FFFFFF',
  /** Behind a selected row or an active control. */
  primaryTint: '#E6F0FB',
  background: '#FFFFFF',
  surface: '#F4F5F7',
  overlay: '#FFFFFF',
  /** Fields and secondary buttons. It is translucent, so it suits every background. */
  fill: 'rgba(31, 35, 40, 0.055)',
  /** The selected segment of a button group. */
  raised: '#FFFFFF',
  pressed: 'rgba(31, 35, 40, 0.08)',
  scrim: 'rgba(15, 17, 20, 0.42)',
  text: '#1F2328',
  textSecondary: '#5B636E',
  border: '#DDE0E4',
  highlight: '#FFE680',
  success: '#1A7546',
  warning: '#B45309',
  /** Behind a confidentiality legend. It is opaque, so `warning` text keeps its contrast. */
  warningTint: '#FFF4E5',
  danger: '#C62828',
  inverseBackground: '#25292E',
  inverseText: '#FFFFFF',
  inversePrimary: '#8CC4FF',
  /** Exhibits and report previews are white paper in both themes. */
  paper: '#FFFFFF',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  light: lightColors,
  dark: {
    primary: '#4DA3FF',
    onPrimary: '#06121F',
    primaryTint: '#1F2C3A',
    background: '#1A1A1A',
    surface: '#111112',
    overlay: '#2C2C2E',
    fill: 'rgba(255, 255, 255, 0.05)',
    raised: '#48484B',
    pressed: 'rgba(255, 255, 255, 0.09)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    text: '#F2F3F5',
    textSecondary: '#A0A6AF',
    border: '#38383A',
    highlight: '#5E4E0C',
    success: '#4CC38A',
    warning: '#F5A524',
    warningTint: '#3A2A10',
    danger: '#FF6B60',
    inverseBackground: '#F2F3F5',
    inverseText: '#1F2328',
    inversePrimary: '#005BC0',
    paper: '#FFFFFF',
    transparent: 'transparent',
  },
};

/** Video has a black background in both themes. */
export const VIDEO_COLORS = {
  background: '#000000',
  captionBackground: 'rgba(0, 0, 0, 0.8)',
  text: '#FFFFFF',
  legend: COLORS.dark.warning,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 10, overlay: 14 } as const;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
/** Forms and settings stay this narrow on a tablet. */
export const MAX_FORM_WIDTH = 680;
export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export const OVERLAY_SHADOW = '0 8px 28px rgba(0, 0, 0, 0.22)';
export const RAISED_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.16)';

// One family per weight and no fontWeight: Android would fall back to the system face.
export const FONTS = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  mono: 'SourceCodePro-Regular',
  monoSemibold: 'SourceCodePro-SemiBold',
} as const;

export const TYPOGRAPHY = {
  heading: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} as const;

/** Returns a translucent version of a `#RRGGBB` color. The default is a designation's tint. */
export function getTint(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
