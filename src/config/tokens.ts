const LIGHT_COLORS = {
  background: '#F4F4F5',
  surface: '#FFFFFF',
  fill: '#E4E4E7',
  outline: '#A1A1AA',
  text: '#09090B',
  textSecondary: '#52525B',
  /** Text and icons on a solid `text`, `accent`, `success`, `streak`, `danger` or swatch background. */
  textInverse: '#FFFFFF',
  accent: '#2563EB',
  accentTint: '#EFF4FF',
  success: '#047857',
  successTint: '#DCF5E9',
  streak: '#C2410C',
  streakTint: '#FFF1E7',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  backdrop: '#00000099',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorName, string>

const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#18181B',
  fill: '#27272A',
  outline: '#63636B',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  textInverse: '#09090B',
  accent: '#3B82F6',
  accentTint: '#0E1A33',
  success: '#10B981',
  successTint: '#0B2E23',
  streak: '#F97316',
  streakTint: '#331A0A',
  danger: '#EF4444',
  dangerTint: '#2A0E0E',
  backdrop: '#000000B3',
}

/** Colours that users assign to their own items. The name is stored; the value depends on the theme. */
export const SWATCH_NAMES = ['blue', 'green', 'orange', 'red', 'purple', 'pink', 'teal', 'yellow'] as const
export type SwatchName = typeof SWATCH_NAMES[number]

export interface Theme {
  isDark: boolean
  colors: Colors
  /** Four intensities, from none to the highest. */
  shadeColors: readonly [string, string, string, string]
  swatches: Record<SwatchName, string>
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadeColors: ['#D4D4D8', '#93C5FD', '#3B82F6', '#1E40AF'],
  swatches: {
    blue: '#2563EB',
    green: '#047857',
    orange: '#C2410C',
    red: '#B91C1C',
    purple: '#7C3AED',
    pink: '#BE185D',
    teal: '#0E7490',
    yellow: '#A16207',
  },
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadeColors: ['#3F3F46', '#1E4A9E', '#3B82F6', '#A9CFFF'],
  swatches: {
    blue: '#60A5FA',
    green: '#34D399',
    orange: '#FB923C',
    red: '#F87171',
    purple: '#A78BFA',
    pink: '#F472B6',
    teal: '#22D3EE',
    yellow: '#FACC15',
  },
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, xxxxl: 40 } as const
export type SpacingName = keyof typeof SPACING

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const

export const MIN_TOUCH_SIZE = 44

export const MAX_FONT_SCALE = 2

export const DURATION_MS = {
  /** A sheet closing, or a row moving. */
  transition: 250,
  /** The longest interval between the two taps of a double tap. */
  doubleTap: 500,
  /** How long a checked row keeps its position. */
  rowRetention: 900,
} as const

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyBold: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallBold: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const
export type TextVariant = keyof typeof TYPOGRAPHY
