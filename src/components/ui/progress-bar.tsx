import { clamp } from 'es-toolkit/math/clamp'
import { StyleSheet, View } from 'react-native'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

interface ProgressBarProps {
  label: string
  /** 0 to 1; values outside are clamped. */
  fraction: number
  color?: string
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
})

export function ProgressBar({ label, fraction, color }: ProgressBarProps) {
  const { colors } = useTheme()
  const percent = Math.round(clamp(fraction, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  )
}
