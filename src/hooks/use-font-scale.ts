import { useWindowDimensions } from 'react-native'
import { MAX_FONT_SCALE } from '@/config/tokens'

const MIN_LARGE_FONT_SCALE = 1.2

/** The system's text size as a multiple of the default, up to the size that `Text` renders. */
export function useFontScale() {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return { fontScale, isLargeText: fontScale >= MIN_LARGE_FONT_SCALE }
}
