import { SWATCH_NAMES } from '@/config/tokens'
import { hashText } from '@/domain/hash'
import { useTheme } from '@/hooks/use-theme'
import { Column } from './layout'
import { Text } from './text'

/** A person's initial on a colour derived from `name`. Decorative: the name must be shown beside it. */
export function Avatar({ name, size = 40 }: { name: string, size?: number }) {
  const { swatches } = useTheme()
  const backgroundColor = swatches[SWATCH_NAMES[hashText(name) % SWATCH_NAMES.length]!]
  const [initial = ''] = name
  const circleStyle = { width: size, height: size, borderRadius: size, backgroundColor }
  const textStyle = { fontSize: size * 0.42, lineHeight: size * 0.6 }
  return (
    <Column aria-hidden align="center" justify="center" style={circleStyle}>
      <Text variant="bodyBold" color="textInverse" allowFontScaling={false} style={textStyle}>{initial.toUpperCase()}</Text>
    </Column>
  )
}
