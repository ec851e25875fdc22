// tailwind.config.js loads this module in Node, so it must not import React Native.

const sharedColors = {
  primary: '#D1430B',
  primaryDeep: '#B5370A',
  onPrimary: '#FFFFFF',
  /** For shapes only: its contrast is too low for text. */
  highlight: '#F97316',
  star: '#F59E0B',
  dangerSolid: '#B91C1C',
  scrim: '#0B1120',
  chartAccepted: '#22A559',
  chartCountered: '#3B82F6',
  chartPassed: '#9AA8BC',
};

const lightColors = {
  ...sharedColors,
  background: '#F3F5F9',
  card: '#FFFFFF',
  inset: '#F3F5F9',
  border: '#E1E7EF',
  foreground: '#0F1729',
  muted: '#57657A',
  accent: '#B93C0B',
  accentTint: '#FFF1E8',
  success: '#13733A',
  successTint: '#E4F6EA',
  info: '#1D55C4',
  infoTint: '#E7EFFE',
  warning: '#8A5200',
  warningTint: '#FEF3D7',
  danger: '#B91C1C',
  dangerTint: '#FDEBEB',
  neutralTint: '#E9EDF4',
  mapLand: '#EDF0EA',
  mapRoad: '#FFFFFF',
  mapWater: '#BCDCF2',
  mapPark: '#D2E8CC',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...sharedColors,
  background: '#0F1729',
  card: '#1A2436',
  inset: '#243044',
  border: '#313D52',
  foreground: '#F8FAFC',
  muted: '#9AA8BC',
  accent: '#FF9A5C',
  accentTint: '#38271F',
  success: '#5BD68A',
  successTint: '#14342A',
  info: '#8DB5FF',
  infoTint: '#1B2E52',
  warning: '#F7C35F',
  warningTint: '#3A2F17',
  danger: '#FF8F8F',
  dangerTint: '#3E1F27',
  neutralTint: '#283449',
  mapLand: '#1B2536',
  mapRoad: '#2F3B50',
  mapWater: '#12324D',
  mapPark: '#1B3529',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

export const radii = { card: 20, sheet: 24, input: 14, tile: 12, tabBar: 30, pill: 999 };

export const spacing = { screenMargin: 20, rowGap: 12, touchTarget: 44 };

export const fonts = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
  extrabold: 'DMSans_800ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extrabold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 41, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 41, 0.14)' },
  /** Thickens a selected card's border without moving its content. */
  selected: { boxShadow: `0 0 0 1px ${sharedColors.highlight}` },
  primary: { boxShadow: '0 6px 14px rgba(209, 67, 11, 0.26)' },
};
