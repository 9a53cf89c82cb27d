export const colors = {
  background: '#0E0B12',
  surface: '#1B1721',
  surfaceRaised: '#26212E',
  border: '#302A3A',
  text: '#F7F4FA',
  textMuted: '#A59CB0',
  primary: '#DE1F5A',
  accent: '#FF5C8A',
  accentSurface: '#301624',
  credit: '#FFC15A',
  creditSurface: '#30240F',
  onCredit: '#1F1400',
  earnings: '#4ADE95',
  earningsSurface: '#122A1F',
  earningsCard: '#0F7A48',
  earningsCardDeep: '#0A5632',
  danger: '#FF6B6B',
  dangerSurface: '#33181B',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  // Layers over photos and video.
  scrim: 'rgba(0, 0, 0, 0.6)',
  scrimLight: 'rgba(0, 0, 0, 0.35)',
  glass: 'rgba(255, 255, 255, 0.22)',
};

export const gradients = {
  brand: [colors.accent, colors.credit],
  earnings: [colors.earningsCard, colors.earningsCardDeep],
  accentCard: [colors.accentSurface, colors.surface],
  fadeToBackground: ['rgba(14, 11, 18, 0)', colors.background],
  scrimTop: ['rgba(0, 0, 0, 0.7)', 'rgba(0, 0, 0, 0)'],
  scrimBottom: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.8)'],
};

/** Android needs one font file per weight, so text sets a family and never `fontWeight`. */
export const fontFamilies = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

export const typography = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12.5, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  // Text in a bar or on a thumbnail, where it has no room to grow.
  barTitle: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 24 },
  barLabel: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20 },
  barCaption: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;

/** Limits below `MAX_FONT_SCALE`, by variant. As in the system's own styles, large text grows less. */
export const maxFontScales = {
  hero: 1.15,
  display: 1.3,
  title: 1.45,
  heading: 1.75,
  barTitle: 1.2,
  barLabel: 1.15,
  barCaption: 1.15,
  badge: 1.25,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { small: 8, control: 14, card: 16, media: 18, sheet: 24, full: 999 };

export const sizes = { control: 52, touchTarget: 44, icon: 24, iconMedium: 20, iconSmall: 16 };

export const motion = { pressScale: 0.97, pressMs: 100, fadeMs: 250 };
