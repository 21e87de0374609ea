import type { TextStyle } from 'react-native'

const lightColors = {
  chrome: '#f5f5f5',
  surface: '#ffffff',
  inset: '#f5f5f5',
  fill: '#ebebeb',
  raised: '#ffffff',
  separator: '#00000014',
  scrim: '#00000052',
  textPrimary: '#262626',
  textSecondary: '#595959',
  textTertiary: '#666666',
  onPrimary: '#ffffff',
  disabled: '#a3a3a3',
  highlight: '#fde68a',
  accentMail: '#2563eb',
  accentDrive: '#047857',
  accentNotes: '#b45309',
  accentAi: '#7c3aed',
  accentBills: '#0369a1',
  danger: '#c81e1e',
  barDrive: '#10b981',
  barMail: '#3b82f6',
  barNotes: '#f59e0b',
  barBills: '#0ea5e9',
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>

const darkColors: Colors = {
  ...lightColors,
  chrome: '#0c0c0c',
  surface: '#171717',
  inset: '#202020',
  fill: '#262626',
  raised: '#404040',
  separator: '#ffffff14',
  scrim: '#000000a3',
  textPrimary: '#f5f5f5',
  textSecondary: '#b5b5b5',
  textTertiary: '#969696',
  onPrimary: '#171717',
  disabled: '#525252',
  highlight: '#713f12',
  accentMail: '#60a5fa',
  accentDrive: '#34d399',
  accentNotes: '#fbbf24',
  accentAi: '#a78bfa',
  accentBills: '#38bdf8',
  danger: '#f87171',
}

export const palettes = { light: lightColors, dark: darkColors }

/** Returns a `#rrggbb` colour at 10% opacity, for the background of a tile or panel. */
export function getTint(color: string): string {
  return `${color}1a`
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { sm: 8, md: 10, lg: 12, card: 16, sheet: 24, full: 999 } as const

export const minTouchSize = 44

export const maxFontScale = 2

/** For titles, which start large, and for controls and banners, which often do not scroll. */
export const reducedMaxFontScale = 1.5

export const spring = { stiffness: 600, damping: 40, mass: 1 } as const

export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.18)'

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_400Regular',
} as const

export const typography = {
  largeTitle: {
    fontFamily: fontFamilies.semibold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

export function getMaxFontScale(variant: TextVariant): number {
  return variant === 'largeTitle' || variant === 'title' ? reducedMaxFontScale : maxFontScale
}
