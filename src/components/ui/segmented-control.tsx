import type { Option } from './option'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { Text } from './text'
import { Touchable } from './touchable'

interface SegmentedControlProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

const styles = StyleSheet.create({
  track: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.xl },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 3,
    borderRadius: RADIUS.xl,
  },
})

/** Segments that do not fit on one line continue on the next. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const { colors, isDark } = useTheme()
  const selectedStyle = { backgroundColor: isDark ? colors.outline : colors.surface }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.segment, { borderColor: colors.fill }, option.value === value && selectedStyle]}
          onPress={() => onChange(option.value)}
        >
          <Text variant="smallBold" color={option.value === value ? 'text' : 'textSecondary'} isCentered>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}
