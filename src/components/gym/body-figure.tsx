import type { Slug } from 'react-native-body-highlighter'
import type { ShadeLevel } from '@/domain/gym/body-map'
import type { BodyRegion } from '@/domain/gym/exercise'
import { StyleSheet, View } from 'react-native'
import Body from 'react-native-body-highlighter'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { BODY_REGIONS } from '@/domain/gym/body-map'
import { useTheme } from '@/hooks/use-theme'

interface BodyFigureProps {
  /** Regions that are not listed have shade level 0. */
  shades: readonly { region: BodyRegion, shadeLevel: ShadeLevel }[]
  /** At 1, each figure is 200 by 400 points. */
  scale: number
  onPressRegion?: (region: BodyRegion) => void
}

// The library gives every part that is absent from its data a fixed dark colour.
const FIGURE_PARTS: Slug[] = [...BODY_REGIONS, 'ankles', 'feet', 'hair', 'hands', 'head', 'knees']

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
})

export function ShadeSwatch({ shadeLevel }: { shadeLevel: ShadeLevel }) {
  const { shadeColors } = useTheme()
  return <View style={[styles.swatch, { backgroundColor: shadeColors[shadeLevel] }]} />
}

export function ShadeLegendItem({ shadeLevel, label }: { shadeLevel: ShadeLevel, label: string }) {
  return (
    <Row>
      <ShadeSwatch shadeLevel={shadeLevel} />
      <Text variant="small" style={styles.label}>{label}</Text>
    </Row>
  )
}

/** Front and back figures. They are hidden from screen readers, so the caller also lists the regions as text. */
export function BodyFigure({ shades, scale, onPressRegion }: BodyFigureProps) {
  const { shadeColors } = useTheme()
  const parts = FIGURE_PARTS.map((slug) => {
    const shadeLevel = shades.find(shade => shade.region === slug)?.shadeLevel ?? 0
    return { slug, color: shadeColors[shadeLevel] }
  })

  function handlePartPress({ slug }: { slug?: Slug }) {
    const region = BODY_REGIONS.find(candidate => candidate === slug)
    if (region)
      onPressRegion?.(region)
  }

  return (
    <Row aria-hidden justify="center" style={{ pointerEvents: onPressRegion ? 'auto' : 'none' }}>
      {(['front', 'back'] as const).map(side => (
        <Body key={side} side={side} data={parts} scale={scale} border="none" onBodyPartPress={handlePartPress} />
      ))}
    </Row>
  )
}
