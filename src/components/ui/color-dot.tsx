import type { SwatchName } from '@/config/tokens'
import { StyleSheet, View } from 'react-native'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: RADIUS.pill },
})

/** An item's colour, beside its name. */
export function ColorDot({ color }: { color: SwatchName }) {
  const { swatches } = useTheme()
  return <View style={[styles.dot, { backgroundColor: swatches[color] }]} />
}
