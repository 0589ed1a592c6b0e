import Svg, { Path, Rect } from 'react-native-svg'
import { DARK_THEME } from '@/config/tokens'

/** The app icon: a rising sun above a hull with a keel. */
export function AppLogo({ size }: { size: number }) {
  const { colors } = DARK_THEME
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={colors.surface} />
      <Path d="M29 42a21 21 0 0 1 42 0z" fill={colors.streak} />
      <Path d="M17 47h66c-3 11-13 17-25 19-4 1-5 8-6 15h-4c-1-7-2-14-6-15-12-2-22-8-25-19z" fill={colors.text} />
    </Svg>
  )
}
