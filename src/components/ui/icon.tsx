import type { IconName } from '@/config/icon-name'
import type { ColorName } from '@/config/tokens'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useTheme } from '@/hooks/use-theme'
import { Column } from './layout'

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}

const BACKGROUND_BY_TONE = {
  text: 'fill',
  accent: 'accentTint',
  success: 'successTint',
  streak: 'streakTint',
  danger: 'dangerTint',
} as const

export type Tone = keyof typeof BACKGROUND_BY_TONE

/** An icon in a tinted circle. */
export function IconBadge({ name, size = 40, tone = 'text' }: { name: IconName, size?: number, tone?: Tone }) {
  const { colors } = useTheme()
  const backgroundColor = colors[BACKGROUND_BY_TONE[tone]]
  return (
    <Column align="center" justify="center" style={{ width: size, height: size, borderRadius: size, backgroundColor }}>
      <Icon name={name} size={size / 2} color={tone} />
    </Column>
  )
}
